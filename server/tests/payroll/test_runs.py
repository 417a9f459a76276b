from datetime import timedelta

import pytest

from crewpin.timesheets.models import PayLine
from tests.factories.payroll import RUN_DATES
from tests.support.concurrency import run_concurrently
from tests.support.database import load_all, save


@pytest.fixture
def create_approved(create_timesheet, managed_event):
    """Create an approved 8-hour timesheet worth 12400 cents, day_offset days from the run's last day."""

    def create(day_offset=0, **values):
        return create_timesheet(status="approved", start=managed_event.start + timedelta(days=day_offset), **values)

    return create


def test_run_totals_the_approved_timesheets(create_approved, create_pay_run):
    create_approved()
    create_approved(break_min=30)

    pay_run = create_pay_run()

    assert (pay_run["staffCount"], pay_run["hours"], pay_run["grossCents"]) == (2, 15.5, 24025)


@pytest.mark.parametrize(("day_offset", "expected_line_count"), [(-30, 2), (0, 2), (1, 1)])
def test_run_takes_every_work_date_up_to_its_last_day(create_approved, create_pay_run, day_offset, expected_line_count):
    create_approved()
    create_approved(day_offset)

    assert create_pay_run()["lineCount"] == expected_line_count


def test_run_without_approved_hours_is_refused(create_timesheet, payroll_client):
    create_timesheet(status="submitted")

    response = payroll_client.post("/pay-runs", json=RUN_DATES)

    assert (response.status_code, response.json["code"]) == (409, "nothing_to_pay")


def test_run_that_ends_before_it_starts_is_refused(payroll_client):
    assert "to" in payroll_client.post("/pay-runs", json={"from": "2027-02-22", "to": "2027-02-21"}).json["fields"]


def test_manager_cannot_create_a_run(create_client, manager):
    assert create_client(manager).post("/pay-runs", json=RUN_DATES).status_code == 403


def test_second_run_takes_only_what_was_approved_since(create_approved, create_pay_run):
    create_approved()
    create_pay_run()
    create_approved(break_min=60)

    assert create_pay_run()["hours"] == 7


def test_concurrent_runs_never_share_a_timesheet(create_approved, create_client, create_admin):
    for day_offset in range(-6, 1):
        create_approved(day_offset)
    admin = create_admin()
    requests = [(create_client(admin), {**RUN_DATES, "to": f"2027-02-{day}"}) for day in (24, 26, 28, 28, 28, 28)]

    responses = run_concurrently(*(lambda pair=pair: pair[0].post("/pay-runs", json=pair[1]) for pair in requests))

    assert {response.status_code for response in responses} == {201, 409}
    assert sum(response.json.get("lineCount", 0) for response in responses) == 7
    assert all(line.pay_period_id for line in load_all(PayLine))


def test_deleting_an_unpaid_run_releases_its_timesheets(create_approved, create_pay_run, payroll_client):
    create_approved()

    payroll_client.delete(f"/pay-runs/{create_pay_run()['id']}")

    assert create_pay_run()["grossCents"] == 12400


def test_paid_run_cannot_be_deleted(create_approved, create_pay_run, payroll_client):
    create_approved()
    pay_run = create_pay_run(paid_at="2027-03-01")

    assert payroll_client.delete(f"/pay-runs/{pay_run['id']}").json["code"] == "pay_run_paid"


def test_run_is_marked_paid_only_once(create_approved, create_pay_run, payroll_client):
    create_approved()
    pay_run = create_pay_run(paid_at="2027-03-01")

    assert payroll_client.post(f"/pay-runs/{pay_run['id']}/mark-paid", json={"paidAt": "2027-03-02"}).status_code == 409


def test_marking_paid_notifies_staff(create_approved, create_pay_run, create_user, get_notifications):
    owner = create_user()
    create_approved(user=owner)

    create_pay_run(paid_at="2027-03-01")

    (notification,) = get_notifications(owner)
    assert notification.body == "$124.00 before tax, for 22 Feb 2027 to 28 Feb 2027."


def test_marking_paid_completes_the_history_of_the_timesheet(create_approved, create_pay_run, payroll_client):
    timesheet = create_approved()

    create_pay_run(paid_at="2027-03-01")

    detail = payroll_client.get(f"/timesheets/{timesheet.id}").json
    assert (detail["paidAt"], detail["history"][-1]["action"]) == ("2027-03-01", "paid")


def test_deactivated_worker_is_still_paid(create_approved, create_pay_run, create_user):
    create_approved(user=create_user(status="deactivated"))

    assert create_pay_run()["grossCents"] == 12400


def test_adjustment_after_payment_is_a_line_of_the_next_run(create_approved, create_pay_run, create_pay_adjustment):
    timesheet = create_approved()
    create_pay_run(paid_at="2027-03-01")

    create_pay_adjustment(timesheet, hours=0.5)

    assert create_pay_run()["grossCents"] == 775


def test_negative_adjustment_waits_for_a_run_with_enough_pay(
    create_approved, create_pay_run, create_pay_adjustment, create_user
):
    owner = create_user()
    timesheet = create_approved(-2, user=owner)
    create_pay_run(paid_at="2027-03-01")
    create_pay_adjustment(timesheet, hours=-2)

    create_approved(-1, user=owner, worked_min=60)
    small_run = create_pay_run()
    create_approved(user=owner)
    large_run = create_pay_run()

    assert (small_run["hours"], large_run["hours"]) == (1, 6)


def test_renaming_does_not_change_the_export(
    create_approved, create_pay_run, create_user, managed_event, payroll_client
):
    owner = create_user()
    create_approved(user=owner)
    path = f"/pay-runs/{create_pay_run()['id']}/export"
    original_export = payroll_client.get(path).data

    owner.name = managed_event.name = "Renamed"
    save(owner)

    assert payroll_client.get(path).data == original_export


def test_runs_are_listed_latest_first(create_approved, create_pay_run, payroll_client):
    create_approved(-3)
    create_approved()
    create_pay_run(to="2027-02-25")
    create_pay_run()

    assert [run["to"] for run in payroll_client.get("/pay-runs").json["items"]] == ["2027-02-28", "2027-02-25"]


def test_periods_of_a_run_are_listed_by_name(create_approved, create_pay_run, create_user, payroll_client):
    create_approved(user=create_user(name="Bea"))
    create_approved(user=create_user(name="Ada"))

    periods = payroll_client.get(f"/pay-runs/{create_pay_run()['id']}/pay-periods").json["items"]

    assert [period["userName"] for period in periods] == ["Ada", "Bea"]
