from datetime import timedelta

import pytest

from tests.support.file_readers import read_csv_rows, read_pdf_text


@pytest.fixture
def owner(create_user):
    return create_user(name="Zoë Müller-Işık")


@pytest.fixture
def client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def create_approved(create_timesheet, owner, managed_event):
    def create(day_offset=0, **values):
        start = managed_event.start + timedelta(days=day_offset)
        return create_timesheet(**{"user": owner, "status": "approved", "start": start, **values})

    return create


def get_latest_period(client):
    return client.get("/pay-periods").json["items"][0]


def read_latest_payslip(client):
    return read_pdf_text(client.get(f"/pay-periods/{get_latest_period(client)['id']}/payslip").data)


def test_lines_are_rounded_separately_in_the_api_the_export_and_the_payslip(
    client, create_approved, create_pay_run, payroll_client
):
    create_approved(-1, worked_min=470, rate_cents=2150)
    create_approved(worked_min=246, rate_cents=1525)

    export = payroll_client.get(f"/pay-runs/{create_pay_run()['id']}/export").data

    period = get_latest_period(client)
    assert ([line["amountCents"] for line in period["lines"]], period["grossCents"]) == ([16835, 6253], 23088)
    assert [row["Amount"] for row in read_csv_rows(export)] == ["168.35", "62.53"]
    assert "$230.88" in read_latest_payslip(client)


def test_staff_list_only_their_own_periods(client, create_timesheet, create_pay_run):
    create_timesheet(status="approved")
    create_pay_run()

    assert client.get("/pay-periods").json["items"] == []


@pytest.mark.parametrize("suffix", ["", "/payslip"])
def test_manager_cannot_read_the_period_of_someone_else(
    client, create_approved, create_pay_run, create_client, manager, suffix
):
    create_approved()
    create_pay_run()

    assert create_client(manager).get(f"/pay-periods/{get_latest_period(client)['id']}{suffix}").status_code == 404


def test_payroll_user_can_read_any_period(client, create_approved, create_pay_run, payroll_client):
    create_approved()
    create_pay_run()
    period = get_latest_period(client)

    assert payroll_client.get(f"/pay-periods/{period['id']}").json == period


def test_summary_counts_approved_pay_as_unpaid_until_its_run_is_paid(client, create_approved, create_pay_run):
    create_approved(-3)
    create_pay_run(paid_at="2027-03-01")
    create_approved(-2, break_min=30)
    create_pay_run()
    create_approved(-1, break_min=30)
    create_approved(status="submitted")

    summary = client.get("/pay-periods/summary").json

    assert (summary["unpaidCents"], summary["unpaidHours"], summary["awaitingApprovalCount"]) == (23250, 15, 1)
    assert [period["grossCents"] for period in summary["recentPeriods"]] == [12400]


def test_payslip_prints_an_accented_name(client, create_approved, create_pay_run):
    create_approved()
    create_pay_run()

    assert "Zoë Müller-Işık" in read_latest_payslip(client)


@pytest.mark.parametrize(
    "name", ["王秀英", "山田 さくら", "김민준", "محمد عبد الله", "שרה כהן", "प्रिया शर्मा", "สมชาย ใจดี"]
)
def test_payslip_has_a_glyph_for_each_character_of_a_name(
    name, create_timesheet, create_user, create_pay_run, create_client
):
    user = create_user(name=name)
    create_timesheet(user=user, status="approved")
    create_pay_run()
    client = create_client(user)

    content = client.get(f"/pay-periods/{get_latest_period(client)['id']}/payslip").data

    assert set(name) <= set(read_pdf_text(content))


def test_payslip_prints_markup_as_text(client, create_approved, create_pay_run, create_pay_adjustment):
    create_pay_adjustment(create_approved(), hours=1, reason="<b>Bar & *door* #1")
    create_pay_run()

    assert "Adjustment: <b>Bar & *door* #1" in read_latest_payslip(client)


def test_long_payslip_continues_on_further_pages(client, create_approved, create_pay_run):
    for day_offset in range(-29, 1):
        create_approved(day_offset)
    create_pay_run()

    text = read_latest_payslip(client)

    assert (text.count("Trade Expo"), "Page 2" in text) == (30, True)
