"""What a pay run would take, and where every other booked shift in its dates stands."""

from collections import Counter
from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Subquery,
    and_,
    case,
    exists,
    func,
    literal,
    null,
    select,
    union_all,
)

from crewpin.attendance.models import ClockEvent
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.payroll.rules import filter_payable_lines
from crewpin.payroll.runs import load_unpaid_lines
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus
from crewpin.scheduling.models import Event, FormerAssignee, Shift, Venue
from crewpin.timesheets.enums import PayLineKind, TimesheetStatus
from crewpin.timesheets.models import PayLine, Timesheet
from crewpin.users.agency import get_agency_settings
from crewpin.users.models import User


class BookedShiftState(StrEnum):
    TO_BE_PAID = "to_be_paid"
    AWAITING_APPROVAL = "awaiting_approval"
    NOT_SUBMITTED = "not_submitted"
    NO_RECORD = "no_record"
    NO_SHOW = "no_show"
    CANCELLED = "cancelled"
    IN_PAY_RUN = "in_pay_run"


def preview_pay_run(*, from_date: date, to_date: date) -> JsonObject:
    booked = _build_booked_subquery(from_date, to_date)
    count_rows = db.session.execute(select(booked.c.state, func.count().label("shift_count")).group_by(booked.c.state))
    counts_by_state = Counter({row.state: row.shift_count for row in count_rows})
    unpaid_lines = load_unpaid_lines(to_date)
    lines = filter_payable_lines(unpaid_lines)
    return {
        "from_date": from_date,
        "to_date": to_date,
        "currency": get_agency_settings().currency,
        "staff_count": len({line.user_id for line in lines}),
        "line_count": len(lines),
        "hours": sum(line.hours for line in lines),
        "gross_cents": sum(line.amount_cents for line in lines),
        "earlier_count": sum(line.kind is PayLineKind.TIMESHEET and line.work_date < from_date for line in lines),
        "adjustment_count": sum(line.kind is PayLineKind.ADJUSTMENT for line in lines),
        "deferred_adjustment_count": len(unpaid_lines) - len(lines),
        "booked_count": counts_by_state.total(),
        "states": [{"state": state, "count": counts_by_state[state]} for state in BookedShiftState],
    }


def select_booked_shifts(*, from_date: date, to_date: date, state: BookedShiftState) -> AnySelect:
    booked = _build_booked_subquery(from_date, to_date)
    return (
        select(booked, User.name.label("user_name"), Event.name.label("event_name"), Venue.time_zone)
        .select_from(booked)
        .join(User, User.id == booked.c.user_id)
        .join(Event, Event.id == booked.c.event_id)
        .join(Venue, Venue.id == Event.venue_id)
        .where(booked.c.state == state.value)
        .order_by(booked.c.work_date, booked.c.event_id, User.name, booked.c.shift_id, booked.c.user_id)
    )


def _build_booked_subquery(from_date: date, to_date: date) -> Subquery:
    """One row for each timesheet, and one for each assigned shift whose assignee has none.

    A queued clock event that syncs after a cancellation or a reassignment creates no timesheet. Its sender may have
    worked, so their state is no_record unless the event was rejected.
    """
    timesheet_state = case(
        (Timesheet.is_no_show, BookedShiftState.NO_SHOW.value),
        (Timesheet.status == TimesheetStatus.SUBMITTED, BookedShiftState.AWAITING_APPROVAL.value),
        (Timesheet.status != TimesheetStatus.APPROVED, BookedShiftState.NOT_SUBMITTED.value),
        (PayLine.pay_period_id.is_(None), BookedShiftState.TO_BE_PAID.value),
        else_=BookedShiftState.IN_PAY_RUN.value,
    )
    timesheets = (
        select(
            Timesheet.shift_id,
            Timesheet.user_id,
            Timesheet.event_id,
            Timesheet.role,
            Timesheet.work_date,
            Timesheet.scheduled_start,
            Timesheet.scheduled_end,
            Timesheet.scheduled_break_min,
            timesheet_state.label("state"),
            Timesheet.id.label("timesheet_id"),
            Timesheet.hours,
            Timesheet.amount_cents,
        )
        .outerjoin(PayLine, and_(PayLine.timesheet_id == Timesheet.id, PayLine.kind == PayLineKind.TIMESHEET))
        .where(Timesheet.work_date.between(from_date, to_date))
    )
    assignee_state = case(
        (Shift.no_show_at.is_not(None), BookedShiftState.NO_SHOW.value),
        (
            and_(Shift.status == ShiftStatus.CANCELLED, ~_has_clock_event(Shift.user_id)),
            BookedShiftState.CANCELLED.value,
        ),
        else_=BookedShiftState.NO_RECORD.value,
    )
    is_in_dates = Shift.work_date.between(from_date, to_date)
    assignees = _select_without_timesheet(Shift.user_id, state=assignee_state).where(
        is_in_dates, Shift.user_id.is_not(None)
    )
    former_assignees = _select_without_timesheet(
        FormerAssignee.user_id, state=literal(BookedShiftState.NO_RECORD.value)
    ).where(
        is_in_dates,
        FormerAssignee.shift_id == Shift.id,
        FormerAssignee.user_id.is_distinct_from(Shift.user_id),
        _has_clock_event(FormerAssignee.user_id),
    )
    return union_all(timesheets, assignees, former_assignees).subquery()


def _select_without_timesheet(user_id: SQLColumnExpression[UUID | None], *, state: ColumnElement[str]) -> AnySelect:
    return select(
        Shift.id,
        user_id,
        Shift.event_id,
        Shift.role,
        Shift.work_date,
        Shift.start,
        Shift.end,
        Shift.break_min,
        state,
        null(),
        null(),
        null(),
    ).where(~exists().where(Timesheet.shift_id == Shift.id, Timesheet.user_id == user_id))


def _has_clock_event(user_id: SQLColumnExpression[UUID | None]) -> ColumnElement[bool]:
    return exists().where(
        ClockEvent.shift_id == Shift.id, ClockEvent.user_id == user_id, ClockEvent.status != ClockEventStatus.REJECTED
    )
