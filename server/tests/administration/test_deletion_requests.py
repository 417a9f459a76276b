from datetime import timedelta

import pytest

from crewpin.administration.deletions import send_deletion_reminders
from crewpin.notifications.kinds import NotificationKind


@pytest.fixture
def client(create_user, create_client):
    return create_client(create_user(name="Maya Rossi"))


@pytest.fixture
def deletion_request(admin, client):
    return client.post("/deletion-requests").json


@pytest.fixture
def complete(admin_client, deletion_request):
    return lambda: admin_client.post(f"/deletion-requests/{deletion_request['id']}/complete")


@pytest.fixture
def list_reminders(admin, clock, get_notifications):
    """Run the reminder job at each of the given times after the request, and return the admin's reminders."""

    def run_at(*delays):
        for delay in delays:
            send_deletion_reminders(clock.now + delay)
        return [each.title for each in get_notifications(admin) if each.kind is NotificationKind.DELETION_DUE]

    return run_at


def test_request_is_due_in_thirty_days(deletion_request, clock):
    assert deletion_request["dueAt"] == (clock.now + timedelta(days=30)).isoformat()


def test_user_works_as_before_after_requesting(client, deletion_request):
    assert client.get("/me").json["status"] == "deletion_requested"


def test_user_reads_only_their_own_request(client, admin_client, deletion_request):
    assert client.get("/deletion-requests/mine").json == deletion_request
    assert admin_client.get("/deletion-requests/mine").status_code == 404


def test_second_request_is_refused(client, deletion_request):
    assert client.post("/deletion-requests").json["code"] == "deletion_already_requested"


def test_admins_are_notified(admin, deletion_request, get_notifications):
    assert [each.kind for each in get_notifications(admin)] == [NotificationKind.DELETION_REQUESTED]


def test_withdrawal_makes_the_user_active(client, deletion_request):
    client.delete("/deletion-requests/mine")

    assert client.get("/me").json["status"] == "active"


def test_withdrawn_request_cannot_be_completed(client, complete):
    client.delete("/deletion-requests/mine")

    assert complete().status_code == 404


def test_user_cannot_complete_their_own_request(client, deletion_request):
    assert client.post(f"/deletion-requests/{deletion_request['id']}/complete").status_code == 403


def test_completed_request_leaves_the_pending_queue(admin_client, complete):
    assert complete().json["status"] == "done"
    assert admin_client.get("/deletion-requests?status=pending").json["items"] == []


def test_request_is_completed_once(complete):
    complete()

    assert complete().json["code"] == "deletion_already_completed"


def test_no_reminder_until_a_week_before_the_due_date(deletion_request, list_reminders):
    assert list_reminders(timedelta(days=23, seconds=-1)) == []


def test_one_reminder_in_the_last_week(deletion_request, list_reminders):
    assert list_reminders(timedelta(days=23), timedelta(days=29)) == ["An account deletion is due in 7 days"]


def test_one_reminder_for_each_overdue_day(deletion_request, list_reminders):
    reminders = list_reminders(timedelta(days=30), timedelta(days=30, hours=23), timedelta(days=31))

    assert reminders == ["An account deletion is overdue"] * 2


def test_no_reminder_after_completion(complete, list_reminders):
    complete()

    assert list_reminders(timedelta(days=31)) == []
