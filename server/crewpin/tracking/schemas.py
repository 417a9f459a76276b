from collections.abc import Mapping
from typing import Any

from marshmallow import ValidationError, fields, pre_load

from crewpin.core.schemas import Instant, Schema
from crewpin.scheduling.fields import BoundedFloat, Latitude, Longitude
from crewpin.tracking.rules import MAX_BATCH_SIZE, MarkerState, TrackingStatus, TravelPhase


class PositionFixSchema(Schema):
    at = Instant(required=True)
    lat = Latitude(required=True)
    lng = Longitude(required=True)
    accuracy_m = BoundedFloat(0, required=True)


class TravelPointBatchSchema(Schema):
    shift_id = fields.UUID(required=True)
    points = fields.Nested(
        PositionFixSchema, many=True, required=True, metadata={"description": f"At most {MAX_BATCH_SIZE}."}
    )

    @pre_load
    def check_batch_size(self, data: Any, **_options: object) -> Any:
        """Refuse an oversized batch before its points are validated."""
        points = data.get("points") if isinstance(data, Mapping) else None
        if isinstance(points, list) and len(points) > MAX_BATCH_SIZE:
            raise ValidationError(f"Send at most {MAX_BATCH_SIZE} points at a time.", field_name="points")
        return data


class TrackingEndSchema(Schema):
    tracking_ends_at = Instant(required=True, metadata={"description": "The phone stops tracking at this time."})


class TravelPointUploadSchema(TrackingEndSchema):
    accepted_count = fields.Integer(
        required=True, metadata={"description": "The points within the tracking window, including repeated ones."}
    )


class TrackingStatusReportSchema(Schema):
    status = fields.Enum(TrackingStatus, by_value=True, required=True)


class LiveLocationQuerySchema(Schema):
    event_id = fields.UUID(metadata={"description": "By default, all of the caller's events."})


class TrackedPersonSchema(Schema):
    user_id = fields.UUID(required=True)
    shift_id = fields.UUID(required=True)
    event_id = fields.UUID(required=True)
    name = fields.String(required=True)
    role = fields.String(required=True)
    phone = fields.String(required=True, allow_none=True)
    is_tracking_unavailable = fields.Boolean(required=True)


class LiveLocationSchema(TrackedPersonSchema, PositionFixSchema):
    distance_m = fields.Integer(required=True)
    state = fields.Enum(MarkerState, by_value=True, required=True)
    is_stale = fields.Boolean(required=True)


class GeofenceSchema(Schema):
    name = fields.String(required=True)
    lat = fields.Float(required=True)
    lng = fields.Float(required=True)
    radius_m = fields.Integer(required=True)


class LiveVenueSchema(GeofenceSchema):
    event_id = fields.UUID(required=True)
    event_name = fields.String(required=True)


class LiveMapSchema(Schema):
    items = fields.List(fields.Nested(LiveLocationSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    unlocated = fields.List(fields.Nested(TrackedPersonSchema), required=True)
    venues = fields.List(fields.Nested(LiveVenueSchema), required=True)


class TravelPointSchema(PositionFixSchema):
    shift_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    phase = fields.Enum(TravelPhase, by_value=True, required=True)


class TravelVenueSchema(GeofenceSchema):
    time_zone = fields.String(required=True)


class ShiftTravelSchema(Schema):
    items = fields.List(fields.Nested(TravelPointSchema), required=True)
    deletes_at = Instant(required=True, allow_none=True, metadata={"description": "When the last point is deleted."})
    event_name = fields.String(required=True)
    venue = fields.Nested(TravelVenueSchema, required=True)


class TravelHistoryEntrySchema(Schema):
    shift_id = fields.UUID(required=True)
    event_name = fields.String(required=True)
    venue_name = fields.String(required=True)
    time_zone = fields.String(required=True)
    start = Instant(required=True)
    end = Instant(required=True)
    point_count = fields.Integer(required=True)
    deletes_at = Instant(required=True)
