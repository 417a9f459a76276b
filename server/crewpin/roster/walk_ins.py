"""Someone who turns up without a booking is given a shift and clocked in, in one step."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from crewpin.attendance.enums import ClockEventType
from crewpin.attendance.service import record_clock_event
from crewpin.attendance.submission import Submission
from crewpin.core.access import ActingUser
from crewpin.core.database import db
from crewpin.scheduling.assignment import (
    check_shift_capacity,
    copy_shift,
    lock_assignees,
    refuse_overlaps,
    set_assignee,
)
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.errors import ShiftEndedError
from crewpin.scheduling.local_time import compute_work_date
from crewpin.scheduling.models import Event, Shift
from crewpin.scheduling.scope import lock_active_event, lock_event_shifts
from crewpin.scheduling.venues import get_venue

WALK_IN_REASON = "Walk-in"


def add_walk_in(
    event_id: UUID, *, user_id: UUID, shift_id: UUID, manager: ActingUser, session_id: UUID, now: datetime
) -> Shift:
    """Give user_id the shift shift_id if it is open, and otherwise a copy of what remains of it."""
    lock_assignees([user_id])
    event = lock_active_event(event_id, user=manager)
    (shift,) = lock_event_shifts(event_id, [shift_id])
    if now >= shift.end:
        raise ShiftEndedError(f"shift_id={shift_id} end={shift.end} now={now}")
    if shift.status is not ShiftStatus.OPEN:
        check_shift_capacity(event_id, added_count=1)
        shift = _copy_remainder(shift, event=event, now=now)
    with refuse_overlaps():
        set_assignee(shift, user_id)
        db.session.add(shift)

    submission = Submission(
        id=uuid4(), shift_id=shift.id, type=ClockEventType.IN, at=now, user_id=user_id, reason=WALK_IN_REASON
    )
    record_clock_event(submission, actor=manager, session_id=session_id, now=now)
    return shift


def _copy_remainder(shift: Shift, *, event: Event, now: datetime) -> Shift:
    start = max(shift.start, now.replace(second=0, microsecond=0))
    is_break_possible = timedelta(minutes=shift.break_min) < shift.end - start
    return copy_shift(
        shift,
        start=start,
        work_date=compute_work_date(start, get_venue(event.venue_id).time_zone),
        break_min=shift.break_min if is_break_possible else 0,
    )
