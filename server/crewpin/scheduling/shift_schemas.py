from marshmallow import fields

from crewpin.core.schemas import Schema
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus
from crewpin.scheduling.venue_schemas import VenueSchema


class ShiftEventSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    dress = fields.String(required=True)
    notes = fields.String(required=True)


class EventManagerSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    phone = fields.String(required=True, allow_none=True)


class ShiftSchema(Schema):
    id = fields.UUID(required=True)
    event_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True, allow_none=True)
    position_id = fields.UUID(required=True, allow_none=True)
    role = fields.String(required=True)
    start = fields.DateTime(required=True)
    end = fields.DateTime(required=True)
    work_date = fields.Date(required=True)
    status = fields.Enum(ShiftStatus, by_value=True, required=True)
    rate_cents = fields.Integer(required=True)
    break_min = fields.Integer(required=True)
    claimable = fields.Boolean(required=True)
    confirmed_at = fields.DateTime(required=True, allow_none=True)
    on_the_way_at = fields.DateTime(required=True, allow_none=True)
    no_show_at = fields.DateTime(required=True, allow_none=True)
    clock_in_at = fields.DateTime(required=True, allow_none=True)
    clock_in_status = fields.Enum(ClockEventStatus, by_value=True, required=True, allow_none=True)
    clock_out_at = fields.DateTime(required=True, allow_none=True)
    is_tracking_unavailable = fields.Boolean(required=True)
    tracking_stopped_at = fields.DateTime(required=True, allow_none=True)
    tracking_ends_at = fields.DateTime(required=True, allow_none=True)
    event = fields.Nested(ShiftEventSchema, required=True)
    venue = fields.Nested(VenueSchema, required=True)
    managers = fields.List(fields.Nested(EventManagerSchema), required=True)
    open_slot_count = fields.Integer(metadata={"description": "Only in the open list with grouped=true."})


class ShiftListSchema(Schema):
    items = fields.List(fields.Nested(ShiftSchema), required=True)


class AttendanceCountsSchema(Schema):
    """The number of shifts in each AttendanceState."""

    to_confirm = fields.Integer(required=True)
    not_arrived = fields.Integer(required=True)
    unfilled = fields.Integer(required=True)
    travelling = fields.Integer(required=True)
    clocked_in = fields.Integer(required=True)
    expected = fields.Integer(required=True)
    finished = fields.Integer(required=True)
    no_show = fields.Integer(required=True)
