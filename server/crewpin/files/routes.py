from typing import IO, cast
from urllib.parse import unquote
from uuid import UUID

from flask import Response, request, send_file

from crewpin.core.access import get_acting_user, require_permission, require_sign_in
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_config, get_now
from crewpin.core.downloads import document_download
from crewpin.core.permissions import Permission
from crewpin.files import storage, uploads
from crewpin.files.access import get_readable_file
from crewpin.files.content import ContentType
from crewpin.files.models import StoredFile
from crewpin.files.schemas import FileUploadSchema, StoredFileSchema
from crewpin.files.yielding_stream import YieldingStream

blueprint = ApiBlueprint("Files", __name__)


@blueprint.before_request
def receive_upload() -> None:
    """Read the body without holding a database connection, since on a weak signal that takes minutes."""
    if request.method != "POST":
        return
    uploads.check_upload_quota(get_acting_user().id)
    db.session.close()
    request.stream = cast(IO[bytes], YieldingStream(request.stream))
    with storage.translate_full_disk_error():
        # The first access parses the body into temporary files.
        request.files.get("file")


@blueprint.post("/files")
@require_permission(Permission.DOCUMENTS_UPLOAD, Permission.INCIDENTS_REPORT)
@blueprint.arguments(FileUploadSchema, location="files")
@blueprint.response(201, StoredFileSchema)
def upload_file(files: JsonObject) -> StoredFile:
    """Store a JPEG, PNG, WebP or PDF. It is deleted after 24 hours unless something refers to it."""
    upload = files["file"]
    # React Native's FormData percent-encodes the file name.
    file_name = unquote(upload.filename or "")
    stored_file = uploads.store_upload(upload.stream, file_name=file_name, owner_id=get_acting_user().id, now=get_now())
    uploads.commit_upload(stored_file)
    return stored_file


@blueprint.get("/files/<uuid:file_id>")
@require_sign_in
@document_download(*(content_type.value for content_type in ContentType))
def download_file(file_id: UUID) -> Response:
    stored_file = get_readable_file(file_id, user=get_acting_user())
    response = send_file(
        storage.get_file_path(get_config().file_storage_directory, file_id),
        mimetype=stored_file.content_type,
        as_attachment=True,
        download_name=stored_file.name,
    )
    response.cache_control.private = True
    return response
