from datetime import datetime, timedelta

import pytest

from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import FormerAssignee
from crewpin.tracking.models import LatestLocation, TravelPoint
from tests.support.database import count_rows, load_all, save


def read_tracking_end(response):
    return datetime.fromisoformat(response.json["trackingEndsAt"])


def test_batch_keeps_the_points_inside_the_window(worker, shift, build_point, upload_points):
    response = upload_points(worker, shift, build_point(-1), build_point(0), build_point(60))

    assert response.json["acceptedCount"] == 2
    assert count_rows(TravelPoint) == 2


def test_repeated_batch_gets_the_same_answer_and_is_stored_once(worker, shift, build_point, upload_points):
    responses = [upload_points(worker, shift, build_point(0), build_point(60)) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert count_rows(TravelPoint) == 2


@pytest.mark.parametrize(("offset_s", "accepted_count"), [(1800, 1), (1801, 0)])
def test_tracking_ends_30_minutes_after_clock_out(
    create_shift, worker, clock, build_point, upload_points, offset_s, accepted_count
):
    shift = create_shift(user=worker, clock_in_at=clock.now - timedelta(hours=1), clock_out_at=clock.now)

    response = upload_points(worker, shift, build_point(offset_s))

    assert response.json["acceptedCount"] == accepted_count
    assert read_tracking_end(response) == clock.now + timedelta(minutes=30)


@pytest.mark.parametrize(("offset_s", "accepted_count"), [(0, 1), (1, 0)])
def test_tracking_ends_4_hours_after_the_shift(
    worker, shift, clock, build_point, upload_points, offset_s, accepted_count
):
    clock.move_to(shift.end + timedelta(hours=4))

    assert upload_points(worker, shift, build_point(offset_s)).json["acceptedCount"] == accepted_count


def test_point_from_within_the_window_is_accepted_after_it_has_ended(worker, shift, clock, build_point, upload_points):
    point = build_point()
    clock.advance(days=2)

    assert upload_points(worker, shift, point).json["acceptedCount"] == 1


@pytest.mark.parametrize("status", [ShiftStatus.ASSIGNED, ShiftStatus.CANCELLED])
def test_shift_without_a_window_ends_tracking_now(create_shift, worker, clock, build_point, upload_points, status):
    response = upload_points(worker, create_shift(user=worker, status=status), build_point())

    assert (response.json["acceptedCount"], read_tracking_end(response)) == (0, clock.now)


def test_former_assignee_is_told_to_stop(shift, create_user, clock, build_point, upload_points):
    former_worker = create_user()
    save(FormerAssignee(shift_id=shift.id, user_id=former_worker.id))

    response = upload_points(former_worker, shift, build_point())

    assert (response.json["acceptedCount"], read_tracking_end(response)) == (0, clock.now)


def test_another_users_shift_returns_404(shift, create_user, build_point, upload_points):
    assert upload_points(create_user(), shift, build_point()).status_code == 404


def test_empty_batch_returns_the_end_of_tracking(worker, shift, upload_points):
    assert read_tracking_end(upload_points(worker, shift)) == shift.end + timedelta(hours=4)


def test_phase_follows_the_clock_events(create_shift, worker, clock, build_point, upload_points):
    clock_in_at, clock_out_at = clock.now + timedelta(seconds=10), clock.now + timedelta(seconds=20)
    shift = create_shift(user=worker, on_the_way_at=clock.now, clock_in_at=clock_in_at, clock_out_at=clock_out_at)

    upload_points(worker, shift, *map(build_point, (9, 10, 20, 21)))

    phases = [point.phase for point in sorted(load_all(TravelPoint), key=lambda point: point.at)]
    assert phases == ["to_venue", "on_site", "on_site", "from_venue"]


def test_late_batch_does_not_move_the_latest_location_back(worker, shift, clock, build_point, upload_points):
    clock.advance(minutes=10)
    upload_points(worker, shift, build_point(0), build_point(-30))

    upload_points(worker, shift, build_point(-60))

    assert load_all(LatestLocation)[0].at == clock.now


def test_latest_location_is_never_dated_in_the_future(worker, shift, clock, build_point, upload_points):
    upload_points(worker, shift, build_point(1200))

    assert load_all(LatestLocation)[0].at == clock.now


def test_batch_of_500_points_is_accepted(worker, shift, build_point, upload_points):
    assert upload_points(worker, shift, *map(build_point, range(500))).json["acceptedCount"] == 500


def test_batch_of_501_points_is_refused_with_the_limit(worker, shift, build_point, upload_points):
    response = upload_points(worker, shift, *map(build_point, range(501)))

    assert response.json["fields"] == {"points": "Send at most 500 points at a time."}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("lat", 90.1),
        ("accuracyM", "NaN"),
        ("lat", None),
        ("lat", True),
        ("lng", -180.1),
        ("lng", "west"),
        ("accuracyM", -1),
        ("at", "2027-03-01T12:00:00"),
        ("at", 5),
        ("at", "0001-01-01T00:00:00+01:00"),
        ("speed", 1),
    ],
)
def test_invalid_point_is_named(worker, shift, build_point, upload_points, name, value):
    response = upload_points(worker, shift, build_point(), {**build_point(60), name: value})

    assert list(response.json["fields"]) == [f"points.1.{name}"]


def test_upload_takes_three_statements_including_authentication(
    worker, shift, build_point, upload_points, record_queries
):
    with record_queries() as statements:
        upload_points(worker, shift, *map(build_point, range(20)))

    assert len(statements) == 3


def test_movement_is_published_only_to_the_events_map_viewers(
    worker, shift, manager, create_manager, build_point, upload_points, get_frames
):
    other_manager = create_manager()

    upload_points(worker, shift, build_point())

    assert {"tags": ["LiveLocations"]} in [frame["data"] for frame in get_frames(manager)]
    assert get_frames(other_manager) == []


@pytest.mark.parametrize(("distance_m", "roster_refresh_count"), [(60, 1), (900, 2)])
def test_roster_is_refreshed_only_when_the_state_changes(
    worker, shift, manager, build_point, upload_points, get_frames, distance_m, roster_refresh_count
):
    upload_points(worker, shift, build_point(distance_m=40))
    get_frames(manager)

    upload_points(worker, shift, build_point(60, distance_m=distance_m))

    assert sum("Roster" in frame["data"]["tags"] for frame in get_frames(manager)) == roster_refresh_count
