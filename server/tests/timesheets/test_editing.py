from datetime import UTC, datetime, timedelta

import pytest

from crewpin.core.audit import AuditEntry
from tests.support.database import load_all


@pytest.fixture
def owner(create_user):
    return create_user()


@pytest.fixture
def client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def draft(create_timesheet, owner):
    return create_timesheet(user=owner)


def build_correction(timesheet, **values):
    return {"clockOut": (timesheet.clock_out + timedelta(minutes=10)).isoformat(), "reason": "Stayed late", **values}


def test_editing_the_break_recomputes_hours_and_amount(client, draft):
    response = client.patch(f"/timesheets/{draft.id}", json={"breakMin": 30})

    assert (response.json["hours"], response.json["amountCents"], response.json["flags"]) == (7.5, 11625, [])


def test_editing_the_notes_keeps_the_break(client, create_timesheet, owner):
    timesheet = create_timesheet(user=owner, break_min=30)

    response = client.patch(f"/timesheets/{timesheet.id}", json={"notes": "Covered the cloakroom"})

    assert (response.json["notes"], response.json["breakMin"]) == ("Covered the cloakroom", 30)


def test_edit_that_changes_nothing_keeps_the_version(client, draft):
    assert client.patch(f"/timesheets/{draft.id}", json={"breakMin": 0}).json["version"] == 1


@pytest.mark.parametrize("break_min", [0, 480])
def test_break_at_either_end_of_the_range_is_accepted(client, draft, break_min):
    assert client.patch(f"/timesheets/{draft.id}", json={"breakMin": break_min}).status_code == 200


@pytest.mark.parametrize("break_min", [-1, 481, 10**12])
def test_impossible_break_gets_422_that_names_the_range(client, draft, break_min):
    response = client.patch(f"/timesheets/{draft.id}", json={"breakMin": break_min})

    assert response.status_code == 422
    assert response.json["fields"] == {"breakMin": "The break must be from 0 to 480 minutes."}


@pytest.mark.parametrize(
    ("status", "expected_status_code"), [("draft", 200), ("rejected", 200), ("submitted", 409), ("approved", 409)]
)
def test_only_a_draft_or_rejected_timesheet_can_be_edited(
    client, create_timesheet, owner, status, expected_status_code
):
    timesheet = create_timesheet(user=owner, status=status)

    assert client.patch(f"/timesheets/{timesheet.id}", json={"breakMin": 30}).status_code == expected_status_code


def test_edit_of_a_stale_version_gets_409(client, draft):
    client.patch(f"/timesheets/{draft.id}", json={"breakMin": 15})

    response = client.patch(f"/timesheets/{draft.id}", json={"breakMin": 30, "version": 1})

    assert response.json["code"] == "timesheet_changed"


def test_manager_cannot_edit_without_an_adjustment(create_client, manager, draft):
    assert create_client(manager).patch(f"/timesheets/{draft.id}", json={"breakMin": 30}).status_code == 404


@pytest.mark.parametrize("field_name", ["hours", "rateCents", "status"])
def test_server_owned_field_is_refused(client, draft, field_name):
    assert field_name in client.patch(f"/timesheets/{draft.id}", json={field_name: 99}).json["fields"]


def test_correction_flags_the_timesheet_and_keeps_its_reason(client, draft):
    response = client.patch(f"/timesheets/{draft.id}", json=build_correction(draft))

    assert (response.json["flags"], response.json["correctionReason"]) == (["corrected"], "Stayed late")


def test_correction_is_audited_with_old_and_new_values(client, draft):
    client.patch(f"/timesheets/{draft.id}", json=build_correction(draft))

    (entry,) = load_all(AuditEntry)
    assert entry.changes == [
        {"field": "clockOut", "old": "2027-02-28T20:00:00+00:00", "new": "2027-02-28T20:10:00+00:00"}
    ]


def test_audit_entry_names_the_owner_the_role_and_the_work_date(client, draft, owner):
    client.patch(f"/timesheets/{draft.id}", json=build_correction(draft))

    (entry,) = load_all(AuditEntry)
    assert entry.subject_name == f"{owner.name}, {draft.role} on Sun 28 Feb 2027"


def test_correction_without_a_reason_is_refused(client, draft):
    response = client.patch(f"/timesheets/{draft.id}", json={"clockOut": "2027-02-28T20:10:00Z"})

    assert response.json["code"] == "reason_required"


@pytest.mark.parametrize(
    ("times", "expected_message"),
    [
        ({"clockOut": "2027-02-28T12:00:00Z"}, "The end must be after the start."),
        ({"clockOut": "2027-03-01T12:01:00Z"}, "The end can't be in the future."),
        ({"clockIn": "2027-02-27T11:59:00Z"}, "The start must be within 24 hours of the shift. Check the date."),
    ],
)
def test_impossible_correction_is_refused(client, draft, times, expected_message):
    response = client.patch(f"/timesheets/{draft.id}", json=build_correction(draft, **times))

    assert (response.status_code, response.json["message"]) == (422, expected_message)


def test_correcting_the_end_keeps_a_start_in_the_repeated_hour(create_client, create_timesheet, owner, clock):
    clock.move_to(datetime(2027, 11, 8, tzinfo=UTC))
    start, end = datetime(2027, 11, 7, 5, 20, tzinfo=UTC), datetime(2027, 11, 7, 11, tzinfo=UTC)
    timesheet = create_timesheet(user=owner, start=start, end=end)
    client = create_client(owner)
    hours_before = client.get(f"/timesheets/{timesheet.id}").json["hours"]

    response = client.patch(
        f"/timesheets/{timesheet.id}", json={"clockOut": "2027-11-07T05:00:00-05:00", "reason": "Left early"}
    )

    assert (hours_before, response.json["hours"]) == (5.67, 4.67)
    assert datetime.fromisoformat(response.json["clockIn"]) == start


def test_submit_needs_no_body(client, draft):
    assert client.post(f"/timesheets/{draft.id}/submit").json["status"] == "submitted"


def test_second_submit_gets_409(client, draft):
    client.post(f"/timesheets/{draft.id}/submit")

    assert client.post(f"/timesheets/{draft.id}/submit").status_code == 409


def test_no_show_cannot_be_submitted(client, create_timesheet, owner):
    timesheet = create_timesheet(user=owner, is_no_show=True)

    assert client.post(f"/timesheets/{timesheet.id}/submit").json["code"] == "timesheet_no_show"


def test_manager_can_submit_the_draft_of_someone_else(create_client, manager, draft):
    response = create_client(manager).post(f"/timesheets/{draft.id}/submit")

    assert (response.json["status"], response.json["history"][-1]["actorName"]) == ("submitted", "Sam Ward")


def test_colleague_cannot_submit_a_timesheet(create_client, create_user, draft):
    assert create_client(create_user()).post(f"/timesheets/{draft.id}/submit").status_code == 404


def test_submissions_for_one_event_share_a_notification(
    create_client, create_timesheet, create_user, manager, get_notifications
):
    for user in (create_user(), create_user()):
        create_client(user).post(f"/timesheets/{create_timesheet(user=user).id}/submit")

    assert [notification.title for notification in get_notifications(manager)] == ["2 timesheets to approve"]


def test_submit_refreshes_the_screens_of_the_manager(client, draft, manager, get_frames):
    client.post(f"/timesheets/{draft.id}/submit")

    assert any("Timesheets" in frame["data"]["tags"] for frame in get_frames(manager, "data.changed"))
