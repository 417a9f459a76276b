"""A manager's role or organization can change while they are still appointed to an event."""

import pytest

from crewpin.core.database import db


@pytest.fixture
def change_manager(staffed, admin_client):
    def change(**values):
        body = {name: str(value) for name, value in values.items()}
        assert admin_client.patch(f"/users/{staffed.manager.id}", json=body).status_code == 200

    return change


def test_manager_who_moves_to_a_client_leaves_their_events(staffed, change_manager, create_organization, admin_client):
    change_manager(orgId=create_organization().id)

    assert admin_client.get(f"/events/{staffed.event.id}").json["managers"] == []


def test_clients_user_with_an_old_appointment_is_not_told_about_another_clients_event(
    staffed, create_organization, clock_in, get_notifications
):
    staffed.manager.org_id = create_organization().id
    db.session.commit()

    clock_in(staffed.worker_client, staffed.shift, descriptor=None)

    assert get_notifications(staffed.manager) == []


def test_pending_clock_in_goes_to_an_admin_when_the_manager_was_demoted(
    staffed, change_manager, roles, admin, clock_in, get_notifications
):
    change_manager(roleId=roles["Staff"].id)

    clock_in(staffed.worker_client, staffed.shift, descriptor=None)

    assert (len(get_notifications(staffed.manager)), len(get_notifications(admin))) == (0, 1)


def test_event_with_a_demoted_manager_can_be_duplicated(staffed, change_manager, roles, admin_client):
    change_manager(roleId=roles["Staff"].id)

    response = admin_client.post(f"/events/{staffed.event.id}/duplicate", json={"date": "2027-04-01"})

    assert (response.status_code, response.json["managers"]) == (201, [])
