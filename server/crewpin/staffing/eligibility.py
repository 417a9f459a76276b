"""Who can work a shift. The picker, automatic filling, claiming and readiness all use these checks.

A new requirement is one member of IneligibilityReason, one message and one entry in build_requirement_checks.
"""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, and_, case, exists, false, literal, not_, true
from sqlalchemy.orm import aliased

from crewpin.documents.requirements import build_lacks_certification
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Position, PositionMember, Shift, UnavailableDate
from crewpin.staffing.enums import IneligibilityReason
from crewpin.training.requirements import build_lacks_training

FailedChecks = dict[IneligibilityReason, ColumnElement[bool]]

CLAIM_REFUSALS = {
    IneligibilityReason.ALREADY_BOOKED: "You already have a shift at this time.",
    IneligibilityReason.UNAVAILABLE: "You've marked this day as unavailable.",
    IneligibilityReason.NOT_IN_POSITION: "You aren't set up to work this position.",
    IneligibilityReason.CERTIFICATION_MISSING: "This shift needs a verified certification that lasts until it ends.",
    IneligibilityReason.TRAINING_INCOMPLETE: "This shift needs training that you haven't completed.",
}


@dataclass(frozen=True, kw_only=True)
class Booking:
    """SQL expressions for one person on one shift. Either side may be constant or a column of the outer query."""

    user_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]
    position_id: SQLColumnExpression[UUID | None]
    start: SQLColumnExpression[datetime]
    end: SQLColumnExpression[datetime]
    work_date: SQLColumnExpression[date]

    @classmethod
    def from_shift(cls, shift: Shift, user_id: SQLColumnExpression[UUID]) -> "Booking":
        """For a query over users."""
        return cls(
            user_id=user_id,
            position_id=literal(shift.position_id, Uuid),
            start=literal(shift.start),
            end=literal(shift.end),
            work_date=literal(shift.work_date),
        )

    @classmethod
    def from_shift_columns(cls, user_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]) -> "Booking":
        """For a query over shifts."""
        return cls(
            user_id=user_id, position_id=Shift.position_id, start=Shift.start, end=Shift.end, work_date=Shift.work_date
        )


def build_requirement_checks(booking: Booking) -> FailedChecks:
    """Map each reason to the condition under which it applies. These also hold for a shift that is already booked."""
    is_restricted = exists().where(Position.id == booking.position_id, not_(Position.is_open_to_all))
    is_member = exists().where(
        PositionMember.position_id == booking.position_id, PositionMember.user_id == booking.user_id
    )
    is_unavailable = exists().where(
        UnavailableDate.user_id == booking.user_id, UnavailableDate.date == booking.work_date
    )
    return {
        IneligibilityReason.UNAVAILABLE: is_unavailable.correlate_except(UnavailableDate),
        IneligibilityReason.NOT_IN_POSITION: and_(
            is_restricted.correlate_except(Position), not_(is_member.correlate_except(PositionMember))
        ),
        **build_qualification_checks(booking),
    }


def build_qualification_checks(booking: Booking) -> FailedChecks:
    """The position's required certifications, as of the end of the shift, and its required training."""
    return {
        IneligibilityReason.CERTIFICATION_MISSING: build_lacks_certification(
            user_id=booking.user_id, position_id=booking.position_id, shift_end=booking.end
        ),
        IneligibilityReason.TRAINING_INCOMPLETE: build_lacks_training(
            user_id=booking.user_id, position_id=booking.position_id
        ),
    }


def build_booking_checks(booking: Booking) -> FailedChecks:
    """The checks for a new booking, in the order in which a reason is reported."""
    other = aliased(Shift, name="other_shifts")
    has_overlap = exists().where(
        other.user_id == booking.user_id,
        other.status != ShiftStatus.CANCELLED,
        other.end > booking.start,
        other.start < booking.end,
    )
    return {IneligibilityReason.ALREADY_BOOKED: has_overlap.correlate_except(other)} | build_requirement_checks(booking)


def build_first_reason(checks: FailedChecks) -> ColumnElement[str | None]:
    """Return the value of the first reason that applies, or NULL for an eligible person."""
    return case(*((condition, reason.value) for reason, condition in checks.items()))


def build_is_eligible(checks: FailedChecks) -> ColumnElement[bool]:
    # PostgreSQL expects a CASE to pass half the rows, so a list reads its index in order and stops at a full page.
    # With NOT and OR it expects almost none to pass, and checks every row.
    return case(*((condition, false()) for condition in checks.values()), else_=true())
