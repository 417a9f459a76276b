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

from tests.access.matrix import ENTRIES_BY_AREA
from tests.access.matrix.entry import normalize_route
from tests.fuzzing import sign_in
from tests.fuzzing.cases import build_case_strategy
from tests.support.client import get_openapi_document
from tests.support.snapshots import read_all_rows, restore_rows

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
ENTRY_GROUPS = {**ENTRIES_BY_AREA, "sign_in": sign_in.ENTRIES}


@pytest.fixture(scope="module")
def operations_by_route():
    schema = schemathesis.openapi.from_dict(get_openapi_document())
    return {normalize_route(result.ok().label): result.ok() for result in schema.get_all_operations()}


@pytest.fixture
def ids(scenario, clock):
    return {**scenario.ids, "link_token": sign_in.issue_code_and_link(scenario.users["worker"], now=clock.now)}


@pytest.fixture
def tokens_by_caller(scenario, create_client):
    tokens = {name: create_client(user).token for name, user in scenario.users.items()}
    face_step_client = create_client(scenario.users["worker"], is_face_step_pending=True)
    return {**tokens, sign_in.FACE_STEP_CALLER: face_step_client.token}


@pytest.fixture
def fuzz_operation(app, ids, tokens_by_caller):
    """Check the responses to EXAMPLE_COUNT cases, and return their statuses. Each case finds the initial rows."""
    initial_rows = read_all_rows()

    def fuzz(operation, mode, entry):
        headers = {"Authorization": f"Bearer {tokens_by_caller[entry.caller]}"}
        statuses = []

        @seed(SEED)
        @settings(
            max_examples=EXAMPLE_COUNT,
            phases=[Phase.generate],
            database=None,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        )
        @given(build_case_strategy(operation, mode, entry=entry, ids=ids))
        def check_case(case):
            # In an empty context the request gets its own database session.
            response = contextvars.Context().run(case.call, app=app, headers=headers)
            statuses.append(response.status_code)
            if entry.method != "GET" and response.status_code < 300:
                restore_rows(initial_rows)
            case.validate_response(response, checks=CHECKS)

        check_case()
        return statuses

    return fuzz


def test_every_operation_is_fuzzed(operations_by_route):
    assert set(operations_by_route) == {entry.route for entries in ENTRY_GROUPS.values() for entry in entries}


@pytest.mark.parametrize("group_name", ENTRY_GROUPS)
def test_responses_match_the_document_and_are_never_5xx(operations_by_route, fuzz_operation, subtests, group_name):
    for route, entry in {entry.route: entry for entry in ENTRY_GROUPS[group_name]}.items():
        operation = operations_by_route[route]
        with subtests.test(f"{route} valid"):
            statuses = fuzz_operation(operation, GenerationMode.POSITIVE, entry)
            assert min(statuses) < 300, "No case reached the success response"
        if operation.body or list(operation.query):
            with subtests.test(f"{route} invalid"):
                fuzz_operation(operation, GenerationMode.NEGATIVE, entry)
