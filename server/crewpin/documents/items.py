"""What certifications and documents share: ownership, the attached file and the expiry status."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select, true
from sqlalchemy.orm import InstrumentedAttribute

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.permissions import Permission
from crewpin.core.realtime import publish_data_changed
from crewpin.documents.errors import OtherOwnerError
from crewpin.documents.models import Certification, Document
from crewpin.documents.rules import get_expiry_status
from crewpin.files.models import StoredFile
from crewpin.files.references import attach_files, release_file
from crewpin.users.agency import get_agency_date
from crewpin.users.queries import select_user_ids_with_permission

FILE_COLUMNS = (
    StoredFile.id.label("file_ref"),
    StoredFile.name.label("file_name"),
    StoredFile.content_type,
    StoredFile.size_bytes,
)


def build_visible_scope(owner_column: InstrumentedAttribute[UUID], user: ActingUser) -> ColumnElement[bool]:
    return true() if user.has_permission(Permission.DOCUMENTS_REVIEW) else owner_column == user.id


def can_review_file(file_id: UUID, user: ActingUser) -> bool:
    if not user.has_permission(Permission.DOCUMENTS_REVIEW):
        return False
    is_referenced = or_(exists().where(Certification.file_id == file_id), exists().where(Document.file_id == file_id))
    return db.session.scalars(select(is_referenced)).one()


def check_owner(user_id: UUID | None, *, user: ActingUser) -> None:
    if user_id not in (None, user.id):
        raise OtherOwnerError(f"user_id={user_id} acting_user_id={user.id}")


def find_identical_item_id(model: type[Certification | Document], values: JsonObject) -> UUID | None:
    """Find the item that an earlier request created from the same upload, so that a retry adds no duplicate."""
    return db.session.scalar(select(model.id).filter_by(**values).limit(1))


def attach_file(file_id: UUID, *, owner_id: UUID) -> None:
    attach_files([file_id], owner_id=owner_id, field_name="fileRef")


def replace_file(item: Certification | Document, file_id: UUID) -> None:
    attach_file(file_id, owner_id=item.user_id)
    release_file(item.file_id)
    item.file_id = file_id


def add_expiry_status(items: Sequence[JsonObject], *, now: datetime) -> None:
    """Add status and daysLeft to serialized rows. Both are null for a document that does not expire."""
    today = get_agency_date(now)
    for item in items:
        expires_at = item["expiresAt"]
        item["status"] = get_expiry_status(expires_at, today=today) if expires_at else None
        item["daysLeft"] = (expires_at - today).days if expires_at else None


def list_reviewer_ids() -> list[UUID]:
    return list(db.session.scalars(select_user_ids_with_permission(Permission.DOCUMENTS_REVIEW)))


def publish_item_changed(owner_id: UUID, *, tags: list[str]) -> None:
    publish_data_changed([owner_id, *list_reviewer_ids()], tags=tags)
