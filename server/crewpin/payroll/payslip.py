"""A pay period as a PDF. Inter is embedded because the standard PDF fonts cover only Latin-1."""

import io
from pathlib import Path
from xml.sax.saxutils import escape
from zoneinfo import ZoneInfo

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Paragraph, SimpleDocTemplate, Spacer, Table

from crewpin.payroll.formatting import format_date, format_money
from crewpin.payroll.statement import Payslip, StatementLine
from crewpin.timesheets.enums import PayLineKind

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"
pdfmetrics.registerFont(TTFont(REGULAR_FONT, FONT_DIRECTORY / f"{REGULAR_FONT}.ttf"))
pdfmetrics.registerFont(TTFont(BOLD_FONT, FONT_DIRECTORY / f"{BOLD_FONT}.ttf"))

TEXT_COLOR = HexColor("#111827")
SECONDARY_COLOR = HexColor("#4B5563")
ACCENT_COLOR = HexColor("#2563EB")
TINT_COLOR = HexColor("#EFF6FF")
BORDER_COLOR = HexColor("#E5E7EB")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9.5, leading=13, textColor=TEXT_COLOR)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
CAPTION = ParagraphStyle("caption", BODY, fontSize=8.5, leading=12, textColor=SECONDARY_COLOR)
AGENCY = ParagraphStyle("agency", STRONG, fontSize=12, leading=18, textColor=ACCENT_COLOR)
TITLE = ParagraphStyle("title", STRONG, fontSize=22, leading=30)
FIGURE = ParagraphStyle("figure", STRONG, fontSize=15, leading=20)
BODY_RIGHT = ParagraphStyle("body_right", BODY, alignment=TA_RIGHT)
STRONG_RIGHT = ParagraphStyle("strong_right", STRONG, alignment=TA_RIGHT)
CAPTION_RIGHT = ParagraphStyle("caption_right", CAPTION, alignment=TA_RIGHT)

PAGE_MARGIN_PT = 48
FOOTNOTE = "All amounts are before tax and other deductions."


def render_payslip(payslip: Payslip) -> bytes:
    date_range = f"{format_date(payslip.from_date)} to {format_date(payslip.to_date)}"
    payroll_id_text = f" · Payroll ID {payslip.payroll_id}" if payslip.payroll_id else ""
    output = io.BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        leftMargin=PAGE_MARGIN_PT,
        rightMargin=PAGE_MARGIN_PT,
        topMargin=PAGE_MARGIN_PT,
        title=f"Payslip, {date_range}",
        author=payslip.agency_name,
    )
    flowables: list[Flowable] = [
        _create_text(payslip.agency_name, AGENCY),
        _create_text(payslip.user_name, TITLE),
        _create_text(f"Payslip for {date_range}{payroll_id_text}", BODY),
        Spacer(0, 18),
        _create_summary_table(payslip),
        Spacer(0, 18),
        _create_line_table(payslip),
    ]
    document.build(flowables, onFirstPage=_draw_footer, onLaterPages=_draw_footer)
    return output.getvalue()


def _create_summary_table(payslip: Payslip) -> Table:
    figures = {
        "Gross pay, before tax": format_money(payslip.gross_cents, payslip.currency),
        "Hours": f"{payslip.hours:.2f}",
        "Paid on": format_date(payslip.paid_at) if payslip.paid_at else "Not paid yet",
    }
    cells = [[_create_text(label, CAPTION), _create_text(value, FIGURE)] for label, value in figures.items()]
    return Table(
        [cells],
        colWidths=["40%", "26%", "34%"],
        cornerRadii=[8, 8, 8, 8],
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), TINT_COLOR),
            ("LEFTPADDING", (0, 0), (-1, -1), 16),
            ("TOPPADDING", (0, 0), (-1, -1), 14),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 14),
        ],
    )


def _create_line_table(payslip: Payslip) -> Table:
    header_row = [
        *(_create_text(title, CAPTION) for title in ("Date", "Work")),
        *(_create_text(title, CAPTION_RIGHT) for title in ("Hours", "Rate", "Amount")),
    ]
    line_rows = [
        [
            _create_text(format_date(line.work_date), BODY),
            [
                _create_text(f"{line.event_name} · {line.role}", STRONG),
                _create_text(_describe_line(line), CAPTION),
            ],
            _create_text(f"{line.hours:.2f}", BODY_RIGHT),
            _create_text(format_money(line.rate_cents, payslip.currency), BODY_RIGHT),
            _create_text(format_money(line.amount_cents, payslip.currency), BODY_RIGHT),
        ]
        for line in payslip.lines
    ]
    total_row = [
        _create_text("Total", STRONG),
        "",
        _create_text(f"{payslip.hours:.2f}", STRONG_RIGHT),
        "",
        _create_text(format_money(payslip.gross_cents, payslip.currency), STRONG_RIGHT),
    ]
    return Table(
        [header_row, *line_rows, total_row],
        colWidths=["16%", "44%", "10%", "14%", "16%"],
        repeatRows=1,
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LINEBELOW", (0, 0), (-1, -2), 0.5, BORDER_COLOR),
            ("LEFTPADDING", (0, 0), (0, -1), 0),
            ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), 8),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 8),
        ],
    )


def _describe_line(line: StatementLine) -> str:
    if line.kind is PayLineKind.ADJUSTMENT:
        return f"Adjustment: {line.reason}"
    start = line.clock_in.astimezone(ZoneInfo(line.time_zone))
    end = line.clock_out.astimezone(ZoneInfo(line.time_zone))
    day_count = (end.date() - start.date()).days
    day_suffix = f" (+{day_count})" if day_count else ""
    break_text = f"{line.break_min} min break" if line.break_min else "no break"
    return f"{start:%H:%M} to {end:%H:%M}{day_suffix} · {break_text}"


def _draw_footer(canvas: Canvas, _document: BaseDocTemplate) -> None:
    canvas.setFont(REGULAR_FONT, CAPTION.fontSize)
    canvas.setFillColor(SECONDARY_COLOR)
    canvas.drawCentredString(A4[0] / 2, 36, f"{FOOTNOTE} Page {canvas.getPageNumber()}.")


def _create_text(text: str, style: ParagraphStyle) -> Paragraph:
    # Paragraph parses its argument as markup.
    return Paragraph(escape(text), style)
