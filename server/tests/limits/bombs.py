"""Small files that are very large once they are decompressed."""

import io
import struct
import zipfile
import zlib

from tests.factories.files import encode_image
from tests.support.imports import build_workbook, save_workbook

SHEET_PATH = "xl/worksheets/sheet1.xml"
STYLES_PATH = "xl/styles.xml"
PNG_HEADER_BYTES = 33


def build_png_chunk(chunk_type, content):
    return struct.pack(">I", len(content)) + chunk_type + content + struct.pack(">I", zlib.crc32(chunk_type + content))


def build_blank_png(width, height, *, is_transparent=False):
    """A complete greyscale image: one bit per pixel, or 16 with transparency."""
    bit_depth, colour_type, row_bytes = (8, 4, width * 2) if is_transparent else (1, 0, (width + 7) // 8)
    header = struct.pack(">IIBBBBB", width, height, bit_depth, colour_type, 0, 0, 0)
    chunks = [(b"IHDR", header), (b"IDAT", zlib.compress(bytes((1 + row_bytes) * height), 1)), (b"IEND", b"")]
    return b"\x89PNG\r\n\x1a\n" + b"".join(build_png_chunk(*chunk) for chunk in chunks)


def build_png_with_text(text_bytes):
    image = encode_image("PNG")
    text_chunk = build_png_chunk(b"zTXt", b"Comment\0\0" + zlib.compress(bytes(text_bytes), 1))
    return image[:PNG_HEADER_BYTES] + text_chunk + image[PNG_HEADER_BYTES:]


def build_jpeg_declaring(edge_px):
    image = encode_image("JPEG")
    size_offset = image.index(b"\xff\xc0") + 5
    return image[:size_offset] + struct.pack(">HH", edge_px, edge_px) + image[size_offset + 4 :]


def build_webp_declaring(edge_px):
    image = encode_image("WEBP")
    size_offset = image.index(b"\x9d\x01\x2a") + 3
    return image[:size_offset] + struct.pack("<HH", edge_px, edge_px) + image[size_offset + 4 :]


def build_workbook_with_insertion(path, *, before, content):
    """Insert content into the member `path` of a valid workbook."""
    original = zipfile.ZipFile(io.BytesIO(save_workbook(build_workbook([["Name", "Email"], ["Ada", "a@example.com"]]))))
    assert before in original.read(path)
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        for name in original.namelist():
            member = original.read(name)
            archive.writestr(name, member.replace(before, content + before, 1) if name == path else member)
    return output.getvalue()


def understate_member_size(content, path):
    """Make the archive's directory declare 1,000 bytes for the member `path`."""
    # A directory entry has 46 bytes before the name, and the uncompressed size at offset 24.
    size_offset = content.rindex(path.encode()) - 46 + 24
    return content[:size_offset] + struct.pack("<I", 1000) + content[size_offset + 4 :]
