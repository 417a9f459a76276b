"""Deciding a clock-in and starting its shift."""

from datetime import datetime

from crewpin.attendance.clock_out import auto_close_shift
from crewpin.attendance.errors import AlreadyClockedInError
from crewpin.attendance.models import ClockEvent
from crewpin.attendance.rules import ClockInChecks, decide_clock_in, is_in_clock_in_window
from crewpin.attendance.submission import Submission, add_flags
from crewpin.core.database import translate_constraint_errors
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus
from crewpin.scheduling.geofence import evaluate_geofence
from crewpin.scheduling.models import SINGLE_CLOCK_IN_CONSTRAINT, Shift, Venue


def evaluate_clock_in(event: ClockEvent, submission: Submission, *, shift: Shift, venue: Venue) -> None:
    """Set the status, reject reason and flags of a worker's own clock-in, whose face_match is already set."""
    decision = decide_clock_in(
        ClockInChecks(
            is_in_window=is_in_clock_in_window(event.at, start=shift.start, end=shift.end),
            geofence_status=_evaluate_fix(event, venue=venue, is_mocked=submission.is_mocked),
            face_match=event.face_match,
            is_mocked=submission.is_mocked,
            is_offline=submission.offline,
            is_review_requested=submission.is_review_request,
            has_clock_skew=event.clock_skew_s is not None,
            is_marked_no_show=shift.no_show_at is not None,
        )
    )
    event.status = decision.status
    event.reject_reason = decision.reject_reason
    add_flags(event, *decision.flags)


def _evaluate_fix(event: ClockEvent, *, venue: Venue, is_mocked: bool) -> ClockEventStatus | None:
    if event.distance_m is None or event.accuracy_m is None:
        return None
    return evaluate_geofence(
        distance_m=event.distance_m,
        accuracy_m=event.accuracy_m,
        radius_m=venue.radius_m,
        is_weak_gps_venue=venue.weak_gps,
        is_mocked=is_mocked,
    )


def start_shift(shift: Shift, event: ClockEvent, *, previous_shift: Shift | None, now: datetime) -> None:
    """previous_shift is another shift that the worker never clocked out of."""
    if previous_shift is not None:
        auto_close_shift(previous_shift, next_clock_in_at=event.at, now=now)
    # The constraint is violated when the worker clocks in to two shifts at the same moment.
    with translate_constraint_errors({SINGLE_CLOCK_IN_CONSTRAINT: AlreadyClockedInError}):
        shift.status = ShiftStatus.IN_PROGRESS
        shift.clock_in_at = event.at
        shift.clock_in_status = event.status
        shift.confirmed_at = shift.confirmed_at or now
        shift.no_show_at = None
        shift.tracking_stopped_at = None
