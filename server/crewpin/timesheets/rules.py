"""Hours and pay arithmetic. Durations are elapsed time, and money is decimal."""

from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal

MAX_SCHEDULE_DEVIATION = timedelta(minutes=15)
MAX_ENTRY_DEVIATION = timedelta(hours=24)
HOURS_PRECISION = Decimal("0.01")


@dataclass(frozen=True)
class WorkedTime:
    clock_in: datetime
    clock_out: datetime
    break_min: int


@dataclass(frozen=True)
class Schedule:
    start: datetime
    end: datetime


def truncate_to_minute(instant: datetime) -> datetime:
    return instant.astimezone(UTC).replace(second=0, microsecond=0)


def count_elapsed_minutes(start: datetime, end: datetime) -> int:
    # Subtraction within one zone compares wall-clock times, which ignores a change of UTC offset.
    return (end.astimezone(UTC) - start.astimezone(UTC)) // timedelta(minutes=1)


def calculate_hours(worked_time: WorkedTime) -> Decimal:
    elapsed_min = count_elapsed_minutes(worked_time.clock_in, worked_time.clock_out)
    hours = Decimal(elapsed_min - worked_time.break_min) / 60
    return hours.quantize(HOURS_PRECISION, ROUND_HALF_UP)


def calculate_amount_cents(hours: Decimal, rate_cents: int) -> int:
    """Round half away from zero, so that negated hours give the negated amount."""
    return int((hours * rate_cents).to_integral_value(ROUND_HALF_UP))


def calculate_max_break_min(worked_time: WorkedTime, schedule: Schedule) -> int:
    return min(
        count_elapsed_minutes(worked_time.clock_in, worked_time.clock_out),
        count_elapsed_minutes(schedule.start, schedule.end),
    )


def fit_break(worked_time: WorkedTime, schedule: Schedule) -> WorkedTime:
    """Drop a break that is longer than the maximum."""
    if worked_time.break_min > calculate_max_break_min(worked_time, schedule):
        return replace(worked_time, break_min=0)
    return worked_time


def is_off_schedule(worked_time: WorkedTime, schedule: Schedule) -> bool:
    deviation = max(abs(worked_time.clock_in - schedule.start), abs(worked_time.clock_out - schedule.end))
    return deviation > MAX_SCHEDULE_DEVIATION


def is_plausible_time(instant: datetime, schedule: Schedule) -> bool:
    """Whether a typed time can belong to the shift, as opposed to having a mistyped date."""
    return schedule.start - MAX_ENTRY_DEVIATION <= instant <= schedule.end + MAX_ENTRY_DEVIATION
