from datetime import UTC, date, datetime, timedelta

import pytest

from crewpin.core.database import db
from crewpin.documents.jobs import send_expiry_reminders
from crewpin.documents.models import RequiredCertification
from tests.factories.files import upload_pdf
from tests.support.database import save

TODAY = date(2027, 3, 1)


@pytest.fixture
def owner(create_user):
    return create_user()


@pytest.fixture
def run_reminders(clock, owner, get_notifications):
    """Run the job on each of day_count days, and return the titles that owner received."""

    def run(day_count=1):
        for day_index in range(day_count):
            send_expiry_reminders(clock.now + timedelta(days=day_index))
        db.session.commit()
        return {notification.title for notification in get_notifications(owner)}

    return run


@pytest.fixture
def list_lapsing(create_client, create_admin):
    client = create_client(create_admin())
    return lambda: client.get("/certifications/lapsing").json["items"]


def test_reminders_come_30_14_and_3_days_before_expiry(create_certification, owner, run_reminders):
    create_certification(owner, name="Licence", expires_at=TODAY + timedelta(days=32))

    assert run_reminders(day_count=35) == {f"Licence expires in {day_count} days" for day_count in (30, 14, 3)}


def test_renewed_certification_gets_no_reminder(create_certification, owner, run_reminders):
    create_certification(owner, expires_at=TODAY + timedelta(days=3))
    create_certification(owner, name="PERSONAL LICENCE", expires_at=TODAY + timedelta(days=400))

    assert run_reminders() == set()


def test_expiring_document_gets_a_reminder(create_client, owner, run_reminders):
    client = create_client(owner)
    client.post("/documents", json={"type": "Visa", "fileRef": upload_pdf(client), "expiresAt": "2027-03-02"})

    assert run_reminders() == {"Visa expires tomorrow"}


def test_lapsing_list_names_the_first_shift_that_ends_after_the_expiry(
    create_certification, create_shift, owner, list_lapsing
):
    create_certification(owner, expires_at=date(2027, 3, 5))
    shifts = [create_shift(user=owner, start=datetime(2027, 3, day, 14, tzinfo=UTC)) for day in (5, 6, 7)]

    assert [item["shiftId"] for item in list_lapsing()] == [str(shifts[1].id)]


def test_lapsing_list_prefers_a_shift_that_requires_the_certification(
    create_certification, create_shift, create_position, owner, list_lapsing
):
    certification = create_certification(owner, expires_at=date(2027, 3, 5))
    position = create_position()
    save(RequiredCertification(position_id=position.id, name=certification.name))
    create_shift(user=owner, start=datetime(2027, 3, 6, 14, tzinfo=UTC))
    requiring_shift = create_shift(user=owner, start=datetime(2027, 3, 7, 14, tzinfo=UTC), position_id=position.id)

    assert [(item["shiftId"], item["isRequired"]) for item in list_lapsing()] == [(str(requiring_shift.id), True)]


def test_lapsing_list_counts_a_shift_in_progress(create_certification, create_shift, owner, list_lapsing, clock):
    create_certification(owner, expires_at=TODAY - timedelta(days=1))
    shift = create_shift(user=owner, clock_in_at=clock.now)

    assert [item["shiftId"] for item in list_lapsing()] == [str(shift.id)]


def test_lapsing_list_is_empty_without_bookings(create_certification, owner, list_lapsing):
    create_certification(owner, expires_at=TODAY - timedelta(days=1))

    assert list_lapsing() == []


def test_lapsing_list_omits_a_renewed_certification(create_certification, create_shift, owner, list_lapsing):
    create_certification(owner, expires_at=date(2027, 3, 5))
    create_certification(owner, expires_at=date(2028, 3, 5))
    create_shift(user=owner, start=datetime(2027, 3, 6, 14, tzinfo=UTC))

    assert list_lapsing() == []
