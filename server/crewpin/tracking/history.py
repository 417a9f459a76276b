"""A user's own travel points, and their deletion."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select

from crewpin.core.bulk import delete_in_batches
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.serialization import serialize_row, serialize_rows
from crewpin.scheduling.errors import ShiftNotFoundError
from crewpin.scheduling.models import Event, Shift, Venue
from crewpin.tracking.models import LatestLocation, TravelPoint
from crewpin.tracking.rules import POINT_RETENTION


def select_tracked_shifts(user_id: UUID) -> AnySelect:
    point_count = select(func.count()).where(TravelPoint.shift_id == Shift.id, TravelPoint.user_id == user_id)
    return (
        select(
            Shift.id.label("shift_id"),
            Event.name.label("event_name"),
            Venue.name.label("venue_name"),
            Venue.time_zone,
            Shift.start,
            Shift.end,
            point_count.scalar_subquery().label("point_count"),
            (LatestLocation.at + POINT_RETENTION).label("deletes_at"),
        )
        .select_from(LatestLocation)
        .join(Shift)
        .join(Event)
        .join(Venue)
        .where(LatestLocation.user_id == user_id)
        .order_by(Shift.start.desc(), Shift.id.desc())
    )


def load_own_points(shift_id: UUID, *, user_id: UUID) -> JsonObject:
    """Return the user's points for a shift that they have, or once had and were tracked on."""
    points = db.session.execute(
        select(*TravelPoint.__table__.columns)
        .where(TravelPoint.shift_id == shift_id, TravelPoint.user_id == user_id)
        .order_by(TravelPoint.at)
    ).all()
    shift = db.session.execute(
        select(Shift.user_id, Event.name, Event.venue_id).join(Event).where(Shift.id == shift_id)
    ).first()
    if shift is None or (shift.user_id != user_id and not points):
        raise ShiftNotFoundError(f"shift_id={shift_id} user_id={user_id}")
    venue = db.session.execute(
        select(Venue.name, Venue.lat, Venue.lng, Venue.radius_m, Venue.time_zone).where(Venue.id == shift.venue_id)
    ).one()
    return {
        "items": serialize_rows(points),
        "deletesAt": points[-1].at + POINT_RETENTION if points else None,
        "eventName": shift.name,
        "venue": serialize_row(venue),
    }


def purge_travel_points(now: datetime) -> None:
    cutoff = now - POINT_RETENTION
    delete_in_batches(TravelPoint, TravelPoint.at < cutoff)
    delete_in_batches(LatestLocation, LatestLocation.at < cutoff)


def erase_travel_points(user_id: UUID) -> None:
    # Deletion is rare, so travel_points has no index on user_id for every upload to maintain.
    db.session.execute(delete(TravelPoint).where(TravelPoint.user_id == user_id))
    db.session.execute(delete(LatestLocation).where(LatestLocation.user_id == user_id))
