from enum import StrEnum

from marshmallow import fields, validate

from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Instant, Line, Schema
from crewpin.users.contacts import MAX_PHONE_LENGTH, Email
from crewpin.users.models import UserStatus
from crewpin.users.schemas import MAX_NAME_LENGTH, BaseUserSchema

MAX_PAYROLL_ID_LENGTH = 50


class OnboardingState(StrEnum):
    NOT_INVITED = "not_invited"
    INVITED = "invited"
    SIGNED_IN = "signed_in"


class UserSchema(BaseUserSchema):
    email = fields.String(required=True, allow_none=True, metadata={"description": "Null once the user is deleted."})
    onboarding_state = fields.Enum(OnboardingState, by_value=True, required=True)
    has_password = fields.Boolean(required=True)
    is_editable = fields.Boolean(required=True, metadata={"description": "Whether the caller may change the account."})
    invited_at = Instant(required=True, allow_none=True)
    last_sign_in_at = Instant(required=True, allow_none=True)
    deleted_at = Instant(required=True, allow_none=True)


class UserListQuerySchema(PageQuerySchema):
    q = Line(max_length=100, min_length=0)
    status = fields.Enum(UserStatus, by_value=True)
    role_id = fields.UUID()
    org_id = fields.UUID()
    has_signed_in = fields.Boolean(metadata={"description": "False lists the active users who have never signed in."})


class UserCountsSchema(Schema):
    total_count = fields.Integer(required=True)
    not_signed_in_count = fields.Integer(required=True)
    not_invited_count = fields.Integer(required=True)
    deactivated_count = fields.Integer(required=True)
    pending_deletion_count = fields.Integer(required=True)


class _OptionalUserFieldsSchema(Schema):
    phone = Line(max_length=MAX_PHONE_LENGTH, min_length=0, allow_none=True)
    payroll_id = Line(max_length=MAX_PAYROLL_ID_LENGTH, min_length=0, allow_none=True)
    org_id = fields.UUID()


class UserCreateSchema(_OptionalUserFieldsSchema):
    name = Line(max_length=MAX_NAME_LENGTH, required=True)
    email = Email(required=True)
    role_id = fields.UUID(required=True)


class UserUpdateSchema(_OptionalUserFieldsSchema):
    name = Line(max_length=MAX_NAME_LENGTH)
    email = Email()
    role_id = fields.UUID()
    status = fields.String(validate=validate.OneOf([UserStatus.ACTIVE.value, UserStatus.DEACTIVATED.value]))
    is_face_exempt = fields.Boolean()


class InvitationBatchSchema(Schema):
    invited_count = fields.Integer(required=True)
    remaining_count = fields.Integer(required=True)
