"""Creating, deleting and paying a pay run."""

from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, and_, func, insert, literal, select, update

from crewpin.core.access import ActingUser
from crewpin.core.bulk import match_any_id
from crewpin.core.database import db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.core.realtime import publish_data_changed
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import Notice, send_notices
from crewpin.payroll.errors import NothingToPayError, PayRunNotFoundError, PayRunPaidError
from crewpin.payroll.formatting import format_date, format_money
from crewpin.payroll.models import PayPeriod, PayRun
from crewpin.payroll.rules import UnpaidLine, filter_payable_lines
from crewpin.timesheets.changes import add_history_entries
from crewpin.timesheets.enums import HistoryAction
from crewpin.timesheets.models import PayLine, Timesheet
from crewpin.users.agency import get_agency_settings
from crewpin.users.models import User
from crewpin.users.queries import select_user_ids_with_permission


def select_pay_runs() -> AnySelect:
    return select(
        PayRun.id,
        PayRun.from_date.label("from"),
        PayRun.to_date.label("to"),
        PayRun.currency,
        PayRun.staff_count,
        PayRun.line_count,
        PayRun.hours,
        PayRun.gross_cents,
        PayRun.created_at,
        PayRun.paid_at,
    ).order_by(PayRun.to_date.desc(), PayRun.created_at.desc(), PayRun.id.desc())


def build_is_unpaid(to_date: date) -> ColumnElement[bool]:
    """Match the lines up to to_date that are in no run."""
    return and_(PayLine.pay_period_id.is_(None), PayLine.work_date <= to_date)


def load_unpaid_lines(
    to_date: date, *, user_ids: Collection[UUID] | None = None, lock: bool = False
) -> list[UnpaidLine]:
    """Load the unpaid lines of user_ids or, by default, of everyone, oldest first."""
    query = (
        select(PayLine.id, PayLine.user_id, PayLine.kind, PayLine.work_date, PayLine.hours, PayLine.amount_cents)
        .where(build_is_unpaid(to_date))
        .order_by(PayLine.created_at, PayLine.id)
    )
    if user_ids is not None:
        query = query.where(match_any_id(PayLine.user_id, user_ids))
    return [UnpaidLine(*row) for row in db.session.execute(query.with_for_update() if lock else query)]


def create_pay_run(*, from_date: date, to_date: date, user: ActingUser, now: datetime) -> PayRun:
    # A concurrent run waits for these row locks, and then no longer sees the lines that this one took.
    lines = filter_payable_lines(load_unpaid_lines(to_date, lock=True))
    if not lines:
        raise NothingToPayError(f"to_date={to_date}")
    pay_run = PayRun(
        id=uuid4(),
        from_date=from_date,
        to_date=to_date,
        currency=get_agency_settings().currency,
        staff_count=len({line.user_id for line in lines}),
        line_count=len(lines),
        hours=sum(line.hours for line in lines),
        gross_cents=sum(line.amount_cents for line in lines),
        created_by_id=user.id,
        created_at=now,
    )
    db.session.add(pay_run)
    db.session.flush()
    _create_pay_periods(pay_run.id, line_ids=[line.id for line in lines])
    _publish_run_changed(pay_run.id)
    return pay_run


def get_pay_run(pay_run_id: UUID, *, lock: bool = False) -> PayRun:
    pay_run = db.session.get(PayRun, pay_run_id, with_for_update=lock)
    if pay_run is None:
        raise PayRunNotFoundError(f"pay_run_id={pay_run_id}")
    return pay_run


def delete_pay_run(pay_run_id: UUID) -> None:
    """The foreign keys delete the run's periods and release their lines."""
    pay_run = _lock_unpaid_run(pay_run_id)
    _publish_run_changed(pay_run_id)
    db.session.delete(pay_run)


def mark_pay_run_paid(pay_run_id: UUID, *, paid_at: date, user: ActingUser, now: datetime) -> PayRun:
    pay_run = _lock_unpaid_run(pay_run_id)
    pay_run.paid_at = paid_at
    db.session.execute(
        update(PayLine).where(PayLine.pay_period_id.in_(_select_period_ids(pay_run_id))).values(paid_at=paid_at),
        execution_options={"synchronize_session": False},
    )
    paid_timesheet_ids = select(PayLine.timesheet_id).where(PayLine.pay_period_id.in_(_select_period_ids(pay_run_id)))
    add_history_entries(Timesheet.id.in_(paid_timesheet_ids), HistoryAction.PAID, actor_id=user.id, at=now)
    _notify_staff(pay_run, now=now)
    _publish_run_changed(pay_run_id)
    return pay_run


def _lock_unpaid_run(pay_run_id: UUID) -> PayRun:
    pay_run = get_pay_run(pay_run_id, lock=True)
    if pay_run.paid_at is not None:
        raise PayRunPaidError(f"pay_run_id={pay_run_id} paid_at={pay_run.paid_at}")
    return pay_run


def _select_period_ids(pay_run_id: UUID) -> Select[UUID]:
    return select(PayPeriod.id).where(PayPeriod.pay_run_id == pay_run_id)


def _create_pay_periods(pay_run_id: UUID, *, line_ids: list[UUID]) -> None:
    is_taken = match_any_id(PayLine.id, line_ids)
    totals_by_user = (
        select(
            func.gen_random_uuid().label("id"),
            literal(pay_run_id).label("pay_run_id"),
            User.id.label("user_id"),
            User.name.label("user_name"),
            User.payroll_id,
            func.sum(PayLine.hours).label("hours"),
            func.sum(PayLine.amount_cents).label("gross_cents"),
        )
        .join(PayLine, PayLine.user_id == User.id)
        .where(is_taken)
        .group_by(User.id)
    )
    periods = (
        insert(PayPeriod)
        .from_select(totals_by_user.selected_columns.keys(), totals_by_user)
        .returning(PayPeriod.id, PayPeriod.user_id)
        .cte()
    )
    db.session.execute(
        update(PayLine).where(is_taken, PayLine.user_id == periods.c.user_id).values(pay_period_id=periods.c.id),
        execution_options={"synchronize_session": False},
    )


def _notify_staff(pay_run: PayRun, *, now: datetime) -> None:
    periods = db.session.execute(
        select(PayPeriod.id, PayPeriod.user_id, PayPeriod.gross_cents).where(PayPeriod.pay_run_id == pay_run.id)
    )
    date_range = f"{format_date(pay_run.from_date)} to {format_date(pay_run.to_date)}"
    notices = [
        Notice(
            user_id=period.user_id,
            kind=NotificationKind.PAY_PAID,
            title="You've been paid",
            body=f"{format_money(period.gross_cents, pay_run.currency)} before tax, for {date_range}.",
            data={"payPeriodId": period.id},
        )
        for period in periods
    ]
    send_notices(notices, now=now)


def _publish_run_changed(pay_run_id: UUID) -> None:
    staff_ids = db.session.scalars(select(PayPeriod.user_id).where(PayPeriod.pay_run_id == pay_run_id))
    publish_data_changed(staff_ids, tags=["PayPeriods", "Timesheets"])
    publish_data_changed(db.session.scalars(select_user_ids_with_permission(Permission.PAYROLL_RUN)), tags=["PayRuns"])
