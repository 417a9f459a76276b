import codecs
from datetime import UTC, datetime

import pytest

from tests.support.file_readers import read_csv_rows, read_xlsx_rows


@pytest.fixture
def export_run(create_pay_run, payroll_client):
    def export(export_format="csv"):
        return payroll_client.get(f"/pay-runs/{create_pay_run()['id']}/export?format={export_format}").data

    return export


@pytest.fixture
def create_named_timesheet(create_timesheet, create_event, create_user, managed_event):
    def create(*, event_name="=1+1", payroll_id="00417"):
        event = create_event(name=event_name, start=managed_event.start)
        user = create_user(name="Zoë Müller-Işık", payroll_id=payroll_id)
        return create_timesheet(status="approved", event=event, user=user)

    return create


def test_csv_row_has_the_local_times_and_the_amount(
    export_run, create_timesheet, create_event, create_organization, create_user
):
    client_id = create_organization(name="Northbank FC").id
    event = create_event(name="Gala", org_id=client_id, start=datetime(2027, 2, 26, 23, tzinfo=UTC))
    create_timesheet(status="approved", event=event, user=create_user(name="Ada", payroll_id="1042"), break_min=30)

    assert read_csv_rows(export_run()) == [
        {
            "Payroll ID": "1042",
            "Name": "Ada",
            "Work date": "2027-02-26",
            "Client": "Northbank FC",
            "Event": "Gala",
            "Position": "Bartender",
            "Start": "2027-02-26 18:00",
            "End": "2027-02-27 02:00",
            "Time zone": "America/New_York",
            "Break (min)": "30",
            "Hours": "7.50",
            "Rate": "15.50",
            "Amount": "116.25",
            "Currency": "USD",
            "Adjustment reason": "",
        }
    ]


def test_csv_is_utf8_with_a_byte_order_mark(export_run, create_named_timesheet):
    create_named_timesheet()

    content = export_run()

    assert content.startswith(codecs.BOM_UTF8)
    assert read_csv_rows(content)[0]["Name"] == "Zoë Müller-Işık"


@pytest.mark.parametrize("event_name", ["=1+1", "+1", "-1", "@SUM(A1)", "1-2", "1E5"])
def test_csv_marks_a_name_that_excel_would_evaluate_as_text(export_run, create_named_timesheet, event_name):
    create_named_timesheet(event_name=event_name)

    assert read_csv_rows(export_run())[0]["Event"] == f"\t{event_name}"


def test_csv_marks_a_payroll_id_with_leading_zeros_as_text(export_run, create_named_timesheet):
    create_named_timesheet(payroll_id="00417")

    assert read_csv_rows(export_run())[0]["Payroll ID"] == "\t00417"


def test_csv_keeps_a_negative_amount_a_number(export_run, create_named_timesheet, create_pay_adjustment):
    create_pay_adjustment(create_named_timesheet(), hours=-0.5)

    assert b",-0.50,15.50,-7.75," in export_run()


def test_xlsx_stores_text_as_typed(export_run, create_named_timesheet):
    create_named_timesheet()

    (row,) = read_xlsx_rows(export_run("xlsx"))

    cells = [(row[title].value, row[title].data_type) for title in ("Event", "Name", "Payroll ID")]
    assert cells == [("=1+1", "s"), ("Zoë Müller-Işık", "s"), ("00417", "s")]


def test_xlsx_keeps_a_negative_amount_a_number(export_run, create_named_timesheet, create_pay_adjustment):
    create_pay_adjustment(create_named_timesheet(), hours=-0.5)

    assert [row["Amount"].value for row in read_xlsx_rows(export_run("xlsx"))] == [124, -7.75]


def test_xlsx_stores_local_times_as_dates(export_run, create_named_timesheet):
    create_named_timesheet()

    (row,) = read_xlsx_rows(export_run("xlsx"))

    assert row["Start"].value.isoformat() == "2027-02-28T07:00:00"


def test_exporting_only_reads(create_named_timesheet, create_pay_run, payroll_client, record_queries):
    create_named_timesheet()
    pay_run = create_pay_run()

    with record_queries() as statements:
        payroll_client.get(f"/pay-runs/{pay_run['id']}/export")

    assert {statement.split()[0] for statement in statements} == {"SELECT"}
