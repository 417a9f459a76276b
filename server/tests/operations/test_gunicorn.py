"""The production entry point under gunicorn.conf.py."""

import json
import socket

import pytest
import requests

from dev.processes import run_gunicorn
from tests.support.waiting import TIMEOUT_S, wait_until


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def server(app, config, log_path):
    with log_path.open("wb") as log_file, run_gunicorn(config, log_file=log_file) as running_server:
        yield running_server


def test_request_in_flight_completes_after_sigterm(server, log_path):
    body = json.dumps({"screen": "Home", "message": "TypeError", "appVersion": "1.0.0"}).encode()
    head = (
        "POST /errors HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n"
        f"Content-Length: {len(body)}\r\nExpect: 100-continue\r\n\r\n"
    )
    with socket.create_connection(("127.0.0.1", server.port), timeout=TIMEOUT_S) as connection:
        reader = connection.makefile("rb")
        connection.sendall(head.encode())
        assert b"100 Continue" in reader.readline() + reader.readline()

        server.master.terminate()
        # The idle worker exits, so both have been told to stop.
        wait_until(lambda: "Worker exiting" in log_path.read_text())
        connection.sendall(body)

        assert b"201" in reader.readline()


def test_every_log_line_is_json_without_the_query(server, log_path):
    requests.get(f"{server.url}/me?token=secret-token", timeout=TIMEOUT_S)

    lines = log_path.read_text().splitlines()

    assert {json.loads(line)["name"].split(".")[0] for line in lines} == {"gunicorn", "crewpin"}
    assert [line for line in lines if "secret-token" in line] == []
