from datetime import date, timedelta
from uuid import uuid4

import pytest

from crewpin.core.audit import AuditEntry
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Shift
from crewpin.timesheets.models import Timesheet
from crewpin.users.models import UserStatus
from tests.support.database import count_rows, load_all


@pytest.fixture
def post_shifts(manager_client, event):
    line = {"role": "Host", "start": "2027-03-06T02:00:00Z", "end": "2027-03-06T08:00:00Z", "rateCents": 1450}
    return lambda **overrides: manager_client.post("/shifts", json={"eventId": str(event.id), **line, **overrides})


def patch_shift(staffed, **body):
    return staffed.manager_client.patch(f"/shifts/{staffed.shift.id}", json=body)


def list_kinds(notifications):
    return [notification.kind for notification in notifications]


def test_create_returns_each_shift_with_the_venues_work_date(post_shifts):
    response = post_shifts(shiftCount=3)

    assert response.status_code == 201
    assert [item["workDate"] for item in response.json["items"]] == ["2027-03-05"] * 3


def test_assignee_gets_one_of_the_new_shifts(post_shifts, create_user):
    items = post_shifts(shiftCount=2, userId=str(create_user().id)).json["items"]

    assert sorted(item["status"] for item in items) == ["assigned", "open"]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"end": "2027-03-06T02:00:00Z"}, "end"),
        ({"end": "2027-03-07T02:01:00Z"}, "end"),
        ({"breakMin": 361}, "breakMin"),
        ({"rateCents": -1}, "rateCents"),
        ({"rateCents": 14.5}, "rateCents"),
        ({"shiftCount": 5001}, "shiftCount"),
        ({"positionId": str(uuid4())}, "positionId"),
        ({"userId": str(uuid4())}, "userId"),
        ({"status": "completed"}, "status"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(post_shifts, overrides, expected_field):
    response = post_shifts(**overrides)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])
    assert count_rows(Shift) == 0


def test_deactivated_assignee_is_refused(post_shifts, create_user):
    assert "userId" in post_shifts(userId=str(create_user(status=UserStatus.DEACTIVATED).id)).json["fields"]


def test_overlapping_shift_for_one_person_is_refused(post_shifts, create_user):
    user_id = str(create_user().id)
    post_shifts(userId=user_id)

    response = post_shifts(userId=user_id, start="2027-03-06T07:59:00Z", end="2027-03-06T12:00:00Z")

    assert (response.status_code, response.json["code"]) == (409, "shift_overlap")


def test_back_to_back_shift_for_one_person_is_accepted(post_shifts, create_user):
    user_id = str(create_user().id)
    post_shifts(userId=user_id)

    assert post_shifts(userId=user_id, start="2027-03-06T08:00:00Z", end="2027-03-06T12:00:00Z").status_code == 201


def test_cancelled_event_takes_no_new_shifts(post_shifts, event, admin_client):
    admin_client.post(f"/events/{event.id}/cancel")

    assert post_shifts().json["code"] == "event_cancelled"


def test_new_times_need_a_new_confirmation(staffed, get_notifications):
    staffed.worker_client.post(f"/shifts/{staffed.shift.id}/confirm")

    patch_shift(staffed, start="2027-03-02T09:00", end="2027-03-02T17:00")

    assert (staffed.shift.confirmed_at, staffed.shift.work_date) == (None, date(2027, 3, 2))
    assert list_kinds(get_notifications(staffed.worker)) == ["shift_changed"]


def test_saving_unchanged_values_notifies_nobody(staffed, get_notifications):
    patch_shift(staffed, start=staffed.shift.start.isoformat(), userId=str(staffed.worker.id))

    assert get_notifications(staffed.worker) == []


def test_new_times_cannot_overlap_the_assignees_other_shift(staffed, create_shift):
    create_shift(user=staffed.worker, start=staffed.shift.end)

    assert (
        patch_shift(staffed, end=(staffed.shift.end + timedelta(minutes=1)).isoformat()).json["code"] == "shift_overlap"
    )


def test_rate_change_is_audited_with_its_author(staffed):
    patch_shift(staffed, rateCents=2000)

    assert load_all(AuditEntry)[0].changes == [{"field": "rateCents", "old": "1550", "new": "2000"}]
    assert staffed.shift.rate_set_by_id == staffed.manager.id


def test_reassigning_tells_both_people(staffed, create_user, get_notifications):
    replacement = create_user()

    patch_shift(staffed, userId=str(replacement.id))

    assert list_kinds(get_notifications(staffed.worker)) == ["shift_unassigned"]
    assert list_kinds(get_notifications(replacement)) == ["shift_assigned"]


def test_unassignment_notice_names_the_former_shift(staffed):
    staffed.manager_client.patch(f"/shifts/{staffed.shift.id}", json={"userId": None})

    (notification,) = staffed.worker_client.get("/notifications").json["items"]

    assert notification["data"] == {"formerShiftId": str(staffed.shift.id)}


def test_null_assignee_reopens_the_shift(staffed):
    assert patch_shift(staffed, userId=None).json["status"] == "open"


def test_shift_in_progress_cannot_be_reassigned(staffed, clock_in, create_user):
    clock_in(staffed.worker_client, staffed.shift)

    assert patch_shift(staffed, userId=str(create_user().id)).json["code"] == "shift_started"


def test_shift_in_progress_can_be_extended(staffed, clock_in):
    clock_in(staffed.worker_client, staffed.shift)

    assert patch_shift(staffed, end=(staffed.shift.end + timedelta(hours=1)).isoformat()).status_code == 200


def test_finished_shift_cannot_be_changed_or_cancelled(staffed, clock_in, clock_out):
    clock_in(staffed.worker_client, staffed.shift)
    clock_out(staffed.worker_client, staffed.shift)

    assert patch_shift(staffed, rateCents=1).json["code"] == "shift_finished"
    assert staffed.manager_client.post(f"/shifts/{staffed.shift.id}/cancel").json["code"] == "shift_finished"


def test_editing_a_line_changes_its_unfinished_shifts(staffed, create_shift, create_user, clock):
    finished = create_shift(event=staffed.event, user=create_user(), clock_in_at=clock.now, clock_out_at=clock.now)
    body = {"shiftIds": [str(staffed.shift.id), str(finished.id)], "breakMin": 45}

    staffed.manager_client.patch(f"/events/{staffed.event.id}/shifts", json=body)

    assert (staffed.shift.break_min, finished.break_min) == (45, 0)


def test_cancelling_twice_tells_the_worker_once(staffed, get_notifications):
    for _ in range(2):
        staffed.manager_client.post(
            f"/events/{staffed.event.id}/shifts/cancel", json={"shiftIds": [str(staffed.shift.id)]}
        )

    assert staffed.shift.status is ShiftStatus.CANCELLED
    assert list_kinds(get_notifications(staffed.worker)) == ["shift_cancelled"]


def test_cancelling_a_shift_in_progress_records_a_flagged_clock_out(staffed, clock_in, clock):
    clock_in(staffed.worker_client, staffed.shift)
    clock.advance(hours=3)

    shift = staffed.manager_client.post(f"/shifts/{staffed.shift.id}/cancel").json

    (timesheet,) = load_all(Timesheet)
    assert (shift["status"], shift["trackingEndsAt"], timesheet.hours) == ("cancelled", None, 3)
    assert "interrupted" in timesheet.flags
