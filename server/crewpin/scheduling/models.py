import datetime as dt
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Base, Model
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus

DEFAULT_RADIUS_M = 150
MAX_SHIFTS_PER_EVENT = 5000

SHIFT_OVERLAP_CONSTRAINT = "ex_shifts_user_id_period"
SINGLE_CLOCK_IN_CONSTRAINT = "uq_shifts_user_id_in_progress"


class Venue(Model):
    __tablename__ = "venues"
    __table_args__ = (CheckConstraint("radius_m > 0", name="positive_radius"), Index(None, "name", "id"))

    name: Mapped[str]
    address: Mapped[str] = mapped_column(default="")
    entry_instructions: Mapped[str] = mapped_column(default="")
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int] = mapped_column(default=DEFAULT_RADIUS_M)
    weak_gps: Mapped[bool] = mapped_column(default=False)
    time_zone: Mapped[str]


class Position(Model):
    __tablename__ = "positions"
    __table_args__ = (Index("uq_positions_name", func.lower(text("name")), unique=True),)

    name: Mapped[str]
    default_rate_cents: Mapped[int]
    # When false, only the position's members can work it.
    is_open_to_all: Mapped[bool] = mapped_column(default=True)


class PositionMember(Base):
    __tablename__ = "position_members"

    position_id: Mapped[UUID] = mapped_column(ForeignKey("positions.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class Event(Model):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint('"end" > start', name="end_after_start"),
        Index(None, "start", "id"),
        Index(None, "end"),
        Index(None, "org_id", "start", "id"),
        Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), index=True)
    name: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime]
    dress: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    cancelled_at: Mapped[datetime | None]
    search_text: Mapped[str] = mapped_column(Computed("fold_text(name)", persisted=True))


class EventManager(Base):
    __tablename__ = "event_managers"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class Shift(Model):
    """One slot for one person. A cancelled shift keeps its user_id, so that it stays on that person's schedule."""

    __tablename__ = "shifts"
    __table_args__ = (
        CheckConstraint('"end" > start', name="end_after_start"),
        CheckConstraint("rate_cents >= 0 AND break_min >= 0", name="rate_and_break_not_negative"),
        CheckConstraint("status = 'cancelled' OR (status = 'open') = (user_id IS NULL)", name="open_without_user"),
        # The range excludes its upper bound, so back-to-back shifts do not overlap.
        ExcludeConstraint(
            ("user_id", "="),
            (func.tstzrange(column("start"), column("end")), "&&"),
            where=text("user_id IS NOT NULL AND status <> 'cancelled'"),
            name=SHIFT_OVERLAP_CONSTRAINT,
        ),
        Index(SINGLE_CLOCK_IN_CONSTRAINT, "user_id", unique=True, postgresql_where=text("status = 'in_progress'")),
        Index(None, "event_id", "user_id"),
        Index("ix_shifts_open", "event_id", "end", postgresql_where=text("status = 'open'")),
        Index(None, "user_id", "start", "id"),
        Index(None, "user_id", "end"),
        Index(None, "status", "end"),
        Index(None, "work_date"),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    position_id: Mapped[UUID | None] = mapped_column(ForeignKey("positions.id", ondelete="SET NULL"))
    role: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime]
    # The venue-local date of start.
    work_date: Mapped[date]
    status: Mapped[ShiftStatus]
    rate_cents: Mapped[int]
    rate_set_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    break_min: Mapped[int] = mapped_column(default=0)
    claimable: Mapped[bool] = mapped_column(default=False)

    # The remaining columns describe the current assignee, and are reset when the shift is reopened.
    confirmed_at: Mapped[datetime | None]
    on_the_way_at: Mapped[datetime | None]
    no_show_at: Mapped[datetime | None]
    # When a copy of the shift was given to a replacement for the no-show.
    replaced_at: Mapped[datetime | None]
    is_tracking_unavailable: Mapped[bool] = mapped_column(default=False)
    tracking_stopped_at: Mapped[datetime | None]
    # Copies from the clock events that apply, so that lists and the tracking window need no join.
    clock_in_at: Mapped[datetime | None]
    clock_in_status: Mapped[ClockEventStatus | None]
    clock_out_at: Mapped[datetime | None]


class FormerAssignee(Base):
    """Someone who was taken off a shift. Their queued clock events are still stored, and they can still be paid."""

    __tablename__ = "former_assignees"

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)


class UnavailableDate(Base):
    __tablename__ = "unavailable_dates"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True, index=True)
