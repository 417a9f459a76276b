from datetime import timedelta
from uuid import uuid4

import pytest

from crewpin.core.database import db
from crewpin.scheduling.models import Event
from crewpin.users.models import User
from dev.demo.builders import STAFF_NAME
from dev.demo.scheduling import refresh_demo_schedule, seed_scheduling
from dev.demo.users import seed_users
from tests.support.database import count_rows, load_all


@pytest.fixture
def staff_client(app, clock, create_client):
    seed_scheduling(seed_users(now=clock.now))
    db.session.commit()
    return create_client(load_all(User, User.name == STAFF_NAME)[0])


@pytest.fixture
def clock_next_shift(staff_client, clock):
    def post(event_type):
        shift = staff_client.get("/shifts").json["items"][0]
        body = {"id": str(uuid4()), "shiftId": shift["id"], "type": event_type, "at": clock.now.isoformat()}
        return staff_client.post("/clock-events", json={**body, "offline": False})

    return post


def refresh(clock):
    refresh_demo_schedule(clock.now)
    db.session.commit()


@pytest.mark.parametrize("age", [timedelta(0), timedelta(days=2, hours=3), timedelta(days=30)])
def test_staff_login_can_clock_in_whatever_the_age_of_the_data(clock_next_shift, clock, age):
    clock.move_to(clock.now + age)
    refresh(clock)

    assert clock_next_shift("in").json["rejectReason"] is None


def test_staff_login_can_clock_in_again_after_finishing_the_live_shift(clock_next_shift, clock):
    clock_next_shift("in")
    clock.advance(minutes=2)
    clock_next_shift("out")
    refresh(clock)

    assert clock_next_shift("in").json["rejectReason"] is None


def test_refreshing_current_data_adds_no_event(staff_client, clock):
    event_count = count_rows(Event)

    refresh(clock)

    assert count_rows(Event) == event_count
