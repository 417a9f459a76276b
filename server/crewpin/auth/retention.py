"""Removes sign-in records that can no longer be used."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete

from crewpin.auth.codes import CODE_LIFETIME
from crewpin.auth.models import LoginCode, PasswordLink
from crewpin.core.database import db
from crewpin.users.models import UserSession


def delete_expired_credentials(now: datetime) -> None:
    db.session.execute(delete(LoginCode).where(LoginCode.sent_at <= now - CODE_LIFETIME))
    db.session.execute(delete(PasswordLink).where(PasswordLink.expires_at <= now))
    # A revoked session stays until it expires, so that its phone can still be told of a deactivation.
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= now))


def erase_login_codes(user_id: UUID) -> None:
    db.session.execute(delete(LoginCode).where(LoginCode.user_id == user_id))
