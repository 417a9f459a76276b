from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Base, Model


class ThreadType(StrEnum):
    DIRECT = "direct"
    EVENT = "event"


class Thread(Model):
    """A pair of users, or an event's team. A team thread has its event's id, and no row until its first message."""

    __tablename__ = "threads"
    __table_args__ = (
        UniqueConstraint("first_user_id", "second_user_id"),
        CheckConstraint("first_user_id < second_user_id", name="ordered_pair"),
        CheckConstraint("num_nonnulls(event_id, first_user_id) = 1", name="event_or_pair"),
        CheckConstraint("event_id = id", name="team_thread_has_event_id"),
    )

    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id"))
    first_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    second_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class Message(Model):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("thread_id", "sequence"),)

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    # 1, 2, 3 within the thread. It is assigned under the thread's row lock, so it is also the commit order.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    text: Mapped[str]
    sent_at: Mapped[datetime]
    offline: Mapped[bool]


class ReadMarker(Base):
    """The user has read the thread's messages up to and including sequence."""

    __tablename__ = "read_markers"

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    sequence: Mapped[int]
