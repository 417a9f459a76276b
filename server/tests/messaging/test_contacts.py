import pytest
from sqlalchemy import delete

from crewpin.core.database import db
from crewpin.scheduling.models import EventManager


@pytest.fixture
def list_names(create_client):
    def list_for(user, **query):
        return [item["name"] for item in create_client(user).get("/contacts", query_string=query).json["items"]]

    return list_for


@pytest.fixture
def erin(team, create_client_user):
    """A user of the client whose event the team works."""
    return create_client_user(name="Erin Walsh", org_id=team.event.org_id)


def test_staff_see_their_teams_and_the_admins(team, erin, create_admin, create_user, create_manager, list_names):
    create_admin(name="Alex Morgan")
    create_user()
    create_manager()

    assert list_names(team.maya) == ["Alex Morgan", "Leo Okafor", "Sam Ward"]


def test_manager_sees_all_staff_and_only_their_own_clients(team, erin, create_user, create_client_user, list_names):
    create_user(name="Unbooked Person")
    create_client_user()

    assert list_names(team.manager) == ["Erin Walsh", "Leo Okafor", "Maya Rossi", "Unbooked Person"]


def test_clients_user_sees_only_their_events_managers(erin, create_admin, create_manager, create_event, list_names):
    create_admin()
    create_event(managers=[create_manager()])

    assert list_names(erin) == ["Sam Ward"]


def test_user_who_cannot_message_is_not_a_contact(team, create_user, list_names):
    create_user(name="No Messages", permissions=[])

    assert "No Messages" not in list_names(team.manager)


def test_search_filters_by_name(team, list_names):
    assert list_names(team.manager, q="ros") == ["Maya Rossi"]


def test_thread_with_someone_who_is_not_a_contact_is_refused(team, erin, post_direct_thread):
    response = post_direct_thread(erin, team.maya)

    assert (response.status_code, response.json["code"]) == (404, "contact_not_found")


def test_clients_user_can_write_to_a_current_manager(team, erin, post_direct_thread, post_message):
    assert post_message(erin, post_direct_thread(erin, team.manager).json["id"]).status_code == 201


def test_clients_user_cannot_write_to_a_former_manager(team, erin, post_direct_thread, post_message):
    thread_id = post_direct_thread(erin, team.manager).json["id"]
    db.session.execute(delete(EventManager))
    db.session.commit()

    assert post_message(erin, thread_id).json["code"] == "recipient_unavailable"
