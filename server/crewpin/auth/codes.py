"""Sign-in with a one-time code sent by SMS."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert

from crewpin.auth.errors import (
    CodeAttemptsExhaustedError,
    CodeExpiredError,
    InvalidCodeError,
    PhoneSignInUnavailableError,
    ResendTooSoonError,
)
from crewpin.auth.models import LoginCode
from crewpin.auth.sign_in import SignIn, start_sign_in
from crewpin.auth.throttling import ADDRESS_MESSAGE_LIMIT, Attempt
from crewpin.core.database import db
from crewpin.core.dependencies import get_dependencies
from crewpin.core.digests import compute_digest
from crewpin.core.outbox import enqueue_sms
from crewpin.core.rate_limits import RateLimit
from crewpin.users.agency import find_agency_settings, get_agency_settings
from crewpin.users.contacts import normalize_phone
from crewpin.users.models import User
from crewpin.users.queries import IS_ACTIVE_USER, find_user, lock_user

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=5)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPTS_PER_CODE = 5
PHONE_CODE_LIMIT = RateLimit("phone_codes", max_hit_count=10, window=timedelta(hours=1))


def is_phone_sign_in_available() -> bool:
    return get_dependencies().sms_sender is not None and find_agency_settings() is not None


def send_code(typed_phone: str, *, client_address: str, now: datetime) -> None:
    """Text a code if the number may sign in with one. The caller cannot tell whether it may."""
    phone = _parse_phone(typed_phone)
    ADDRESS_MESSAGE_LIMIT.consume_allowance(client_address, now=now)
    PHONE_CODE_LIMIT.consume_allowance(phone, now=now)
    # Someone who is exempt from the face check has no second factor, so they sign in by password only.
    user = find_user(User.phone == phone, IS_ACTIVE_USER, ~User.is_face_exempt)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    values = {
        "user_id": user.id if user else None,
        "code_digest": _digest_code(phone, code),
        "failed_attempt_count": 0,
        "sent_at": now,
    }
    stored_phone_digest = db.session.scalar(
        insert(LoginCode)
        .values(phone_digest=_digest_phone(phone), **values)
        .on_conflict_do_update(
            index_elements=[LoginCode.phone_digest], set_=values, where=LoginCode.sent_at <= now - RESEND_INTERVAL
        )
        .returning(LoginCode.phone_digest)
    )
    if stored_phone_digest is None:
        raise ResendTooSoonError("the previous code is newer than RESEND_INTERVAL")
    if user is not None:
        enqueue_sms(to=phone, text=f"{code} is your Crewpin code. It works for 5 minutes. Don't share it with anyone.")


def sign_in_with_code(typed_phone: str, code: str, *, client_address: str, now: datetime) -> SignIn:
    phone = _parse_phone(typed_phone)
    user = find_user(User.phone == phone)
    attempt = Attempt(account=user.id if user else phone, client_address=client_address, now=now)
    attempt.lock_and_check_limits()
    if user is not None:
        lock_user(user.id)

    login_code = db.session.get(LoginCode, _digest_phone(phone), with_for_update=True)
    if login_code is None or now >= login_code.sent_at + CODE_LIFETIME:
        raise CodeExpiredError("no code is newer than CODE_LIFETIME")
    if login_code.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise CodeAttemptsExhaustedError(f"user_id={login_code.user_id}")
    is_correct = hmac.compare_digest(login_code.code_digest, _digest_code(phone, code))
    if not is_correct or user is None or user.id != login_code.user_id or user.is_face_exempt:
        login_code.failed_attempt_count += 1
        attempt.record_failure()
        raise InvalidCodeError(f"user_id={login_code.user_id}")

    login_code.user_id = None
    return start_sign_in(user, now=now)


def _parse_phone(typed_phone: str) -> str:
    if not is_phone_sign_in_available():
        raise PhoneSignInUnavailableError("SMS_RELAY_URL is not set, or the agency does not exist")
    return normalize_phone(typed_phone, region=get_agency_settings().phone_region)


def _digest_phone(phone: str) -> str:
    return compute_digest(phone, purpose="login_phone")


def _digest_code(phone: str, code: str) -> str:
    return compute_digest(f"{phone}:{code}", purpose="login_code")
