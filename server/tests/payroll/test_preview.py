from datetime import timedelta

import pytest

from crewpin.attendance.models import ClockEvent
from crewpin.payroll.booked_shifts import BookedShiftState
from crewpin.scheduling.models import FormerAssignee
from tests.factories.payroll import RUN_DATES
from tests.support.database import save


def save_queued_clock_in(shift, user, *, conflict, status="accepted"):
    values = {"type": "in", "at": shift.start, "received_at": shift.end, "offline": True, "flags": []}
    save(ClockEvent(shift_id=shift.id, user_id=user.id, conflict=conflict, status=status, **values))


@pytest.fixture
def list_user_ids(payroll_client):
    def list_for_state(state):
        response = payroll_client.get("/pay-runs/preview/shifts", query_string={**RUN_DATES, "state": state})
        return [item["userId"] for item in response.json["items"]]

    return list_for_state


@pytest.fixture
def worker(create_user):
    return create_user()


@pytest.fixture
def reopened_shift(create_shift, managed_event, worker):
    """An open shift whose former assignee is `worker`."""
    shift = create_shift(event=managed_event)
    save(FormerAssignee(shift_id=shift.id, user_id=worker.id))
    return shift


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
def test_each_state_leads_to_its_list(list_user_ids, user_ids_by_state, state):
    assert list_user_ids(state.value) == [str(user_ids_by_state[state])]


@pytest.mark.parametrize(
    ("status", "expected_state"),
    [("pending_confirmation", "no_record"), ("accepted", "no_record"), ("rejected", "cancelled")],
)
def test_cancelled_shift_with_a_clock_in_has_no_record_unless_that_was_rejected(
    list_user_ids, create_shift, managed_event, worker, status, expected_state
):
    shift = create_shift(event=managed_event, user=worker, status="cancelled")
    save_queued_clock_in(shift, worker, conflict="shift_cancelled", status=status)

    assert list_user_ids(expected_state) == [str(worker.id)]


def test_former_assignee_who_clocked_in_has_no_record(list_user_ids, reopened_shift, worker):
    save_queued_clock_in(reopened_shift, worker, conflict="shift_reassigned")

    assert list_user_ids("no_record") == [str(worker.id)]


def test_former_assignee_who_did_not_clock_in_is_not_counted(get_preview, reopened_shift):
    assert get_preview()["bookedCount"] == 0


def test_former_assignee_with_an_added_timesheet_is_counted_once(get_preview, payroll_client, reopened_shift, worker):
    save_queued_clock_in(reopened_shift, worker, conflict="shift_reassigned")
    times = {"clockIn": reopened_shift.start.isoformat(), "clockOut": reopened_shift.end.isoformat(), "breakMin": 0}

    payroll_client.post(
        "/timesheets", json={"shiftId": reopened_shift.id, "userId": worker.id, "reason": "Worked offline", **times}
    )

    assert [each for each in get_preview()["states"] if each["count"]] == [{"state": "awaiting_approval", "count": 1}]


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


def test_preview_defers_only_the_adjustment_that_its_owners_pay_does_not_cover(
    get_preview, create_timesheet, create_pay_adjustment, create_pay_run
):
    paid_timesheet = create_timesheet(status="approved")
    create_pay_run()
    create_pay_adjustment(paid_timesheet, hours=-1)
    create_pay_adjustment(create_timesheet(status="approved"), hours=-1)

    preview = get_preview()

    assert (preview["staffCount"], preview["lineCount"], preview["deferredAdjustmentCount"]) == (1, 2, 1)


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
