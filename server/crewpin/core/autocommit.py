"""Requests that need no transaction. BEGIN and COMMIT are each a round trip, which costs as much as a small query.

Under READ COMMITTED each statement has its own snapshot, so a transaction changes nothing for a request that only
reads, or that writes with one statement.
"""

from collections.abc import Callable
from typing import Any, TypeVar

import psycopg
from flask import request
from sqlalchemy import Engine, event
from sqlalchemy.engine.default import DefaultExecutionContext

from crewpin.core.database import db

View = TypeVar("View", bound=Callable[..., Any])


def allow_autocommit(view: View) -> View:
    """Mark a view that takes no lock and writes with at most one statement. A GET view needs no mark."""
    vars(view)["allows_autocommit"] = True
    return view


def apply_autocommit(view: Callable[..., Any]) -> None:
    """Authentication calls it before the request's first statement. The pool restores the connection afterwards."""
    is_read = request.method == "GET"
    if is_read or "allows_autocommit" in vars(view):
        db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT", "is_read_request": is_read})


@event.listens_for(Engine, "do_execute")
def _execute_unprepared(
    cursor: psycopg.Cursor, statement: str, parameters: Any, context: DefaultExecutionContext
) -> bool:
    """Have PostgreSQL plan a read for its values, unless its statement has the execution option `has_stable_plan`.

    psycopg prepares a repeated statement, and PostgreSQL then reuses one generic plan. That makes a search or a
    filtered list up to 20 times slower. Returning False leaves the statement to SQLAlchemy.
    """
    options = context.execution_options
    if not options.get("is_read_request") or options.get("has_stable_plan"):
        return False
    cursor.execute(statement, parameters, prepare=False)
    return True
