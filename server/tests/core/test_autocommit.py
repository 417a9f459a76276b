import pytest
from flask import has_request_context
from sqlalchemy import event, text

from crewpin.core.database import db


@pytest.fixture
def autocommit_modes(app):
    """The autocommit mode of each statement that a request runs."""
    modes = []

    def append_mode(connection, cursor, *args):
        if has_request_context():
            modes.append(cursor.connection.autocommit)

    event.listen(db.engine, "before_cursor_execute", append_mode)
    yield modes
    event.remove(db.engine, "before_cursor_execute", append_mode)


def test_get_request_opens_no_transaction(admin_client, autocommit_modes):
    admin_client.get("/users")

    assert set(autocommit_modes) == {True}


def test_marked_write_opens_no_transaction(
    create_user, create_shift, clock, build_point, upload_points, autocommit_modes
):
    worker = create_user()

    upload_points(worker, create_shift(user=worker, clock_in_at=clock.now), build_point(0))

    assert set(autocommit_modes) == {True}


def test_write_has_a_transaction_after_get_requests_have_used_every_connection(admin_client, autocommit_modes):
    for _ in range(db.engine.pool.size()):
        admin_client.get("/me")
    autocommit_modes.clear()

    admin_client.patch("/me", json={"name": "Maya Rossi"})

    assert set(autocommit_modes) == {False}


def list_prepared_statements(client, path):
    """Repeat a request past psycopg's threshold on one connection, and list what that connection has prepared."""
    db.session.commit()
    db.engine.dispose()
    for _ in range(10):
        assert client.get(path).status_code == 200
    return db.session.scalars(text("SELECT statement FROM pg_prepared_statements")).all()


def test_search_is_not_prepared(admin_client):
    statements = list_prepared_statements(admin_client, "/users?q=maya")

    assert [each for each in statements if "LIKE" in each] == []


def test_prebuilt_list_is_prepared(admin_client):
    statements = list_prepared_statements(admin_client, "/shifts?period=past")

    assert any("FROM shifts" in each for each in statements)
