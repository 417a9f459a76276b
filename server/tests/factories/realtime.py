"""Fixtures that show what a request published, queued and notified."""

import orjson
import pytest
from sqlalchemy import select

from crewpin.core.database import db
from crewpin.core.deferred import get_deferred_calls
from crewpin.core.outbox import DeliveryChannel
from crewpin.core.outbox_delivery import deliver_next_message
from crewpin.core.realtime import Publication, decode_publication
from crewpin.notifications.models import Notification
from tests.support.database import load_all


@pytest.fixture
def deliver_outbox(app, dependencies):
    """Send what is queued, and return every delivery that this test has caused."""
    recorder = dependencies.mail_sender
    recorder.clear_deliveries()

    def deliver():
        for channel in DeliveryChannel:
            while deliver_next_message(channel):
                pass
        return recorder.list_deliveries()

    return deliver


@pytest.fixture
def get_publications(app):
    def get():
        get_deferred_calls().run_pending()
        contents = db.session.scalars(select(Publication.content).order_by(Publication.id))
        return [decode_publication(content) for content in contents]

    return get


@pytest.fixture
def get_frames(get_publications):
    """Return the {type, data} frames that were published to user, in order."""

    def get(user, frame_type=None):
        frames = [
            orjson.loads(frame.text)
            for publication in get_publications()
            for frame in publication.frames
            if str(user.id) in frame.user_ids
        ]
        return [frame for frame in frames if frame_type in (None, frame["type"])]

    return get


@pytest.fixture
def get_notifications(app):
    """Return user's Notification rows, oldest first."""

    def get(user):
        return sorted(load_all(Notification, Notification.user_id == user.id), key=lambda row: row.created_at)

    return get


@pytest.fixture
def register_push_token(create_client):
    """Sign user in on a phone whose push token is token, and return that session's client."""

    def register(user, token="device-token"):
        client = create_client(user)
        client.put("/push-token", json={"token": token, "platform": "ios"})
        return client

    return register
