"""Who manages an event."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.permissions import Permission
from crewpin.core.realtime import publish_data_changed
from crewpin.core.serialization import serialize_rows
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import notify_users
from crewpin.scheduling.local_time import format_local_start
from crewpin.scheduling.models import Event, EventManager
from crewpin.scheduling.venues import get_venue
from crewpin.staffing.errors import InvalidFieldError
from crewpin.users.models import Role, User
from crewpin.users.queries import IS_AGENCY_USER, select_user_ids_with_permission

_SELECT_POSSIBLE_MANAGER_IDS = select_user_ids_with_permission(Permission.EVENTS_VIEW).where(IS_AGENCY_USER)


def list_possible_managers() -> list[JsonObject]:
    # Given the role ids as values, PostgreSQL knows that few users have them, and does not scan all users.
    role_ids = db.session.scalars(select(Role.id).where(Role.permissions.contains([Permission.EVENTS_VIEW]))).all()
    query = _SELECT_POSSIBLE_MANAGER_IDS.add_columns(User.name).where(User.role_id.in_(role_ids))
    return serialize_rows(db.session.execute(query.order_by(User.sort_name)).all())


def add_creator_if_needed(manager_ids: Collection[UUID], *, creator: ActingUser) -> set[UUID]:
    """Without events.all, a creator has to manage the event to keep it in their scope."""
    is_needed = creator.has_permission(Permission.EVENTS_VIEW) and not creator.has_permission(Permission.EVENTS_ALL)
    return {*manager_ids, creator.id} if is_needed else set(manager_ids)


def set_event_managers(event: Event, manager_ids: Collection[UUID], *, actor: ActingUser, now: datetime) -> None:
    current_ids = set(db.session.scalars(select(EventManager.user_id).where(EventManager.event_id == event.id)))
    added_ids = set(manager_ids) - current_ids
    if added_ids - set(db.session.scalars(_SELECT_POSSIBLE_MANAGER_IDS.where(User.id.in_(added_ids)))):
        raise InvalidFieldError("managerIds", "Choose active people from the agency who can see events.")
    db.session.execute(
        delete(EventManager).where(EventManager.event_id == event.id, EventManager.user_id.not_in(manager_ids))
    )
    db.session.add_all(EventManager(event_id=event.id, user_id=user_id) for user_id in added_ids)

    venue = get_venue(event.venue_id)
    notify_users(
        added_ids - {actor.id},
        kind=NotificationKind.EVENT_ASSIGNED,
        title=f"You're managing {event.name}",
        body=f"{venue.name} · {format_local_start(event.start, venue.time_zone)}",
        data={"eventId": event.id},
        now=now,
    )
    publish_data_changed(added_ids, tags=["Threads"])
