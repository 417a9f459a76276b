import io

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

COLUMN_NOTES = {
    "Full name": "Required.",
    "Email": "Required. Someone who already has this address is updated, not added again.",
    "Mobile": "Optional. For signing in with a code. Start a number from another country with its code, such as +353.",
    "Payroll ID": "Optional. It appears in payroll exports.",
    "Role": "Optional. A role in Crewpin. Left empty, new people get Staff, or Client if they have a client.",
    "Client": "Only for people who work for a client: the client's name in Crewpin.",
}


def build_template_workbook() -> bytes:
    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])
    people_sheet = workbook.create_sheet("People")
    notes_sheet = workbook.create_sheet("How to fill it in")
    people_sheet.freeze_panes = "A2"
    notes_sheet.column_dimensions["A"].width = 14
    for index, (header, note) in enumerate(COLUMN_NOTES.items(), start=1):
        people_sheet.cell(row=1, column=index, value=header).font = Font(bold=True)
        column = people_sheet.column_dimensions[get_column_letter(index)]
        column.width = 28
        # The text format keeps the leading zeros of phone numbers and payroll ids.
        column.number_format = "@"
        notes_sheet.append([header, note])

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
