from marshmallow import fields, validate

from crewpin.approvals.enums import MissingTimesheetState
from crewpin.approvals.queue import MAX_BULK_APPROVAL_COUNT
from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Instant, Line, Schema
from crewpin.timesheets.request_schemas import MAX_REASON_LENGTH
from crewpin.timesheets.schemas import TimesheetSchema, WorkedShiftSchema


class EventFilterSchema(Schema):
    event_id = fields.UUID()


class QueueQuerySchema(PageQuerySchema, EventFilterSchema):
    pass


class QueuedTimesheetSchema(TimesheetSchema):
    needs_check = fields.Boolean(required=True)


class MissingTimesheetSchema(WorkedShiftSchema):
    state = fields.Enum(MissingTimesheetState, by_value=True, required=True)
    timesheet_id = fields.UUID(required=True, allow_none=True)
    version = fields.Integer(required=True, allow_none=True)
    hours = fields.Float(required=True, allow_none=True)
    clock_in = Instant(required=True, allow_none=True, metadata={"description": "Set only for unapplied work."})
    clock_out = Instant(required=True, allow_none=True, metadata={"description": "Set only for unapplied work."})
    is_assignee = fields.Boolean(required=True, metadata={"description": "False for a former assignee of the shift."})


class TimesheetReferenceSchema(Schema):
    id = fields.UUID(required=True)
    version = fields.Integer(required=True)


class QueueCountsSchema(Schema):
    needs_check_count = fields.Integer(required=True)
    as_scheduled_count = fields.Integer(required=True)
    missing_count = fields.Integer(required=True)


class TimesheetQueueEventSchema(QueueCountsSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    start = Instant(required=True)
    time_zone = fields.String(required=True)


class TimesheetQueueSummarySchema(QueueCountsSchema):
    as_scheduled = fields.List(fields.Nested(TimesheetReferenceSchema), required=True)
    events = fields.List(fields.Nested(TimesheetQueueEventSchema), required=True)


class BulkApprovalResultSchema(Schema):
    approved_count = fields.Integer(required=True)
    skipped_count = fields.Integer(required=True)


class BulkApprovalSchema(Schema):
    timesheets = fields.List(
        fields.Nested(TimesheetReferenceSchema),
        required=True,
        validate=validate.Length(1, MAX_BULK_APPROVAL_COUNT, error="Approve from {min} to {max} timesheets at once."),
    )


class DismissalSchema(Schema):
    shift_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    reason = Line(max_length=MAX_REASON_LENGTH, required=True)
