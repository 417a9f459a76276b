import pytest

from crewpin.config import REQUIRED_VARIABLES, ConfigError, load_config

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://crewpin:database-password@db/crewpin",
    "SECRET_KEY": "a" * 64,
    "DESCRIPTOR_KEY": "b" * 64,
    "PUBLIC_URL": "https://crewpin.example/",
    "FILE_STORAGE_DIRECTORY": "/srv/crewpin",
    "MAIL_SERVER": "mail.example",
    "MAIL_DEFAULT_SENDER": "no-reply@crewpin.example",
}


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_setting_is_named(name):
    with pytest.raises(ConfigError, match=name):
        load_config({**ENVIRONMENT, name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "a" * 63),
        ("DESCRIPTOR_KEY", "z" * 64),
        ("DATABASE_URL", "mysql://db/crewpin"),
        ("PUBLIC_URL", "crewpin.example"),
        ("SMS_RELAY_URL", "relay.example"),
        ("MAIL_PORT", "smtp"),
    ],
)
def test_malformed_setting_is_named(name, value):
    with pytest.raises(ConfigError, match=name):
        load_config({**ENVIRONMENT, name: value})


@pytest.mark.parametrize(("value", "expected"), [("", True), ("0", True), ("false", False), ("False", False)])
def test_mail_tls_is_on_unless_set_to_false(value, expected):
    assert load_config({**ENVIRONMENT, "MAIL_USE_TLS": value}).mail_use_tls is expected


def test_public_url_loses_its_trailing_slash():
    assert load_config(ENVIRONMENT).public_url == "https://crewpin.example"


def test_repr_shows_no_secret():
    text = repr(load_config(ENVIRONMENT))

    assert not any(secret in text for secret in ("database-password", "a" * 64, "b" * 64))
