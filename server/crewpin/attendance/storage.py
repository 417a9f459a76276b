"""Writes submitted clock events. A whole crew clocks in within minutes, so the statements bypass the ORM's flush."""

from datetime import datetime

from sqlalchemy import bindparam, insert, update
from sqlalchemy.orm.attributes import set_committed_value

from crewpin.attendance.errors import AlreadyClockedInError, ClockEventIdTakenError
from crewpin.attendance.models import ClockEvent
from crewpin.core.database import JsonObject, db, translate_constraint_errors
from crewpin.core.errors import ApiError
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import SINGLE_CLOCK_IN_CONSTRAINT, Shift

_CONSTRAINT_ERRORS: dict[str, type[ApiError]] = {
    "pk_clock_events": ClockEventIdTakenError,
    # The worker clocks in to two shifts at the same moment.
    SINGLE_CLOCK_IN_CONSTRAINT: AlreadyClockedInError,
}
_EVENT_PARAMETERS = {column.name: f"new_{column.name}" for column in ClockEvent.__table__.columns}
_SHIFT_COLUMNS = ("status", "clock_in_at", "clock_in_status", "confirmed_at", "no_show_at", "tracking_stopped_at")

_INSERT_EVENT = insert(ClockEvent).values({name: bindparam(key) for name, key in _EVENT_PARAMETERS.items()})
_INSERT_EVENT_AND_START_SHIFT = (
    update(Shift)
    .where(Shift.id == bindparam("started_shift_id"))
    .values({name: bindparam(name) for name in _SHIFT_COLUMNS})
    .add_cte(_INSERT_EVENT.cte("stored_event"))
)


def store_clock_event(event: ClockEvent) -> None:
    with translate_constraint_errors(_CONSTRAINT_ERRORS):
        db.session.connection().execute(_INSERT_EVENT, _build_event_parameters(event))


def store_clock_in(event: ClockEvent, shift: Shift, *, now: datetime) -> None:
    """Store event and start shift, which the caller has locked."""
    shift_values = {
        "status": ShiftStatus.IN_PROGRESS,
        "clock_in_at": event.at,
        "clock_in_status": event.status,
        "confirmed_at": shift.confirmed_at or now,
        "no_show_at": None,
        "tracking_stopped_at": None,
    }
    parameters = {**_build_event_parameters(event), **shift_values, "started_shift_id": shift.id}
    with translate_constraint_errors(_CONSTRAINT_ERRORS):
        db.session.connection().execute(_INSERT_EVENT_AND_START_SHIFT, parameters)
    for name, value in shift_values.items():
        set_committed_value(shift, name, value)


def _build_event_parameters(event: ClockEvent) -> JsonObject:
    return {key: getattr(event, name) for name, key in _EVENT_PARAMETERS.items()}
