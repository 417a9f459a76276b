from collections.abc import Callable
from datetime import datetime

from crewpin.core.database import db
from dev.demo.administration import seed_administration
from dev.demo.context import DemoContext
from dev.demo.documents import seed_documents
from dev.demo.incidents import seed_incidents
from dev.demo.messaging import seed_messaging
from dev.demo.notifications import seed_notifications
from dev.demo.payroll import seed_payroll
from dev.demo.scheduling import seed_scheduling
from dev.demo.timesheets import seed_timesheets
from dev.demo.tracking import seed_tracking
from dev.demo.training import seed_training
from dev.demo.users import seed_users

# Each step can query the rows of the steps before it.
SEED_STEPS: list[Callable[[DemoContext], None]] = [
    seed_scheduling,
    seed_timesheets,
    seed_payroll,
    seed_tracking,
    seed_notifications,
    seed_messaging,
    seed_administration,
    seed_documents,
    seed_training,
    seed_incidents,
]


def seed_demo_data(*, now: datetime) -> None:
    context = seed_users(now=now)
    for seed_step in SEED_STEPS:
        seed_step(context)
        db.session.flush()
