"""A manager or a client's user gets nothing about an event outside their scope."""

import pytest

from crewpin.core.permissions import Permission


def build_assignment(ids):
    return {"shiftId": ids["shift"], "userId": ids["user"]}


ROUTES = [
    ("GET", "/events/{event}", None),
    ("GET", "/events/{event}/roster", None),
    ("GET", "/events/{event}/readiness", None),
    ("GET", "/events/{event}/proposals", None),
    ("GET", "/shifts/{shift}", None),
    ("GET", "/shifts/{shift}/candidates", None),
    ("GET", "/shifts/{shift}/clock-events", None),
    ("PATCH", "/events/{event}", lambda ids: {"name": "Renamed"}),
    ("POST", "/events/{event}/cancel", None),
    ("POST", "/events/{event}/duplicate", lambda ids: {"date": "2027-04-01"}),
    ("POST", "/events/{event}/confirmation-reminders", None),
    ("PATCH", "/events/{event}/shifts", lambda ids: {"shiftIds": [ids["shift"]], "claimable": True}),
    ("POST", "/events/{event}/shifts/cancel", lambda ids: {"shiftIds": [ids["shift"]]}),
    ("POST", "/events/{event}/assignments", lambda ids: {"assignments": [build_assignment(ids)]}),
    ("POST", "/events/{event}/walk-ins", build_assignment),
    ("PATCH", "/shifts/{shift}", lambda ids: {"rateCents": 1}),
    ("POST", "/shifts/{shift}/cancel", None),
    ("POST", "/shifts/{shift}/replace", lambda ids: {"userId": ids["user"]}),
    ("POST", "/shifts/{shift}/no-show", None),
    ("DELETE", "/shifts/{shift}/no-show", None),
]


@pytest.fixture
def outsider(create_user):
    """Has every permission except events.all, and manages no event."""
    return create_user(permissions=set(Permission) - {Permission.EVENTS_ALL})


@pytest.fixture
def other_clients_user(create_client_user):
    return create_client_user(permissions=set(Permission))


def test_every_route_answers_404_outside_the_scope(staffed, outsider, create_client):
    ids = {"event": str(staffed.event.id), "shift": str(staffed.shift.id), "user": str(outsider.id)}
    client = create_client(outsider)

    statuses = {
        (method, path): client.open(path.format(**ids), method=method, json=build_body and build_body(ids)).status_code
        for method, path, build_body in ROUTES
    }

    assert statuses == dict.fromkeys(statuses, 404)


@pytest.mark.parametrize("viewer_fixture", ["outsider", "other_clients_user"])
def test_lists_are_empty_outside_the_scope(staffed, clock_in, create_client, request, viewer_fixture):
    clock_in(staffed.worker_client, staffed.shift, descriptor=None)
    client = create_client(request.getfixturevalue(viewer_fixture))
    paths = ["/events", "/clock-events/pending"]

    assert [client.get(path).json["items"] for path in paths] == [[], []]


def test_changes_are_published_only_within_the_scope(
    staffed, outsider, other_clients_user, create_client_user, create_admin, clock_in, get_frames
):
    viewers = [
        staffed.manager,
        create_admin(),
        create_client_user(org_id=staffed.event.org_id),
        outsider,
        other_clients_user,
    ]

    clock_in(staffed.worker_client, staffed.shift)

    assert [bool(get_frames(viewer)) for viewer in viewers] == [True, True, True, False, False]


def test_clients_user_sees_their_own_event_without_rates(staffed, create_client_user, create_client):
    client = create_client(create_client_user(org_id=staffed.event.org_id, permissions=set(Permission)))

    assert client.get(f"/events/{staffed.event.id}").json["lines"][0]["rateCents"] is None
    assert client.get(f"/shifts/{staffed.shift.id}").status_code == 403
