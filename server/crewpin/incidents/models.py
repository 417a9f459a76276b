from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Base, Model


class IncidentSeverity(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class IncidentStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class Incident(Model):
    __tablename__ = "incidents"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "status", "created_at", "id"))

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), index=True)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    subject_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    severity: Mapped[IncidentSeverity]
    description: Mapped[str]
    created_at: Mapped[datetime]

    status: Mapped[IncidentStatus] = mapped_column(default=IncidentStatus.OPEN)
    resolution: Mapped[str | None]
    resolved_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    resolved_at: Mapped[datetime | None]


class IncidentPhoto(Base):
    __tablename__ = "incident_photos"

    incident_id: Mapped[UUID] = mapped_column(ForeignKey("incidents.id"), primary_key=True)
    photo_index: Mapped[int] = mapped_column(primary_key=True)
    # Deleting the reporter's account deletes their files and leaves the report.
    file_id: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id", ondelete="CASCADE"), index=True)
