from dataclasses import replace
from functools import partial

import pytest

from crewpin.auth.models import LoginCode
from crewpin.users.models import UserStatus
from tests.support.concurrency import run_concurrently
from tests.support.database import load_all

PHONE = "+12125550123"
UNKNOWN_PHONE = "+12125550199"


@pytest.fixture
def user(create_user):
    return create_user(phone=PHONE)


@pytest.fixture
def send_code(agency, anonymous_client):
    return lambda phone=PHONE: anonymous_client.post("/auth/codes", json={"phone": phone})


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, phone=PHONE: anonymous_client.post("/auth/codes/verify", json={"phone": phone, "code": code})


@pytest.fixture
def receive_code(user, send_code, deliver_outbox):
    def receive():
        send_code()
        return deliver_outbox()[-1].text[:6]

    return receive


@pytest.fixture
def remove_sms_relay(app, dependencies, monkeypatch):
    monkeypatch.setitem(app.extensions, "crewpin.dependencies", replace(dependencies, sms_sender=None))


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_code_leads_to_the_face_step(receive_code, verify_code):
    assert verify_code(receive_code()).json["faceStep"] == "enrol"


@pytest.mark.parametrize("typed_phone", ["(212) 555-0123", "212.555.0123", "1 212 555 0123", "011 1 212 555 0123"])
def test_phone_can_be_typed_any_usual_way(user, send_code, deliver_outbox, typed_phone):
    send_code(typed_phone)

    assert [sms.to for sms in deliver_outbox()] == [PHONE]


def test_incomplete_phone_is_refused(send_code):
    assert send_code("555 01").json["code"] == "invalid_phone"


def test_code_works_once(receive_code, verify_code):
    code = receive_code()
    verify_code(code)

    assert verify_code(code).status_code == 401


def test_parallel_uses_of_one_code_sign_in_once(receive_code, create_client):
    body = {"phone": PHONE, "code": receive_code()}
    requests = [partial(create_client().post, "/auth/codes/verify", json=body) for _ in range(4)]

    assert sorted(response.status_code for response in run_concurrently(*requests)) == [200, 401, 401, 401]


def test_code_is_stored_hashed(receive_code):
    code = receive_code()

    assert load_all(LoginCode)[0].code_digest != code


@pytest.mark.parametrize(("elapsed_s", "expected_code"), [(299, None), (300, "code_expired")])
def test_code_is_valid_for_five_minutes(receive_code, verify_code, clock, elapsed_s, expected_code):
    code = receive_code()

    clock.advance(seconds=elapsed_s)

    assert verify_code(code).json.get("code") == expected_code


@pytest.mark.parametrize(("wrong_count", "expected_code"), [(4, None), (5, "code_attempts_exhausted")])
def test_code_allows_five_attempts(receive_code, verify_code, wrong_count, expected_code):
    code = receive_code()
    for _ in range(wrong_count):
        verify_code(build_wrong_code(code))

    assert verify_code(code).json.get("code") == expected_code


@pytest.mark.parametrize("phone", [PHONE, UNKNOWN_PHONE])
@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(59, 429), (60, 202)])
def test_resend_is_allowed_after_sixty_seconds(user, send_code, clock, phone, elapsed_s, expected_status):
    send_code(phone)

    clock.advance(seconds=elapsed_s)

    assert send_code(phone).status_code == expected_status


def test_resend_voids_the_previous_code(receive_code, verify_code, clock, monkeypatch):
    random_numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_numbers))
    first_code = receive_code()
    clock.advance(seconds=60)

    receive_code()

    assert verify_code(first_code).json["code"] == "invalid_code"


def test_resend_does_not_reset_the_account_failure_count(receive_code, verify_code, clock):
    for _ in range(2):
        wrong_code = build_wrong_code(receive_code())
        for _ in range(5):
            verify_code(wrong_code)
        clock.advance(seconds=60)

    assert verify_code(receive_code()).status_code == 429


def test_phone_gets_at_most_ten_codes_an_hour(user, send_code, clock):
    statuses = []
    for _ in range(11):
        statuses.append(send_code().status_code)
        clock.advance(seconds=60)

    assert statuses == [202] * 10 + [429]


def test_wrong_code_for_an_unknown_phone_is_answered_like_a_known_one(receive_code, send_code, verify_code):
    wrong_code = build_wrong_code(receive_code())
    send_code(UNKNOWN_PHONE)

    assert verify_code(wrong_code, UNKNOWN_PHONE).json == verify_code(wrong_code).json


@pytest.mark.parametrize(
    "values", [{"phone": UNKNOWN_PHONE}, {"is_face_exempt": True}, {"status": UserStatus.DEACTIVATED}]
)
def test_unknown_exempt_or_deactivated_user_gets_no_text(create_user, send_code, deliver_outbox, values):
    create_user(**{"phone": PHONE, **values})

    assert send_code().status_code == 202
    assert deliver_outbox() == []


def test_code_stops_working_when_the_user_becomes_exempt(user, receive_code, verify_code, admin_client):
    code = receive_code()

    admin_client.patch(f"/users/{user.id}", json={"isFaceExempt": True})

    assert verify_code(code).status_code == 401


def test_options_offer_phone_sign_in_with_an_sms_relay(agency, anonymous_client):
    assert anonymous_client.get("/auth/options").json == {"isPhoneSignInAvailable": True}


def test_options_withhold_phone_sign_in_without_an_sms_relay(agency, anonymous_client, remove_sms_relay):
    assert anonymous_client.get("/auth/options").json == {"isPhoneSignInAvailable": False}


def test_sending_a_code_without_an_sms_relay_says_so(send_code, remove_sms_relay):
    assert send_code().json["code"] == "phone_sign_in_unavailable"
