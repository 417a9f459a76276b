"""The dates on which a worker cannot work."""

from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from crewpin.core.database import db
from crewpin.core.realtime import publish_data_changed
from crewpin.scheduling.changes import publish_event_change
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.local_time import compute_work_date
from crewpin.scheduling.models import Shift, UnavailableDate
from crewpin.users.agency import get_agency_settings


def list_unavailable_dates(user_id: UUID, *, now: datetime) -> list[date]:
    query = select(UnavailableDate.date).where(
        UnavailableDate.user_id == user_id, UnavailableDate.date >= _get_agency_date(now)
    )
    return list(db.session.scalars(query.order_by(UnavailableDate.date)))


def replace_unavailable_dates(user_id: UUID, dates: Collection[date], *, now: datetime) -> None:
    """Replace the dates from today on. Past ones are ignored, since a list loaded yesterday still holds them."""
    today = _get_agency_date(now)
    db.session.execute(delete(UnavailableDate).where(UnavailableDate.user_id == user_id, UnavailableDate.date >= today))
    rows = [{"user_id": user_id, "date": day} for day in set(dates) if day >= today]
    if rows:
        db.session.execute(insert(UnavailableDate).on_conflict_do_nothing(), rows)

    publish_data_changed([user_id], tags=["Availability", "Shifts"])
    # A shift on an unavailable date stays booked, and shows as a gap in its event's readiness.
    booked_event_ids = select(Shift.event_id).where(
        Shift.user_id == user_id, Shift.status == ShiftStatus.ASSIGNED, Shift.work_date >= today
    )
    for event_id in db.session.scalars(booked_event_ids.distinct()):
        publish_event_change(event_id)


def erase_unavailable_dates(user_id: UUID) -> None:
    db.session.execute(delete(UnavailableDate).where(UnavailableDate.user_id == user_id))


def _get_agency_date(now: datetime) -> date:
    return compute_work_date(now, get_agency_settings().time_zone)
