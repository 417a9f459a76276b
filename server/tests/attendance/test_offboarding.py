from datetime import timedelta

import pytest

from crewpin.attendance.models import ClockEvent
from crewpin.attendance.offboarding import erase_clock_event_locations, erase_work_preferences
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import PositionMember, UnavailableDate
from crewpin.timesheets.models import Timesheet
from tests.support.database import count_rows, load_all


@pytest.fixture
def deactivate_worker(staffed, create_admin, create_client):
    client = create_client(create_admin())
    return lambda: client.patch(f"/users/{staffed.worker.id}", json={"status": "deactivated"})


def test_deactivation_reopens_future_shifts_and_tells_their_managers(staffed, deactivate_worker, get_notifications):
    deactivate_worker()

    assert (staffed.shift.status, staffed.shift.user_id) == (ShiftStatus.OPEN, None)
    assert [notification.title for notification in get_notifications(staffed.manager)] == ["A shift needs filling"]


def test_deactivation_keeps_ended_shifts_so_that_they_can_be_paid(staffed, deactivate_worker, create_shift, clock):
    ended_shift = create_shift(user=staffed.worker, start=clock.now - timedelta(days=1))

    deactivate_worker()

    assert ended_shift.user_id == staffed.worker.id


def test_deactivation_during_a_shift_records_a_flagged_clock_out(staffed, deactivate_worker, clock_in, clock):
    clock_in(staffed.worker_client, staffed.shift)
    clock.advance(hours=2)

    deactivate_worker()

    (timesheet,) = load_all(Timesheet)
    assert (timesheet.hours, "interrupted" in timesheet.flags) == (2, True)


def test_erasing_locations_keeps_the_times_and_other_peoples_locations(create_staffed_event, clock_in, clock):
    leaver, colleague = create_staffed_event(), create_staffed_event()
    for staffed in (leaver, colleague):
        clock_in(staffed.worker_client, staffed.shift)

    erase_clock_event_locations(leaver.worker.id)

    (erased,) = load_all(ClockEvent, ClockEvent.lat.is_(None))
    assert (erased.user_id, erased.lng, erased.distance_m, erased.at) == (leaver.worker.id, None, None, clock.now)


def test_erasing_work_preferences_removes_dates_and_positions(staffed, create_position):
    create_position(members=[staffed.worker])
    staffed.worker_client.put("/unavailable-dates", json={"dates": ["2027-04-01"]})

    erase_work_preferences(staffed.worker.id)

    assert (count_rows(UnavailableDate), count_rows(PositionMember)) == (0, 0)
