"""Settings, read once from environment variables."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from pathlib import Path
from urllib.parse import urlsplit

REQUIRED_VARIABLES = (
    "DATABASE_URL",
    "SECRET_KEY",
    "DESCRIPTOR_KEY",
    "PUBLIC_URL",
    "FILE_STORAGE_DIRECTORY",
    "MAIL_SERVER",
    "MAIL_DEFAULT_SENDER",
)


class ConfigError(Exception):
    """An environment variable is missing or malformed."""


@dataclass(frozen=True, kw_only=True)
class Config:
    database_url: str = field(repr=False)
    secret_key: str = field(repr=False)
    descriptor_key: str = field(repr=False)
    public_url: str
    file_storage_directory: Path
    mail_server: str
    mail_default_sender: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = field(default=None, repr=False)
    sms_relay_url: str | None = field(default=None, repr=False)
    push_relay_url: str | None = field(default=None, repr=False)
    app_store_url: str | None = None
    play_store_url: str | None = None
    database_pool_size: int = 10
    trusted_proxy_count: int = 0


def load_config(environment: Mapping[str, str]) -> Config:
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise ConfigError(f"Missing required environment variables: {', '.join(missing_names)}")

    return Config(
        database_url=_read_url(environment, "DATABASE_URL", schemes=("postgresql",)),
        secret_key=_read_key(environment, "SECRET_KEY"),
        descriptor_key=_read_key(environment, "DESCRIPTOR_KEY"),
        public_url=_read_url(environment, "PUBLIC_URL").rstrip("/"),
        file_storage_directory=Path(environment["FILE_STORAGE_DIRECTORY"]).resolve(),
        mail_server=environment["MAIL_SERVER"],
        mail_default_sender=environment["MAIL_DEFAULT_SENDER"],
        mail_port=_read_integer(environment, "MAIL_PORT", default=Config.mail_port),
        mail_use_tls=environment.get("MAIL_USE_TLS", "").lower() != "false",
        mail_username=environment.get("MAIL_USERNAME") or None,
        mail_password=environment.get("MAIL_PASSWORD") or None,
        sms_relay_url=_read_optional_url(environment, "SMS_RELAY_URL"),
        push_relay_url=_read_optional_url(environment, "PUSH_RELAY_URL"),
        app_store_url=_read_optional_url(environment, "APP_STORE_URL"),
        play_store_url=_read_optional_url(environment, "PLAY_STORE_URL"),
        database_pool_size=_read_integer(environment, "DATABASE_POOL_SIZE", default=Config.database_pool_size),
        trusted_proxy_count=_read_integer(environment, "TRUSTED_PROXY_COUNT", default=Config.trusted_proxy_count),
    )


def _read_key(environment: Mapping[str, str], name: str) -> str:
    if not re.fullmatch(r"[0-9a-fA-F]{64}", environment[name]):
        raise ConfigError(f"{name} must be 64 hexadecimal characters; generate one with `openssl rand -hex 32`")
    return environment[name]


def _read_url(environment: Mapping[str, str], name: str, *, schemes: tuple[str, ...] = ("https", "http")) -> str:
    if urlsplit(environment[name]).scheme not in schemes:
        raise ConfigError(f"{name} must start with {' or '.join(f'{scheme}://' for scheme in schemes)}")
    return environment[name]


def _read_optional_url(environment: Mapping[str, str], name: str) -> str | None:
    return _read_url(environment, name) if environment.get(name) else None


def _read_integer(environment: Mapping[str, str], name: str, *, default: int) -> int:
    value = environment.get(name) or str(default)
    if not value.isdecimal():
        raise ConfigError(f"{name} must be a non-negative integer, got {value!r}")
    return int(value)
