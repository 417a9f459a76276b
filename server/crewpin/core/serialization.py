"""JSON encoding with orjson, and selected columns as camelCase objects."""

from collections.abc import Sequence
from decimal import Decimal
from functools import cache
from typing import Any, Unpack

import orjson
from flask.json.provider import JSONProvider
from sqlalchemy import Dialect, Row, Text, TypeDecorator

from crewpin.core.database import JsonObject

AnyRow = Row[Unpack[tuple[Any, ...]]]  # noqa: UP044


class OrjsonProvider(JSONProvider):
    def dumps(self, obj: Any, **_options: Any) -> str:
        return encode_json(obj)

    def loads(self, s: str | bytes, **_options: Any) -> Any:
        return orjson.loads(s)


class JsonFragment(TypeDecorator[orjson.Fragment]):
    """Cast JSON that PostgreSQL builds to this type, and encode_json copies it into the response without parsing it."""

    impl = Text
    cache_ok = True

    def process_result_value(self, value: str | None, _dialect: Dialect) -> orjson.Fragment | None:
        return None if value is None else orjson.Fragment(value)


def encode_json(value: object) -> str:
    """Encode value, which may contain UUIDs, dates, datetimes, enums and decimals."""
    return orjson.dumps(value, default=_encode_decimal).decode()


def _encode_decimal(value: object) -> float:
    if isinstance(value, Decimal):
        return float(value)
    raise TypeError(f"{type(value).__name__} is not JSON serializable")


@cache
def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def serialize_rows(rows: Sequence[AnyRow]) -> list[JsonObject]:
    """Key each row's values by the camelCase form of its column labels."""
    if not rows:
        return []
    keys = [to_camel_case(label) for label in rows[0]._fields]
    return [dict(zip(keys, row, strict=True)) for row in rows]


def serialize_row(row: AnyRow) -> JsonObject:
    return serialize_rows([row])[0]
