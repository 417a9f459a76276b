from datetime import UTC, datetime

import pytest

from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Shift
from crewpin.scheduling.tracking_window import compute_tracking_window


def at(hour, minute=0):
    return datetime(2027, 3, 1, hour, minute, tzinfo=UTC)


def compute_window(**values):
    return compute_tracking_window(Shift(**{"status": ShiftStatus.IN_PROGRESS, "end": at(17), **values}))


def test_no_window_before_on_the_way_or_clock_in():
    assert compute_window(status=ShiftStatus.ASSIGNED) is None


def test_no_window_for_a_cancelled_shift():
    assert compute_window(status=ShiftStatus.CANCELLED, clock_in_at=at(9)) is None


def test_window_starts_at_on_the_way():
    assert compute_window(on_the_way_at=at(8), clock_in_at=at(9)).start == at(8)


@pytest.mark.parametrize(
    ("values", "expected_end"),
    [
        ({}, at(21)),
        ({"clock_out_at": at(17)}, at(17, 30)),
        ({"clock_out_at": at(20, 45)}, at(21)),
        ({"clock_out_at": at(17), "tracking_stopped_at": at(17, 5)}, at(17, 5)),
    ],
)
def test_window_ends_at_the_earliest_limit(values, expected_end):
    assert compute_window(clock_in_at=at(9), **values).end == expected_end
