"""A request cannot set what the server decides."""

from collections import defaultdict
from uuid import uuid4

import pytest

from tests.access.matrix import ENTRIES, FACE_STEP_ROUTES, PUBLIC_ROUTES
from tests.access.matrix.entry import normalize_route
from tests.factories.files import upload_pdf
from tests.support.client import get_openapi_document

SERVER_OWNED_FIELDS = {
    *("id", "orgId", "roleId", "permissions", "status", "isFaceExempt", "faceDescriptor", "passwordHash"),
    *("createdAt", "senderId", "reporterId", "reviewerId", "reviewStatus", "confirmedBy", "confirmedAt"),
    *("distanceM", "faceMatch", "flags", "hours", "amountCents", "grossCents", "rateCents", "workDate", "score"),
    *("userId", "ownerId", "recordedBy"),
}
# The routes on which one of those names is an input.
INPUT_FIELDS_BY_ROUTE = {
    "POST /users": {"orgId", "roleId"},
    "PATCH /users/*": {"orgId", "roleId", "status", "isFaceExempt"},
    "POST /roles": {"permissions"},
    "PATCH /roles/*": {"permissions"},
    "POST /events": {"orgId"},
    "PATCH /events/*": {"orgId"},
    "POST /shifts": {"rateCents", "userId"},
    "PATCH /shifts/*": {"rateCents", "userId"},
    "PATCH /events/*/shifts": {"rateCents"},
    "POST /shifts/*/tracking-status": {"status"},
    "POST /clock-events": {"id", "userId"},
    "POST /threads/*/messages": {"id"},
    "POST /incidents": {"id"},
    "POST /timesheets/*/pay-adjustments": {"id", "hours"},
    "POST /shifts/*/replace": {"userId"},
    "POST /events/*/walk-ins": {"userId"},
    "POST /timesheets": {"userId"},
    "POST /timesheet-queue/dismiss": {"userId"},
    "POST /certifications": {"userId"},
    "POST /documents": {"userId"},
    "POST /training-assignments": {"userId"},
}


def test_every_route_with_a_json_body_has_an_entry_with_one():
    json_routes = {
        normalize_route(f"{method.upper()} {path}")
        for path, operations in get_openapi_document()["paths"].items()
        for method, operation in operations.items()
        if "requestBody" in operation and "application/json" in operation["requestBody"]["content"]
    }

    assert json_routes - PUBLIC_ROUTES - FACE_STEP_ROUTES == {each.route for each in ENTRIES if each.body is not None}


def test_every_body_refuses_server_owned_fields(admin_client, subtests):
    for entry in (entry for entry in ENTRIES if entry.body is not None):
        body = dict.fromkeys(SERVER_OWNED_FIELDS, "1")

        response = admin_client.open(entry.build_url(defaultdict(uuid4)), method=entry.method, json=body)

        with subtests.test(entry.request_line):
            refused_fields = {name for name, message in response.json["fields"].items() if message == "Unknown field."}
            assert SERVER_OWNED_FIELDS - refused_fields == INPUT_FIELDS_BY_ROUTE.get(entry.route, set())


@pytest.mark.parametrize(
    ("path", "body"),
    [("/certifications", {"name": "First aid", "expiresAt": "2028-01-01"}), ("/documents", {"type": "Passport"})],
)
def test_worker_cannot_file_a_record_under_another_user(create_user, create_client, path, body):
    client = create_client(create_user())

    response = client.post(path, json={**body, "fileRef": upload_pdf(client), "userId": str(create_user().id)})

    assert response.status_code == 403


@pytest.mark.parametrize(("outsider_name", "expected_status"), [("unrelated_worker", 403), ("other_manager", 404)])
def test_outsider_cannot_clock_in_another_user(
    staffed, outsiders, create_client, clock_in, outsider_name, expected_status
):
    client = create_client(outsiders[outsider_name])

    response = clock_in(client, staffed.shift, userId=str(staffed.worker.id), reason="Flat battery", descriptor=None)

    assert response.status_code == expected_status
