"""Filling shifts: several at once, or one in place of someone who did not come."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from crewpin.core.access import ActingUser
from crewpin.core.database import db
from crewpin.scheduling.assignment import assign_shifts, check_shift_capacity, copy_shift, lock_assignees
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.errors import ShiftCancelledError
from crewpin.scheduling.models import Shift
from crewpin.scheduling.scope import lock_active_event, lock_event_shifts, lock_shift_in_scope
from crewpin.staffing.errors import AlreadyReplacedError, ShiftTakenError


def fill_shifts(event_id: UUID, user_id_by_shift_id: Mapping[UUID, UUID], *, actor: ActingUser, now: datetime) -> None:
    """Assign all the open shifts, or none. A shift that someone took meanwhile is never overwritten."""
    lock_assignees(set(user_id_by_shift_id.values()))
    lock_active_event(event_id, user=actor)
    shifts = lock_event_shifts(event_id, user_id_by_shift_id)
    for shift in shifts:
        if shift.user_id not in (None, user_id_by_shift_id[shift.id]):
            raise ShiftTakenError(
                f"shift_id={shift.id}", message="One of these shifts has just been filled. Try again."
            )
    assign_shifts({shift: user_id_by_shift_id[shift.id] for shift in shifts}, now=now)


def replace_assignee(shift_id: UUID, *, user_id: UUID, actor: ActingUser, now: datetime) -> Shift:
    """Return the replacement's shift. A no-show keeps theirs as a record, so the replacement gets a copy."""
    lock_assignees([user_id])
    shift = lock_shift_in_scope(shift_id, user=actor)
    if shift.status is ShiftStatus.CANCELLED:
        raise ShiftCancelledError(f"shift_id={shift_id}")
    if shift.no_show_at is not None:
        if shift.replaced_at is not None:
            raise AlreadyReplacedError(f"shift_id={shift_id} replaced_at={shift.replaced_at}")
        check_shift_capacity(shift.event_id, added_count=1)
        shift.replaced_at = now
        shift = copy_shift(shift)
        db.session.add(shift)
    assign_shifts({shift: user_id}, now=now)
    return shift
