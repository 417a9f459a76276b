"""An event's roster, in a fixed number of queries."""

from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, and_, cast, func, null, or_, select

from crewpin.attendance.models import ClockEvent
from crewpin.attendance.queries import IS_PENDING, select_clock_events
from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.permissions import Permission
from crewpin.core.serialization import serialize_rows
from crewpin.scheduling.attendance_state import build_attendance_state, serialize_attendance_counts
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


def load_roster(event_id: UUID, *, viewer: ActingUser, now: datetime) -> JsonObject:
    get_event_in_scope(event_id, user=viewer)
    items = _load_items(event_id, viewer=viewer, now=now)
    items_by_shift_id = {item["shiftId"]: item for item in items}
    _add_clock_event_details(items_by_shift_id, event_id=event_id)
    if viewer.has_permission(Permission.MAP_VIEW):
        _add_locations(items_by_shift_id, event_id=event_id, viewer=viewer, now=now)
    pending_query = select_clock_events(viewer).where(Event.id == event_id, IS_PENDING)
    return {
        # The sort is stable, so each state stays in the order of names.
        "items": sorted(items, key=lambda item: _STATE_RANKS[item["state"]]),
        "nextCursor": None,
        "counts": serialize_attendance_counts(Counter(item["state"] for item in items)),
        "pendingClockEvents": serialize_rows(db.session.execute(pending_query).all()),
    }


def _load_items(event_id: UUID, *, viewer: ActingUser, now: datetime) -> list[JsonObject]:
    query = (
        select(
            Shift.id.label("shift_id"),
            Shift.user_id,
            User.name,
            (cast(null(), Text) if viewer.is_client else User.phone).label("phone"),
            Shift.role,
            Shift.start,
            Shift.end,
            Shift.status,
            build_attendance_state(now).label("state"),
            Shift.claimable,
            Shift.confirmed_at,
            Shift.on_the_way_at,
            Shift.clock_in_at,
            Shift.clock_in_status,
            Shift.clock_out_at,
            Shift.is_tracking_unavailable,
        )
        .outerjoin(User, User.id == Shift.user_id)
        .where(Shift.event_id == event_id, Shift.status != ShiftStatus.CANCELLED)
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


def _add_locations(
    items_by_shift_id: dict[UUID, JsonObject], *, event_id: UUID, viewer: ActingUser, now: datetime
) -> None:
    """Add the marker state of each worker whose tracking window is open. A client's user learns only who is on site."""
    query = (
        select(Shift.id, *WINDOW_COLUMNS, *GEOFENCE_COLUMNS, *POSITION_COLUMNS)
        .join_from(Shift, Event)
        .join(Venue)
        .join(LatestLocation, and_(LatestLocation.shift_id == Shift.id, LatestLocation.user_id == Shift.user_id))
        .where(Shift.event_id == event_id)
    )
    for row in db.session.connection().execute(query):
        if row.id not in items_by_shift_id or find_open_window(row, now=now) is None:
            continue
        _, state = classify_position(row, row)
        if state is MarkerState.ON_SITE or not viewer.is_client:
            items_by_shift_id[row.id].update(locationState=state, locationAt=row.at)
