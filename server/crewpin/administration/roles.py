from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update

from crewpin.administration.errors import RoleInUseError, RoleNameTakenError, RoleNotEditableError, RoleNotFoundError
from crewpin.administration.guards import check_can_grant, lock_accounts_as, match_roles_within, protect_last_admin
from crewpin.administration.publishing import publish_accounts_changed
from crewpin.administration.user_queries import IS_LISTED_USER
from crewpin.core.access import ActingUser
from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.database import JsonObject, db, translate_constraint_errors
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.core.serialization import serialize_row
from crewpin.users.models import Role, User
from crewpin.users.queries import find_user

CONSTRAINT_ERRORS = {"uq_roles_name": RoleNameTakenError}


def select_roles(actor: ActingUser) -> AnySelect:
    counts = (
        select(User.role_id, func.count().label("user_count")).where(IS_LISTED_USER).group_by(User.role_id).subquery()
    )
    return (
        select(
            Role.id,
            Role.name,
            Role.permissions,
            func.coalesce(counts.c.user_count, 0).label("user_count"),
            match_roles_within(actor.permissions).label("is_editable"),
        )
        .outerjoin(counts, counts.c.role_id == Role.id)
        .order_by(Role.name, Role.id)
    )


def load_role_details(role_id: UUID, *, actor: ActingUser) -> JsonObject:
    row = db.session.execute(select_roles(actor).where(Role.id == role_id)).one_or_none()
    if row is None:
        raise RoleNotFoundError(f"role_id={role_id}")
    return serialize_row(row)


def create_role(values: JsonObject, *, actor: ActingUser, now: datetime) -> Role:
    actor = lock_accounts_as(actor, Permission.ROLES_MANAGE)
    check_can_grant(actor, values["permissions"])
    role = Role(name=values["name"], permissions=sorted(set(values["permissions"])))
    with translate_constraint_errors(CONSTRAINT_ERRORS):
        db.session.add(role)
    _record_change(AuditAction.ROLE_CREATED, role, {"permissions": (None, role.permissions)}, actor=actor, now=now)
    publish_accounts_changed()
    return role


def update_role(role_id: UUID, values: JsonObject, *, actor: ActingUser, now: datetime) -> None:
    actor = lock_accounts_as(actor, Permission.ROLES_MANAGE)
    role = _get_editable_role(role_id, actor=actor)
    name = values.get("name", role.name)
    permissions = sorted(set(values.get("permissions", role.permissions)))
    check_can_grant(actor, permissions)
    if (name, permissions) == (role.name, role.permissions):
        return

    changes = {"name": (role.name, name), "permissions": (role.permissions, permissions)}
    with protect_last_admin(), translate_constraint_errors(CONSTRAINT_ERRORS):
        role.name = name
        role.permissions = permissions
    _record_change(AuditAction.ROLE_CHANGED, role, changes, actor=actor, now=now)
    publish_accounts_changed(db.session.scalars(select(User.id).where(User.role_id == role.id)).all())


def delete_role(role_id: UUID, *, actor: ActingUser, now: datetime) -> None:
    actor = lock_accounts_as(actor, Permission.ROLES_MANAGE)
    role = _get_editable_role(role_id, actor=actor)
    if find_user(User.role_id == role.id, IS_LISTED_USER) is not None:
        raise RoleInUseError(f"role_id={role_id}")

    # Only deleted users are left in the role. Nobody can edit them, and their role grants nothing.
    smallest_other_role_id = select(Role.id).where(Role.id != role.id).order_by(func.cardinality(Role.permissions))
    db.session.execute(
        update(User).where(User.role_id == role.id).values(role_id=smallest_other_role_id.limit(1).scalar_subquery())
    )
    db.session.delete(role)
    _record_change(AuditAction.ROLE_DELETED, role, {"permissions": (role.permissions, None)}, actor=actor, now=now)
    publish_accounts_changed()


def _get_editable_role(role_id: UUID, *, actor: ActingUser) -> Role:
    role = db.session.get(Role, role_id)
    if role is None:
        raise RoleNotFoundError(f"role_id={role_id}")
    if not actor.permissions.issuperset(role.permissions):
        raise RoleNotEditableError(f"role_id={role_id} actor_id={actor.id}")
    return role


def _record_change(action: AuditAction, role: Role, changes: JsonObject, *, actor: ActingUser, now: datetime) -> None:
    record_audit_entry(action, actor_id=actor.id, subject_id=role.id, subject_name=role.name, changes=changes, now=now)
