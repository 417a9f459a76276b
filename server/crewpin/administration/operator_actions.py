"""Changes that only someone with access to the server can make."""

from datetime import datetime
from uuid import UUID

from cryptography.exceptions import InvalidTag
from sqlalchemy import select

from crewpin.administration.credentials import clear_face_enrolment
from crewpin.administration.users import record_user_created
from crewpin.auth.face import decrypt_descriptor, encrypt_descriptor
from crewpin.auth.password_links import INVITATION_LIFETIME, RESET_LIFETIME, create_password_link
from crewpin.auth.passwords import replace_password_hash
from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_config
from crewpin.core.permissions import Permission
from crewpin.users.agency import create_agency
from crewpin.users.models import Role, User
from crewpin.users.queries import lock_user


def create_first_admin(agency_values: JsonObject, *, name: str, email: str, now: datetime) -> str:
    """Create the agency and an admin with no password. Return their set-password link."""
    agency = create_agency(**agency_values)
    role = db.session.scalars(select(Role).where(Role.permissions.contains(list(Permission)))).one()
    admin = User(name=name, email=email, org_id=agency.org_id, role_id=role.id, created_at=now, invited_at=now)
    db.session.add(admin)
    db.session.flush()
    record_user_created(admin.id, admin.name, role_name=role.name, actor_id=None, now=now)
    return create_password_link(admin.id, lifetime=INVITATION_LIFETIME, now=now)


def reset_admin(admin_id: UUID, *, restore_permissions: bool, now: datetime) -> str:
    """Clear the admin's face, password and sessions. Return their set-password link."""
    admin = lock_user(admin_id)
    clear_face_enrolment(admin, actor_id=None, now=now)
    replace_password_hash(admin, None, now=now)
    record_audit_entry(AuditAction.PASSWORD_RESET, actor_id=None, subject_id=admin.id, subject_name=admin.name, now=now)
    if restore_permissions:
        _restore_permissions(db.session.get_one(Role, admin.role_id), now=now)
    return create_password_link(admin.id, lifetime=RESET_LIFETIME, now=now)


def _restore_permissions(role: Role, *, now: datetime) -> None:
    """Nobody can grant a permission in the app once no user holds it."""
    previous_permissions = role.permissions
    role.permissions = sorted(Permission)
    record_audit_entry(
        AuditAction.ROLE_CHANGED,
        actor_id=None,
        subject_id=role.id,
        subject_name=role.name,
        changes={"permissions": (previous_permissions, role.permissions)},
        now=now,
    )


def reencrypt_descriptors(*, previous_key: str) -> int:
    """Return the number of descriptors. Raise ValueError if previous_key does not decrypt all of them."""
    users = db.session.scalars(select(User).with_for_update(key_share=True))
    ciphertexts = {user: user.encrypted_face_descriptor for user in users if user.encrypted_face_descriptor}
    for user, ciphertext in ciphertexts.items():
        try:
            descriptor = decrypt_descriptor(ciphertext, user_id=user.id, key=previous_key)
        except InvalidTag as error:
            raise ValueError(f"previous_key does not decrypt the descriptor of user_id={user.id}") from error
        user.encrypted_face_descriptor = encrypt_descriptor(
            descriptor, user_id=user.id, key=get_config().descriptor_key
        )
    return len(ciphertexts)
