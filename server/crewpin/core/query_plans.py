"""Chooses which statements PostgreSQL plans again on each execution."""

from typing import Any

import psycopg
from sqlalchemy import Engine, event
from sqlalchemy.engine.default import DefaultExecutionContext

# An execution option of the request's connection.
IS_READ_REQUEST_OPTION = "is_read_request"


@event.listens_for(Engine, "do_execute")
def _execute_unprepared(
    cursor: psycopg.Cursor, statement: str, parameters: Any, context: DefaultExecutionContext
) -> bool:
    """Have PostgreSQL plan a read for its values, unless its statement has the execution option `has_stable_plan`.

    psycopg prepares a repeated statement, and PostgreSQL then reuses one generic plan. That makes a search or a
    filtered list up to 20 times slower. Returning False leaves the statement to SQLAlchemy.
    """
    options = context.execution_options
    if not options.get(IS_READ_REQUEST_OPTION) or options.get("has_stable_plan"):
        return False
    cursor.execute(statement, parameters, prepare=False)
    return True
