from datetime import timedelta

import pytest
from sqlalchemy import true

from crewpin.core.bulk import delete_in_batches
from crewpin.core.database import db
from crewpin.tracking.history import erase_travel_points, purge_travel_points
from crewpin.tracking.models import LatestLocation, TravelPoint
from tests.support.database import count_rows, load_all


@pytest.fixture
def points(worker, shift, clock, build_point, upload_points):
    """Two stored points: a minute ago and now."""
    clock.advance(minutes=1)
    batch = [build_point(-60), build_point(0)]
    upload_points(worker, shift, *batch)
    return batch


def test_worker_sees_their_points_and_the_deletion_date(worker, shift, points, clock, create_client):
    travel = create_client(worker).get(f"/shifts/{shift.id}/travel-points").json

    assert [item["at"] for item in travel["items"]] == [point["at"] for point in points]
    assert travel["deletesAt"] == (clock.now + timedelta(days=90)).isoformat()


def test_shift_without_points_has_no_deletion_date(worker, shift, create_client):
    assert create_client(worker).get(f"/shifts/{shift.id}/travel-points").json["deletesAt"] is None


def test_manager_cannot_read_a_workers_points(manager, shift, points, create_client):
    assert create_client(manager).get(f"/shifts/{shift.id}/travel-points").status_code == 404


def test_history_lists_the_shifts_that_have_points(worker, shift, points, clock, create_shift, create_client):
    create_shift(user=worker, start=clock.now + timedelta(days=1))

    (entry,) = create_client(worker).get("/travel-history").json["items"]

    assert (entry["shiftId"], entry["pointCount"]) == (str(shift.id), 2)
    assert entry["deletesAt"] == (clock.now + timedelta(days=90)).isoformat()


@pytest.mark.parametrize(("extra_s", "remaining_counts"), [(-60, (2, 1)), (0, (1, 1)), (1, (0, 0))])
def test_purge_keeps_90_days(points, clock, extra_s, remaining_counts):
    purge_travel_points(clock.now + timedelta(days=90, seconds=extra_s))

    assert (count_rows(TravelPoint), count_rows(LatestLocation)) == remaining_counts


def test_batched_deletion_continues_past_the_first_batch(points):
    delete_in_batches(TravelPoint, true(), batch_size=1)

    assert count_rows(TravelPoint) == 0


def test_erase_removes_only_that_users_locations(
    worker, points, create_user, create_shift, clock, build_point, upload_points
):
    colleague = create_user()
    upload_points(colleague, create_shift(user=colleague, clock_in_at=clock.now), build_point())

    erase_travel_points(worker.id)
    db.session.commit()

    assert [row.user_id for row in [*load_all(TravelPoint), *load_all(LatestLocation)]] == [colleague.id] * 2
