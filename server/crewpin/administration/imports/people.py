"""Validates each record on its own, with the rules of the add-user form."""

from dataclasses import dataclass
from typing import cast

from marshmallow import ValidationError

from crewpin.administration.imports.records import Record, read_records
from crewpin.administration.imports.schemas import ImportRecordSchema
from crewpin.core.database import JsonObject
from crewpin.users.contacts import InvalidPhoneError, normalize_phone

MISSING_VALUE_MESSAGES = {"name": "The name is missing.", "email": "The email address is missing."}
MAX_QUOTED_LENGTH = 60


@dataclass(frozen=True)
class RowError:
    row_number: int
    field: str
    message: str


@dataclass(frozen=True, kw_only=True)
class Person:
    """A valid row. None stands for an empty cell, which leaves an existing user's value unchanged."""

    row_number: int
    name: str
    email: str
    phone: str | None = None
    payroll_id: str | None = None
    role: str | None = None
    organization: str | None = None


def read_people(content: bytes, *, phone_region: str) -> tuple[list[Person], list[RowError]]:
    schema = ImportRecordSchema()
    people, errors = [], []
    for record in read_records(content):
        values, messages = _load_record(record, schema, phone_region=phone_region)
        if messages:
            errors += [_build_error(record, field_name, message) for field_name, message in messages.items()]
        else:
            people.append(Person(row_number=record.row_number, **values))
    return people, errors


def _load_record(record: Record, schema: ImportRecordSchema, *, phone_region: str) -> tuple[JsonObject, dict[str, str]]:
    """Return the valid values, and a message for each invalid field."""
    messages = {}
    try:
        values: JsonObject = schema.load(record.values)
    except ValidationError as error:
        values = cast(JsonObject, error.valid_data)
        messages = {name: field_messages[0] for name, field_messages in error.messages_dict.items()}
    if "phone" in values:
        try:
            values["phone"] = normalize_phone(values["phone"], region=phone_region)
        except InvalidPhoneError as error:
            messages["phone"] = error.message
    return values, messages


def _build_error(record: Record, field_name: str, message: str) -> RowError:
    if field_name not in record.values:
        return RowError(record.row_number, field_name, MISSING_VALUE_MESSAGES[field_name])
    return RowError(record.row_number, field_name, f"“{record.values[field_name][:MAX_QUOTED_LENGTH]}”: {message}")
