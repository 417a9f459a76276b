"""The audit log: who changed what, with old and new values."""

from collections.abc import Mapping
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import JsonObject, Model, db
from crewpin.core.serialization import to_camel_case


class AuditAction(StrEnum):
    SETTINGS_CHANGED = "settings_changed"
    USER_CREATED = "user_created"
    USER_CHANGED = "user_changed"
    USER_DELETED = "user_deleted"
    USERS_IMPORTED = "users_imported"
    PASSWORD_RESET = "password_reset"  # noqa: S105
    ROLE_CREATED = "role_created"
    ROLE_CHANGED = "role_changed"
    ROLE_DELETED = "role_deleted"
    FACE_ENROLLED = "face_enrolled"
    FACE_RESET = "face_reset"
    RATE_CHANGED = "rate_changed"
    WORKED_TIME_CHANGED = "worked_time_changed"
    OWN_TIME_REVIEWED = "own_time_reviewed"


class AuditEntry(Model):
    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "at", "id"),
        Index(None, "action", "at", "id"),
        Index(None, "subject_id", "at", "id"),
    )

    at: Mapped[datetime]
    action: Mapped[AuditAction]
    # Null for a server command or a job.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    subject_id: Mapped[UUID | None]
    subject_name: Mapped[str]
    changes: Mapped[list[JsonObject]] = mapped_column(JSONB)
    reason: Mapped[str | None]


def record_audit_entry(
    action: AuditAction,
    *,
    actor_id: UUID | None,
    subject_id: UUID | None,
    subject_name: str,
    now: datetime,
    changes: Mapping[str, tuple[object, object]] | None = None,
    reason: str | None = None,
) -> None:
    """changes maps a snake_case field name to (old, new). Fields whose value is unchanged are omitted."""
    changed_fields = [
        {"field": to_camel_case(name), "old": _format_value(old), "new": _format_value(new)}
        for name, (old, new) in (changes or {}).items()
        if old != new
    ]
    db.session.add(
        AuditEntry(
            at=now,
            action=action,
            actor_id=actor_id,
            subject_id=subject_id,
            subject_name=subject_name,
            changes=changed_fields,
            reason=reason,
        )
    )


def _format_value(value: object) -> str | None:
    match value:
        case None:
            return None
        case bool():
            return str(value).lower()
        case datetime():
            return value.isoformat()
        case list() | set() | frozenset():
            return ", ".join(sorted(map(str, value)))
        case _:
            return str(value)
