from datetime import date
from enum import StrEnum

EXPIRING_DAY_COUNT = 30
REMINDER_DAY_COUNTS = (30, 14, 3)


class ExpiryStatus(StrEnum):
    VALID = "valid"
    EXPIRING = "expiring"
    EXPIRED = "expired"


def get_expiry_status(expires_at: date, *, today: date) -> ExpiryStatus:
    """An item is usable through the whole of its expiry date."""
    remaining_day_count = (expires_at - today).days
    if remaining_day_count < 0:
        return ExpiryStatus.EXPIRED
    if remaining_day_count <= EXPIRING_DAY_COUNT:
        return ExpiryStatus.EXPIRING
    return ExpiryStatus.VALID


def find_reminder_day_count(expires_at: date, *, today: date) -> int | None:
    """Return the most recent threshold of REMINDER_DAY_COUNTS that an unexpired item has reached."""
    remaining_day_count = (expires_at - today).days
    reached = [count for count in REMINDER_DAY_COUNTS if 0 <= remaining_day_count <= count]
    return min(reached, default=None)
