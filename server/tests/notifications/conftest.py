import pytest

from crewpin.core.database import db
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import notify_users


@pytest.fixture
def notify(clock):
    def send(*users, **options):
        defaults = {"kind": NotificationKind.SHIFT_ASSIGNED, "title": "New shift", "body": "Winter Gala", "data": {}}
        notify_users([user.id for user in users], now=clock.now, **{**defaults, **options})
        db.session.commit()

    return send
