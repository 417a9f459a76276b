from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Base, JsonObject, Model

DEFAULT_PASS_MARK = 80


class TrainingStatus(StrEnum):
    ASSIGNED = "assigned"
    COMPLETED = "completed"


class TrainingModule(Model):
    __tablename__ = "training_modules"
    __table_args__ = (CheckConstraint("pass_mark BETWEEN 0 AND 100", name="pass_mark"), Index(None, "title", "id"))

    title: Mapped[str]
    content_url: Mapped[str]
    pass_mark: Mapped[int] = mapped_column(default=DEFAULT_PASS_MARK)
    # Each has text, options and correct_index.
    questions: Mapped[list[JsonObject]] = mapped_column(JSONB, default=list)
    # Incremented when the questions change, so that answers to earlier ones are not scored.
    version: Mapped[int] = mapped_column(default=1)


class TrainingAssignment(Model):
    __tablename__ = "training_assignments"
    __table_args__ = (
        UniqueConstraint("user_id", "module_id"),
        CheckConstraint("(status = 'completed') = (score IS NOT NULL)", name="score_when_completed"),
        Index(None, "module_id", "status", "due_date", "user_id"),
        Index(None, "status", "due_date", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    module_id: Mapped[UUID] = mapped_column(ForeignKey("training_modules.id", ondelete="CASCADE"))
    due_date: Mapped[date]
    status: Mapped[TrainingStatus] = mapped_column(default=TrainingStatus.ASSIGNED)
    score: Mapped[int | None]
    # The score of the latest attempt, passed or not.
    last_score: Mapped[int | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    completed_at: Mapped[datetime | None]


class RequiredModule(Base):
    __tablename__ = "required_modules"

    position_id: Mapped[UUID] = mapped_column(ForeignKey("positions.id", ondelete="CASCADE"), primary_key=True)
    module_id: Mapped[UUID] = mapped_column(ForeignKey("training_modules.id"), primary_key=True)
