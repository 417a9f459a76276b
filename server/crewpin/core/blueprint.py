"""The blueprint class of every API route, with its request parser."""

from collections.abc import Callable, Iterator
from itertools import islice
from typing import Any, NoReturn, cast

import orjson
from flask import Request, Response
from flask_smorest import Blueprint
from marshmallow import ValidationError, missing
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import RequestEntityTooLarge

from crewpin.core.access import View
from crewpin.core.errors import BadRequestError, InvalidInputError, UnsupportedMediaTypeError
from crewpin.core.limits import MAX_JSON_BYTES, MAX_REPORTED_FIELD_ERRORS

ResponseDecorator = Callable[[Callable[..., object]], Callable[..., Response]]


class MalformedJsonError(BadRequestError):
    code = "malformed_json"
    message = "The request body is not valid JSON."


class RequestParser(FlaskParser):
    def use_args(self, argmap: Any, *arguments: Any, **options: Any) -> Callable[..., Callable[..., Any]]:
        # webargs would instantiate a schema class, and so copy its fields, on every request.
        schema = argmap() if isinstance(argmap, type) else argmap
        return super().use_args(schema, *arguments, **options)

    def load_json(self, req: Request, _schema: object) -> Any:
        # Werkzeug truncates a chunked body at the limit, so one more byte is read to detect an oversized one.
        req.max_content_length = MAX_JSON_BYTES + 1
        body = req.get_data()
        if len(body) > MAX_JSON_BYTES:
            raise RequestEntityTooLarge
        if not body:
            return missing
        if not req.is_json:
            raise UnsupportedMediaTypeError(f"mimetype={req.mimetype}", message="Send the body as application/json.")
        try:
            return orjson.loads(body)
        except orjson.JSONDecodeError as error:
            raise MalformedJsonError(f"position={error.pos}") from error

    def handle_error(self, error: ValidationError, *_arguments: object, **_options: object) -> NoReturn:
        # webargs nests the messages under the request location.
        (messages,) = error.messages_dict.values()
        raise build_invalid_input_error(messages) from error


def build_invalid_input_error(messages: object) -> InvalidInputError:
    """Convert marshmallow's nested messages to one message per dotted field path."""
    field_errors = dict(islice(_flatten_messages(messages, path=()), MAX_REPORTED_FIELD_ERRORS))
    path, message = next(iter(field_errors.items()))
    summary = message if path == "_schema" else f"{path}: {message}"
    return InvalidInputError(f"fields={list(field_errors)[:10]}", message=summary, fields=field_errors)


def _flatten_messages(messages: object, *, path: tuple[str, ...]) -> Iterator[tuple[str, str]]:
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from _flatten_messages(nested_messages, path=(*path, str(key)))
    elif isinstance(messages, list):
        yield from _flatten_messages(messages[0], path=path)
    else:
        yield ".".join(path), str(messages)


class ApiBlueprint(Blueprint):
    """A flask-smorest blueprint with typed decorators. Its routes get the OpenAPI tag `tag`, by default `name`."""

    ARGUMENTS_PARSER = RequestParser()

    def __init__(self, name: str, import_name: str, *, tag: str | None = None, **options: Any) -> None:
        super().__init__(name, import_name, **options)  # type: ignore[no-untyped-call]
        self.tag = tag or name

    def route(self, rule: str, *, tags: list[str] | None = None, **options: Any) -> Callable[[View], View]:
        return cast(Callable[[View], View], super().route(rule, tags=tags or [self.tag], **options))  # type: ignore[no-untyped-call]

    def arguments(self, schema: object, **options: Any) -> Callable[[View], View]:
        return cast(Callable[[View], View], super().arguments(schema, **options))  # type: ignore[no-untyped-call]

    def response(self, status_code: int, schema: object = None, **options: Any) -> ResponseDecorator:
        return cast(ResponseDecorator, super().response(status_code, schema, **options))  # type: ignore[no-untyped-call]

    def alt_response(self, status_code: int, **options: Any) -> Callable[[View], View]:  # type: ignore[override]
        return cast(Callable[[View], View], super().alt_response(status_code, **options))  # type: ignore[no-untyped-call]
