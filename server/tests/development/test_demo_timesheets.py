"""The demo data that the timesheet and payroll flows rely on, seeded at the edges of a pay week."""

from datetime import date, datetime, timedelta

import pytest
from sqlalchemy import select

from crewpin.core.database import db
from crewpin.scheduling.local_time import compute_work_date
from crewpin.users.models import User
from dev.demo.builders import STAFF_NAME, TIME_ZONE
from dev.demo.seed import seed_demo_data

SEED_TIMES = {
    "Monday just after midnight": "2027-01-11T00:02:00Z",
    "Saturday, the first day with a new paid week": "2027-01-16T00:02:00Z",
}


@pytest.fixture(params=SEED_TIMES.values(), ids=SEED_TIMES.keys())
def create_demo_client(request, clock, create_client):
    clock.move_to(datetime.fromisoformat(request.param))
    seed_demo_data(now=clock.now)
    db.session.commit()
    return lambda name: create_client(db.session.scalars(select(User).where(User.name == name)).one())


def test_staff_login_has_one_unpaid_timesheet_in_each_status(create_demo_client):
    timesheets = create_demo_client(STAFF_NAME).get("/timesheets").json["items"]

    unpaid_statuses = [timesheet["status"] for timesheet in timesheets if timesheet["paidAt"] is None]
    assert unpaid_statuses == ["draft", "submitted", "approved", "rejected"]


def test_run_from_the_last_run_until_yesterday_has_all_unpaid_earnings(create_demo_client, clock):
    admin_client = create_demo_client("Alex Morgan")
    last_run = admin_client.get("/pay-runs").json["items"][0]
    from_date = date.fromisoformat(last_run["to"]) + timedelta(days=1)
    to_date = compute_work_date(clock.now, TIME_ZONE) - timedelta(days=1)

    admin_client.post("/pay-runs", json={"from": from_date.isoformat(), "to": to_date.isoformat()})

    staff_client = create_demo_client(STAFF_NAME)
    latest_period = staff_client.get("/pay-periods").json["items"][0]
    unpaid_cents = staff_client.get("/pay-periods/summary").json["unpaidCents"]
    assert (latest_period["paidAt"], latest_period["grossCents"]) == (None, unpaid_cents)
