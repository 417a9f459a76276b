"""The rules that every change to accounts and roles obeys: no escalation, and no loss of the last admin."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import joinedload

from crewpin.administration.errors import (
    LastAdminError,
    PermissionNotHeldError,
    UserDeletedError,
    UserNotEditableError,
    UserNotFoundError,
)
from crewpin.core.access import ActingUser
from crewpin.core.database import db
from crewpin.core.permissions import Permission
from crewpin.users.models import Role, User
from crewpin.users.queries import IS_ACTIVE_USER, find_user, select_user_ids_with_permission
from crewpin.users.sessions import DeactivatedError, load_acting_user

ADMIN_PERMISSIONS = (Permission.USERS_MANAGE, Permission.ROLES_MANAGE)


def lock_accounts() -> None:
    """Serialize changes to accounts and roles until the transaction ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended("accounts", 0))))


def lock_accounts_as(actor: ActingUser, permission: Permission) -> ActingUser:
    """Lock accounts and return the actor as they are now, since the previous holder may have demoted them."""
    lock_accounts()
    if find_user(User.id == actor.id, IS_ACTIVE_USER) is None:
        raise DeactivatedError(f"user_id={actor.id}")
    current_actor = load_acting_user(actor.id)
    current_actor.check_permission(permission)
    return current_actor


@contextmanager
def protect_last_admin() -> Iterator[None]:
    """Raise LastAdminError if the block removes the last active admin. The caller holds the accounts lock."""
    has_admin_query = select(select_user_ids_with_permission(*ADMIN_PERMISSIONS).exists())
    had_admin = db.session.scalar(has_admin_query)
    yield
    if had_admin and not db.session.scalar(has_admin_query):
        raise LastAdminError("no active user would have users.manage and roles.manage")


def check_can_grant(actor: ActingUser, permissions: Iterable[str]) -> None:
    missing_permissions = set(permissions) - actor.permissions
    if missing_permissions:
        raise PermissionNotHeldError(f"actor_id={actor.id} missing_permissions={sorted(missing_permissions)}")


def match_roles_within(permissions: Iterable[Permission]) -> ColumnElement[bool]:
    return Role.permissions.bool_op("<@")(sorted(permissions))


def lock_editable_user(user_id: UUID, *, actor: ActingUser) -> User:
    """Return the user, with their role and organization, if the actor has every permission of their role."""
    user = db.session.scalar(
        select(User)
        .where(User.id == user_id)
        .options(joinedload(User.role, innerjoin=True), joinedload(User.organization, innerjoin=True))
        .with_for_update(key_share=True, of=User)
        .execution_options(populate_existing=True)
    )
    if user is None:
        raise UserNotFoundError(f"user_id={user_id}")
    if not actor.permissions.issuperset(user.role.permissions):
        raise UserNotEditableError(f"user_id={user_id} actor_id={actor.id}")
    if user.deleted_at is not None:
        raise UserDeletedError(f"user_id={user_id}")
    return user
