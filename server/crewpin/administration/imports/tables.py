"""Turns a CSV file or a workbook into tables of text."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterable, Iterator
from itertools import chain, islice
from typing import TYPE_CHECKING, cast

from crewpin.administration.imports.errors import (
    ImportTooLargeError,
    UnclosedQuoteError,
    UnreadableImportError,
    UnsupportedImportError,
)
from crewpin.administration.imports.workbook_limits import check_workbook_size
from crewpin.core.limits import MAX_FILE_BYTES, MEBIBYTE

if TYPE_CHECKING:
    from openpyxl.cell.read_only import EmptyCell, ReadOnlyCell
    from openpyxl.worksheet._read_only import ReadOnlyWorksheet

CSV_DELIMITERS = ",;\t|"
MAX_COLUMN_COUNT = 100
MAX_SHEET_COUNT = 50

_ZIP_SIGNATURE = b"PK\x03\x04"
# Legacy or encrypted Excel, PDF, PNG and JPEG.
_UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF", b"\x89PNG", b"\xff\xd8\xff")
# Zero-width spaces, direction marks and soft hyphens, which come along when text is pasted.
_INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# The two ways of making a spreadsheet keep a value as text: ="00417" and '00417.
_TEXT_GUARD = re.compile(r"""="(.*)"|'([+\d].*)""")

Table = Iterator[list[str]]


def read_tables(content: bytes) -> list[Table]:
    """Return lazily read tables: a workbook's visible sheets, or a CSV file split by each possible delimiter."""
    if len(content) > MAX_FILE_BYTES:
        raise ImportTooLargeError(
            f"byte_count={len(content)}", message=f"A file can be at most {MAX_FILE_BYTES // MEBIBYTE} MB."
        )
    if content.startswith(_UNSUPPORTED_SIGNATURES):
        raise UnsupportedImportError(f"signature={content[:4].hex()}")
    if content.startswith(_ZIP_SIGNATURE):
        return [_read_sheet(sheet) for sheet in _open_sheets(content)]
    try:
        content.decode("utf-8")
    except UnicodeDecodeError as error:
        raise UnreadableImportError(
            f"byte_offset={error.start}",
            message="This file's encoding isn't UTF-8, so names could come out wrong. Save it as CSV UTF-8 or .xlsx.",
        ) from error
    return [_read_csv(content, delimiter) for delimiter in CSV_DELIMITERS]


def _read_csv(content: bytes, delimiter: str) -> Table:
    lines = io.TextIOWrapper(io.BytesIO(content), encoding="utf-8-sig", newline="")
    # The added line is the last row, unless an unclosed quote takes it into a cell along with the rest of the file.
    reader = csv.reader(chain(lines, ["\n"]), delimiter=delimiter, skipinitialspace=True)
    row_count, values = 0, []
    try:
        for values in reader:
            row_count += 1
            yield _clean_cells(values)
    except csv.Error as error:
        # The cell exceeds csv.field_size_limit().
        raise _build_unclosed_quote_error(row_count + 1) from error
    if values:
        raise _build_unclosed_quote_error(row_count)


def _build_unclosed_quote_error(row_number: int) -> UnclosedQuoteError:
    message = f"Row {row_number} has a quotation mark that is never closed, or a cell that is far too long."
    return UnclosedQuoteError(f"row_number={row_number}", message=message)


def _open_sheets(content: bytes) -> list["ReadOnlyWorksheet"]:
    # Imported on first use, to keep it out of an idle worker.
    import openpyxl  # noqa: PLC0415

    check_workbook_size(content)
    try:
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    except Exception as error:
        # openpyxl has no exception class of its own for a damaged workbook.
        raise UnreadableImportError(type(error).__name__) from error
    visible_sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    return cast("list[ReadOnlyWorksheet]", visible_sheets[:MAX_SHEET_COUNT])


def _read_sheet(sheet: "ReadOnlyWorksheet") -> Table:
    # Some programs declare a smaller range than the sheet has.
    sheet.reset_dimensions()
    try:
        for cells in sheet.iter_rows():
            yield _clean_cells(map(_format_cell, cells))
    except Exception as error:
        raise UnreadableImportError(type(error).__name__) from error


def _format_cell(cell: "ReadOnlyCell | EmptyCell") -> str:
    value = cell.value
    if isinstance(value, int | float) and value == int(value) and cell.number_format:
        # A format such as 00000 displays leading zeros, which are part of a payroll id.
        digit_count = len(cell.number_format) if set(cell.number_format) == {"0"} else 0
        return str(int(value)).zfill(digit_count)
    return "" if value is None else str(value)


def _clean_cells(values: Iterable[str]) -> list[str]:
    return [_clean_cell(value) if value else "" for value in islice(values, MAX_COLUMN_COUNT)]


def _clean_cell(value: str) -> str:
    text = unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", value)).strip()
    guarded = _TEXT_GUARD.fullmatch(text)
    return (guarded[1] or guarded[2] or "") if guarded else text
