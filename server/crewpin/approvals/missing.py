"""Work that may be owed pay and has no submitted timesheet."""

from datetime import datetime

from sqlalchemy import Subquery, Text, case, cast, exists, func, null, or_, select, union_all

from crewpin.approvals.enums import MissingTimesheetState
from crewpin.attendance.enums import ClockEventType
from crewpin.attendance.models import ClockEvent
from crewpin.core.pagination import AnySelect
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus
from crewpin.scheduling.models import Shift
from crewpin.timesheets.models import Timesheet
from crewpin.timesheets.queries import IS_AWAITING_SUBMISSION, WORKED_SHIFT_COLUMNS

_SCHEDULE_COLUMNS = (Shift.event_id, Shift.role, Shift.work_date, Shift.start, Shift.end, Shift.break_min)
_NO_TIMESHEET_COLUMNS = (null(), null(), null())
_NO_INSTANT = cast(null(), ClockEvent.at.type)


def build_missing_subquery(now: datetime) -> Subquery:
    """One row for each shift and worker. The first query names the columns."""
    return union_all(_select_unsubmitted_timesheets(), _select_ended_shifts(now), _select_unapplied_work()).subquery()


def _select_unsubmitted_timesheets() -> AnySelect:
    return select(
        *WORKED_SHIFT_COLUMNS,
        cast(Timesheet.status, Text).label("state"),
        Timesheet.id.label("timesheet_id"),
        Timesheet.version,
        Timesheet.hours,
        _NO_INSTANT.label("clock_in"),
        _NO_INSTANT.label("clock_out"),
    ).where(IS_AWAITING_SUBMISSION)


def _select_ended_shifts(now: datetime) -> AnySelect:
    state = case(
        (Shift.status == ShiftStatus.IN_PROGRESS, MissingTimesheetState.CLOCKED_IN.value),
        else_=MissingTimesheetState.NO_RECORD.value,
    )
    # A scalar subquery is one lookup per shift. For NOT EXISTS, PostgreSQL expects most assigned shifts to have ended,
    # like most shifts overall, and reads every timesheet.
    timesheet_id = select(Timesheet.id).where(Timesheet.shift_id == Shift.id, Timesheet.user_id == Shift.user_id)
    return select(Shift.id, Shift.user_id, *_SCHEDULE_COLUMNS, state, *_NO_TIMESHEET_COLUMNS, null(), null()).where(
        # A completed shift always has a timesheet, so the shifts of the past need not be read.
        Shift.status.in_([ShiftStatus.ASSIGNED, ShiftStatus.IN_PROGRESS]),
        Shift.end <= now,
        Shift.no_show_at.is_(None),
        timesheet_id.scalar_subquery().is_(None),
    )


def _select_unapplied_work() -> AnySelect:
    """Acknowledged clock events that created no timesheet, because the shift was cancelled or reassigned."""
    is_reassigned = Shift.user_id.is_distinct_from(ClockEvent.user_id)
    state = case(
        (is_reassigned, MissingTimesheetState.SHIFT_REASSIGNED.value), else_=MissingTimesheetState.SHIFT_CANCELLED.value
    )
    clock_in = func.min(ClockEvent.at).filter(ClockEvent.type == ClockEventType.IN)
    clock_out = func.max(ClockEvent.at).filter(ClockEvent.type == ClockEventType.OUT)
    return (
        select(Shift.id, ClockEvent.user_id, *_SCHEDULE_COLUMNS, state, *_NO_TIMESHEET_COLUMNS, clock_in, clock_out)
        .join_from(ClockEvent, Shift)
        .where(
            ClockEvent.conflict.is_not(None),
            ClockEvent.status == ClockEventStatus.ACCEPTED,
            or_(is_reassigned, Shift.status == ShiftStatus.CANCELLED),
            ~exists().where(Timesheet.shift_id == ClockEvent.shift_id, Timesheet.user_id == ClockEvent.user_id),
        )
        .group_by(Shift.id, ClockEvent.user_id)
    )
