"""Who is in a thread, and with whom a user may start one."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, any_, case, func, or_, select, union_all

from crewpin.core.access import ActingUser
from crewpin.core.database import db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.messaging.errors import ThreadNotFoundError
from crewpin.messaging.models import Thread
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Event, EventManager, Shift
from crewpin.users.models import Organization, Role, User
from crewpin.users.queries import IS_ACTIVE_USER, IS_AGENCY_USER, match_search_terms, select_user_ids_with_permission

# Whoever fills shifts or runs accounts works with everyone in the agency.
AGENCY_WIDE_PERMISSIONS = frozenset([Permission.SHIFTS_MANAGE, Permission.EVENTS_ALL, Permission.USERS_MANAGE])

_CAN_MESSAGE = and_(
    IS_ACTIVE_USER,
    User.role_id.in_(select(Role.id).where(Role.permissions.contains([Permission.MESSAGES_SEND])).correlate(None)),
)
_bookings = union_all(
    select(Shift.event_id, Shift.user_id).where(Shift.status != ShiftStatus.CANCELLED),
    select(EventManager.event_id, EventManager.user_id),
).subquery()
# (event_id, user_id). A person with several shifts at the event appears once for each.
TEAM_MEMBERS = (
    select(_bookings).join(User, User.id == _bookings.c.user_id).where(_CAN_MESSAGE, IS_AGENCY_USER).subquery()
)


@dataclass(frozen=True)
class ThreadAccess:
    """A thread as one of its members sees it. A direct thread has peer_id, a team thread has event_name."""

    thread_id: UUID
    user: ActingUser
    peer_id: UUID | None = None
    event_name: str | None = None


def build_peer_id(user_id: UUID) -> ColumnElement[UUID | None]:
    return case((Thread.first_user_id == user_id, Thread.second_user_id), else_=Thread.first_user_id)


def match_direct_threads(user_id: UUID) -> ColumnElement[bool]:
    return or_(Thread.first_user_id == user_id, Thread.second_user_id == user_id)


def select_team_event_ids(user_id: UUID) -> Select[UUID]:
    return select(TEAM_MEMBERS.c.event_id).where(TEAM_MEMBERS.c.user_id == user_id).correlate(None)


def get_thread_access(thread_id: UUID, *, user: ActingUser) -> ThreadAccess:
    peer_id = db.session.scalar(
        select(build_peer_id(user.id)).where(Thread.id == thread_id, match_direct_threads(user.id))
    )
    if peer_id is not None:
        return ThreadAccess(thread_id, user, peer_id=peer_id)
    event_name = db.session.scalar(
        select(Event.name).where(Event.id == thread_id, Event.id.in_(select_team_event_ids(user.id)))
    )
    if event_name is None:
        raise ThreadNotFoundError(f"thread_id={thread_id} user_id={user.id}")
    return ThreadAccess(thread_id, user, event_name=event_name)


def match_members(access: ThreadAccess) -> ColumnElement[bool]:
    """Return the condition on User for the members who can receive the thread's messages."""
    if access.peer_id is not None:
        return and_(User.id.in_([access.user.id, access.peer_id]), _CAN_MESSAGE)
    return User.id.in_(select(TEAM_MEMBERS.c.user_id).where(TEAM_MEMBERS.c.event_id == access.thread_id))


def select_members(access: ThreadAccess) -> AnySelect:
    is_manager = EventManager.user_id.is_not(None)
    return (
        select(User.id, User.name, Role.name.label("role_name"), is_manager.label("is_manager"))
        .join(User.role)
        .outerjoin(EventManager, and_(EventManager.event_id == access.thread_id, EventManager.user_id == User.id))
        .where(match_members(access))
        .order_by(is_manager.desc(), User.sort_name, User.id)
    )


def select_contacts(user: ActingUser, *, search: str = "") -> AnySelect:
    return (
        select(User.id, User.name, Role.name.label("role_name"), Organization.name.label("org_name"))
        .join(User.role)
        .join(User.organization)
        .where(User.id != user.id, _CAN_MESSAGE, _match_contacts(user), match_search_terms(User.sort_name, search))
        .order_by(User.sort_name, User.id)
    )


def is_contact(other_user_id: UUID, *, user: ActingUser) -> bool:
    return db.session.execute(select_contacts(user).where(User.id == other_user_id)).first() is not None


def _match_contacts(user: ActingUser) -> ColumnElement[bool]:
    if user.is_client:
        return User.id.in_(select(EventManager.user_id).join(Event).where(Event.org_id == user.org_id))
    managed_client_ids = select(Event.org_id).join(EventManager).where(EventManager.user_id == user.id)
    is_managed_client = and_(~IS_AGENCY_USER, User.org_id.in_(managed_client_ids))
    if user.permissions & AGENCY_WIDE_PERMISSIONS:
        return or_(IS_AGENCY_USER, is_managed_client)
    # PostgreSQL applies an array inside the UNION, where it uses the indexes. With IN it reads every shift.
    own_event_ids = func.array(select_team_event_ids(user.id).scalar_subquery())
    teammate_ids = select(TEAM_MEMBERS.c.user_id).where(TEAM_MEMBERS.c.event_id == any_(own_event_ids))
    admin_ids = select_user_ids_with_permission(Permission.USERS_MANAGE).correlate(None)
    return or_(User.id.in_(teammate_ids), User.id.in_(admin_ids), is_managed_client)
