from marshmallow import fields, validate

from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Instant, Schema, Text
from crewpin.incidents.models import IncidentSeverity, IncidentStatus

MAX_DESCRIPTION_LENGTH = 5000
MAX_PHOTO_COUNT = 10


class IncidentSchema(Schema):
    id = fields.UUID(required=True)
    event_id = fields.UUID(required=True)
    event_name = fields.String(required=True)
    time_zone = fields.String(required=True)
    reporter_id = fields.UUID(required=True)
    reporter_name = fields.String(required=True)
    subject_user_id = fields.UUID(required=True, allow_none=True)
    subject_user_name = fields.String(required=True, allow_none=True)
    severity = fields.Enum(IncidentSeverity, by_value=True, required=True)
    description = fields.String(required=True)
    photo_refs = fields.List(fields.UUID(), required=True)
    created_at = Instant(required=True)
    status = fields.Enum(IncidentStatus, by_value=True, required=True)
    resolution = fields.String(required=True, allow_none=True)
    resolved_by_name = fields.String(required=True, allow_none=True)
    resolved_at = Instant(required=True, allow_none=True)
    can_resolve = fields.Boolean(required=True)


class IncidentCreateSchema(Schema):
    id = fields.UUID(metadata={"description": "Set by the client to make a retry safe."})
    event_id = fields.UUID(required=True)
    subject_user_id = fields.UUID(allow_none=True)
    severity = fields.Enum(IncidentSeverity, by_value=True, required=True)
    description = Text(max_length=MAX_DESCRIPTION_LENGTH, required=True)
    photo_refs = fields.List(
        fields.UUID(), validate=validate.Length(max=MAX_PHOTO_COUNT, error="Attach at most {max} photos.")
    )


class IncidentResolutionSchema(Schema):
    resolution = Text(min_length=0, max_length=MAX_DESCRIPTION_LENGTH)


class IncidentListQuerySchema(PageQuerySchema):
    event_id = fields.UUID()
    status = fields.Enum(IncidentStatus, by_value=True)
