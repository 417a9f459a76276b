from marshmallow import fields

from crewpin.core.schemas import Instant, Schema
from crewpin.timesheets.enums import ClockInBlock, HistoryAction, TimesheetFlag, TimesheetStatus


class WorkedShiftSchema(Schema):
    shift_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    user_name = fields.String(required=True)
    event_id = fields.UUID(required=True)
    event_name = fields.String(required=True)
    time_zone = fields.String(required=True)
    role = fields.String(required=True)
    work_date = fields.Date(required=True)
    scheduled_start = Instant(required=True)
    scheduled_end = Instant(required=True)
    scheduled_break_min = fields.Integer(required=True)


class TimesheetSchema(WorkedShiftSchema):
    id = fields.UUID(required=True)
    clock_in = Instant(required=True)
    clock_out = Instant(required=True)
    break_min = fields.Integer(required=True)
    hours = fields.Float(required=True)
    notes = fields.String(required=True)
    status = fields.Enum(TimesheetStatus, by_value=True, required=True)
    version = fields.Integer(required=True)
    flags = fields.List(fields.Enum(TimesheetFlag, by_value=True), required=True)
    clock_skew_s = fields.Integer(
        required=True, allow_none=True, metadata={"description": "The device's clock minus the server's."}
    )
    correction_reason = fields.String(required=True, allow_none=True)
    clock_in_block = fields.Enum(ClockInBlock, by_value=True, required=True, allow_none=True)
    is_no_show = fields.Boolean(required=True)
    reviewer_id = fields.UUID(required=True, allow_none=True)
    reject_reason = fields.String(required=True, allow_none=True)
    rate_cents = fields.Integer(required=True, allow_none=True, metadata={"description": "Null for a client's user."})
    amount_cents = fields.Integer(required=True, allow_none=True, metadata={"description": "Null for a client's user."})
    pay_period_id = fields.UUID(required=True, allow_none=True)
    paid_at = fields.Date(required=True, allow_none=True)


class TimesheetHistoryEntrySchema(Schema):
    """The times and hours are the timesheet's after the action."""

    sequence = fields.Integer(required=True)
    at = Instant(required=True)
    action = fields.Enum(HistoryAction, by_value=True, required=True)
    actor_id = fields.UUID(required=True, allow_none=True)
    actor_name = fields.String(required=True, allow_none=True)
    reason = fields.String(required=True, allow_none=True)
    clock_in = Instant(required=True)
    clock_out = Instant(required=True)
    break_min = fields.Integer(required=True)
    hours = fields.Float(required=True)
    adjustment_hours = fields.Float(required=True, allow_none=True)


class TimesheetDetailSchema(TimesheetSchema):
    max_break_min = fields.Integer(required=True)
    can_review = fields.Boolean(required=True)
    history = fields.List(fields.Nested(TimesheetHistoryEntrySchema), required=True)


class TimesheetSummarySchema(Schema):
    to_submit_count = fields.Integer(required=True)
    to_submit_hours = fields.Float(required=True)
    submitted_count = fields.Integer(required=True)
    submitted_hours = fields.Float(required=True)
    unpaid_count = fields.Integer(required=True)
    unpaid_hours = fields.Float(required=True)
