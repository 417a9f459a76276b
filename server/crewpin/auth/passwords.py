"""Password rules, hashing and verification."""

import secrets
from datetime import datetime
from functools import cache
from uuid import UUID

from werkzeug.security import check_password_hash, generate_password_hash

from crewpin.auth.errors import WeakPasswordError, WrongPasswordError
from crewpin.auth.password_links import delete_password_links, get_link_user
from crewpin.auth.throttling import ACCOUNT_FAILURE_LIMIT, Attempt
from crewpin.core.database import db
from crewpin.core.thread_pool import run_in_thread_pool
from crewpin.users.models import User
from crewpin.users.queries import lock_user
from crewpin.users.sessions import revoke_user_sessions

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128
# A zxcvbn score of 2 means at least a million guesses.
MIN_STRENGTH_SCORE = 2
# zxcvbn's running time grows faster than the length of its input.
MAX_SCORED_LENGTH = 64


def set_password_by_link(token: str, password: str, *, now: datetime) -> User:
    user_id = get_link_user(token, now=now).id
    password_hash = _hash_new_password(password)
    user = lock_user(user_id)
    # A parallel request may have used the link while this one was hashing.
    get_link_user(token, now=now)
    replace_password_hash(user, password_hash, now=now)
    ACCOUNT_FAILURE_LIMIT.clear_hits(str(user.id))
    return user


def change_password(
    user_id: UUID, *, current_password: str, password: str, session_id: UUID, client_address: str, now: datetime
) -> None:
    """Change the password, and end the user's sessions other than session_id."""
    user = db.session.get_one(User, user_id)
    password_hash = _hash_new_password(password)
    attempt = Attempt(account=user_id, client_address=client_address, now=now)
    if not verify_user_password(user, current_password, attempt):
        raise WrongPasswordError(f"user_id={user_id}")
    replace_password_hash(user, password_hash, now=now, except_session_id=session_id)


def replace_password_hash(
    user: User, password_hash: str | None, *, now: datetime, except_session_id: UUID | None = None
) -> None:
    user.password_hash = password_hash
    delete_password_links(user.id)
    revoke_user_sessions(user.id, now=now, except_session_id=except_session_id)


def verify_user_password(user: User | None, password: str, attempt: Attempt) -> bool:
    """Check the password within the attempt limits, and lock the user. Call it before the request writes anything."""
    password_hash = user.password_hash if user else None
    attempt.check_limits()
    _release_connection()
    is_hash_match = run_in_thread_pool(_check_password, password_hash, password)

    attempt.lock_and_check_limits()
    # The password may have been reset during hashing.
    is_correct = is_hash_match and user is not None and lock_user(user.id).password_hash == password_hash
    if not is_correct:
        attempt.record_failure()
    return is_correct


def _hash_new_password(password: str) -> str:
    # Imported on first use: its word lists take 13 MB in each process.
    from zxcvbn import zxcvbn  # noqa: PLC0415

    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise WeakPasswordError(
            "length out of range", message=f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
        )
    _release_connection()
    if run_in_thread_pool(zxcvbn, password[:MAX_SCORED_LENGTH])["score"] < MIN_STRENGTH_SCORE:
        raise WeakPasswordError("score below MIN_STRENGTH_SCORE")
    return run_in_thread_pool(generate_password_hash, password)


def _release_connection() -> None:
    """End the read-only transaction, so that a crowd signing in does not exhaust the pool while it waits for scrypt."""
    db.session.commit()


def _check_password(password_hash: str | None, password: str) -> bool:
    # An account without a password is checked against a random one, so that its answer takes as long.
    return check_password_hash(password_hash or _get_random_password_hash(), password)


@cache
def _get_random_password_hash() -> str:
    return generate_password_hash(secrets.token_urlsafe())
