from datetime import timedelta
from functools import partial

import pytest

from crewpin.core.database import db
from crewpin.messaging.models import Message
from crewpin.messaging.service import erase_messages
from crewpin.users.models import UserStatus
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, save


def test_message_reaches_every_member_and_its_sender(team, post_message, get_frames):
    response = post_message(team.maya, team.thread_id)

    assert response.status_code == 201
    for member in (team.manager, team.maya, team.leo):
        assert get_frames(member, "message.new") == [{"type": "message.new", "data": response.json}]


def test_non_member_gets_no_frame(team, create_admin, post_message, get_frames):
    admin = create_admin()

    post_message(team.maya, team.thread_id)

    assert get_frames(admin) == []


def test_non_member_cannot_send(team, create_user, post_message):
    response = post_message(create_user(), team.thread_id)

    assert (response.status_code, response.json["code"]) == (404, "thread_not_found")


def test_recipients_get_a_push_and_the_sender_does_not(team, register_push_token, post_message, deliver_outbox):
    register_push_token(team.maya, "maya")
    register_push_token(team.leo, "leo")

    post_message(team.maya, team.thread_id, text="At the gate")

    assert [(push.to, push.title, push.text) for push in deliver_outbox()] == [
        ("leo", "Winter Gala", "Maya Rossi: At the gate")
    ]


def test_each_message_alerts_but_a_thread_has_one_inbox_row(team, post_message, get_frames, get_notifications):
    post_message(team.maya, team.thread_id, text="One")
    post_message(team.maya, team.thread_id, text="Two")

    assert len(get_frames(team.leo, "notification.new")) == 2
    assert [row.body for row in get_notifications(team.leo)] == ["Maya Rossi: Two"]


def test_repeated_id_returns_the_stored_message_and_delivers_nothing(team, post_message, get_frames):
    first = post_message(team.maya, team.thread_id)

    second = post_message(team.maya, team.thread_id, id=first.json["id"], text="Changed")

    assert (second.status_code, second.json) == (200, first.json)
    assert len(get_frames(team.leo, "message.new")) == 1


def test_id_of_another_users_message_is_refused(team, post_message):
    message_id = post_message(team.maya, team.thread_id).json["id"]

    response = post_message(team.leo, team.thread_id, id=message_id)

    assert (response.status_code, response.json["code"]) == (409, "message_id_in_use")


def test_concurrent_retries_store_one_message(team, create_client, build_message):
    path, body = f"/threads/{team.thread_id}/messages", build_message()

    responses = run_concurrently(*[partial(create_client(team.maya).post, path, json=body) for _ in range(6)])

    assert sorted(response.status_code for response in responses) == [200] * 5 + [201]
    assert count_rows(Message) == 1


def test_concurrent_messages_are_published_in_sequence_order(team, create_client, build_message, get_frames):
    path = f"/threads/{team.thread_id}/messages"

    run_concurrently(*[partial(create_client(team.maya).post, path, json=build_message()) for _ in range(8)])

    assert [frame["data"]["sequence"] for frame in get_frames(team.leo, "message.new")] == list(range(1, 9))


@pytest.mark.parametrize(
    ("text", "status"),
    [("😀" * 2000, 201), ("x" * 2001, 422), ("  ", 422), ("a\0", 422)],
    ids=["2000", "2001", "blank", "nul"],
)
def test_text_is_validated(team, post_message, text, status):
    assert post_message(team.maya, team.thread_id, text=text).status_code == status


@pytest.mark.parametrize(
    ("offline", "device_offset_min", "stored_offset_min"), [(True, -90, -90), (True, 90, 0), (False, -90, 0)]
)
def test_only_an_offline_message_keeps_a_past_device_time(
    team, post_message, clock, offline, device_offset_min, stored_offset_min
):
    sent_at = clock.now + timedelta(minutes=device_offset_min)

    message = post_message(team.maya, team.thread_id, sentAt=sent_at.isoformat(), offline=offline).json

    assert message["sentAt"] == (clock.now + timedelta(minutes=stored_offset_min)).isoformat()
    assert message["offline"] is offline


def test_message_says_whether_its_sender_manages_the_event(team, post_message):
    messages = [post_message(user, team.thread_id).json for user in (team.manager, team.maya)]

    assert [message["isFromManager"] for message in messages] == [True, False]


def test_message_to_a_deactivated_user_is_refused(team, post_direct_thread, post_message):
    thread_id = post_direct_thread(team.maya, team.leo).json["id"]
    team.leo.status = UserStatus.DEACTIVATED
    save(team.leo)

    assert post_message(team.maya, thread_id).json["code"] == "recipient_unavailable"


def test_query_count_does_not_depend_on_team_size(team, create_user, create_shift, post_message, record_queries):
    post_message(team.maya, team.thread_id)
    with record_queries() as small_team_statements:
        post_message(team.maya, team.thread_id)
    for _ in range(5):
        create_shift(event=team.event, user=create_user())

    with record_queries() as large_team_statements:
        post_message(team.maya, team.thread_id)

    assert len(large_team_statements) == len(small_team_statements)


def test_erase_removes_the_users_text_from_threads_and_inboxes(team, create_client, post_message, get_notifications):
    post_message(team.leo, team.thread_id, text="Kept")
    post_message(team.maya, team.thread_id, text="My address is 1 High Street")

    erase_messages(team.maya.id)
    db.session.commit()

    items = create_client(team.leo).get(f"/threads/{team.thread_id}/messages").json["items"]
    assert [item["text"] for item in items] == ["Kept", "Message deleted"]
    assert get_notifications(team.manager) == []
