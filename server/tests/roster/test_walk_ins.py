import pytest

from crewpin.attendance.models import ClockEvent
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Shift
from tests.support.database import count_rows, load_all


@pytest.fixture
def add_walk_in(staffed):
    def post(user, shift):
        body = {"userId": str(user.id), "shiftId": str(shift.id)}
        return staffed.manager_client.post(f"/events/{staffed.event.id}/walk-ins", json=body)

    return post


def test_walk_in_takes_an_open_shift_and_is_clocked_in(staffed, add_walk_in, create_shift, create_user):
    shift, person = create_shift(event=staffed.event), create_user()

    add_walk_in(person, shift)

    assert (shift.user_id, shift.status) == (person.id, ShiftStatus.IN_PROGRESS)
    assert load_all(ClockEvent)[0].flags == ["recorded_by_manager"]


def test_walk_in_on_a_full_line_gets_a_new_shift_from_now(staffed, add_walk_in, create_user, clock):
    clock.advance(hours=2)

    response = add_walk_in(create_user(), staffed.shift)

    assert (response.json["start"], response.json["end"]) == (clock.now.isoformat(), staffed.shift.end.isoformat())
    assert staffed.shift.user_id == staffed.worker.id


def test_walk_in_who_is_booked_elsewhere_is_refused(staffed, add_walk_in, create_shift, create_user):
    person = create_user()
    create_shift(user=person)

    assert add_walk_in(person, staffed.shift).json["code"] == "shift_overlap"


def test_walk_in_after_the_end_is_refused(staffed, add_walk_in, create_user, clock):
    clock.move_to(staffed.shift.end)

    assert add_walk_in(create_user(), staffed.shift).json["code"] == "shift_ended"


def test_refused_clock_in_leaves_no_shift_behind(staffed, add_walk_in, create_user, clock):
    clock.advance(hours=-5)

    assert add_walk_in(create_user(), staffed.shift).status_code == 422
    assert count_rows(Shift) == 1
