from datetime import date, timedelta

import pytest

from crewpin.core.database import db
from crewpin.training.jobs import assign_required_training
from crewpin.training.requirements import set_required_modules


@pytest.fixture
def worker(create_user):
    return create_user()


@pytest.fixture
def module(create_training_module):
    return create_training_module(title="Bar safety")


@pytest.fixture
def book_worker(create_event, create_position, create_shift, module, worker, clock):
    """Book worker on a shift that requires module and starts in day_count days."""
    position = create_position()
    set_required_modules(position.id, [module.id])

    def book(*, day_count):
        event = create_event(start=clock.now + timedelta(days=day_count))
        return create_shift(event=event, position_id=position.id, user=worker)

    return book


@pytest.fixture
def run_job(clock):
    def run():
        assign_required_training(clock.now)
        db.session.commit()

    return run


@pytest.fixture
def list_assignments(create_client, worker):
    client = create_client(worker)
    return lambda: [
        (item["moduleTitle"], date.fromisoformat(item["dueDate"]))
        for item in client.get("/training-assignments").json["items"]
    ]


def test_required_module_is_due_on_the_date_of_the_first_booked_shift(book_worker, run_job, list_assignments):
    book_worker(day_count=9)
    first_shift = book_worker(day_count=2)

    run_job()

    assert list_assignments() == [("Bar safety", first_shift.work_date)]


def test_worker_is_notified_once(book_worker, run_job, get_notifications, worker):
    book_worker(day_count=2)

    run_job()
    run_job()

    assert [notification.title for notification in get_notifications(worker)] == ["New training"]


def test_existing_assignment_keeps_its_due_date(
    book_worker, run_job, list_assignments, create_training_assignment, module, worker
):
    book_worker(day_count=2)
    create_training_assignment(worker, module=module, due_date=date(2027, 12, 1))

    run_job()

    assert list_assignments() == [("Bar safety", date(2027, 12, 1))]


def test_shift_that_has_ended_assigns_nothing(book_worker, run_job, list_assignments):
    book_worker(day_count=-2)

    run_job()

    assert list_assignments() == []
