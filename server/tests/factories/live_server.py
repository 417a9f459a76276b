"""Two real gunicorn workers on the test database."""

from contextlib import ExitStack

import psutil
import pytest
import requests
from websockets.sync.client import connect

from crewpin.core.dependencies import read_system_clock
from dev.processes import run_gunicorn
from tests.support.sockets import AppSocket
from tests.support.waiting import TIMEOUT_S, wait_until


@pytest.fixture(scope="module")
def gunicorn_server(config, migrated_app):
    with run_gunicorn(config) as server:
        yield server


@pytest.fixture
def live_server(gunicorn_server, clock):
    """The workers use the system clock, so this moves the test clock to it. Request it before creating rows."""
    clock.move_to(read_system_clock())
    return gunicorn_server


@pytest.fixture
def open_socket(live_server, create_client):
    """Open a socket for a new session of user. With apart_from, it is on another worker than that socket."""
    with ExitStack() as stack:

        def connect_client(client, excluded_worker, options):
            # A worker issues the ticket: by the test clock, which stands still, it could already have expired.
            headers = {"Authorization": f"Bearer {client.token}"}
            response = requests.post(f"{live_server.url}/auth/socket-tickets", headers=headers, timeout=TIMEOUT_S)
            ticket = response.json()["token"]
            url = f"{live_server.socket_url}?token={ticket}"
            connection = stack.enter_context(
                connect(url, proxy=None, open_timeout=TIMEOUT_S, close_timeout=1, **options)
            )
            worker = _find_worker(live_server, client_port=connection.local_address[1])
            if worker == excluded_worker:
                connection.close()
                return None
            return AppSocket(connection, worker=worker, client=client)

        def open_for(user, *, apart_from=None, **options):
            client = create_client(user)
            return wait_until(lambda: connect_client(client, apart_from and apart_from.worker, options))

        yield open_for


def _find_worker(server, *, client_port):
    return next(
        worker
        for worker in server.list_workers()
        if worker.status() != psutil.STATUS_ZOMBIE
        and any(each.raddr and each.raddr.port == client_port for each in worker.net_connections("tcp"))
    )
