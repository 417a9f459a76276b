from datetime import timedelta

import pytest

from crewpin.core.permissions import Permission
from crewpin.scheduling.enums import ShiftStatus
from tests.support.database import save


@pytest.fixture
def client_user(create_client_user, event):
    return create_client_user(org_id=event.org_id, permissions=[Permission.MAP_VIEW])


@pytest.fixture
def report_status(create_client, worker):
    return lambda shift, status: create_client(worker).post(
        f"/shifts/{shift.id}/tracking-status", json={"status": status}
    )


def clock_out(shift, at):
    shift.status, shift.clock_out_at = ShiftStatus.COMPLETED, at
    save(shift)


@pytest.mark.parametrize(("distance_m", "state"), [(169, "on_site"), (171, "off_site")])
def test_clocked_in_marker_allows_for_accuracy(
    worker, shift, manager, build_point, upload_points, get_map, distance_m, state
):
    upload_points(worker, shift, build_point(distance_m=distance_m, accuracy_m=20))

    (marker,) = get_map(manager).json["items"]
    assert (marker["name"], marker["distanceM"], marker["state"]) == ("Maya Rossi", distance_m, state)


def test_marker_is_travelling_before_clock_in(
    create_shift, event, worker, manager, clock, build_point, upload_points, get_map
):
    upload_points(worker, create_shift(event=event, user=worker, on_the_way_at=clock.now), build_point(distance_m=1200))

    assert get_map(manager).json["items"][0]["state"] == "travelling"


def test_marker_is_travelling_after_clock_out(worker, shift, manager, clock, build_point, upload_points, get_map):
    clock_out(shift, clock.now)
    upload_points(worker, shift, build_point(distance_m=1200))

    assert get_map(manager).json["items"][0]["state"] == "travelling"


@pytest.mark.parametrize(("age_s", "is_stale"), [(300, False), (301, True)])
def test_marker_is_stale_after_5_minutes(
    worker, shift, manager, clock, build_point, upload_points, get_map, age_s, is_stale
):
    upload_points(worker, shift, build_point())
    clock.advance(seconds=age_s)

    assert get_map(manager).json["items"][0]["isStale"] is is_stale


@pytest.mark.parametrize(("elapsed_s", "marker_count"), [(1800, 1), (1801, 0)])
def test_marker_disappears_when_the_window_ends(
    worker, shift, manager, clock, build_point, upload_points, get_map, elapsed_s, marker_count
):
    upload_points(worker, shift, build_point())
    clock_out(shift, clock.now)
    clock.advance(seconds=elapsed_s)

    assert len(get_map(manager).json["items"]) == marker_count


def test_marker_disappears_when_the_shift_is_cancelled(worker, shift, manager, build_point, upload_points, get_map):
    upload_points(worker, shift, build_point())
    shift.status = ShiftStatus.CANCELLED
    save(shift)

    assert get_map(manager).json["items"] == []


@pytest.mark.parametrize("elapsed_min", [10, 40])
def test_back_to_back_shifts_show_one_marker_for_the_second(
    create_shift, event, worker, manager, clock, build_point, upload_points, get_map, elapsed_min
):
    earlier, now = clock.now - timedelta(hours=5), clock.now
    first = create_shift(event=event, user=worker, start=earlier, end=now, clock_in_at=earlier, clock_out_at=now)
    second = create_shift(event=event, user=worker, start=now, clock_in_at=now)
    upload_points(worker, first, build_point())
    clock.advance(minutes=elapsed_min)
    upload_points(worker, second, build_point())

    assert [marker["shiftId"] for marker in get_map(manager).json["items"]] == [str(second.id)]


def test_map_of_all_events_has_only_the_managers_own(
    worker, shift, manager, create_user, create_shift, create_client, clock, build_point, upload_points
):
    stranger = create_user()
    upload_points(stranger, create_shift(user=stranger, clock_in_at=clock.now), build_point())
    upload_points(worker, shift, build_point())

    live_map = create_client(manager).get("/live-locations").json

    assert [marker["name"] for marker in live_map["items"]] == ["Maya Rossi"]
    assert [venue["eventName"] for venue in live_map["venues"]] == ["Winter Gala"]


def test_manager_of_another_event_gets_404(create_manager, get_map):
    assert get_map(create_manager()).status_code == 404


def test_staff_get_403(worker, shift, get_map):
    assert get_map(worker).status_code == 403


def test_clients_user_sees_an_on_site_marker_without_the_phone(
    worker, shift, client_user, build_point, upload_points, get_map
):
    upload_points(worker, shift, build_point(distance_m=149))

    assert [marker["phone"] for marker in get_map(client_user).json["items"]] == [None]


def test_clients_user_gets_no_position_outside_the_geofence(
    worker, shift, client_user, build_point, upload_points, get_map
):
    upload_points(worker, shift, build_point(distance_m=151, accuracy_m=2000))

    assert get_map(client_user).json["items"] == []


@pytest.mark.parametrize(
    ("statuses", "is_unavailable"), [(["unavailable"], True), (["stopped"], True), (["unavailable", "active"], False)]
)
def test_manager_sees_whether_tracking_is_unavailable(shift, manager, report_status, get_map, statuses, is_unavailable):
    for status in statuses:
        report_status(shift, status)

    assert [person["isTrackingUnavailable"] for person in get_map(manager).json["unlocated"]] == [is_unavailable]


def test_stop_after_clock_out_hides_the_marker_and_refuses_later_points(
    worker, shift, manager, clock, build_point, upload_points, report_status, get_map
):
    upload_points(worker, shift, build_point())
    clock_out(shift, clock.now)

    report_status(shift, "stopped")

    clock.advance(seconds=1)
    assert upload_points(worker, shift, build_point()).json["acceptedCount"] == 0
    assert get_map(manager).json["items"] == []


def test_status_of_another_users_shift_returns_404(create_shift, create_user, report_status):
    assert report_status(create_shift(user=create_user()), "unavailable").status_code == 404
