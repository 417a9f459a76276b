"""Writes the OpenAPI document: `python -m crewpin.openapi FILE`. It needs no settings and no database."""

import json
import re
from pathlib import Path

import click
from flask import Flask
from flask_smorest import Api

from crewpin.app import BLUEPRINTS
from crewpin.core.access import AccessPolicy, SessionRequirement, get_access_policy
from crewpin.core.database import JsonObject
from crewpin.core.schemas import ErrorSchema
from crewpin.core.serialization import to_camel_case
from crewpin.sockets.schemas import FRAME_SCHEMAS


class CrewpinApi(Api):
    ERROR_SCHEMA = ErrorSchema  # type: ignore[assignment]


def build_openapi_document() -> JsonObject:
    app = Flask("crewpin", static_folder=None)
    api = CrewpinApi(app, spec_kwargs={"title": "Crewpin API", "version": "1.1.0", "openapi_version": "3.1.0"})  # type: ignore[no-untyped-call]
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)  # type: ignore[no-untyped-call]
    api.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"})
    for schema in FRAME_SCHEMAS:
        api.spec.components.schema(schema.__name__.removesuffix("Schema"), schema=schema)
    # The round trip turns integer status codes into the strings that the file has.
    document: JsonObject = json.loads(json.dumps(api.spec.to_dict()))
    # flask-smorest lists blueprint names here, which are not the operations' tags.
    del document["tags"]

    for rule in app.url_map.iter_rules():
        view = app.view_functions[rule.endpoint]
        path_item = document["paths"][to_openapi_path(rule.rule)]
        for method in (rule.methods or set()) - {"HEAD", "OPTIONS"}:
            operation = path_item[method.lower()]
            operation["operationId"] = to_camel_case(view.__name__)
            operation.update(_describe_access(get_access_policy(view)))
    return document


def to_openapi_path(flask_rule: str) -> str:
    """Convert /shifts/<uuid:shift_id> to /shifts/{shift_id}."""
    return re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", flask_rule)


def _describe_access(policy: AccessPolicy) -> JsonObject:
    if policy.session is SessionRequirement.NONE:
        return {"security": []}
    if policy.session is SessionRequirement.OPTIONAL:
        return {"security": [{}, {"bearerAuth": []}]}
    return {"security": [{"bearerAuth": []}], "x-any-of-permissions": sorted(policy.any_of_permissions)}


@click.command()
@click.argument("output_file", type=click.Path(dir_okay=False, path_type=Path))
def write_openapi_document(output_file: Path) -> None:
    output_file.write_text(json.dumps(build_openapi_document(), indent=2, ensure_ascii=False) + "\n", encoding="utf-8")


if __name__ == "__main__":
    write_openapi_document()
