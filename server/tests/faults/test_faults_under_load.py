"""Each test causes one fault while a crew clocks in, travels, chats and clocks out. Run with `pytest -m faults`."""

from collections import Counter
from contextlib import ExitStack, contextmanager

import pytest
from sqlalchemy import func, select

from crewpin.attendance.models import ClockEvent
from crewpin.core.database import db
from crewpin.core.outbox import OutboxMessage
from crewpin.core.outbox_delivery import THREAD_COUNTS
from crewpin.messaging.models import Message
from crewpin.timesheets.models import Timesheet
from crewpin.tracking.models import TravelPoint
from dev.processes import run_job_process
from tests.factories.scheduling import SHIFT_LEAD
from tests.faults.load import RECOVERY_TIMEOUT_S, THREAD_COUNT, Load, Write
from tests.support.database import count_rows, load_all
from tests.support.waiting import wait_until

pytestmark = pytest.mark.faults

CREW_SIZE = 120
POINTS_PER_WORKER = 20
# A delivery is repeated when its sender stops after sending it and before committing.
SENDER_COUNT = sum(THREAD_COUNTS.values())


@pytest.fixture
def crew(live_server, create_user, enrol_face):
    return [enrol_face(create_user(phone=f"+1212555{index:04}")) for index in range(CREW_SIZE)]


@pytest.fixture
def event(crew, manager, create_event):
    return create_event(managers=[manager])


@pytest.fixture
def queues(
    crew, event, manager, create_client, create_shift, register_push_token, build_clock_body, build_point, build_message
):
    """Each worker's writes, and the manager's reply. They cause one mail, one SMS and one push per worker."""
    manager_client = create_client(manager)

    def build_queue(worker):
        token = register_push_token(worker, token=str(worker.id)).token
        shift = create_shift(event=event, user=worker, on_the_way_at=event.start - SHIFT_LEAD)
        points = [build_point(offset_s) for offset_s in range(POINTS_PER_WORKER)]
        thread = manager_client.post("/threads", json={"type": "direct", "memberIds": [str(worker.id)]}).json
        return [
            Write("/auth/codes", token, {"phone": worker.phone}),
            Write("/auth/reset", token, {"email": worker.email}),
            Write("/clock-events", token, build_clock_body(shift, "in")),
            Write("/travel-points", token, {"shiftId": str(shift.id), "points": points}),
            Write(f"/threads/{thread['id']}/messages", token, build_message()),
            Write(f"/threads/{thread['id']}/messages", manager_client.token, build_message()),
            Write("/clock-events", token, build_clock_body(shift, "out")),
        ]

    return [build_queue(worker) for worker in crew]


@pytest.fixture
def start_job_process(config, app):
    with ExitStack() as stack:
        yield lambda: stack.enter_context(run_job_process(config))


@pytest.fixture
def load(live_server):
    return Load(live_server.url)


@pytest.fixture
def run_load(load, queues, receivers):
    """The block starts once deliveries flow and a quarter of the writes are acknowledged."""
    write_count = sum(map(len, queues))

    @contextmanager
    def run():
        # The first delivery shows that the job process has started.
        load.send_queue(queues[0][:1])
        wait_until(receivers.list_recipients)
        db.session.commit()
        with load.run_in_background([queues[0][1:], *queues[1:]]):
            wait_until(lambda: len(load.acknowledged_writes) >= write_count / 4)
            assert len(load.acknowledged_writes) < write_count / 2
            yield

    return run


@pytest.fixture
def assert_recovered(crew, event, load, receivers, open_socket, manager, post_message):
    def list_acknowledged_ids(path_suffix):
        return sorted(write.body["id"] for write in load.acknowledged_writes if write.path.endswith(path_suffix))

    def assert_writes_are_stored_once():
        assert sorted(str(row.id) for row in load_all(ClockEvent)) == list_acknowledged_ids("/clock-events")
        assert sorted(str(row.id) for row in load_all(Message)) == list_acknowledged_ids("/messages")
        assert sorted(row.sequence for row in load_all(Message)) == [1] * CREW_SIZE + [2] * CREW_SIZE
        assert (count_rows(Timesheet), count_rows(TravelPoint)) == (CREW_SIZE, CREW_SIZE * POINTS_PER_WORKER)

    def assert_everything_is_delivered(max_repeat_count):
        wait_until(lambda: count_rows(OutboxMessage) == 0, timeout_s=RECOVERY_TIMEOUT_S)
        delivery_counts = Counter(receivers.list_recipients())
        assert set(delivery_counts) == {value for user in crew for value in (user.email, user.phone, str(user.id))}
        assert delivery_counts.total() - len(delivery_counts) <= max_repeat_count

    def assert_chat_is_live():
        first_socket = open_socket(manager)
        sockets = [first_socket, open_socket(manager, apart_from=first_socket)]
        post_message(crew[0], event.id, text="Still here")
        assert [socket.receive_data("message.new")["text"] for socket in sockets] == ["Still here"] * 2

    def assert_all(*, max_repeated_delivery_count):
        assert_writes_are_stored_once()
        assert_everything_is_delivered(max_repeated_delivery_count)
        assert_chat_is_live()

    return assert_all


def test_killed_worker(start_job_process, run_load, load, live_server, assert_recovered):
    start_job_process()

    with run_load():
        max(live_server.list_workers(), key=lambda worker: len(worker.net_connections("tcp"))).kill()

    assert load.failed_attempts
    # A reset request whose response was lost is sent again, and mails a second link.
    assert_recovered(max_repeated_delivery_count=THREAD_COUNT)


def test_killed_job_process(start_job_process, run_load, load, assert_recovered):
    job_process = start_job_process()

    with run_load():
        job_process.kill()
        # In production the service manager does this.
        start_job_process()

    assert not load.failed_attempts
    assert_recovered(max_repeated_delivery_count=SENDER_COUNT)


def test_crashed_database(start_job_process, run_load, load, cluster, open_socket, manager, assert_recovered):
    start_job_process()
    # With the default queue, the client stops reading and answering pings after 16 unread frames.
    socket = open_socket(manager, max_queue=None)

    with run_load():
        db.engine.dispose()
        cluster.crash()
        wait_until(lambda: len(load.failed_attempts) > 10 * THREAD_COUNT)
        cluster.start()

    assert socket.receive_data("resync") == {}
    assert_recovered(max_repeated_delivery_count=SENDER_COUNT + THREAD_COUNT)


def test_smtp_and_relays_down(start_job_process, run_load, load, receivers, assert_recovered):
    start_job_process()

    with run_load():
        receivers.stop()
    wait_until(lambda: db.session.scalar(select(func.max(OutboxMessage.attempt_count))) >= 2)
    receivers.start()

    assert not load.failed_attempts
    assert_recovered(max_repeated_delivery_count=SENDER_COUNT)
