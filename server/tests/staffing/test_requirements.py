from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from crewpin.core.database import db
from crewpin.documents.requirements import set_required_names
from crewpin.staffing.requirements import warn_of_lapsed_requirements
from crewpin.training.requirements import set_required_modules

# The end of 5 March in the agency's time zone.
MIDNIGHT = datetime(2027, 3, 6, 5, tzinfo=UTC)


@pytest.fixture
def worker(create_user):
    return create_user(name="Maya Rossi")


@pytest.fixture
def position(create_position):
    position = create_position()
    set_required_names(position.id, ["Personal licence"])
    db.session.commit()
    return position


@pytest.fixture
def create_licensed_shift(create_event, create_shift, manager, position):
    event = create_event(managers=[manager], start=MIDNIGHT - timedelta(hours=8))
    return lambda **values: create_shift(event=event, position_id=position.id, **values)


@pytest.fixture
def claim(create_client, create_licensed_shift, worker):
    client = create_client(worker)
    return lambda **values: client.post(f"/shifts/{create_licensed_shift(claimable=True, **values).id}/claim")


@pytest.fixture
def put_requirements(create_client, create_admin, position):
    client = create_client(create_admin())
    return lambda **body: client.put(f"/positions/{position.id}/requirements", json=body)


def test_requirements_are_replaced_without_duplicates(put_requirements, create_training_module):
    module = create_training_module()

    response = put_requirements(certificationNames=["First aid", "FIRST AID"], moduleIds=[module.id, module.id])

    assert response.json == {
        "certificationNames": ["First aid"],
        "modules": [{"id": str(module.id), "title": module.title}],
    }


def test_unknown_module_is_refused(put_requirements):
    assert "moduleIds" in put_requirements(certificationNames=[], moduleIds=[uuid4()]).json["fields"]


def test_staff_are_offered_the_required_names(create_client, worker, position):
    assert create_client(worker).get("/certifications/names").json["items"] == ["Personal licence"]


def test_worker_is_told_of_a_missing_certification_once_with_the_first_shift(
    create_client, create_licensed_shift, worker
):
    create_licensed_shift(user=worker, start=MIDNIGHT + timedelta(days=3), end=MIDNIGHT + timedelta(days=3, hours=4))
    first_shift = create_licensed_shift(user=worker)

    items = create_client(worker).get("/certifications/missing").json["items"]

    assert [(item["name"], item["workDate"]) for item in items] == [("Personal licence", str(first_shift.work_date))]


def test_certification_in_review_is_not_missing(create_client, create_licensed_shift, create_certification, worker):
    create_licensed_shift(user=worker)
    create_certification(worker, name="PERSONAL LICENCE", review_status="pending")

    assert create_client(worker).get("/certifications/missing").json["items"] == []


def test_shift_of_another_worker_makes_nothing_missing(create_client, create_licensed_shift, create_user, worker):
    create_licensed_shift(user=create_user())

    assert create_client(worker).get("/certifications/missing").json["items"] == []


@pytest.mark.parametrize(("extra_min", "expected_status_code"), [(0, 200), (1, 409)])
def test_certification_must_last_until_the_end_of_the_shift(
    claim, create_certification, worker, extra_min, expected_status_code
):
    create_certification(worker, name="PERSONAL LICENCE", expires_at=date(2027, 3, 5))

    assert claim(end=MIDNIGHT + timedelta(minutes=extra_min)).status_code == expected_status_code


@pytest.mark.parametrize("values", [{"review_status": "pending"}, {"review_status": "rejected"}, {"name": "First aid"}])
def test_unverified_or_different_certification_does_not_qualify(claim, create_certification, worker, values):
    create_certification(worker, **values)

    assert claim().json["message"] == "This shift needs a verified certification that lasts until it ends."


@pytest.mark.parametrize(("score", "expected_status_code"), [(100, 200), (None, 409)])
def test_required_training_must_be_completed(
    claim, create_certification, create_training_assignment, position, worker, score, expected_status_code
):
    create_certification(worker)
    set_required_modules(position.id, [create_training_assignment(worker, score=score).module_id])

    assert claim().status_code == expected_status_code


def test_picker_gives_the_reason_beside_someone_without_the_certification(
    create_client, create_licensed_shift, create_certification, manager, worker
):
    create_certification(manager)

    items = create_client(manager).get(f"/shifts/{create_licensed_shift().id}/candidates").json["items"]

    assert [(item["name"], item["reason"]) for item in items] == [
        (manager.name, None),
        ("Maya Rossi", "certification_missing"),
    ]


def test_readiness_shows_a_booked_worker_whose_certification_lapses(
    create_client, create_licensed_shift, create_certification, manager, worker
):
    create_certification(worker, expires_at=date(2027, 3, 4))
    event_id = create_licensed_shift(user=worker).event_id

    items = create_client(manager).get(f"/events/{event_id}/readiness").json["items"]

    assert [(item["gap"], item["reason"]) for item in items] == [("ineligible", "certification_missing")]


@pytest.mark.parametrize(("expiry_day", "expected_titles"), [(4, ["Maya Rossi has no valid certification"]), (5, [])])
def test_lapse_warns_the_manager_once(
    create_licensed_shift, create_certification, worker, manager, clock, get_notifications, expiry_day, expected_titles
):
    create_certification(worker, expires_at=date(2027, 3, expiry_day))
    create_licensed_shift(user=worker)

    for _ in range(2):
        warn_of_lapsed_requirements(clock.now)
    db.session.commit()

    assert [notification.title for notification in get_notifications(manager)] == expected_titles


def test_lapse_does_not_block_recording_worked_time(create_client, create_licensed_shift, worker, clock):
    shift = create_licensed_shift(user=worker)
    clock.move_to(shift.start)
    body = {
        "id": uuid4(),
        "shiftId": shift.id,
        "type": "in",
        "at": clock.now,
        "offline": False,
        "reviewReason": "no_fix",
    }

    create_client(worker).post("/clock-events", json=body)

    assert shift.status == "in_progress"
