from uuid import uuid4

import pytest

from crewpin.timesheets.models import PayLine
from tests.support.database import count_rows, load_all, save


@pytest.fixture
def approved(create_timesheet):
    return create_timesheet(status="approved")


@pytest.fixture
def post_adjustment(create_client, manager):
    client = create_client(manager)
    return lambda timesheet, **values: client.post(
        f"/timesheets/{timesheet.id}/pay-adjustments", json={"reason": "Checked the gate log", **values}
    )


def test_adjustment_is_in_the_history_and_leaves_the_timesheet_unchanged(post_adjustment, approved):
    timesheet = post_adjustment(approved, hours=-0.5).json

    assert (timesheet["hours"], timesheet["version"]) == (8, 1)
    assert (timesheet["history"][-1]["action"], timesheet["history"][-1]["adjustmentHours"]) == ("pay_adjusted", -0.5)


def test_repeated_id_stores_one_adjustment(post_adjustment, approved):
    adjustment_id = uuid4()

    for _ in range(2):
        post_adjustment(approved, id=adjustment_id, hours=1)

    assert count_rows(PayLine) == 2


def test_repeated_id_with_other_hours_gets_409_that_names_the_stored_hours(post_adjustment, approved):
    adjustment_id = uuid4()
    post_adjustment(approved, id=adjustment_id, hours=1)

    response = post_adjustment(approved, id=adjustment_id, hours=2)

    assert response.status_code == 409
    assert "already saved as +1.00 h" in response.json["message"]


@pytest.mark.parametrize(("hours", "expected_status_code"), [(-5, 201), (-5.01, 422)])
def test_adjustments_cannot_take_off_more_than_was_worked(post_adjustment, approved, hours, expected_status_code):
    post_adjustment(approved, hours=-3)

    assert post_adjustment(approved, hours=hours).status_code == expected_status_code


@pytest.mark.parametrize("hours", [0, 0.004, 48.01, 1e300, "many"])
def test_impossible_hours_are_refused(post_adjustment, approved, hours):
    assert "hours" in post_adjustment(approved, hours=hours).json["fields"]


def test_timesheet_that_is_not_approved_takes_no_adjustment(post_adjustment, create_timesheet):
    assert post_adjustment(create_timesheet(status="submitted"), hours=1).json["code"] == "timesheet_not_approved"


def test_own_pay_cannot_be_adjusted_while_someone_else_could(post_adjustment, create_timesheet, manager, create_admin):
    create_admin()

    assert post_adjustment(create_timesheet(user=manager, status="approved"), hours=1).status_code == 403


@pytest.mark.parametrize(
    ("all_hours", "expected_cents"),
    [([-0.01, -0.01, -7.98], 0), ([0.01, 0.01, -0.02], 12400), ([0.01, 0.01], 12431)],
    ids=["reversed", "restored", "increased"],
)
def test_amounts_sum_to_the_value_of_the_net_hours(post_adjustment, approved, all_hours, expected_cents):
    for hours in all_hours:
        post_adjustment(approved, hours=hours)

    assert sum(line.amount_cents for line in load_all(PayLine)) == expected_cents


def test_next_adjustment_settles_a_stored_rounding_difference(post_adjustment, approved):
    post_adjustment(approved, hours=-1)
    (stored_line,) = [line for line in load_all(PayLine) if line.kind == "adjustment"]
    stored_line.amount_cents = -1551
    save(stored_line)

    post_adjustment(approved, hours=-7)

    assert sorted(line.amount_cents for line in load_all(PayLine)) == [-10849, -1551, 12400]
