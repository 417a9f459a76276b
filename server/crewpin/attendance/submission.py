"""A clock event as the app sends it, and its conversion to a row."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from crewpin.attendance.enums import ClockEventFlag, ClockEventType, RejectReason
from crewpin.attendance.models import ClockEvent
from crewpin.attendance.rules import compute_clock_skew_s
from crewpin.scheduling.enums import ClockEventStatus
from crewpin.scheduling.geofence import Geofence, compute_distance_m


@dataclass(frozen=True, kw_only=True)
class Submission:
    id: UUID
    shift_id: UUID
    type: ClockEventType
    at: datetime
    offline: bool = False
    sent_at: datetime | None = None
    lat: float | None = None
    lng: float | None = None
    accuracy_m: float | None = None
    is_mocked: bool = False
    descriptor: list[float] | None = field(default=None, repr=False)
    review_reason: str | None = None
    # Set for an attempt that the app refused while it was offline.
    device_reject_reason: RejectReason | None = None
    # Both are set when a manager records the time of the worker user_id.
    user_id: UUID | None = None
    reason: str | None = None

    @property
    def is_review_request(self) -> bool:
        """Whether this is a clock-in for which the worker chose "Ask my manager"."""
        return self.review_reason is not None and self.type is ClockEventType.IN and self.user_id is None


def build_clock_event(submission: Submission, *, actor_id: UUID, geofence: Geofence, now: datetime) -> ClockEvent:
    """Return an accepted event with its time, distance and delivery flags. It is not yet stored."""
    at, clock_skew_s = _resolve_time(submission, now=now)
    is_recorded_by_manager = submission.user_id is not None
    flags = {
        ClockEventFlag.RECORDED_BY_MANAGER: is_recorded_by_manager,
        ClockEventFlag.OFFLINE: submission.offline,
        ClockEventFlag.CLOCK_SKEW: clock_skew_s is not None,
    }
    event = ClockEvent(
        id=submission.id,
        shift_id=submission.shift_id,
        user_id=submission.user_id or actor_id,
        type=submission.type,
        at=at,
        received_at=now,
        offline=submission.offline,
        clock_skew_s=clock_skew_s,
        status=ClockEventStatus.ACCEPTED,
        flags=[flag for flag, applies in flags.items() if applies],
        reason=submission.reason or submission.review_reason,
        recorded_by=actor_id if is_recorded_by_manager else None,
    )
    # A fix from a manager's phone says nothing about where the worker is.
    if submission.lat is not None and submission.lng is not None and not is_recorded_by_manager:
        event.lat, event.lng, event.accuracy_m = submission.lat, submission.lng, submission.accuracy_m
        event.distance_m = round(compute_distance_m(submission.lat, submission.lng, geofence.lat, geofence.lng), 1)
    return event


def _resolve_time(submission: Submission, *, now: datetime) -> tuple[datetime, int | None]:
    """Return the time to store and the device's clock skew."""
    if submission.offline or submission.is_review_request:
        return submission.at, compute_clock_skew_s(at=submission.at, sent_at=submission.sent_at, now=now)
    if submission.user_id is not None:
        # A manager can enter the earlier time at which the worker arrived or left.
        return min(submission.at, now), None
    return now, None


def add_flags(event: ClockEvent, *flags: ClockEventFlag) -> None:
    # The ORM does not detect a change inside a list, so the attribute is replaced.
    event.flags = [*event.flags, *flags]
