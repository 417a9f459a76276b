"""Validation of an upload by its bytes."""

import mimetypes
import os
from enum import StrEnum
from pathlib import Path
from typing import IO

import puremagic

from crewpin.core.limits import MAX_FILE_BYTES
from crewpin.files.errors import CorruptFileError, FileTooLargeError, MislabelledFileError, UnsupportedFileTypeError
from crewpin.files.images import reencode_image

SIGNATURE_BYTES = 32
PDF_TRAILER_BYTES = 2048


class ContentType(StrEnum):
    JPEG = "image/jpeg"
    PNG = "image/png"
    WEBP = "image/webp"
    PDF = "application/pdf"


FILE_EXTENSIONS = {ContentType.JPEG: "jpg", ContentType.PNG: "png", ContentType.WEBP: "webp", ContentType.PDF: "pdf"}


def sanitize_upload(stream: IO[bytes], *, file_name: str, lock_path: Path) -> tuple[ContentType, bytes]:
    """Return the detected type and the bytes to store, or raise the error that refuses the file."""
    size_bytes = stream.seek(0, os.SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        raise FileTooLargeError(f"size_bytes={size_bytes}")
    if size_bytes == 0:
        raise CorruptFileError("size_bytes=0")

    stream.seek(0)
    content_type = _detect_content_type(stream.read(SIGNATURE_BYTES))
    _check_file_name(file_name, content_type)
    stream.seek(0)
    if content_type is ContentType.PDF:
        return content_type, _read_complete_pdf(stream)
    return content_type, reencode_image(stream, image_format=content_type.name, lock_path=lock_path)


def _detect_content_type(signature: bytes) -> ContentType:
    try:
        detected_types = {match.mime_type for match in puremagic.magic_string(signature)}
    except puremagic.PureError as error:
        raise UnsupportedFileTypeError("no known signature") from error
    for content_type in ContentType:
        if content_type in detected_types:
            return content_type
    raise UnsupportedFileTypeError(f"detected_types={sorted(detected_types)}")


def _check_file_name(file_name: str, content_type: ContentType) -> None:
    """Any image extension matches any image, because phones convert photos without renaming them."""
    named_type, _encoding = mimetypes.guess_type(file_name)
    if named_type is None or named_type == content_type:
        return
    if content_type is ContentType.PDF or not named_type.startswith("image/"):
        raise MislabelledFileError(f"named_type={named_type} content_type={content_type}")


def _read_complete_pdf(stream: IO[bytes]) -> bytes:
    content = stream.read()
    if b"%%EOF" not in content[-PDF_TRAILER_BYTES:]:
        raise CorruptFileError("the PDF has no end-of-file marker")
    return content
