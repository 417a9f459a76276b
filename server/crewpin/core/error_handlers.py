"""Every failure leaves the server as {code, message, fields?}."""

import logging

from flask import Flask, Response, jsonify, request
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, InternalServerError, RequestEntityTooLarge

from crewpin.core.errors import ApiError, PayloadTooLargeError, ServiceUnavailableError
from crewpin.core.limits import MAX_FILE_BYTES, MAX_JSON_BYTES, MEBIBYTE

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_request)
    app.register_error_handler(InternalServerError, _handle_unexpected_error)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)


def _handle_api_error(error: ApiError) -> tuple[Response, int]:
    logger.info("%s: %s", type(error).__name__, error)
    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    return jsonify(body), error.status


def _handle_http_exception(error: HTTPException) -> Response:
    response = jsonify(code=error.name.lower().replace(" ", "_"), message=error.description)
    response.status_code = error.get_response().status_code
    response.headers.update(error.get_headers())
    response.content_type = "application/json"
    return response


def _handle_oversized_request(_error: RequestEntityTooLarge) -> tuple[Response, int]:
    subject, limit_bytes = ("A request", MAX_JSON_BYTES) if request.is_json else ("A file", MAX_FILE_BYTES)
    return _handle_api_error(
        PayloadTooLargeError(
            f"content_length={request.content_length}",
            message=f"{subject} can be at most {limit_bytes // MEBIBYTE} MB.",
        )
    )


def _handle_unexpected_error(_error: InternalServerError) -> tuple[Response, int]:
    # Flask has already logged the original exception.
    return jsonify(code=ApiError.code, message=ApiError.message), ApiError.status


def _handle_database_outage(error: OperationalError | PoolTimeoutError) -> tuple[Response, int]:
    logger.error("Database unavailable", exc_info=error)
    return _handle_api_error(ServiceUnavailableError(type(error).__name__))
