from datetime import timedelta

import pytest

from tests.factories.scheduling import build_fix


@pytest.fixture
def build_point(clock):
    """A point offset_s from now, distance_m north of the default venue."""

    def build(offset_s=0, **fix):
        return {"at": (clock.now + timedelta(seconds=offset_s)).isoformat(), **build_fix(**fix)}

    return build


@pytest.fixture
def upload_points(create_client):
    def upload(user, shift, *points):
        return create_client(user).post("/travel-points", json={"shiftId": str(shift.id), "points": list(points)})

    return upload
