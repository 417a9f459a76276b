"""Timesheets as the API returns them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, func, null, select

from crewpin.core.access import ActingUser
from crewpin.core.bulk import match_any_id
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.serialization import AnyRow, serialize_row, serialize_rows
from crewpin.scheduling.models import Event, Venue
from crewpin.timesheets.enums import HistoryAction, PayLineKind, TimesheetStatus
from crewpin.timesheets.errors import TimesheetNotFoundError
from crewpin.timesheets.models import PayLine, Timesheet, TimesheetHistoryEntry
from crewpin.timesheets.queries import (
    IS_AWAITING_APPROVAL,
    IS_AWAITING_SUBMISSION,
    build_reviewer_scope,
    build_visible_scope,
    has_other_reviewer,
)
from crewpin.timesheets.rules import Schedule, WorkedTime, calculate_max_break_min
from crewpin.users.models import User

_PAY_COLUMNS = (Timesheet.rate_cents, Timesheet.amount_cents, PayLine.pay_period_id, PayLine.paid_at)
_IS_LINE_OF_TIMESHEET = and_(PayLine.timesheet_id == Timesheet.id, PayLine.kind == PayLineKind.TIMESHEET)


def _select_timesheet_columns(viewer: ActingUser) -> AnySelect:
    """The pay columns are null for a client's user."""
    pay_columns = [null().label(column.key) if viewer.is_client else column for column in _PAY_COLUMNS]
    return (
        select(
            Timesheet.id,
            Timesheet.shift_id,
            Timesheet.user_id,
            User.name.label("user_name"),
            Timesheet.event_id,
            Event.name.label("event_name"),
            Venue.time_zone,
            Timesheet.role,
            Timesheet.work_date,
            Timesheet.scheduled_start,
            Timesheet.scheduled_end,
            Timesheet.scheduled_break_min,
            Timesheet.clock_in,
            Timesheet.clock_out,
            Timesheet.break_min,
            Timesheet.hours,
            Timesheet.notes,
            Timesheet.status,
            Timesheet.version,
            Timesheet.flags,
            Timesheet.clock_skew_s,
            Timesheet.correction_reason,
            Timesheet.clock_in_block,
            Timesheet.is_no_show,
            Timesheet.reviewer_id,
            Timesheet.reject_reason,
            *pay_columns,
        )
        .select_from(Timesheet)
        .join(User, User.id == Timesheet.user_id)
        .join(Event, Event.id == Timesheet.event_id)
        .join(Venue, Venue.id == Event.venue_id)
        .outerjoin(PayLine, _IS_LINE_OF_TIMESHEET)
    )


def select_timesheet_keys(viewer: ActingUser, filters: JsonObject) -> AnySelect:
    """Select the rows for serialize_timesheets."""
    query = select(Timesheet.id, Timesheet.clock_in).where(build_visible_scope(viewer))
    for column in (Timesheet.status, Timesheet.shift_id, Timesheet.event_id, Timesheet.user_id):
        if column.key in filters:
            query = query.where(column == filters[column.key])
    if filters["to_submit"]:
        query = query.where(IS_AWAITING_SUBMISSION)
    return query.order_by(Timesheet.clock_in.desc(), Timesheet.id.desc())


def serialize_timesheets(rows: Sequence[AnyRow], *, viewer: ActingUser) -> list[JsonObject]:
    """Add the timesheet's columns to each row that has its id.

    A list sorts the ids alone, so that the other tables are joined for one page and not for every match.
    """
    query = _select_timesheet_columns(viewer).where(match_any_id(Timesheet.id, (row.id for row in rows)))
    timesheets_by_id = {item["id"]: item for item in serialize_rows(db.session.execute(query).all())}
    return [item | timesheets_by_id[item["id"]] for item in serialize_rows(rows)]


def load_timesheet_detail(timesheet_id: UUID, *, viewer: ActingUser) -> JsonObject:
    query = _select_timesheet_columns(viewer).add_columns(build_reviewer_scope(viewer).label("can_review"))
    row = db.session.execute(query.where(Timesheet.id == timesheet_id, build_visible_scope(viewer))).one_or_none()
    if row is None:
        raise TimesheetNotFoundError(f"timesheet_id={timesheet_id} user_id={viewer.id}")

    detail = serialize_row(row)
    if row.can_review and row.user_id == viewer.id:
        detail["canReview"] = not has_other_reviewer(row.event_id, user_id=viewer.id)
    detail["maxBreakMin"] = calculate_max_break_min(
        WorkedTime(row.clock_in, row.clock_out, row.break_min), Schedule(row.scheduled_start, row.scheduled_end)
    )
    detail["history"] = _load_history(timesheet_id, viewer=viewer)
    return detail


def summarize_own_timesheets(user_id: UUID) -> JsonObject:
    conditions = {
        "to_submit": IS_AWAITING_SUBMISSION,
        "submitted": IS_AWAITING_APPROVAL,
        "unpaid": and_(Timesheet.status == TimesheetStatus.APPROVED, PayLine.paid_at.is_(None)),
    }
    counts = [func.count().filter(condition).label(f"{name}_count") for name, condition in conditions.items()]
    hour_sums = [
        func.coalesce(func.sum(Timesheet.hours).filter(condition), 0).label(f"{name}_hours")
        for name, condition in conditions.items()
    ]
    query = select(*counts, *hour_sums).select_from(Timesheet).outerjoin(PayLine, _IS_LINE_OF_TIMESHEET)
    return serialize_row(db.session.execute(query.where(Timesheet.user_id == user_id)).one())


def _load_history(timesheet_id: UUID, *, viewer: ActingUser) -> list[JsonObject]:
    entry = TimesheetHistoryEntry
    query = (
        select(
            entry.sequence,
            entry.at,
            entry.action,
            entry.actor_id,
            User.name.label("actor_name"),
            entry.reason,
            entry.clock_in,
            entry.clock_out,
            entry.break_min,
            entry.hours,
            entry.adjustment_hours,
        )
        .outerjoin(User, User.id == entry.actor_id)
        .where(entry.timesheet_id == timesheet_id)
        .order_by(entry.sequence)
    )
    if viewer.is_client:
        query = query.where(entry.action != HistoryAction.PAID)
    return serialize_rows(db.session.execute(query).all())
