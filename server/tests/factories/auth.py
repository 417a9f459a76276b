import pytest

from crewpin.auth.face import store_face
from crewpin.core.database import db

DESCRIPTOR = [0.05] * 128
OTHER_DESCRIPTOR = [-0.05] * 128


@pytest.fixture
def enrol_face(clock):
    def enrol(user, descriptor=DESCRIPTOR):
        store_face(user, descriptor, now=clock.now)
        db.session.commit()
        return user

    return enrol
