from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Base, JsonObject, Model
from crewpin.notifications.kinds import NotificationGroup, NotificationKind


class Notification(Model):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "key"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    data: Mapped[JsonObject]
    # A user has at most one notification per key.
    key: Mapped[str | None]
    # Until then, a notice with the same key updates this unread row without alerting the user.
    realert_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]


class MutedGroup(Base):
    """A group that the user has switched off. Its notifications reach the inbox, without a push or a toast."""

    __tablename__ = "muted_notification_groups"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    group: Mapped[NotificationGroup] = mapped_column(primary_key=True)
