"""Who may read a file: its owner, and anyone whom a feature that refers to the file admits."""

from collections.abc import Callable, Sequence
from uuid import UUID

from flask import Flask, current_app

from crewpin.core.access import ActingUser
from crewpin.core.database import db
from crewpin.files.errors import StoredFileNotFoundError
from crewpin.files.models import StoredFile

FileAccessRule = Callable[[UUID, ActingUser], bool]


def init_file_access(app: Flask, rules: Sequence[FileAccessRule]) -> None:
    """The rules are passed in because this package cannot import the features above it."""
    app.extensions["crewpin.file_access_rules"] = rules


def get_readable_file(file_id: UUID, *, user: ActingUser) -> StoredFile:
    rules: Sequence[FileAccessRule] = current_app.extensions["crewpin.file_access_rules"]
    stored_file = db.session.get(StoredFile, file_id)
    if stored_file is None or stored_file.is_deleted:
        raise StoredFileNotFoundError(f"file_id={file_id}")
    if stored_file.owner_id != user.id and not any(can_read(file_id, user) for can_read in rules):
        raise StoredFileNotFoundError(f"file_id={file_id} user_id={user.id}")
    return stored_file
