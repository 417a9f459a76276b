import pytest

from tests.factories.auth import OTHER_DESCRIPTOR
from tests.factories.scheduling import build_fix


@pytest.fixture
def fail_face_check(staffed, clock_in):
    def fail(count=1, **values):
        return [
            clock_in(staffed.worker_client, staffed.shift, descriptor=OTHER_DESCRIPTOR, **values) for _ in range(count)
        ]

    return fail


def test_each_mismatch_is_rejected_with_the_attempts_left(fail_face_check):
    results = [
        (response.json["rejectReason"], response.json["remainingFaceAttempts"]) for response in fail_face_check(3)
    ]

    assert results == [("face_mismatch", 2), ("face_mismatch", 1), ("face_mismatch", 0)]


def test_two_mismatches_keep_the_session(staffed, fail_face_check):
    fail_face_check(2)

    assert staffed.worker_client.get("/me").status_code == 200


def test_third_mismatch_ends_the_session(staffed, fail_face_check):
    fail_face_check(3)

    response = staffed.worker_client.get("/me")

    assert (response.status_code, response.json["code"]) == (401, "face_locked_out")


def test_match_resets_the_count(staffed, fail_face_check, clock_in):
    fail_face_check(2)
    clock_in(staffed.worker_client, staffed.shift, **build_fix(2000, 20))

    assert fail_face_check()[0].json["remainingFaceAttempts"] == 2


def test_fourth_attempt_is_refused_even_with_the_right_face(staffed, fail_face_check, clock_in):
    fail_face_check(3)

    assert clock_in(staffed.worker_client, staffed.shift).status_code == 401


@pytest.mark.parametrize(("delay_s", "expected_status"), [(599, 201), (600, 401)])
def test_review_request_is_possible_for_10_minutes_after_the_third_mismatch(
    fail_face_check, clock, delay_s, expected_status
):
    fail_face_check(3)
    clock.advance(seconds=delay_s)

    assert fail_face_check(reviewReason="face_mismatch")[0].status_code == expected_status


def test_session_that_has_not_passed_the_sign_in_face_check_cannot_request_a_review(staffed, create_client, clock_in):
    client = create_client(staffed.worker, is_face_step_pending=True)
    for _ in range(3):
        client.post("/auth/face", json={"descriptor": OTHER_DESCRIPTOR})

    assert clock_in(client, staffed.shift, reviewReason="face_mismatch").status_code == 401


def test_queued_mismatch_is_pending_and_is_not_an_attempt(fail_face_check):
    result = fail_face_check(offline=True)[0].json

    assert (result["status"], result["remainingFaceAttempts"]) == ("pending_confirmation", None)


def test_retry_of_a_mismatch_is_not_another_attempt(fail_face_check):
    event_id = fail_face_check()[0].json["id"]

    retry = fail_face_check(id=event_id)[0]

    assert (retry.status_code, fail_face_check()[0].json["remainingFaceAttempts"]) == (200, 1)
