"""Putting people on shifts and taking them off."""

from collections.abc import Collection, Mapping, Sequence
from contextlib import AbstractContextManager
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from crewpin.core.database import db, translate_constraint_errors
from crewpin.core.permissions import Permission
from crewpin.notifications.kinds import NotificationKind
from crewpin.scheduling.changes import publish_event_change
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.errors import (
    InvalidAssigneeError,
    ShiftCancelledError,
    ShiftOverlapError,
    ShiftStartedError,
    TooManyShiftsError,
)
from crewpin.scheduling.models import MAX_SHIFTS_PER_EVENT, SHIFT_OVERLAP_CONSTRAINT, FormerAssignee, Shift
from crewpin.scheduling.notices import notify_assignees, notify_workers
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
        shift.replaced_at = None
        shift.is_tracking_unavailable = False
        shift.tracking_stopped_at = None


def assign_shifts(user_id_by_shift: Mapping[Shift, UUID | None], *, now: datetime) -> None:
    """Give each locked shift of one event to a user who has passed lock_assignees, or with None reopen it."""
    changes = {shift: user_id for shift, user_id in user_id_by_shift.items() if shift.user_id != user_id}
    if not changes:
        return
    for shift in changes:
        check_not_started(shift)
    former_assignees = [(shift.user_id, shift) for shift in changes if shift.user_id is not None]
    reopen_shifts([shift for _, shift in former_assignees])
    # Flushed first, so that two people can swap shifts without a moment in which they overlap.
    db.session.flush()
    with refuse_overlaps():
        for shift, user_id in changes.items():
            if user_id is not None:
                set_assignee(shift, user_id)

    notify_workers(former_assignees, kind=NotificationKind.SHIFT_UNASSIGNED, now=now)
    notify_assignees(changes, kind=NotificationKind.SHIFT_ASSIGNED, now=now)
    event_id = next(iter(changes)).event_id
    publish_event_change(event_id, [*changes.values(), *(user_id for user_id, _ in former_assignees)])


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
    return Shift(**{**terms, "id": uuid4(), "status": ShiftStatus.OPEN, **overrides})


def check_shift_capacity(event_id: UUID, *, added_count: int) -> None:
    query = select(func.count()).where(Shift.event_id == event_id, Shift.status != ShiftStatus.CANCELLED)
    shift_count = db.session.scalars(query).one() + added_count
    if shift_count > MAX_SHIFTS_PER_EVENT:
        raise TooManyShiftsError(f"event_id={event_id} shift_count={shift_count}")
