"""Deciding a clock-in and starting its shift."""

from datetime import datetime

from crewpin.attendance.clock_out import auto_close_shift
from crewpin.attendance.models import ClockEvent
from crewpin.attendance.rules import ClockInChecks, decide_clock_in, is_in_clock_in_window
from crewpin.attendance.storage import store_clock_in
from crewpin.attendance.submission import Submission, add_flags
from crewpin.scheduling.enums import ClockEventStatus
from crewpin.scheduling.geofence import Geofence, evaluate_geofence
from crewpin.scheduling.models import Shift


def evaluate_clock_in(event: ClockEvent, submission: Submission, *, shift: Shift, geofence: Geofence) -> None:
    """Set the status, reject reason and flags of a worker's own clock-in, whose face_match is already set."""
    decision = decide_clock_in(
        ClockInChecks(
            is_in_window=is_in_clock_in_window(event.at, start=shift.start, end=shift.end),
            geofence_status=_evaluate_fix(event, geofence=geofence, is_mocked=submission.is_mocked),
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


def _evaluate_fix(event: ClockEvent, *, geofence: Geofence, is_mocked: bool) -> ClockEventStatus | None:
    if event.distance_m is None or event.accuracy_m is None:
        return None
    return evaluate_geofence(
        distance_m=event.distance_m,
        accuracy_m=event.accuracy_m,
        radius_m=geofence.radius_m,
        is_weak_gps_venue=geofence.weak_gps,
        is_mocked=is_mocked,
    )


def start_shift(shift: Shift, event: ClockEvent, *, previous_shift: Shift | None, now: datetime) -> None:
    """Store the clock-in and apply it. previous_shift is another shift that the worker never clocked out of."""
    if previous_shift is not None:
        auto_close_shift(previous_shift, next_clock_in_at=event.at, now=now)
    store_clock_in(event, shift, now=now)
