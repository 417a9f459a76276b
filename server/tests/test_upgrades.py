"""Rows that a released version stored survive the migrations after it."""

import flask_migrate
import pytest

from crewpin.core.database import db
from tests.support.snapshots import read_all_rows

REVISIONS_BY_VERSION = {"1.0.0": "07dc891cb521"}


@pytest.fixture(params=REVISIONS_BY_VERSION)
def upgrade_from_release(request, app):
    """Put the existing rows in the release's schema, then migrate them."""

    def upgrade():
        db.session.commit()
        flask_migrate.downgrade(revision=REVISIONS_BY_VERSION[request.param])
        flask_migrate.upgrade()

    return upgrade


def test_upgrade_keeps_every_row(create_timesheet, upgrade_from_release):
    create_timesheet()
    expected_rows = read_all_rows()

    upgrade_from_release()

    assert read_all_rows() == expected_rows


def test_event_stored_before_the_upgrade_is_found_by_search(create_event, admin_client, upgrade_from_release):
    create_event(name="Fête de la Musique")

    upgrade_from_release()

    assert [each["name"] for each in admin_client.get("/events?q=fete").json["items"]] == ["Fête de la Musique"]
