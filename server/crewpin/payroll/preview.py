"""What a pay run would take."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from crewpin.core.bulk import match_any_id
from crewpin.core.database import JsonObject, db
from crewpin.payroll.booked_shifts import BookedShiftState, count_booked_shifts
from crewpin.payroll.rules import filter_payable_lines
from crewpin.payroll.runs import build_is_unpaid, load_unpaid_lines
from crewpin.timesheets.enums import PayLineKind
from crewpin.timesheets.models import PayLine
from crewpin.users.agency import get_agency_settings


def preview_pay_run(*, from_date: date, to_date: date) -> JsonObject:
    counts_by_state = count_booked_shifts(from_date=from_date, to_date=to_date)
    deferred_ids = _find_deferred_line_ids(to_date)
    is_adjustment = PayLine.kind == PayLineKind.ADJUSTMENT
    totals = select(
        func.count(PayLine.user_id.distinct()).label("staff_count"),
        func.count().label("line_count"),
        func.coalesce(func.sum(PayLine.hours), 0).label("hours"),
        func.coalesce(func.sum(PayLine.amount_cents), 0).label("gross_cents"),
        func.count().filter(~is_adjustment, PayLine.work_date < from_date).label("earlier_count"),
        func.count().filter(is_adjustment).label("adjustment_count"),
    ).where(build_is_unpaid(to_date), ~match_any_id(PayLine.id, deferred_ids))
    return {
        "from_date": from_date,
        "to_date": to_date,
        "currency": get_agency_settings().currency,
        **db.session.execute(totals).one()._asdict(),
        "deferred_adjustment_count": len(deferred_ids),
        "booked_count": counts_by_state.total(),
        "states": [{"state": state, "count": counts_by_state[state]} for state in BookedShiftState],
    }


def _find_deferred_line_ids(to_date: date) -> set[UUID]:
    """Return the lines that a run would omit. Only a user who has a negative line can have one."""
    user_ids = db.session.scalars(select(PayLine.user_id).where(build_is_unpaid(to_date), PayLine.amount_cents < 0))
    lines = load_unpaid_lines(to_date, user_ids=set(user_ids))
    return {line.id for line in lines} - {line.id for line in filter_payable_lines(lines)}
