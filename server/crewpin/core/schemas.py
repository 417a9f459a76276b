"""The schema base class and the fields that several features share."""

from collections.abc import Mapping
from datetime import UTC, datetime
from functools import cache, partial
from typing import Any
from zoneinfo import available_timezones

import flask_marshmallow
from marshmallow import fields, validate

from crewpin.core.limits import DEFAULT_MAX_LIST_LENGTH
from crewpin.core.serialization import to_camel_case

MIN_YEAR = 1900
MAX_YEAR = 2200


class Schema(flask_marshmallow.Schema):
    """Attributes are snake_case in Python and camelCase in JSON. Unknown input fields are refused."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel_case(field_name)
        if isinstance(field_obj, fields.List):
            field_obj.pre_load = [partial(_check_list_length, field_obj), *field_obj.pre_load]


def _check_list_length(field: fields.Field[Any], value: object) -> object:
    """Apply the field's Length first. marshmallow loads every item before it, which takes seconds for a 1 MiB list."""
    if isinstance(value, list):
        declared_limits = (each for each in field.validators if isinstance(each, validate.Length))
        check_length = next(declared_limits, validate.Length(max=DEFAULT_MAX_LIST_LENGTH))
        check_length(value)
    return value


class ErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_errors = fields.Dict(keys=fields.String(), values=fields.String(), data_key="fields")


class Text(fields.String):
    """Text that a user typed: trimmed, bounded, and without NUL, which PostgreSQL cannot store."""

    default_error_messages = {"nul": "Contains a character that can't be saved."}

    def __init__(self, *, max_length: int, min_length: int = 1, **options: Any) -> None:
        super().__init__(**options)
        self.validators.append(validate.Length(max=max_length, error="Use at most {max} characters."))
        if min_length:
            error = "Can't be empty." if min_length == 1 else "Use at least {min} characters."
            self.validators.append(validate.Length(min=min_length, error=error))

    def _deserialize(self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **options: Any) -> str:
        text = super()._deserialize(value, attr, data, **options)
        if "\0" in text:
            raise self.make_error("nul")
        return text.strip()


class Line(Text):
    """Single-line text, such as a name. Line breaks and repeated spaces become one space."""

    def _deserialize(self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **options: Any) -> str:
        return " ".join(super()._deserialize(value, attr, data, **options).split())


class Instant(fields.AwareDateTime):
    """An RFC 3339 timestamp, loaded as UTC. The year is bounded so that date arithmetic cannot overflow."""

    default_error_messages = {"year": f"The year must be from {MIN_YEAR} to {MAX_YEAR}."}

    def _deserialize(self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **options: Any) -> datetime:
        instant = super()._deserialize(value, attr, data, **options)
        if not MIN_YEAR <= instant.year <= MAX_YEAR:
            raise self.make_error("year")
        return instant.astimezone(UTC)


class TimeZoneName(fields.String):
    default_error_messages = {"unknown": "Choose a time zone such as Europe/London."}

    def _deserialize(self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **options: Any) -> str:
        name = super()._deserialize(value, attr, data, **options)
        if name not in get_time_zone_names():
            raise self.make_error("unknown")
        return name


@cache
def get_time_zone_names() -> set[str]:
    return available_timezones() - {"localtime", "Factory"}
