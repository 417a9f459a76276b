from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Model
from crewpin.files.content import ContentType


class StoredFile(Model):
    """An upload. Its bytes are stored under its id, which the API calls fileRef."""

    __tablename__ = "stored_files"
    __table_args__ = (
        CheckConstraint("reference_count >= 0", name="reference_count_not_negative"),
        Index("ix_stored_files_unreferenced", "created_at", postgresql_where=text("reference_count = 0")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    content_type: Mapped[ContentType]
    size_bytes: Mapped[int]
    created_at: Mapped[datetime]
    reference_count: Mapped[int] = mapped_column(default=0)
    # The row outlives the request that deletes the file, so that an interrupted removal of its bytes is repeated.
    is_deleted: Mapped[bool] = mapped_column(default=False)
