"""A stand-in for all three senders. It appends to a file, which the API and the job process share."""

import logging
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

import orjson

from crewpin.core.dependencies import read_system_clock
from crewpin.core.outbox import DeliveryChannel

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Delivery:
    channel: str
    to: str
    title: str
    text: str
    data: Mapping[str, str]
    at: str


@dataclass(frozen=True)
class DeliveryRecorder:
    path: Path

    def send_mail(self, *, to: str, subject: str, text: str, html: str) -> None:
        logger.info("Mail to %s: %s", to, subject)
        self._record(DeliveryChannel.MAIL, to=to, title=subject, text=text, data={"html": html})

    def send_sms(self, *, to: str, text: str) -> None:
        # The text holds a sign-in code, which stays out of logs.
        logger.info("SMS to %s: its text is at /dev/deliveries", to)
        self._record(DeliveryChannel.SMS, to=to, title="", text=text, data={})

    def send_push(self, *, token: str, platform: str, title: str, body: str, data: Mapping[str, str]) -> None:
        logger.info("Push to an %s device: %s", platform, title)
        self._record(DeliveryChannel.PUSH, to=token, title=title, text=body, data=data)

    def list_deliveries(self) -> list[Delivery]:
        """Return everything recorded, oldest first."""
        if not self.path.exists():
            return []
        # What follows the last line break is empty, or a line that another process is still writing.
        *lines, _ = self.path.read_bytes().split(b"\n")
        return [Delivery(**orjson.loads(line)) for line in lines]

    def clear_deliveries(self) -> None:
        self.path.unlink(missing_ok=True)

    def _record(self, channel: DeliveryChannel, *, to: str, title: str, text: str, data: Mapping[str, str]) -> None:
        delivery = Delivery(channel, to, title, text, data, at=read_system_clock().isoformat())
        with self.path.open("ab", buffering=0) as file:
            file.write(orjson.dumps(delivery) + b"\n")
