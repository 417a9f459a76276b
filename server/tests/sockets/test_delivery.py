"""Delivery between two real gunicorn workers, and its recovery from faults."""

import pytest
from sqlalchemy import text

from crewpin.core.database import db
from crewpin.core.realtime import publish_data_changed
from crewpin.users.models import UserSession
from tests.support.database import save
from tests.support.waiting import wait_until

pytestmark = pytest.mark.usefixtures("live_server")


@pytest.fixture
def send_texts(team, build_message):
    """Send each text to the team thread, and wait until the server has stored it."""

    def send(socket, *texts):
        for each in texts:
            socket.send_frame("message.send", threadId=team.thread_id, **build_message(text=each))
            socket.receive_data("message.new")

    return send


@pytest.fixture
def resync_texts(team):
    def resync(socket, *, after):
        response = socket.client.get(f"/threads/{team.thread_id}/messages", query_string={"after": after["id"]})
        return [item["text"] for item in response.json["items"]]

    return resync


def drop_listen_connections():
    db.session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = 'crewpin-realtime'"
        )
    )


def test_message_larger_than_a_notify_payload_reaches_another_worker(team, open_socket, send_texts):
    maya = open_socket(team.maya)
    leo = open_socket(team.leo, apart_from=maya)

    send_texts(maya, "😀" * 2000)

    assert leo.receive_data("message.new")["text"] == "😀" * 2000


def test_read_receipt_reaches_the_sender_on_another_worker(team, open_socket, send_texts):
    maya = open_socket(team.maya)
    leo = open_socket(team.leo, apart_from=maya)
    send_texts(maya, "Hello")

    leo.send_frame("message.read", threadId=team.thread_id)

    assert maya.receive_data("message.read")["userId"] == str(team.leo.id)


def test_concurrent_senders_on_two_workers_produce_one_order(team, open_socket, build_message):
    maya = open_socket(team.maya)
    leo = open_socket(team.leo, apart_from=maya)

    for _ in range(20):
        for socket in (maya, leo):
            socket.send_frame("message.send", threadId=team.thread_id, **build_message())

    for socket in (maya, leo):
        assert [socket.receive_data("message.new")["sequence"] for _ in range(40)] == list(range(1, 41))


def test_socket_receives_only_its_users_frames(team, create_user, open_socket, send_texts):
    outsider = create_user()
    socket = open_socket(outsider)
    send_texts(open_socket(team.maya), "Private")

    publish_data_changed([outsider.id], ["Shifts"])
    db.session.commit()

    assert socket.receive_frame() == {"type": "data.changed", "data": {"tags": ["Shifts"]}}


def test_reconnect_loses_and_repeats_nothing(team, open_socket, send_texts, resync_texts):
    maya, leo = open_socket(team.maya), open_socket(team.leo)
    send_texts(maya, "1")
    last_received = leo.receive_data("message.new")
    leo.connection.close()
    send_texts(maya, "2", "3")

    leo = open_socket(team.leo)

    assert resync_texts(leo, after=last_received) == ["2", "3"]


def test_killed_worker_loses_and_repeats_nothing(team, open_socket, send_texts, resync_texts, build_message):
    leo = open_socket(team.leo)
    maya = open_socket(team.maya, apart_from=leo)
    send_texts(maya, "1")
    last_received = leo.receive_data("message.new")
    unacknowledged = [build_message(text=str(number)) for number in range(2, 12)]
    for message in unacknowledged:
        maya.send_frame("message.send", threadId=team.thread_id, **message)

    maya.worker.kill()
    maya.drain_until_closed()
    maya = open_socket(team.maya, apart_from=leo)
    for message in unacknowledged:
        maya.send_frame("message.send", threadId=team.thread_id, **message)

    expected_texts = [message["text"] for message in unacknowledged]
    assert [leo.receive_data("message.new")["text"] for _ in unacknowledged] == expected_texts
    assert resync_texts(leo, after=last_received) == expected_texts


def test_stopping_worker_asks_its_sockets_to_reconnect(create_user, open_socket):
    socket = open_socket(create_user())

    socket.worker.terminate()

    socket.drain_until_closed()
    assert socket.connection.close_code == 1012
    wait_until(lambda: not socket.worker.is_running())


def test_dropped_listen_connection_causes_a_resync(team, open_socket, post_message, resync_texts):
    leo = open_socket(team.leo)
    post_message(team.maya, team.thread_id, text="1")
    last_received = leo.receive_data("message.new")

    drop_listen_connections()
    post_message(team.maya, team.thread_id, text="2")

    leo.receive_data("resync")
    assert resync_texts(leo, after=last_received) == ["2"]


def test_delivery_resumes_after_a_dropped_listen_connection(team, open_socket, post_message):
    leo = open_socket(team.leo)
    drop_listen_connections()
    leo.receive_data("resync")

    post_message(team.maya, team.thread_id, text="Back")

    assert leo.receive_data("message.new")["text"] == "Back"


def test_session_that_ends_unannounced_is_closed_when_listen_reconnects(create_user, open_socket, clock):
    socket = open_socket(create_user())
    session = db.session.get(UserSession, socket.client.session_id)
    session.revoked_at = clock.now
    save(session)

    drop_listen_connections()

    socket.drain_until_closed()
    assert socket.connection.close_code == 4401


def test_sign_out_closes_only_that_sessions_socket(create_user, open_socket):
    user = create_user()
    signed_out, other_phone = open_socket(user), open_socket(user)

    signed_out.client.post("/auth/logout")

    signed_out.drain_until_closed()
    assert signed_out.connection.close_code == 4401
    other_phone.send_frame("ping")
    assert other_phone.receive_data("pong") == {}
