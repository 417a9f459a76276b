from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.attendance.enums import ClockEventConflict, ClockEventType, RejectReason
from crewpin.core.database import Model
from crewpin.scheduling.enums import ClockEventStatus


class ClockEvent(Model):
    """One attempt to clock in or out. The app generates the id. Its time and position never change."""

    __tablename__ = "clock_events"
    __table_args__ = (
        Index("ix_clock_events_pending", "at", "id", postgresql_where=text("status = 'pending_confirmation'")),
        Index("ix_clock_events_conflicting", "shift_id", "user_id", postgresql_where=text("conflict IS NOT NULL")),
    )

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[ClockEventType]
    at: Mapped[datetime]
    received_at: Mapped[datetime]
    offline: Mapped[bool]
    # The device clock minus the server clock. Set only with the clock_skew flag.
    clock_skew_s: Mapped[int | None]

    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    distance_m: Mapped[float | None]
    face_match: Mapped[bool | None]

    status: Mapped[ClockEventStatus]
    reject_reason: Mapped[RejectReason | None]
    # Values of ClockEventFlag.
    flags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # An event with a conflict has changed neither its shift nor a timesheet.
    conflict: Mapped[ClockEventConflict | None]
    # Why the worker asked for a review, or why a manager recorded the time.
    reason: Mapped[str | None]
    recorded_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    confirmed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    rejected_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime | None]
    review_note: Mapped[str | None]
