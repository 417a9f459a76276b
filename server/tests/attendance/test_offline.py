from datetime import timedelta

import pytest

from crewpin.attendance.jobs import close_overdue_shifts
from crewpin.attendance.models import ClockEvent
from crewpin.scheduling.enums import ShiftStatus
from crewpin.timesheets.models import Timesheet
from tests.factories.scheduling import at_new_york, build_fix
from tests.support.database import count_rows, load_all


@pytest.fixture
def staffed(create_staffed_event, clock):
    """A shift from 18:00 to 23:00 on 5 March with a 30-minute break. The clock is at its start."""
    clock.move_to(at_new_york(5, 18))
    return create_staffed_event(start=at_new_york(5, 18), end=at_new_york(5, 23), break_min=30)


@pytest.fixture
def sync(staffed, build_clock_body, clock):
    """Send an event that was queued at `at` by a phone whose clock is ahead by skew."""

    def post(event_type, at, *, shift=staffed.shift, skew=timedelta(0), **values):
        body = build_clock_body(shift, event_type, at=at, offline=True, sentAt=(clock.now + skew).isoformat(), **values)
        return staffed.worker_client.post("/clock-events", json=body).json

    return post


@pytest.fixture
def auto_closed_timesheet(staffed, clock_in, clock):
    clock_in(staffed.worker_client, staffed.shift)
    clock.move_to(at_new_york(6, 9))
    close_overdue_shifts(clock.now)
    return load_all(Timesheet)[0]


def test_shift_worked_offline_syncs_the_next_morning_with_its_own_times(sync, clock):
    clock.move_to(at_new_york(6, 9))

    results = [sync("in", at_new_york(5, 17, 55)), sync("out", at_new_york(5, 23, 25))]

    assert [(result["status"], result["flags"]) for result in results] == [("accepted", ["offline"])] * 2
    assert results[1]["hours"] == 5
    assert "offline" in load_all(Timesheet)[0].flags


def test_queued_event_waits_through_an_ended_session(staffed, create_client, build_clock_body):
    body = build_clock_body(staffed.shift, offline=True)
    staffed.worker_client.post("/auth/logout")

    statuses = [
        client.post("/clock-events", json=body).status_code
        for client in (staffed.worker_client, create_client(staffed.worker))
    ]

    assert statuses == [401, 201]
    assert count_rows(ClockEvent) == 1


def test_fast_device_clock_keeps_its_time_and_flags_the_timesheet(staffed, clock_in, sync, clock):
    clock_in(staffed.worker_client, staffed.shift)
    clock.move_to(at_new_york(5, 23, 30))

    result = sync("out", at_new_york(5, 23, 20), skew=timedelta(minutes=20))

    (timesheet,) = load_all(Timesheet)
    assert result["flags"] == ["offline", "clock_skew"]
    assert (timesheet.clock_out, timesheet.clock_skew_s) == (at_new_york(5, 23, 20), 1200)
    assert "clock_skew" in timesheet.flags


@pytest.mark.parametrize(("skew_s", "expected"), [(120, None), (121, 121), (-120, None), (-121, -121)])
def test_skew_is_flagged_beyond_two_minutes(sync, skew_s, expected):
    assert sync("in", at_new_york(5, 17, 45), skew=timedelta(seconds=skew_s))["clockSkewS"] == expected


def test_time_in_the_future_is_skew_even_without_sent_at(staffed, clock_in):
    assert (
        clock_in(staffed.worker_client, staffed.shift, at=at_new_york(5, 19), offline=True).json["clockSkewS"] == 3600
    )


def test_window_is_checked_against_the_device_time(sync):
    assert sync("in", at_new_york(5, 17, 29))["rejectReason"] == "outside_window"


def test_skew_makes_a_window_failure_pending(sync):
    result = sync("in", at_new_york(5, 17), skew=timedelta(hours=-1))

    assert (result["status"], result["flags"]) == ("pending_confirmation", ["offline", "clock_skew", "outside_window"])


def test_queued_clock_in_outside_the_geofence_is_rejected(sync, clock):
    assert sync("in", clock.now, **build_fix(2000, 20))["rejectReason"] == "outside_geofence"


def test_event_for_a_reassigned_shift_is_pending_and_changes_nothing(staffed, sync, create_user, clock):
    staffed.manager_client.patch(f"/shifts/{staffed.shift.id}", json={"userId": str(create_user().id)})

    result = sync("in", clock.now)

    assert (result["status"], result["conflict"]) == ("pending_confirmation", "shift_reassigned")
    assert staffed.shift.status is ShiftStatus.ASSIGNED


