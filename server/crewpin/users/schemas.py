from marshmallow import fields

from crewpin.core.permissions import Permission
from crewpin.core.schemas import Instant, Line, Schema
from crewpin.users.contacts import MAX_PHONE_LENGTH
from crewpin.users.models import FaceState, OrganizationType, UserStatus

MAX_NAME_LENGTH = 120


class BaseUserSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    phone = fields.String(required=True, allow_none=True)
    formatted_phone = fields.String(required=True, allow_none=True, metadata={"description": "phone, for display."})
    status = fields.Enum(UserStatus, by_value=True, required=True)
    payroll_id = fields.String(required=True, allow_none=True)
    role_id = fields.UUID(required=True)
    role_name = fields.String(required=True)
    org_id = fields.UUID(required=True)
    org_name = fields.String(required=True)
    org_type = fields.Enum(OrganizationType, by_value=True, required=True)
    face_state = fields.Enum(FaceState, by_value=True, required=True)
    face_enrolled_at = Instant(required=True, allow_none=True)
    created_at = Instant(required=True)


class MeSchema(BaseUserSchema):
    email = fields.String(required=True)
    permissions = fields.List(fields.Enum(Permission, by_value=True), required=True)
    agency_name = fields.String(required=True)
    time_zone = fields.String(required=True)
    currency = fields.String(required=True)
    phone_region = fields.String(required=True)


class MeUpdateSchema(Schema):
    name = Line(max_length=MAX_NAME_LENGTH)
    phone = Line(max_length=MAX_PHONE_LENGTH, min_length=0, allow_none=True)
