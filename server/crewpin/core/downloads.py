"""Responses that are files."""

import io

from flask import Response, send_file

from crewpin.core.database import JsonObject


def describe_download(*content_types: str) -> JsonObject:
    """Return the OpenAPI `responses` object of a route that answers with a file, for `@blueprint.doc`."""
    content = {content_type: {"schema": {"type": "string", "format": "binary"}} for content_type in content_types}
    return {"200": {"description": "The file", "content": content}}


def send_download(content: bytes, *, content_type: str, file_name: str) -> Response:
    response = send_file(io.BytesIO(content), mimetype=content_type, as_attachment=True, download_name=file_name)
    response.cache_control.no_store = True
    return response
