"""Who may see an event."""

from collections.abc import Collection
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    func,
    or_,
    select,
    true,
)

from crewpin.core.access import ActingUser
from crewpin.core.bulk import match_any_id
from crewpin.core.database import db
from crewpin.core.permissions import Permission
from crewpin.scheduling.errors import EventCancelledError, EventNotFoundError, ShiftNotFoundError
from crewpin.scheduling.models import Event, EventManager, Shift
from crewpin.users.models import Organization, OrganizationType, User
from crewpin.users.queries import IS_AGENCY_USER, select_user_ids_with_permission


def build_event_scope(user: ActingUser) -> ColumnElement[bool]:
    """Return the condition on Event for the events that user oversees. The caller checks the permission."""
    if user.is_client:
        return Event.org_id == user.org_id
    if user.has_permission(Permission.EVENTS_ALL):
        return true()
    return Event.id.in_(select(EventManager.event_id).where(EventManager.user_id == user.id).correlate(None))


def build_event_id_scope(event_id: SQLColumnExpression[UUID], user: ActingUser) -> ColumnElement[bool]:
    """build_event_scope for a query that does not join Event."""
    if user.has_permission(Permission.EVENTS_ALL) and not user.is_client:
        return true()
    event_ids = select(Event.id).where(build_event_scope(user)).correlate(None).scalar_subquery()
    # Unlike IN, a comparison with an array can use an index inside an OR and inside each branch of a UNION.
    return event_id == any_(func.array(event_ids))


def get_event_in_scope(event_id: UUID, *, user: ActingUser, lock: bool = False) -> Event:
    query = select(Event).where(Event.id == event_id, build_event_scope(user))
    event = db.session.scalar(query.with_for_update(key_share=True) if lock else query)
    if event is None:
        raise EventNotFoundError(f"event_id={event_id} user_id={user.id}")
    return event


def lock_shift_in_scope(shift_id: UUID, *, user: ActingUser) -> Shift:
    query = select(Shift).join(Event).where(Shift.id == shift_id, build_event_scope(user))
    shift = db.session.scalar(query.with_for_update(of=Shift, key_share=True))
    if shift is None:
        raise ShiftNotFoundError(f"shift_id={shift_id} user_id={user.id}")
    return shift


def list_event_manager_ids(event_id: UUID, permission: Permission = Permission.EVENTS_VIEW) -> list[UUID]:
    """List the event's active managers who have permission. A role can change after the appointment."""
    query = select_user_ids_with_permission(permission).join(EventManager, EventManager.user_id == User.id)
    return list(db.session.scalars(query.where(EventManager.event_id == event_id, IS_AGENCY_USER)))


def list_event_viewer_ids(event_id: UUID, permission: Permission = Permission.EVENTS_VIEW) -> list[UUID]:
    """List the active users who have permission and whose scope includes the event."""
    return list(db.session.scalars(_select_event_viewer_ids(permission), {"event_id": event_id}))


# Built once per permission, because every live update runs it.
@cache
def _select_event_viewer_ids(permission: Permission) -> CompoundSelect[UUID]:
    event_id = bindparam("event_id", type_=Uuid)
    manager_ids = select(EventManager.user_id).where(EventManager.event_id == event_id)
    client_ids = (
        select(Event.org_id)
        .join(Organization)
        .where(Event.id == event_id, Organization.type == OrganizationType.CLIENT)
        .correlate(None)
    )
    event_users = select_user_ids_with_permission(permission).where(
        or_(User.id.in_(manager_ids) & IS_AGENCY_USER, User.org_id.in_(client_ids))
    )
    agency_wide_users = select_user_ids_with_permission(permission, Permission.EVENTS_ALL)
    return event_users.union(agency_wide_users)


def list_event_contact_ids(event_id: UUID) -> list[UUID]:
    """List who is told about a problem at the event: its managers, or without any, everyone who can manage it."""
    return list_event_manager_ids(event_id) or list_event_viewer_ids(event_id, Permission.SHIFTS_MANAGE)


def lock_active_event(event_id: UUID, *, user: ActingUser) -> Event:
    """Lock an event that is not cancelled. The lock orders changes to its set of shifts."""
    event = get_event_in_scope(event_id, user=user, lock=True)
    if event.cancelled_at is not None:
        raise EventCancelledError(f"event_id={event_id}")
    return event


def lock_event_shifts(event_id: UUID, shift_ids: Collection[UUID]) -> list[Shift]:
    query = select(Shift).where(Shift.event_id == event_id, match_any_id(Shift.id, shift_ids)).order_by(Shift.id)
    shifts = list(db.session.scalars(query.with_for_update(key_share=True)))
    if len(shifts) != len(set(shift_ids)):
        raise ShiftNotFoundError(f"event_id={event_id} found_count={len(shifts)} requested_count={len(shift_ids)}")
    return shifts
