"""Request fields for coordinates, money and dates."""

import sys
from collections.abc import Mapping
from datetime import date
from typing import Any

from marshmallow import fields, validate

from crewpin.core.schemas import MAX_YEAR, MIN_YEAR

MAX_RATE_CENTS = 10_000_000


class BoundedFloat(fields.Float):
    def __init__(
        self, minimum: float, maximum: float | None = None, *, error: str | None = None, **options: Any
    ) -> None:
        super().__init__(validate=validate.Range(minimum, maximum, error=error), **options)
        self._minimum = minimum
        self._maximum = sys.float_info.max if maximum is None else maximum

    def deserialize(self, value: Any, *arguments: Any, **options: Any) -> Any:
        """Return a valid float at once. A batch of travel points has hundreds, and marshmallow's steps are slow."""
        if isinstance(value, float) and self._minimum <= value <= self._maximum:
            return value
        return super().deserialize(value, *arguments, **options)


class Latitude(BoundedFloat):
    def __init__(self, **options: Any) -> None:
        super().__init__(-90, 90, error="Latitude is from {min} to {max}.", **options)


class Longitude(BoundedFloat):
    def __init__(self, **options: Any) -> None:
        super().__init__(-180, 180, error="Longitude is from {min} to {max}.", **options)


class RateCents(fields.Integer):
    def __init__(self, **options: Any) -> None:
        rate_range = validate.Range(0, MAX_RATE_CENTS, error="Enter an hourly rate from 0 to 100,000.")
        super().__init__(strict=True, validate=rate_range, **options)


class CalendarDate(fields.Date):
    """An ISO date. The year is bounded so that date arithmetic cannot overflow."""

    default_error_messages = {"year": f"The year must be from {MIN_YEAR} to {MAX_YEAR}."}

    def _deserialize(self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **options: Any) -> date:
        day = super()._deserialize(value, attr, data, **options)
        if not MIN_YEAR <= day.year <= MAX_YEAR:
            raise self.make_error("year")
        return day
