"""What a signed-in user sees and changes of their own account."""

from datetime import datetime
from uuid import UUID

from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.database import JsonObject, db, translate_constraint_errors
from crewpin.core.realtime import publish_data_changed
from crewpin.users.agency import get_agency_settings
from crewpin.users.contacts import CONTACT_CONSTRAINT_ERRORS, format_phone, normalize_phone
from crewpin.users.models import FaceState, OrganizationType, Role, User
from crewpin.users.queries import lock_user, select_users
from crewpin.users.roles import compute_permissions


def load_profile(user_id: UUID) -> JsonObject:
    """Return the fields of MeSchema."""
    row = db.session.execute(select_users().add_columns(Role.permissions).where(User.id == user_id)).one()
    settings = get_agency_settings()
    return {
        **row._asdict(),
        "formatted_phone": format_phone(row.phone),
        "face_state": FaceState(row.face_state),
        "permissions": sorted(compute_permissions(row.permissions, is_client=row.org_type is OrganizationType.CLIENT)),
        "agency_name": settings.name,
        "time_zone": settings.time_zone,
        "currency": settings.currency,
        "phone_region": settings.phone_region,
    }


def update_profile(user_id: UUID, values: JsonObject, *, now: datetime) -> None:
    user = lock_user(user_id)
    previous_name, previous_phone = user.name, user.phone
    phone = parse_optional_phone(values["phone"]) if "phone" in values else user.phone
    with translate_constraint_errors(CONTACT_CONSTRAINT_ERRORS):
        user.name = values.get("name", user.name)
        user.phone = phone
    if (user.name, user.phone) == (previous_name, previous_phone):
        return
    record_audit_entry(
        AuditAction.USER_CHANGED,
        actor_id=user.id,
        subject_id=user.id,
        subject_name=user.name,
        changes={"name": (previous_name, user.name), "phone": (previous_phone, user.phone)},
        now=now,
    )
    publish_data_changed([user.id], tags=["Me"])


def parse_optional_phone(text: str | None) -> str | None:
    return normalize_phone(text, region=get_agency_settings().phone_region) if text else None
