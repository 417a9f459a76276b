"""Single-use links to the set-password page, and the mail that carries them."""

import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from crewpin.auth.errors import InvalidLinkError
from crewpin.auth.mails import build_invitation_mail, build_requested_reset_mail
from crewpin.auth.models import PasswordLink
from crewpin.auth.throttling import ADDRESS_MESSAGE_LIMIT
from crewpin.core.database import db
from crewpin.core.dependencies import get_config
from crewpin.core.digests import compute_digest
from crewpin.core.rate_limits import RateLimit
from crewpin.users.agency import get_agency_settings
from crewpin.users.mail import send_account_mail
from crewpin.users.models import User
from crewpin.users.queries import IS_ACTIVE_USER, find_user

INVITATION_LIFETIME = timedelta(days=7)
RESET_LIFETIME = timedelta(hours=1)
RESET_MAIL_LIMIT = RateLimit("reset_mails", max_hit_count=5, window=timedelta(hours=1))


def create_password_link(user_id: UUID, *, lifetime: timedelta, now: datetime) -> str:
    token = secrets.token_urlsafe(32)
    db.session.add(PasswordLink(token_digest=_digest_token(token), user_id=user_id, expires_at=now + lifetime))
    return f"{get_config().public_url}/auth/password?token={token}"


def get_link_user(token: str, *, now: datetime) -> User:
    user = db.session.scalar(
        select(User)
        .join(PasswordLink)
        .where(PasswordLink.token_digest == _digest_token(token), PasswordLink.expires_at > now, IS_ACTIVE_USER)
    )
    if user is None:
        raise InvalidLinkError("token is unknown, used or expired")
    return user


def delete_password_links(*user_ids: UUID) -> None:
    db.session.execute(delete(PasswordLink).where(PasswordLink.user_id.in_(user_ids)))


def send_invitations(users: Sequence[User], *, now: datetime) -> None:
    """Mail each user a new link, which replaces their earlier ones."""
    agency_name = get_agency_settings().name
    delete_password_links(*(user.id for user in users))
    with db.session.no_autoflush:
        for user in users:
            link = create_password_link(user.id, lifetime=INVITATION_LIFETIME, now=now)
            send_account_mail(user, build_invitation_mail(agency_name, link=link), agency_name=agency_name)
            user.invited_at = now


def request_password_reset(email: str, *, client_address: str, now: datetime) -> None:
    """Mail a reset link if email is an active user's. The caller cannot tell whether it is."""
    ADDRESS_MESSAGE_LIMIT.consume_allowance(client_address, now=now)
    RESET_MAIL_LIMIT.lock_key(email)
    if RESET_MAIL_LIMIT.get_retry_delay(email, now=now) is not None:
        return
    RESET_MAIL_LIMIT.record_hit(email, now=now)
    user = find_user(User.email == email, IS_ACTIVE_USER)
    if user is not None:
        link = create_password_link(user.id, lifetime=RESET_LIFETIME, now=now)
        send_account_mail(user, build_requested_reset_mail(link=link), agency_name=get_agency_settings().name)


def _digest_token(token: str) -> str:
    return compute_digest(token, purpose="password_link")
