"""Events with their counts and lines, as EventSchema and EventDetailSchema describe them."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Integer, cast, func, null, select

from crewpin.core.access import ActingUser
from crewpin.core.bulk import match_any_id
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.core.serialization import AnyRow, serialize_rows, to_camel_case
from crewpin.scheduling.attendance_state import IS_REPLACED, build_attendance_state, serialize_attendance_counts
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Event, Shift, Venue
from crewpin.scheduling.scope import build_event_scope
from crewpin.scheduling.shift_queries import LINE_COLUMNS, MANAGERS_JSON, VENUE_JSON
from crewpin.staffing.enums import EventPeriod, ReadinessGap
from crewpin.staffing.readiness import build_readiness_gap
from crewpin.users.models import Organization, OrganizationType, User
from crewpin.users.queries import match_search_terms

_SELECT_EVENTS = (
    select(
        Event.id,
        Event.org_id,
        Organization.name.label("org_name"),
        Event.venue_id,
        Event.name,
        Event.start,
        Event.end,
        Event.dress,
        Event.notes,
        Event.cancelled_at,
        VENUE_JSON,
        MANAGERS_JSON,
    )
    .join_from(Event, Venue)
    .join(Organization, Organization.id == Event.org_id)
)


def select_events(user: ActingUser, filters: JsonObject, *, now: datetime) -> AnySelect:
    """filters is a loaded EventListQuerySchema."""
    query = _SELECT_EVENTS.where(build_event_scope(user), match_search_terms(Event.search_text, filters["q"]))
    if "from_time" in filters:
        query = query.where(Event.end > filters["from_time"])
    if "to_time" in filters:
        query = query.where(Event.start < filters["to_time"])
    if filters.get("period") is EventPeriod.PAST:
        return query.where(Event.end < now).order_by(Event.start.desc(), Event.id.desc())
    if filters.get("period") is EventPeriod.UPCOMING:
        # Implied by the other condition, but it lets the index scan by start skip the past events.
        starts = select(Event.start).where(Event.end >= now).correlate(None).cte().prefix_with("MATERIALIZED")
        query = query.where(Event.end >= now, Event.start >= select(func.min(starts.c.start)).scalar_subquery())
    return query.order_by(Event.start, Event.id)


def serialize_events(rows: Sequence[AnyRow], *, now: datetime) -> list[JsonObject]:
    items = serialize_rows(rows)
    count_rows = _count_shifts([row.id for row in rows], now=now)
    for item in items:
        states: Counter[str] = Counter()
        gaps: Counter[str | None] = Counter()
        for row in count_rows[item["id"]]:
            states[row.state] += row.shift_count
            if not row.is_replaced:
                gaps[row.gap] += row.shift_count
        item["managerIds"] = [manager["id"] for manager in item["managers"]]
        item["slotCount"] = gaps.total()
        item["filledCount"] = gaps.total() - gaps[ReadinessGap.UNFILLED]
        item["readyCount"] = gaps[None]
        item["gapCounts"] = {to_camel_case(gap): gaps[gap] for gap in ReadinessGap}
        item["attendanceCounts"] = serialize_attendance_counts(states)
    return items


def _count_shifts(event_ids: list[UUID], *, now: datetime) -> dict[UUID, list[AnyRow]]:
    shifts = (
        select(
            Shift.event_id,
            build_attendance_state(now).label("state"),
            build_readiness_gap().label("gap"),
            IS_REPLACED.label("is_replaced"),
        )
        .outerjoin(User, User.id == Shift.user_id)
        .where(match_any_id(Shift.event_id, event_ids), Shift.status != ShiftStatus.CANCELLED)
        .subquery()
    )
    rows_by_event_id: dict[UUID, list[AnyRow]] = defaultdict(list)
    for row in db.session.execute(select(shifts, func.count().label("shift_count")).group_by(*shifts.c)):
        rows_by_event_id[row.event_id].append(row)
    return rows_by_event_id


def load_event_detail(event_id: UUID, *, viewer: ActingUser, now: datetime) -> JsonObject:
    """The caller has checked that viewer may see the event."""
    (event,) = serialize_events(db.session.execute(_SELECT_EVENTS.where(Event.id == event_id)).all(), now=now)
    return {**event, "lines": _load_lines(event_id, viewer=viewer)}


def _load_lines(event_id: UUID, *, viewer: ActingUser) -> list[JsonObject]:
    can_see_rates = not viewer.permissions.isdisjoint({Permission.SHIFTS_MANAGE, Permission.EVENTS_MANAGE})
    is_open = Shift.status == ShiftStatus.OPEN
    query = (
        select(
            Shift.position_id,
            Shift.role,
            Shift.start,
            Shift.end,
            Shift.break_min,
            (Shift.rate_cents if can_see_rates else cast(null(), Integer)).label("rate_cents"),
            func.count().filter(~IS_REPLACED).label("shift_count"),
            func.count().filter(is_open, Shift.claimable).label("claimable_count"),
            func.json_agg(Shift.id).label("shift_ids"),
            func.coalesce(func.json_agg(Shift.id).filter(is_open), func.json_build_array()).label("open_shift_ids"),
        )
        .where(Shift.event_id == event_id, Shift.status != ShiftStatus.CANCELLED)
        .group_by(*LINE_COLUMNS)
        .having(~func.bool_and(IS_REPLACED))
        .order_by(Shift.start, Shift.role, Shift.end)
    )
    return serialize_rows(db.session.execute(query).all())


def list_possible_organizations() -> list[JsonObject]:
    """List the clients by name, and then the agency, for events of its own."""
    query = select(Organization.id, Organization.name).order_by(
        Organization.type == OrganizationType.AGENCY, func.fold_text(Organization.name)
    )
    return serialize_rows(db.session.execute(query).all())
