from decimal import ROUND_HALF_UP, Decimal

from marshmallow import ValidationError, fields

from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Instant, Line, Schema, Text
from crewpin.timesheets.enums import TimesheetStatus

MAX_REASON_LENGTH = 500
MAX_NOTES_LENGTH = 2000
MAX_ADJUSTMENT_HOURS = 48


def _validate_adjustment_hours(hours: Decimal) -> None:
    if not 0 < abs(hours) <= MAX_ADJUSTMENT_HOURS:
        raise ValidationError(f"Add or take off from 0.01 to {MAX_ADJUSTMENT_HOURS} hours.")


class TimesheetListQuerySchema(PageQuerySchema):
    status = fields.Enum(TimesheetStatus, by_value=True)
    shift_id = fields.UUID()
    event_id = fields.UUID()
    user_id = fields.UUID()
    to_submit = fields.Boolean(load_default=False, metadata={"description": "Only drafts and rejected timesheets."})


class TimesheetVersionSchema(Schema):
    version = fields.Integer(metadata={"description": "The version that the user saw. Another one gives 409."})


class TimesheetRejectionSchema(TimesheetVersionSchema):
    reason = Line(max_length=MAX_REASON_LENGTH, required=True)


class TimesheetTimesSchema(TimesheetVersionSchema):
    clock_in = Instant()
    clock_out = Instant()
    break_min = fields.Integer(strict=True)


class TimesheetUpdateSchema(TimesheetTimesSchema):
    notes = Text(min_length=0, max_length=MAX_NOTES_LENGTH)
    reason = Line(max_length=MAX_REASON_LENGTH, metadata={"description": "Required to change clockIn or clockOut."})


class TimesheetAdjustSchema(TimesheetTimesSchema):
    reason = Line(max_length=MAX_REASON_LENGTH, required=True)


class TimesheetCreateSchema(Schema):
    shift_id = fields.UUID(required=True)
    user_id = fields.UUID(metadata={"description": "A former assignee. The default is the current one."})
    clock_in = Instant(required=True)
    clock_out = Instant(required=True)
    break_min = fields.Integer(strict=True, required=True)
    reason = Line(max_length=MAX_REASON_LENGTH, required=True)


class PayAdjustmentCreateSchema(Schema):
    adjustment_id = fields.UUID(data_key="id", metadata={"description": "Set by the client to make a retry safe."})
    hours = fields.Decimal(places=2, rounding=ROUND_HALF_UP, required=True, validate=_validate_adjustment_hours)
    reason = Line(max_length=MAX_REASON_LENGTH, required=True)
