import pytest


@pytest.fixture
def admin_client(create_admin, create_client):
    return create_client(create_admin())


@pytest.fixture
def manager(create_manager):
    return create_manager()


@pytest.fixture
def manager_client(manager, create_client):
    return create_client(manager)


@pytest.fixture
def event(create_event, manager):
    """An event of `manager` on Monday 1 March, 07:10 to 15:10 in New York."""
    return create_event(managers=[manager])
