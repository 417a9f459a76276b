"""The two steps of signing in: a password or a code, then the face."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from crewpin.auth.errors import (
    ConsentRequiredError,
    FaceAttemptsExhaustedError,
    FaceMismatchError,
    FaceStepCompleteError,
    InvalidCredentialsError,
)
from crewpin.auth.face import record_face_attempt, store_face, verify_face
from crewpin.auth.mails import build_face_enrolled_mail
from crewpin.auth.passwords import verify_user_password
from crewpin.auth.throttling import Attempt
from crewpin.auth.tokens import encode_session_token
from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.database import db
from crewpin.users.agency import get_agency_settings
from crewpin.users.mail import send_account_mail
from crewpin.users.models import User, UserSession, UserStatus
from crewpin.users.queries import find_user, lock_user
from crewpin.users.sessions import DeactivatedError, authenticate_session, create_session, revoke_session


class FaceStep(StrEnum):
    ENROL = "enrol"
    VERIFY = "verify"
    NONE = "none"


@dataclass(frozen=True)
class SignIn:
    token: str
    face_step: FaceStep


def sign_in_with_password(email: str, password: str, *, client_address: str, now: datetime) -> SignIn:
    user = find_user(User.email == email)
    attempt = Attempt(account=user.id if user else email, client_address=client_address, now=now)
    is_correct = verify_user_password(user, password, attempt)
    if user is None or not is_correct:
        raise InvalidCredentialsError(f"user_id={user.id if user else None}")
    return start_sign_in(user, now=now)


def start_sign_in(user: User, *, now: datetime) -> SignIn:
    """Start a session for a locked user whose password or code was correct."""
    if user.status is UserStatus.DEACTIVATED:
        raise DeactivatedError(f"user_id={user.id}")
    if user.is_face_exempt:
        return SignIn(_finish_sign_in(user, now=now), FaceStep.NONE)
    session = create_session(user.id, is_face_step_pending=True, now=now)
    return SignIn(encode_session_token(session), FaceStep.VERIFY if user.face_enrolled_at else FaceStep.ENROL)


def complete_face_step(
    user_id: UUID,
    *,
    session_id: UUID,
    descriptor: Sequence[float],
    has_consent: bool,
    client_address: str,
    now: datetime,
) -> str:
    """Enrol or verify the face, and replace the face-step session with a full one. Return its token."""
    attempt = Attempt(account=user_id, client_address=client_address, now=now)
    attempt.lock_and_check_limits()
    user = lock_user(user_id)
    # A parallel request may have ended the session while this one waited for the locks.
    authenticate_session(session_id, now=now, allow_face_step=True)
    if not db.session.get_one(UserSession, session_id).is_face_step_pending:
        raise FaceStepCompleteError(f"session_id={session_id}")

    if user.face_enrolled_at is None:
        _enrol_face(user, descriptor, has_consent=has_consent, now=now)
    elif not verify_face(user_id, descriptor):
        attempt.record_failure()
        raise _build_mismatch_error(record_face_attempt(session_id, is_match=False, now=now), user_id=user_id)
    revoke_session(session_id, now=now)
    return _finish_sign_in(user, now=now)


def _enrol_face(user: User, descriptor: Sequence[float], *, has_consent: bool, now: datetime) -> None:
    if not has_consent:
        raise ConsentRequiredError(f"user_id={user.id}")
    store_face(user, descriptor, now=now)
    record_audit_entry(AuditAction.FACE_ENROLLED, actor_id=user.id, subject_id=user.id, subject_name=user.name, now=now)
    agency_name = get_agency_settings().name
    send_account_mail(user, build_face_enrolled_mail(agency_name), agency_name=agency_name)


def _build_mismatch_error(remaining_count: int, *, user_id: UUID) -> FaceMismatchError | FaceAttemptsExhaustedError:
    if remaining_count == 0:
        return FaceAttemptsExhaustedError(f"user_id={user_id}")
    remaining_text = "1 try" if remaining_count == 1 else f"{remaining_count} tries"
    return FaceMismatchError(f"user_id={user_id}", message=f"That doesn't look like you. {remaining_text} left.")


def _finish_sign_in(user: User, *, now: datetime) -> str:
    user.last_sign_in_at = now
    return encode_session_token(create_session(user.id, is_face_step_pending=False, now=now))
