"""A pay period as a PDF. Typst shapes the text, orders right-to-left runs and embeds only the glyphs in use."""

import json
from pathlib import Path
from zoneinfo import ZoneInfo

import typst

from crewpin.payroll.formatting import format_date, format_money
from crewpin.payroll.statement import Payslip, StatementLine

TEMPLATE_PATH = Path(__file__).with_suffix(".typ")
# Inter is bundled. The other scripts come from the host's fonts.
FONTS = typst.Fonts(include_embedded_fonts=False, font_paths=[TEMPLATE_PATH.parent / "fonts"])


def render_payslip(payslip: Payslip) -> bytes:
    values = {
        "agency_name": payslip.agency_name,
        "user_name": payslip.user_name,
        "payroll_id": payslip.payroll_id,
        "date_range": f"{format_date(payslip.from_date)} to {format_date(payslip.to_date)}",
        "gross_pay": format_money(payslip.gross_cents, payslip.currency),
        "hours": f"{payslip.hours:.2f}",
        "paid_on": format_date(payslip.paid_at) if payslip.paid_at else "Not paid yet",
        "lines": [_format_line(line, currency=payslip.currency) for line in payslip.lines],
    }
    return typst.compile(TEMPLATE_PATH, font_paths=FONTS, sys_inputs={"payslip": json.dumps(values)})


def _format_line(line: StatementLine, *, currency: str) -> dict[str, str | None]:
    """Only an adjustment has a reason."""
    return {
        "date": format_date(line.work_date),
        "event_name": line.event_name,
        "role": line.role,
        "times": _describe_times(line),
        "reason": line.reason,
        "hours": f"{line.hours:.2f}",
        "rate": format_money(line.rate_cents, currency),
        "amount": format_money(line.amount_cents, currency),
    }


def _describe_times(line: StatementLine) -> str:
    start = line.clock_in.astimezone(ZoneInfo(line.time_zone))
    end = line.clock_out.astimezone(ZoneInfo(line.time_zone))
    day_count = (end.date() - start.date()).days
    day_suffix = f" (+{day_count})" if day_count else ""
    break_text = f"{line.break_min} min break" if line.break_min else "no break"
    return f"{start:%H:%M} to {end:%H:%M}{day_suffix} · {break_text}"
