"""Walks every table for a deleted user's id and contact details."""

import pytest
from sqlalchemy import text

from crewpin.core.database import Base, db
from crewpin.core.deferred import get_deferred_calls
from tests.factories.scenario import WORKER_EMAIL, WORKER_PHONE

ERASED_TABLES = {
    *("certifications", "documents", "stored_files", "training_assignments"),
    *("travel_points", "latest_locations", "unavailable_dates", "position_members"),
    *("error_reports", "login_codes", "password_links", "muted_notification_groups", "read_markers"),
}
KEPT_TABLES = {
    # The name, and the records that explain pay.
    *("users", "shifts", "former_assignees", "clock_events", "timesheets", "timesheet_history_entries"),
    *("pay_lines", "pay_periods", "pay_runs", "audit_entries", "deletion_requests"),
    # Other people's records. Messages lose their text.
    *("event_managers", "incidents", "threads", "messages", "notifications"),
    # Rows that a job purges: frames and tickets within minutes, revoked sessions at their expiry.
    *("publications", "socket_tickets", "user_sessions"),
}


def find_tables_containing(value):
    return {
        name
        for name in Base.metadata.tables
        if db.session.scalar(
            text(f'SELECT count(*) FROM "{name}" t WHERE strpos(t::text, :value) > 0'), {"value": value}
        )
    }


@pytest.fixture
def delete_worker(scenario, create_client, anonymous_client):
    """Give the scenario's worker a row in each remaining erased table. The function completes their deletion."""
    client = create_client(scenario.users["worker"])
    client.put("/unavailable-dates", json={"dates": ["2027-03-20"]})
    client.patch("/notification-settings", json={"group": "pay", "isEnabled": False})
    client.post("/errors", json={"screen": "Home", "message": "TypeError", "appVersion": "1.0.0"})
    client.post(f"/threads/{scenario.ids['event']}/read", json={})
    anonymous_client.post("/auth/codes", json={"phone": WORKER_PHONE})
    anonymous_client.post("/auth/reset", json={"email": WORKER_EMAIL})
    request_id = client.post("/deletion-requests").json["id"]

    def delete():
        response = create_client(scenario.users["admin"]).post(f"/deletion-requests/{request_id}/complete")
        assert response.status_code == 200
        get_deferred_calls().run_pending()

    return delete


def test_every_table_that_refers_to_a_user_is_erased_or_kept():
    referring_tables = {
        table.name
        for table in Base.metadata.sorted_tables
        if "user_id" in table.columns or any(key.column.table.name == "users" for key in table.foreign_keys)
    }

    assert referring_tables | {"users", "publications"} == ERASED_TABLES | KEPT_TABLES


def test_user_id_remains_only_in_kept_tables(scenario, delete_worker):
    assert find_tables_containing(scenario.ids["worker"]) >= ERASED_TABLES

    delete_worker()

    assert find_tables_containing(scenario.ids["worker"]) - KEPT_TABLES == set()


@pytest.mark.parametrize("contact_detail", [WORKER_EMAIL, WORKER_PHONE])
def test_contact_detail_leaves_every_table_and_the_unsent_outbox(delete_worker, contact_detail):
    assert find_tables_containing(contact_detail) >= {"users", "outbox_messages"}

    delete_worker()

    assert find_tables_containing(contact_detail) == set()


def test_user_keeps_no_notification(scenario, delete_worker, get_notifications):
    delete_worker()

    assert get_notifications(scenario.users["worker"]) == []


def test_payroll_export_is_unchanged(scenario, delete_worker, admin_client):
    export_path = f"/pay-runs/{scenario.ids['pay_run']}/export"
    initial_export = admin_client.get(export_path).text

    delete_worker()

    assert admin_client.get(export_path).text == initial_export
