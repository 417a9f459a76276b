"""Inbox items about the demo schedule."""

from datetime import timedelta

from sqlalchemy import select

from crewpin.core.database import db
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import notify_users
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus
from crewpin.scheduling.models import Event, Shift
from crewpin.users.models import User
from dev.demo.context import DemoContext

HOURS_BETWEEN_NOTIFICATIONS = 9


def seed_notifications(context: DemoContext) -> None:
    shifts = select(Shift, Event.name, User.name).join(Event).join(User, User.id == Shift.user_id)
    upcoming = shifts.where(Shift.user_id == context.staff.id, Shift.start > context.now).order_by(Shift.start.desc())
    for index, (shift, event_name, _) in enumerate(db.session.execute(upcoming).all(), start=1):
        is_cancelled = shift.status is ShiftStatus.CANCELLED
        notify_users(
            [context.staff.id],
            kind=NotificationKind.SHIFT_CANCELLED if is_cancelled else NotificationKind.SHIFT_ASSIGNED,
            title="Shift cancelled" if is_cancelled else "New shift",
            body=f"{shift.role} at {event_name}, {shift.work_date:%a} {shift.work_date.day} {shift.work_date:%b}",
            data={"shiftId": shift.id, "eventId": shift.event_id},
            now=context.now - timedelta(hours=index * HOURS_BETWEEN_NOTIFICATIONS),
        )

    pending = shifts.where(Shift.clock_in_status == ClockEventStatus.PENDING_CONFIRMATION)
    for shift, event_name, worker_name in db.session.execute(pending).all():
        notify_users(
            [context.manager.id],
            kind=NotificationKind.CLOCK_IN_PENDING,
            title="Clock-in to confirm",
            body=f"{worker_name} clocked in at {event_name} with weak GPS",
            data={"eventId": shift.event_id},
            now=shift.clock_in_at or context.now,
        )