def test_online_event_for_a_reassigned_shift_returns_404(staffed, clock_in):
    staffed.manager_client.patch(f"/shifts/{staffed.shift.id}", json={"userId": None})

    assert clock_in(staffed.worker_client, staffed.shift).status_code == 404


def test_event_for_a_cancelled_shift_is_shown_to_the_manager(staffed, sync, clock):
    staffed.manager_client.post(f"/shifts/{staffed.shift.id}/cancel")

    sync("in", clock.now)

    assert staffed.manager_client.get("/clock-events/pending").json["items"][0]["conflict"] == "shift_cancelled"


def test_event_does_not_replace_a_time_that_a_manager_recorded(staffed, clock_in, sync, clock):
    clock_in(staffed.manager_client, staffed.shift, userId=str(staffed.worker.id), reason="No signal")

    assert sync("in", at_new_york(5, 17, 50))["conflict"] == "already_recorded"
    assert staffed.shift.clock_in_at == clock.now


def test_clock_out_without_a_clock_in_creates_no_timesheet(sync, clock):
    assert sync("out", clock.now)["conflict"] == "no_clock_in"
    assert count_rows(Timesheet) == 0


def test_clock_out_dated_before_the_clock_in_does_not_finish_the_shift(staffed, clock_in, sync):
    clock_in(staffed.worker_client, staffed.shift)

    assert sync("out", at_new_york(5, 17, 59))["conflict"] == "no_clock_in"
    assert staffed.shift.status is ShiftStatus.IN_PROGRESS


def test_old_clock_in_does_not_close_the_shift_being_worked_now(staffed, create_shift, clock_in, sync):
    morning_shift = create_shift(user=staffed.worker, start=at_new_york(5, 8))
    clock_in(staffed.worker_client, staffed.shift)

    assert sync("in", at_new_york(5, 8), shift=morning_shift)["conflict"] == "already_recorded"
    assert staffed.shift.status is ShiftStatus.IN_PROGRESS


def test_confirming_a_conflict_changes_no_shift(staffed, sync, clock):
    event_id = sync("out", clock.now)["id"]

    assert staffed.manager_client.post(f"/clock-events/{event_id}/confirm").json["status"] == "accepted"
    assert (staffed.shift.status, staffed.shift.clock_in_status) == (ShiftStatus.ASSIGNED, None)


def test_late_clock_out_replaces_the_auto_close_in_a_draft(staffed, auto_closed_timesheet, sync):
    result = sync("out", at_new_york(6, 2, 59))

    assert (result["status"], staffed.shift.clock_out_at) == ("accepted", at_new_york(6, 2, 59))
    assert (auto_closed_timesheet.clock_out, "auto_closed" in auto_closed_timesheet.flags) == (
        at_new_york(6, 2, 59),
        False,
    )


def test_clock_out_dated_at_the_auto_close_does_not_replace_it(auto_closed_timesheet, sync):
    assert sync("out", at_new_york(6, 3))["conflict"] == "already_recorded"
    assert auto_closed_timesheet.clock_out == at_new_york(5, 23)


def test_late_clock_out_does_not_change_a_submitted_timesheet(staffed, auto_closed_timesheet, sync):
    staffed.worker_client.post(f"/timesheets/{auto_closed_timesheet.id}/submit", json={})

    assert sync("out", at_new_york(5, 23, 25))["conflict"] == "already_recorded"
    assert auto_closed_timesheet.clock_out == at_new_york(5, 23)


def test_attempt_that_the_app_refused_is_stored_as_rejected(sync):
    result = sync("in", at_new_york(5, 17, 55), deviceRejectReason="face_mismatch")

    assert (result["status"], result["rejectReason"]) == ("rejected", "face_mismatch")


def test_attempt_that_the_app_refused_does_not_start_the_shift(sync, staffed):
    sync("in", at_new_york(5, 17, 55), deviceRejectReason="face_mismatch")

    assert staffed.shift.status is ShiftStatus.ASSIGNED


def test_clock_out_cannot_be_reported_as_refused(sync):
    result = sync("out", at_new_york(5, 18), deviceRejectReason="outside_window")

    assert list(result["fields"]) == ["deviceRejectReason"]
