"""Statements on many rows. Values go as one parameter, so that a statement is compiled once and has no size limit."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    TableValuedAlias,
    Uuid,
    any_,
    bindparam,
    column,
    delete,
    func,
    literal,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import QueryableAttribute

from crewpin.core.database import Base, db


def match_any_id(id_column: QueryableAttribute[Any] | ColumnElement[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    return id_column == any_(literal(list(ids), ARRAY(Uuid)))


def unpack_json_rows(*attributes: QueryableAttribute[Any]) -> TableValuedAlias:
    """Return a table of the parameter "rows": a list of dictionaries that are keyed by the attributes' names."""
    columns = [column(attribute.key, attribute.type) for attribute in attributes]
    return (
        func.jsonb_to_recordset(bindparam("rows", type_=JSONB)).table_valued(*columns).render_derived(with_types=True)
    )


def delete_in_batches(model: type[Base], condition: ColumnElement[bool], *, batch_size: int = 10_000) -> None:
    """Delete the matching rows, and commit after each batch so that no transaction is long. For jobs only."""
    row_address: ColumnElement[Any] = literal_column("ctid")
    batch = select(row_address).select_from(model).where(condition).limit(batch_size).correlate(None)
    statement = delete(model).where(row_address == any_(func.array(batch.scalar_subquery())))
    while db.session.connection().execute(statement).rowcount:
        db.session.commit()
