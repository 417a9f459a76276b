"""Where the people on active shifts are now."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, func, or_, select

from crewpin.core.access import ActingUser
from crewpin.core.bulk import match_any_id
from crewpin.core.database import JsonObject, db
from crewpin.core.serialization import AnyRow, serialize_rows
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Event, Shift, Venue
from crewpin.scheduling.scope import build_event_scope, get_event_in_scope
from crewpin.scheduling.tracking_window import TRACKING_AFTER_SHIFT_END
from crewpin.tracking.markers import (
    GEOFENCE_COLUMNS,
    POSITION_COLUMNS,
    WINDOW_COLUMNS,
    classify_position,
    find_open_window,
)
from crewpin.tracking.models import LatestLocation
from crewpin.tracking.rules import is_location_stale
from crewpin.users.models import User
from crewpin.users.queries import IS_ACTIVE_USER

# The map of all events includes the venues of those that start within this time.
UPCOMING_VENUE_LEAD = timedelta(hours=12)
# A shift lasts at most a day, so no tracked one ends later. The bound keeps future bookings out of the index scan.
MAX_TIME_TO_SHIFT_END = timedelta(days=2)


def load_live_map(user: ActingUser, *, event_id: UUID | None, now: datetime) -> JsonObject:
    """Return the markers, the tracked people who have no point, and the venues, for one event or all of user's."""
    if event_id is None:
        event_filter = build_event_scope(user)
    else:
        event_filter = Event.id == get_event_in_scope(event_id, user=user).id

    markers, unlocated_people = [], []
    for shift in _list_tracked_shifts(event_filter, now=now):
        person = _describe_person(shift, viewer=user)
        if shift.at is None:
            if shift.clock_out_at is None:
                unlocated_people.append(person)
            continue
        distance_m, state = classify_position(shift, shift)
        # An inaccurate fix can count as on site while its coordinates are elsewhere, so the state is not enough.
        if not user.is_client or distance_m <= shift.radius_m:
            position = {"at": shift.at, "lat": shift.lat, "lng": shift.lng, "accuracyM": shift.accuracy_m}
            is_stale = is_location_stale(shift.at, now=now)
            markers.append({**person, **position, "distanceM": round(distance_m), "state": state, "isStale": is_stale})

    if event_id is None:
        is_current = and_(Event.end >= now, Event.start <= now + UPCOMING_VENUE_LEAD, Event.cancelled_at.is_(None))
        staffed_event_ids = {person["eventId"] for person in markers + unlocated_people}
        event_filter = and_(event_filter, or_(is_current, match_any_id(Event.id, staffed_event_ids)))
    return {"items": markers, "nextCursor": None, "unlocated": unlocated_people, "venues": _list_venues(event_filter)}


def _list_tracked_shifts(event_filter: ColumnElement[bool], *, now: datetime) -> list[AnyRow]:
    """List by name, with one shift per person: the one in progress, or else the latest."""
    is_tracked = and_(
        Shift.status.in_([ShiftStatus.ASSIGNED, ShiftStatus.IN_PROGRESS, ShiftStatus.COMPLETED]),
        Shift.end.between(now - TRACKING_AFTER_SHIFT_END, now + MAX_TIME_TO_SHIFT_END),
        or_(Shift.on_the_way_at.is_not(None), Shift.clock_in_at.is_not(None)),
    )
    tracked_event_ids = select(Shift.event_id).where(is_tracked).distinct().correlate(None).scalar_subquery()
    query = (
        select(
            Shift.id,
            Shift.event_id,
            Shift.user_id,
            Shift.role,
            Shift.is_tracking_unavailable,
            User.name,
            User.phone,
            *WINDOW_COLUMNS,
            *GEOFENCE_COLUMNS,
            *POSITION_COLUMNS,
        )
        .select_from(Shift)
        .join(Event)
        .join(Venue)
        .join(User, User.id == Shift.user_id)
        .outerjoin(LatestLocation, and_(LatestLocation.shift_id == Shift.id, LatestLocation.user_id == Shift.user_id))
        .where(event_filter, IS_ACTIVE_USER, is_tracked)
        # Implied by is_tracked, but without it PostgreSQL reads all events and users for the joins.
        .where(Event.id == any_(func.array(tracked_event_ids)))
        .order_by(User.sort_name, Shift.status == ShiftStatus.IN_PROGRESS, Shift.start)
    )
    rows = db.session.connection().execute(query)
    return list({row.user_id: row for row in rows if find_open_window(row, now=now)}.values())


def _describe_person(shift: AnyRow, *, viewer: ActingUser) -> JsonObject:
    return {
        "userId": shift.user_id,
        "shiftId": shift.id,
        "eventId": shift.event_id,
        "name": shift.name,
        "role": shift.role,
        "phone": None if viewer.is_client else shift.phone,
        "isTrackingUnavailable": shift.is_tracking_unavailable,
    }


def _list_venues(event_filter: ColumnElement[bool]) -> list[JsonObject]:
    query = (
        select(
            Event.id.label("event_id"), Event.name.label("event_name"), Venue.name, Venue.lat, Venue.lng, Venue.radius_m
        )
        .join(Venue)
        .where(event_filter)
        .order_by(Event.start, Event.id)
    )
    return serialize_rows(db.session.execute(query).all())
