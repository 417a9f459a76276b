"""Random sequences of review and payroll requests, checked against a model of what is owed."""

from collections import Counter
from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from crewpin.core.database import db
from crewpin.payroll.formatting import format_money
from crewpin.payroll.models import PayRun
from crewpin.scheduling.models import Shift
from crewpin.timesheets.models import PayLine, Timesheet, TimesheetHistoryEntry
from tests.factories.payroll import RUN_DATES
from tests.support.file_readers import read_csv_rows, read_pdf_text

TIMESHEET_COUNT = 3
indexes = st.integers(0, TIMESHEET_COUNT - 1)
adjustment_hours = st.integers(-400, 200).filter(bool).map(lambda hundredths: hundredths / 100)
operations = st.one_of(
    st.tuples(st.sampled_from(["submit", "approve", "approve"]), indexes, st.just({})),
    st.tuples(st.just("reject"), indexes, st.just({"reason": "Check it"})),
    st.tuples(
        st.just("adjust"), indexes, st.fixed_dictionaries({"breakMin": st.integers(0, 59), "reason": st.just("Log")})
    ),
    st.tuples(
        st.just("pay-adjustments"),
        indexes,
        st.fixed_dictionaries({"hours": adjustment_hours, "reason": st.just("Log")}),
    ),
    st.tuples(st.just("run"), indexes, st.just({})),
    st.tuples(st.sampled_from(["pay", "delete"]), indexes, st.just({})),
)
timesheet_values = st.fixed_dictionaries(
    {
        "worked_min": st.integers(60, 600),
        "rate_cents": st.integers(900, 4000),
        "status": st.sampled_from(["submitted", "draft"]),
    }
)


class Scenario:
    def __init__(self, client, timesheets):
        self.client = client
        self.timesheet_ids = [str(timesheet.id) for timesheet in timesheets]
        self.owed_lines = Counter()
        self.net_hours = Counter()
        self.net_cents = Counter()

    def apply(self, name, index, body):
        runs = self.client.get("/pay-runs").json["items"]
        if name == "run":
            self.client.post("/pay-runs", json={**RUN_DATES, "to": f"2027-02-{28 - index}"})
        elif name == "pay" and runs:
            self.client.post(f"/pay-runs/{runs[index % len(runs)]['id']}/mark-paid", json={"paidAt": "2027-03-01"})
        elif name == "delete" and runs:
            self.client.delete(f"/pay-runs/{runs[index % len(runs)]['id']}")
        elif name not in ("pay", "delete"):
            self.review(name, self.timesheet_ids[index], body)

    def review(self, name, timesheet_id, body):
        response = self.client.post(f"/timesheets/{timesheet_id}/{name}", json=body)
        if name in ("approve", "pay-adjustments") and response.status_code < 300:
            hours = body.get("hours", response.json["hours"])
            self.net_hours[timesheet_id] += Decimal(str(hours))
            net_cents = int((self.net_hours[timesheet_id] * response.json["rateCents"]).quantize(1, ROUND_HALF_UP))
            amount_cents = net_cents - self.net_cents[timesheet_id]
            self.net_cents[timesheet_id] = net_cents
            self.owed_lines[timesheet_id, hours, amount_cents] += 1

    def load_periods(self, pay_run):
        periods = self.client.get(f"/pay-runs/{pay_run['id']}/pay-periods").json["items"]
        return [self.client.get(f"/pay-periods/{period['id']}").json for period in periods]


@pytest.fixture
def create_scenario(create_timesheet, create_user, managed_event, payroll_client):
    """Hypothesis runs all examples in one test, so each scenario first deletes the rows of the previous one."""
    owner = create_user()

    def create(all_values):
        for model in (PayLine, PayRun, TimesheetHistoryEntry, Timesheet, Shift):
            db.session.execute(delete(model))
        timesheets = [
            create_timesheet(user=owner, start=managed_event.start - timedelta(days=index), **values)
            for index, values in enumerate(all_values)
        ]
        # A large last timesheet lets the final run take every negative adjustment that had to wait.
        last_start = managed_event.start + timedelta(days=1)
        timesheets.append(create_timesheet(user=owner, start=last_start, status="submitted", rate_cents=100_000))
        return Scenario(payroll_client, timesheets)

    return create


@settings(
    max_examples=15,
    deadline=None,
    derandomize=True,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(
    all_values=st.lists(timesheet_values, min_size=TIMESHEET_COUNT, max_size=TIMESHEET_COUNT),
    sequence=st.lists(operations, min_size=20, max_size=30),
)
def test_each_approved_hour_is_paid_exactly_once_and_all_outputs_agree(create_scenario, all_values, sequence):
    scenario = create_scenario(all_values)
    client = scenario.client

    for operation in sequence:
        scenario.apply(*operation)
    scenario.review("approve", scenario.timesheet_ids[-1], {})
    client.post("/pay-runs", json={**RUN_DATES, "to": "2027-03-01"})

    paid_lines = Counter()
    for pay_run in client.get("/pay-runs").json["items"]:
        (period,) = scenario.load_periods(pay_run)
        amounts_cents = [line["amountCents"] for line in period["lines"]]
        export_rows = read_csv_rows(client.get(f"/pay-runs/{pay_run['id']}/export").data)
        payslip_text = read_pdf_text(client.get(f"/pay-periods/{period['id']}/payslip").data)
        assert pay_run["grossCents"] == period["grossCents"] == sum(amounts_cents) >= 0
        assert [Decimal(row["Amount"]) * 100 for row in export_rows] == amounts_cents
        assert all(format_money(cents, "USD") in payslip_text for cents in [*amounts_cents, period["grossCents"]])
        paid_lines.update((line["timesheetId"], line["hours"], line["amountCents"]) for line in period["lines"])
    assert paid_lines == scenario.owed_lines
