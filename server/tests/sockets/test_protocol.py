import json

import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from crewpin.core.database import db
from crewpin.core.realtime import AddressedFrame, publish_frames
from crewpin.sockets.connection import MAX_QUEUED_FRAME_COUNT
from crewpin.sockets.frames import MAX_FRAME_BYTES

pytestmark = pytest.mark.usefixtures("live_server")


def build_ping(byte_count):
    return json.dumps({"type": "ping"}).ljust(byte_count)


def test_session_token_is_not_a_ticket(live_server, create_user, create_client):
    with pytest.raises(InvalidStatus, match="401"):
        connect(f"{live_server.socket_url}?token={create_client(create_user()).token}", proxy=None)


def test_ticket_of_an_ended_session_is_refused(live_server, create_user, create_client):
    client = create_client(create_user())
    ticket = client.post("/auth/socket-tickets").json["token"]
    client.post("/auth/logout")

    with pytest.raises(InvalidStatus, match="401"):
        connect(f"{live_server.socket_url}?token={ticket}", proxy=None)


def test_compression_is_declined(create_user, open_socket):
    socket = open_socket(create_user(), compression="deflate")

    assert "Sec-WebSocket-Extensions" not in socket.connection.response.headers


@pytest.mark.parametrize(
    "payload", ["{", "[]", "null", b"\xff", '{"type": "nope"}', '{"type": "resync"}', '{"type": "ping", "data": 1}']
)
def test_malformed_frame_gets_an_error_and_the_socket_stays_open(create_user, open_socket, payload):
    socket = open_socket(create_user())

    socket.connection.send(payload)
    socket.send_frame("ping")

    assert socket.receive_frame()["data"]["code"] == "invalid_frame"
    assert socket.receive_frame() == {"type": "pong", "data": {}}


@pytest.mark.parametrize(("byte_count", "frame_type"), [(MAX_FRAME_BYTES, "pong"), (MAX_FRAME_BYTES + 1, "error")])
def test_frame_size_limit(create_user, open_socket, byte_count, frame_type):
    socket = open_socket(create_user())

    socket.connection.send(build_ping(byte_count))

    assert socket.receive_frame()["type"] == frame_type


def test_frame_over_one_mebibyte_closes_the_socket(create_user, open_socket):
    socket = open_socket(create_user())

    socket.connection.send(build_ping(1024 * 1024 + 1))

    socket.drain_until_closed()
    assert socket.connection.close_code == 1009


def test_invalid_message_gets_an_error_with_its_id(team, open_socket, build_message):
    socket, message = open_socket(team.maya), build_message(text="x" * 2001)

    socket.send_frame("message.send", threadId=team.thread_id, **message)

    error = socket.receive_data("error")
    assert (error["id"], error["status"], list(error["fields"])) == (message["id"], 422, ["text"])


def test_non_member_gets_a_404_error_frame(team, create_user, open_socket, build_message):
    socket = open_socket(create_user())

    socket.send_frame("message.send", threadId=team.thread_id, **build_message())

    assert socket.receive_data("error")["status"] == 404


def test_user_without_the_permission_gets_a_403_error_frame(team, create_user, open_socket, build_message):
    socket = open_socket(create_user(permissions=[]))

    socket.send_frame("message.send", threadId=team.thread_id, **build_message())

    assert socket.receive_data("error")["status"] == 403


def test_repeated_send_is_acknowledged_with_the_stored_message(team, open_socket, build_message):
    socket, message = open_socket(team.maya), build_message()

    for _ in range(2):
        socket.send_frame("message.send", threadId=team.thread_id, **message)

    assert [socket.receive_data("message.new")["sequence"] for _ in range(2)] == [1, 1]


def test_open_sockets_hold_no_database_connection(config, create_user, open_socket, build_message, team):
    sockets = [open_socket(team.maya) for _ in range(2 * config.database_pool_size + 1)]

    sockets[0].send_frame("message.send", threadId=team.thread_id, **build_message(text="Still served"))

    assert {socket.receive_data("message.new")["text"] for socket in sockets} == {"Still served"}


def test_reader_that_falls_too_far_behind_is_disconnected(create_user, open_socket):
    user = create_user()
    socket = open_socket(user, max_queue=1)
    frame_count = 3 * MAX_QUEUED_FRAME_COUNT

    publish_frames([AddressedFrame([user.id], build_ping(10_000))] * frame_count)
    db.session.commit()

    assert len(socket.drain_until_closed()) < frame_count
