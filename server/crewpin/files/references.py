"""Which files are in use. A feature attaches a file when it stores its id, and releases it when it stops."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from crewpin.core.database import db
from crewpin.core.deferred import defer_call
from crewpin.core.dependencies import get_config
from crewpin.files import storage
from crewpin.files.errors import InvalidFileRefError
from crewpin.files.models import StoredFile

UNREFERENCED_RETENTION = timedelta(hours=24)


def attach_files(file_ids: Collection[UUID], *, owner_id: UUID, field_name: str) -> Sequence[StoredFile]:
    """Refuse, beside the request field field_name, an id that is unknown or belongs to someone else."""
    stored_files = db.session.scalars(
        select(StoredFile)
        .where(StoredFile.id.in_(file_ids), StoredFile.owner_id == owner_id, ~StoredFile.is_deleted)
        .order_by(StoredFile.id)
        .with_for_update()
    ).all()
    if len(stored_files) != len(set(file_ids)):
        raise InvalidFileRefError(f"owner_id={owner_id}", fields={field_name: InvalidFileRefError.message})
    for stored_file in stored_files:
        stored_file.reference_count += 1
    return stored_files


def release_file(file_id: UUID) -> None:
    """Delete the file if this was its last reference."""
    stored_file = db.session.get_one(StoredFile, file_id, with_for_update=True)
    stored_file.reference_count -= 1
    if stored_file.reference_count == 0:
        stored_file.is_deleted = True
        defer_call(remove_deleted_files)


def erase_files(user_id: UUID) -> None:
    """Delete everything that the user uploaded. Their certifications and documents must be erased first."""
    db.session.execute(
        update(StoredFile).where(StoredFile.owner_id == user_id).values(is_deleted=True, reference_count=0)
    )
    defer_call(remove_deleted_files)


def remove_deleted_files() -> None:
    is_deleted = (StoredFile.reference_count == 0) & StoredFile.is_deleted
    for file_id in db.session.scalars(delete(StoredFile).where(is_deleted).returning(StoredFile.id)):
        storage.remove_file(get_config().file_storage_directory, file_id)


def purge_files(now: datetime) -> None:
    """Remove uploads that nothing came to refer to, and finish interrupted writes and removals."""
    cutoff = now - UNREFERENCED_RETENTION
    db.session.execute(
        update(StoredFile)
        .where(StoredFile.reference_count == 0, StoredFile.created_at <= cutoff)
        .values(is_deleted=True)
    )
    remove_deleted_files()
    storage.purge_partial_files(get_config().file_storage_directory, modified_before=cutoff)
