"""Structured logs: one JSON object per line on standard error."""

import logging

from flask import has_request_context, request
from pythonjsonlogger.json import JsonFormatter

from crewpin.core.http import get_request_id


def build_log_handler() -> logging.Handler:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter("%(levelname)s %(name)s %(message)s", timestamp=True))
    handler.addFilter(_add_request_fields)
    return handler


def configure_logging() -> None:
    logging.basicConfig(level=logging.WARNING, handlers=[build_log_handler()])
    logging.getLogger("crewpin").setLevel(logging.INFO)


def _add_request_fields(record: logging.LogRecord) -> bool:
    if has_request_context():
        # The query string is left out, because it can hold a token.
        vars(record).update(request_id=get_request_id(), method=request.method, path=request.path)
    return True
