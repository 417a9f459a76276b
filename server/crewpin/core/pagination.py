"""Keyset pagination: {items, nextCursor}."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, NamedTuple, Unpack, cast

from flask import Response, jsonify
from itsdangerous import BadData, Signer, base64_decode, base64_encode
from marshmallow import fields, validate
from sqlakeyset import Marker, serialize_bookmark, unserialize_bookmark
from sqlakeyset.columns import parse_ob_clause
from sqlakeyset.paging import where_condition_for_page
from sqlalchemy import Select, bindparam

from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_config
from crewpin.core.errors import InvalidInputError
from crewpin.core.limits import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from crewpin.core.schemas import Schema, Text
from crewpin.core.serialization import AnyRow, serialize_rows

AnySelect = Select[Unpack[tuple[Any, ...]]]  # noqa: UP044
RowSerializer = Callable[[Sequence[AnyRow]], list[JsonObject]]
SortKey = tuple[Any, ...]


class ListPosition(NamedTuple):
    section_index: int
    sort_key: SortKey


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
    """Run one page of a column select whose ORDER BY is unique and has no nullable column. It has no GROUP BY.

    arguments is the result of loading PageQuerySchema or a subclass.
    """
    return paginate_sections([query], arguments, serialize=serialize)


def paginate_sections(
    queries: Sequence[AnySelect], arguments: JsonObject, *, serialize: RowSerializer = serialize_rows
) -> Page:
    """Page through the rows of each query in turn, so that each can stop early on its own index."""
    limit, cursor = arguments["limit"], arguments.get("cursor")
    first_section_index, sort_key = _decode_cursor(cursor, queries[0]) if cursor else (0, None)
    rows: list[AnyRow] = []
    positions: list[ListPosition] = []
    for section_index in range(first_section_index, len(queries)):
        section_rows, sort_keys = _load_rows(queries[section_index], after=sort_key, row_limit=limit + 1 - len(rows))
        rows += section_rows
        positions += [ListPosition(section_index, each) for each in sort_keys]
        if len(rows) > limit:
            return Page(serialize(rows[:limit]), _encode_cursor(positions[limit - 1], queries[0]))
        sort_key = None
    return Page(serialize(rows))


def _load_rows(query: AnySelect, *, after: SortKey | None, row_limit: int) -> tuple[Sequence[AnyRow], list[SortKey]]:
    """Return the rows that follow the sort key `after`, and their own sort keys.

    sqlakeyset.select_page takes 2 to 7 times the CPU: it compiles columns to compare them, and gives its added columns
    a new name on every call, which defeats the statement cache. This calls the two helpers that it is built on.
    """
    column_count = len(query.selected_columns)
    order_columns = parse_ob_clause(query)
    if after is not None:
        query = query.where(where_condition_for_page(order_columns, after, db.engine.dialect))
    key_columns = [each.comparable_value.label(f"sort_key_{index}") for index, each in enumerate(order_columns)]
    result = db.session.execute(query.add_columns(*key_columns).limit(row_limit)).freeze()
    return result().columns(*range(column_count)).all(), [tuple(row[column_count:]) for row in result()]


class PrebuiltList:
    """A busy list. Its first page runs a statement that is built once, which costs a fraction of paginate.

    query takes its values as bind parameters. order_labels names the selected columns of its ORDER BY.
    """

    def __init__(self, query: AnySelect, *, order_labels: Sequence[str], serialize: RowSerializer) -> None:
        self._query = query
        self._first_page_query = query.limit(bindparam("row_limit")).execution_options(has_stable_plan=True)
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
        return Page(self._serialize(rows[:limit]), _encode_cursor(ListPosition(0, last_key), self._query))


def _encode_cursor(position: ListPosition, query: AnySelect) -> str:
    bookmark = serialize_bookmark(Marker((position.section_index, *position.sort_key)))
    return _build_cursor_signer(query).sign(base64_encode(bookmark)).decode()


def _decode_cursor(cursor: str, query: AnySelect) -> ListPosition:
    try:
        bookmark = base64_decode(_build_cursor_signer(query).unsign(cursor)).decode()
    except BadData as error:
        raise InvalidCursorError("cursor signature does not match") from error
    values = cast(SortKey, unserialize_bookmark(bookmark).place)
    return ListPosition(values[0], values[1:])


def _build_cursor_signer(query: AnySelect) -> Signer:
    # A bookmark's values go into SQL comparisons, so the signature binds it to the list that issued it.
    labels = ",".join(query.selected_columns.keys())
    return Signer(get_config().secret_key, salt=f"list-cursor:{labels}")
