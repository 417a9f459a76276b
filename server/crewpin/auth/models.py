from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Base


class LoginCode(Base):
    """The latest code for a phone number. An unknown number gets a row too, so that it is answered alike."""

    __tablename__ = "login_codes"

    phone_digest: Mapped[str] = mapped_column(primary_key=True)
    # Null when no code was sent, and once the code has been used.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    code_digest: Mapped[str]
    failed_attempt_count: Mapped[int]
    sent_at: Mapped[datetime]


class PasswordLink(Base):
    """An unused invitation or reset link."""

    __tablename__ = "password_links"

    token_digest: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
