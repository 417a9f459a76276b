from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Model


class ReviewStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class Certification(Model):
    __tablename__ = "certifications"
    __table_args__ = (
        CheckConstraint("issued_at <= expires_at", name="issued_before_expiry"),
        Index(None, "user_id", "folded_name"),
        Index(None, "expires_at", "id"),
        Index(None, "review_status", "expires_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    # A requirement matches by name, ignoring case and accents.
    folded_name: Mapped[str] = mapped_column(Computed("fold_text(name)", persisted=True))
    file_id: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id"), index=True)
    issued_at: Mapped[date | None]
    expires_at: Mapped[date]
    version: Mapped[int] = mapped_column(default=1)

    review_status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.PENDING)
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime | None]
    reject_reason: Mapped[str | None]


class Document(Model):
    __tablename__ = "documents"
    __table_args__ = (Index(None, "user_id"), Index(None, "uploaded_at", "id"), Index(None, "expires_at"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[str]
    file_id: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id"), index=True)
    expires_at: Mapped[date | None]
    uploaded_at: Mapped[datetime]


class RequiredCertification(Model):
    __tablename__ = "required_certifications"
    __table_args__ = (Index(None, "position_id", "folded_name", unique=True),)

    position_id: Mapped[UUID] = mapped_column(ForeignKey("positions.id", ondelete="CASCADE"))
    name: Mapped[str]
    folded_name: Mapped[str] = mapped_column(Computed("fold_text(name)", persisted=True))
