from flask import Response
from sqlalchemy import select

from crewpin.administration.schemas import AuditEntryListQuerySchema, AuditEntrySchema
from crewpin.core.access import require_permission
from crewpin.core.audit import AuditEntry
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject
from crewpin.core.pagination import AnySelect, build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.users.contacts import format_phone
from crewpin.users.models import User

blueprint = ApiBlueprint("AuditEntries", __name__)


@blueprint.get("/audit-entries")
@require_permission(Permission.SETTINGS_MANAGE)
@blueprint.arguments(AuditEntryListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(AuditEntrySchema))
def list_audit_entries(arguments: JsonObject) -> Response:
    """Newest first. A list value, such as permissions, is comma-separated, and a phone number is grouped."""
    page = paginate(_select_audit_entries(arguments), arguments)
    for entry in page.items:
        entry["changes"] = [_format_change(change) for change in entry["changes"]]
    return page.to_response()


def _format_change(change: JsonObject) -> JsonObject:
    if change["field"] != "phone":
        return change
    return {**change, "old": format_phone(change["old"]), "new": format_phone(change["new"])}


def _select_audit_entries(filters: JsonObject) -> AnySelect:
    conditions = [
        column == filters[column.key] for column in (AuditEntry.action, AuditEntry.subject_id) if column.key in filters
    ]
    return (
        select(
            AuditEntry.id,
            AuditEntry.at,
            AuditEntry.action,
            AuditEntry.actor_id,
            User.name.label("actor_name"),
            AuditEntry.subject_id,
            AuditEntry.subject_name,
            AuditEntry.changes,
            AuditEntry.reason,
        )
        .outerjoin(User, User.id == AuditEntry.actor_id)
        .where(*conditions)
        .order_by(AuditEntry.at.desc(), AuditEntry.id.desc())
    )
