from datetime import timedelta

import pytest

from crewpin.payroll.preview import BookedShiftState
from tests.factories.payroll import RUN_DATES


@pytest.fixture
def get_preview(payroll_client):
    return lambda: payroll_client.get("/pay-runs/preview", query_string=RUN_DATES).json


@pytest.fixture
def user_ids_by_state(create_timesheet, create_shift, create_user, create_pay_run, managed_event, clock):
    """One booked shift in each state, beside an open shift and one outside the dates."""
    in_pay_run = create_timesheet(status="approved")
    create_pay_run()
    create_shift(event=managed_event)
    create_shift(user=create_user())
    return {
        "in_pay_run": in_pay_run.user_id,
        "to_be_paid": create_timesheet(status="approved").user_id,
        "awaiting_approval": create_timesheet(status="submitted").user_id,
        "not_submitted": create_timesheet(status="rejected").user_id,
        "no_record": create_shift(event=managed_event, user=create_user()).user_id,
        "no_show": create_shift(event=managed_event, user=create_user(), no_show_at=clock.now).user_id,
        "cancelled": create_shift(event=managed_event, user=create_user(), status="cancelled").user_id,
    }


def test_preview_accounts_for_every_booked_shift(get_preview, user_ids_by_state):
    preview = get_preview()

    assert preview["bookedCount"] == 7
    assert preview["states"] == [{"state": state, "count": 1} for state in BookedShiftState]


@pytest.mark.parametrize("state", BookedShiftState)
def test_each_state_leads_to_its_list(payroll_client, user_ids_by_state, state):
    response = payroll_client.get("/pay-runs/preview/shifts", query_string={**RUN_DATES, "state": state.value})

    assert [item["userId"] for item in response.json["items"]] == [str(user_ids_by_state[state])]


def test_preview_has_the_totals_of_the_run(
    get_preview, create_timesheet, create_pay_adjustment, create_pay_run, managed_event
):
    create_pay_adjustment(create_timesheet(status="approved"), hours=-1)
    create_timesheet(status="approved", start=managed_event.start - timedelta(days=30))

    preview = get_preview()
    pay_run = create_pay_run()

    assert (preview["earlierCount"], preview["adjustmentCount"]) == (1, 1)
    for name in ("staffCount", "lineCount", "hours", "grossCents"):
        assert preview[name] == pay_run[name]


def test_preview_counts_a_negative_adjustment_that_must_wait(
    get_preview, create_timesheet, create_pay_adjustment, create_pay_run
):
    timesheet = create_timesheet(status="approved")
    create_pay_run()
    create_pay_adjustment(timesheet, hours=-1)

    preview = get_preview()

    assert (preview["grossCents"], preview["deferredAdjustmentCount"]) == (0, 1)


def test_shifts_of_an_event_are_listed_by_name(payroll_client, create_shift, create_user, managed_event):
    for name in ["Omar Aziz", "Ada Novak", "Maya Rossi", "Leo Okafor"]:
        create_shift(event=managed_event, user=create_user(name=name))

    response = payroll_client.get("/pay-runs/preview/shifts", query_string={**RUN_DATES, "state": "no_record"})

    assert [item["userName"] for item in response.json["items"]] == [
        "Ada Novak",
        "Leo Okafor",
        "Maya Rossi",
        "Omar Aziz",
    ]
