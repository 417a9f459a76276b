import pytest

from tests.factories.payroll import RUN_DATES
from tests.factories.scheduling import at_new_york

CLOCK_IN_AT, CLOCK_OUT_AT = at_new_york(5, 17, 55), at_new_york(5, 22, 40)


@pytest.fixture
def staffed(create_staffed_event, clock):
    clock.move_to(at_new_york(5, 17))
    return create_staffed_event(start=at_new_york(5, 18), end=at_new_york(5, 23))


@pytest.fixture
def sync_work(staffed, build_clock_body, clock):
    """Send a queued clock-in and clock-out before the shift's end, and return their ids."""

    def post_clock_events():
        clock.move_to(at_new_york(5, 22, 45))
        bodies = [
            build_clock_body(staffed.shift, event_type, at=at, offline=True, sentAt=clock.now.isoformat())
            for event_type, at in [("in", CLOCK_IN_AT), ("out", CLOCK_OUT_AT)]
        ]
        return [staffed.worker_client.post("/clock-events", json=body).json["id"] for body in bodies]

    return post_clock_events


@pytest.fixture
def acknowledged_work(staffed, sync_work):
    staffed.manager_client.post(f"/shifts/{staffed.shift.id}/cancel")
    staffed.manager_client.post("/clock-events/confirm", json={"ids": sync_work()})


def list_missing(staffed):
    return staffed.manager_client.get("/timesheet-queue/missing").json["items"]


def post_timesheet(staffed):
    times = {"clockIn": CLOCK_IN_AT.isoformat(), "clockOut": CLOCK_OUT_AT.isoformat(), "breakMin": 0}
    body = {"shiftId": staffed.shift.id, "userId": staffed.worker.id, "reason": "Worked offline", **times}
    return staffed.manager_client.post("/timesheets", json=body)


def post_dismissal(staffed):
    body = {"shiftId": staffed.shift.id, "userId": staffed.worker.id, "reason": "Sent home at the gate"}
    return staffed.manager_client.post("/timesheet-queue/dismiss", json=body)


def test_acknowledged_work_on_a_cancelled_shift_is_queued_with_its_clock_times(staffed, acknowledged_work):
    (item,) = list_missing(staffed)

    assert (item["state"], item["userId"]) == ("shift_cancelled", str(staffed.worker.id))
    assert (item["clockIn"], item["clockOut"]) == ("2027-03-05T22:55:00+00:00", "2027-03-06T03:40:00+00:00")


def test_acknowledged_work_on_a_reassigned_shift_is_queued_for_the_former_assignee(staffed, sync_work, create_user):
    staffed.manager_client.patch(f"/shifts/{staffed.shift.id}", json={"userId": create_user().id})

    staffed.manager_client.post("/clock-events/confirm", json={"ids": sync_work()})

    (item,) = list_missing(staffed)
    assert (item["state"], item["userId"], item["isAssignee"]) == ("shift_reassigned", str(staffed.worker.id), False)


def test_acknowledged_work_is_counted_in_the_summary(staffed, acknowledged_work):
    assert staffed.manager_client.get("/timesheet-queue/summary").json["missingCount"] == 1


def test_pending_work_is_only_in_the_clock_event_queue(staffed, sync_work):
    staffed.manager_client.post(f"/shifts/{staffed.shift.id}/cancel")

    sync_work()

    assert list_missing(staffed) == []


def test_worker_who_is_assigned_again_is_queued_once(staffed, sync_work, clock):
    staffed.manager_client.patch(f"/shifts/{staffed.shift.id}", json={"userId": None})
    staffed.manager_client.post("/clock-events/confirm", json={"ids": sync_work()})

    staffed.manager_client.patch(f"/shifts/{staffed.shift.id}", json={"userId": staffed.worker.id})
    clock.move_to(staffed.shift.end)

    assert [item["state"] for item in list_missing(staffed)] == ["no_record"]


def test_adding_a_timesheet_removes_the_work_from_the_queue(staffed, acknowledged_work):
    assert post_timesheet(staffed).status_code == 201
    assert list_missing(staffed) == []


def test_dismissal_removes_the_work_from_the_queue(staffed, acknowledged_work):
    assert post_dismissal(staffed).status_code == 204
    assert list_missing(staffed) == []


def test_dismissed_work_is_a_cancelled_shift_in_the_pay_run_preview(staffed, acknowledged_work, payroll_client):
    post_dismissal(staffed)

    preview = payroll_client.get("/pay-runs/preview", query_string={**RUN_DATES, "to": "2027-03-05"}).json

    assert [each["state"] for each in preview["states"] if each["count"]] == ["cancelled"]


def test_dismissal_sends_its_reason_to_the_worker_once(staffed, acknowledged_work):
    post_dismissal(staffed)

    notifications = staffed.worker_client.get("/notifications").json["items"]

    assert sum("Sent home at the gate" in each["body"] for each in notifications) == 1


def test_work_that_has_a_timesheet_cannot_be_dismissed(staffed, acknowledged_work):
    post_timesheet(staffed)

    assert post_dismissal(staffed).status_code == 409
