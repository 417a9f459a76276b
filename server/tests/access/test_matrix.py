"""Calls every route as each kind of user. A route's entries are in tests/access/matrix."""

import re
from collections import defaultdict
from uuid import uuid4

import pytest

from crewpin.core.access import get_access_policy
from crewpin.core.permissions import Permission
from tests.access.matrix import ENTRIES, FACE_STEP_ROUTES, PUBLIC_ROUTES
from tests.access.matrix.entry import normalize_route
from tests.access.private_details import find_contact_details, find_private_details
from tests.support.snapshots import read_all_rows, restore_rows

UNKNOWN_IDS = defaultdict(uuid4)
WRITE_OR_LOCK_PATTERN = re.compile(r"\b(?:INSERT|UPDATE|DELETE|SHARE|pg_notify|pg_advisory\w+)\b")
OUTSIDER_NAMES = ["unrelated_worker", "other_manager", "other_planner", "other_client_user"]


@pytest.fixture
def views_by_route(app):
    return {
        normalize_route(f"{method} {rule.rule}"): app.view_functions[rule.endpoint]
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


def list_admitted_entries(client):
    """List the entries whose permission the client's user has."""
    permissions = set(client.get("/me").json["permissions"])
    return [entry for entry in ENTRIES if not entry.permissions or permissions & set(entry.permissions.split())]


def test_every_route_has_an_entry(views_by_route):
    assert set(views_by_route) == {entry.route for entry in ENTRIES} | PUBLIC_ROUTES | FACE_STEP_ROUTES


def test_every_view_admits_exactly_the_permissions_of_its_entry(views_by_route):
    declared = {entry.route: get_access_policy(views_by_route[entry.route]).any_of_permissions for entry in ENTRIES}

    assert declared == {entry.route: set(entry.permissions.split()) for entry in ENTRIES}


def test_request_succeeds_for_its_caller(scenario, create_client, subtests):
    initial_rows = read_all_rows()

    for entry in ENTRIES:
        response = entry.send_request(create_client(scenario.users[entry.caller]), scenario.ids)
        with subtests.test(entry.request_line):
            assert response.status_code < 300, response.json
        if entry.method != "GET":
            restore_rows(initial_rows)


def test_get_request_neither_writes_nor_locks(scenario, create_client, record_queries):
    """A GET request runs without a transaction."""
    clients = {name: create_client(user) for name, user in scenario.users.items()}

    with record_queries() as statements:
        for entry in (entry for entry in ENTRIES if entry.method == "GET"):
            entry.send_request(clients[entry.caller], scenario.ids)

    assert statements
    assert list(filter(WRITE_OR_LOCK_PATTERN.search, statements)) == []


def test_request_without_a_token_gets_401(anonymous_client, subtests):
    for entry in ENTRIES:
        with subtests.test(entry.request_line):
            assert entry.send_request(anonymous_client, UNKNOWN_IDS).status_code == 401


@pytest.mark.parametrize("route", sorted(FACE_STEP_ROUTES))
def test_face_step_request_without_a_token_gets_401(anonymous_client, route):
    method, path = route.split()

    assert anonymous_client.open(path, method=method).status_code == 401


def test_request_before_the_face_check_gets_401(admin, create_client, subtests):
    client = create_client(admin, is_face_step_pending=True)

    for entry in ENTRIES:
        with subtests.test(entry.request_line):
            response = entry.send_request(client, UNKNOWN_IDS)
            assert (response.status_code, response.json["code"]) == (401, "face_check_required")


def test_request_with_every_other_permission_gets_403(create_user, create_client, subtests):
    clients = {
        permissions: create_client(create_user(permissions=set(Permission) - set(permissions.split())))
        for permissions in {entry.permissions for entry in ENTRIES}
    }

    for entry in (entry for entry in ENTRIES if entry.permissions):
        with subtests.test(entry.request_line):
            assert entry.send_request(clients[entry.permissions], UNKNOWN_IDS).status_code == 403


@pytest.mark.parametrize("outsider_name", OUTSIDER_NAMES)
def test_outsider_can_neither_read_nor_change_a_private_record(
    scenario, outsiders, outsider_name, create_client, subtests
):
    client = create_client(outsiders[outsider_name])
    admitted_entries = list_admitted_entries(client)
    initial_rows = read_all_rows()

    for entry in (entry for entry in ENTRIES if entry.target_names & scenario.private_ids.keys()):
        expected_statuses = entry.out_of_scope_statuses if entry in admitted_entries else (403,)
        with subtests.test(entry.request_line):
            assert entry.send_request(client, scenario.ids).status_code in expected_statuses

    assert read_all_rows() == initial_rows


@pytest.mark.parametrize("outsider_name", OUTSIDER_NAMES)
def test_outsider_finds_no_private_record_in_any_response(scenario, outsiders, outsider_name, create_client, subtests):
    client = create_client(outsiders[outsider_name])

    for entry in (entry for entry in list_admitted_entries(client) if entry.method == "GET"):
        content = entry.send_request(client, scenario.ids).data
        with subtests.test(entry.request_line):
            assert scenario.find_private_ids(content) + find_contact_details(content) == []


def test_own_client_gets_no_rate_amount_or_contact_detail(scenario, create_client_user, create_client, subtests):
    client = create_client(create_client_user(org_id=scenario.shared_ids["client_org"], permissions=list(Permission)))
    admitted_entries = list_admitted_entries(client)
    initial_rows = read_all_rows()

    for entry in admitted_entries:
        with subtests.test(entry.request_line):
            assert find_private_details(entry.send_request(client, scenario.ids).data) == []
        if entry.method != "GET":
            restore_rows(initial_rows)


def test_own_event_in_the_path_admits_no_shift_of_another_event(scenario, outsiders, create_client, subtests):
    client = create_client(outsiders["other_manager"])
    ids = {**scenario.ids, "event": client.get("/events").json["items"][0]["id"]}

    for entry in (entry for entry in ENTRIES if entry.target_names >= {"event", "open_shift"}):
        with subtests.test(entry.request_line):
            assert entry.send_request(client, ids).json["code"] == "shift_not_found"
