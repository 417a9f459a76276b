from datetime import timedelta

import pytest

from crewpin.core.audit import AuditEntry
from crewpin.scheduling.models import FormerAssignee
from crewpin.timesheets.models import PayLine
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, load_all, save


@pytest.fixture
def client(create_client, manager):
    return create_client(manager)


@pytest.fixture
def submitted(create_timesheet):
    return create_timesheet(status="submitted")


@pytest.fixture
def missed_shift(create_shift, create_user, managed_event):
    return create_shift(event=managed_event, user=create_user())


def build_entry(shift, **values):
    times = {"clockIn": shift.start.isoformat(), "clockOut": shift.end.isoformat()}
    return {"shiftId": shift.id, **times, "breakMin": 30, "reason": "Phone was flat", **values}


def test_rejected_timesheet_is_edited_resubmitted_and_approved(client, create_client, create_timesheet, create_user):
    owner = create_user()
    owner_client = create_client(owner)
    path = f"/timesheets/{create_timesheet(user=owner).id}"

    owner_client.post(f"{path}/submit")
    client.post(f"{path}/reject", json={"reason": "Add your break"})
    owner_client.patch(path, json={"breakMin": 30})
    owner_client.post(f"{path}/submit")
    client.post(f"{path}/approve")

    history = owner_client.get(path).json["history"]
    assert [(entry["action"], entry["hours"], entry["reason"]) for entry in history] == [
        ("submitted", 8, None),
        ("rejected", 8, "Add your break"),
        ("edited", 7.5, None),
        ("submitted", 7.5, None),
        ("approved", 7.5, None),
    ]


def test_rejection_sends_the_reason_to_the_owner(client, create_timesheet, create_user, get_notifications):
    owner = create_user()
    timesheet = create_timesheet(user=owner, status="submitted")

    client.post(f"/timesheets/{timesheet.id}/reject", json={"reason": "Add your break"})

    assert [notification.body for notification in get_notifications(owner)] == ["Trade Expo, 28 Feb: Add your break"]


def test_rejection_needs_a_reason(client, submitted):
    assert "reason" in client.post(f"/timesheets/{submitted.id}/reject", json={"reason": " "}).json["fields"]


@pytest.mark.parametrize("status", ["draft", "rejected", "approved"])
@pytest.mark.parametrize(("action", "body"), [("approve", {}), ("reject", {"reason": "Wrong break"})])
def test_only_a_submitted_timesheet_can_be_reviewed(client, create_timesheet, status, action, body):
    timesheet = create_timesheet(status=status)

    assert client.post(f"/timesheets/{timesheet.id}/{action}", json=body).status_code == 409


@pytest.mark.parametrize(
    ("action", "body"), [("approve", {}), ("reject", {"reason": "Wrong"}), ("adjust", {"reason": "Wrong"})]
)
def test_manager_of_another_event_gets_404(create_client, create_manager, submitted, action, body):
    response = create_client(create_manager()).post(f"/timesheets/{submitted.id}/{action}", json=body)

    assert (response.status_code, response.json["code"]) == (404, "timesheet_not_found")


def test_approval_of_a_version_that_has_changed_says_so(client, submitted):
    client.post(f"/timesheets/{submitted.id}/adjust", json={"breakMin": 45, "reason": "Longer break"})

    response = client.post(f"/timesheets/{submitted.id}/approve", json={"version": 1})

    assert (response.status_code, response.json["code"]) == (409, "timesheet_changed")


def test_concurrent_approvals_create_one_pay_line(create_client, manager, submitted):
    path = f"/timesheets/{submitted.id}/approve"
    clients = [create_client(manager) for _ in range(6)]

    responses = run_concurrently(*(lambda client=client: client.post(path) for client in clients))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409, 409]
    assert count_rows(PayLine) == 1


@pytest.mark.parametrize("block", ["pending", "rejected"])
def test_unconfirmed_clock_in_prevents_approval(client, create_timesheet, block):
    timesheet = create_timesheet(status="submitted", clock_in_block=block)

    response = client.post(f"/timesheets/{timesheet.id}/approve")

    assert (response.status_code, response.json["code"]) == (409, f"clock_in_{block}")


@pytest.mark.parametrize(("overlap_min", "expected_status_code"), [(0, 200), (1, 409)])
def test_approved_timesheets_of_one_person_never_overlap(
    client, create_timesheet, create_user, overlap_min, expected_status_code
):
    owner = create_user()
    first = create_timesheet(user=owner, status="approved", worked_min=480 + overlap_min)
    second = create_timesheet(user=owner, status="submitted", start=first.scheduled_end)

    assert client.post(f"/timesheets/{second.id}/approve").status_code == expected_status_code


