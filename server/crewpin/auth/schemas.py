import math
from typing import Any

from marshmallow import fields, validate

from crewpin.auth.codes import CODE_LENGTH
from crewpin.auth.face import DESCRIPTOR_LENGTH
from crewpin.auth.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from crewpin.auth.sign_in import FaceStep
from crewpin.core.schemas import Line, Schema, Text
from crewpin.users.contacts import MAX_PHONE_LENGTH, Email
from crewpin.users.schemas import MeSchema

# The length is checked with the other password rules, so that the API and the page give one message.
NEW_PASSWORD_METADATA = {"minLength": MIN_PASSWORD_LENGTH, "maxLength": MAX_PASSWORD_LENGTH}


class Descriptor(fields.List[float]):
    """A face descriptor. The numbers are checked in one pass, because a field per number is slow."""

    default_error_messages = {"invalid": f"Must be a list of {DESCRIPTOR_LENGTH} finite numbers."}

    def __init__(self, **options: Any) -> None:
        metadata = {"minItems": DESCRIPTOR_LENGTH, "maxItems": DESCRIPTOR_LENGTH}
        super().__init__(fields.Float(), metadata=metadata, **options)

    def _deserialize(self, value: Any, *_arguments: Any, **_options: Any) -> list[Any]:
        if not isinstance(value, list) or len(value) != DESCRIPTOR_LENGTH:
            raise self.make_error("invalid")
        if not set(map(type, value)) <= {int, float} or not all(map(math.isfinite, value)):
            raise self.make_error("invalid")
        return value


class SignInOptionsSchema(Schema):
    is_phone_sign_in_available = fields.Boolean(required=True)


class LoginRequestSchema(Schema):
    email = Email(required=True)
    password = fields.String(required=True)


class SignInSchema(Schema):
    token = fields.String(required=True)
    face_step = fields.Enum(FaceStep, by_value=True, required=True)


class CodeRequestSchema(Schema):
    phone = Line(max_length=MAX_PHONE_LENGTH, required=True)


class CodeVerificationSchema(CodeRequestSchema):
    code = Text(
        max_length=CODE_LENGTH,
        required=True,
        validate=validate.Regexp(f"^[0-9]{{{CODE_LENGTH}}}$", error=f"Enter the {CODE_LENGTH} digits."),
    )


class FaceRequestSchema(Schema):
    descriptor = Descriptor(required=True)
    has_consent = fields.Boolean(load_default=False, truthy={True}, falsy={False})


class SessionSchema(Schema):
    token = fields.String(required=True)
    user = fields.Nested(MeSchema, required=True)


class ResetRequestSchema(Schema):
    email = Email(required=True)


class SetPasswordRequestSchema(Schema):
    token = fields.String(required=True)
    password = fields.String(required=True, metadata=NEW_PASSWORD_METADATA)


class ChangePasswordRequestSchema(Schema):
    current_password = fields.String(required=True)
    password = fields.String(required=True, metadata=NEW_PASSWORD_METADATA)
