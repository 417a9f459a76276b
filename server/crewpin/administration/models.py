from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Model


class DeletionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"


class DeletionRequest(Model):
    """A withdrawn request is deleted, so a user has at most one."""

    __tablename__ = "deletion_requests"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.PENDING)
    requested_at: Mapped[datetime]
    due_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
