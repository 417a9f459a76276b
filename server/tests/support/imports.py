import io

from openpyxl import Workbook


def post_import(client, content, **query):
    data = content.encode() if isinstance(content, str) else content
    return client.post("/user-imports", data={"file": (io.BytesIO(data), "people")}, query_string=query)


def build_workbook(*sheets):
    """Each sheet is a list of rows."""
    workbook = Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
