"""Stores what a phone reports about its own shift. The statements are built once: every worker uploads each minute."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple, cast
from uuid import UUID

from sqlalchemy import DateTime, Float, and_, bindparam, select, text

from crewpin.core.database import JsonObject, db
from crewpin.core.deferred import defer_call
from crewpin.core.permissions import Permission
from crewpin.core.realtime import publish_data_changed
from crewpin.core.serialization import AnyRow, encode_json
from crewpin.scheduling.changes import publish_event_change
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.errors import ShiftNotFoundError
from crewpin.scheduling.models import Event, FormerAssignee, Shift, Venue
from crewpin.scheduling.scope import list_event_viewer_ids
from crewpin.scheduling.tracking_window import TrackedShift, compute_tracking_end, compute_tracking_window
from crewpin.tracking.markers import GEOFENCE_COLUMNS, POSITION_COLUMNS, WINDOW_COLUMNS, classify_position
from crewpin.tracking.models import LatestLocation
from crewpin.tracking.rules import TrackingStatus, compute_travel_phase

_SELECT_OWN_SHIFT = (
    select(Shift.event_id, *WINDOW_COLUMNS, *GEOFENCE_COLUMNS, *POSITION_COLUMNS)
    .select_from(Shift)
    .join(Event)
    .join(Venue)
    .outerjoin(LatestLocation, and_(LatestLocation.shift_id == Shift.id, LatestLocation.user_id == Shift.user_id))
    .where(Shift.id == bindparam("own_shift_id"), Shift.user_id == bindparam("own_user_id"))
)

# Stores the batch, and returns the shift's latest location if the batch advanced it.
_STORE_POINTS = text("""
    WITH stored AS (
        INSERT INTO travel_points (shift_id, user_id, at, lat, lng, accuracy_m, phase)
        SELECT :own_shift_id, :own_user_id, at, lat, lng, accuracy_m, phase
        FROM jsonb_to_recordset(CAST(:rows AS jsonb))
            AS points (at timestamptz, lat float, lng float, accuracy_m float, phase text)
        ON CONFLICT DO NOTHING
        RETURNING *
    )
    INSERT INTO latest_locations (shift_id, user_id, at, lat, lng, accuracy_m)
    SELECT shift_id, user_id, least(at, :now), lat, lng, accuracy_m FROM stored ORDER BY stored.at DESC LIMIT 1
    ON CONFLICT (shift_id, user_id) DO UPDATE
        SET (at, lat, lng, accuracy_m) = (excluded.at, excluded.lat, excluded.lng, excluded.accuracy_m)
        WHERE excluded.at >= latest_locations.at
    RETURNING at, lat, lng, accuracy_m
""").columns(at=DateTime, lat=Float, lng=Float, accuracy_m=Float)


class UploadResult(NamedTuple):
    accepted_count: int
    tracking_ends_at: datetime


def store_travel_points(shift_id: UUID, points: Sequence[JsonObject], *, user_id: UUID, now: datetime) -> UploadResult:
    """Store the points that are dated within the shift's tracking window. Without a window, tracking ends now."""
    owner = {"own_shift_id": shift_id, "own_user_id": user_id}
    connection = db.session.connection()
    shift = connection.execute(_SELECT_OWN_SHIFT, owner).first()
    if shift is None and db.session.get(FormerAssignee, (shift_id, user_id)) is None:
        raise ShiftNotFoundError(f"shift_id={shift_id} user_id={user_id}")
    if shift is None or (window := compute_tracking_window(cast(TrackedShift, shift))) is None:
        return UploadResult(accepted_count=0, tracking_ends_at=now)

    clock_in_at, clock_out_at = shift.clock_in_at, shift.clock_out_at
    rows = [
        {**point, "phase": compute_travel_phase(point["at"], clock_in_at=clock_in_at, clock_out_at=clock_out_at)}
        for point in points
        if window.start <= point["at"] <= window.end
    ]
    parameters = {**owner, "rows": encode_json(rows), "now": now}
    if rows and (position := connection.execute(_STORE_POINTS, parameters).first()):
        _publish_movement(shift, position)
    return UploadResult(accepted_count=len(rows), tracking_ends_at=window.end)


def report_tracking_status(shift_id: UUID, status: TrackingStatus, *, user_id: UUID, now: datetime) -> datetime:
    """Record status and return the end of tracking. A stop while clocked in shows as "tracking unavailable"."""
    query = select(Shift).where(Shift.id == shift_id, Shift.user_id == user_id)
    shift = db.session.scalar(query.with_for_update(key_share=True))
    if shift is None:
        raise ShiftNotFoundError(f"shift_id={shift_id} user_id={user_id}")
    if status is TrackingStatus.STOPPED and shift.status is not ShiftStatus.IN_PROGRESS:
        shift.tracking_stopped_at = shift.tracking_stopped_at or now
    else:
        shift.is_tracking_unavailable = status is not TrackingStatus.ACTIVE
    publish_event_change(shift.event_id, [user_id])
    return compute_tracking_end(shift) or now


def _publish_movement(shift: AnyRow, position: AnyRow) -> None:
    """The map follows every move. The roster shows only the state, so it is refreshed only when that changes."""
    defer_call(_publish_to_map_viewers, shift.event_id)
    if shift.at is None or classify_position(shift, shift).state is not classify_position(position, shift).state:
        publish_event_change(shift.event_id)


def _publish_to_map_viewers(event_id: UUID) -> None:
    publish_data_changed(list_event_viewer_ids(event_id, Permission.MAP_VIEW), ["LiveLocations"])
