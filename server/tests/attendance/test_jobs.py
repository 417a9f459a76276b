from datetime import timedelta

import pytest

from crewpin.attendance.jobs import (
    close_overdue_shifts,
    publish_shift_starts,
    send_clock_out_reminders,
    send_late_arrival_notices,
)
from crewpin.core.database import db
from crewpin.scheduling.enums import ShiftStatus
from crewpin.timesheets.models import Timesheet
from tests.factories.scheduling import at_new_york
from tests.support.database import count_rows, load_all

ONE_SECOND = timedelta(seconds=1)


@pytest.fixture
def staffed(create_staffed_event, clock):
    """A shift from 17:00 to 23:00 on 5 March. The clock is at its start."""
    clock.move_to(at_new_york(5, 17))
    return create_staffed_event(start=at_new_york(5, 17), end=at_new_york(5, 23), name="Gala")


@pytest.fixture
def clocked_in(staffed, clock_in):
    clock_in(staffed.worker_client, staffed.shift)
    return staffed


def test_shift_is_auto_closed_at_its_scheduled_end_four_hours_later(clocked_in):
    close_overdue_shifts(at_new_york(6, 3))

    (timesheet,) = load_all(Timesheet)
    assert (timesheet.hours, timesheet.flags) == (6, ["auto_closed"])
    assert (clocked_in.shift.status, clocked_in.shift.clock_out_at) == (ShiftStatus.COMPLETED, at_new_york(5, 23))


def test_shift_is_not_auto_closed_a_second_earlier(clocked_in):
    close_overdue_shifts(at_new_york(6, 3) - ONE_SECOND)

    assert clocked_in.shift.status is ShiftStatus.IN_PROGRESS


def test_auto_close_handles_every_overdue_shift_once(clocked_in, create_pending_clock_in, get_notifications):
    create_pending_clock_in(clocked_in.event)

    for _ in range(2):
        close_overdue_shifts(at_new_york(6, 3))

    assert count_rows(Timesheet) == 2
    assert [notification.kind for notification in get_notifications(clocked_in.worker)] == ["shift_auto_closed"]


def test_shift_that_nobody_clocked_in_to_is_left_to_the_manager(staffed):
    close_overdue_shifts(at_new_york(6, 3))

    assert (staffed.shift.status, staffed.shift.no_show_at) == (ShiftStatus.ASSIGNED, None)


def test_clock_out_reminder_is_not_sent_before_15_minutes(clocked_in, get_notifications):
    send_clock_out_reminders(at_new_york(5, 23, 15) - ONE_SECOND)

    assert get_notifications(clocked_in.worker) == []


def test_clock_out_reminder_is_sent_once_from_15_minutes(clocked_in, get_notifications):
    send_clock_out_reminders(at_new_york(5, 23, 15))
    send_clock_out_reminders(at_new_york(5, 23, 16))

    assert [notification.created_at for notification in get_notifications(clocked_in.worker)] == [
        at_new_york(5, 23, 15)
    ]


def test_late_arrival_notice_is_not_sent_before_10_minutes(staffed, get_notifications):
    send_late_arrival_notices(at_new_york(5, 17, 10) - ONE_SECOND)

    assert get_notifications(staffed.manager) == []


def test_one_late_arrival_notice_names_those_who_have_not_arrived(
    clocked_in, create_shift, create_user, get_notifications
):
    for name in ("Eve", "Dan", "Cal", "Ben", "Ada"):
        create_shift(event=clocked_in.event, user=create_user(name=name))

    send_late_arrival_notices(at_new_york(5, 17, 10))
    send_late_arrival_notices(at_new_york(5, 17, 11))

    (notification,) = get_notifications(clocked_in.manager)
    assert (notification.title, notification.body) == ("5 not arrived at Gala", "Ada, Ben, Cal and 2 more")


def test_no_late_arrival_notice_when_everyone_has_arrived(clocked_in, get_notifications):
    send_late_arrival_notices(at_new_york(5, 17, 10))

    assert get_notifications(clocked_in.manager) == []


def test_open_rosters_refresh_when_a_shift_starts(staffed, get_frames):
    publish_shift_starts(at_new_york(5, 17))
    db.session.commit()

    assert "Roster" in get_frames(staffed.manager, "data.changed")[0]["data"]["tags"]
