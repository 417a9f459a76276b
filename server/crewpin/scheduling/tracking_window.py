"""The interval in which a worker's location may be recorded and shown."""

from datetime import datetime, timedelta
from typing import NamedTuple, Protocol

from crewpin.scheduling.enums import ShiftStatus

ON_THE_WAY_LEAD = timedelta(minutes=60)
TRACKING_AFTER_CLOCK_OUT = timedelta(minutes=30)
TRACKING_AFTER_SHIFT_END = timedelta(hours=4)
UNTRACKED_STATUSES = (ShiftStatus.OPEN, ShiftStatus.CANCELLED)


class TrackedShift(Protocol):
    """A Shift, or a result row with these of its columns."""

    status: ShiftStatus
    end: datetime
    on_the_way_at: datetime | None
    clock_in_at: datetime | None
    clock_out_at: datetime | None
    tracking_stopped_at: datetime | None


class TrackingWindow(NamedTuple):
    start: datetime
    end: datetime


def compute_tracking_window(shift: TrackedShift) -> TrackingWindow | None:
    """Return None if tracking has not started, or if the shift is cancelled or unassigned."""
    starts = [at for at in (shift.on_the_way_at, shift.clock_in_at) if at is not None]
    if not starts or shift.status in UNTRACKED_STATUSES:
        return None

    ends = [shift.end + TRACKING_AFTER_SHIFT_END]
    if clock_out_at := shift.clock_out_at:
        ends.append(clock_out_at + TRACKING_AFTER_CLOCK_OUT)
    if stopped_at := shift.tracking_stopped_at:
        ends.append(stopped_at)
    return TrackingWindow(min(starts), min(ends))


def compute_tracking_end(shift: TrackedShift) -> datetime | None:
    window = compute_tracking_window(shift)
    return None if window is None else window.end
