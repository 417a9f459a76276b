"""What deactivating or deleting an account does to its shifts and clock events."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, delete, or_, select, update

from crewpin.attendance.clock_out import interrupt_shift
from crewpin.attendance.models import ClockEvent
from crewpin.core.access import ActingUser
from crewpin.core.database import db
from crewpin.notifications.kinds import NotificationKind
from crewpin.scheduling.assignment import reopen_shifts
from crewpin.scheduling.availability import erase_unavailable_dates
from crewpin.scheduling.changes import publish_event_change
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import PositionMember, Shift
from crewpin.scheduling.notices import notify_event_contacts


def withdraw_user_from_shifts(user_id: UUID, *, actor: ActingUser, now: datetime) -> None:
    """Clock the user out, flagged, and reopen their future shifts. Their worked hours stay payable."""
    is_future = and_(Shift.status == ShiftStatus.ASSIGNED, Shift.end > now, Shift.no_show_at.is_(None))
    query = select(Shift).where(Shift.user_id == user_id, or_(Shift.status == ShiftStatus.IN_PROGRESS, is_future))
    shifts = db.session.scalars(query.order_by(Shift.id).with_for_update(key_share=True)).all()
    future_shifts = [shift for shift in shifts if shift.status is ShiftStatus.ASSIGNED]

    for shift in shifts:
        if shift.status is ShiftStatus.IN_PROGRESS:
            interrupt_shift(shift, actor_id=actor.id, reason="The account was deactivated.", now=now)
    reopen_shifts(future_shifts)
    for shift in future_shifts:
        detail = "The person who was booked has been deactivated."
        notify_event_contacts(
            shift, kind=NotificationKind.SHIFT_RELEASED, title="A shift needs filling", detail=detail, now=now
        )
        publish_event_change(shift.event_id)


def erase_clock_event_locations(user_id: UUID) -> None:
    """The times stay, as part of the payroll record."""
    erased_values = {"lat": None, "lng": None, "accuracy_m": None, "distance_m": None}
    db.session.execute(update(ClockEvent).where(ClockEvent.user_id == user_id).values(erased_values))


def erase_work_preferences(user_id: UUID) -> None:
    erase_unavailable_dates(user_id)
    db.session.execute(delete(PositionMember).where(PositionMember.user_id == user_id))
