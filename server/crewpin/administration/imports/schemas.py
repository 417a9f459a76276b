from enum import StrEnum

from flask_smorest.fields import Upload
from marshmallow import fields

from crewpin.administration.user_schemas import MAX_PAYROLL_ID_LENGTH
from crewpin.core.schemas import Line, Schema
from crewpin.users.contacts import MAX_PHONE_LENGTH, Email
from crewpin.users.schemas import MAX_NAME_LENGTH


class ImportAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"


class ImportRecordSchema(Schema):
    """One row of the file."""

    name = Line(max_length=MAX_NAME_LENGTH, required=True)
    email = Email(required=True)
    phone = Line(max_length=MAX_PHONE_LENGTH)
    payroll_id = Line(max_length=MAX_PAYROLL_ID_LENGTH)
    role = Line(max_length=MAX_NAME_LENGTH)
    organization = Line(max_length=MAX_NAME_LENGTH)


class ImportFileSchema(Schema):
    file = Upload(required=True)


class ImportQuerySchema(Schema):
    dry_run = fields.Boolean(load_default=False)


class ImportRowSchema(Schema):
    row_number = fields.Integer(required=True)
    action = fields.Enum(ImportAction, by_value=True, required=True)
    name = fields.String(required=True)
    email = fields.String(required=True)
    phone = fields.String(required=True, allow_none=True)
    formatted_phone = fields.String(required=True, allow_none=True)
    payroll_id = fields.String(required=True, allow_none=True)
    role_name = fields.String(required=True)
    org_name = fields.String(required=True)


class ImportRowErrorSchema(Schema):
    row_number = fields.Integer(required=True)
    field = fields.String(required=True)
    message = fields.String(required=True)


class UserImportSchema(Schema):
    created_count = fields.Integer(required=True)
    updated_count = fields.Integer(required=True)
    rows = fields.List(fields.Nested(ImportRowSchema), required=True, metadata={"description": "The valid rows."})
    row_errors = fields.List(fields.Nested(ImportRowErrorSchema), required=True, data_key="errors")
