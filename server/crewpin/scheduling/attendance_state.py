"""Where a shift's worker stands, as the roster and the event counts show it."""

from collections import Counter
from datetime import datetime

from sqlalchemy import ColumnElement, and_, case

from crewpin.core.serialization import to_camel_case
from crewpin.scheduling.enums import AttendanceState, ClockEventStatus, ShiftStatus
from crewpin.scheduling.models import Shift

# Such a shift is only a record: its slot is the replacement's shift. Undoing the no-show makes it a slot again.
IS_REPLACED = and_(Shift.no_show_at.is_not(None), Shift.replaced_at.is_not(None))


def build_attendance_state(now: datetime) -> ColumnElement[str]:
    """Return the AttendanceState value of a shift that is not cancelled."""
    conditions = {
        AttendanceState.UNFILLED: Shift.status == ShiftStatus.OPEN,
        AttendanceState.NO_SHOW: Shift.no_show_at.is_not(None),
        AttendanceState.TO_CONFIRM: Shift.clock_in_status == ClockEventStatus.PENDING_CONFIRMATION,
        AttendanceState.CLOCKED_IN: Shift.status == ShiftStatus.IN_PROGRESS,
        AttendanceState.FINISHED: Shift.status == ShiftStatus.COMPLETED,
        AttendanceState.TRAVELLING: and_(Shift.on_the_way_at.is_not(None), Shift.end >= now),
        AttendanceState.NOT_ARRIVED: Shift.start <= now,
    }
    whens = [(condition, state.value) for state, condition in conditions.items()]
    return case(*whens, else_=AttendanceState.EXPECTED.value)


def serialize_attendance_counts(counts: Counter[str]) -> dict[str, int]:
    return {to_camel_case(state): counts[state] for state in AttendanceState}
