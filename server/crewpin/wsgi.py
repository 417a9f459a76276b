"""The production entry point."""

import os
import sys

import click

from crewpin.app import create_app
from crewpin.config import ConfigError, load_config
from crewpin.core.dependencies import Dependencies, read_system_clock
from crewpin.core.log_setup import configure_logging
from crewpin.core.senders import RelayPushSender, RelaySmsSender, SmtpMailSender

configure_logging()

try:
    config = load_config(os.environ)
except ConfigError as error:
    sys.exit(str(error))

dependencies = Dependencies(
    clock=read_system_clock,
    mail_sender=SmtpMailSender(),
    sms_sender=RelaySmsSender(config.sms_relay_url) if config.sms_relay_url else None,
    push_sender=RelayPushSender(config.push_relay_url) if config.push_relay_url else None,
)
app = create_app(config, dependencies)

# Only the flask command migrates. Alembic would add 10 MB to each gunicorn worker.
if click.get_current_context(silent=True):
    from crewpin.migration_commands import init_migrations

    init_migrations(app)
