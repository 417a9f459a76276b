"""Keyset pagination: {items, nextCursor}."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, Unpack

from flask import Response, jsonify
from itsdangerous import BadData, URLSafeSerializer
from marshmallow import fields, validate
from sqlakeyset import Marker, select_page, serialize_bookmark
from sqlalchemy import Select, bindparam

from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_config
from crewpin.core.errors import InvalidInputError
from crewpin.core.limits import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from crewpin.core.schemas import Schema, Text
from crewpin.core.serialization import AnyRow, serialize_rows

AnySelect = Select[Unpack[tuple[Any, ...]]]  # noqa: UP044
RowSerializer = Callable[[Sequence[AnyRow]], list[JsonObject]]


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"
    message = "This list has changed. Refresh it and try again."
    field = "cursor"


class PageQuerySchema(Schema):
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE,
        validate=validate.Range(min=1, max=MAX_PAGE_SIZE, error="A page has from {min} to {max} items."),
    )
    cursor = Text(max_length=2000)


@dataclass(frozen=True)
class Page:
    items: list[JsonObject]
    next_cursor: str | None = None

    def to_response(self, **extra_fields: object) -> Response:
        """Encode the page directly. flask-smorest passes a Response through without running the schema's dump."""
        return jsonify(items=self.items, nextCursor=self.next_cursor, **extra_fields)


@cache
def build_page_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the schema of a page of item_schema: ShiftSchema gives ShiftPageSchema."""
    return type(
        item_schema.__name__.removesuffix("Schema") + "PageSchema",
        (Schema,),
        {
            "items": fields.List(fields.Nested(item_schema), required=True),
            "next_cursor": fields.String(required=True, allow_none=True),
        },
    )


def paginate(query: AnySelect, arguments: JsonObject, *, serialize: RowSerializer = serialize_rows) -> Page:
    """Run one page of a column select whose ORDER BY is unique and has no nullable column.

    arguments is the result of loading PageQuerySchema or a subclass.
    """
    cursor = arguments.get("cursor")
    bookmark = _decode_cursor(cursor, query) if cursor else None
    rows = select_page(db.session(), query, per_page=arguments["limit"], page=bookmark)
    next_cursor = _build_cursor_serializer(query).dumps(rows.paging.bookmark_next) if rows.paging.has_next else None
    return Page(serialize(rows), next_cursor)


class PrebuiltList:
    """A busy list. Its first page runs a statement that is built once, which costs a fraction of paginate.

    query takes its values as bind parameters. order_labels names the selected columns of its ORDER BY.
    """

    def __init__(self, query: AnySelect, *, order_labels: Sequence[str], serialize: RowSerializer) -> None:
        self._query = query
        self._first_page_query = query.limit(bindparam("row_limit"))
        self._order_labels = order_labels
        self._serialize = serialize

    def load_page(self, arguments: JsonObject, **parameters: object) -> Page:
        if arguments.get("cursor"):
            return paginate(self._query.params(parameters), arguments, serialize=self._serialize)
        limit = arguments["limit"]
        rows = db.session.connection().execute(self._first_page_query, {**parameters, "row_limit": limit + 1}).all()
        if len(rows) <= limit:
            return Page(self._serialize(rows))
        last_key = tuple(getattr(rows[limit - 1], label) for label in self._order_labels)
        next_cursor = _build_cursor_serializer(self._query).dumps(serialize_bookmark(Marker(last_key)))
        return Page(self._serialize(rows[:limit]), next_cursor)


def _decode_cursor(cursor: str, query: AnySelect) -> str:
    try:
        return str(_build_cursor_serializer(query).loads(cursor))
    except BadData as error:
        raise InvalidCursorError("cursor signature does not match") from error


def _build_cursor_serializer(query: AnySelect) -> URLSafeSerializer:
    # A bookmark's values go into SQL comparisons, so the signature binds it to the list that issued it.
    labels = ",".join(query.selected_columns.keys())
    return URLSafeSerializer(get_config().secret_key, salt=f"cursor:{labels}")
