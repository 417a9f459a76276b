"""The bytes of uploads, in FILE_STORAGE_DIRECTORY."""

import errno
import logging
import os
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from uuid import UUID

from crewpin.files.errors import StorageFullError

logger = logging.getLogger(__name__)

PARTIAL_DIRECTORY_NAME = "partial"
LOCK_FILE_NAME = "large-images.lock"
PRIVATE_DIRECTORY_MODE = 0o700


def get_file_path(directory: Path, file_id: UUID) -> Path:
    # 256 subdirectories keep each one small.
    return directory / file_id.hex[:2] / file_id.hex


def get_lock_path(directory: Path) -> Path:
    return directory / LOCK_FILE_NAME


def write_partial_file(directory: Path, file_id: UUID, content: bytes) -> None:
    """Write durably to the partial directory, where the file stays until its row is committed."""
    partial_path = _get_partial_path(directory, file_id)
    partial_path.parent.mkdir(mode=PRIVATE_DIRECTORY_MODE, parents=True, exist_ok=True)
    try:
        with partial_path.open("xb") as output:
            output.write(content)
            output.flush()
            os.fsync(output.fileno())
    except OSError:
        remove_partial_file(directory, file_id)
        raise


def finalize_file(directory: Path, file_id: UUID) -> None:
    """Rename atomically, so that the final path never holds part of a file."""
    final_path = get_file_path(directory, file_id)
    final_path.parent.mkdir(mode=PRIVATE_DIRECTORY_MODE, exist_ok=True)
    _get_partial_path(directory, file_id).rename(final_path)


def remove_partial_file(directory: Path, file_id: UUID) -> None:
    _get_partial_path(directory, file_id).unlink(missing_ok=True)


def remove_file(directory: Path, file_id: UUID) -> None:
    get_file_path(directory, file_id).unlink(missing_ok=True)


def purge_partial_files(directory: Path, *, modified_before: datetime) -> None:
    """Remove what a killed worker left behind."""
    for path in (directory / PARTIAL_DIRECTORY_NAME).glob("*"):
        if path.stat().st_mtime < modified_before.timestamp():
            path.unlink(missing_ok=True)


@contextmanager
def translate_full_disk_error() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        logger.exception("No disk space for an upload")
        raise StorageFullError(f"errno={error.errno}") from error


def _get_partial_path(directory: Path, file_id: UUID) -> Path:
    return directory / PARTIAL_DIRECTORY_NAME / file_id.hex
