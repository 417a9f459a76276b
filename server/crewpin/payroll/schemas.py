from marshmallow import ValidationError, fields, validates_schema

from crewpin.core.database import JsonObject
from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Instant, Schema
from crewpin.payroll.booked_shifts import BookedShiftState
from crewpin.payroll.export import ExportFormat
from crewpin.timesheets.enums import PayLineKind
from crewpin.timesheets.schemas import WorkedShiftSchema

MAX_RUN_DAY_COUNT = 366


class PayRunDatesSchema(Schema):
    from_date = fields.Date(required=True, data_key="from")
    to_date = fields.Date(required=True, data_key="to")

    @validates_schema
    def validate_order(self, values: JsonObject, **_options: object) -> None:
        day_count = (values["to_date"] - values["from_date"]).days + 1
        if day_count < 1:
            raise ValidationError("The last day can't be before the first.", "to")
        if day_count > MAX_RUN_DAY_COUNT:
            raise ValidationError(f"A pay run covers at most {MAX_RUN_DAY_COUNT} days.", "to")


class BookedShiftQuerySchema(PageQuerySchema, PayRunDatesSchema):
    state = fields.Enum(BookedShiftState, by_value=True, required=True)


class PayRunPaymentSchema(Schema):
    paid_at = fields.Date(required=True)


class ExportQuerySchema(Schema):
    export_format = fields.Enum(ExportFormat, by_value=True, data_key="format", load_default=ExportFormat.CSV)


class PayTotalsSchema(Schema):
    from_date = fields.Date(required=True, data_key="from")
    to_date = fields.Date(required=True, data_key="to")
    currency = fields.String(required=True)
    hours = fields.Float(required=True)
    gross_cents = fields.Integer(required=True)


class PayRunSchema(PayTotalsSchema):
    id = fields.UUID(required=True)
    staff_count = fields.Integer(required=True)
    line_count = fields.Integer(required=True)
    created_at = Instant(required=True)
    paid_at = fields.Date(required=True, allow_none=True)


class BookedShiftCountSchema(Schema):
    state = fields.Enum(BookedShiftState, by_value=True, required=True)
    count = fields.Integer(required=True)


class PayRunPreviewSchema(PayTotalsSchema):
    staff_count = fields.Integer(required=True)
    line_count = fields.Integer(required=True)
    earlier_count = fields.Integer(required=True, metadata={"description": "Included timesheets from before `from`."})
    adjustment_count = fields.Integer(required=True)
    deferred_adjustment_count = fields.Integer(
        required=True, metadata={"description": "Negative adjustments that wait for a run with enough pay."}
    )
    booked_count = fields.Integer(required=True)
    states = fields.List(fields.Nested(BookedShiftCountSchema), required=True)


class BookedShiftSchema(WorkedShiftSchema):
    state = fields.Enum(BookedShiftState, by_value=True, required=True)
    timesheet_id = fields.UUID(required=True, allow_none=True)
    hours = fields.Float(required=True, allow_none=True)
    amount_cents = fields.Integer(required=True, allow_none=True)


class PayLineSchema(Schema):
    id = fields.UUID(required=True)
    timesheet_id = fields.UUID(required=True)
    pay_period_id = fields.UUID(required=True, allow_none=True)
    kind = fields.Enum(PayLineKind, by_value=True, required=True)
    work_date = fields.Date(required=True)
    client_name = fields.String(required=True)
    event_name = fields.String(required=True)
    role = fields.String(required=True)
    clock_in = Instant(required=True)
    clock_out = Instant(required=True)
    time_zone = fields.String(required=True)
    break_min = fields.Integer(required=True)
    hours = fields.Float(required=True)
    rate_cents = fields.Integer(required=True)
    amount_cents = fields.Integer(required=True)
    reason = fields.String(required=True, allow_none=True)


class PayPeriodTotalsSchema(PayTotalsSchema):
    id = fields.UUID(required=True)
    pay_run_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    user_name = fields.String(required=True)
    payroll_id = fields.String(required=True, allow_none=True)
    paid_at = fields.Date(required=True, allow_none=True)


class PayPeriodSchema(PayPeriodTotalsSchema):
    lines = fields.List(fields.Nested(PayLineSchema), required=True)


class PaySummarySchema(Schema):
    currency = fields.String(required=True)
    unpaid_cents = fields.Integer(required=True)
    unpaid_hours = fields.Float(required=True)
    unpaid_lines = fields.List(fields.Nested(PayLineSchema), required=True)
    awaiting_approval_count = fields.Integer(required=True)
    recent_periods = fields.List(
        fields.Nested(PayPeriodTotalsSchema), required=True, metadata={"description": "Paid periods, newest first."}
    )