def test_own_timesheet_cannot_be_approved_while_someone_else_could(client, create_timesheet, manager, create_admin):
    create_admin()
    timesheet = create_timesheet(user=manager, status="submitted")

    response = client.post(f"/timesheets/{timesheet.id}/approve")

    assert (response.status_code, response.json["code"]) == (403, "own_timesheet")


def test_only_active_reviewer_approves_their_own_timesheet_with_a_flag_and_an_audit_entry(
    client, create_timesheet, manager, create_admin
):
    create_admin(status="deactivated")
    timesheet = create_timesheet(user=manager, status="submitted")

    response = client.post(f"/timesheets/{timesheet.id}/approve")

    assert (response.json["status"], response.json["flags"]) == ("approved", ["self_reviewed"])
    assert [entry.action for entry in load_all(AuditEntry)] == ["own_time_reviewed"]


@pytest.mark.parametrize("status", ["draft", "submitted", "rejected"])
def test_adjust_changes_and_submits_in_one_step(client, create_timesheet, status):
    timesheet = create_timesheet(status=status)

    response = client.post(f"/timesheets/{timesheet.id}/adjust", json={"breakMin": 60, "reason": "Long lunch"})

    assert (response.json["status"], response.json["hours"], response.json["flags"]) == ("submitted", 7, ["corrected"])


def test_approved_timesheet_cannot_be_adjusted(client, create_timesheet):
    timesheet = create_timesheet(status="approved")

    response = client.post(f"/timesheets/{timesheet.id}/adjust", json={"breakMin": 60, "reason": "Long lunch"})

    assert response.json["code"] == "timesheet_approved"


@pytest.mark.parametrize(("block", "expected_block"), [("rejected", None), ("pending", "pending")])
def test_adjust_lifts_only_the_block_of_a_rejected_clock_in(client, create_timesheet, block, expected_block):
    timesheet = create_timesheet(clock_in_block=block)
    clock_in = (timesheet.clock_in + timedelta(hours=1)).isoformat()

    response = client.post(f"/timesheets/{timesheet.id}/adjust", json={"clockIn": clock_in, "reason": "Came at one"})

    assert response.json["clockInBlock"] == expected_block


def test_added_timesheet_is_submitted_and_flagged(client, missed_shift):
    response = client.post("/timesheets", json=build_entry(missed_shift))

    assert response.status_code == 201
    assert (response.json["status"], response.json["hours"]) == ("submitted", 7.5)
    assert response.json["flags"] == ["recorded_by_manager"]


def test_added_timesheet_completes_the_shift_and_clears_its_no_show(client, missed_shift, clock):
    missed_shift.no_show_at = clock.now
    save(missed_shift)

    client.post("/timesheets", json=build_entry(missed_shift))

    assert (missed_shift.status, missed_shift.no_show_at) == ("completed", None)


def test_second_timesheet_for_a_shift_and_user_gets_409(client, missed_shift):
    client.post("/timesheets", json=build_entry(missed_shift))

    assert client.post("/timesheets", json=build_entry(missed_shift)).json["code"] == "timesheet_exists"


def test_timesheet_for_a_former_assignee_leaves_the_shift_as_it_is(client, missed_shift, create_user):
    former_user = create_user()
    save(FormerAssignee(shift_id=missed_shift.id, user_id=former_user.id))

    response = client.post("/timesheets", json=build_entry(missed_shift, userId=former_user.id))

    assert (response.json["userId"], missed_shift.status) == (str(former_user.id), "assigned")


def test_timesheet_for_someone_who_was_never_assigned_is_refused(client, missed_shift, create_user):
    response = client.post("/timesheets", json=build_entry(missed_shift, userId=create_user().id))

    assert (response.status_code, response.json["code"]) == (422, "not_an_assignee")


def test_timesheet_for_someone_who_is_clocked_in_is_refused(client, create_shift, create_user, managed_event):
    shift = create_shift(event=managed_event, user=create_user(), clock_in_at=managed_event.start)

    assert client.post("/timesheets", json=build_entry(shift)).json["code"] == "still_clocked_in"


def test_timesheet_for_a_shift_of_another_event_gets_404(client, create_shift, create_user):
    assert client.post("/timesheets", json=build_entry(create_shift(user=create_user()))).status_code == 404
