from datetime import timedelta

import pytest

from crewpin.core.database import db
from crewpin.timesheets.jobs import send_timesheet_reminders


@pytest.fixture
def owner(create_user):
    return create_user()


@pytest.fixture
def run_job(clock):
    def run(**delay):
        send_timesheet_reminders(clock.now + timedelta(**delay))
        db.session.commit()

    return run


@pytest.mark.parametrize(("delay_min", "expected_count"), [(24 * 60 - 1, 0), (24 * 60, 1)])
def test_draft_gets_a_reminder_after_24_hours(
    create_timesheet, owner, run_job, get_notifications, delay_min, expected_count
):
    create_timesheet(user=owner)

    run_job(minutes=delay_min)

    assert len(get_notifications(owner)) == expected_count


def test_reminder_is_sent_once(create_timesheet, owner, run_job, get_notifications):
    create_timesheet(user=owner, status="rejected")

    run_job(days=1)
    run_job(days=2)

    assert len(get_notifications(owner)) == 1


@pytest.mark.parametrize("values", [{"status": "submitted"}, {"is_no_show": True}])
def test_submitted_timesheet_or_no_show_gets_no_reminder(create_timesheet, owner, run_job, get_notifications, values):
    create_timesheet(user=owner, **values)

    run_job(days=2)

    assert get_notifications(owner) == []
