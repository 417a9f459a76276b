"""Periodic attendance work. Each job is idempotent."""

from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from crewpin.attendance.clock_out import auto_close_shift
from crewpin.attendance.rules import AUTO_CLOSE_DELAY
from crewpin.core.database import db
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import Notice, notify_users, send_notices
from crewpin.scheduling.changes import publish_event_change
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Event, Shift
from crewpin.scheduling.scope import list_event_contact_ids
from crewpin.users.models import User

JOB_INTERVAL = timedelta(minutes=1)
CLOCK_OUT_REMINDER_DELAY = timedelta(minutes=15)
LATE_ARRIVAL_DELAY = timedelta(minutes=10)
# After an outage of the job process, an older notice is no longer useful.
MAX_LATE_ARRIVAL_NOTICE_AGE = timedelta(hours=1)
MAX_LISTED_NAME_COUNT = 3


def close_overdue_shifts(now: datetime) -> None:
    """Commit after each shift, so that a large event holds no lock for long."""
    query = (
        select(Shift)
        .where(Shift.status == ShiftStatus.IN_PROGRESS, Shift.end <= now - AUTO_CLOSE_DELAY)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while shift := db.session.scalar(query):
        auto_close_shift(shift, now=now)
        db.session.commit()


def send_clock_out_reminders(now: datetime) -> None:
    query = (
        select(Shift.id, User.id.label("user_id"), Shift.end, Event.name)
        .join_from(Shift, Event)
        .join(User, User.id == Shift.user_id)
        .where(
            Shift.status == ShiftStatus.IN_PROGRESS,
            Shift.end <= now - CLOCK_OUT_REMINDER_DELAY,
            Shift.end > now - AUTO_CLOSE_DELAY,
        )
    )
    notices = [
        Notice(
            user_id=row.user_id,
            kind=NotificationKind.CLOCK_OUT_REMINDER,
            title="Still working?",
            body=f"Your shift at {row.name} has ended. Remember to clock out.",
            data={"shiftId": row.id},
            key=f"clock-out-reminder:{row.id}:{row.end.isoformat()}",
        )
        for row in db.session.execute(query)
    ]
    send_notices(notices, now=now)


def send_late_arrival_notices(now: datetime) -> None:
    """Send one notice per event and start time, naming those who have not clocked in."""
    names = func.array_agg(aggregate_order_by(User.name, User.sort_name)).label("names")
    query = (
        select(Event.id, Event.name, Shift.start, names)
        .join_from(Shift, Event)
        .join(User, User.id == Shift.user_id)
        .where(
            Shift.status == ShiftStatus.ASSIGNED,
            Shift.no_show_at.is_(None),
            Shift.start.between(now - MAX_LATE_ARRIVAL_NOTICE_AGE, now - LATE_ARRIVAL_DELAY),
            Shift.end > now,
        )
        .group_by(Event.id, Shift.start)
    )
    for row in db.session.execute(query).all():
        notify_users(
            list_event_contact_ids(row.id),
            kind=NotificationKind.STAFF_NOT_ARRIVED,
            title=f"{len(row.names)} not arrived at {row.name}",
            body=_format_names(row.names),
            data={"eventId": row.id},
            key=f"not-arrived:{row.id}:{row.start.isoformat()}",
            now=now,
        )


def _format_names(names: list[str]) -> str:
    listed_names = ", ".join(names[:MAX_LISTED_NAME_COUNT])
    remaining_count = len(names) - MAX_LISTED_NAME_COUNT
    return f"{listed_names} and {remaining_count} more" if remaining_count > 0 else listed_names


def publish_shift_starts(now: datetime) -> None:
    """At a shift's start its worker becomes "not arrived" without any write, so open rosters have to be told."""
    query = select(Shift.event_id).where(
        Shift.status == ShiftStatus.ASSIGNED, Shift.start.between(now - 2 * JOB_INTERVAL, now), Shift.end > now
    )
    for event_id in db.session.scalars(query.distinct()):
        publish_event_change(event_id)
