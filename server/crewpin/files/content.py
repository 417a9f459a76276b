"""Validation of an upload by its bytes, and removal of image metadata."""

import io
import mimetypes
import os
import warnings
from enum import StrEnum
from typing import IO

import puremagic
from PIL import Image, ImageOps

from crewpin.core.limits import MAX_FILE_BYTES
from crewpin.files.errors import (
    CorruptFileError,
    FileTooLargeError,
    ImageTooLargeError,
    MislabelledFileError,
    UnsupportedFileTypeError,
)

MAX_IMAGE_PIXELS = 100_000_000
MAX_STORED_EDGE_PX = 2000
IMAGE_QUALITY = 88
SIGNATURE_BYTES = 32
PDF_TRAILER_BYTES = 2048

# Pillow warns above its setting, and refuses an image of twice that size before it allocates any pixels.
Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS // 2
warnings.filterwarnings("ignore", category=Image.DecompressionBombWarning)


class ContentType(StrEnum):
    JPEG = "image/jpeg"
    PNG = "image/png"
    WEBP = "image/webp"
    PDF = "application/pdf"


FILE_EXTENSIONS = {ContentType.JPEG: "jpg", ContentType.PNG: "png", ContentType.WEBP: "webp", ContentType.PDF: "pdf"}


def sanitize_upload(stream: IO[bytes], *, file_name: str) -> tuple[ContentType, bytes]:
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
    return content_type, _reencode_image(stream, image_format=content_type.name)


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


def _reencode_image(stream: IO[bytes], *, image_format: str) -> bytes:
    try:
        image = _decode_image(stream, image_format=image_format)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(str(error)) from error
    except (EOFError, OSError, SyntaxError, ValueError) as error:
        raise CorruptFileError(f"image_format={image_format} cause={error}") from error
    # Encoders copy comments and colour profiles from info.
    image.info = {}
    output = io.BytesIO()
    image.save(output, image_format, quality=IMAGE_QUALITY)
    return output.getvalue()


def _decode_image(stream: IO[bytes], *, image_format: str) -> Image.Image:
    """Return the pixels, upright and with no edge longer than MAX_STORED_EDGE_PX."""
    image = Image.open(stream, formats=[image_format])
    # draft() lets the JPEG decoder scale down as it reads, which bounds its memory.
    scale = MAX_STORED_EDGE_PX / max(image.size)
    image.draft(None, (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
    image.thumbnail((MAX_STORED_EDGE_PX, MAX_STORED_EDGE_PX))
    ImageOps.exif_transpose(image, in_place=True)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")
