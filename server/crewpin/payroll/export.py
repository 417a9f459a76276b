"""A pay run as CSV or xlsx. Users' text is never interpreted as a formula or a number."""

import csv
import io
import re
from collections.abc import Iterable
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from zoneinfo import ZoneInfo

from crewpin.payroll.formatting import convert_cents_to_amount
from crewpin.payroll.statement import StatementLine
from crewpin.timesheets.enums import PayLineKind

CellValue = str | int | Decimal | date | datetime | None

COLUMN_WIDTHS = {
    "Payroll ID": 12,
    "Name": 26,
    "Work date": 12,
    "Client": 24,
    "Event": 28,
    "Position": 18,
    "Start": 20,
    "End": 20,
    "Time zone": 20,
    "Break (min)": 12,
    "Hours": 8,
    "Rate": 10,
    "Amount": 12,
    "Currency": 10,
    "Adjustment reason": 40,
}

# Text that starts with a letter, or a short integer without a leading zero.
UNAMBIGUOUS_CSV_TEXT = re.compile(r"[^\W\d_]|[1-9][0-9]{0,10}\Z")


class ExportFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


CONTENT_TYPES = {
    ExportFormat.CSV: "text/csv",
    ExportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


def render_export(lines: Iterable[StatementLine], export_format: ExportFormat, *, currency: str) -> bytes:
    render = _render_csv if export_format is ExportFormat.CSV else _render_xlsx
    return render(lines, currency=currency)


def _render_csv(lines: Iterable[StatementLine], *, currency: str) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(COLUMN_WIDTHS)
    for line in lines:
        writer.writerow(_format_csv_value(value) for value in _list_values(line, currency))
    # Excel reads a file without a byte order mark in the system's legacy encoding.
    return output.getvalue().encode("utf-8-sig")


def _render_xlsx(lines: Iterable[StatementLine], *, currency: str) -> bytes:
    # Imported on first use, to keep it out of an idle worker.
    from xlsxwriter import Workbook  # noqa: PLC0415

    output = io.BytesIO()
    with Workbook(output, {"constant_memory": True}) as workbook:
        formats_by_type = {
            date: workbook.add_format({"num_format": "yyyy-mm-dd"}),
            datetime: workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"}),
            Decimal: workbook.add_format({"num_format": "0.00"}),
        }
        sheet = workbook.add_worksheet("Pay run")
        sheet.freeze_panes(1, 0)
        for column_index, width in enumerate(COLUMN_WIDTHS.values()):
            sheet.set_column(column_index, column_index, width)
        sheet.write_row(0, 0, list(COLUMN_WIDTHS), workbook.add_format({"bold": True}))
        for row_index, line in enumerate(lines, start=1):
            for column_index, value in enumerate(_list_values(line, currency)):
                if isinstance(value, str):
                    # The generic write() would store "=1+1" as a formula and a URL as a link.
                    sheet.write_string(row_index, column_index, value)
                else:
                    sheet.write(row_index, column_index, value, formats_by_type.get(type(value)))
    return output.getvalue()


def _list_values(line: StatementLine, currency: str) -> list[CellValue]:
    has_times = line.kind is PayLineKind.TIMESHEET
    zone = ZoneInfo(line.time_zone)
    return [
        line.payroll_id,
        line.user_name,
        line.work_date,
        line.client_name,
        line.event_name,
        line.role,
        line.clock_in.astimezone(zone).replace(tzinfo=None) if has_times else None,
        line.clock_out.astimezone(zone).replace(tzinfo=None) if has_times else None,
        line.time_zone,
        line.break_min if has_times else None,
        line.hours,
        convert_cents_to_amount(line.rate_cents),
        convert_cents_to_amount(line.amount_cents),
        currency,
        line.reason,
    ]


def _format_csv_value(value: CellValue) -> CellValue:
    if isinstance(value, datetime):
        return value.isoformat(sep=" ", timespec="minutes")
    if isinstance(value, str) and value and not UNAMBIGUOUS_CSV_TEXT.match(value):
        # A leading tab makes Excel keep the cell as text and, unlike an apostrophe, is not shown.
        return f"\t{value}"
    return value
