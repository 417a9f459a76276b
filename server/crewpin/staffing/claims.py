"""Open shifts that staff can claim. The first claim wins."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, and_, cast, func, literal, or_, select

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import Notice, send_notices
from crewpin.scheduling.assignment import SELECT_WORKER_IDS, lock_assignees, refuse_overlaps, set_assignee
from crewpin.scheduling.changes import publish_event_change
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.errors import ShiftCancelledError, ShiftEndedError, ShiftNotFoundError
from crewpin.scheduling.models import Shift
from crewpin.scheduling.notices import load_event_labels, notify_event_contacts
from crewpin.scheduling.scope import build_event_scope
from crewpin.scheduling.shift_queries import LINE_COLUMNS, SELECT_SHIFTS, serialize_shifts
from crewpin.staffing.eligibility import (
    CLAIM_REFUSALS,
    Booking,
    build_booking_checks,
    build_first_reason,
    build_is_eligible,
)
from crewpin.staffing.enums import IneligibilityReason
from crewpin.staffing.errors import NotEligibleError, ShiftTakenError
from crewpin.users.models import User

OPEN_SHIFT_ALERT_INTERVAL = timedelta(hours=1)


def _build_is_claimable(now: datetime) -> ColumnElement[bool]:
    return and_(Shift.status == ShiftStatus.OPEN, Shift.claimable, Shift.end >= now)


def select_claimable_shifts(user: ActingUser, *, is_grouped: bool, now: datetime) -> AnySelect:
    """Select the shifts that user can claim. With is_grouped, one shift stands for all those with its terms."""
    is_eligible = build_is_eligible(build_booking_checks(Booking.from_shift_columns(literal(user.id))))
    slots: AnySelect
    if is_grouped:
        first_id = cast(func.min(cast(Shift.id, Text)), Uuid).label("shift_id")
        slots = select(first_id, Shift.start, func.count().label("open_slot_count")).group_by(*LINE_COLUMNS)
    else:
        first_id = Shift.id.label("shift_id")
        slots = select(first_id, Shift.start)
    # Sorted first, so that the checks and joins stop when the page is full.
    ordered = slots.where(_build_is_claimable(now)).order_by(Shift.start, first_id).subquery()
    query = SELECT_SHIFTS.join(ordered, ordered.c.shift_id == Shift.id).where(is_eligible)
    query = query.order_by(ordered.c.start, ordered.c.shift_id)
    return query.add_columns(ordered.c.open_slot_count) if is_grouped else query


def get_visible_shift(shift_id: UUID, *, user: ActingUser, now: datetime) -> JsonObject:
    """A shift is visible to its assignee, to any worker while it can be claimed, and to those who manage it."""
    conditions = [Shift.user_id == user.id, _build_is_claimable(now)]
    if user.has_permission(Permission.SHIFTS_MANAGE):
        conditions.append(build_event_scope(user))
    rows = db.session.execute(SELECT_SHIFTS.where(Shift.id == shift_id, or_(*conditions))).all()
    if not rows:
        raise ShiftNotFoundError(f"shift_id={shift_id} user_id={user.id}")
    return serialize_shifts(rows)[0]


def claim_shift(shift_id: UUID, *, user: ActingUser, accepts_any_slot: bool, now: datetime) -> Shift:
    """With accepts_any_slot, another claimable shift with the same terms serves when shift_id is taken."""
    lock_assignees([user.id])
    query = select(Shift).where(Shift.id == shift_id, Shift.claimable)
    requested = db.session.scalar(query.with_for_update(key_share=True))
    if requested is None:
        raise ShiftNotFoundError(f"shift_id={shift_id} user_id={user.id}")
    if requested.status is ShiftStatus.CANCELLED:
        raise ShiftCancelledError(f"shift_id={shift_id}")
    if requested.user_id == user.id:
        return requested
    if now > requested.end:
        raise ShiftEndedError(f"shift_id={shift_id} end={requested.end} now={now}")

    shift = requested if requested.status is ShiftStatus.OPEN else None
    if shift is None and accepts_any_slot:
        shift = _lock_equivalent_shift(requested, now=now)
    if shift is None:
        raise ShiftTakenError(f"shift_id={shift_id} status={requested.status}")
    _check_eligibility(shift, user=user)

    with refuse_overlaps():
        set_assignee(shift, user.id)
        shift.confirmed_at = now
    notify_event_contacts(shift, kind=NotificationKind.SHIFT_CLAIMED, title=f"{user.name} took a shift", now=now)
    publish_event_change(shift.event_id, [user.id])
    return shift


def _lock_equivalent_shift(shift: Shift, *, now: datetime) -> Shift | None:
    has_same_terms = [column == getattr(shift, column.key) for column in LINE_COLUMNS]
    query = select(Shift).where(_build_is_claimable(now), *has_same_terms).limit(1)
    return db.session.scalar(query.with_for_update(key_share=True, skip_locked=True))


def _check_eligibility(shift: Shift, *, user: ActingUser) -> None:
    checks = build_booking_checks(Booking.from_shift(shift, literal(user.id)))
    reason = db.session.scalar(select(build_first_reason(checks)))
    if reason is not None:
        message = CLAIM_REFUSALS[IneligibilityReason(reason)]
        raise NotEligibleError(f"shift_id={shift.id} user_id={user.id} reason={reason}", message=message)


def announce_claimable_shifts(shifts: Sequence[Shift], *, actor_id: UUID, now: datetime) -> None:
    """Tell each eligible person, once per event, that some of shifts can be claimed. All belong to one event."""
    claimable = [shift for shift in shifts if shift.claimable and shift.status is ShiftStatus.OPEN and shift.end >= now]
    if not claimable:
        return
    event_id = claimable[0].event_id
    label = load_event_labels([event_id])[event_id]
    notices: dict[UUID, Notice] = {}
    for shift in {(shift.position_id, shift.start, shift.end): shift for shift in claimable}.values():
        is_eligible = build_is_eligible(build_booking_checks(Booking.from_shift(shift, User.id)))
        for user_id in db.session.scalars(SELECT_WORKER_IDS.where(is_eligible, User.id != actor_id)):
            notices[user_id] = Notice(
                user_id=user_id,
                kind=NotificationKind.SHIFT_OPENED,
                title="Open shift available",
                body=label.describe_shift(shift),
                data={},
                key=f"open-shifts:{event_id}",
            )
    send_notices(notices.values(), now=now, realert_after=OPEN_SHIFT_ALERT_INTERVAL)
