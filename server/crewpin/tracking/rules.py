from datetime import datetime, timedelta
from enum import StrEnum, auto

from crewpin.scheduling.geofence import is_outside_geofence

MAX_BATCH_SIZE = 500
POINT_RETENTION = timedelta(days=90)
STALE_AFTER = timedelta(minutes=5)


class TravelPhase(StrEnum):
    TO_VENUE = auto()
    ON_SITE = auto()
    FROM_VENUE = auto()


class MarkerState(StrEnum):
    TRAVELLING = auto()
    ON_SITE = auto()
    OFF_SITE = auto()


class TrackingStatus(StrEnum):
    """What the phone reports about its tracking of a shift."""

    ACTIVE = auto()
    UNAVAILABLE = auto()
    STOPPED = auto()


def compute_travel_phase(at: datetime, *, clock_in_at: datetime | None, clock_out_at: datetime | None) -> TravelPhase:
    if clock_in_at is None or at < clock_in_at:
        return TravelPhase.TO_VENUE
    if clock_out_at is not None and at > clock_out_at:
        return TravelPhase.FROM_VENUE
    return TravelPhase.ON_SITE


def compute_marker_state(*, distance_m: float, accuracy_m: float, radius_m: int, is_clocked_in: bool) -> MarkerState:
    if not is_outside_geofence(distance_m=distance_m, accuracy_m=accuracy_m, radius_m=radius_m):
        return MarkerState.ON_SITE
    return MarkerState.OFF_SITE if is_clocked_in else MarkerState.TRAVELLING


def is_location_stale(at: datetime, *, now: datetime) -> bool:
    return now - at > STALE_AFTER
