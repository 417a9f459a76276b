"""The data that exports and payslips print, detached from the database session."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple

from crewpin.timesheets.enums import PayLineKind


class StatementLine(NamedTuple):
    """clock_in, clock_out and break_min are the timesheet's, also on an adjustment line."""

    payroll_id: str | None
    user_name: str
    kind: PayLineKind
    work_date: date
    client_name: str
    event_name: str
    role: str
    clock_in: datetime
    clock_out: datetime
    time_zone: str
    break_min: int
    hours: Decimal
    rate_cents: int
    amount_cents: int
    reason: str | None


@dataclass(frozen=True)
class Payslip:
    agency_name: str
    currency: str
    user_name: str
    payroll_id: str | None
    from_date: date
    to_date: date
    paid_at: date | None
    hours: Decimal
    gross_cents: int
    lines: list[StatementLine]
