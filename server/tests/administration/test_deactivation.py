import pytest

from crewpin.scheduling.enums import ShiftStatus
from crewpin.timesheets.enums import TimesheetFlag
from crewpin.timesheets.models import Timesheet
from tests.support.database import load_all


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def set_status(admin_client, user):
    return lambda status: admin_client.patch(f"/users/{user.id}", json={"status": status})


def test_next_request_is_told_of_the_deactivation(user, create_client, set_status):
    client = create_client(user)

    set_status("deactivated")

    response = client.get("/me")
    assert (response.status_code, response.json["code"]) == (401, "deactivated")


def test_deactivation_closes_the_users_sockets(user, create_client, set_status, get_publications):
    session_id = str(create_client(user).session_id)

    set_status("deactivated")

    assert any(session_id in publication.ended_session_ids for publication in get_publications())


def test_reactivated_user_can_log_in(user, set_status, log_in):
    set_status("deactivated")

    set_status("active")

    assert log_in(user.email).status_code == 200


def test_reactivation_does_not_revive_old_sessions(user, create_client, set_status):
    client = create_client(user)
    set_status("deactivated")

    set_status("active")

    assert client.get("/me").status_code == 401


def test_reactivation_does_not_revive_old_links(user, anonymous_client, set_status, get_link_token, set_password):
    anonymous_client.post("/auth/reset", json={"email": user.email})
    set_status("deactivated")

    set_status("active")

    assert set_password(get_link_token()).json["code"] == "invalid_link"


def test_reactivation_restores_a_pending_deletion_request(user, create_client, set_status):
    create_client(user).post("/deletion-requests")
    set_status("deactivated")

    assert set_status("active").json["status"] == "deletion_requested"


def test_admin_cannot_request_deletion_for_a_user(set_status):
    assert set_status("deletion_requested").status_code == 422


def test_deactivation_reopens_future_shifts(user, create_shift, set_status):
    shift = create_shift(user=user)

    set_status("deactivated")

    assert (shift.status, shift.user_id) == (ShiftStatus.OPEN, None)


def test_deactivation_during_a_shift_leaves_a_flagged_timesheet(staffed, clock_in, admin_client, clock):
    clock_in(staffed.worker_client, staffed.shift)
    clock.advance(hours=2)

    admin_client.patch(f"/users/{staffed.worker.id}", json={"status": "deactivated"})

    (timesheet,) = load_all(Timesheet)
    assert (timesheet.hours, TimesheetFlag.INTERRUPTED in timesheet.flags) == (2, True)
