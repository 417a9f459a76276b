"""Creating, editing, cancelling and duplicating events."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.notifications.kinds import NotificationKind
from crewpin.scheduling.assignment import check_shift_capacity, copy_shift, refuse_overlaps
from crewpin.scheduling.changes import publish_event_change, publish_scope_change
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.local_time import compute_work_date
from crewpin.scheduling.models import Event, Shift, Venue
from crewpin.scheduling.notices import notify_assignees
from crewpin.scheduling.scope import get_event_in_scope, list_event_manager_ids, lock_active_event
from crewpin.scheduling.venues import get_venue
from crewpin.staffing.errors import InvalidFieldError
from crewpin.staffing.event_managers import add_creator_if_needed, set_event_managers
from crewpin.staffing.shift_changes import apply_shift_changes, cancel_shifts
from crewpin.staffing.shift_creation import add_shifts, build_line_shifts
from crewpin.staffing.times import check_period, compute_day_offset, compute_local_offset, move_time, resolve_time
from crewpin.users.models import Organization

EVENT_COLUMNS = ("org_id", "venue_id", "name", "start", "end", "dress", "notes")
UNFINISHED_STATUSES = (ShiftStatus.OPEN, ShiftStatus.ASSIGNED, ShiftStatus.IN_PROGRESS)


def create_event(values: JsonObject, *, actor: ActingUser, now: datetime) -> Event:
    event = Event(id=uuid4(), **_resolve_columns(values, venue=_get_chosen_venue(values["venue_id"])))
    check_period(event.start, event.end)
    _add_event(event, manager_ids=values["manager_ids"], actor=actor, now=now)
    check_shift_capacity(event.id, added_count=sum(line["shift_count"] for line in values["lines"]))
    shifts = [
        shift
        for index, line in enumerate(values["lines"])
        for shift in build_line_shifts(line, event=event, actor=actor, field_prefix=f"lines.{index}.")
    ]
    add_shifts(shifts, event=event, actor=actor, now=now)
    return event


def _add_event(event: Event, *, manager_ids: Collection[UUID], actor: ActingUser, now: datetime) -> None:
    db.session.add(event)
    db.session.flush()
    set_event_managers(event, add_creator_if_needed(manager_ids, creator=actor), actor=actor, now=now)


def _get_chosen_venue(venue_id: UUID) -> Venue:
    venue = db.session.get(Venue, venue_id)
    if venue is None:
        raise InvalidFieldError("venueId", "Choose a venue from the list.")
    return venue


def _resolve_columns(values: JsonObject, *, venue: Venue) -> JsonObject:
    """Return the Event columns that values sets, with start and end as UTC instants."""
    if "org_id" in values and db.session.get(Organization, values["org_id"]) is None:
        raise InvalidFieldError("orgId", "Choose a client from the list.")
    columns = {name: values[name] for name in EVENT_COLUMNS if name in values}
    return columns | {
        name: resolve_time(values[name], time_zone=venue.time_zone, field=name)
        for name in ("start", "end")
        if name in values
    }


def update_event(event_id: UUID, values: JsonObject, *, actor: ActingUser, now: datetime) -> None:
    event = lock_active_event(event_id, user=actor)
    venue = _get_chosen_venue(values.get("venue_id", event.venue_id))
    columns = _resolve_columns(values, venue=venue)
    changes = {name: value for name, value in columns.items() if getattr(event, name) != value}
    check_period(changes.get("start", event.start), changes.get("end", event.end))
    if "org_id" in changes or "manager_ids" in values:
        publish_scope_change(event_id)

    shifts = _lock_unfinished_shifts(event_id)
    moved_shifts = []
    if values["move_shifts"] and "start" in changes:
        offset = compute_local_offset(event.start, changes["start"], time_zone=venue.time_zone)
        moved_shifts = _move_shifts(shifts, offset, time_zone=venue.time_zone)
    for name, value in changes.items():
        setattr(event, name, value)
    if "venue_id" in changes:
        for shift in shifts:
            shift.work_date = compute_work_date(shift.start, venue.time_zone)
    if "manager_ids" in values:
        set_event_managers(event, values["manager_ids"], actor=actor, now=now)

    notify_assignees(moved_shifts, kind=NotificationKind.SHIFT_CHANGED, now=now)
    if changes.keys() - {"org_id"}:
        other_shifts = [shift for shift in set(shifts) - set(moved_shifts) if shift.end >= now]
        detail = f"New venue: {venue.name}" if "venue_id" in changes else ""
        notify_assignees(other_shifts, kind=NotificationKind.EVENT_CHANGED, detail=detail, now=now)
    publish_event_change(event_id, [shift.user_id for shift in shifts])


def _lock_unfinished_shifts(event_id: UUID) -> Sequence[Shift]:
    query = select(Shift).where(Shift.event_id == event_id, Shift.status.in_(UNFINISHED_STATUSES)).order_by(Shift.id)
    return db.session.scalars(query.with_for_update(key_share=True)).all()


def _move_shifts(shifts: Sequence[Shift], offset: timedelta, *, time_zone: str) -> list[Shift]:
    """Move the shifts that nobody has clocked in to, and return them."""
    movable_shifts = [shift for shift in shifts if shift.status is not ShiftStatus.IN_PROGRESS]
    shifts_by_start = defaultdict(list)
    for shift in movable_shifts:
        shifts_by_start[shift.start].append(shift)
    # The leading shifts move first, so that a person's back-to-back shifts never overlap on the way.
    for start in sorted(shifts_by_start, reverse=offset > timedelta(0)):
        with refuse_overlaps():
            for shift in shifts_by_start[start]:
                apply_shift_changes(shift, _move_period(shift, offset, time_zone, field="start"), time_zone=time_zone)
    return movable_shifts


def _move_period(item: Event | Shift, offset: timedelta, time_zone: str, *, field: str) -> dict[str, datetime]:
    start, end = (move_time(time, offset, time_zone=time_zone, field=field) for time in (item.start, item.end))
    check_period(start, end, field=field)
    return {"start": start, "end": end}


def cancel_event(event_id: UUID, *, actor: ActingUser, now: datetime) -> None:
    """Cancel the event and its unfinished shifts. Finished ones stay as they are."""
    event = get_event_in_scope(event_id, user=actor, lock=True)
    event.cancelled_at = event.cancelled_at or now
    cancel_shifts(_lock_unfinished_shifts(event_id), actor=actor, now=now)
    publish_event_change(event_id)


def duplicate_event(event_id: UUID, *, new_date: date, actor: ActingUser, now: datetime) -> Event:
    """Copy an event and its shifts, unfilled, to new_date with the same local times."""
    source = get_event_in_scope(event_id, user=actor)
    time_zone = get_venue(source.venue_id).time_zone
    offset = compute_day_offset(source.start, new_date, time_zone=time_zone)
    columns = {name: getattr(source, name) for name in EVENT_COLUMNS}
    event = Event(id=uuid4(), **columns | _move_period(source, offset, time_zone, field="date"))
    _add_event(event, manager_ids=list_event_manager_ids(source.id), actor=actor, now=now)

    query = select(Shift).where(Shift.event_id == source.id)
    if source.cancelled_at is None:
        query = query.where(Shift.status != ShiftStatus.CANCELLED)
    copies = []
    for shift in db.session.scalars(query).all():
        period = _move_period(shift, offset, time_zone, field="date")
        work_date = compute_work_date(period["start"], time_zone)
        copies.append(copy_shift(shift, event_id=event.id, work_date=work_date, **period))
    check_shift_capacity(event.id, added_count=len(copies))
    add_shifts(copies, event=event, actor=actor, now=now)
    return event
