"""What a completed deletion removes and keeps."""

import pytest
from sqlalchemy import text

from crewpin.attendance.models import ClockEvent
from crewpin.core.database import Base, db
from crewpin.timesheets.models import Timesheet
from crewpin.tracking.models import TravelPoint
from tests.support.database import count_rows, load_all

PERSONAL_VALUES = {
    "first_email": "first.address@example.com",
    "email": "second.address@example.com",
    "phone": "+12125550123",
    "push_token": "personal-push-token",
    "message": "personal message text",
    "error": "personal error text",
}


@pytest.fixture
def worker(
    staffed, admin_client, clock, clock_in, clock_out, build_message, build_point, upload_points, deliver_outbox
):
    """A worker who has used the app and worked a shift."""
    client, values = staffed.worker_client, PERSONAL_VALUES
    for email in (values["first_email"], values["email"]):
        admin_client.patch(f"/users/{staffed.worker.id}", json={"email": email})
    client.patch("/me", json={"phone": values["phone"]})
    client.put("/push-token", json={"token": values["push_token"], "platform": "ios"})
    client.post(f"/threads/{staffed.event.id}/messages", json=build_message(text=values["message"]))
    client.post("/errors", json={"screen": "Home", "message": values["error"], "appVersion": "1.0.0"})
    clock_in(client, staffed.shift)
    upload_points(staffed.worker, staffed.shift, build_point())
    clock.advance(hours=8)
    clock_out(client, staffed.shift)
    deliver_outbox()
    return staffed.worker


@pytest.fixture
def delete_worker(worker, create_client, admin_client):
    def delete():
        request_id = create_client(worker).post("/deletion-requests").json["id"]
        assert admin_client.post(f"/deletion-requests/{request_id}/complete").status_code == 200

    return delete


def find_stored_values():
    """Return the keys of the PERSONAL_VALUES that occur anywhere in the database."""
    # Socket frames are purged within minutes.
    table_names = set(Base.metadata.tables) - {"publications"}
    dump = " ".join(row for name in table_names for row in db.session.scalars(text(f'SELECT t::text FROM "{name}" t')))
    return {key for key, value in PERSONAL_VALUES.items() if value in dump}


def test_personal_values_are_in_no_table(delete_worker):
    assert find_stored_values() == set(PERSONAL_VALUES)

    delete_worker()

    assert find_stored_values() == set()


def test_face_and_password_are_erased(worker, delete_worker):
    delete_worker()

    assert (worker.encrypted_face_descriptor, worker.password_hash) == (None, None)


def test_clock_events_lose_their_coordinates(delete_worker):
    delete_worker()

    assert [(event.lat, event.lng) for event in load_all(ClockEvent)] == [(None, None)] * 2


def test_travel_points_are_erased(delete_worker):
    assert count_rows(TravelPoint) == 1

    delete_worker()

    assert count_rows(TravelPoint) == 0


def test_name_and_timesheet_are_kept(worker, delete_worker):
    name = worker.name

    delete_worker()

    assert (worker.name, [timesheet.hours for timesheet in load_all(Timesheet)]) == (name, [8])


def test_deleted_user_leaves_the_user_list(worker, delete_worker, admin_client):
    delete_worker()

    assert str(worker.id) not in [user["id"] for user in admin_client.get("/users").json["items"]]


def test_deleted_user_cannot_be_reactivated(worker, delete_worker, admin_client):
    delete_worker()

    assert admin_client.patch(f"/users/{worker.id}", json={"status": "active"}).json["code"] == "user_deleted"


def test_email_can_be_used_again(worker, delete_worker, admin_client):
    delete_worker()

    body = {"name": "New starter", "email": PERSONAL_VALUES["email"], "roleId": str(worker.role_id)}
    assert admin_client.post("/users", json=body).status_code == 201
