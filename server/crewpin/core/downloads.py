"""Responses that are files."""

import io
from collections.abc import Callable
from typing import cast

from flask import Response, send_file

from crewpin.core.access import View
from crewpin.core.blueprint import ApiBlueprint


def document_download(*content_types: str) -> Callable[[View], View]:
    """Declare in the OpenAPI document that a route answers with a file of one of content_types."""
    content = {content_type: {"schema": {"type": "string", "format": "binary"}} for content_type in content_types}
    responses = {"200": {"description": "The file", "content": content}}
    return cast(Callable[[View], View], ApiBlueprint.doc(responses=responses))  # type: ignore[no-untyped-call]


def send_download(content: bytes, *, content_type: str, file_name: str) -> Response:
    response = send_file(io.BytesIO(content), mimetype=content_type, as_attachment=True, download_name=file_name)
    response.cache_control.no_store = True
    return response
