"""The people who could fill a shift, for the picker and for automatic filling."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Float, Integer, cast, func, select

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.scheduling.assignment import SELECT_WORKER_IDS
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.errors import ShiftNotFoundError
from crewpin.scheduling.local_time import compute_week_start
from crewpin.scheduling.models import Event, Shift
from crewpin.scheduling.scope import build_event_scope, get_event_in_scope
from crewpin.staffing.eligibility import Booking, build_booking_checks, build_first_reason
from crewpin.staffing.proposals import Candidate, Vacancy, propose_assignments
from crewpin.users.models import Role, User
from crewpin.users.queries import match_search_terms


def _select_candidates(shift: Shift) -> AnySelect:
    """Select every worker with their booked hours in the shift's week, and the reason if they are not eligible."""
    week_start = compute_week_start(shift.work_date)
    worked_s = func.date_part("epoch", Shift.end - Shift.start, type_=Float) - Shift.break_min * 60
    week_totals = (
        select(Shift.user_id, func.sum(worked_s).label("total_s"))
        .where(
            Shift.work_date.between(week_start, week_start + timedelta(days=6)),
            Shift.status != ShiftStatus.CANCELLED,
            Shift.no_show_at.is_(None),
        )
        .group_by(Shift.user_id)
        .subquery()
    )
    return SELECT_WORKER_IDS.add_columns(
        User.name,
        (func.round(func.coalesce(week_totals.c.total_s, 0) / 36, type_=Float) / 100).label("week_hours"),
        build_first_reason(build_booking_checks(Booking.from_shift(shift, User.id))).label("reason"),
        User.last_sign_in_at.is_not(None).label("has_signed_in"),
    ).outerjoin(week_totals, week_totals.c.user_id == User.id)


def select_picker_rows(shift_id: UUID, *, user: ActingUser, search: str) -> AnySelect:
    """Eligible people come first, each group by name."""
    shift = db.session.scalar(select(Shift).join(Event).where(Shift.id == shift_id, build_event_scope(user)))
    if shift is None:
        raise ShiftNotFoundError(f"shift_id={shift_id} user_id={user.id}")
    candidates = (
        _select_candidates(shift)
        .add_columns(User.sort_name)
        .where(match_search_terms(User.sort_name, search))
        .cte("candidates")
        # Otherwise PostgreSQL evaluates the checks twice, for the order and for the column.
        .prefix_with("MATERIALIZED")
    )
    columns = candidates.c
    rank = cast(columns.reason.is_not(None), Integer).label("rank")
    return select(columns.id, columns.name, columns.week_hours, columns.reason, columns.has_signed_in).order_by(
        rank, columns.sort_name, columns.id
    )


def propose_event_assignments(event_id: UUID, *, user: ActingUser, now: datetime) -> JsonObject:
    """Propose people for the event's open shifts. It stores nothing, and leaves out those who manage shifts."""
    get_event_in_scope(event_id, user=user)
    query = select(Shift).where(Shift.event_id == event_id, Shift.status == ShiftStatus.OPEN, Shift.end >= now)
    shifts = db.session.scalars(query.order_by(Shift.start, Shift.role, Shift.id)).all()
    proposals = propose_assignments(_build_vacancies(shifts))
    items = [
        {
            "shiftId": shift.id,
            "role": shift.role,
            "start": shift.start,
            "end": shift.end,
            "userId": proposals[shift.id].id,
            "userName": proposals[shift.id].name,
            "weekHours": proposals[shift.id].week_hours,
        }
        for shift in shifts
        if shift.id in proposals
    ]
    return {"items": items, "unfilledCount": len(shifts) - len(items)}


def _build_vacancies(shifts: Sequence[Shift]) -> list[Vacancy]:
    shifts_by_terms = defaultdict(list)
    for shift in shifts:
        shifts_by_terms[shift.position_id, shift.start, shift.end].append(shift)
    return [
        Vacancy(
            shift_ids=[shift.id for shift in group],
            start=group[0].start,
            end=group[0].end,
            candidates=_list_eligible_candidates(group[0]),
        )
        for group in shifts_by_terms.values()
    ]


def _list_eligible_candidates(shift: Shift) -> list[Candidate]:
    query = _select_candidates(shift).where(~Role.permissions.contains([Permission.SHIFTS_MANAGE]))
    rows = db.session.execute(query)
    return [Candidate(row.id, row.name, row.week_hours, row.has_signed_in) for row in rows if row.reason is None]
