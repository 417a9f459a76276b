"""An event that is under way, at which the staff login can clock in now."""

from datetime import datetime, timedelta

from sqlalchemy import exists, or_, select

from crewpin.attendance.enums import ClockEventFlag, ClockEventType, RejectReason
from crewpin.attendance.rules import CLOCK_IN_LEAD
from crewpin.core.database import db
from crewpin.scheduling.assignment import reopen_shifts
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus
from crewpin.scheduling.models import Event, Shift
from crewpin.users.models import User
from dev.demo.builders import STAFF_NAME, add_clock_event, add_event, add_shift, list_free_people
from dev.demo.users import CREW_NAMES

EVENT_NAME = "Winter Gala"
ROLES = ["Bartender", "Server", "Host", "Runner", "Server"]
CREW_SIZE = 15
MIN_REMAINING_TIME = timedelta(hours=1)


def ensure_live_event(now: datetime) -> None:
    """Add the event, unless the staff login is working or can still clock in at an earlier copy of it."""
    staff = db.session.scalars(select(User).where(User.name == STAFF_NAME)).one()
    if _has_live_shift(staff, now=now):
        return
    staff_start = now.replace(minute=now.minute // 5 * 5, second=0, microsecond=0) + timedelta(minutes=20)
    event = add_event(
        EVENT_NAME,
        client="Dockside Events",
        venue="Dockside Hall",
        manager="Sam Ward",
        start=staff_start - timedelta(minutes=30),
        end=staff_start + timedelta(hours=8),
        dress="Black shirt and trousers",
        notes="Bring photo ID and a bar blade. The briefing is by the main bar.",
    )
    _clear_schedule(staff, start=staff_start, end=event.end)
    add_shift(event, "Bartender", staff, start=staff_start, confirmed_at=now - timedelta(days=2))
    _add_crew(event, now=now)


def _has_live_shift(staff: User, *, now: datetime) -> bool:
    can_clock_in = (Shift.status == ShiftStatus.ASSIGNED) & (Shift.start <= now + CLOCK_IN_LEAD)
    is_live = exists().where(
        Shift.user_id == staff.id,
        Shift.event_id == Event.id,
        Event.name == EVENT_NAME,
        Shift.end > now + MIN_REMAINING_TIME,
        or_(Shift.status == ShiftStatus.IN_PROGRESS, can_clock_in),
    )
    return db.session.scalars(select(is_live)).one()


def _clear_schedule(staff: User, *, start: datetime, end: datetime) -> None:
    """Free the interval: a shift that was worked shrinks to its worked time, and any other is reopened."""
    query = select(Shift).where(
        Shift.user_id == staff.id, Shift.status != ShiftStatus.CANCELLED, Shift.start < end, Shift.end > start
    )
    for shift in db.session.scalars(query).all():
        if shift.clock_in_at is None:
            reopen_shifts([shift])
        else:
            shift.start = shift.clock_in_at
            shift.end = max(shift.clock_out_at or start, shift.start + timedelta(seconds=1))


def _add_crew(event: Event, *, now: datetime) -> None:
    working_ids = set(db.session.scalars(select(Shift.user_id).where(Shift.status == ShiftStatus.IN_PROGRESS)))
    crew = [
        user for user in list_free_people(CREW_NAMES, start=event.start, end=event.end) if user.id not in working_ids
    ]
    for index, user in enumerate(crew[:CREW_SIZE]):
        shift = add_shift(event, ROLES[index % len(ROLES)], user, confirmed_at=now - timedelta(days=2))
        _add_arrival(shift, index=index, now=now)


def _add_arrival(shift: Shift, *, index: int, now: datetime) -> None:
    """Give the roster one of each state: pending, not arrived, refused, travelling, offline, and on site."""
    at = shift.start - timedelta(minutes=index + 2)
    match index:
        case 0:
            pending = {"status": ClockEventStatus.PENDING_CONFIRMATION, "flags": [ClockEventFlag.WEAK_GPS]}
            add_clock_event(shift, ClockEventType.IN, at=at, distance_m=120, accuracy_m=180, **pending)
        case 2:
            pass
        case 3:
            rejected = {"status": ClockEventStatus.REJECTED, "reject_reason": RejectReason.OUTSIDE_GEOFENCE}
            add_clock_event(shift, ClockEventType.IN, at=at, distance_m=2000, **rejected)
        case 4 | 5:
            shift.on_the_way_at = now - timedelta(minutes=35)
        case 6:
            add_clock_event(
                shift, ClockEventType.IN, at=at, distance_m=55, offline=True, flags=[ClockEventFlag.OFFLINE]
            )
        case _:
            add_clock_event(shift, ClockEventType.IN, at=at, distance_m=20 + index * 5)
            shift.is_tracking_unavailable = index == 7
