from datetime import timedelta

import pytest

from crewpin.attendance.models import ClockEvent
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Shift
from tests.factories.auth import OTHER_DESCRIPTOR
from tests.factories.scheduling import build_fix
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows

NO_FIX = {"lat": None, "lng": None, "accuracyM": None}


def test_precise_fix_and_matching_face_start_the_shift(staffed, clock_in, clock):
    response = clock_in(staffed.worker_client, staffed.shift)

    assert response.status_code == 201
    assert (response.json["status"], response.json["distanceM"], response.json["faceMatch"]) == ("accepted", 40, True)
    assert (staffed.shift.status, staffed.shift.clock_in_at) == (ShiftStatus.IN_PROGRESS, clock.now)


def test_clock_in_starts_tracking_until_four_hours_after_the_end(staffed, clock_in):
    response = clock_in(staffed.worker_client, staffed.shift)

    assert response.json["trackingEndsAt"] == (staffed.shift.end + timedelta(hours=4)).isoformat()


def test_online_clock_in_takes_the_server_time(staffed, clock_in, clock):
    response = clock_in(staffed.worker_client, staffed.shift, at=clock.now - timedelta(hours=3))

    assert response.json["at"] == clock.now.isoformat()


def test_weak_gps_starts_the_shift_pending_confirmation(staffed, clock_in):
    response = clock_in(staffed.worker_client, staffed.shift, **build_fix(120, 180))

    assert (response.json["status"], response.json["flags"]) == ("pending_confirmation", ["weak_gps"])
    assert staffed.shift.status is ShiftStatus.IN_PROGRESS


def test_precise_fix_at_a_weak_gps_venue_is_pending(create_staffed_event, create_venue, clock_in):
    staffed = create_staffed_event(venue=create_venue(weak_gps=True))

    assert clock_in(staffed.worker_client, staffed.shift, **build_fix(10, 5)).json["status"] == "pending_confirmation"


def test_distant_fix_is_stored_as_rejected_with_its_distance(staffed, clock_in):
    response = clock_in(staffed.worker_client, staffed.shift, **build_fix(2000, 20))

    assert response.status_code == 201
    assert (response.json["rejectReason"], response.json["distanceM"]) == ("outside_geofence", 2000)
    assert staffed.shift.status is ShiftStatus.ASSIGNED
    assert count_rows(ClockEvent) == 1


@pytest.mark.parametrize(
    ("offset_from_start", "expected_reason"),
    [
        (timedelta(minutes=-30, seconds=-1), "outside_window"),
        (timedelta(minutes=-30), None),
        (timedelta(hours=8), None),
        (timedelta(hours=8, seconds=1), "outside_window"),
    ],
)
def test_window_runs_from_30_minutes_before_the_start_to_the_end(
    staffed, clock_in, clock, offset_from_start, expected_reason
):
    clock.move_to(staffed.shift.start + offset_from_start)

    assert clock_in(staffed.worker_client, staffed.shift).json["rejectReason"] == expected_reason


@pytest.mark.parametrize(
    ("values", "expected_flag"),
    [(NO_FIX, "no_location"), ({"descriptor": None}, "no_face_check"), ({"isMocked": True}, "mocked_location")],
)
def test_check_that_could_not_be_trusted_makes_the_clock_in_pending(staffed, clock_in, values, expected_flag):
    response = clock_in(staffed.worker_client, staffed.shift, **values)

    assert (response.json["status"], response.json["flags"]) == ("pending_confirmation", [expected_flag])


def test_face_exempt_worker_is_pending_whatever_descriptor_is_sent(create_user, create_shift, create_client, clock_in):
    worker = create_user(is_face_exempt=True)

    response = clock_in(create_client(worker), create_shift(user=worker))

    assert (response.json["status"], response.json["faceMatch"]) == ("pending_confirmation", None)


def test_worker_marked_as_no_show_who_arrives_is_pending(staffed, clock_in, clock):
    clock.advance(minutes=30)
    staffed.manager_client.post(f"/shifts/{staffed.shift.id}/no-show")

    response = clock_in(staffed.worker_client, staffed.shift)

    assert (response.json["status"], response.json["flags"]) == ("pending_confirmation", ["marked_no_show"])
    assert staffed.shift.no_show_at is None


