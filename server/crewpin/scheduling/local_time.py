"""Conversions between UTC instants and the wall-clock time of a venue."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo


def compute_work_date(start: datetime, time_zone: str) -> date:
    return start.astimezone(ZoneInfo(time_zone)).date()


def convert_to_local_time(instant: datetime, time_zone: str) -> datetime:
    """Return the naive wall-clock time of instant in time_zone."""
    return instant.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)


def resolve_local_time(local_time: datetime, time_zone: str) -> datetime | None:
    """Return the UTC instant of a naive local_time, or None if a clock change skips it.

    A local_time that occurs twice resolves to the occurrence that its fold attribute selects,
    by default the first.
    """
    instant = local_time.replace(tzinfo=ZoneInfo(time_zone)).astimezone(UTC)
    return instant if convert_to_local_time(instant, time_zone) == local_time else None


def compute_week_start(day: date) -> date:
    """Return the Monday of the week that contains day."""
    return day - timedelta(days=day.weekday())


def format_local_start(start: datetime, time_zone: str) -> str:
    """Format start for a notification, as in "Thu 14 Jan, 18:00"."""
    local_time = convert_to_local_time(start, time_zone)
    return f"{local_time:%a} {local_time.day} {local_time:%b, %H:%M}"


def format_work_date(work_date: date) -> str:
    """Format work_date for a permanent record, as in "Thu 14 Jan 2027"."""
    return f"{work_date:%a} {work_date.day} {work_date:%b %Y}"
