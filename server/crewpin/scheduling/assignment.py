"""Putting people on shifts and taking them off."""

from collections.abc import Collection, Sequence
from contextlib import AbstractContextManager
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from crewpin.core.database import db, translate_constraint_errors
from crewpin.core.permissions import Permission
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.errors import InvalidAssigneeError, ShiftCancelledError, ShiftOverlapError, ShiftStartedError
from crewpin.scheduling.models import SHIFT_OVERLAP_CONSTRAINT, FormerAssignee, Shift
from crewpin.users.models import User
from crewpin.users.queries import select_user_ids_with_permission

SELECT_WORKER_IDS = select_user_ids_with_permission(Permission.SHIFTS_VIEW)


def lock_assignees(user_ids: Collection[UUID]) -> None:
    """Check that each user can be given a shift. Call it before locking any shift.

    The row lock orders a booking against the user's deactivation, and against another booking, which
    could otherwise deadlock with it inside the overlap constraint.
    """
    query = SELECT_WORKER_IDS.where(User.id.in_(user_ids)).order_by(User.id).with_for_update(of=User, key_share=True)
    invalid_ids = set(user_ids) - set(db.session.scalars(query))
    if invalid_ids:
        raise InvalidAssigneeError(f"user_ids={sorted(invalid_ids)[:10]}")


def refuse_overlaps() -> AbstractContextManager[None]:
    return translate_constraint_errors({SHIFT_OVERLAP_CONSTRAINT: ShiftOverlapError})


def check_not_started(shift: Shift) -> None:
    if shift.status is ShiftStatus.CANCELLED:
        raise ShiftCancelledError(f"shift_id={shift.id}")
    if shift.status in (ShiftStatus.IN_PROGRESS, ShiftStatus.COMPLETED):
        raise ShiftStartedError(f"shift_id={shift.id} status={shift.status}")


def set_assignee(shift: Shift, user_id: UUID) -> None:
    """Assign an open shift. Call it inside refuse_overlaps."""
    shift.user_id = user_id
    shift.status = ShiftStatus.ASSIGNED


def reopen_shifts(shifts: Sequence[Shift]) -> None:
    """Take the assignee off each of the assigned shifts."""
    if not shifts:
        return
    former_assignees = [{"shift_id": shift.id, "user_id": shift.user_id} for shift in shifts]
    db.session.execute(insert(FormerAssignee).on_conflict_do_nothing(), former_assignees)
    for shift in shifts:
        shift.user_id = None
        shift.status = ShiftStatus.OPEN
        shift.confirmed_at = None
        shift.on_the_way_at = None
        shift.no_show_at = None
        shift.is_tracking_unavailable = False
        shift.tracking_stopped_at = None


def copy_shift(shift: Shift, **overrides: object) -> Shift:
    """Return a new open shift with the terms of shift. It is not yet in the session."""
    names = (
        "event_id",
        "position_id",
        "role",
        "start",
        "end",
        "work_date",
        "rate_cents",
        "rate_set_by_id",
        "break_min",
    )
    terms = {name: getattr(shift, name) for name in names}
    return Shift(**{**terms, "status": ShiftStatus.OPEN, **overrides})
