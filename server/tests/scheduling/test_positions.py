from datetime import timedelta

import pytest

from crewpin.core.audit import AuditEntry
from tests.support.database import load_all


@pytest.fixture
def admin_client(create_admin, create_client):
    return create_client(create_admin())


def test_new_position_is_open_to_all(admin_client):
    response = admin_client.post("/positions", json={"name": "Host", "defaultRateCents": 1450})

    assert (response.status_code, response.json["isOpenToAll"]) == (201, True)


def test_name_is_unique_without_regard_to_case(admin_client, create_position):
    create_position(name="Host")

    response = admin_client.post("/positions", json={"name": "HOST", "defaultRateCents": 1450})

    assert list(response.json["fields"]) == ["name"]


def test_new_default_rate_leaves_existing_shifts_alone(admin_client, create_position, create_shift):
    position = create_position()
    shift = create_shift(position_id=position.id)

    admin_client.patch(f"/positions/{position.id}", json={"defaultRateCents": 2000})

    assert (position.default_rate_cents, shift.rate_cents) == (2000, 1550)


def test_rate_change_is_audited(admin_client, create_position):
    admin_client.patch(f"/positions/{create_position().id}", json={"defaultRateCents": 2000})

    assert load_all(AuditEntry)[0].changes == [{"field": "defaultRateCents", "old": "1550", "new": "2000"}]


def test_adding_a_member_twice_counts_them_once(admin_client, create_position, create_user):
    position, worker = create_position(members=[]), create_user()

    for _ in range(2):
        admin_client.put(f"/positions/{position.id}/members/{worker.id}")

    assert admin_client.get("/positions").json["items"][0]["memberCount"] == 1


def test_removed_member_leaves_the_members_list(admin_client, create_position, create_user):
    ada, ben = create_user(name="Ada"), create_user(name="Ben")
    position = create_position(members=[ada, ben])

    admin_client.delete(f"/positions/{position.id}/members/{ada.id}")

    members = admin_client.get(f"/positions/{position.id}/workers?membersOnly=true").json["items"]
    assert [member["name"] for member in members] == ["Ben"]


def test_position_with_upcoming_shifts_cannot_be_deleted(admin_client, create_position, create_shift):
    position = create_position()
    create_shift(position_id=position.id)

    assert admin_client.delete(f"/positions/{position.id}").json["code"] == "position_in_use"


def test_deleting_a_position_keeps_its_past_shifts(admin_client, create_position, create_shift, clock):
    position = create_position()
    shift = create_shift(position_id=position.id, start=clock.now - timedelta(days=1))

    admin_client.delete(f"/positions/{position.id}")

    assert (shift.position_id, shift.role) == (None, "Bartender")
