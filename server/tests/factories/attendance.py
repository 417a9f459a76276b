from dataclasses import dataclass
from uuid import uuid4

import pytest
from flask.testing import FlaskClient

from crewpin.scheduling.models import Event, Shift
from crewpin.users.models import User
from tests.factories.auth import DESCRIPTOR
from tests.factories.scheduling import build_fix


@dataclass
class StaffedEvent:
    """An event that starts in 10 minutes, with one manager and one booked worker, both signed in."""

    event: Event
    shift: Shift
    worker: User
    worker_client: FlaskClient
    manager: User
    manager_client: FlaskClient


@pytest.fixture
def create_staffed_event(create_user, create_manager, create_event, create_shift, create_client, enrol_face):
    """event_values go to create_event. The shift has the event's times and a break of break_min."""

    def create(*, break_min=0, **event_values):
        worker, manager = enrol_face(create_user()), create_manager()
        event = create_event(managers=[manager], **event_values)
        shift = create_shift(event=event, user=worker, break_min=break_min)
        return StaffedEvent(event, shift, worker, create_client(worker), manager, create_client(manager))

    return create


@pytest.fixture
def staffed(create_staffed_event):
    return create_staffed_event()


@pytest.fixture
def build_clock_body(clock):
    """Return the body of a clock event that the server accepts: online, now, at the venue, with a matching face."""

    def build(shift, event_type="in", *, at=None, **overrides):
        return {
            "id": str(uuid4()),
            "shiftId": str(shift.id),
            "type": event_type,
            "at": (at or clock.now).isoformat(),
            "offline": False,
            "descriptor": DESCRIPTOR if event_type == "in" else None,
            **build_fix(),
            **overrides,
        }

    return build


@pytest.fixture
def clock_in(build_clock_body):
    return lambda client, shift, **values: client.post("/clock-events", json=build_clock_body(shift, "in", **values))


@pytest.fixture
def clock_out(build_clock_body):
    return lambda client, shift, **values: client.post("/clock-events", json=build_clock_body(shift, "out", **values))


@pytest.fixture
def create_pending_clock_in(create_user, create_shift, create_client, clock_in):
    """Book a new worker for event, clock them in without a face check, and return the response body."""

    def create(event):
        worker = create_user()
        return clock_in(create_client(worker), create_shift(event=event, user=worker), descriptor=None).json

    return create
