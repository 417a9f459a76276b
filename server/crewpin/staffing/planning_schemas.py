from marshmallow import fields, validate

from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Line, Schema
from crewpin.scheduling.fields import RateCents
from crewpin.scheduling.models import MAX_SHIFTS_PER_EVENT
from crewpin.scheduling.position_schemas import MAX_POSITION_NAME_LENGTH
from crewpin.staffing.enums import IneligibilityReason, ReadinessGap
from crewpin.staffing.times import VenueTime

_BREAK_RANGE = validate.Range(0, 24 * 60, error="The break is from {min} to {max} minutes.")
_BATCH_SIZE = validate.Length(1, MAX_SHIFTS_PER_EVENT, error="Choose from {min} to {max} shifts.")


class ShiftLineInputSchema(Schema):
    role = Line(max_length=MAX_POSITION_NAME_LENGTH, required=True)
    start = VenueTime(required=True)
    end = VenueTime(required=True)
    rate_cents = RateCents(required=True)
    position_id = fields.UUID(allow_none=True)
    break_min = fields.Integer(strict=True, load_default=0, validate=_BREAK_RANGE)
    shift_count = fields.Integer(
        strict=True,
        load_default=1,
        validate=validate.Range(1, MAX_SHIFTS_PER_EVENT, error="Add from {min} to {max:,} shifts."),
    )
    claimable = fields.Boolean(load_default=False)


class ShiftCreateSchema(ShiftLineInputSchema):
    event_id = fields.UUID(required=True)
    user_id = fields.UUID(allow_none=True, metadata={"description": "Gets the first of the shifts."})


class ShiftTermsSchema(Schema):
    role = Line(max_length=MAX_POSITION_NAME_LENGTH)
    start = VenueTime()
    end = VenueTime()
    rate_cents = RateCents()
    position_id = fields.UUID(allow_none=True)
    break_min = fields.Integer(strict=True, validate=_BREAK_RANGE)
    claimable = fields.Boolean()


class ShiftUpdateSchema(ShiftTermsSchema):
    user_id = fields.UUID(allow_none=True, metadata={"description": "null reopens the shift."})


class ShiftBatchSchema(Schema):
    shift_ids = fields.List(fields.UUID(), required=True, validate=_BATCH_SIZE)


class ShiftBatchUpdateSchema(ShiftBatchSchema, ShiftTermsSchema):
    pass


class AssigneeSchema(Schema):
    user_id = fields.UUID(required=True)


class AssignmentSchema(AssigneeSchema):
    shift_id = fields.UUID(required=True)


class AssignmentBatchSchema(Schema):
    assignments = fields.List(fields.Nested(AssignmentSchema), required=True, validate=_BATCH_SIZE)


class CandidateQuerySchema(PageQuerySchema):
    q = Line(max_length=100, min_length=0, load_default="")


class CandidateSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    week_hours = fields.Float(
        required=True, metadata={"description": "Booked from Monday to Sunday of the shift's week."}
    )
    reason = fields.Enum(IneligibilityReason, by_value=True, required=True, allow_none=True)
    has_signed_in = fields.Boolean(required=True)


class _ShiftSummarySchema(Schema):
    shift_id = fields.UUID(required=True)
    role = fields.String(required=True)
    start = fields.DateTime(required=True)
    end = fields.DateTime(required=True)


class ProposalSchema(_ShiftSummarySchema):
    user_id = fields.UUID(required=True)
    user_name = fields.String(required=True)
    week_hours = fields.Float(required=True)


class ProposalListSchema(Schema):
    items = fields.List(fields.Nested(ProposalSchema), required=True)
    unfilled_count = fields.Integer(required=True, metadata={"description": "Open shifts with nobody to propose."})


class ReadinessItemSchema(_ShiftSummarySchema):
    user_id = fields.UUID(required=True, allow_none=True)
    user_name = fields.String(required=True, allow_none=True)
    phone = fields.String(required=True, allow_none=True)
    gap = fields.Enum(ReadinessGap, by_value=True, required=True)
    reason = fields.Enum(IneligibilityReason, by_value=True, required=True, allow_none=True)


class ReminderResultSchema(Schema):
    reminded_count = fields.Integer(required=True)
