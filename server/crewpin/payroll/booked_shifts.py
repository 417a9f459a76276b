"""Where each booked shift in a pay run's dates stands.

There is one row for each timesheet, and one for each assigned shift whose assignee has none.
"""

from collections import Counter
from datetime import date
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    case,
    cast,
    exists,
    false,
    func,
    literal,
    null,
    select,
    true,
    union_all,
)

from crewpin.attendance.models import ClockEvent
from crewpin.core.database import db
from crewpin.core.pagination import AnySelect
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus
from crewpin.scheduling.models import Event, FormerAssignee, Shift, Venue
from crewpin.timesheets.enums import PayLineKind, TimesheetStatus
from crewpin.timesheets.models import PayLine, Timesheet
from crewpin.timesheets.queries import IS_AWAITING_APPROVAL, IS_AWAITING_SUBMISSION, WORKED_SHIFT_COLUMNS
from crewpin.users.models import User


class BookedShiftState(StrEnum):
    TO_BE_PAID = "to_be_paid"
    AWAITING_APPROVAL = "awaiting_approval"
    NOT_SUBMITTED = "not_submitted"
    NO_RECORD = "no_record"
    NO_SHOW = "no_show"
    CANCELLED = "cancelled"
    IN_PAY_RUN = "in_pay_run"


class _Source(NamedTuple):
    """Booked shifts of one kind. Each row of query meets exactly one of the conditions."""

    query: AnySelect
    conditions_by_state: dict[BookedShiftState, ColumnElement[bool]]


def count_booked_shifts(*, from_date: date, to_date: date) -> Counter[str]:
    """Map each state to its number of shifts."""
    queries = []
    for query, conditions_by_state in _build_sources(from_date, to_date):
        state = case(*((condition, state.value) for state, condition in conditions_by_state.items()))
        queries.append(query.add_columns(state.label("state")))
    booked = union_all(*queries).subquery()
    rows = db.session.execute(select(booked.c.state, func.count().label("shift_count")).group_by(booked.c.state))
    return Counter({row.state: row.shift_count for row in rows})


def select_booked_shifts(*, from_date: date, to_date: date, state: BookedShiftState) -> AnySelect:
    # PostgreSQL expects a CASE to pass half the rows, so it reads the index in order and stops at a full page.
    # It would expect the bare condition to be as rare in these dates as in all history, and sort every match.
    queries = [
        query.where(case((conditions_by_state[state], true()), else_=false()))
        for query, conditions_by_state in _build_sources(from_date, to_date)
        if state in conditions_by_state
    ]
    booked = union_all(*queries).subquery()
    return (
        select(
            booked,
            literal(state.value).label("state"),
            User.name.label("user_name"),
            Event.name.label("event_name"),
            Venue.time_zone,
        )
        .select_from(booked)
        .join(User, User.id == booked.c.user_id)
        .join(Event, Event.id == booked.c.event_id)
        .join(Venue, Venue.id == Event.venue_id)
        .order_by(booked.c.work_date, booked.c.event_id, User.name, booked.c.shift_id, booked.c.user_id)
    )


def _build_sources(from_date: date, to_date: date) -> list[_Source]:
    return [
        _build_timesheet_source(from_date, to_date),
        _build_assignee_source(from_date, to_date),
        _build_former_assignee_source(from_date, to_date),
    ]


def _build_timesheet_source(from_date: date, to_date: date) -> _Source:
    query = select(
        *WORKED_SHIFT_COLUMNS,
        Timesheet.id.label("timesheet_id"),
        Timesheet.hours,
        Timesheet.amount_cents,
    ).where(Timesheet.work_date.between(from_date, to_date))
    # Approval creates the timesheet's line, and a no-show cannot be approved.
    is_approved = Timesheet.status == TimesheetStatus.APPROVED
    has_unpaid_line = exists().where(
        PayLine.timesheet_id == Timesheet.id, PayLine.kind == PayLineKind.TIMESHEET, PayLine.pay_period_id.is_(None)
    )
    return _Source(
        query,
        {
            BookedShiftState.NO_SHOW: Timesheet.is_no_show.expression,
            BookedShiftState.AWAITING_APPROVAL: IS_AWAITING_APPROVAL,
            BookedShiftState.NOT_SUBMITTED: IS_AWAITING_SUBMISSION,
            BookedShiftState.TO_BE_PAID: and_(is_approved, has_unpaid_line),
            BookedShiftState.IN_PAY_RUN: and_(is_approved, ~has_unpaid_line),
        },
    )


def _build_assignee_source(from_date: date, to_date: date) -> _Source:
    """A queued clock event that syncs after a cancellation or a reassignment creates no timesheet.

    Its sender may have worked, so their state is no_record unless the event was rejected.
    """
    query = _select_without_timesheet(Shift.user_id).where(
        Shift.work_date.between(from_date, to_date),
        Shift.user_id.is_not(None),
        # A completed shift always has a timesheet, so it needs no lookup.
        Shift.status != ShiftStatus.COMPLETED,
    )
    is_no_show = Shift.no_show_at.is_not(None)
    is_cancelled = and_(Shift.status == ShiftStatus.CANCELLED, ~_has_clock_event(Shift.user_id))
    return _Source(
        query,
        {
            BookedShiftState.NO_SHOW: is_no_show,
            BookedShiftState.CANCELLED: and_(~is_no_show, is_cancelled),
            BookedShiftState.NO_RECORD: and_(~is_no_show, ~is_cancelled),
        },
    )


def _build_former_assignee_source(from_date: date, to_date: date) -> _Source:
    query = _select_without_timesheet(FormerAssignee.user_id).where(
        Shift.work_date.between(from_date, to_date),
        FormerAssignee.shift_id == Shift.id,
        FormerAssignee.user_id.is_distinct_from(Shift.user_id),
        _has_clock_event(FormerAssignee.user_id),
    )
    return _Source(query, {BookedShiftState.NO_RECORD: true()})


def _select_without_timesheet(user_id: SQLColumnExpression[UUID | None]) -> AnySelect:
    return select(
        Shift.id.label("shift_id"),
        cast(user_id, Uuid).label("user_id"),
        Shift.event_id,
        Shift.role,
        Shift.work_date,
        Shift.start.label("scheduled_start"),
        Shift.end.label("scheduled_end"),
        Shift.break_min.label("scheduled_break_min"),
        null().cast(Timesheet.id.type).label("timesheet_id"),
        null().cast(Timesheet.hours.type).label("hours"),
        null().cast(Timesheet.amount_cents.type).label("amount_cents"),
    ).where(~exists().where(Timesheet.shift_id == Shift.id, Timesheet.user_id == user_id))


def _has_clock_event(user_id: SQLColumnExpression[UUID | None]) -> ColumnElement[bool]:
    return exists().where(
        ClockEvent.shift_id == Shift.id, ClockEvent.user_id == user_id, ClockEvent.status != ClockEventStatus.REJECTED
    )
