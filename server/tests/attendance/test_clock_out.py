from datetime import datetime, timedelta
from decimal import Decimal

from crewpin.scheduling.enums import ShiftStatus
from crewpin.timesheets.models import Timesheet
from tests.factories.scheduling import at_new_york, build_fix
from tests.support.database import count_rows, load_all


def test_clock_out_returns_the_draft_timesheet_with_the_planned_break(create_staffed_event, clock_in, clock_out, clock):
    staffed = create_staffed_event(break_min=30)
    clock_in(staffed.worker_client, staffed.shift)
    clock.advance(hours=8)

    response = clock_out(staffed.worker_client, staffed.shift)

    (timesheet,) = load_all(Timesheet)
    assert (response.json["timesheetId"], response.json["hours"]) == (str(timesheet.id), 7.5)
    assert (timesheet.status, staffed.shift.status) == ("draft", ShiftStatus.COMPLETED)


def test_tracking_ends_30_minutes_after_the_clock_out(staffed, clock_in, clock_out, clock):
    clock_in(staffed.worker_client, staffed.shift)
    clock.advance(hours=8)

    response = clock_out(staffed.worker_client, staffed.shift)

    assert response.json["trackingEndsAt"] == (clock.now + timedelta(minutes=30)).isoformat()


def test_off_site_clock_out_is_accepted_and_flags_the_timesheet(staffed, clock_in, clock_out):
    clock_in(staffed.worker_client, staffed.shift)

    response = clock_out(staffed.worker_client, staffed.shift, **build_fix(2000, 20))

    assert (response.json["status"], response.json["flags"]) == ("accepted", ["off_site"])
    assert "off_site" in load_all(Timesheet)[0].flags


def test_clock_out_needs_no_fix(staffed, clock_in, clock_out):
    clock_in(staffed.worker_client, staffed.shift)

    response = clock_out(staffed.worker_client, staffed.shift, lat=None, lng=None, accuracyM=None)

    assert (response.json["status"], response.json["flags"]) == ("accepted", [])


def test_online_clock_out_without_a_clock_in_returns_409(staffed, clock_out):
    response = clock_out(staffed.worker_client, staffed.shift)

    assert (response.status_code, response.json["code"]) == (409, "not_clocked_in")


def test_second_online_clock_out_returns_409(staffed, clock_in, clock_out):
    clock_in(staffed.worker_client, staffed.shift)
    clock_out(staffed.worker_client, staffed.shift)

    assert clock_out(staffed.worker_client, staffed.shift).json["code"] == "already_clocked_out"


def test_repeated_taps_and_retries_give_one_timesheet(staffed, clock_in, build_clock_body):
    for _ in range(3):
        clock_in(staffed.worker_client, staffed.shift)
    body = build_clock_body(staffed.shift, "out")

    first, retry = (staffed.worker_client.post("/clock-events", json=body) for _ in range(2))

    assert retry.json["timesheetId"] == first.json["timesheetId"]
    assert count_rows(Timesheet) == 1


def test_overnight_clock_out_leaves_the_next_days_shift_untouched(
    create_staffed_event, create_shift, clock_in, clock_out, clock
):
    staffed = create_staffed_event(start=at_new_york(5, 18), end=at_new_york(6, 2), break_min=30)
    next_shift = create_shift(user=staffed.worker, start=at_new_york(6, 14))
    clock.move_to(at_new_york(5, 18))
    clock_in(staffed.worker_client, staffed.shift)
    clock.move_to(at_new_york(6, 2, 10))

    response = clock_out(staffed.worker_client, staffed.shift)

    assert response.json["hours"] == 7.67
    assert (next_shift.status, next_shift.clock_in_at) == (ShiftStatus.ASSIGNED, None)


def test_back_to_back_shifts_can_share_a_timestamp(create_staffed_event, create_shift, clock_in, clock_out, clock):
    staffed = create_staffed_event(start=at_new_york(5, 12), end=at_new_york(5, 17))
    evening_shift = create_shift(user=staffed.worker, start=at_new_york(5, 17), end=at_new_york(5, 23))
    clock.move_to(at_new_york(5, 12))
    clock_in(staffed.worker_client, staffed.shift)

    clock.move_to(at_new_york(5, 17))
    first_out = clock_out(staffed.worker_client, staffed.shift)
    second_in = clock_in(staffed.worker_client, evening_shift)
    clock.move_to(at_new_york(5, 23))
    second_out = clock_out(staffed.worker_client, evening_shift)

    assert (first_out.json["hours"], second_out.json["hours"]) == (5, 6)
    assert datetime.fromisoformat(second_in.json["trackingEndsAt"]) == at_new_york(6, 3)


def test_next_clock_in_closes_the_previous_shift_at_its_scheduled_end(staffed, create_shift, clock_in, clock):
    next_shift = create_shift(user=staffed.worker, start=staffed.shift.end + timedelta(hours=1))
    clock.move_to(staffed.shift.start)
    clock_in(staffed.worker_client, staffed.shift)
    clock.move_to(next_shift.start)

    clock_in(staffed.worker_client, next_shift)

    (timesheet,) = load_all(Timesheet)
    assert (timesheet.hours, timesheet.flags) == (Decimal(8), ["auto_closed"])
    assert next_shift.status is ShiftStatus.IN_PROGRESS


def test_early_next_clock_in_closes_the_previous_shift_at_that_moment(staffed, create_shift, clock_in, clock):
    next_shift = create_shift(user=staffed.worker, start=staffed.shift.end)
    clock_in(staffed.worker_client, staffed.shift)
    clock.move_to(next_shift.start - timedelta(minutes=20))

    clock_in(staffed.worker_client, next_shift)

    assert staffed.shift.clock_out_at == clock.now


def test_rejected_next_clock_in_leaves_the_previous_shift_in_progress(staffed, create_shift, clock_in, clock):
    next_shift = create_shift(user=staffed.worker, start=staffed.shift.end)
    clock_in(staffed.worker_client, staffed.shift)
    clock.move_to(next_shift.start)

    clock_in(staffed.worker_client, next_shift, **build_fix(2000, 20))

    assert staffed.shift.status is ShiftStatus.IN_PROGRESS
