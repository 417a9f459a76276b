"""Requests that need no transaction. BEGIN and COMMIT are each a round trip, which costs as much as a small query.

Under READ COMMITTED each statement has its own snapshot, so a transaction changes nothing for a request that only
reads, or that writes with one statement.
"""

from collections.abc import Callable
from typing import Any

from flask import request

from crewpin.core.access import View
from crewpin.core.database import db
from crewpin.core.query_plans import IS_READ_REQUEST_OPTION


def allow_autocommit(view: View) -> View:
    """Mark a view that takes no lock and writes with at most one statement. A GET view needs no mark."""
    vars(view)["allows_autocommit"] = True
    return view


def apply_autocommit(view: Callable[..., Any]) -> None:
    """Authentication calls it before the request's first statement. The pool restores the connection afterwards."""
    is_read = request.method == "GET"
    if is_read or "allows_autocommit" in vars(view):
        db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT", IS_READ_REQUEST_OPTION: is_read})
