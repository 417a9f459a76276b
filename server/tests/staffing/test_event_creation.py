from datetime import timedelta
from uuid import uuid4

import pytest

from crewpin.core.permissions import Permission
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Event, Shift
from crewpin.users.models import UserStatus
from tests.support.database import count_rows, load_all

LINE = {"role": "Bartender", "start": "2027-03-05T18:00", "end": "2027-03-06T02:00", "rateCents": 1550}


@pytest.fixture
def body(create_organization, create_venue, manager):
    return {
        "orgId": str(create_organization().id),
        "venueId": str(create_venue().id),
        "name": "Winter Gala",
        "start": "2027-03-05T23:00:00Z",
        "end": "2027-03-06T07:00:00Z",
        "managerIds": [str(manager.id)],
    }


def test_create_returns_the_event(admin_client, body):
    response = admin_client.post("/events", json=body)

    assert response.status_code == 201
    assert (response.json["name"], response.json["managerIds"]) == ("Winter Gala", body["managerIds"])


def test_lines_become_open_shifts(admin_client, body):
    lines = [{**LINE, "shiftCount": 8, "breakMin": 30}, {**LINE, "role": "Host", "shiftCount": 2}]

    response = admin_client.post("/events", json={**body, "lines": lines})

    assert [(line["role"], line["shiftCount"]) for line in response.json["lines"]] == [("Bartender", 8), ("Host", 2)]
    assert count_rows(Shift, Shift.status == ShiftStatus.OPEN) == 10


def test_time_without_an_offset_is_the_venues_local_time(admin_client, body):
    response = admin_client.post("/events", json={**body, "start": "2027-03-05T18:00"})

    assert response.json["start"] == "2027-03-05T23:00:00+00:00"


def test_new_manager_is_notified(admin_client, body, manager, get_notifications):
    admin_client.post("/events", json=body)

    assert [notification.title for notification in get_notifications(manager)] == ["You're managing Winter Gala"]


def test_creator_without_the_all_events_permission_becomes_a_manager(body, create_user, create_client):
    creator = create_user(permissions=[Permission.EVENTS_VIEW, Permission.EVENTS_MANAGE])

    response = create_client(creator).post("/events", json={**body, "managerIds": []})

    assert response.json["managerIds"] == [str(creator.id)]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"end": "2027-03-05T23:00:00Z"}, "end"),
        ({"start": "2027-03-14T02:30", "end": "2027-03-14T09:00"}, "start"),
        ({"start": "tomorrow"}, "start"),
        ({"venueId": str(uuid4())}, "venueId"),
        ({"orgId": str(uuid4())}, "orgId"),
        ({"managerIds": [str(uuid4())]}, "managerIds"),
        ({"name": " "}, "name"),
        ({"lines": [LINE, {**LINE, "end": "2027-03-05T17:00"}]}, "lines.1.end"),
        ({"lines": [{**LINE, "shiftCount": 5000}, LINE]}, "shiftCount"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(admin_client, body, overrides, expected_field):
    response = admin_client.post("/events", json={**body, **overrides})

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])
    assert count_rows(Event) == 0


def test_deactivated_manager_is_refused(admin_client, body, create_manager):
    manager_ids = [str(create_manager(status=UserStatus.DEACTIVATED).id)]

    assert "managerIds" in admin_client.post("/events", json={**body, "managerIds": manager_ids}).json["fields"]


def test_clients_user_cannot_be_a_manager(admin_client, body, create_client_user):
    manager_ids = [str(create_client_user().id)]

    assert "managerIds" in admin_client.post("/events", json={**body, "managerIds": manager_ids}).json["fields"]


def test_default_manager_role_cannot_create_events(manager_client, body):
    assert manager_client.post("/events", json=body).status_code == 403


def test_options_list_clients_before_the_agency(admin_client, create_organization):
    create_organization(name="Zephyr Ltd")

    organizations = admin_client.get("/event-options").json["organizations"]

    assert [organization["name"] for organization in organizations] == ["Zephyr Ltd", "Test Agency"]


def test_options_list_only_people_who_can_manage(admin_client, manager, create_user, create_client_user):
    others = {str(create_user().id), str(create_client_user().id)}

    manager_ids = {option["id"] for option in admin_client.get("/event-options").json["managers"]}

    assert str(manager.id) in manager_ids
    assert manager_ids.isdisjoint(others)


def test_duplicate_keeps_local_times_across_a_clock_change(admin_client, body):
    source = admin_client.post("/events", json={**body, "lines": [{**LINE, "shiftCount": 2}]}).json

    copy = admin_client.post(f"/events/{source['id']}/duplicate", json={"date": "2027-03-19"}).json

    (line,) = copy["lines"]
    assert (copy["start"], copy["managerIds"]) == ("2027-03-19T22:00:00+00:00", source["managerIds"])
    assert (line["start"], line["end"], line["shiftCount"]) == (copy["start"], "2027-03-20T06:00:00+00:00", 2)


def test_duplicate_to_a_date_that_skips_a_local_time_is_refused(admin_client, body):
    source = admin_client.post("/events", json=body).json

    response = admin_client.post(f"/events/{source['id']}/duplicate", json={"date": "2027-03-13"})

    assert response.json["fields"] == {"date": "02:00 doesn't exist on 14 March, when the clocks go forward."}


def test_duplicate_has_open_shifts_and_no_cancelled_ones(admin_client, event, create_shift, create_user):
    shift = create_shift(event=event, user=create_user())
    create_shift(event=event, status=ShiftStatus.CANCELLED)

    copy_id = admin_client.post(f"/events/{event.id}/duplicate", json={"date": "2027-03-02"}).json["id"]

    (copy,) = load_all(Shift, Shift.event_id == copy_id)
    assert (copy.user_id, copy.work_date) == (None, shift.work_date + timedelta(days=1))
