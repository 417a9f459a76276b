import pytest

RUN_DATES = {"from": "2027-02-22", "to": "2027-02-28"}


@pytest.fixture
def payroll_client(create_client, create_admin):
    return create_client(create_admin())


@pytest.fixture
def create_pay_run(payroll_client):
    """Create a run through the API, by default for the week of `managed_event`, and return its JSON."""

    def create(*, paid_at=None, **dates):
        response = payroll_client.post("/pay-runs", json={**RUN_DATES, **dates})
        assert response.status_code == 201, response.json
        if paid_at:
            response = payroll_client.post(f"/pay-runs/{response.json['id']}/mark-paid", json={"paidAt": paid_at})
        return response.json

    return create


@pytest.fixture
def create_pay_adjustment(payroll_client):
    def create(timesheet, *, hours, reason="Checked the gate log"):
        body = {"hours": hours, "reason": reason}
        response = payroll_client.post(f"/timesheets/{timesheet.id}/pay-adjustments", json=body)
        assert response.status_code == 201, response.json

    return create
