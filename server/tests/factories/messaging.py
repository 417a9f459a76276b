from types import SimpleNamespace
from uuid import uuid4

import pytest


@pytest.fixture
def team(create_user, create_manager, create_event, create_shift):
    """An event with a manager and two members of staff. thread_id is its team thread."""
    manager, maya, leo = create_manager(name="Sam Ward"), create_user(name="Maya Rossi"), create_user(name="Leo Okafor")
    event = create_event(name="Winter Gala", managers=[manager])
    shifts = [create_shift(event=event, user=user) for user in (maya, leo)]
    return SimpleNamespace(
        event=event, thread_id=str(event.id), manager=manager, maya=maya, leo=leo, leo_shift=shifts[1]
    )


@pytest.fixture
def build_message(clock):
    def build(**values):
        return {"id": str(uuid4()), "text": "Hello", "sentAt": clock.now.isoformat(), "offline": False, **values}

    return build


@pytest.fixture
def post_message(create_client, build_message):
    def post(user, thread_id, **values):
        return create_client(user).post(f"/threads/{thread_id}/messages", json=build_message(**values))

    return post


@pytest.fixture
def post_direct_thread(create_client):
    def post(user, peer):
        return create_client(user).post("/threads", json={"type": "direct", "memberIds": [str(peer.id)]})

    return post
