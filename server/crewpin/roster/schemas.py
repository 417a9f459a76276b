from marshmallow import fields

from crewpin.attendance.enums import ClockEventFlag, RejectReason
from crewpin.attendance.schemas import ClockEventSchema
from crewpin.core.schemas import Schema
from crewpin.scheduling.enums import AttendanceState, ClockEventStatus, ShiftStatus
from crewpin.scheduling.shift_schemas import AttendanceCountsSchema
from crewpin.tracking.rules import MarkerState


class RosterItemSchema(Schema):
    shift_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True, allow_none=True)
    name = fields.String(required=True, allow_none=True)
    phone = fields.String(required=True, allow_none=True)
    role = fields.String(required=True)
    start = fields.DateTime(required=True)
    end = fields.DateTime(required=True)
    status = fields.Enum(ShiftStatus, by_value=True, required=True)
    state = fields.Enum(AttendanceState, by_value=True, required=True)
    is_replaced = fields.Boolean(required=True, metadata={"description": "True for a no-show who has a replacement."})
    claimable = fields.Boolean(required=True)
    confirmed_at = fields.DateTime(required=True, allow_none=True)
    on_the_way_at = fields.DateTime(required=True, allow_none=True)
    clock_in_at = fields.DateTime(required=True, allow_none=True)
    clock_in_status = fields.Enum(ClockEventStatus, by_value=True, required=True, allow_none=True)
    clock_out_at = fields.DateTime(required=True, allow_none=True)
    is_tracking_unavailable = fields.Boolean(required=True)
    location_state = fields.Enum(MarkerState, by_value=True, required=True, allow_none=True)
    location_at = fields.DateTime(
        required=True, allow_none=True, metadata={"description": "When locationState was true."}
    )
    flags = fields.List(fields.Enum(ClockEventFlag, by_value=True), required=True)
    rejected_attempt_count = fields.Integer(required=True)
    last_reject_reason = fields.Enum(RejectReason, by_value=True, required=True, allow_none=True)


class RosterSchema(Schema):
    items = fields.List(fields.Nested(RosterItemSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True, metadata={"description": "null: a roster comes whole."})
    counts = fields.Nested(AttendanceCountsSchema, required=True)
    pending_clock_events = fields.List(fields.Nested(ClockEventSchema), required=True)


class WalkInSchema(Schema):
    user_id = fields.UUID(required=True)
    shift_id = fields.UUID(
        required=True, metadata={"description": "An open shift to take, or a filled one whose terms are copied."}
    )
