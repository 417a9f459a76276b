"""What a worker does with a shift of their own before clocking in."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from crewpin.core.access import ActingUser
from crewpin.core.database import db
from crewpin.notifications.kinds import NotificationKind
from crewpin.scheduling.assignment import check_not_started, reopen_shifts
from crewpin.scheduling.changes import publish_event_change
from crewpin.scheduling.errors import MarkedNoShowError, OnTheWayTooEarlyError, ShiftEndedError, ShiftNotFoundError
from crewpin.scheduling.models import Shift
from crewpin.scheduling.notices import notify_event_contacts
from crewpin.scheduling.tracking_window import ON_THE_WAY_LEAD


def confirm_shift(shift_id: UUID, *, user: ActingUser, now: datetime) -> None:
    shift = _lock_upcoming_shift(shift_id, user=user, now=now)
    shift.confirmed_at = shift.confirmed_at or now
    publish_event_change(shift.event_id, [user.id])


def mark_on_the_way(shift_id: UUID, *, user: ActingUser, now: datetime) -> None:
    shift = _lock_upcoming_shift(shift_id, user=user, now=now)
    if now < shift.start - ON_THE_WAY_LEAD:
        raise OnTheWayTooEarlyError(f"shift_id={shift_id} start={shift.start} now={now}")
    shift.on_the_way_at = shift.on_the_way_at or now
    shift.confirmed_at = shift.confirmed_at or now
    shift.tracking_stopped_at = None
    publish_event_change(shift.event_id, [user.id])


def release_shift(shift_id: UUID, *, user: ActingUser, reason: str, now: datetime) -> None:
    shift = _lock_upcoming_shift(shift_id, user=user, now=now)
    if shift.no_show_at is not None:
        raise MarkedNoShowError(f"shift_id={shift_id}")
    reopen_shifts([shift])
    title = f"{user.name} can't make it"
    notify_event_contacts(shift, kind=NotificationKind.SHIFT_RELEASED, title=title, detail=reason, now=now)
    publish_event_change(shift.event_id, [user.id])


def _lock_upcoming_shift(shift_id: UUID, *, user: ActingUser, now: datetime) -> Shift:
    query = select(Shift).where(Shift.id == shift_id, Shift.user_id == user.id)
    shift = db.session.scalar(query.with_for_update(key_share=True))
    if shift is None:
        raise ShiftNotFoundError(f"shift_id={shift_id} user_id={user.id}")
    check_not_started(shift)
    if now > shift.end:
        raise ShiftEndedError(f"shift_id={shift_id} end={shift.end} now={now}")
    return shift
