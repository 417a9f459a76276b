from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select, update

from crewpin.core.database import JsonObject, db
from crewpin.core.errors import InvalidInputError
from crewpin.core.pagination import AnySelect
from crewpin.scheduling.changes import publish_event_change
from crewpin.scheduling.errors import VenueInUseError, VenueNotFoundError
from crewpin.scheduling.models import Event, Shift, Venue
from crewpin.scheduling.shift_queries import VENUE_COLUMNS
from crewpin.users.queries import match_search_terms


class NullCoordinatesError(InvalidInputError):
    code = "null_coordinates"
    message = "0, 0 isn't a real location."
    field = "lat"


def check_coordinates(lat: float | None, lng: float | None) -> None:
    """Refuse 0,0, which a device or a form reports when it has no position."""
    if lat == 0 and lng == 0:
        raise NullCoordinatesError("lat=0 lng=0")


def select_venues(search: str) -> AnySelect:
    searched_text = func.fold_text(Venue.name + " " + Venue.address)
    return select(*VENUE_COLUMNS).where(match_search_terms(searched_text, search)).order_by(Venue.name, Venue.id)


def get_venue(venue_id: UUID) -> Venue:
    venue = db.session.get(Venue, venue_id)
    if venue is None:
        raise VenueNotFoundError(f"venue_id={venue_id}")
    return venue


def create_venue(values: JsonObject) -> Venue:
    check_coordinates(values["lat"], values["lng"])
    venue = Venue(**values)
    db.session.add(venue)
    return venue


def update_venue(venue_id: UUID, values: JsonObject, *, now: datetime) -> Venue:
    venue = get_venue(venue_id)
    check_coordinates(values.get("lat", venue.lat), values.get("lng", venue.lng))
    if values.get("time_zone", venue.time_zone) != venue.time_zone:
        _recompute_work_dates(venue_id, values["time_zone"])
    for name, value in values.items():
        setattr(venue, name, value)
    _publish_venue_change(venue_id, now=now)
    return venue


def _publish_venue_change(venue_id: UUID, *, now: datetime) -> None:
    """Phones cache the geofence with each upcoming shift, and check it when they are offline."""
    query = (
        select(Event.id, func.array_agg(Shift.user_id.distinct()))
        .outerjoin(Shift)
        .where(Event.venue_id == venue_id, Event.end >= now)
        .group_by(Event.id)
    )
    for event_id, worker_ids in db.session.execute(query).all():
        publish_event_change(event_id, worker_ids)


def _recompute_work_dates(venue_id: UUID, time_zone: str) -> None:
    """A shift that was worked keeps its work_date, which decides its pay period."""
    db.session.execute(
        update(Shift)
        .where(Shift.event_id == Event.id, Event.venue_id == venue_id, Shift.clock_in_at.is_(None))
        .values(work_date=func.date(func.timezone(time_zone, Shift.start)))
    )


def delete_venue(venue_id: UUID) -> None:
    venue = get_venue(venue_id)
    if db.session.scalar(select(exists().where(Event.venue_id == venue_id))):
        raise VenueInUseError(f"venue_id={venue_id}")
    db.session.delete(venue)
