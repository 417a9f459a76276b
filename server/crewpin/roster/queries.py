"""An event's roster, in a fixed number of queries."""

from collections import Counter
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

import orjson
from sqlalchemy import Text, and_, cast, func, null, or_, select

from crewpin.attendance.models import ClockEvent
from crewpin.attendance.queries import IS_PENDING, select_clock_events
from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.permissions import Permission
from crewpin.core.serialization import encode_json, serialize_rows
from crewpin.core.shared_calls import SharedCalls
from crewpin.scheduling.attendance_state import IS_REPLACED, build_attendance_state, serialize_attendance_counts
from crewpin.scheduling.enums import AttendanceState, ClockEventStatus, ShiftStatus
from crewpin.scheduling.models import Event, Shift, Venue
from crewpin.scheduling.scope import get_event_in_scope
from crewpin.tracking.markers import (
    GEOFENCE_COLUMNS,
    POSITION_COLUMNS,
    WINDOW_COLUMNS,
    classify_position,
    find_open_window,
)
from crewpin.tracking.models import LatestLocation
from crewpin.tracking.rules import MarkerState
from crewpin.users.models import User

_STATE_RANKS: dict[str, int] = {state: rank for rank, state in enumerate(AttendanceState)}


class RosterView(NamedTuple):
    """Everything that the items depend on. Viewers with equal views get the same items."""

    event_id: UUID
    is_client: bool
    can_view_map: bool


# A change makes every open roster refetch at once, and 2,000 items take too long to build for each viewer.
_view_loads = SharedCalls[RosterView, JsonObject]()


def load_roster(event_id: UUID, *, viewer: ActingUser, now: datetime) -> JsonObject:
    """Call it before the request writes anything, because it ends the transaction."""
    get_event_in_scope(event_id, user=viewer)
    pending_query = select_clock_events(viewer).where(Event.id == event_id, IS_PENDING)
    pending_clock_events = serialize_rows(db.session.execute(pending_query).all())
    # Releases the connection, so that waiting viewers do not exhaust the pool.
    db.session.rollback()
    view = RosterView(event_id, viewer.is_client, viewer.has_permission(Permission.MAP_VIEW))
    shared_fields = _view_loads.run_call(view, lambda: _load_view(view, now=now))
    return {**shared_fields, "nextCursor": None, "pendingClockEvents": pending_clock_events}


def _load_view(view: RosterView, *, now: datetime) -> JsonObject:
    """Return the counts, and the items already encoded as JSON."""
    items = _load_shifts(view, now=now)
    items_by_shift_id = {item["shiftId"]: item for item in items}
    _add_clock_event_details(items_by_shift_id, event_id=view.event_id)
    if view.can_view_map:
        _add_locations(items_by_shift_id, view, now=now)
    # The sort is stable, so each state stays in the order of names.
    items.sort(key=lambda item: _STATE_RANKS[item["state"]])
    return {
        "items": orjson.Fragment(encode_json(items)),
        "counts": serialize_attendance_counts(Counter(item["state"] for item in items)),
    }


def _load_shifts(view: RosterView, *, now: datetime) -> list[JsonObject]:
    query = (
        select(
            Shift.id.label("shift_id"),
            Shift.user_id,
            User.name,
            (cast(null(), Text) if view.is_client else User.phone).label("phone"),
            Shift.role,
            Shift.start,
            Shift.end,
            Shift.status,
            build_attendance_state(now).label("state"),
            IS_REPLACED.label("is_replaced"),
            Shift.claimable,
            Shift.confirmed_at,
            Shift.on_the_way_at,
            Shift.clock_in_at,
            Shift.clock_in_status,
            Shift.clock_out_at,
            Shift.is_tracking_unavailable,
        )
        .outerjoin(User, User.id == Shift.user_id)
        .where(Shift.event_id == view.event_id, Shift.status != ShiftStatus.CANCELLED)
        .order_by(User.sort_name, Shift.start, Shift.role, Shift.id)
    )
    items = serialize_rows(db.session.connection().execute(query).all())
    for item in items:
        item.update(flags=[], rejectedAttemptCount=0, lastRejectReason=None, locationState=None, locationAt=None)
    return items


def _add_clock_event_details(items_by_shift_id: dict[UUID, JsonObject], *, event_id: UUID) -> None:
    """Add the flags of the assignee's clock events, and their rejected attempts."""
    is_rejected = ClockEvent.status == ClockEventStatus.REJECTED
    query = (
        select(ClockEvent.shift_id, ClockEvent.flags, ClockEvent.reject_reason)
        .join(Shift)
        .where(
            Shift.event_id == event_id,
            ClockEvent.user_id == Shift.user_id,
            ClockEvent.conflict.is_(None),
            or_(is_rejected, func.cardinality(ClockEvent.flags) > 0),
        )
        .order_by(ClockEvent.received_at)
    )
    for shift_id, flags, reject_reason in db.session.execute(query):
        item = items_by_shift_id.get(shift_id)
        if item is None:
            continue
        if reject_reason is None:
            item["flags"] += [flag for flag in flags if flag not in item["flags"]]
        else:
            item["rejectedAttemptCount"] += 1
            item["lastRejectReason"] = reject_reason


def _add_locations(items_by_shift_id: dict[UUID, JsonObject], view: RosterView, *, now: datetime) -> None:
    """Add the marker state of each worker whose tracking window is open. A client's user learns only who is on site."""
    query = (
        select(Shift.id, *WINDOW_COLUMNS, *GEOFENCE_COLUMNS, *POSITION_COLUMNS)
        .join_from(Shift, Event)
        .join(Venue)
        .join(LatestLocation, and_(LatestLocation.shift_id == Shift.id, LatestLocation.user_id == Shift.user_id))
        .where(Shift.event_id == view.event_id)
    )
    for row in db.session.connection().execute(query).all():
        item = items_by_shift_id.get(row.id)
        if item is None or find_open_window(row, now=now) is None:
            continue
        _, state = classify_position(row, row)
        if state is MarkerState.ON_SITE or not view.is_client:
            item.update(locationState=state, locationAt=row.at)
