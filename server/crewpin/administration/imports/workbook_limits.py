"""Bounds the memory and time that openpyxl can spend on a workbook, before it opens the file."""

import io
import zipfile
import zlib
from collections import Counter
from collections.abc import Iterable, Iterator
from contextlib import suppress
from typing import NoReturn
from xml.parsers import expat

from crewpin.administration.imports.errors import ImportTooLargeError, UnreadableImportError
from crewpin.core.limits import MEBIBYTE

MAX_UNPACKED_BYTES = 50 * MEBIBYTE
READ_CHUNK_BYTES = 64 * 1024
MAX_CELL_COUNT = 1_000_000
MAX_STRING_COUNT = 300_000
# By XML element: rows, cells, their values, formulas and inline strings, texts, and shared strings.
MAX_COUNT_BY_ELEMENT = {**dict.fromkeys(("row", "c", "v", "f", "is", "t"), MAX_CELL_COUNT), "si": MAX_STRING_COUNT}
# For all other elements together, such as styles and links. openpyxl keeps an object for each.
MAX_OTHER_ELEMENT_COUNT = 100_000
# openpyxl holds one row's cells in memory. Excel has this many columns.
MAX_CELLS_PER_ROW = 16_384


def check_workbook_size(content: bytes) -> None:
    try:
        archive = zipfile.ZipFile(io.BytesIO(content))
        unpacked_bytes = sum(member.file_size for member in archive.infolist())
        if unpacked_bytes > MAX_UNPACKED_BYTES:
            raise ImportTooLargeError(
                f"unpacked_bytes={unpacked_bytes}",
                message=f"A workbook can hold at most {MAX_UNPACKED_BYTES // MEBIBYTE} MB of data. "
                "Save the list as CSV.",
            )
        counter = _ElementCounter()
        for member in archive.infolist():
            counter.count_elements(_read_chunks(archive, member))
    except (zipfile.BadZipFile, zlib.error, EOFError, LookupError, RuntimeError, ValueError) as error:
        raise UnreadableImportError(f"damaged or encrypted ZIP archive: {type(error).__name__}") from error


def _read_chunks(archive: zipfile.ZipFile, member: zipfile.ZipInfo) -> Iterator[bytes]:
    if member.compress_type not in (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED):
        # zipfile does not bound the output of the other methods, and Excel does not use them.
        raise UnreadableImportError(f"compress_type={member.compress_type}")
    # openpyxl would decompress all of a member that is larger than it declares. One more byte reveals that.
    declared_bytes = member.file_size
    member.file_size += 1
    read_bytes = 0
    with archive.open(member) as stream:
        while chunk := stream.read(READ_CHUNK_BYTES):
            read_bytes += len(chunk)
            yield chunk
    if read_bytes > declared_bytes:
        raise UnreadableImportError(f"member is larger than declared_bytes={declared_bytes}")


class _ElementCounter:
    def __init__(self) -> None:
        self._counts: Counter[str] = Counter()
        self._row_cell_count = 0

    def count_elements(self, chunks: Iterable[bytes]) -> None:
        parser = expat.ParserCreate()
        parser.StartElementHandler = self._count_element
        parser.EntityDeclHandler = _refuse_entity
        for chunk in chunks:
            # Some members are images. openpyxl reports malformed XML in those that it reads.
            with suppress(expat.ExpatError):
                parser.Parse(chunk)

    def _count_element(self, qualified_name: str, _attributes: object) -> None:
        name = qualified_name.rpartition(":")[2]
        if name == "row":
            self._row_cell_count = 0
        elif name == "c":
            self._row_cell_count += 1
        group = name if name in MAX_COUNT_BY_ELEMENT else "other"
        self._counts[group] += 1
        max_count = MAX_COUNT_BY_ELEMENT.get(group, MAX_OTHER_ELEMENT_COUNT)
        if self._counts[group] > max_count or self._row_cell_count > MAX_CELLS_PER_ROW:
            raise ImportTooLargeError(
                f"element={group} count={self._counts[group]} row_cell_count={self._row_cell_count}",
                message=f"A workbook can have at most {MAX_CELL_COUNT:,} cells, {MAX_STRING_COUNT:,} different texts "
                f"and {MAX_OTHER_ELEMENT_COUNT:,} formats and links. Save the list as CSV.",
            )


def _refuse_entity(entity_name: str, *_declaration: object) -> NoReturn:
    raise UnreadableImportError(f"XML entity declaration: entity_name={entity_name[:20]}")
