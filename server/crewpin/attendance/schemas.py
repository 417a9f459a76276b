from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from crewpin.attendance.enums import ClockEventConflict, ClockEventFlag, ClockEventType, RejectReason
from crewpin.auth.schemas import Descriptor
from crewpin.core.database import JsonObject
from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Instant, Schema, Text
from crewpin.scheduling.enums import ClockEventStatus
from crewpin.scheduling.fields import Latitude, Longitude

MAX_ACCURACY_M = 20_000_000
MAX_REVIEW_BATCH_SIZE = 500


class ClockEventCreateSchema(Schema):
    id = fields.UUID(required=True)
    shift_id = fields.UUID(required=True)
    type = fields.Enum(ClockEventType, by_value=True, required=True)
    at = Instant(required=True)
    offline = fields.Boolean(required=True)
    lat = Latitude(allow_none=True)
    lng = Longitude(allow_none=True)
    accuracy_m = fields.Float(allow_none=True, validate=validate.Range(0, MAX_ACCURACY_M))
    descriptor = Descriptor(allow_none=True)
    sent_at = Instant(metadata={"description": "The device's time when it sent this request."})
    is_mocked = fields.Boolean()
    review_reason = Text(max_length=500, allow_none=True, metadata={"description": 'Makes this an "Ask my manager".'})
    device_reject_reason = fields.Enum(
        RejectReason,
        by_value=True,
        metadata={"description": "Reports a clock-in that the app refused offline. It is stored as rejected."},
    )
    user_id = fields.UUID(metadata={"description": "For a manager: the worker whose time this records."})
    reason = Text(max_length=500, metadata={"description": "Required with userId."})

    @validates_schema
    def check_fix(self, values: JsonObject, **_options: Any) -> None:
        if len({values.get(name) is None for name in ("lat", "lng", "accuracy_m")}) > 1:
            raise ValidationError("Send lat, lng and accuracyM together, or none of them.", "lat")
        if values.get("lat") == 0 and values.get("lng") == 0:
            raise ValidationError("0, 0 isn't a real location. Send null when there is no fix.", "lat")

    @validates_schema
    def check_device_rejection(self, values: JsonObject, **_options: Any) -> None:
        is_own_clock_in = values["type"] is ClockEventType.IN and "user_id" not in values
        if "device_reject_reason" in values and not is_own_clock_in:
            raise ValidationError("Only your own clock-in can be reported as refused.", "deviceRejectReason")

    @validates_schema
    def check_manager_fields(self, values: JsonObject, **_options: Any) -> None:
        if "user_id" in values and "reason" not in values:
            raise ValidationError("Give a reason for recording this person's time.", "reason")
        if "reason" in values and "user_id" not in values:
            raise ValidationError("Name the person whose time this records.", "userId")


class _ClockEventBaseSchema(Schema):
    id = fields.UUID(required=True)
    shift_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    type = fields.Enum(ClockEventType, by_value=True, required=True)
    at = fields.DateTime(required=True)
    offline = fields.Boolean(required=True)
    clock_skew_s = fields.Integer(required=True, allow_none=True)
    lat = fields.Float(required=True, allow_none=True)
    lng = fields.Float(required=True, allow_none=True)
    accuracy_m = fields.Float(required=True, allow_none=True)
    distance_m = fields.Float(required=True, allow_none=True)
    face_match = fields.Boolean(required=True, allow_none=True)
    status = fields.Enum(ClockEventStatus, by_value=True, required=True)
    reject_reason = fields.Enum(RejectReason, by_value=True, required=True, allow_none=True)
    flags = fields.List(fields.Enum(ClockEventFlag, by_value=True), required=True)
    conflict = fields.Enum(ClockEventConflict, by_value=True, required=True, allow_none=True)
    reason = fields.String(required=True, allow_none=True)
    recorded_by = fields.UUID(required=True, allow_none=True)
    confirmed_by = fields.UUID(required=True, allow_none=True)
    review_note = fields.String(required=True, allow_none=True)


class ClockEventResultSchema(_ClockEventBaseSchema):
    tracking_ends_at = fields.DateTime(required=True, allow_none=True)
    remaining_face_attempts = fields.Integer(
        required=True, allow_none=True, metadata={"description": "At 0 the session accepts only a review request."}
    )
    timesheet_id = fields.UUID(required=True, allow_none=True)
    hours = fields.Float(required=True, allow_none=True)


class ClockEventSchema(_ClockEventBaseSchema):
    user_name = fields.String(required=True)
    role = fields.String(required=True)
    shift_start = fields.DateTime(required=True)
    shift_end = fields.DateTime(required=True)
    shift_break_min = fields.Integer(required=True)
    event_id = fields.UUID(required=True)
    event_name = fields.String(required=True)
    time_zone = fields.String(required=True)


class PendingClockEventQuerySchema(PageQuerySchema):
    event_id = fields.UUID()


class PendingClockEventPageSchema(Schema):
    items = fields.List(fields.Nested(ClockEventSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    total_count = fields.Integer(required=True)


class ClockEventRejectionSchema(Schema):
    reason = Text(max_length=500, required=True)


class ClockEventBatchSchema(Schema):
    ids = fields.List(
        fields.UUID(),
        required=True,
        validate=validate.Length(1, MAX_REVIEW_BATCH_SIZE, error="Review from {min} to {max} clock-ins at a time."),
    )


class ClockEventBatchRejectionSchema(ClockEventBatchSchema, ClockEventRejectionSchema):
    pass


class ClockEventBatchResultSchema(Schema):
    reviewed_ids = fields.List(fields.UUID(), required=True)
