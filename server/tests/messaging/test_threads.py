from functools import partial

import pytest

from crewpin.scheduling.enums import ShiftStatus
from crewpin.users.models import UserStatus
from tests.support.concurrency import run_concurrently
from tests.support.database import save


@pytest.fixture
def list_titles(create_client):
    def list_for(user, **query):
        return [item["title"] for item in create_client(user).get("/threads", query_string=query).json["items"]]

    return list_for


def test_team_thread_has_the_assigned_staff_and_the_managers(team, create_client, create_shift):
    create_shift(event=team.event)

    thread = create_client(team.maya).get(f"/threads/{team.thread_id}").json

    assert (thread["type"], thread["eventId"], thread["memberCount"]) == ("event", team.thread_id, 3)
    assert set(thread["memberIds"]) == {str(user.id) for user in (team.manager, team.maya, team.leo)}


def test_members_are_listed_managers_first_across_pages(team, create_client):
    get_members = partial(create_client(team.maya).get, f"/threads/{team.thread_id}/members")

    first = get_members(query_string={"limit": 1}).json
    second = get_members(query_string={"cursor": first["nextCursor"]}).json

    assert [item["name"] for item in first["items"] + second["items"]] == ["Sam Ward", "Leo Okafor", "Maya Rossi"]


def test_cancelled_shift_ends_membership(team, create_client, post_message, get_frames):
    team.leo_shift.status = ShiftStatus.CANCELLED
    save(team.leo_shift)

    post_message(team.maya, team.thread_id)

    assert create_client(team.leo).get(f"/threads/{team.thread_id}").status_code == 404
    assert get_frames(team.leo) == []


def test_deactivated_user_is_not_a_member(team, create_client):
    team.leo.status = UserStatus.DEACTIVATED
    save(team.leo)

    assert create_client(team.maya).get(f"/threads/{team.thread_id}").json["memberCount"] == 2


def test_clients_user_is_not_in_the_team_thread(team, create_client_user, create_client):
    client_user = create_client_user(org_id=team.event.org_id)

    assert create_client(client_user).get(f"/threads/{team.thread_id}/messages").status_code == 404


def test_direct_thread_is_shared_by_both_directions(team, post_direct_thread):
    from_maya, from_leo = post_direct_thread(team.maya, team.leo).json, post_direct_thread(team.leo, team.maya).json

    assert from_maya["id"] == from_leo["id"]
    assert (from_maya["title"], from_leo["title"]) == ("Leo Okafor", "Maya Rossi")


def test_concurrent_requests_create_one_direct_thread(team, create_client):
    body = {"type": "direct", "memberIds": [str(team.maya.id), str(team.leo.id)]}

    responses = run_concurrently(
        *[partial(create_client(user).post, "/threads", json=body) for user in (team.maya, team.leo)]
    )

    assert len({response.json["id"] for response in responses}) == 1


def test_thread_with_oneself_is_refused(team, post_direct_thread):
    assert post_direct_thread(team.maya, team.maya).json["fields"] == {"memberIds": "Choose one other person."}


def test_third_person_cannot_open_a_direct_thread(team, post_direct_thread, create_client):
    thread_id = post_direct_thread(team.maya, team.leo).json["id"]

    assert create_client(team.manager).get(f"/threads/{thread_id}/messages").status_code == 404


def test_list_pages_by_latest_message_with_empty_team_threads_last(
    team, clock, create_client, post_direct_thread, post_message
):
    with_leo = post_direct_thread(team.maya, team.leo).json["id"]
    clock.advance(seconds=1)
    post_direct_thread(team.maya, team.manager)
    clock.advance(seconds=1)
    post_message(team.leo, with_leo)
    client = create_client(team.maya)

    first = client.get("/threads?limit=1").json
    second = client.get("/threads", query_string={"cursor": first["nextCursor"]}).json

    assert [item["title"] for item in first["items"] + second["items"]] == ["Leo Okafor", "Sam Ward", "Winter Gala"]


def test_direct_thread_without_messages_is_listed_only_for_the_user_who_opened_it(
    team, post_direct_thread, list_titles
):
    post_direct_thread(team.maya, team.leo)

    assert list_titles(team.maya) == ["Leo Okafor", "Winter Gala"]
    assert list_titles(team.leo) == ["Winter Gala"]


def test_first_message_lists_a_direct_thread_for_its_recipient(team, post_direct_thread, post_message, list_titles):
    post_message(team.maya, post_direct_thread(team.maya, team.leo).json["id"])

    assert list_titles(team.leo) == ["Maya Rossi", "Winter Gala"]


def test_ended_event_without_messages_is_not_listed(team, clock, list_titles):
    clock.move_to(team.event.end)

    assert list_titles(team.maya) == []


def test_ended_event_with_messages_stays_listed(team, clock, post_message, list_titles):
    post_message(team.leo, team.thread_id)
    clock.advance(days=30)

    assert list_titles(team.maya) == ["Winter Gala"]


def test_search_matches_titles_ignoring_case(team, post_direct_thread, list_titles):
    post_direct_thread(team.maya, team.leo)

    assert list_titles(team.maya, q="OKAF") == ["Leo Okafor"]


def test_list_shows_the_last_message(team, post_message, create_client):
    post_message(team.manager, team.thread_id, text="First")
    post_message(team.leo, team.thread_id, text="Last")

    preview = create_client(team.maya).get("/threads").json["items"][0]["lastMessage"]

    assert (preview["senderName"], preview["text"]) == ("Leo Okafor", "Last")


def test_unread_count_sums_all_threads_without_own_messages(team, post_direct_thread, post_message, create_client):
    post_message(team.leo, post_direct_thread(team.leo, team.maya).json["id"])
    post_message(team.leo, team.thread_id)
    post_message(team.maya, team.thread_id)

    assert create_client(team.maya).get("/threads/unread-count").json == {"unreadCount": 2}


def test_list_query_count_does_not_depend_on_its_length(
    team, post_direct_thread, post_message, list_titles, record_queries
):
    with record_queries() as short_list_statements:
        list_titles(team.maya)
    for peer in (team.leo, team.manager):
        post_message(peer, post_direct_thread(peer, team.maya).json["id"])

    with record_queries() as long_list_statements:
        list_titles(team.maya)

    assert len(long_list_statements) == len(short_list_statements)
