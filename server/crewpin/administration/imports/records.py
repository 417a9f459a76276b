"""Finds the header row in a file, and reads the rows below it as records."""

import re
import unicodedata
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from crewpin.administration.imports.errors import ImportTooLargeError, UnclosedQuoteError, UnreadableImportError
from crewpin.administration.imports.tables import Table, read_tables

MAX_RECORD_COUNT = 20_000
MAX_ROW_NUMBER = 100_000
MAX_HEADER_ROW_NUMBER = 50

# Compared without case, spaces and punctuation. When a file has several of a field's headers, the earliest here wins.
HEADERS_BY_FIELD = {
    "name": ("fullname", "name", "employeename", "staffname", "workername", "displayname"),
    "firstName": ("firstname", "givenname", "forename", "first"),
    "lastName": ("lastname", "surname", "familyname", "last"),
    "email": ("email", "emailaddress", "workemail", "personalemail", "contactemail", "mail"),
    "phone": (
        *("mobile", "mobilenumber", "mobileno", "mobilephone", "mobilephonenumber", "cell", "cellphone", "cellnumber"),
        *("phone", "phonenumber", "phoneno", "telephone", "telephonenumber", "tel", "contactnumber"),
    ),
    "payrollId": (
        *("payrollid", "payrollnumber", "payrollno", "payrollref", "payroll"),
        *("employeeid", "employeenumber", "employeeno", "staffid", "staffnumber", "staffno"),
    ),
    "role": ("role", "accessrole", "approle"),
    "organization": ("organization", "organisation", "client"),
}


@dataclass(frozen=True)
class Record:
    row_number: int
    # The non-empty cells by field name. First and last names are already joined as "name".
    values: dict[str, str]


@dataclass(frozen=True)
class _Header:
    row_number: int
    cells: list[str]
    column_indexes: dict[str, int]


def read_records(content: bytes) -> list[Record]:
    """Return one record for each non-empty row, or raise an ApiError whose message names the cause."""
    lists = [(header, table) for table in read_tables(content) if (header := _find_header(table))]
    if not lists:
        raise UnreadableImportError(
            "no header row",
            message="We couldn't find the header row. It needs an Email column, and either Full name or "
            "First name and Last name.",
        )
    if len(lists) > 1:
        raise UnreadableImportError(
            f"list_count={len(lists)}", message="More than one sheet lists people. Put everyone on one sheet."
        )
    records = _read_body(*lists[0])
    if not records:
        raise UnreadableImportError("no records", message="There's nobody below the header row.")
    return records


def _find_header(table: Table) -> _Header | None:
    for row_number, cells in enumerate(_read_leading_rows(table), start=1):
        labels = [_normalize_label(cell) for cell in cells]
        indexes = _match_columns(labels)
        if "email" in indexes and ("name" in indexes or {"firstName", "lastName"} <= indexes.keys()):
            for index in indexes.values():
                if labels.count(labels[index]) > 1:
                    raise UnreadableImportError(
                        f"column_index={index}", message=f"Two columns are called “{cells[index]}”. Remove one."
                    )
            return _Header(row_number, cells, indexes)
    return None


def _read_leading_rows(table: Table) -> Table:
    # Splitting by a delimiter that the file does not use can leave a quote open.
    with suppress(UnclosedQuoteError):
        yield from islice(table, MAX_HEADER_ROW_NUMBER)


def _normalize_label(cell: str) -> str:
    """Reduce a label such as "E-mail (work) *" to "email"."""
    return re.sub(r"\([^()]*\)|[^a-z0-9]", "", unicodedata.normalize("NFKD", cell[:100]).lower())


def _match_columns(labels: list[str]) -> dict[str, int]:
    indexes = {}
    for field_name, known_labels in HEADERS_BY_FIELD.items():
        label = next((label for label in known_labels if label in labels), None)
        if label is not None:
            indexes[field_name] = labels.index(label)
    return indexes


def _read_body(header: _Header, table: Table) -> list[Record]:
    records = []
    for row_number, cells in enumerate(table, start=header.row_number + 1):
        if any(cells) and cells != header.cells:
            records.append(Record(row_number, _read_values(cells, header)))
        if len(records) > MAX_RECORD_COUNT or row_number > MAX_ROW_NUMBER:
            raise ImportTooLargeError(
                f"row_number={row_number}", message=f"An import can have at most {MAX_RECORD_COUNT:,} rows."
            )
    return records


def _read_values(cells: list[str], header: _Header) -> dict[str, str]:
    values = {name: cells[index] for name, index in header.column_indexes.items() if index < len(cells)}
    first_name, last_name = values.pop("firstName", ""), values.pop("lastName", "")
    if "firstName" not in header.column_indexes and "lastName" in header.column_indexes:
        # Beside a Surname column, Name usually holds the first name only.
        first_name = values.pop("name", "").removesuffix(f" {last_name}")
    values["name"] = values.get("name") or f"{first_name} {last_name}".strip()
    return {name: value for name, value in values.items() if value}
