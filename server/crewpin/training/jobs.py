from datetime import datetime, timedelta

from sqlalchemy import exists, func, select

from crewpin.core.database import db
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import Notice, send_notices
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Shift
from crewpin.training.assignments import SELECT_TRAINEE_IDS, assign_module
from crewpin.training.models import RequiredModule, TrainingAssignment, TrainingModule, TrainingStatus
from crewpin.users.agency import find_agency_settings, get_agency_date

REMINDER_LEAD = timedelta(days=3)


def assign_required_training(now: datetime) -> None:
    """Assign each module that a booked shift requires to its worker, due on the date of the first such shift.

    A worker can take only an assigned module, so without this they could not meet the requirement.
    """
    is_assigned = exists().where(
        TrainingAssignment.user_id == Shift.user_id, TrainingAssignment.module_id == RequiredModule.module_id
    )
    missing = (
        select(RequiredModule.module_id, Shift.user_id, func.min(Shift.work_date).label("due_date"))
        .join_from(Shift, RequiredModule, RequiredModule.position_id == Shift.position_id)
        .where(Shift.status == ShiftStatus.ASSIGNED, Shift.end > now)
        .where(Shift.user_id.in_(SELECT_TRAINEE_IDS), ~is_assigned)
        .group_by(RequiredModule.module_id, Shift.user_id)
        .subquery()
    )
    batches = db.session.execute(
        select(TrainingModule, missing.c.due_date, func.array_agg(missing.c.user_id))
        .join(missing, missing.c.module_id == TrainingModule.id)
        .group_by(TrainingModule.id, missing.c.due_date)
    ).all()
    for module, due_date, user_ids in batches:
        assign_module(module, user_ids=user_ids, position_ids=[], due_date=due_date, now=now)


def send_training_reminders(now: datetime) -> None:
    """Remind each trainee once for each due date."""
    if find_agency_settings() is None:
        return
    today = get_agency_date(now)
    rows = db.session.execute(
        select(TrainingAssignment.id, TrainingAssignment.user_id, TrainingAssignment.due_date, TrainingModule.title)
        .join_from(TrainingAssignment, TrainingModule)
        .where(
            TrainingAssignment.status == TrainingStatus.ASSIGNED,
            TrainingAssignment.due_date.between(today, today + REMINDER_LEAD),
        )
    )
    notices = [
        Notice(
            user_id=row.user_id,
            kind=NotificationKind.TRAINING_DUE,
            title="Training due soon",
            body=f"{row.title}, due {row.due_date.day} {row.due_date:%b}",
            data={"trainingAssignmentId": row.id},
            key=f"training-due:{row.id}:{row.due_date}",
        )
        for row in rows
    ]
    send_notices(notices, now=now)
