from datetime import date, timedelta

import pytest

from crewpin.documents.rules import find_reminder_day_count, get_expiry_status

TODAY = date(2027, 1, 14)


@pytest.mark.parametrize(
    ("remaining_day_count", "expected_status"),
    [(31, "valid"), (30, "expiring"), (0, "expiring"), (-1, "expired")],
)
def test_status_follows_the_remaining_days(remaining_day_count, expected_status):
    expires_at = TODAY + timedelta(days=remaining_day_count)

    assert get_expiry_status(expires_at, today=TODAY) == expected_status


@pytest.mark.parametrize(
    ("remaining_day_count", "expected_threshold"),
    [(31, None), (30, 30), (15, 30), (14, 14), (4, 14), (3, 3), (0, 3), (-1, None)],
)
def test_reminder_is_for_the_most_recent_threshold(remaining_day_count, expected_threshold):
    expires_at = TODAY + timedelta(days=remaining_day_count)

    assert find_reminder_day_count(expires_at, today=TODAY) == expected_threshold
