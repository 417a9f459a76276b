"""schemathesis generates valid and invalid requests from the OpenAPI document, and checks each response against it."""

import contextvars
import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.access.matrix import ENTRIES_BY_AREA, FACE_STEP_ROUTES, PUBLIC_ROUTES
from tests.access.matrix.entry import Entry, normalize_route
from tests.support.client import get_openapi_document
from tests.support.snapshots import read_all_rows, restore_rows

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
ENTRY_GROUPS = {
    **ENTRIES_BY_AREA,
    "sign_in": [Entry(route, "worker") for route in sorted(PUBLIC_ROUTES | FACE_STEP_ROUTES)],
}


@pytest.fixture(scope="module")
def operations_by_route():
    schema = schemathesis.openapi.from_dict(get_openapi_document())
    return {normalize_route(result.ok().label): result.ok() for result in schema.get_all_operations()}


def insert_scenario_ids(case, entry, ids):
    """Replace generated ids with those of the entry. A random id ends at a 404, before the route's logic."""
    path_segments = entry.build_url(ids).partition("?")[0].split("/")
    for name, value in zip(case.path.split("/"), path_segments, strict=True):
        if name.startswith("{"):
            case.path_parameters[name.strip("{}")] = value
    if entry.body and isinstance(case.body, dict):
        case.body.update({name: value for name, value in entry.build_body(ids).items() if value != entry.body[name]})


def fuzz_operation(operation, mode, *, prepare_case, app):
    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=mode))
    def check_case(case):
        headers = prepare_case(case)
        # In an empty context the request gets its own database session.
        response = contextvars.Context().run(case.call, app=app, headers=headers)
        case.validate_response(response, checks=CHECKS)

    check_case()


def list_generation_modes(operation):
    has_input = operation.body or list(operation.query)
    return list(GenerationMode) if has_input else [GenerationMode.POSITIVE]


@pytest.mark.parametrize("group_name", ENTRY_GROUPS)
def test_responses_match_the_document_and_are_never_5xx(
    app, scenario, operations_by_route, create_client, subtests, group_name
):
    initial_rows = read_all_rows()
    # The HTML pages and the socket are not in the document.
    entries = {entry.route: entry for entry in ENTRY_GROUPS[group_name] if entry.route in operations_by_route}

    for route, entry in entries.items():
        token = create_client(scenario.users[entry.caller]).token

        def prepare_case(case, entry=entry, token=token):
            insert_scenario_ids(case, entry, scenario.ids)
            return {"Authorization": f"Bearer {token}"}

        for mode in list_generation_modes(operations_by_route[route]):
            with subtests.test(f"{route} {mode.value}"):
                fuzz_operation(operations_by_route[route], mode, prepare_case=prepare_case, app=app)
        if entry.method != "GET":
            restore_rows(initial_rows)
