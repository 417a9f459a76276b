from datetime import timedelta

import jwt
import pytest

from crewpin.auth.retention import delete_expired_credentials
from crewpin.core.database import db
from crewpin.users.models import UserSession
from tests.factories.auth import OTHER_DESCRIPTOR
from tests.support.database import load_all


@pytest.mark.parametrize("token", [None, "", "not.a.token"])
def test_request_without_a_valid_token_is_refused(create_client, token):
    assert create_client(token=token).get("/me").status_code == 401


def test_token_signed_with_another_key_is_refused(create_user, create_client):
    claims = jwt.decode(create_client(create_user()).token, options={"verify_signature": False})

    assert create_client(token=jwt.encode(claims, jwt.Key.load("f" * 64, "HS256"))).get("/me").status_code == 401


@pytest.mark.parametrize(("lifetime_left_s", "expected_status"), [(1, 200), (0, 401)])
def test_session_lasts_ninety_days(create_user, create_client, clock, lifetime_left_s, expected_status):
    client = create_client(create_user())

    clock.advance(days=90, seconds=-lifetime_left_s)

    assert client.get("/me").status_code == expected_status


def test_logout_ends_only_its_own_session(create_user, create_client):
    user = create_user()
    phone, tablet = create_client(user), create_client(user)

    phone.post("/auth/logout")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)


def test_logout_works_before_the_face_step(create_user, create_client):
    assert create_client(create_user(), is_face_step_pending=True).post("/auth/logout").status_code == 204


def test_logout_everywhere_ends_all_of_the_users_sessions(create_user, create_client):
    user = create_user()
    clients = [create_client(user), create_client(user), create_client(create_user())]

    clients[0].post("/auth/logout-all")

    assert [client.get("/me").status_code for client in clients] == [401, 401, 200]


def test_retention_job_deletes_only_expired_sessions(create_user, create_client, clock):
    user = create_user()
    create_client(user, is_face_step_pending=True)
    live_session_id = create_client(user).session_id

    delete_expired_credentials(clock.now + timedelta(days=1))
    db.session.commit()

    assert [session.id for session in load_all(UserSession)] == [live_session_id]


def test_logout_everywhere_ends_the_grace_of_a_face_lockout(staffed, clock_in, create_client):
    for _ in range(3):
        clock_in(staffed.worker_client, staffed.shift, descriptor=OTHER_DESCRIPTOR)

    create_client(staffed.worker).post("/auth/logout-all")

    assert clock_in(staffed.worker_client, staffed.shift, reviewReason="face_mismatch").status_code == 401
