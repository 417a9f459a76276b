import pytest

from crewpin.core.permissions import Permission
from tests.factories.scheduling import build_fix


@pytest.fixture
def report_position(staffed, clock_in, clock):
    clock_in(staffed.worker_client, staffed.shift)

    def report(distance_m):
        points = [{"at": clock.now.isoformat(), **build_fix(distance_m)}]
        staffed.worker_client.post("/travel-points", json={"shiftId": str(staffed.shift.id), "points": points})

    return report


@pytest.fixture
def get_location_state(staffed):
    return lambda client: client.get(f"/events/{staffed.event.id}/roster").json["items"][0]["locationState"]


@pytest.mark.parametrize(("distance_m", "expected_state"), [(169, "on_site"), (171, "off_site")])
def test_manager_sees_the_state_of_the_latest_point(
    staffed, report_position, get_location_state, distance_m, expected_state
):
    report_position(distance_m)

    assert get_location_state(staffed.manager_client) == expected_state


def test_state_is_hidden_after_the_tracking_window(staffed, report_position, get_location_state, clock_out, clock):
    report_position(40)
    clock_out(staffed.worker_client, staffed.shift)
    clock.advance(minutes=31)

    assert get_location_state(staffed.manager_client) is None


def test_state_needs_the_map_permission(report_position, get_location_state, create_user, create_client):
    report_position(40)
    viewer = create_user(permissions=[Permission.EVENTS_VIEW, Permission.EVENTS_ALL])

    assert get_location_state(create_client(viewer)) is None


def test_clients_user_is_not_told_who_is_off_site(
    staffed, report_position, get_location_state, create_client_user, create_client
):
    report_position(2000)
    viewer = create_client_user(org_id=staffed.event.org_id, permissions=set(Permission))

    assert get_location_state(create_client(viewer)) is None
