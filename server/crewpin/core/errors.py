"""Errors that become a response. The class holds what the client sees; the exception text goes to the log."""

from collections.abc import Mapping
from http import HTTPStatus


class ApiError(Exception):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"
    message = "Something went wrong on our side. Please try again."
    field: str | None = None
    """The camelCase name of the request field beside which a form shows the message."""

    def __init__(
        self, detail: str = "", *, message: str | None = None, fields: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(detail)
        self.message = message or self.message
        self.fields = fields or ({self.field: self.message} if self.field else None)


class BadRequestError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "bad_request"
    message = "The request could not be read."


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"
    message = "Please sign in again."


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"
    message = "You don't have permission to do this."


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "We couldn't find that."


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "conflict"
    message = "This has changed since you opened it. Refresh and try again."


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"
    message = "That is too large."


class UnsupportedMediaTypeError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_media_type"
    message = "That type of file isn't supported."


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"
    message = "Some details aren't valid."


class TooManyRequestsError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_requests"
    message = "Too many attempts. Please try again later."


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "The service is busy. Please try again in a moment."
