"""Single-use tickets for /ws. The URL reaches proxy logs, so it must not hold the session token."""

import hashlib
import secrets
from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, delete, select
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.bulk import match_any_id
from crewpin.core.database import Base, db
from crewpin.core.errors import UnauthorizedError
from crewpin.sockets.connection import SocketIdentity
from crewpin.users.models import User, UserSession
from crewpin.users.queries import IS_ACTIVE_USER

TICKET_LIFETIME = timedelta(seconds=30)


class SocketTicket(Base):
    __tablename__ = "socket_tickets"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id", ondelete="CASCADE"))
    user_id: Mapped[UUID]
    expires_at: Mapped[datetime]


class InvalidSocketTicketError(UnauthorizedError):
    code = "invalid_socket_ticket"
    message = "The connection ticket has expired or was already used."


def issue_ticket(identity: SocketIdentity, *, now: datetime) -> str:
    token = secrets.token_urlsafe()
    db.session.add(
        SocketTicket(
            token_hash=_hash_token(token),
            session_id=identity.session_id,
            user_id=identity.user_id,
            expires_at=now + TICKET_LIFETIME,
        )
    )
    return token


def redeem_ticket(token: str, *, now: datetime) -> SocketIdentity:
    ticket = db.session.execute(
        delete(SocketTicket)
        .where(SocketTicket.token_hash == _hash_token(token), SocketTicket.expires_at > now)
        .returning(SocketTicket.user_id, SocketTicket.session_id)
    ).first()
    if ticket is None:
        raise InvalidSocketTicketError("token matches no live ticket")
    return SocketIdentity(user_id=ticket.user_id, session_id=ticket.session_id)


def purge_socket_tickets(now: datetime) -> None:
    db.session.execute(delete(SocketTicket).where(SocketTicket.expires_at <= now))


def filter_live_session_ids(session_ids: Iterable[UUID], *, now: datetime) -> set[UUID]:
    query = (
        select(UserSession.id)
        .join(User)
        .where(match_any_id(UserSession.id, session_ids), IS_ACTIVE_USER)
        .where(UserSession.revoked_at.is_(None), UserSession.expires_at > now)
    )
    return set(db.session.scalars(query))


def _hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()
