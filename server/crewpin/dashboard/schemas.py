from marshmallow import fields

from crewpin.core.schemas import Schema
from crewpin.scheduling.enums import ClockEventStatus


class DashboardSchema(Schema):
    clocked_in_count = fields.Integer(required=True)
    pending_approval_count = fields.Integer(required=True, metadata={"description": "Clock events plus timesheets."})
    pending_clock_event_count = fields.Integer(required=True)
    pending_timesheet_count = fields.Integer(required=True)
    unfilled_slot_count = fields.Integer(required=True)


class _DashboardShiftSchema(Schema):
    shift_id = fields.UUID(required=True)
    role = fields.String(required=True)
    start = fields.DateTime(required=True)
    end = fields.DateTime(required=True)
    event_id = fields.UUID(required=True)
    event_name = fields.String(required=True)
    venue_name = fields.String(required=True)
    time_zone = fields.String(required=True)


class ClockedInShiftSchema(_DashboardShiftSchema):
    user_id = fields.UUID(required=True)
    user_name = fields.String(required=True)
    clock_in_at = fields.DateTime(required=True)
    clock_in_status = fields.Enum(ClockEventStatus, by_value=True, required=True)


class UnfilledShiftSchema(_DashboardShiftSchema):
    claimable = fields.Boolean(required=True)