def test_review_request_keeps_the_time_of_the_attempt(staffed, clock_in, clock):
    attempt_time = clock.now
    clock.advance(seconds=45)

    response = clock_in(staffed.worker_client, staffed.shift, at=attempt_time, reviewReason="no_fix", **NO_FIX)

    assert (response.json["status"], response.json["at"]) == ("pending_confirmation", attempt_time.isoformat())


def test_review_request_turns_a_face_mismatch_into_pending(staffed, clock_in):
    response = clock_in(staffed.worker_client, staffed.shift, descriptor=OTHER_DESCRIPTOR, reviewReason="face_mismatch")

    assert (response.json["status"], response.json["faceMatch"]) == ("pending_confirmation", False)


def test_review_request_does_not_override_the_geofence(staffed, clock_in):
    response = clock_in(staffed.worker_client, staffed.shift, reviewReason="face_mismatch", **build_fix(2000, 20))

    assert response.json["rejectReason"] == "outside_geofence"


def test_review_request_does_not_override_the_window(staffed, clock_in, clock):
    clock.advance(hours=-1)

    assert (
        clock_in(staffed.worker_client, staffed.shift, reviewReason="no_fix").json["rejectReason"] == "outside_window"
    )


def test_repeated_id_returns_the_stored_event(staffed, build_clock_body, clock):
    body = build_clock_body(staffed.shift)
    first = staffed.worker_client.post("/clock-events", json=body)
    clock.advance(minutes=1)

    retry = staffed.worker_client.post("/clock-events", json=body)

    assert (retry.status_code, retry.json["at"]) == (200, first.json["at"])
    assert count_rows(ClockEvent) == 1


def test_id_of_another_workers_event_is_refused(create_staffed_event, clock_in):
    first, second = create_staffed_event(), create_staffed_event()
    taken_id = clock_in(first.worker_client, first.shift).json["id"]

    response = clock_in(second.worker_client, second.shift, id=taken_id)

    assert (response.status_code, response.json["code"]) == (409, "clock_event_id_taken")


def test_second_online_clock_in_returns_409(staffed, clock_in):
    clock_in(staffed.worker_client, staffed.shift)

    response = clock_in(staffed.worker_client, staffed.shift)

    assert (response.status_code, response.json["code"]) == (409, "already_clocked_in")


def test_clock_in_to_a_cancelled_shift_returns_409(staffed, create_shift, clock_in):
    shift = create_shift(user=staffed.worker, status=ShiftStatus.CANCELLED)

    assert clock_in(staffed.worker_client, shift).json["code"] == "shift_cancelled"


def post_concurrently(clients, bodies):
    requests = [
        lambda client=client, body=body: client.post("/clock-events", json=body)
        for client, body in zip(clients, bodies, strict=True)
    ]
    return sorted(response.status_code for response in run_concurrently(*requests))


def test_32_concurrent_clock_ins_start_the_shift_once(staffed, create_client, build_clock_body):
    clients = [create_client(staffed.worker) for _ in range(32)]

    statuses = post_concurrently(clients, [build_clock_body(staffed.shift) for _ in clients])

    assert statuses == [201] + [409] * 31
    assert count_rows(ClockEvent) == 1


def test_concurrent_retries_of_one_id_store_it_once(staffed, create_client, build_clock_body):
    clients = [create_client(staffed.worker) for _ in range(8)]

    statuses = post_concurrently(clients, [build_clock_body(staffed.shift)] * 8)

    assert statuses == [200] * 7 + [201]


def test_concurrent_clock_ins_to_adjacent_shifts_leave_one_in_progress(
    staffed, create_shift, create_client, build_clock_body, clock
):
    next_shift = create_shift(user=staffed.worker, start=staffed.shift.end)
    clock.move_to(staffed.shift.end)
    clients = [create_client(staffed.worker) for _ in range(2)]

    statuses = post_concurrently(clients, [build_clock_body(staffed.shift), build_clock_body(next_shift)])

    assert statuses in ([201, 201], [201, 409])
    assert count_rows(Shift, Shift.status == ShiftStatus.IN_PROGRESS) == 1


def test_clock_in_updates_the_managers_roster(staffed, clock_in, get_frames):
    clock_in(staffed.worker_client, staffed.shift)

    assert "Roster" in get_frames(staffed.manager, "data.changed")[0]["data"]["tags"]


def test_accepted_clock_in_takes_two_statements_after_authentication(staffed, clock_in, record_queries):
    with record_queries() as statements:
        clock_in(staffed.worker_client, staffed.shift)

    assert len(statements) == 3
