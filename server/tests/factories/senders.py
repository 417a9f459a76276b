"""Real local servers for the production senders."""

import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from tests.support.relay import run_relay
from tests.support.waiting import TIMEOUT_S


class MailCollector:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's name
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    """An SMTP server without TLS. It has port, and handler.messages."""
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(MailCollector(), hostname="127.0.0.1", port=port, ready_timeout=TIMEOUT_S)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def relay():
    with run_relay() as server:
        yield server
