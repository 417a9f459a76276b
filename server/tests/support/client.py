"""A test client that isolates each request and checks its response against the OpenAPI document."""

import contextvars
from functools import cache

from flask import current_app, has_app_context
from flask.testing import FlaskClient
from jsonschema import Draft202012Validator
from sqlalchemy import inspect
from werkzeug.exceptions import HTTPException

from crewpin.core.database import db
from crewpin.openapi import build_openapi_document, to_openapi_path

get_openapi_document = cache(build_openapi_document)


class ValidatingClient(FlaskClient):
    def open(self, *args, **kwargs):
        # In an empty context the request gets its own database session, so work that it does not commit is lost.
        response = contextvars.Context().run(super().open, *args, **kwargs)
        if has_app_context() and current_app == self.application:
            _expire_loaded_rows()
        self._validate_response(response)
        return response

    def _validate_response(self, response):
        method = response.request.method
        try:
            rule, _ = self.application.url_map.bind("").match(response.request.path, method, return_rule=True)
        except HTTPException:
            return
        path = to_openapi_path(rule.rule)
        operation = get_openapi_document()["paths"].get(path, {}).get(method.lower())
        if operation is None:
            return
        status = str(response.status_code) if response.status_code < 400 else "default"
        assert status in operation["responses"], f"{method} {path} does not document status {status}"
        if response.is_json and response.data:
            _build_validator(path, method.lower(), status).validate(response.json)


@cache
def _build_validator(path, method, status):
    document = get_openapi_document()
    if status == "default":
        schema = {"$ref": "#/components/schemas/Error"}
    else:
        schema = document["paths"][path][method]["responses"][status]["content"]["application/json"]["schema"]
    return Draft202012Validator(
        {**schema, "components": document["components"]}, format_checker=Draft202012Validator.FORMAT_CHECKER
    )


def _expire_loaded_rows():
    """Make the test's model instances show what the request committed. Primary keys stay readable after a delete."""
    for instance in list(db.session.identity_map.values()):
        columns = inspect(instance).mapper.column_attrs
        names = [column.key for column in columns if not getattr(column.expression, "primary_key", False)]
        if names:
            db.session.expire(instance, names)
