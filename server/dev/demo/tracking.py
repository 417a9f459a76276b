"""Past journeys of the staff login, and live positions for the crew of the event that is under way."""

import math
from datetime import datetime, timedelta
from random import Random

from sqlalchemy import select

from crewpin.core.database import JsonObject, db
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Event, Shift, Venue
from crewpin.tracking.uploads import store_travel_points
from crewpin.users.models import User
from dev.demo.builders import METRES_PER_DEGREE_OF_LATITUDE
from dev.demo.context import DemoContext
from dev.demo.live_event import EVENT_NAME
from dev.demo.users import CREW_NAMES

JOURNEY_COUNT = 4
JOURNEY_MIN = 25
WALKING_M_PER_MIN = 70
OFF_SITE_NAME = "Amara Diallo"
STALE_NAME = "Hugo Martín"


def seed_tracking(context: DemoContext) -> None:
    query = (
        select(Shift, Venue)
        .join(Event, Event.id == Shift.event_id)
        .join(Venue)
        .where(Shift.user_id == context.staff.id, Shift.status == ShiftStatus.COMPLETED)
        .order_by(Shift.start.desc())
    )
    for shift, venue in db.session.execute(query.limit(JOURNEY_COUNT)).all():
        points = _build_journey(shift, venue, random=context.random)
        shift.on_the_way_at = points[0]["at"]
        db.session.flush()
        store_travel_points(shift.id, points, user_id=context.staff.id, now=context.now)
    move_demo_crew(context.now)


def move_demo_crew(now: datetime) -> None:
    """Upload a point for each tracked member of the live event's crew, as their phones would."""
    query = (
        select(Shift, Venue, User)
        .join(Event, Event.id == Shift.event_id)
        .join(Venue)
        .join(User, User.id == Shift.user_id)
        .where(Event.name == EVENT_NAME, Event.end > now, User.name.in_(CREW_NAMES), ~Shift.is_tracking_unavailable)
    )
    for shift, venue, user in db.session.execute(query).all():
        personal_random = Random(user.name)
        bearing = personal_random.uniform(0, math.tau) + now.second / 600
        if shift.status is not ShiftStatus.IN_PROGRESS:
            distance_m = personal_random.uniform(400, 1200)
        else:
            distance_m = venue.radius_m * (1.9 if user.name == OFF_SITE_NAME else personal_random.uniform(0.1, 0.8))
        at = now - timedelta(minutes=8) if user.name == STALE_NAME else now
        store_travel_points(shift.id, [_build_point(venue, at, distance_m, bearing)], user_id=user.id, now=now)


def _build_journey(shift: Shift, venue: Venue, *, random: Random) -> list[JsonObject]:
    """Return a point a minute: walking to the venue, working there, and walking back."""
    arrival_at, departure_at = shift.clock_in_at or shift.start, shift.clock_out_at or shift.end
    worked_min = int((departure_at - arrival_at).total_seconds() // 60)
    home_bearing = random.uniform(0, math.tau)
    points = []
    for minute in range(-JOURNEY_MIN, worked_min + JOURNEY_MIN):
        walked_min = max(-minute, minute - worked_min, 0)
        distance_m = walked_min * WALKING_M_PER_MIN + random.uniform(5, 40)
        bearing = home_bearing + math.sin(walked_min / 4) / 5 + (0 if walked_min else random.uniform(-1, 1))
        points.append(_build_point(venue, arrival_at + timedelta(minutes=minute), distance_m, bearing))
    return points


def _build_point(venue: Venue, at: datetime, distance_m: float, bearing: float) -> JsonObject:
    degrees = distance_m / METRES_PER_DEGREE_OF_LATITUDE
    return {
        "at": at,
        "lat": venue.lat + degrees * math.cos(bearing),
        "lng": venue.lng + degrees * math.sin(bearing) / math.cos(math.radians(venue.lat)),
        "accuracy_m": 12,
    }
