"""Clock events as ClockEventSchema describes them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, case, false, func, literal, or_, select

from crewpin.attendance.models import ClockEvent
from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.core.serialization import serialize_rows, to_camel_case
from crewpin.scheduling.enums import ClockEventStatus
from crewpin.scheduling.errors import ShiftNotFoundError
from crewpin.scheduling.models import Event, Shift, Venue
from crewpin.scheduling.scope import build_event_scope
from crewpin.users.models import User

# The value is written into the statement, so that a prepared statement can use the partial index.
IS_PENDING = ClockEvent.status == literal(ClockEventStatus.PENDING_CONFIRMATION.value, literal_execute=True)

_COMMON_COLUMNS = (
    ClockEvent.id,
    ClockEvent.shift_id,
    ClockEvent.user_id,
    ClockEvent.type,
    ClockEvent.at,
    ClockEvent.offline,
    ClockEvent.clock_skew_s,
    ClockEvent.accuracy_m,
    ClockEvent.face_match,
    ClockEvent.status,
    ClockEvent.reject_reason,
    ClockEvent.flags,
    ClockEvent.conflict,
    ClockEvent.reason,
    ClockEvent.recorded_by,
    ClockEvent.confirmed_by,
    ClockEvent.review_note,
)
_SENDER_KEYS = {
    column.key: to_camel_case(column.key)
    for column in (*_COMMON_COLUMNS, ClockEvent.lat, ClockEvent.lng, ClockEvent.distance_m)
}


def serialize_for_sender(event: ClockEvent) -> JsonObject:
    return {json_key: getattr(event, name) for name, json_key in _SENDER_KEYS.items()}


def select_clock_events(viewer: ActingUser) -> AnySelect:
    """Coordinates are for the worker alone. A client's user gets no distance for a fix outside the geofence."""
    is_own = ClockEvent.user_id == viewer.id
    is_inside_geofence = ClockEvent.distance_m <= Venue.radius_m
    distance_m = case((is_inside_geofence, ClockEvent.distance_m)) if viewer.is_client else ClockEvent.distance_m
    return (
        select(
            *_COMMON_COLUMNS,
            case((is_own, ClockEvent.lat)).label("lat"),
            case((is_own, ClockEvent.lng)).label("lng"),
            distance_m.label("distance_m"),
            User.name.label("user_name"),
            Shift.role,
            Shift.start.label("shift_start"),
            Shift.end.label("shift_end"),
            Shift.break_min.label("shift_break_min"),
            Shift.event_id,
            Event.name.label("event_name"),
            Venue.time_zone,
        )
        .join_from(ClockEvent, Shift)
        .join(Event)
        .join(Venue)
        .join(User, User.id == ClockEvent.user_id)
        .order_by(ClockEvent.at, ClockEvent.id)
    )


def build_review_scope(reviewer: ActingUser) -> ColumnElement[bool]:
    return build_event_scope(reviewer) if reviewer.has_permission(Permission.ATTENDANCE_CONFIRM) else false()


def select_pending_clock_events(reviewer: ActingUser, *, event_id: UUID | None) -> AnySelect:
    query = select_clock_events(reviewer).where(IS_PENDING, build_review_scope(reviewer))
    return query if event_id is None else query.where(Event.id == event_id)


def count_pending_clock_events(reviewer: ActingUser, *, event_id: UUID | None = None) -> int:
    query = select_pending_clock_events(reviewer, event_id=event_id).with_only_columns(func.count()).order_by(None)
    return db.session.scalars(query).one()


def select_shift_clock_events(shift_id: UUID, *, viewer: ActingUser) -> AnySelect:
    is_visible = or_(ClockEvent.user_id == viewer.id, _match_viewable_events(viewer))
    return select_clock_events(viewer).where(Shift.id == shift_id, is_visible)


def check_shift_in_scope(shift_id: UUID, *, viewer: ActingUser) -> None:
    is_visible = or_(Shift.user_id == viewer.id, _match_viewable_events(viewer))
    if db.session.scalar(select(Shift.id).join(Event).where(Shift.id == shift_id, is_visible)) is None:
        raise ShiftNotFoundError(f"shift_id={shift_id} user_id={viewer.id}")


def _match_viewable_events(viewer: ActingUser) -> ColumnElement[bool]:
    return build_event_scope(viewer) if viewer.has_permission(Permission.EVENTS_VIEW) else false()


def load_clock_events(clock_event_ids: Collection[UUID], *, viewer: ActingUser) -> list[JsonObject]:
    query = select_clock_events(viewer).where(ClockEvent.id.in_(clock_event_ids))
    return serialize_rows(db.session.execute(query).all())
