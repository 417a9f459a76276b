"""What an entry point passes to create_app, and how request and job code reads it."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import cast

from flask import current_app

from crewpin.config import Config

Clock = Callable[[], datetime]


@dataclass(frozen=True, kw_only=True)
class Dependencies:
    clock: Clock


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def get_config() -> Config:
    return cast(Config, current_app.extensions["crewpin.config"])


def get_dependencies() -> Dependencies:
    return cast(Dependencies, current_app.extensions["crewpin.dependencies"])


def get_now() -> datetime:
    return get_dependencies().clock()
