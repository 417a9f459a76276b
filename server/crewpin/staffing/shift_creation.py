"""Adding shifts to an event, line by line."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.notifications.kinds import NotificationKind
from crewpin.scheduling.assignment import check_shift_capacity, lock_assignees, refuse_overlaps, set_assignee
from crewpin.scheduling.changes import publish_event_change
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.local_time import compute_work_date
from crewpin.scheduling.models import Event, Position, Shift
from crewpin.scheduling.notices import notify_assignees
from crewpin.scheduling.scope import lock_active_event
from crewpin.scheduling.venues import get_venue
from crewpin.staffing.claims import announce_claimable_shifts
from crewpin.staffing.errors import InvalidFieldError
from crewpin.staffing.times import check_shift_times, resolve_time


def create_shifts(line: JsonObject, *, actor: ActingUser, now: datetime) -> list[Shift]:
    """Add the shifts of one line to the event line["event_id"]. With user_id, that user gets the first."""
    user_id = line.get("user_id")
    if user_id is not None:
        lock_assignees([user_id])
    event = lock_active_event(line["event_id"], user=actor)
    check_shift_capacity(event.id, added_count=line["shift_count"])
    shifts = build_line_shifts(line, event=event, actor=actor)
    if user_id is not None:
        set_assignee(shifts[0], user_id)
    add_shifts(shifts, event=event, actor=actor, now=now)
    return shifts


def build_line_shifts(line: JsonObject, *, event: Event, actor: ActingUser, field_prefix: str = "") -> list[Shift]:
    time_zone = get_venue(event.venue_id).time_zone
    start = resolve_time(line["start"], time_zone=time_zone, field=f"{field_prefix}start")
    end = resolve_time(line["end"], time_zone=time_zone, field=f"{field_prefix}end")
    check_shift_times(start, end, break_min=line["break_min"], field_prefix=field_prefix)
    check_position_exists(line.get("position_id"), field=f"{field_prefix}positionId")
    return [
        Shift(
            id=uuid4(),
            event_id=event.id,
            position_id=line.get("position_id"),
            role=line["role"],
            start=start,
            end=end,
            work_date=compute_work_date(start, time_zone),
            status=ShiftStatus.OPEN,
            rate_cents=line["rate_cents"],
            rate_set_by_id=actor.id,
            break_min=line["break_min"],
            claimable=line["claimable"],
        )
        for _ in range(line["shift_count"])
    ]


def check_position_exists(position_id: UUID | None, *, field: str) -> None:
    if position_id is not None and db.session.get(Position, position_id) is None:
        raise InvalidFieldError(field, "Choose a position from the list.")


def add_shifts(shifts: Sequence[Shift], *, event: Event, actor: ActingUser, now: datetime) -> None:
    with refuse_overlaps():
        db.session.add_all(shifts)
    notify_assignees(shifts, kind=NotificationKind.SHIFT_ASSIGNED, now=now)
    announce_claimable_shifts(shifts, actor_id=actor.id, now=now)
    publish_event_change(event.id, [shift.user_id for shift in shifts])
