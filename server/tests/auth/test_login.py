from functools import partial

import pytest

from crewpin.auth.throttling import ADDRESS_FAILURE_LIMIT
from crewpin.core.database import db
from crewpin.users.models import UserStatus
from tests.factories.users import PASSWORD
from tests.support.concurrency import run_concurrently


def test_first_login_asks_for_enrolment(create_user, log_in):
    assert log_in(create_user().email).json["faceStep"] == "enrol"


def test_enrolled_user_is_asked_to_verify(create_user, enrol_face, log_in):
    assert log_in(enrol_face(create_user()).email).json["faceStep"] == "verify"


def test_exempt_user_is_signed_in_by_password_alone(create_user, create_client, log_in):
    response = log_in(create_user(is_face_exempt=True).email)

    assert response.json["faceStep"] == "none"
    assert create_client(token=response.json["token"]).get("/me").status_code == 200


def test_token_is_refused_before_the_face_step(create_user, create_client, log_in):
    token = log_in(create_user().email).json["token"]

    response = create_client(token=token).get("/me")

    assert (response.status_code, response.json["code"]) == (401, "face_check_required")


def test_email_matches_without_case_or_surrounding_spaces(create_user, log_in):
    create_user(email="maya@example.com")

    assert log_in("  Maya@Example.COM ").status_code == 200


def test_wrong_password_and_unknown_email_are_answered_alike(create_user, log_in):
    known, unknown = log_in(create_user().email, "not-the-password"), log_in("nobody@example.com")

    assert known.status_code == unknown.status_code == 401
    assert known.json == unknown.json


def test_user_without_a_password_cannot_log_in_with_an_empty_one(create_user, log_in):
    assert log_in(create_user(password_hash=None).email, "").json["code"] == "invalid_credentials"


@pytest.mark.parametrize(("password", "expected_code"), [(PASSWORD, "deactivated"), ("wrong", "invalid_credentials")])
def test_deactivation_is_revealed_only_with_the_right_password(create_user, log_in, password, expected_code):
    assert log_in(create_user(status=UserStatus.DEACTIVATED).email, password).json["code"] == expected_code


def test_user_who_requested_deletion_can_log_in(create_user, log_in):
    assert log_in(create_user(status=UserStatus.DELETION_REQUESTED).email).status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
def test_ten_failures_lock_the_account(create_user, log_in, failure_count, expected_status):
    email = create_user().email
    for _ in range(failure_count):
        log_in(email, "wrong")

    assert log_in(email).status_code == expected_status


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(899, 429), (900, 200)])
def test_lock_ends_after_fifteen_minutes(create_user, log_in, clock, elapsed_s, expected_status):
    email = create_user().email
    for _ in range(10):
        log_in(email, "wrong")

    clock.advance(seconds=elapsed_s)

    assert log_in(email).status_code == expected_status


def test_unknown_email_is_locked_like_a_known_one(log_in):
    statuses = [log_in("nobody@example.com").status_code for _ in range(11)]

    assert statuses == [401] * 10 + [429]


def test_parallel_guesses_get_exactly_ten_answers(create_user, create_client):
    body = {"email": create_user().email, "password": "wrong"}
    guesses = [partial(create_client().post, "/auth/login", json=body) for _ in range(16)]

    statuses = [response.status_code for response in run_concurrently(*guesses)]

    assert sorted(statuses) == [401] * 10 + [429] * 6


@pytest.mark.parametrize(("failure_count", "expected_status"), [(1999, 200), (2000, 429)])
def test_address_is_locked_after_two_thousand_failures(create_user, log_in, clock, failure_count, expected_status):
    for _ in range(failure_count):
        ADDRESS_FAILURE_LIMIT.record_hit("127.0.0.1", now=clock.now)
    db.session.commit()

    assert log_in(create_user().email).status_code == expected_status
