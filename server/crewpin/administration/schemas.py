"""Schemas of roles, organizations, agency settings, deletion requests and the audit log."""

import phonenumbers
from babel.numbers import get_currency_precision, is_currency
from marshmallow import ValidationError, fields, validate

from crewpin.administration.models import DeletionStatus
from crewpin.core.audit import AuditAction
from crewpin.core.pagination import PageQuerySchema
from crewpin.core.permissions import Permission
from crewpin.core.schemas import Instant, Line, Schema, TimeZoneName
from crewpin.users.models import OrganizationType
from crewpin.users.schemas import MAX_NAME_LENGTH

MAX_ROLE_NAME_LENGTH = 60


class RoleSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    permissions = fields.List(fields.Enum(Permission, by_value=True), required=True)
    user_count = fields.Integer(required=True)
    is_editable = fields.Boolean(required=True, metadata={"description": "Whether the caller may edit or assign it."})


class RoleCreateSchema(Schema):
    name = Line(max_length=MAX_ROLE_NAME_LENGTH, required=True)
    permissions = fields.List(fields.Enum(Permission, by_value=True), required=True)


class RoleUpdateSchema(Schema):
    name = Line(max_length=MAX_ROLE_NAME_LENGTH)
    permissions = fields.List(fields.Enum(Permission, by_value=True))


class OrganizationSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    type = fields.Enum(OrganizationType, by_value=True, required=True)
    user_count = fields.Integer(required=True)


class OrganizationListQuerySchema(PageQuerySchema):
    q = Line(max_length=100, min_length=0)
    type = fields.Enum(OrganizationType, by_value=True)


class OrganizationRequestSchema(Schema):
    name = Line(max_length=MAX_NAME_LENGTH, required=True)
    type = fields.String(validate=validate.OneOf([OrganizationType.CLIENT.value], error="There is only one agency."))


def _validate_currency(code: str) -> None:
    # Amounts are stored in hundredths.
    if not is_currency(code) or get_currency_precision(code) != 2:
        raise ValidationError("Use the code of a currency with two decimals, such as GBP, EUR or USD.")


def _validate_phone_region(code: str) -> None:
    if code not in phonenumbers.SUPPORTED_REGIONS:
        raise ValidationError("Use a two-letter country code, such as GB or US.")


class SettingsSchema(Schema):
    name = fields.String(required=True)
    time_zone = fields.String(required=True)
    currency = fields.String(required=True)
    phone_region = fields.String(required=True)


class SettingsUpdateSchema(Schema):
    name = Line(max_length=MAX_NAME_LENGTH)
    time_zone = TimeZoneName()
    currency = fields.String(validate=_validate_currency)
    phone_region = fields.String(validate=_validate_phone_region)


class NamedCodeSchema(Schema):
    code = fields.String(required=True)
    name = fields.String(required=True)


class SettingsOptionsSchema(Schema):
    time_zones = fields.List(fields.String(), required=True)
    currencies = fields.List(fields.Nested(NamedCodeSchema), required=True)
    phone_regions = fields.List(fields.Nested(NamedCodeSchema), required=True)


class DeletionRequestSchema(Schema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    user_name = fields.String(required=True)
    status = fields.Enum(DeletionStatus, by_value=True, required=True)
    requested_at = Instant(required=True)
    due_at = Instant(required=True)
    completed_at = Instant(required=True, allow_none=True)


class DeletionRequestListQuerySchema(PageQuerySchema):
    status = fields.Enum(DeletionStatus, by_value=True)


class AuditChangeSchema(Schema):
    field = fields.String(required=True)
    old = fields.String(required=True, allow_none=True)
    new = fields.String(required=True, allow_none=True)


class AuditEntrySchema(Schema):
    id = fields.UUID(required=True)
    at = Instant(required=True)
    action = fields.Enum(AuditAction, by_value=True, required=True)
    actor_id = fields.UUID(required=True, allow_none=True)
    actor_name = fields.String(required=True, allow_none=True, metadata={"description": "Null for the server itself."})
    subject_id = fields.UUID(required=True, allow_none=True)
    subject_name = fields.String(required=True)
    changes = fields.List(fields.Nested(AuditChangeSchema), required=True)
    reason = fields.String(required=True, allow_none=True)


class AuditEntryListQuerySchema(PageQuerySchema):
    action = fields.Enum(AuditAction, by_value=True)
    subject_id = fields.UUID()
