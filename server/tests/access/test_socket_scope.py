"""Event scope over real sockets, on two gunicorn workers."""

import pytest

from crewpin.core.database import db
from crewpin.core.deferred import get_deferred_calls
from crewpin.core.realtime import publish_data_changed

pytestmark = pytest.mark.usefixtures("live_server")

END_TAG = "EndOfTest"


@pytest.fixture
def drain_frames():
    """Return the frames that user's socket has received. Frames arrive in commit order, so END_TAG comes last."""

    def drain(socket, user):
        get_deferred_calls().run_pending()
        publish_data_changed([user.id], [END_TAG])
        db.session.commit()
        frames = []
        while (frame := socket.receive_frame())["data"].get("tags") != [END_TAG]:
            # A worker sends resync to all of its sockets when it starts to listen.
            if frame["type"] != "resync":
                frames.append(frame)
        return frames

    return drain


@pytest.fixture
def work_shift(staffed, clock_in, clock_out, build_point, build_message):
    """Cause each kind of live update of the staffed event."""

    def work():
        worker, manager, event_id = staffed.worker_client, staffed.manager_client, str(staffed.event.id)
        clock_event_id = clock_in(worker, staffed.shift, descriptor=None).json["id"]
        responses = [
            manager.post(f"/clock-events/{clock_event_id}/confirm"),
            worker.post("/travel-points", json={"shiftId": str(staffed.shift.id), "points": [build_point()]}),
            worker.post(f"/threads/{event_id}/messages", json=build_message()),
            manager.post(f"/threads/{event_id}/read", json={}),
            manager.post("/incidents", json={"eventId": event_id, "severity": "high", "description": "Broken glass"}),
            clock_out(worker, staffed.shift),
        ]
        assert all(response.status_code < 300 for response in responses)

    return work


def test_outsiders_receive_no_frame_of_the_event(outsiders, open_socket, work_shift, drain_frames):
    sockets = {name: open_socket(user) for name, user in outsiders.items()}

    work_shift()

    frames = {name: drain_frames(sockets[name], user) for name, user in outsiders.items()}
    assert frames == {name: [] for name in outsiders}


def test_manager_receives_the_frames_of_the_event(staffed, open_socket, work_shift, drain_frames):
    socket = open_socket(staffed.manager)

    work_shift()

    frame_types = {frame["type"] for frame in drain_frames(socket, staffed.manager)}
    assert frame_types >= {"data.changed", "message.new", "notification.new"}


def test_own_client_receives_roster_changes_and_no_team_message(
    staffed, create_client_user, open_socket, work_shift, drain_frames
):
    client_user = create_client_user(org_id=staffed.event.org_id)
    socket = open_socket(client_user)

    work_shift()

    frames = drain_frames(socket, client_user)
    assert any("Roster" in frame["data"].get("tags", []) for frame in frames)
    assert [frame for frame in frames if frame["type"].startswith("message.")] == []


def test_open_socket_stops_receiving_when_its_manager_is_removed(
    staffed, admin_client, open_socket, clock_in, drain_frames
):
    socket = open_socket(staffed.manager)
    admin_client.patch(f"/events/{staffed.event.id}", json={"managerIds": []})
    drain_frames(socket, staffed.manager)

    clock_in(staffed.worker_client, staffed.shift, descriptor=None)

    assert drain_frames(socket, staffed.manager) == []


def test_outsiders_cannot_send_to_the_team_thread(staffed, outsiders, open_socket, build_message):
    sockets = [open_socket(user) for user in outsiders.values()]

    for socket in sockets:
        socket.send_frame("message.send", threadId=str(staffed.event.id), **build_message())

    assert {socket.receive_data("error")["status"] for socket in sockets} == {404}
