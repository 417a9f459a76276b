"""Readers for the files that the server produces."""

import csv
import io

from openpyxl import load_workbook
from pypdf import PdfReader


def read_csv_rows(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def read_xlsx_rows(content):
    """Return each row as a dictionary of cells by column title."""
    header, *rows = load_workbook(io.BytesIO(content)).active.iter_rows()
    return [{title.value: cell for title, cell in zip(header, row, strict=True)} for row in rows]


def read_pdf_text(content):
    return "\n".join(page.extract_text() for page in PdfReader(io.BytesIO(content)).pages)
