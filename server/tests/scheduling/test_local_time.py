from datetime import UTC, date, datetime

import pytest

from crewpin.scheduling.local_time import compute_work_date, resolve_local_time

NEW_YORK = "America/New_York"


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [
        ("2027-03-14T01:59", "2027-03-14T06:59Z"),
        ("2027-03-14T03:00", "2027-03-14T07:00Z"),
        ("2027-11-07T01:20", "2027-11-07T05:20Z"),
    ],
)
def test_local_time_resolves_to_its_first_occurrence(local_time, expected):
    assert resolve_local_time(datetime.fromisoformat(local_time), NEW_YORK) == datetime.fromisoformat(expected)


@pytest.mark.parametrize("local_time", ["2027-03-14T02:00", "2027-03-14T02:59"])
def test_local_time_that_a_clock_change_skips_does_not_resolve(local_time):
    assert resolve_local_time(datetime.fromisoformat(local_time), NEW_YORK) is None


def test_work_date_is_the_venues_date_not_the_utc_date():
    assert compute_work_date(datetime(2027, 3, 6, 2, tzinfo=UTC), NEW_YORK) == date(2027, 3, 5)
