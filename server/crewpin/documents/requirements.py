"""The certifications that a position requires, and whether they last until the end of a shift."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, cast, delete, exists, func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from crewpin.core.database import db
from crewpin.core.pagination import AnySelect
from crewpin.documents.certifications import SELECT_CERTIFICATIONS
from crewpin.documents.models import Certification, RequiredCertification, ReviewStatus
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Event, Shift, Venue
from crewpin.users.models import AgencySettings

BOOKED_STATUSES = (ShiftStatus.ASSIGNED, ShiftStatus.IN_PROGRESS)
IS_BOOKED = Shift.status.in_(BOOKED_STATUSES)


def list_required_names(position_id: UUID | None = None) -> list[str]:
    """List the names that the position requires or, without position_id, that any position does."""
    query = select(func.min(RequiredCertification.name)).group_by(RequiredCertification.folded_name)
    if position_id:
        query = query.where(RequiredCertification.position_id == position_id)
    return list(db.session.scalars(query.order_by(RequiredCertification.folded_name)))


def set_required_names(position_id: UUID, names: Iterable[str]) -> None:
    db.session.execute(delete(RequiredCertification).where(RequiredCertification.position_id == position_id))
    for name in names:
        db.session.execute(
            insert(RequiredCertification).values(position_id=position_id, name=name).on_conflict_do_nothing()
        )


def build_lacks_certification(
    *,
    user_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None],
    position_id: SQLColumnExpression[UUID | None],
    shift_end: SQLColumnExpression[datetime],
) -> ColumnElement[bool]:
    """True if the position requires a certification that the user does not hold, verified, until shift_end."""
    holds_certification = exists().where(
        Certification.user_id == user_id,
        Certification.folded_name == RequiredCertification.folded_name,
        Certification.review_status == ReviewStatus.VERIFIED,
        Certification.expires_at >= _build_last_day(shift_end),
    )
    return (
        exists()
        .where(RequiredCertification.position_id == position_id, ~holds_certification.correlate_except(Certification))
        .correlate_except(RequiredCertification)
    )


def build_is_current() -> ColumnElement[bool]:
    """Match a certification that is not rejected, and that its owner has not renewed by adding a later one."""
    renewal = aliased(Certification)
    is_renewed = exists().where(
        renewal.user_id == Certification.user_id,
        renewal.folded_name == Certification.folded_name,
        renewal.expires_at > Certification.expires_at,
        renewal.review_status != ReviewStatus.REJECTED,
    )
    return (Certification.review_status != ReviewStatus.REJECTED) & ~is_renewed


def select_lapsing_certifications(now: datetime) -> AnySelect:
    """Select each certification that expires before a booked shift ends, with the first such shift.

    A shift whose position requires the certification is preferred to an earlier one that does not.
    """
    is_required = (
        exists()
        .where(
            RequiredCertification.position_id == Shift.position_id,
            RequiredCertification.folded_name == Certification.folded_name,
        )
        .correlate_except(RequiredCertification)
        .label("is_required")
    )
    lapse = (
        select(Shift.id.label("shift_id"), Shift.event_id, Shift.start, is_required)
        .where(
            Shift.user_id == Certification.user_id,
            IS_BOOKED,
            Shift.end > now,
            Certification.expires_at < _build_last_day(Shift.end),
        )
        .order_by(is_required.desc(), Shift.start)
        .limit(1)
        .lateral()
    )
    return (
        SELECT_CERTIFICATIONS.add_columns(
            lapse.c.shift_id,
            lapse.c.start.label("shift_start"),
            lapse.c.is_required,
            lapse.c.event_id,
            Event.name.label("event_name"),
            Venue.time_zone,
        )
        .join(lapse, true())
        .join(Event, Event.id == lapse.c.event_id)
        .join(Venue, Venue.id == Event.venue_id)
        # The first condition is implied by the join, but it excludes most certifications before it.
        .where(Certification.expires_at < (_find_last_booked_day() or date.min), build_is_current())
        .order_by(lapse.c.start, Certification.id)
    )


def _find_last_booked_day() -> date | None:
    # A maximum per status reads one index entry each. One maximum over IS_BOOKED would read every booking.
    last_ends = [select(func.max(Shift.end)).where(Shift.status == each).scalar_subquery() for each in BOOKED_STATUSES]
    return db.session.scalar(select(_build_last_day(func.greatest(*last_ends))))


def _build_last_day(shift_end: SQLColumnExpression[datetime]) -> ColumnElement[date]:
    """The agency-local date of a shift's last moment. One that ends at midnight does not reach the next day."""
    time_zone = select(AgencySettings.time_zone).correlate(None).scalar_subquery()
    return cast(func.timezone(time_zone, shift_end - timedelta(microseconds=1)), Date)
