from uuid import uuid4

import pytest


@pytest.fixture
def message_ids(team, post_message):
    """Five messages from Maya, whose texts are 1 to 5."""
    return [post_message(team.maya, team.thread_id, text=str(number)).json["id"] for number in range(1, 6)]


@pytest.fixture
def list_messages(team, create_client):
    return lambda user, **query: create_client(user).get(f"/threads/{team.thread_id}/messages", query_string=query)


@pytest.fixture
def mark_read(team, create_client):
    return lambda user, **body: create_client(user).post(f"/threads/{team.thread_id}/read", json=body)


def list_texts(response):
    return [item["text"] for item in response.json["items"]]


def test_history_pages_backwards_with_each_page_in_stored_order(team, message_ids, list_messages):
    newest = list_messages(team.leo, limit=3)
    older = list_messages(team.leo, limit=3, cursor=newest.json["nextCursor"])

    assert (list_texts(newest), list_texts(older)) == (["3", "4", "5"], ["1", "2"])
    assert older.json["nextCursor"] is None


def test_after_pages_forwards(team, message_ids, list_messages):
    first = list_messages(team.leo, after=message_ids[1], limit=2)
    second = list_messages(team.leo, after=message_ids[1], limit=2, cursor=first.json["nextCursor"])

    assert (list_texts(first), list_texts(second)) == (["3", "4"], ["5"])


def test_after_includes_an_offline_message_with_an_earlier_time(team, message_ids, post_message, list_messages):
    post_message(team.leo, team.thread_id, text="Queued", offline=True, sentAt="2027-02-01T00:00:00Z")

    assert list_texts(list_messages(team.maya, after=message_ids[-1])) == ["Queued"]


def test_after_an_unknown_message_returns_404(team, list_messages):
    assert list_messages(team.leo, after=uuid4()).json["code"] == "message_not_found"


def test_team_thread_starts_empty(team, list_messages):
    assert list_messages(team.leo).json == {"items": [], "nextCursor": None}


def test_non_member_cannot_list(message_ids, create_manager, list_messages):
    assert list_messages(create_manager()).status_code == 404


def test_read_covers_messages_up_to_the_given_one(team, message_ids, mark_read, list_messages):
    mark_read(team.leo, messageId=message_ids[1])

    assert [item["readBy"] for item in list_messages(team.maya).json["items"]] == [[str(team.leo.id)]] * 2 + [[]] * 3


def test_read_count_excludes_the_sender(team, message_ids, mark_read, list_messages):
    for user in (team.maya, team.leo, team.manager):
        mark_read(user)

    assert list_messages(team.maya).json["items"][-1]["readCount"] == 2


def test_read_marker_never_moves_backwards(team, message_ids, mark_read):
    mark_read(team.leo, messageId=message_ids[3])

    assert mark_read(team.leo, messageId=message_ids[0]).json["unreadCount"] == 1


def test_receipt_names_the_newly_read_range(team, message_ids, mark_read, get_frames):
    mark_read(team.leo, messageId=message_ids[1])

    mark_read(team.leo)

    assert get_frames(team.maya, "message.read")[-1]["data"] == {
        "threadId": team.thread_id,
        "userId": str(team.leo.id),
        "messageId": message_ids[-1],
        "sequence": 5,
        "previousSequence": 2,
    }


def test_receipt_goes_only_to_the_reader_and_the_senders(team, message_ids, mark_read, get_frames):
    mark_read(team.leo)

    assert [len(get_frames(user, "message.read")) for user in (team.leo, team.maya, team.manager)] == [1, 1, 0]


def test_reading_a_thread_clears_its_notification(team, message_ids, mark_read, get_notifications):
    mark_read(team.leo)

    assert get_notifications(team.leo)[0].read_at is not None


def test_reading_an_empty_thread_succeeds(team, mark_read):
    assert mark_read(team.leo).json["unreadCount"] == 0
