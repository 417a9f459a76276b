"""What an entry point passes to create_app, and how request and job code reads it."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import cast

from flask import current_app

from crewpin.config import Config
from crewpin.core.senders import MailSender, PushSender, SmsSender

Clock = Callable[[], datetime]


@dataclass(frozen=True, kw_only=True)
class Dependencies:
    clock: Clock
    mail_sender: MailSender
    # None when the operator has set no relay.
    sms_sender: SmsSender | None
    push_sender: PushSender | None


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def get_config() -> Config:
    return cast(Config, current_app.extensions["crewpin.config"])


def get_dependencies() -> Dependencies:
    return cast(Dependencies, current_app.extensions["crewpin.dependencies"])


def get_now() -> datetime:
    return get_dependencies().clock()
