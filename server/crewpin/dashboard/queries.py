"""The dashboard's counts. Each uses the condition of the list that it leads to, so that the two agree."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, func, select, true

from crewpin.attendance.queries import count_pending_clock_events
from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Event, Shift, Venue
from crewpin.scheduling.scope import build_event_id_scope, build_event_scope
from crewpin.timesheets.queries import count_reviewable_timesheets
from crewpin.users.models import User

_IS_CLOCKED_IN = Shift.status == ShiftStatus.IN_PROGRESS


def _build_is_unfilled(now: datetime) -> ColumnElement[bool]:
    return and_(Shift.status == ShiftStatus.OPEN, Shift.end >= now)


def select_clocked_in_shifts(user: ActingUser) -> AnySelect:
    return (
        select(
            Shift.id.label("shift_id"),
            Shift.role,
            Shift.start,
            Shift.end,
            Shift.event_id,
            Event.name.label("event_name"),
            Venue.name.label("venue_name"),
            Venue.time_zone,
            Shift.user_id,
            User.name.label("user_name"),
            Shift.clock_in_at,
            Shift.clock_in_status,
        )
        .join_from(Shift, Event)
        .join(Venue)
        .join(User, User.id == Shift.user_id)
        .where(_IS_CLOCKED_IN, build_event_scope(user))
        .order_by(Event.start, Event.id, User.sort_name, Shift.id)
    )


def select_unfilled_shifts(user: ActingUser, *, now: datetime) -> AnySelect:
    """The subqueries' ORDER BY makes PostgreSQL sort the events first, and read the shifts of one page only."""
    is_unfilled = _build_is_unfilled(now)
    events = (
        select(Event.id, Event.start, Event.name, Event.venue_id)
        .where(Event.id.in_(select(Shift.event_id).where(is_unfilled)), build_event_scope(user))
        .order_by(Event.start, Event.id)
        .subquery()
    )
    shifts = (
        select(Shift.id.label("shift_id"), Shift.role, Shift.start, Shift.end, Shift.event_id, Shift.claimable)
        .where(Shift.event_id == events.c.id, is_unfilled)
        .order_by(Shift.start, Shift.role, Shift.id)
        .lateral()
    )
    return (
        select(shifts, events.c.name.label("event_name"), Venue.name.label("venue_name"), Venue.time_zone)
        .join_from(events, shifts, true())
        .join(Venue, Venue.id == events.c.venue_id)
        .order_by(events.c.start, events.c.id, shifts.c.start, shifts.c.role, shifts.c.shift_id)
    )


def load_counts(user: ActingUser, *, now: datetime) -> JsonObject:
    clock_event_count = count_pending_clock_events(user)
    timesheet_count = count_reviewable_timesheets(user) if user.has_permission(Permission.TIMESHEETS_APPROVE) else 0
    return {
        "clocked_in_count": _count_shifts(_IS_CLOCKED_IN, user=user),
        "pending_approval_count": clock_event_count + timesheet_count,
        "pending_clock_event_count": clock_event_count,
        "pending_timesheet_count": timesheet_count,
        "unfilled_slot_count": _count_shifts(_build_is_unfilled(now), user=user),
    }


def _count_shifts(condition: ColumnElement[bool], *, user: ActingUser) -> int:
    return db.session.scalars(select(func.count()).where(condition, build_event_id_scope(Shift.event_id, user))).one()
