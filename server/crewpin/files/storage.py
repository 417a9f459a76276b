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
PRIVATE_DIRECTORY_MODE = 0o700


def get_file_path(directory: Path, file_id: UUID) -> Path:
    # 256 subdirectories keep each one small.
    return directory / file_id.hex[:2] / file_id.hex


def write_file(directory: Path, file_id: UUID, content: bytes) -> None:
    """Write durably and atomically: the final path never holds part of a file."""
    partial_path = directory / PARTIAL_DIRECTORY_NAME / file_id.hex
    final_path = get_file_path(directory, file_id)
    try:
        for path in (partial_path, final_path):
            path.parent.mkdir(mode=PRIVATE_DIRECTORY_MODE, parents=True, exist_ok=True)
        with partial_path.open("xb") as output:
            output.write(content)
            output.flush()
            os.fsync(output.fileno())
        partial_path.rename(final_path)
    finally:
        partial_path.unlink(missing_ok=True)


def remove_file(directory: Path, file_id: UUID) -> None:
    get_file_path(directory, file_id).unlink(missing_ok=True)


def remove_partial_files(directory: Path, *, modified_before: datetime) -> None:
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
