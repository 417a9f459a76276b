"""The dashboard's counts. Each uses the condition of the list that it leads to, so that the two agree."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, func, select

from crewpin.attendance.queries import count_pending_clock_events
from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Event, Shift, Venue
from crewpin.scheduling.scope import build_event_scope
from crewpin.timesheets.queries import count_reviewable_timesheets
from crewpin.users.models import User

_SELECT_SHIFTS = (
    select(
        Shift.id.label("shift_id"),
        Shift.role,
        Shift.start,
        Shift.end,
        Shift.event_id,
        Event.name.label("event_name"),
        Venue.name.label("venue_name"),
        Venue.time_zone,
    )
    .join_from(Shift, Event)
    .join(Venue)
)


def _build_is_clocked_in(user: ActingUser) -> ColumnElement[bool]:
    return and_(Shift.status == ShiftStatus.IN_PROGRESS, build_event_scope(user))


def _build_is_unfilled(user: ActingUser, *, now: datetime) -> ColumnElement[bool]:
    return and_(Shift.status == ShiftStatus.OPEN, Shift.end >= now, build_event_scope(user))


def select_clocked_in_shifts(user: ActingUser) -> AnySelect:
    return (
        _SELECT_SHIFTS.add_columns(
            Shift.user_id, User.name.label("user_name"), Shift.clock_in_at, Shift.clock_in_status
        )
        .join(User, User.id == Shift.user_id)
        .where(_build_is_clocked_in(user))
        .order_by(Event.start, Event.id, User.sort_name, Shift.id)
    )


def select_unfilled_shifts(user: ActingUser, *, now: datetime) -> AnySelect:
    return (
        _SELECT_SHIFTS.add_columns(Shift.claimable)
        .where(_build_is_unfilled(user, now=now))
        .order_by(Event.start, Event.id, Shift.start, Shift.role, Shift.id)
    )


def load_counts(user: ActingUser, *, now: datetime) -> JsonObject:
    clock_event_count = count_pending_clock_events(user)
    timesheet_count = count_reviewable_timesheets(user) if user.has_permission(Permission.TIMESHEETS_APPROVE) else 0
    return {
        "clocked_in_count": _count_shifts(_build_is_clocked_in(user)),
        "pending_approval_count": clock_event_count + timesheet_count,
        "pending_clock_event_count": clock_event_count,
        "pending_timesheet_count": timesheet_count,
        "unfilled_slot_count": _count_shifts(_build_is_unfilled(user, now=now)),
    }


def _count_shifts(condition: ColumnElement[bool]) -> int:
    # PostgreSQL skips an outer join that condition does not use, as with an agency-wide scope.
    return db.session.scalars(select(func.count()).outerjoin_from(Shift, Event).where(condition)).one()
