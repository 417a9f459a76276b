"""Adds demo events, shifts and clock events. Venues, positions, clients and people are looked up by name."""

from datetime import datetime
from typing import Any

from sqlalchemy import exists, select

from crewpin.attendance.enums import ClockEventType
from crewpin.attendance.models import ClockEvent
from crewpin.core.database import db
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus
from crewpin.scheduling.local_time import compute_work_date
from crewpin.scheduling.models import Event, EventManager, Position, Shift, Venue
from crewpin.users.models import Organization, User
from crewpin.users.queries import IS_ACTIVE_USER

TIME_ZONE = "Europe/London"
STAFF_NAME = "Maya Rossi"
METRES_PER_DEGREE_OF_LATITUDE = 111_195


def list_free_people(names: list[str], *, start: datetime, end: datetime) -> list[User]:
    """List those of names who are active and have no shift between start and end, in the order of names."""
    is_booked = exists().where(
        Shift.user_id == User.id, Shift.status != ShiftStatus.CANCELLED, Shift.start < end, Shift.end > start
    )
    people = db.session.scalars(select(User).where(User.name.in_(names), IS_ACTIVE_USER, ~is_booked))
    return sorted(people, key=lambda user: names.index(user.name))


def add_event(name: str, *, client: str, venue: str, manager: str, **values: Any) -> Event:
    event = Event(
        name=name,
        org_id=db.session.scalar(select(Organization.id).where(Organization.name == client)),
        venue_id=db.session.scalar(select(Venue.id).where(Venue.name == venue)),
        **values,
    )
    db.session.add(event)
    db.session.flush()
    manager_id = db.session.scalar(select(User.id).where(User.name == manager))
    db.session.add(EventManager(event_id=event.id, user_id=manager_id))
    return event


def add_shift(event: Event, role: str, user: User | None, **values: Any) -> Shift:
    position = db.session.scalars(select(Position).where(Position.name == role)).one()
    defaults = {
        "event_id": event.id,
        "user_id": user.id if user else None,
        "position_id": position.id,
        "role": role,
        "start": event.start,
        "end": event.end,
        "work_date": compute_work_date(values.get("start", event.start), TIME_ZONE),
        "status": ShiftStatus.ASSIGNED if user else ShiftStatus.OPEN,
        "rate_cents": position.default_rate_cents,
        "break_min": 30,
    }
    shift = Shift(**{**defaults, **values})
    db.session.add(shift)
    db.session.flush()
    return shift


def add_clock_event(shift: Shift, event_type: ClockEventType, *, at: datetime, distance_m: int, **values: Any) -> None:
    """Store a clock event distance_m north of the venue and, unless it is rejected or conflicts, apply it to shift."""
    venue = db.session.scalars(select(Venue).join(Event).where(Event.id == shift.event_id)).one()
    defaults: dict[str, object] = {
        "lat": venue.lat + distance_m / METRES_PER_DEGREE_OF_LATITUDE,
        "lng": venue.lng,
        "accuracy_m": 15,
        "face_match": True if event_type is ClockEventType.IN else None,
        "status": ClockEventStatus.ACCEPTED,
        "offline": False,
        "flags": [],
    }
    clock_event = ClockEvent(
        shift_id=shift.id,
        user_id=shift.user_id,
        type=event_type,
        at=at,
        received_at=at,
        distance_m=distance_m,
        **{**defaults, **values},
    )
    db.session.add(clock_event)
    if clock_event.status is ClockEventStatus.REJECTED or clock_event.conflict:
        return
    if event_type is ClockEventType.IN:
        shift.status, shift.clock_in_at, shift.clock_in_status = ShiftStatus.IN_PROGRESS, at, clock_event.status
    else:
        shift.status, shift.clock_out_at = ShiftStatus.COMPLETED, at
