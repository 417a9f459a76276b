"""Six weeks of paid work before the recent timesheets."""

from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal

from sqlalchemy import update

from crewpin.core.database import db
from crewpin.notifications.models import Notification
from crewpin.payroll.runs import create_pay_run, mark_pay_run_paid
from crewpin.scheduling.local_time import compute_work_date
from crewpin.timesheets.approval import add_pay_adjustment, approve_as_scheduled
from crewpin.timesheets.models import Timesheet
from crewpin.users.sessions import load_acting_user
from dev.demo.builders import TIME_ZONE
from dev.demo.context import DemoContext
from dev.demo.timesheets import add_past_event, add_worked_shift, submit_as_owner

# Name, client, venue, start hour, duration in hours.
EVENTS = [
    ("League Match", "Northbank FC", "Northbank Stadium", 12, 7),
    ("Charity Ball", "Dockside Events", "Dockside Hall", 17, 9),
    ("Tech Summit", "Meridian Conferences", "Eastgate Centre", 8, 9),
    ("Night Market", "Riverside Festivals", "Riverside Park", 16, 7),
    ("Gallery Opening", "Dockside Events", "The Glasshouse", 18, 5),
]
EVENT_COUNTS_BY_WEEK = [2, 3, 4, 1, 2, 3]
CREW_SIZE = 3
MIN_DAYS_SINCE_LAST_PERIOD = 6


def seed_payroll(context: DemoContext) -> None:
    latest_day = compute_work_date(context.now, TIME_ZONE) - timedelta(days=MIN_DAYS_SINCE_LAST_PERIOD)
    last_sunday = latest_day - timedelta(days=latest_day.isoweekday() % 7)
    for week_index, event_count in enumerate(EVENT_COUNTS_BY_WEEK):
        weeks_ago = len(EVENT_COUNTS_BY_WEEK) - 1 - week_index
        sunday = last_sunday - timedelta(weeks=weeks_ago)
        _seed_week(context, sunday=sunday, event_count=event_count, has_adjustment=weeks_ago == 0)

    is_old = Notification.created_at < context.now - timedelta(days=2)
    db.session.execute(update(Notification).where(is_old).values(read_at=Notification.created_at))


def _seed_week(context: DemoContext, *, sunday: date, event_count: int, has_adjustment: bool) -> None:
    manager, admin = load_acting_user(context.manager.id), load_acting_user(context.admin.id)
    timesheets: list[Timesheet] = []
    for index, (name, client, venue, start_hour, duration_h) in enumerate(context.random.sample(EVENTS, event_count)):
        day = sunday - timedelta(days=index + 1)
        event = add_past_event(name, client=client, venue=venue, day=day, start_hour=start_hour, duration_h=duration_h)
        timesheets.append(add_worked_shift(event, "Bartender", context.staff, early_min=context.random.randint(0, 9)))
        timesheets += [
            add_worked_shift(event, "Server", user) for user in context.random.sample(context.crew, CREW_SIZE)
        ]
    for timesheet in timesheets:
        submit_as_owner(timesheet)

    monday_morning = datetime.combine(sunday + timedelta(days=1), time(10), UTC)
    approve_as_scheduled({each.id: each.version for each in timesheets}, reviewer=manager, now=monday_morning)
    if has_adjustment:
        reason = "Stayed on to cash up the bar"
        add_pay_adjustment(timesheets[0].id, hours=Decimal("0.50"), reason=reason, reviewer=manager, now=monday_morning)
    pay_run = create_pay_run(from_date=sunday - timedelta(days=6), to_date=sunday, user=admin, now=monday_morning)
    paid_at = monday_morning + timedelta(days=2)
    mark_pay_run_paid(pay_run.id, paid_at=paid_at.date(), user=admin, now=paid_at)
