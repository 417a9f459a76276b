"""A file as people really save it gives the same people as a clean one, or a message that names the cause."""

import io
import zipfile

import pytest

from crewpin.administration.imports.people import read_people
from crewpin.administration.imports.records import read_records
from crewpin.core.errors import ApiError
from crewpin.core.limits import MAX_FILE_BYTES
from tests.support.imports import build_workbook, save_workbook

HEADER = ["Full name", "Email", "Mobile", "Payroll ID"]
ROW = ["Zoë Müller", "zoe@example.com", "07700 900123", "00417"]
CLEAN_CSV = f"{','.join(HEADER)}\n{','.join(ROW)}\n"
EXPECTED = [("Zoë Müller", "zoe@example.com", "+447700900123", "00417")]

CSV_VARIANTS = {
    "clean": CLEAN_CSV,
    "bom": "\ufeff" + CLEAN_CSV,
    "crlf": CLEAN_CSV.replace("\n", "\r\n"),
    "semicolons": CLEAN_CSV.replace(",", ";"),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "separator_hint": "sep=;\n" + CLEAN_CSV.replace(",", ";"),
    "title_rows": "Staff list, spring 2027\n\n" + CLEAN_CSV.replace(",", ";"),
    "empty_rows": CLEAN_CSV.replace("\n", "\n\n,,,\n"),
    "repeated_header": CLEAN_CSV + ",".join(HEADER),
    "padded_cells": CLEAN_CSV.replace(",", " ,\u00a0"),
    "decomposed_accents": CLEAN_CSV.replace("ë", "e\u0308"),
    "pasted_direction_marks": CLEAN_CSV.replace("07700 900123", "\u202a+44 7700 900123\u202c"),
    "trunk_prefix_in_brackets": CLEAN_CSV.replace("07700", "+44 (0)7700"),
    "lost_leading_zero": CLEAN_CSV.replace("07700 ", "7700"),
    "text_guards": CLEAN_CSV.replace("07700", "'07700").replace("00417", '="00417"'),
    "other_headers": "PAYROLL NO.,Notes,e-mail *,Mobile (UK),First name,SURNAME\n"
    "00417,x,ZOE@example.com,07700900123,Zoë,Müller",
    "name_and_surname": "Name,Surname,Email,Mobile,Payroll ID\nZoë,Müller,zoe@example.com,07700900123,00417",
    "landline_before_mobile": "Name,Email,Phone,Mobile,Payroll ID\n"
    "Zoë Müller,zoe@example.com,02079460000,07700900123,00417",
}


def read_values(content):
    people, errors = read_people(content, phone_region="GB")
    assert errors == []
    return [(person.name, person.email, person.phone, person.payroll_id) for person in people]


def build_archive(member_size):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * member_size)
    return output.getvalue()


@pytest.mark.parametrize("variant", CSV_VARIANTS)
def test_csv_variant_reads_like_the_clean_file(variant):
    assert read_values(CSV_VARIANTS[variant].encode()) == EXPECTED


def test_list_is_found_on_a_later_sheet_below_a_title():
    workbook = build_workbook([["Read me"]], [["Staff"], [], [None, *HEADER], [None, *ROW]])

    assert read_values(save_workbook(workbook)) == EXPECTED


def test_numeric_cells_read_as_displayed():
    workbook = build_workbook([HEADER, ["Zoë Müller", "zoe@example.com", 447700900123.0, 417]])
    workbook.active["D2"].number_format = "00000"

    assert read_values(save_workbook(workbook)) == EXPECTED


def test_row_numbers_count_title_and_empty_rows():
    content = "Staff\n\n" + CLEAN_CSV.replace("\n", "\n\n")

    assert [record.row_number for record in read_records(content.encode())] == [5]


UNREADABLE_FILES = {
    "empty": (lambda: b"", "header row"),
    "header_only": (lambda: b"Name,Email\n", "nobody below"),
    "windows_encoding": (lambda: CLEAN_CSV.encode("cp1252"), "UTF-8"),
    "unclosed_quote": (lambda: b'Name,Email,Notes\na,b,"open\nc,d,e', "Row 2 has a quotation mark"),
    "repeated_column": (lambda: b"Name,Email,E-mail\na,b,c", "Two columns"),
    "two_lists": (lambda: save_workbook(build_workbook([HEADER, ROW], [HEADER, ROW])), "More than one sheet"),
    "legacy_excel": (lambda: b"\xd0\xcf\x11\xe0 workbook", "isn't a CSV or .xlsx"),
    "truncated_workbook": (lambda: save_workbook(build_workbook([HEADER, ROW]))[:500], "couldn't read"),
    "other_archive": (lambda: build_archive(10), "couldn't read"),
    "decompression_bomb": (lambda: build_archive(51 * 1024 * 1024), "at most 50 MB"),
    "oversized": (lambda: b" " * (MAX_FILE_BYTES + 1), "at most 10 MB"),
    "too_many_rows": (lambda: b"Name,Email\n" + b"a,b\n" * 20_001, "at most 20,000 rows"),
}


@pytest.mark.parametrize("name", UNREADABLE_FILES)
def test_unreadable_file_names_the_cause(name):
    build_content, expected_text = UNREADABLE_FILES[name]

    with pytest.raises(ApiError) as caught:
        read_records(build_content())

    assert expected_text in caught.value.message


def test_twenty_thousand_rows_are_read():
    assert len(read_records(b"Name,Email\n" + b"a,b\n" * 20_000)) == 20_000
