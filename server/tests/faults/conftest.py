"""These fixtures replace the test database with a scratch cluster, on which commits are synchronous."""

import socket

import flask_migrate
import pytest

from crewpin.app import create_app
from crewpin.config import Config
from crewpin.core.database import db
from crewpin.core.deferred import get_deferred_calls
from crewpin.migration_commands import init_migrations
from dev.processes import run_gunicorn
from tests.faults.cluster import run_scratch_cluster
from tests.faults.receivers import Receivers


@pytest.fixture
def cluster():
    with run_scratch_cluster() as scratch_cluster:
        yield scratch_cluster


@pytest.fixture
def receivers():
    with socket.create_server(("127.0.0.1", 0)) as smtp_probe, socket.create_server(("127.0.0.1", 0)) as relay_probe:
        servers = Receivers(smtp_port=smtp_probe.getsockname()[1], relay_port=relay_probe.getsockname()[1])
    servers.start()
    yield servers
    servers.stop()


@pytest.fixture
def config(cluster, receivers, tmp_path):
    relay_url = f"http://127.0.0.1:{receivers.relay_port}/"
    return Config(
        database_url=cluster.database_url,
        secret_key="5e" * 32,
        descriptor_key="d0" * 32,
        public_url="https://crewpin.example",
        file_storage_directory=tmp_path,
        mail_server="127.0.0.1",
        mail_port=receivers.smtp_port,
        mail_use_tls=False,
        mail_default_sender="Crewpin <no-reply@crewpin.example>",
        sms_relay_url=relay_url,
        push_relay_url=relay_url,
    )


@pytest.fixture
def migrated_app(config, dependencies):
    app = create_app(config, dependencies)
    init_migrations(app)
    with app.app_context():
        flask_migrate.upgrade()
        get_deferred_calls().delay_s = 3600
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def gunicorn_server(config, migrated_app):
    with run_gunicorn(config) as server:
        yield server
