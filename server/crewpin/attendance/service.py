"""Stores a submitted clock event and applies it to its shift."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from crewpin.attendance.clock_in import evaluate_clock_in, start_shift
from crewpin.attendance.clock_out import finish_shift, flag_if_off_site, replace_auto_close
from crewpin.attendance.context import ClockContext, lock_clock_context
from crewpin.attendance.enums import ClockEventConflict, ClockEventType
from crewpin.attendance.errors import AlreadyClockedInError, AlreadyClockedOutError, NotClockedInError
from crewpin.attendance.manager_entries import check_manager_entry, report_manager_entry
from crewpin.attendance.models import ClockEvent
from crewpin.attendance.notices import notify_pending_clock_event
from crewpin.attendance.rules import find_conflict
from crewpin.attendance.storage import store_clock_event
from crewpin.attendance.submission import Submission, build_clock_event
from crewpin.auth.face import matches_enrolled_face, record_face_attempt
from crewpin.core.access import ActingUser
from crewpin.core.database import db
from crewpin.core.errors import ApiError
from crewpin.scheduling.changes import publish_event_change
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus
from crewpin.scheduling.errors import ShiftCancelledError, ShiftNotFoundError
from crewpin.scheduling.models import Shift
from crewpin.users.sessions import MAX_CONSECUTIVE_MISMATCHES, FaceLockedOutError


@dataclass(frozen=True)
class ClockOutcome:
    event: ClockEvent
    shift: Shift
    is_repeat: bool = False
    remaining_face_attempts: int | None = None


def record_clock_event(submission: Submission, *, actor: ActingUser, session_id: UUID, now: datetime) -> ClockOutcome:
    """A repeated id raises an ApiError. The caller then rolls back and calls find_stored_outcome."""
    context = lock_clock_context(submission, actor=actor, session_id=session_id)
    if actor.is_face_locked_out and not submission.is_review_request:
        raise FaceLockedOutError(f"session_id={session_id} accepts only a review request")

    event = build_clock_event(submission, actor_id=actor.id, geofence=context.geofence, now=now)
    if submission.device_reject_reason is not None:
        event.status, event.reject_reason = ClockEventStatus.REJECTED, submission.device_reject_reason
        store_clock_event(event)
        _report_event(event, context.shift, actor=actor, now=now)
        return ClockOutcome(event, context.shift)

    conflict = _find_conflict(event, context)
    if conflict is not None and not submission.offline:
        raise _build_conflict_error(conflict, context.shift)

    remaining_face_attempts = None
    if submission.user_id is not None:
        check_manager_entry(event, shift=context.shift, manager=actor, now=now)
    elif event.type is ClockEventType.OUT:
        flag_if_off_site(event, geofence=context.geofence)
    else:
        remaining_face_attempts = _check_face(event, submission, context, actor=actor, session_id=session_id, now=now)
        evaluate_clock_in(event, submission, shift=context.shift, geofence=context.geofence)

    _apply_event(event, context, conflict=conflict, actor=actor, now=now)
    _report_event(event, context.shift, actor=actor, now=now)
    return ClockOutcome(event, context.shift, remaining_face_attempts=remaining_face_attempts)


def find_stored_outcome(submission: Submission, *, actor: ActingUser) -> ClockOutcome | None:
    """Return the event with the submission's id, if actor sent it before for the same shift."""
    event = db.session.get(ClockEvent, submission.id)
    if event is None or (event.recorded_by or event.user_id, event.shift_id) != (actor.id, submission.shift_id):
        return None
    return ClockOutcome(event, db.session.get_one(Shift, event.shift_id), is_repeat=True)


def _find_conflict(event: ClockEvent, context: ClockContext) -> ClockEventConflict | None:
    shift, previous_shift = context.shift, context.previous_shift
    conflict = find_conflict(event.type, is_assignee=shift.user_id == event.user_id, shift_status=shift.status)
    if conflict is not None or not event.offline:
        return conflict
    # A queued event can be dated before a clock-in that the server already has.
    if event.type is ClockEventType.OUT and _is_before_clock_in(event, shift):
        return ClockEventConflict.NO_CLOCK_IN
    if event.type is ClockEventType.IN and previous_shift is not None and _is_before_clock_in(event, previous_shift):
        return ClockEventConflict.ALREADY_RECORDED
    return None


def _is_before_clock_in(event: ClockEvent, shift: Shift) -> bool:
    return shift.clock_in_at is not None and event.at < shift.clock_in_at


def _build_conflict_error(conflict: ClockEventConflict, shift: Shift) -> ApiError:
    is_in_progress = shift.status is ShiftStatus.IN_PROGRESS
    error_classes: dict[ClockEventConflict, type[ApiError]] = {
        ClockEventConflict.SHIFT_REASSIGNED: ShiftNotFoundError,
        ClockEventConflict.SHIFT_CANCELLED: ShiftCancelledError,
        ClockEventConflict.NO_CLOCK_IN: NotClockedInError,
        ClockEventConflict.ALREADY_RECORDED: AlreadyClockedInError if is_in_progress else AlreadyClockedOutError,
    }
    return error_classes[conflict](f"shift_id={shift.id} status={shift.status} conflict={conflict}")


def _check_face(
    event: ClockEvent,
    submission: Submission,
    context: ClockContext,
    *,
    actor: ActingUser,
    session_id: UUID,
    now: datetime,
) -> int | None:
    """Set face_match. Return the session's remaining attempts if this was a live attempt."""
    if submission.descriptor is None or actor.is_face_exempt:
        return None
    event.face_match = matches_enrolled_face(
        submission.descriptor, ciphertext=context.encrypted_face_descriptor, user_id=actor.id
    )
    if submission.offline or submission.is_review_request:
        return None
    if event.face_match and context.face_mismatch_count == 0:
        return MAX_CONSECUTIVE_MISMATCHES
    return record_face_attempt(session_id, is_match=event.face_match, now=now)


def _apply_event(
    event: ClockEvent, context: ClockContext, *, conflict: ClockEventConflict | None, actor: ActingUser, now: datetime
) -> None:
    if conflict is not None:
        is_late_clock_out = conflict is ClockEventConflict.ALREADY_RECORDED and event.type is ClockEventType.OUT
        if not (is_late_clock_out and replace_auto_close(context.shift, event, now=now)):
            event.status = ClockEventStatus.PENDING_CONFIRMATION
            event.reject_reason = None
            event.conflict = conflict

    if conflict is not None or event.status is ClockEventStatus.REJECTED:
        store_clock_event(event)
    elif event.type is ClockEventType.IN:
        start_shift(context.shift, event, previous_shift=context.previous_shift, now=now)
    else:
        store_clock_event(event)
        finish_shift(context.shift, event, actor_id=actor.id, now=now)


def _report_event(event: ClockEvent, shift: Shift, *, actor: ActingUser, now: datetime) -> None:
    if event.status is ClockEventStatus.PENDING_CONFIRMATION:
        notify_pending_clock_event(event, event_id=shift.event_id, now=now)
    elif event.recorded_by is not None:
        report_manager_entry(event, shift=shift, manager=actor, now=now)
    # A worker's app refreshes its own shifts when it gets the response.
    publish_event_change(shift.event_id, [] if event.user_id == actor.id else [event.user_id])
