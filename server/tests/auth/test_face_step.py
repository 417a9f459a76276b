import struct
from functools import partial

import pytest

from crewpin.core.audit import AuditAction, AuditEntry
from tests.factories.auth import DESCRIPTOR, OTHER_DESCRIPTOR
from tests.support.concurrency import run_concurrently
from tests.support.database import load_all


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def client(user, create_client):
    return create_client(user, is_face_step_pending=True)


def post_face(client, descriptor, **fields):
    return client.post("/auth/face", json={"descriptor": descriptor, **fields})


def test_enrolment_signs_the_user_in(client, create_client):
    token = post_face(client, DESCRIPTOR, hasConsent=True).json["token"]

    assert create_client(token=token).get("/me").json["faceState"] == "enrolled"


def test_enrolment_without_consent_stores_nothing(user, client):
    response = post_face(client, DESCRIPTOR)

    assert (response.status_code, response.json["code"]) == (422, "consent_required")
    assert user.encrypted_face_descriptor is None


def test_enrolment_is_audited(user, client):
    post_face(client, DESCRIPTOR, hasConsent=True)

    assert [(entry.action, entry.subject_id) for entry in load_all(AuditEntry)] == [
        (AuditAction.FACE_ENROLLED, user.id)
    ]


def test_enrolment_is_mailed_to_the_user(user, client, deliver_outbox):
    post_face(client, DESCRIPTOR, hasConsent=True)

    assert [(mail.to, mail.title) for mail in deliver_outbox()] == [(user.email, "Face verification is set up")]


def test_descriptor_is_encrypted_at_rest(user, client):
    post_face(client, DESCRIPTOR, hasConsent=True)

    assert struct.pack("<d", DESCRIPTOR[0]) not in user.encrypted_face_descriptor


def test_consent_does_not_replace_an_enrolled_face(user, client, enrol_face):
    enrol_face(user)

    assert post_face(client, OTHER_DESCRIPTOR, hasConsent=True).json["code"] == "face_mismatch"


def test_parallel_enrolments_store_one_face(user, create_client):
    requests = [
        partial(post_face, create_client(user, is_face_step_pending=True), descriptor, hasConsent=True)
        for descriptor in (DESCRIPTOR, OTHER_DESCRIPTOR)
    ]

    assert sorted(response.status_code for response in run_concurrently(*requests)) == [200, 403]


@pytest.mark.parametrize(("distance", "expected_status"), [(0.599, 200), (0.6, 403)])
def test_match_needs_a_distance_under_the_threshold(user, client, enrol_face, distance, expected_status):
    enrol_face(user, [0] * 128)

    assert post_face(client, [distance] + [0] * 127).status_code == expected_status


def test_third_mismatch_ends_the_session(user, client, enrol_face):
    enrol_face(user)

    statuses = [post_face(client, OTHER_DESCRIPTOR).status_code for _ in range(3)]

    assert statuses == [403, 403, 401]
    assert post_face(client, DESCRIPTOR).status_code == 401


def test_match_after_two_mismatches_signs_in(user, client, enrol_face):
    enrol_face(user)
    post_face(client, OTHER_DESCRIPTOR)
    post_face(client, OTHER_DESCRIPTOR)

    assert post_face(client, DESCRIPTOR).status_code == 200


def test_mismatches_count_towards_the_account_lock(user, client, enrol_face, log_in):
    enrol_face(user)
    for _ in range(9):
        log_in(user.email, "wrong")

    post_face(client, OTHER_DESCRIPTOR)

    assert post_face(client, DESCRIPTOR).status_code == 429


def test_face_step_token_stays_useless_after_a_match(user, client, enrol_face):
    enrol_face(user)
    post_face(client, DESCRIPTOR)

    assert client.get("/me").status_code == 401


def test_signed_in_session_cannot_enrol(user, create_client):
    assert post_face(create_client(user), DESCRIPTOR, hasConsent=True).status_code == 409


@pytest.mark.parametrize("descriptor", [[0.1] * 127, [0.1] * 129, ["0.1"] * 128, [True] * 128, [None] * 128, "face"])
def test_descriptor_must_be_128_numbers(client, descriptor):
    response = post_face(client, descriptor, hasConsent=True)

    assert response.json["fields"] == {"descriptor": "Must be a list of 128 finite numbers."}


@pytest.mark.parametrize("number", ["NaN", "Infinity", "1e999"])
def test_non_finite_number_is_refused(client, number):
    body = f'{{"hasConsent": true, "descriptor": [{", ".join([number] * 128)}]}}'

    assert client.post("/auth/face", data=body, content_type="application/json").status_code == 400
