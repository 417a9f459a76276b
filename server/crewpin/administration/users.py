"""Adds and edits users."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select

from crewpin.administration.errors import UnknownOrganizationError, UnknownRoleError
from crewpin.administration.guards import check_can_grant, lock_accounts_as, lock_editable_user, protect_last_admin
from crewpin.administration.models import DeletionRequest
from crewpin.administration.offboarding import end_access
from crewpin.administration.publishing import publish_accounts_changed
from crewpin.auth.face import erase_face
from crewpin.auth.password_links import delete_password_links, send_invitations
from crewpin.core.access import ActingUser
from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.database import JsonObject, db, translate_constraint_errors
from crewpin.core.permissions import Permission
from crewpin.scheduling.models import EventManager
from crewpin.users.agency import get_agency_settings
from crewpin.users.contacts import CONTACT_CONSTRAINT_ERRORS
from crewpin.users.models import Organization, Role, User, UserStatus
from crewpin.users.profile import parse_optional_phone
from crewpin.users.sessions import revoke_user_sessions


def create_user(values: JsonObject, *, actor: ActingUser, now: datetime) -> User:
    """Add a user, by default to the agency, and mail their invitation."""
    actor = lock_accounts_as(actor, Permission.USERS_MANAGE)
    user = User(
        name=values["name"],
        email=values["email"],
        phone=parse_optional_phone(values.get("phone")),
        payroll_id=values.get("payroll_id") or None,
        role=_get_grantable_role(values["role_id"], actor=actor),
        organization=_get_organization(values.get("org_id") or get_agency_settings().org_id),
        created_at=now,
    )
    with translate_constraint_errors(CONTACT_CONSTRAINT_ERRORS):
        db.session.add(user)
    send_invitations([user], now=now)
    record_user_created(user.id, user.name, role_name=user.role.name, actor_id=actor.id, now=now)
    publish_accounts_changed()
    return user


def update_user(user_id: UUID, values: JsonObject, *, actor: ActingUser, now: datetime) -> None:
    actor = lock_accounts_as(actor, Permission.USERS_MANAGE)
    user = lock_editable_user(user_id, actor=actor)
    previous = describe_user(user)
    new_attributes = _resolve_attributes(user, values, actor=actor)
    with protect_last_admin(), translate_constraint_errors(CONTACT_CONSTRAINT_ERRORS):
        for name, value in new_attributes.items():
            setattr(user, name, value)

    current = describe_user(user)
    changed_names = {name for name in current if current[name] != previous[name]}
    if not changed_names:
        return
    if "email" in changed_names:
        # The links went to the previous address.
        delete_password_links(user.id)
        user.invited_at = None
    if "is_face_exempt" in changed_names:
        erase_face(user)
        revoke_user_sessions(user.id, now=now)
    if "organization" in changed_names or ("status" in changed_names and user.status is UserStatus.DEACTIVATED):
        end_access(user, actor=actor, now=now)
    if "organization" in changed_names:
        # Only the agency's users manage events. A client's user would be told about other clients' events.
        db.session.execute(delete(EventManager).where(EventManager.user_id == user.id))
    record_user_changed(user, previous, actor_id=actor.id, now=now)
    publish_accounts_changed([user.id])


def describe_user(user: User) -> JsonObject:
    """Return the audited fields of a user whose role and organization are loaded."""
    return {
        "name": user.name,
        "email": user.email,
        "phone": user.phone,
        "payroll_id": user.payroll_id,
        "role": user.role.name,
        "organization": user.organization.name,
        "status": user.status,
        "is_face_exempt": user.is_face_exempt,
    }


def record_user_created(user_id: UUID, name: str, *, role_name: str, actor_id: UUID | None, now: datetime) -> None:
    record_audit_entry(
        AuditAction.USER_CREATED,
        actor_id=actor_id,
        subject_id=user_id,
        subject_name=name,
        changes={"role": (None, role_name)},
        now=now,
    )


def record_user_changed(user: User, previous: JsonObject, *, actor_id: UUID | None, now: datetime) -> None:
    """previous is the result of describe_user before the change."""
    record_audit_entry(
        AuditAction.USER_CHANGED,
        actor_id=actor_id,
        subject_id=user.id,
        subject_name=user.name,
        changes={name: (previous[name], value) for name, value in describe_user(user).items()},
        now=now,
    )


def _resolve_attributes(user: User, values: JsonObject, *, actor: ActingUser) -> JsonObject:
    attributes: JsonObject = {name: values[name] for name in ("name", "email", "is_face_exempt") if name in values}
    if "phone" in values:
        attributes["phone"] = parse_optional_phone(values["phone"])
    if "payroll_id" in values:
        attributes["payroll_id"] = values["payroll_id"] or None
    if "role_id" in values:
        attributes["role"] = _get_grantable_role(values["role_id"], actor=actor)
    if "org_id" in values:
        attributes["organization"] = _get_organization(values["org_id"])
    if "status" in values:
        attributes["status"] = _resolve_status(user, UserStatus(values["status"]))
    return attributes


def _resolve_status(user: User, requested_status: UserStatus) -> UserStatus:
    """Only the user withdraws a deletion request, so reactivating them restores it."""
    has_deletion_request = db.session.scalar(select(DeletionRequest.id).where(DeletionRequest.user_id == user.id))
    if requested_status is UserStatus.ACTIVE and has_deletion_request:
        return UserStatus.DELETION_REQUESTED
    return requested_status


def _get_grantable_role(role_id: UUID, *, actor: ActingUser) -> Role:
    role = db.session.get(Role, role_id)
    if role is None:
        raise UnknownRoleError(f"role_id={role_id}")
    check_can_grant(actor, role.permissions)
    return role


def _get_organization(org_id: UUID) -> Organization:
    organization = db.session.get(Organization, org_id)
    if organization is None:
        raise UnknownOrganizationError(f"org_id={org_id}")
    return organization
