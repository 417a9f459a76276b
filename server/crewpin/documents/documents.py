from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.serialization import serialize_row
from crewpin.documents import items
from crewpin.documents.errors import DocumentNotFoundError
from crewpin.documents.models import Document
from crewpin.files.models import StoredFile
from crewpin.files.references import release_file

CHANGED_TAGS = ["Documents"]


def select_documents(viewer: ActingUser, *, user_id: UUID | None = None) -> AnySelect:
    query = (
        select(Document.id, Document.user_id, Document.type, Document.expires_at, Document.uploaded_at)
        .add_columns(*items.FILE_COLUMNS)
        .join_from(Document, StoredFile, StoredFile.id == Document.file_id)
        .where(items.build_visible_scope(Document.user_id, viewer))
        .order_by(Document.uploaded_at.desc(), Document.id.desc())
    )
    return query.where(Document.user_id == user_id) if user_id else query


def load_document(document_id: UUID, *, viewer: ActingUser, now: datetime) -> JsonObject:
    row = db.session.execute(select_documents(viewer).where(Document.id == document_id)).first()
    if row is None:
        raise DocumentNotFoundError(f"document_id={document_id} user_id={viewer.id}")
    document = serialize_row(row)
    items.add_expiry_status([document], now=now)
    return document


def create_document(values: JsonObject, *, user: ActingUser, now: datetime) -> UUID:
    items.check_owner(values.get("user_id"), user=user)
    values = {"expires_at": None, **values, "user_id": user.id}
    if document_id := items.find_identical_item_id(Document, values):
        return document_id
    items.attach_file(values["file_id"], owner_id=user.id)
    document = Document(**values, uploaded_at=now)
    db.session.add(document)
    db.session.flush()
    items.publish_item_changed(user.id, tags=CHANGED_TAGS)
    return document.id


def update_document(document_id: UUID, values: JsonObject, *, user: ActingUser, now: datetime) -> None:
    document = _lock_own_document(document_id, user=user)
    if values.get("file_id", document.file_id) != document.file_id:
        items.replace_file(document, values["file_id"])
        document.uploaded_at = now
    for name, value in values.items():
        setattr(document, name, value)
    items.publish_item_changed(user.id, tags=CHANGED_TAGS)


def delete_document(document_id: UUID, *, user: ActingUser) -> None:
    document = _lock_own_document(document_id, user=user)
    release_file(document.file_id)
    db.session.delete(document)
    items.publish_item_changed(user.id, tags=CHANGED_TAGS)


def erase_documents(user_id: UUID) -> None:
    db.session.execute(delete(Document).where(Document.user_id == user_id))


def _lock_own_document(document_id: UUID, *, user: ActingUser) -> Document:
    query = select(Document).where(Document.id == document_id, Document.user_id == user.id)
    document = db.session.scalar(query.with_for_update())
    if document is None:
        raise DocumentNotFoundError(f"document_id={document_id} user_id={user.id}")
    return document
