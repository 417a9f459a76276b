from marshmallow import fields

from crewpin.core.schemas import Instant, Schema


class HealthSchema(Schema):
    status = fields.String(required=True)


class ErrorReportRequestSchema(Schema):
    user_id = fields.UUID(allow_none=True, metadata={"description": "Ignored: the token identifies the user."})
    screen = fields.String(required=True)
    message = fields.String(required=True)
    stack = fields.String(load_default="")
    app_version = fields.String(required=True)
    at = Instant()


class ErrorReportSchema(Schema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True, allow_none=True)
    user_name = fields.String(required=True, allow_none=True)
    screen = fields.String(required=True)
    message = fields.String(required=True)
    stack = fields.String(required=True)
    app_version = fields.String(required=True)
    at = Instant(required=True)
