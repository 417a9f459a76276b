import json
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest

from crewpin.timesheets.rules import (
    Schedule,
    WorkedTime,
    calculate_amount_cents,
    calculate_hours,
    calculate_max_break_min,
    is_off_schedule,
    truncate_to_minute,
)

# The app's tests read the same file.
CASES_PATH = Path(__file__).parents[3] / "test" / "cases" / "timesheet-pay.json"
CASES = json.loads(CASES_PATH.read_text(), parse_float=Decimal)

START = datetime(2027, 1, 5, 9, tzinfo=UTC)
END = datetime(2027, 1, 5, 17, tzinfo=UTC)
SCHEDULE = Schedule(START, END)


@pytest.mark.parametrize("case", CASES["hours"], ids=lambda case: case["name"])
def test_hours_are_elapsed_minutes_less_the_break_to_two_decimals(case):
    worked_time = WorkedTime(
        datetime.fromisoformat(case["clockIn"]),
        datetime.fromisoformat(case["clockOut"]),
        case["breakMin"],
    )

    assert calculate_hours(worked_time) == case["hours"]


@pytest.mark.parametrize("case", CASES["amounts"], ids=lambda case: case["name"])
def test_amount_is_hours_times_rate_rounded_half_up(case):
    assert calculate_amount_cents(case["hours"], case["rateCents"]) == case["amountCents"]


def test_hours_count_elapsed_time_when_both_instants_share_a_zone_with_daylight_saving():
    zone = ZoneInfo("America/New_York")
    clock_in = datetime(2027, 3, 13, 22, tzinfo=zone)
    clock_out = datetime(2027, 3, 14, 6, tzinfo=zone)

    assert calculate_hours(WorkedTime(clock_in, clock_out, 0)) == 7


def test_truncation_never_rounds_up():
    assert truncate_to_minute(START + timedelta(seconds=59.999)) == START


@pytest.mark.parametrize(("worked_min", "expected_max_min"), [(479, 479), (480, 480), (481, 480)])
def test_max_break_is_the_shorter_of_worked_and_scheduled_time(worked_min, expected_max_min):
    clock_out = START + timedelta(minutes=worked_min)

    max_break_min = calculate_max_break_min(WorkedTime(START, clock_out, 0), SCHEDULE)

    assert max_break_min == expected_max_min


@pytest.mark.parametrize("field_name", ["clock_in", "clock_out"])
@pytest.mark.parametrize(("offset_min", "expected"), [(-16, True), (-15, False), (15, False), (16, True)])
def test_a_time_more_than_15_minutes_from_the_schedule_is_off_schedule(field_name, offset_min, expected):
    times = {"clock_in": START, "clock_out": END}
    times[field_name] += timedelta(minutes=offset_min)

    assert is_off_schedule(WorkedTime(**times, break_min=0), SCHEDULE) is expected
