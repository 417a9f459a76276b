import hashlib
from functools import partial

import pytest

from crewpin.users.models import UserStatus
from tests.factories.users import PASSWORD
from tests.support.concurrency import run_concurrently

NEW_PASSWORD = "copper-violin-meadow"
RANDOM_TEXT = hashlib.shake_128().hexdigest(100)


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def request_reset(anonymous_client):
    return lambda email: anonymous_client.post("/auth/reset", json={"email": email})


@pytest.fixture
def token(user, request_reset, get_link_token):
    request_reset(user.email)
    return get_link_token()


def change_password(client, current_password=PASSWORD):
    return client.post("/me/password", json={"currentPassword": current_password, "password": NEW_PASSWORD})


def test_reset_link_replaces_the_password(user, token, set_password, log_in):
    set_password(token, NEW_PASSWORD)

    assert (log_in(user.email, PASSWORD).status_code, log_in(user.email, NEW_PASSWORD).status_code) == (401, 200)


def test_requesting_a_reset_leaves_the_password_working(user, token, log_in):
    assert log_in(user.email).status_code == 200


def test_reset_for_an_unknown_address_is_accepted_and_sends_nothing(request_reset, deliver_outbox):
    assert request_reset("nobody@example.com").status_code == 202
    assert deliver_outbox() == []


def test_reset_for_a_deactivated_user_sends_nothing(create_user, request_reset, deliver_outbox):
    assert request_reset(create_user(status=UserStatus.DEACTIVATED).email).status_code == 202
    assert deliver_outbox() == []


def test_sixth_reset_in_an_hour_is_accepted_but_not_mailed(user, request_reset, deliver_outbox):
    statuses = {request_reset(user.email).status_code for _ in range(6)}

    assert (statuses, len(deliver_outbox())) == ({202}, 5)


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(3599, 204), (3600, 422)])
def test_reset_link_is_valid_for_one_hour(token, set_password, clock, elapsed_s, expected_status):
    clock.advance(seconds=elapsed_s)

    assert set_password(token).status_code == expected_status


def test_link_works_once(token, set_password):
    set_password(token)

    assert set_password(token).json["code"] == "invalid_link"


def test_parallel_uses_of_one_link_set_one_password(token, create_client):
    body = {"token": token, "password": NEW_PASSWORD}
    requests = [partial(create_client().post, "/auth/password", json=body) for _ in range(2)]

    assert sorted(response.status_code for response in run_concurrently(*requests)) == [204, 422]


def test_using_a_link_voids_the_users_other_links(user, token, request_reset, get_link_token, set_password):
    request_reset(user.email)
    set_password(get_link_token())

    assert set_password(token).json["code"] == "invalid_link"


def test_reset_ends_the_users_sessions(user, token, set_password, create_client):
    client = create_client(user)

    set_password(token)

    assert client.get("/me").status_code == 401


def test_reset_lifts_the_account_lock(user, token, set_password, log_in):
    for _ in range(10):
        log_in(user.email, "wrong")

    set_password(token, NEW_PASSWORD)

    assert log_in(user.email, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize(("length", "expected_status"), [(9, 422), (10, 204), (128, 204), (129, 422)])
def test_password_has_10_to_128_characters(token, set_password, length, expected_status):
    assert set_password(token, RANDOM_TEXT[:length]).status_code == expected_status


@pytest.mark.parametrize("password", ["password123", "1234567890", "qwertyuiop", "Password123!", "a" * 100])
def test_common_password_is_refused(token, set_password, password):
    assert set_password(token, password).json["code"] == "weak_password"


def test_refused_password_does_not_use_the_link_up(token, set_password):
    set_password(token, "password123")

    assert set_password(token).status_code == 204


def test_changed_password_works_at_the_next_login(user, create_client, log_in):
    change_password(create_client(user))

    assert log_in(user.email, NEW_PASSWORD).status_code == 200


def test_changing_the_password_ends_only_the_other_sessions(user, create_client):
    phone, tablet = create_client(user), create_client(user)

    change_password(phone)

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (200, 401)


def test_changing_the_password_needs_the_current_one(user, create_client):
    response = change_password(create_client(user), "wrong")

    assert (response.status_code, list(response.json["fields"])) == (422, ["currentPassword"])


def test_wrong_current_password_counts_towards_the_account_lock(user, create_client, log_in):
    for _ in range(9):
        log_in(user.email, "wrong")

    change_password(create_client(user), "wrong")

    assert log_in(user.email).status_code == 429
