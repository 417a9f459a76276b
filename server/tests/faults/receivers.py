from contextlib import ExitStack

from aiosmtpd.controller import Controller

from tests.factories.senders import MailCollector
from tests.support.relay import run_relay
from tests.support.waiting import TIMEOUT_S


class Receivers:
    """An SMTP server and one relay for SMS and pushes. They keep their ports and what they received across a stop."""

    def __init__(self, *, smtp_port, relay_port):
        self.smtp_port = smtp_port
        self.relay_port = relay_port
        self._mail_collector = MailCollector()
        self._relays = []
        self._running_servers = ExitStack()

    def start(self):
        controller = Controller(
            self._mail_collector, hostname="127.0.0.1", port=self.smtp_port, ready_timeout=TIMEOUT_S
        )
        controller.start()
        self._running_servers.callback(controller.stop)
        self._relays.append(self._running_servers.enter_context(run_relay(self.relay_port)))

    def stop(self):
        self._running_servers.close()

    def list_recipients(self):
        """Return the email address, phone number or push token of each delivery."""
        payloads = [payload for relay in self._relays for payload in relay.payloads]
        return [
            *(str(message["To"]) for message in self._mail_collector.messages),
            *(payload.get("to") or payload["token"] for payload in payloads),
        ]
