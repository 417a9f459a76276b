"""Mail, SMS and pushes, stored in the transaction that causes them until the job process sends them.

Retry and expiry times are on the database's clock, which all processes share.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Identity, Index, delete, func, insert, select
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.bulk import unpack_json_rows
from crewpin.core.database import Base, JsonObject, db

OUTBOX_CHANNEL = "outbox"


class DeliveryChannel(StrEnum):
    MAIL = "mail"
    SMS = "sms"
    PUSH = "push"


class OutboxMessage(Base):
    __tablename__ = "outbox_messages"
    __table_args__ = (Index("ix_outbox_messages_due", "channel", "next_attempt_at", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    channel: Mapped[DeliveryChannel]
    # The keyword arguments of the channel's sender.
    content: Mapped[JsonObject]
    # Set for a push, so that ending the session discards the pushes that still wait for it.
    session_id: Mapped[UUID | None] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


_new_rows = unpack_json_rows(OutboxMessage.channel, OutboxMessage.content, OutboxMessage.session_id)
_INSERT_ROWS = insert(OutboxMessage).from_select(_new_rows.c.keys(), select(_new_rows))


@dataclass(frozen=True, kw_only=True)
class Push:
    session_id: UUID
    token: str
    platform: str
    title: str
    body: str
    data: Mapping[str, str]


def enqueue_mail(*, to: str, subject: str, text: str, html: str) -> None:
    content = {"to": to, "subject": subject, "text": text, "html": html}
    _enqueue_rows(DeliveryChannel.MAIL, [{"content": content}])


def enqueue_sms(*, to: str, text: str) -> None:
    _enqueue_rows(DeliveryChannel.SMS, [{"content": {"to": to, "text": text}}])


def enqueue_pushes(pushes: Sequence[Push]) -> None:
    rows = [
        {
            "session_id": push.session_id,
            "content": {
                "token": push.token,
                "platform": push.platform,
                "title": push.title,
                "body": push.body,
                "data": push.data,
            },
        }
        for push in pushes
    ]
    if rows:
        _enqueue_rows(DeliveryChannel.PUSH, rows)


def discard_pushes(session_ids: Sequence[UUID]) -> None:
    _discard_messages(OutboxMessage.session_id.in_(session_ids))


def discard_mail_and_sms(recipients: Sequence[str]) -> None:
    """recipients holds email addresses and phone numbers."""
    _discard_messages(OutboxMessage.content["to"].astext.in_(recipients))


def _discard_messages(condition: ColumnElement[bool]) -> None:
    """Delete unsent messages, without waiting for one that is being sent."""
    unsent_ids = select(OutboxMessage.id).where(condition)
    db.session.execute(delete(OutboxMessage).where(OutboxMessage.id.in_(unsent_ids.with_for_update(skip_locked=True))))


def _enqueue_rows(channel: DeliveryChannel, rows: Sequence[Mapping[str, object]]) -> None:
    db.session.connection().execute(_INSERT_ROWS, {"rows": [{"channel": channel, **row} for row in rows]})
    db.session.execute(select(func.pg_notify(OUTBOX_CHANNEL, channel.value)))
