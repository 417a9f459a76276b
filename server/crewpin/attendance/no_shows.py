"""A manager marks a no-show, and can undo it. Nothing marks one automatically."""

from datetime import datetime
from uuid import UUID

from crewpin.attendance.errors import NoShowTooEarlyError
from crewpin.core.access import ActingUser
from crewpin.notifications.kinds import NotificationKind
from crewpin.scheduling.changes import publish_event_change
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.errors import ShiftCancelledError, ShiftStartedError, ShiftUnassignedError
from crewpin.scheduling.models import Shift
from crewpin.scheduling.notices import notify_assignees
from crewpin.scheduling.scope import lock_shift_in_scope
from crewpin.timesheets.recording import set_timesheet_no_show


def mark_no_show(shift_id: UUID, *, manager: ActingUser, now: datetime) -> None:
    shift = lock_shift_in_scope(shift_id, user=manager)
    if shift.no_show_at is not None:
        return
    if shift.status is ShiftStatus.IN_PROGRESS:
        raise ShiftStartedError(f"shift_id={shift_id}", message="This person is clocked in. Clock them out first.")
    if shift.clock_out_at is None:
        if shift.status is ShiftStatus.CANCELLED:
            raise ShiftCancelledError(f"shift_id={shift_id}")
        if now < shift.start:
            raise NoShowTooEarlyError(f"shift_id={shift_id} start={shift.start} now={now}")
    _set_no_show(shift, is_no_show=True, manager=manager, now=now)
    # Someone who is not coming has no reason to share their location.
    shift.on_the_way_at = None
    detail = "If that's a mistake, message your manager."
    notify_assignees([shift], kind=NotificationKind.NO_SHOW_MARKED, detail=detail, now=now)


def clear_no_show(shift_id: UUID, *, manager: ActingUser, now: datetime) -> None:
    shift = lock_shift_in_scope(shift_id, user=manager)
    if shift.no_show_at is not None:
        _set_no_show(shift, is_no_show=False, manager=manager, now=now)


def _set_no_show(shift: Shift, *, is_no_show: bool, manager: ActingUser, now: datetime) -> None:
    if shift.user_id is None:
        raise ShiftUnassignedError(f"shift_id={shift.id}")
    set_timesheet_no_show(shift.id, user_id=shift.user_id, is_no_show=is_no_show, actor_id=manager.id, now=now)
    shift.no_show_at = now if is_no_show else None
    publish_event_change(shift.event_id, [shift.user_id])
