"""The decisions behind a clock event, as pure functions."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from crewpin.attendance.enums import ClockEventConflict, ClockEventFlag, ClockEventType, RejectReason
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus

CLOCK_IN_LEAD = timedelta(minutes=30)
MAX_CLOCK_SKEW_S = 120
# The limit of a PostgreSQL integer, about 68 years. A phone whose clock was reset can be decades off.
MAX_STORED_SKEW_S = 2**31 - 1
AUTO_CLOSE_DELAY = timedelta(hours=4)


@dataclass(frozen=True, kw_only=True)
class ClockInChecks:
    """What is known about a clock-in attempt. None means that the check could not be made."""

    is_in_window: bool
    geofence_status: ClockEventStatus | None
    face_match: bool | None
    is_mocked: bool = False
    is_offline: bool = False
    is_review_requested: bool = False
    has_clock_skew: bool = False
    is_marked_no_show: bool = False


@dataclass(frozen=True)
class ClockInDecision:
    status: ClockEventStatus
    reject_reason: RejectReason | None
    flags: list[ClockEventFlag]


def is_in_clock_in_window(at: datetime, *, start: datetime, end: datetime) -> bool:
    return start - CLOCK_IN_LEAD <= at <= end


def compute_clock_skew_s(*, at: datetime, sent_at: datetime | None, now: datetime) -> int | None:
    """Return the device clock minus the server clock, or None if it is within MAX_CLOCK_SKEW_S.

    An event cannot be sent before it happened, so an `at` later than sent_at or now is skew too.
    """
    device_time = max(at, sent_at or now)
    skew_s = round((device_time - now).total_seconds())
    if abs(skew_s) <= MAX_CLOCK_SKEW_S:
        return None
    return max(-MAX_STORED_SKEW_S, min(skew_s, MAX_STORED_SKEW_S))


def decide_clock_in(checks: ClockInChecks) -> ClockInDecision:
    reject_reason = _find_reject_reason(checks)
    if reject_reason is not None:
        return ClockInDecision(ClockEventStatus.REJECTED, reject_reason, [])
    flags = _list_review_flags(checks)
    status = ClockEventStatus.PENDING_CONFIRMATION if flags else ClockEventStatus.ACCEPTED
    return ClockInDecision(status, None, flags)


def _find_reject_reason(checks: ClockInChecks) -> RejectReason | None:
    if checks.face_match is False and not (checks.is_offline or checks.is_review_requested):
        return RejectReason.FACE_MISMATCH
    if not checks.is_in_window and not checks.has_clock_skew:
        return RejectReason.OUTSIDE_WINDOW
    if checks.geofence_status is ClockEventStatus.REJECTED:
        return RejectReason.OUTSIDE_GEOFENCE
    return None


def _list_review_flags(checks: ClockInChecks) -> list[ClockEventFlag]:
    """List the reasons for which a manager has to confirm the clock-in."""
    is_fix_uncertain = checks.geofence_status is ClockEventStatus.PENDING_CONFIRMATION
    conditions = {
        ClockEventFlag.FACE_MISMATCH: checks.face_match is False,
        ClockEventFlag.MOCKED_LOCATION: checks.is_mocked,
        ClockEventFlag.NO_LOCATION: checks.geofence_status is None,
        ClockEventFlag.WEAK_GPS: is_fix_uncertain and not checks.is_mocked,
        ClockEventFlag.NO_FACE_CHECK: checks.face_match is None,
        ClockEventFlag.OUTSIDE_WINDOW: not checks.is_in_window,
        ClockEventFlag.MARKED_NO_SHOW: checks.is_marked_no_show,
        ClockEventFlag.REVIEW_REQUESTED: checks.is_review_requested,
    }
    return [flag for flag, applies in conditions.items() if applies]


def compute_auto_close_time(
    *, clock_in_at: datetime, end: datetime, next_clock_in_at: datetime | None = None
) -> datetime:
    """Return the clock-out time to record for a worker who never clocked out."""
    closed_at = end if next_clock_in_at is None else min(end, next_clock_in_at)
    return max(closed_at, clock_in_at)


def find_conflict(
    event_type: ClockEventType, *, is_assignee: bool, shift_status: ShiftStatus
) -> ClockEventConflict | None:
    """Return why an event of event_type does not fit the shift's current state, or None if it does."""
    if not is_assignee:
        return ClockEventConflict.SHIFT_REASSIGNED
    match shift_status, event_type:
        case ShiftStatus.CANCELLED, _:
            return ClockEventConflict.SHIFT_CANCELLED
        case (ShiftStatus.ASSIGNED, ClockEventType.IN) | (ShiftStatus.IN_PROGRESS, ClockEventType.OUT):
            return None
        case ShiftStatus.ASSIGNED, ClockEventType.OUT:
            return ClockEventConflict.NO_CLOCK_IN
        case _:
            return ClockEventConflict.ALREADY_RECORDED
