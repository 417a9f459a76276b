"""The columns that place a worker relative to their venue, and what they mean."""

from datetime import datetime
from typing import NamedTuple, cast

from crewpin.core.serialization import AnyRow
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.geofence import compute_distance_m
from crewpin.scheduling.models import Shift, Venue
from crewpin.scheduling.tracking_window import TrackedShift, TrackingWindow, compute_tracking_window
from crewpin.tracking.models import LatestLocation
from crewpin.tracking.rules import MarkerState, compute_marker_state

WINDOW_COLUMNS = (
    Shift.status,
    Shift.end,
    Shift.on_the_way_at,
    Shift.clock_in_at,
    Shift.clock_out_at,
    Shift.tracking_stopped_at,
)
GEOFENCE_COLUMNS = (Venue.lat.label("venue_lat"), Venue.lng.label("venue_lng"), Venue.radius_m)
POSITION_COLUMNS = (LatestLocation.at, LatestLocation.lat, LatestLocation.lng, LatestLocation.accuracy_m)


class ClassifiedPosition(NamedTuple):
    distance_m: float
    state: MarkerState


def classify_position(position: AnyRow, shift: AnyRow) -> ClassifiedPosition:
    """position has POSITION_COLUMNS. shift has WINDOW_COLUMNS and GEOFENCE_COLUMNS."""
    distance_m = compute_distance_m(position.lat, position.lng, shift.venue_lat, shift.venue_lng)
    state = compute_marker_state(
        distance_m=distance_m,
        accuracy_m=position.accuracy_m,
        radius_m=shift.radius_m,
        is_clocked_in=shift.status is ShiftStatus.IN_PROGRESS,
    )
    return ClassifiedPosition(distance_m, state)


def find_open_window(shift: AnyRow, *, now: datetime) -> TrackingWindow | None:
    """Return the tracking window of a row with WINDOW_COLUMNS, unless it has ended."""
    window = compute_tracking_window(cast(TrackedShift, shift))
    return window if window is not None and now <= window.end else None
