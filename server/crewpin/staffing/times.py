"""The start and end of events and shifts, as requests give them."""

from collections.abc import Mapping
from datetime import UTC, date, datetime, timedelta
from typing import Any

from marshmallow import fields

from crewpin.core.schemas import MAX_YEAR, MIN_YEAR
from crewpin.scheduling.local_time import convert_to_local_time, resolve_local_time
from crewpin.staffing.errors import InvalidFieldError

MAX_SHIFT_DURATION = timedelta(hours=24)


class VenueTime(fields.String):
    """An RFC 3339 timestamp, or a wall-clock time without an offset, which resolve_time reads in the venue's zone."""

    default_error_messages = {
        "time": "Enter a date and time.",
        "year": f"The year must be from {MIN_YEAR} to {MAX_YEAR}.",
    }

    def __init__(self, **options: Any) -> None:
        description = "An RFC 3339 timestamp, or the venue's local time without an offset, such as 2027-03-05T18:00."
        super().__init__(metadata={"description": description}, **options)

    def _deserialize(self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **options: Any) -> Any:
        try:
            time = datetime.fromisoformat(super()._deserialize(value, attr, data, **options))
        except ValueError as error:
            raise self.make_error("time") from error
        if not MIN_YEAR <= time.year <= MAX_YEAR:
            raise self.make_error("year")
        return time


def resolve_time(time: datetime, *, time_zone: str, field: str) -> datetime:
    """Return the UTC instant of a loaded VenueTime. field names the request field for the error."""
    instant = time.astimezone(UTC) if time.tzinfo else resolve_local_time(time, time_zone)
    if instant is None:
        raise InvalidFieldError(
            field, f"{time:%H:%M} doesn't exist on {time.day} {time:%B}, when the clocks go forward."
        )
    return instant


def compute_local_offset(old_start: datetime, new_start: datetime, *, time_zone: str) -> timedelta:
    """Return how far the venue's wall clock moves from old_start to new_start."""
    return convert_to_local_time(new_start, time_zone) - convert_to_local_time(old_start, time_zone)


def compute_day_offset(start: datetime, new_date: date, *, time_zone: str) -> timedelta:
    return new_date - convert_to_local_time(start, time_zone).date()


def move_time(instant: datetime, offset: timedelta, *, time_zone: str, field: str) -> datetime:
    """Move instant by offset on the venue's wall clock, so that 18:00 stays 18:00 across a clock change."""
    return resolve_time(convert_to_local_time(instant, time_zone) + offset, time_zone=time_zone, field=field)


def check_period(start: datetime, end: datetime, *, field: str = "end") -> None:
    if end <= start:
        raise InvalidFieldError(field, "The end must be after the start.")


def check_shift_times(start: datetime, end: datetime, *, break_min: int, field_prefix: str = "") -> None:
    check_period(start, end, field=f"{field_prefix}end")
    if end - start > MAX_SHIFT_DURATION:
        raise InvalidFieldError(f"{field_prefix}end", "A shift can be at most 24 hours long.")
    if timedelta(minutes=break_min) > end - start:
        raise InvalidFieldError(f"{field_prefix}breakMin", "The break can't be longer than the shift.")
