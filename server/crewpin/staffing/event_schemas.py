from marshmallow import fields, validate

from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Instant, Line, Schema, Text
from crewpin.scheduling.fields import CalendarDate
from crewpin.scheduling.shift_schemas import AttendanceCountsSchema, EventManagerSchema
from crewpin.scheduling.venue_schemas import VenueSchema
from crewpin.staffing.enums import EventPeriod
from crewpin.staffing.planning_schemas import ShiftLineInputSchema
from crewpin.staffing.times import VenueTime

MAX_EVENT_NAME_LENGTH = 120
_MANAGER_COUNT = validate.Length(max=100, error="An event can have at most {max} managers.")


class GapCountsSchema(Schema):
    """The number of shifts with each ReadinessGap."""

    unfilled = fields.Integer(required=True)
    no_show = fields.Integer(required=True, metadata={"description": "Those who have not been replaced."})
    ineligible = fields.Integer(required=True)
    never_signed_in = fields.Integer(required=True)
    unconfirmed = fields.Integer(required=True)


class EventSchema(Schema):
    id = fields.UUID(required=True)
    org_id = fields.UUID(required=True)
    org_name = fields.String(required=True)
    venue_id = fields.UUID(required=True)
    venue = fields.Nested(VenueSchema, required=True)
    name = fields.String(required=True)
    start = fields.DateTime(required=True)
    end = fields.DateTime(required=True)
    dress = fields.String(required=True)
    notes = fields.String(required=True)
    cancelled_at = fields.DateTime(required=True, allow_none=True)
    manager_ids = fields.List(fields.UUID(), required=True)
    managers = fields.List(fields.Nested(EventManagerSchema), required=True)
    slot_count = fields.Integer(required=True)
    filled_count = fields.Integer(required=True)
    ready_count = fields.Integer(required=True)
    gap_counts = fields.Nested(GapCountsSchema, required=True)
    attendance_counts = fields.Nested(AttendanceCountsSchema, required=True)


class ShiftLineSchema(Schema):
    position_id = fields.UUID(required=True, allow_none=True)
    role = fields.String(required=True)
    start = fields.DateTime(required=True)
    end = fields.DateTime(required=True)
    break_min = fields.Integer(required=True)
    rate_cents = fields.Integer(
        required=True, allow_none=True, metadata={"description": "null unless one manages shifts."}
    )
    shift_count = fields.Integer(required=True)
    claimable_count = fields.Integer(required=True)
    shift_ids = fields.List(fields.UUID(), required=True)
    open_shift_ids = fields.List(fields.UUID(), required=True)


class EventDetailSchema(EventSchema):
    lines = fields.List(fields.Nested(ShiftLineSchema), required=True)


class EventListQuerySchema(PageQuerySchema):
    period = fields.Enum(EventPeriod, by_value=True)
    from_time = Instant(data_key="from", metadata={"description": "Only events that end after this."})
    to_time = Instant(data_key="to", metadata={"description": "Only events that start before this."})
    q = Line(max_length=100, min_length=0, load_default="")


class _EventTextSchema(Schema):
    dress = Line(max_length=300, min_length=0)
    notes = Text(max_length=4000, min_length=0)


class EventCreateSchema(_EventTextSchema):
    org_id = fields.UUID(required=True)
    venue_id = fields.UUID(required=True)
    name = Line(max_length=MAX_EVENT_NAME_LENGTH, required=True)
    start = VenueTime(required=True)
    end = VenueTime(required=True)
    manager_ids = fields.List(fields.UUID(), required=True, validate=_MANAGER_COUNT)
    lines = fields.List(
        fields.Nested(ShiftLineInputSchema),
        load_default=list,
        validate=validate.Length(max=200, error="Add at most {max} lines at a time."),
    )


class EventUpdateSchema(_EventTextSchema):
    org_id = fields.UUID()
    venue_id = fields.UUID()
    name = Line(max_length=MAX_EVENT_NAME_LENGTH)
    start = VenueTime()
    end = VenueTime()
    manager_ids = fields.List(fields.UUID(), validate=_MANAGER_COUNT)
    move_shifts = fields.Boolean(
        load_default=False, metadata={"description": "Move the shifts that have not started as far as start moves."}
    )


class EventDuplicateSchema(Schema):
    date = CalendarDate(required=True, metadata={"description": "The venue-local date on which the copy starts."})


class EventOptionSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)


class EventOptionsSchema(Schema):
    organizations = fields.List(fields.Nested(EventOptionSchema), required=True)
    managers = fields.List(fields.Nested(EventOptionSchema), required=True)
