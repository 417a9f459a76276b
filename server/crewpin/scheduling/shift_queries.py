"""Shifts with their event, venue and managers, as ShiftSchema describes them."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, and_, bindparam, func, literal_column, not_, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import QueryableAttribute, aliased

from crewpin.core.bulk import match_any_id
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import PrebuiltList
from crewpin.core.serialization import AnyRow, JsonFragment, serialize_rows, to_camel_case
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Event, EventManager, Shift, Venue
from crewpin.scheduling.tracking_window import compute_tracking_end
from crewpin.users.models import User, UserStatus

_Manager = aliased(User, name="managers")


def build_json_object(*columns: QueryableAttribute[Any]) -> ColumnElement[Any]:
    """Return a JSON object of columns, keyed by the camelCase form of their names."""
    pairs: list[tuple[Any, Any]] = [(literal_column(f"'{to_camel_case(column.key)}'"), column) for column in columns]
    return func.json_build_object(*(argument for pair in pairs for argument in pair), type_=JSON)


# Shifts that agree in these columns form one line of an event, such as "8 x Bartender, 18:00 to 02:00".
LINE_COLUMNS = (
    Shift.event_id,
    Shift.position_id,
    Shift.role,
    Shift.start,
    Shift.end,
    Shift.break_min,
    Shift.rate_cents,
)

VENUE_COLUMNS = (
    Venue.id,
    Venue.name,
    Venue.address,
    Venue.entry_instructions,
    Venue.lat,
    Venue.lng,
    Venue.radius_m,
    Venue.weak_gps,
    Venue.time_zone,
)
VENUE_JSON = build_json_object(*VENUE_COLUMNS).label("venue")

MANAGERS_JSON = (
    select(
        func.coalesce(
            func.json_agg(
                aggregate_order_by(build_json_object(_Manager.id, _Manager.name, _Manager.phone), _Manager.sort_name)
            ),
            func.json_build_array(),
            type_=JSON,
        )
    )
    .join_from(EventManager, _Manager)
    .where(EventManager.event_id == Event.id, _Manager.status != UserStatus.DEACTIVATED)
    .correlate(Event)
    .label("managers")
)

SELECT_SHIFTS = (
    select(
        Shift.id,
        Shift.event_id,
        Shift.user_id,
        Shift.position_id,
        Shift.role,
        Shift.start,
        Shift.end,
        Shift.work_date,
        Shift.status,
        Shift.rate_cents,
        Shift.break_min,
        Shift.claimable,
        Shift.confirmed_at,
        Shift.on_the_way_at,
        Shift.no_show_at,
        Shift.clock_in_at,
        Shift.clock_in_status,
        Shift.clock_out_at,
        Shift.is_tracking_unavailable,
        Shift.tracking_stopped_at,
        build_json_object(Event.id, Event.name, Event.dress, Event.notes).cast(JsonFragment).label("event"),
        VENUE_JSON.cast(JsonFragment).label("venue"),
        MANAGERS_JSON.cast(JsonFragment).label("managers"),
    )
    .join_from(Shift, Event)
    .join(Venue)
)


def serialize_shifts(rows: Sequence[AnyRow]) -> list[JsonObject]:
    items = serialize_rows(rows)
    for item, row in zip(items, rows, strict=True):
        item["trackingEndsAt"] = compute_tracking_end(row)
    return items


def load_shifts(shift_ids: Collection[UUID]) -> list[JsonObject]:
    query = SELECT_SHIFTS.where(match_any_id(Shift.id, shift_ids)).order_by(Shift.start, Shift.role, Shift.id)
    return serialize_shifts(db.session.execute(query).all())


def load_shift(shift_id: UUID) -> JsonObject:
    return load_shifts([shift_id])[0]


# Both lists take the parameters user_id and now.
_SELECT_OWN_SHIFTS = SELECT_SHIFTS.where(Shift.user_id == bindparam("user_id"))
_IS_UPCOMING = or_(
    Shift.status == ShiftStatus.IN_PROGRESS,
    and_(Shift.status != ShiftStatus.COMPLETED, Shift.end >= bindparam("now")),
)
UPCOMING_SHIFTS = PrebuiltList(
    _SELECT_OWN_SHIFTS.where(_IS_UPCOMING).order_by(Shift.start, Shift.id),
    order_labels=("start", "id"),
    serialize=serialize_shifts,
)
PAST_SHIFTS = PrebuiltList(
    _SELECT_OWN_SHIFTS.where(not_(_IS_UPCOMING)).order_by(Shift.start.desc(), Shift.id.desc()),
    order_labels=("start", "id"),
    serialize=serialize_shifts,
)
