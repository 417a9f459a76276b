"""Re-encoding of an uploaded image: upright, scaled down and without metadata."""

import fcntl
import io
import math
import warnings
from collections.abc import Iterator
from contextlib import contextmanager
from itertools import product
from pathlib import Path
from typing import IO

from PIL import ExifTags, Image, ImageOps

from crewpin.core.limits import MAX_IMAGE_EDGE_PX, MAX_IMAGE_PIXELS
from crewpin.files.errors import CorruptFileError, ImageEdgeTooLongError, ImageTooLargeError

MAX_STORED_EDGE_PX = 2000
IMAGE_QUALITY = 88
TILE_EDGE_PX = 1024
# Decoding takes up to 12 bytes per pixel, so only one worker at a time decodes an image above this size.
LARGE_IMAGE_PIXELS = 25_000_000

# Pillow warns above its setting, and refuses an image of twice that size before it allocates any pixels.
Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS // 2
warnings.filterwarnings("ignore", category=Image.DecompressionBombWarning)


def reencode_image(stream: IO[bytes], *, image_format: str, lock_path: Path) -> bytes:
    """lock_path names a file that all workers share."""
    with _translate_decoder_errors():
        source = Image.open(stream, formats=[image_format])
    if max(source.size) > MAX_IMAGE_EDGE_PX:
        raise ImageEdgeTooLongError(f"size={source.size}")

    with _lock_if_large(source, lock_path), _translate_decoder_errors():
        image = _decode_reduced(source)
    ImageOps.exif_transpose(image, in_place=True)
    if max(image.size) > MAX_STORED_EDGE_PX:
        image = image.resize(_compute_stored_size(image))
    output = io.BytesIO()
    image.save(output, image_format, quality=IMAGE_QUALITY)
    return output.getvalue()


@contextmanager
def _translate_decoder_errors() -> Iterator[None]:
    try:
        yield
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(str(error)) from error
    except (EOFError, OSError, SyntaxError, ValueError) as error:
        raise CorruptFileError(f"cause={error}") from error


@contextmanager
def _lock_if_large(source: Image.Image, lock_path: Path) -> Iterator[None]:
    if source.width * source.height <= LARGE_IMAGE_PIXELS:
        yield
        return
    lock_path.parent.mkdir(parents=True, exist_ok=True)
    with lock_path.open("a") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        yield


def _decode_reduced(source: Image.Image) -> Image.Image:
    """Decode and close source. The result is below twice the stored size, and its only metadata is the orientation."""
    try:
        # draft() lets the JPEG decoder scale down as it reads.
        source.draft(None, _compute_stored_size(source))
        source.load()
        image = _reduce_by_tiles(source, factor=max(1, max(source.size) // MAX_STORED_EDGE_PX))
        image.getexif()[ExifTags.Base.Orientation] = source.getexif().get(ExifTags.Base.Orientation)
        return image
    finally:
        source.close()


def _reduce_by_tiles(source: Image.Image, *, factor: int) -> Image.Image:
    """Pillow copies an image to convert it, and again to scale its transparency. With tiles, the copies are small."""
    mode = "RGBA" if source.has_transparency_data else "RGB"
    reduced = Image.new(mode, (math.ceil(source.width / factor), math.ceil(source.height / factor)))
    step_px = TILE_EDGE_PX // factor * factor
    for top, left in product(range(0, source.height, step_px), range(0, source.width, step_px)):
        tile = source.crop((left, top, min(left + step_px, source.width), min(top + step_px, source.height)))
        if tile.mode == "I;16":
            # convert() clips 16-bit values to 255.
            tile = tile.point(lambda value: value / 256)
        reduced.paste(tile.convert(mode).reduce(factor), (left // factor, top // factor))
    return reduced


def _compute_stored_size(image: Image.Image) -> tuple[int, int]:
    scale = MAX_STORED_EDGE_PX / max(image.size)
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))
