from datetime import timedelta
from decimal import Decimal

import pytest

from crewpin.timesheets import recording
from crewpin.timesheets.enums import ClockInBlock, TimesheetFlag
from crewpin.timesheets.errors import TimesheetApprovedError


@pytest.fixture
def shift(create_shift, create_user):
    return create_shift(user=create_user(), break_min=30)


@pytest.fixture
def create_draft(shift, clock):
    def create(**values):
        defaults = {"clock_in": shift.start, "clock_out": shift.end, "flags": []}
        return recording.create_draft_timesheet(shift, user_id=shift.user_id, now=clock.now, **{**defaults, **values})

    return create


@pytest.fixture
def sync_clock_out(shift, clock):
    return lambda: recording.replace_auto_closed_clock_out(
        shift,
        user_id=shift.user_id,
        clock_out=shift.end + timedelta(minutes=15),
        flags=[TimesheetFlag.OFFLINE],
        now=clock.now,
    )


def test_draft_has_the_planned_break_and_the_rate_of_the_shift(create_draft):
    timesheet = create_draft()

    assert (timesheet.status, timesheet.hours, timesheet.amount_cents) == ("draft", Decimal("7.50"), 11625)


def test_draft_truncates_the_clock_times_to_the_minute(create_draft, shift):
    timesheet = create_draft(clock_in=shift.start + timedelta(seconds=59), clock_out=shift.end + timedelta(seconds=59))

    assert (timesheet.clock_in, timesheet.clock_out) == (shift.start, shift.end)


@pytest.mark.parametrize(("worked_min", "expected_break_min"), [(29, 0), (30, 30)])
def test_draft_takes_the_planned_break_only_if_it_fits(create_draft, shift, worked_min, expected_break_min):
    timesheet = create_draft(clock_out=shift.start + timedelta(minutes=worked_min))

    assert timesheet.break_min == expected_break_min


def test_clock_out_dated_before_the_clock_in_gives_zero_hours(create_draft, shift):
    assert create_draft(clock_out=shift.start - timedelta(minutes=5)).hours == 0


def test_second_clock_out_returns_the_existing_timesheet(create_draft, shift):
    first_timesheet = create_draft()

    second_timesheet = create_draft(clock_out=shift.end + timedelta(hours=1))

    assert (second_timesheet.id, second_timesheet.clock_out) == (first_timesheet.id, shift.end)


def test_draft_is_flagged_when_the_worker_set_the_rate(create_draft, shift):
    shift.rate_set_by_id = shift.user_id

    assert create_draft().flags == ["own_rate"]


def test_late_clock_out_replaces_the_auto_closed_time_and_flag(create_draft, sync_clock_out):
    create_draft(flags=[TimesheetFlag.AUTO_CLOSED])

    timesheet = sync_clock_out()

    assert (timesheet.hours, timesheet.flags) == (Decimal("7.75"), ["offline"])


@pytest.mark.parametrize("flags", [[], [TimesheetFlag.AUTO_CLOSED, TimesheetFlag.CORRECTED]])
def test_late_clock_out_does_not_replace_a_recorded_or_corrected_time(create_draft, sync_clock_out, flags):
    create_draft(flags=flags)

    assert sync_clock_out() is None


def test_late_clock_out_does_not_change_a_submitted_timesheet(create_draft, sync_clock_out):
    create_draft(flags=[TimesheetFlag.AUTO_CLOSED]).status = "submitted"

    assert sync_clock_out() is None


@pytest.mark.parametrize("block", [None, ClockInBlock.REJECTED])
def test_review_of_the_clock_in_replaces_the_pending_block(create_draft, shift, manager, clock, block):
    timesheet = create_draft(clock_in_block=ClockInBlock.PENDING)

    recording.set_clock_in_block(shift.id, user_id=shift.user_id, block=block, actor_id=manager.id, now=clock.now)

    assert timesheet.clock_in_block is block


def test_approved_timesheet_cannot_become_a_no_show(create_timesheet, manager, clock):
    timesheet = create_timesheet(status="approved")

    with pytest.raises(TimesheetApprovedError):
        recording.set_timesheet_no_show(
            timesheet.shift_id, user_id=timesheet.user_id, is_no_show=True, actor_id=manager.id, now=clock.now
        )
