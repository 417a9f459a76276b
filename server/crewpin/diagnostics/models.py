from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Model


class ErrorReport(Model):
    __tablename__ = "error_reports"
    __table_args__ = (Index(None, "received_at", "id"),)

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    screen: Mapped[str]
    message: Mapped[str]
    stack: Mapped[str]
    app_version: Mapped[str]
    # On the device's clock.
    at: Mapped[datetime]
    received_at: Mapped[datetime]
