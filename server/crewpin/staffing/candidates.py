"""The people who could fill a shift, for the picker and for automatic filling."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Float, FromClause, func, null, select, true

from crewpin.core.access import ActingUser
from crewpin.core.bulk import match_any_id
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.scheduling.assignment import SELECT_WORKER_IDS
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.errors import ShiftNotFoundError
from crewpin.scheduling.local_time import compute_week_start
from crewpin.scheduling.models import Event, Shift
from crewpin.scheduling.scope import build_event_scope, get_event_in_scope
from crewpin.staffing.eligibility import Booking, build_booking_checks, build_first_reason, build_is_eligible
from crewpin.staffing.proposals import Candidate, Vacancy, propose_assignments
from crewpin.users.models import Role, User
from crewpin.users.queries import match_search_terms

_HAS_SIGNED_IN = User.last_sign_in_at.is_not(None).label("has_signed_in")


def _select_week_hours(shift: Shift) -> AnySelect:
    """Select the sum of the booked hours in the shift's week. The caller filters or groups by user."""
    week_start = compute_week_start(shift.work_date)
    worked_s = func.date_part("epoch", Shift.end - Shift.start, type_=Float) - Shift.break_min * 60
    return select((func.round(func.sum(worked_s) / 36, type_=Float) / 100).label("hours")).where(
        Shift.work_date.between(week_start, week_start + timedelta(days=6)),
        Shift.status != ShiftStatus.CANCELLED,
        Shift.no_show_at.is_(None),
    )


def select_picker_sections(shift_id: UUID, *, user: ActingUser, search: str) -> list[AnySelect]:
    """Select the eligible people by name, and then the others by name with their reason."""
    shift = db.session.scalar(select(Shift).join(Event).where(Shift.id == shift_id, build_event_scope(user)))
    if shift is None:
        raise ShiftNotFoundError(f"shift_id={shift_id} user_id={user.id}")
    checks = build_booking_checks(Booking.from_shift(shift, User.id))
    # True of the week's shifts in any time zone. It keeps the person's history out of the index scan.
    is_recent = Shift.end > shift.start - timedelta(days=9)
    week_hours = _select_week_hours(shift).where(Shift.user_id == User.id, is_recent).scalar_subquery()
    workers = (
        SELECT_WORKER_IDS.add_columns(User.name, func.coalesce(week_hours, 0).label("week_hours"), _HAS_SIGNED_IN)
        .where(match_search_terms(User.sort_name, search))
        .order_by(User.sort_name, User.id)
    )
    is_eligible = build_is_eligible(checks)
    return [
        workers.add_columns(null().label("reason")).where(is_eligible),
        workers.add_columns(build_first_reason(checks).label("reason")).where(~is_eligible),
    ]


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
    first_shifts_by_week = defaultdict(list)
    for first_shift, *_ in shifts_by_terms.values():
        first_shifts_by_week[compute_week_start(first_shift.work_date)].append(first_shift)

    candidates_by_shift_id: dict[UUID, list[Candidate]] = {}
    for first_shifts in first_shifts_by_week.values():
        # With this many, a vacancy can be filled whomever the others take, and is ordered after any that cannot.
        candidates_by_shift_id |= _load_eligible_candidates(first_shifts, row_limit=2 * len(shifts))
    return [
        Vacancy(
            shift_ids=[shift.id for shift in group],
            start=group[0].start,
            end=group[0].end,
            candidates=candidates_by_shift_id[group[0].id],
        )
        for group in shifts_by_terms.values()
    ]


def _load_eligible_candidates(shifts: Sequence[Shift], *, row_limit: int) -> dict[UUID, list[Candidate]]:
    """Map the id of each of shifts, which are in one week, to the eligible people with the fewest hours."""
    week_totals = _select_week_hours(shifts[0]).add_columns(Shift.user_id).group_by(Shift.user_id).subquery()
    week_hours = func.coalesce(week_totals.c.hours, 0).label("week_hours")
    workers = (
        SELECT_WORKER_IDS.add_columns(User.name, week_hours, _HAS_SIGNED_IN)
        .outerjoin(week_totals, week_totals.c.user_id == User.id)
        .where(~Role.permissions.contains([Permission.SHIFTS_MANAGE]))
        .subquery()
    )
    ranking = _select_by_rank(workers).cte().prefix_with("MATERIALIZED")
    # The people are ranked once. Each shift reads them in that order, and checks them only until it has row_limit.
    ranked = _select_by_rank(ranking).subquery()
    reason = build_first_reason(build_booking_checks(Booking.from_shift_columns(ranked.c.id)))
    eligible = _select_by_rank(ranked).where(reason.is_(None)).limit(row_limit).lateral()
    query = select(Shift.id, eligible).join_from(Shift, eligible, true())

    candidates_by_shift_id: dict[UUID, list[Candidate]] = {shift.id: [] for shift in shifts}
    for shift_id, *values in db.session.execute(query.where(match_any_id(Shift.id, candidates_by_shift_id))):
        candidates_by_shift_id[shift_id].append(Candidate(*values))
    return candidates_by_shift_id


def _select_by_rank(workers: FromClause) -> AnySelect:
    return select(workers).order_by(workers.c.week_hours, workers.c.has_signed_in.desc(), workers.c.name)
