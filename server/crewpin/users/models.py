from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewpin.core.database import Base, Model


class OrganizationType(StrEnum):
    AGENCY = "agency"
    CLIENT = "client"


class UserStatus(StrEnum):
    ACTIVE = "active"
    DEACTIVATED = "deactivated"
    DELETION_REQUESTED = "deletion_requested"


class FaceState(StrEnum):
    NOT_ENROLLED = "not_enrolled"
    ENROLLED = "enrolled"
    EXEMPT = "exempt"


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Organization(Model):
    __tablename__ = "organizations"
    __table_args__ = (
        Index("uq_organizations_name", func.lower(text("name")), unique=True),
        Index("uq_organizations_single_agency", "type", unique=True, postgresql_where=text("type = 'agency'")),
    )

    name: Mapped[str]
    type: Mapped[OrganizationType]


class AgencySettings(Base):
    """One row, which belongs to the organization of type agency."""

    __tablename__ = "agency_settings"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    time_zone: Mapped[str]
    currency: Mapped[str]
    phone_region: Mapped[str]

    organization: Mapped[Organization] = relationship(lazy="raise")

    @property
    def name(self) -> str:
        return self.organization.name


class Role(Model):
    __tablename__ = "roles"
    __table_args__ = (Index("uq_roles_name", func.lower(text("name")), unique=True),)

    name: Mapped[str]
    permissions: Mapped[list[str]] = mapped_column(ARRAY(Text))


class User(Model):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(email IS NULL) = (deleted_at IS NOT NULL)", name="email_until_deleted"),
        CheckConstraint("deleted_at IS NULL OR status = 'deactivated'", name="deleted_is_deactivated"),
        Index(None, "sort_name", "id"),
        Index(None, "role_id", "sort_name", "id"),
        Index(None, "org_id", "sort_name", "id"),
        Index("ix_users_deactivated", "id", postgresql_where=text("status = 'deactivated'")),
        Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    role_id: Mapped[UUID] = mapped_column(ForeignKey("roles.id"))
    name: Mapped[str]
    # Lower case.
    email: Mapped[str | None] = mapped_column(unique=True)
    # E.164.
    phone: Mapped[str | None] = mapped_column(unique=True)
    payroll_id: Mapped[str | None]
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    password_hash: Mapped[str | None]

    encrypted_face_descriptor: Mapped[bytes | None]
    face_model_version: Mapped[str | None]
    face_enrolled_at: Mapped[datetime | None]
    is_face_exempt: Mapped[bool] = mapped_column(default=False)

    created_at: Mapped[datetime]
    invited_at: Mapped[datetime | None]
    last_sign_in_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    # fold_text is a SQL function, created by the first migration, that removes case and accents.
    sort_name: Mapped[str] = mapped_column(Computed("fold_text(name)", persisted=True))
    search_text: Mapped[str] = mapped_column(
        Computed(
            "fold_text(name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '') || ' ' "
            "|| coalesce(payroll_id, ''))",
            persisted=True,
        )
    )

    organization: Mapped[Organization] = relationship(lazy="raise")
    role: Mapped[Role] = relationship(lazy="raise")


class UserSession(Model):
    """One sign-in on one device. The id is the jti of the session's token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    is_face_step_pending: Mapped[bool]
    face_mismatch_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[PushPlatform | None]
