import threading
from datetime import datetime
from pathlib import Path, PurePath
from typing import IO
from uuid import UUID, uuid4

from sqlalchemy import func, select
from werkzeug.utils import secure_filename

from crewpin.core.database import db
from crewpin.core.dependencies import get_config
from crewpin.core.thread_pool import run_in_thread_pool
from crewpin.files import storage
from crewpin.files.content import FILE_EXTENSIONS, ContentType, sanitize_upload
from crewpin.files.errors import StorageFullError, TooManyUploadsError
from crewpin.files.models import StoredFile

MAX_UNREFERENCED_FILE_COUNT = 100
MAX_NAME_STEM_LENGTH = 100

# A worker processes one upload at a time, which bounds the memory of decoded images and leaves CPU for other requests.
_processing_lock = threading.Lock()


def check_upload_quota(owner_id: UUID) -> None:
    unreferenced_count = db.session.scalars(
        select(func.count()).where(StoredFile.owner_id == owner_id, StoredFile.reference_count == 0)
    ).one()
    if unreferenced_count >= MAX_UNREFERENCED_FILE_COUNT:
        raise TooManyUploadsError(f"owner_id={owner_id} unreferenced_count={unreferenced_count}")


def store_upload(stream: IO[bytes], *, file_name: str, owner_id: UUID, now: datetime) -> StoredFile:
    """Check the bytes, write them as a partial file and add their row. The caller then calls commit_upload."""
    file_id = uuid4()
    safe_name = secure_filename(file_name)
    with _processing_lock, storage.translate_full_disk_error():
        content_type, size_bytes = run_in_thread_pool(
            _sanitize_and_write, stream, safe_name, get_config().file_storage_directory, file_id
        )
    stem = PurePath(safe_name).stem[:MAX_NAME_STEM_LENGTH] or "file"
    stored_file = StoredFile(
        id=file_id,
        owner_id=owner_id,
        name=f"{stem}.{FILE_EXTENSIONS[content_type]}",
        content_type=content_type,
        size_bytes=size_bytes,
        created_at=now,
    )
    db.session.add(stored_file)
    return stored_file


def commit_upload(stored_file: StoredFile) -> None:
    """Commit the row before the file gets its final path.

    A killed worker then leaves only a partial file or an unreferenced row, and purge_files removes both.
    """
    directory, file_id = get_config().file_storage_directory, stored_file.id
    try:
        db.session.commit()
        with storage.translate_full_disk_error():
            storage.finalize_file(directory, file_id)
    except StorageFullError:
        db.session.delete(stored_file)
        db.session.commit()
        raise
    finally:
        storage.remove_partial_file(directory, file_id)


def _sanitize_and_write(stream: IO[bytes], file_name: str, directory: Path, file_id: UUID) -> tuple[ContentType, int]:
    content_type, content = sanitize_upload(stream, file_name=file_name, lock_path=storage.get_lock_path(directory))
    storage.write_partial_file(directory, file_id, content)
    return content_type, len(content)
