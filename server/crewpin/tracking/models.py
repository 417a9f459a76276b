from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Base
from crewpin.tracking.rules import TravelPhase


class TravelPoint(Base):
    """The primary key makes a repeated upload store nothing."""

    __tablename__ = "travel_points"

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    phase: Mapped[TravelPhase]


class LatestLocation(Base):
    """A copy of each shift's newest point, so that the map and the roster never read travel_points."""

    __tablename__ = "latest_locations"
    __table_args__ = (Index(None, "user_id", "shift_id"),)

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # Never later than the upload, so that a phone whose clock is fast cannot keep its marker fresh.
    at: Mapped[datetime]
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
