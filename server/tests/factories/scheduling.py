from datetime import datetime, timedelta
from itertools import count
from zoneinfo import ZoneInfo

import pytest

from crewpin.core.database import db
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus
from crewpin.scheduling.local_time import compute_work_date
from crewpin.scheduling.models import Event, EventManager, Position, PositionMember, Shift, Venue
from tests.support.database import save

VENUE_LAT = 40.75
VENUE_LNG = -73.99
METRES_PER_DEGREE_OF_LATITUDE = 111_195.08
SHIFT_LEAD = timedelta(minutes=10)
SHIFT_DURATION = timedelta(hours=8)

_sequence = count(1)


def at_new_york(day, hour, minute=0):
    """Return a time in March 2027 at the default venue."""
    return datetime(2027, 3, day, hour, minute, tzinfo=ZoneInfo("America/New_York"))


def build_fix(distance_m=40, accuracy_m=20):
    """Return the request fields of a GPS fix distance_m north of the default venue."""
    return {"lat": VENUE_LAT + distance_m / METRES_PER_DEGREE_OF_LATITUDE, "lng": VENUE_LNG, "accuracyM": accuracy_m}


@pytest.fixture
def create_venue(agency):
    def create(**values):
        defaults = {"name": f"Venue {next(_sequence)}", "lat": VENUE_LAT, "lng": VENUE_LNG}
        return save(Venue(**{**defaults, "time_zone": "America/New_York", **values}))

    return create


@pytest.fixture
def create_position(agency):
    """Create a position. With members, only those users can work it."""

    def create(*, members=None, **values):
        defaults = {"name": f"Position {next(_sequence)}", "default_rate_cents": 1550}
        position = save(Position(**{**defaults, "is_open_to_all": members is None, **values}))
        for member in members or ():
            save(PositionMember(position_id=position.id, user_id=member.id))
        return position

    return create


@pytest.fixture
def create_event(create_organization, create_venue, clock):
    """Create an 8-hour event that starts in 10 minutes, for a new client at a new venue."""

    def create(*, venue=None, managers=(), org_id=None, start=None, **values):
        start = start or clock.now + SHIFT_LEAD
        defaults = {
            "org_id": org_id or create_organization().id,
            "venue_id": (venue or create_venue()).id,
            "name": f"Event {next(_sequence)}",
            "start": start,
            "end": start + SHIFT_DURATION,
        }
        event = save(Event(**{**defaults, **values}))
        for manager in managers:
            save(EventManager(event_id=event.id, user_id=manager.id))
        return event

    return create


@pytest.fixture
def create_shift(create_event):
    """Create a shift with its event's times, or 8 hours from start. user and the clock times set its status."""

    def create(*, event=None, user=None, start=None, end=None, **values):
        event = event or create_event(start=start)
        end = end or (start + SHIFT_DURATION if start else event.end)
        start = start or event.start
        defaults = {
            "event_id": event.id,
            "user_id": user and user.id,
            "role": "Bartender",
            "start": start,
            "end": end,
            "work_date": compute_work_date(start, db.session.get(Venue, event.venue_id).time_zone),
            "status": _derive_status(user, values),
            "rate_cents": 1550,
            "clock_in_status": ClockEventStatus.ACCEPTED if values.get("clock_in_at") else None,
        }
        return save(Shift(**{**defaults, **values}))

    return create


def _derive_status(user, values):
    if values.get("clock_out_at"):
        return ShiftStatus.COMPLETED
    if values.get("clock_in_at"):
        return ShiftStatus.IN_PROGRESS
    return ShiftStatus.ASSIGNED if user else ShiftStatus.OPEN
