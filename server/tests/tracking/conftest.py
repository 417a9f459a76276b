import pytest


@pytest.fixture
def manager(create_manager):
    return create_manager()


@pytest.fixture
def worker(create_user):
    return create_user(name="Maya Rossi", phone="+12025550123")


@pytest.fixture
def event(create_event, manager):
    return create_event(name="Winter Gala", managers=[manager])


@pytest.fixture
def shift(create_shift, event, worker, clock):
    """The worker clocked in now, 10 minutes before the start."""
    return create_shift(event=event, user=worker, clock_in_at=clock.now)


@pytest.fixture
def get_map(create_client, event):
    return lambda user: create_client(user).get("/live-locations", query_string={"eventId": event.id})
