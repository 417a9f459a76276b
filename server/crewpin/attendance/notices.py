from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from crewpin.attendance.models import ClockEvent
from crewpin.attendance.queries import IS_PENDING
from crewpin.core.database import db
from crewpin.core.permissions import Permission
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import notify_users
from crewpin.scheduling.models import Event, Shift
from crewpin.scheduling.scope import list_event_manager_ids, list_event_viewer_ids
from crewpin.users.models import User

PENDING_ALERT_INTERVAL = timedelta(minutes=5)


def notify_pending_clock_event(clock_event: ClockEvent, *, event_id: UUID, now: datetime) -> None:
    """Each manager has one notification per event. It is updated with the count, and pushed at most every 5 minutes."""
    summary = db.session.execute(
        select(
            select(User.name).where(User.id == clock_event.user_id).label("worker_name"),
            select(Event.name).where(Event.id == event_id).label("event_name"),
            select(func.count())
            .join_from(ClockEvent, Shift)
            .where(Shift.event_id == event_id, IS_PENDING)
            .label("total"),
        )
    ).one()
    is_single = summary.total == 1
    notify_users(
        _list_recipient_ids(event_id, worker_id=clock_event.user_id),
        kind=NotificationKind.CLOCK_IN_PENDING,
        title=f"Clock-{clock_event.type} to confirm" if is_single else f"{summary.total} clock-ins to confirm",
        body=f"{summary.worker_name}{'' if is_single else f' and {summary.total - 1} more'} · {summary.event_name}",
        data={"eventId": event_id, "clockEventId": clock_event.id},
        key=f"pending-clock-events:{event_id}",
        realert_after=PENDING_ALERT_INTERVAL,
        now=now,
    )


def _list_recipient_ids(event_id: UUID, *, worker_id: UUID) -> set[UUID]:
    """Return the event's managers who can confirm, or without any, everyone else who can at the event."""
    manager_ids = set(list_event_manager_ids(event_id, Permission.ATTENDANCE_CONFIRM)) - {worker_id}
    return manager_ids or set(list_event_viewer_ids(event_id, Permission.ATTENDANCE_CONFIRM)) - {worker_id}
