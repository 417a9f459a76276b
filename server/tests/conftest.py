"""Tests run against a real PostgreSQL database, built by the migrations, with real authentication."""

from contextlib import contextmanager
from pathlib import Path

import flask_migrate
import pytest
from flask import has_request_context
from sqlalchemy import event, text

from crewpin.app import create_app
from crewpin.auth.tokens import encode_session_token
from crewpin.config import Config
from crewpin.core.database import db
from crewpin.core.deferred import get_deferred_calls
from crewpin.core.dependencies import Dependencies
from crewpin.migration_commands import init_migrations
from crewpin.users.sessions import create_session
from dev.databases import create_temporary_database
from dev.recorders import DeliveryRecorder
from tests.support.client import ValidatingClient
from tests.support.clock import START_TIME, MovableClock
from tests.support.snapshots import delete_all_rows

# One factory module can import another before pytest loads that one as a plugin.
pytest.register_assert_rewrite("tests.factories")
pytest_plugins = [
    f"tests.factories.{path.stem}" for path in sorted(Path(__file__).with_name("factories").glob("[a-z]*.py"))
]


@pytest.fixture(scope="session")
def config(tmp_path_factory):
    with create_temporary_database("crewpin_test") as database_url:
        yield Config(
            database_url=database_url,
            secret_key="5e" * 32,
            descriptor_key="d0" * 32,
            public_url="https://crewpin.example",
            file_storage_directory=tmp_path_factory.mktemp("files"),
            mail_server="localhost",
            mail_default_sender="Crewpin <no-reply@crewpin.example>",
        )


@pytest.fixture(scope="session")
def dependencies(tmp_path_factory):
    recorder = DeliveryRecorder(tmp_path_factory.mktemp("deliveries") / "deliveries.jsonl")
    return Dependencies(clock=MovableClock(), mail_sender=recorder, sms_sender=recorder, push_sender=recorder)


@pytest.fixture(scope="session")
def migrated_app(config, dependencies):
    app = create_app(config, dependencies)
    init_migrations(app)
    app.testing = True
    app.test_client_class = ValidatingClient
    with app.app_context():
        db.session.execute(text(f"ALTER DATABASE {db.engine.url.database} SET synchronous_commit = off"))
        db.session.commit()
        db.engine.dispose()
        flask_migrate.upgrade()
        # The get_frames fixture runs deferred calls, so that no timer thread queries during a test.
        get_deferred_calls().delay_s = 3600
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def app(migrated_app, dependencies):
    """The application, with its context pushed, an empty database and the clock at START_TIME."""
    dependencies.clock.move_to(START_TIME)
    with migrated_app.app_context():
        yield migrated_app
        get_deferred_calls().take_pending()
        db.session.rollback()
        delete_all_rows()


@pytest.fixture
def clock(app, dependencies):
    return dependencies.clock


@pytest.fixture
def create_client(app, clock):
    """Return a client that is signed in as user, or an anonymous one. Each call starts a new session."""

    def create(user=None, *, token=None, is_face_step_pending=False):
        client = app.test_client()
        if user is not None:
            session = create_session(user.id, is_face_step_pending=is_face_step_pending, now=clock.now)
            db.session.commit()
            client.session_id = session.id
            token = encode_session_token(session)
        if token is not None:
            client.token = token
            client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return client

    return create


@pytest.fixture
def record_queries(app):
    """`with record_queries() as statements:` collects the SQL that requests run inside the block."""

    @contextmanager
    def record():
        statements = []

        def append_statement(connection, cursor, statement, *args):
            if has_request_context():
                statements.append(statement)

        event.listen(db.engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(db.engine, "before_cursor_execute", append_statement)

    return record
