"""Pay periods and their lines, as the API, the export and the payslip read them."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.core.serialization import AnyRow, serialize_row, serialize_rows
from crewpin.payroll.errors import PayPeriodNotFoundError
from crewpin.payroll.models import PayPeriod, PayRun
from crewpin.payroll.statement import Payslip, StatementLine
from crewpin.timesheets.models import PayLine, Timesheet
from crewpin.timesheets.queries import IS_AWAITING_APPROVAL
from crewpin.users.agency import get_agency_settings

CHART_PERIOD_COUNT = 6

_SELECT_PERIODS = select(
    PayPeriod.id,
    PayPeriod.pay_run_id,
    PayPeriod.user_id,
    PayPeriod.user_name,
    PayPeriod.payroll_id,
    PayRun.from_date.label("from"),
    PayRun.to_date.label("to"),
    PayRun.currency,
    PayPeriod.hours,
    PayPeriod.gross_cents,
    PayRun.paid_at,
).join(PayRun, PayRun.id == PayPeriod.pay_run_id)

# In the order of StatementLine's fields, after payroll_id and user_name.
_LINE_COLUMNS = (
    PayLine.kind,
    PayLine.work_date,
    PayLine.client_name,
    PayLine.event_name,
    Timesheet.role,
    Timesheet.clock_in,
    Timesheet.clock_out,
    PayLine.time_zone,
    Timesheet.break_min,
    PayLine.hours,
    PayLine.rate_cents,
    PayLine.amount_cents,
    PayLine.reason,
)
_LINE_ORDER = (Timesheet.clock_in, PayLine.kind.desc(), PayLine.created_at, PayLine.id)
_SELECT_LINES = (
    select(PayLine.id, PayLine.timesheet_id, PayLine.pay_period_id, *_LINE_COLUMNS)
    .select_from(PayLine)
    .join(Timesheet, Timesheet.id == PayLine.timesheet_id)
    .order_by(*_LINE_ORDER)
)


def select_user_periods(user_id: UUID) -> AnySelect:
    newest_first = (PayRun.to_date.desc(), PayRun.created_at.desc(), PayPeriod.id.desc())
    return _SELECT_PERIODS.where(PayPeriod.user_id == user_id).order_by(*newest_first)


def select_run_periods(pay_run_id: UUID) -> AnySelect:
    return _SELECT_PERIODS.where(PayPeriod.pay_run_id == pay_run_id).order_by(PayPeriod.user_name, PayPeriod.id)


def add_lines_to_periods(periods: Sequence[JsonObject]) -> None:
    rows = db.session.execute(_SELECT_LINES.where(PayLine.pay_period_id.in_([period["id"] for period in periods])))
    lines_by_period_id = defaultdict(list)
    for line in serialize_rows(rows.all()):
        lines_by_period_id[line["payPeriodId"]].append(line)
    for period in periods:
        period["lines"] = lines_by_period_id[period["id"]]


def load_pay_period(pay_period_id: UUID, *, viewer: ActingUser) -> JsonObject:
    period = serialize_row(_get_period_row(pay_period_id, viewer=viewer))
    add_lines_to_periods([period])
    return period


def load_payslip(pay_period_id: UUID, *, viewer: ActingUser) -> Payslip:
    period = _get_period_row(pay_period_id, viewer=viewer)
    pay_run = db.session.get_one(PayRun, period.pay_run_id)
    return Payslip(
        agency_name=get_agency_settings().name,
        currency=pay_run.currency,
        user_name=period.user_name,
        payroll_id=period.payroll_id,
        from_date=pay_run.from_date,
        to_date=pay_run.to_date,
        paid_at=pay_run.paid_at,
        hours=period.hours,
        gross_cents=period.gross_cents,
        lines=load_statement_lines(PayPeriod.id == pay_period_id),
    )


def load_statement_lines(period_condition: ColumnElement[bool]) -> list[StatementLine]:
    query = (
        select(PayPeriod.payroll_id, PayPeriod.user_name, *_LINE_COLUMNS)
        .select_from(PayPeriod)
        .join(PayLine, PayLine.pay_period_id == PayPeriod.id)
        .join(Timesheet, Timesheet.id == PayLine.timesheet_id)
        .where(period_condition)
        .order_by(PayPeriod.user_name, PayPeriod.id, *_LINE_ORDER)
    )
    return [StatementLine._make(row) for row in db.session.execute(query)]


def summarize_pay(user_id: UUID) -> JsonObject:
    """Unpaid lines include those in a run that is not marked as paid."""
    unpaid_lines = db.session.execute(_SELECT_LINES.where(PayLine.user_id == user_id, PayLine.paid_at.is_(None))).all()
    paid_periods = select_user_periods(user_id).where(PayRun.paid_at.is_not(None)).limit(CHART_PERIOD_COUNT)
    awaiting_count = select(func.count()).where(Timesheet.user_id == user_id, IS_AWAITING_APPROVAL)
    return {
        "currency": get_agency_settings().currency,
        "unpaidCents": sum(line.amount_cents for line in unpaid_lines),
        "unpaidHours": sum(line.hours for line in unpaid_lines),
        "unpaidLines": serialize_rows(unpaid_lines),
        "awaitingApprovalCount": db.session.scalar(awaiting_count),
        "recentPeriods": serialize_rows(db.session.execute(paid_periods).all()),
    }


def _get_period_row(pay_period_id: UUID, *, viewer: ActingUser) -> AnyRow:
    query = _SELECT_PERIODS.where(PayPeriod.id == pay_period_id)
    if not viewer.has_permission(Permission.PAYROLL_RUN):
        query = query.where(PayPeriod.user_id == viewer.id)
    row = db.session.execute(query).one_or_none()
    if row is None:
        raise PayPeriodNotFoundError(f"pay_period_id={pay_period_id} user_id={viewer.id}")
    return row
