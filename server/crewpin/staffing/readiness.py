"""What stands between an event and being fully staffed."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, case, not_, select

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.serialization import serialize_rows
from crewpin.notifications.kinds import NotificationKind
from crewpin.scheduling.attendance_state import IS_REPLACED
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Shift
from crewpin.scheduling.notices import notify_assignees
from crewpin.scheduling.scope import get_event_in_scope
from crewpin.staffing.eligibility import Booking, build_first_reason, build_is_eligible, build_requirement_checks
from crewpin.staffing.enums import ReadinessGap
from crewpin.users.models import User

REMINDER_INTERVAL = timedelta(hours=1)


def build_readiness_gap() -> ColumnElement[str | None]:
    """Return a shift's first ReadinessGap value, or NULL when it is ready. The query outer-joins the assignee."""
    checks = build_requirement_checks(Booking.from_shift_columns(Shift.user_id))
    return case(
        (Shift.status == ShiftStatus.OPEN, ReadinessGap.UNFILLED.value),
        (Shift.no_show_at.is_not(None), ReadinessGap.NO_SHOW.value),
        (Shift.status != ShiftStatus.ASSIGNED, None),
        (not_(build_is_eligible(checks)), ReadinessGap.INELIGIBLE.value),
        (User.last_sign_in_at.is_(None), ReadinessGap.NEVER_SIGNED_IN.value),
        (Shift.confirmed_at.is_(None), ReadinessGap.UNCONFIRMED.value),
    )


def list_readiness_gaps(event_id: UUID, *, user: ActingUser) -> list[JsonObject]:
    get_event_in_scope(event_id, user=user)
    gap = build_readiness_gap()
    reason = build_first_reason(build_requirement_checks(Booking.from_shift_columns(Shift.user_id)))
    query = (
        select(
            Shift.id.label("shift_id"),
            Shift.role,
            Shift.start,
            Shift.end,
            Shift.user_id,
            User.name.label("user_name"),
            User.phone,
            gap.label("gap"),
            case((Shift.user_id.is_not(None), reason)).label("reason"),
        )
        .outerjoin(User, User.id == Shift.user_id)
        .where(Shift.event_id == event_id, Shift.status != ShiftStatus.CANCELLED, ~IS_REPLACED, gap.is_not(None))
        .order_by(Shift.start, Shift.role, User.sort_name, Shift.id)
    )
    return serialize_rows(db.session.execute(query).all())


def remind_unconfirmed_workers(event_id: UUID, *, actor: ActingUser, now: datetime) -> int:
    """Return the number of unconfirmed shifts. A second reminder within REMINDER_INTERVAL is not pushed."""
    get_event_in_scope(event_id, user=actor)
    query = select(Shift).where(
        Shift.event_id == event_id, Shift.status == ShiftStatus.ASSIGNED, Shift.confirmed_at.is_(None), Shift.end >= now
    )
    shifts = db.session.scalars(query).all()
    notify_assignees(
        shifts, kind=NotificationKind.SHIFT_CONFIRMATION_REMINDER, realert_after=REMINDER_INTERVAL, now=now
    )
    return len(shifts)
