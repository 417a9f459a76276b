"""A manager confirms or rejects pending clock events."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select

from crewpin.attendance.enums import RejectReason
from crewpin.attendance.errors import ClockEventNotFoundError, ClockEventNotPendingError
from crewpin.attendance.models import ClockEvent
from crewpin.attendance.own_time import check_own_time, has_other_reviewer
from crewpin.core.access import ActingUser
from crewpin.core.database import db
from crewpin.notifications.kinds import NotificationKind
from crewpin.scheduling.changes import publish_event_change
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus
from crewpin.scheduling.models import Event, Shift
from crewpin.scheduling.notices import notify_workers
from crewpin.scheduling.scope import build_event_scope, lock_shift_in_scope
from crewpin.timesheets.enums import ClockInBlock
from crewpin.timesheets.errors import TimesheetExistsError
from crewpin.timesheets.models import Timesheet
from crewpin.timesheets.notices import publish_queue_changed
from crewpin.timesheets.recording import set_clock_in_block

ReviewItem = tuple[ClockEvent, Shift]


def review_clock_event(
    clock_event_id: UUID, *, reviewer: ActingUser, rejection_reason: str | None, now: datetime
) -> None:
    """Reject the event if there is a rejection_reason, and otherwise confirm it."""
    items = _lock_items([clock_event_id], reviewer=reviewer)
    if not items:
        raise ClockEventNotFoundError(f"clock_event_id={clock_event_id} reviewer_id={reviewer.id}")
    event, _ = items[0]
    if event.status is not ClockEventStatus.PENDING_CONFIRMATION:
        raise ClockEventNotPendingError(f"clock_event_id={clock_event_id} status={event.status}")
    _review_items(items, reviewer=reviewer, rejection_reason=rejection_reason, now=now)


def review_clock_events(
    clock_event_ids: Collection[UUID], *, reviewer: ActingUser, rejection_reason: str | None, now: datetime
) -> list[UUID]:
    """Review those of clock_event_ids that are still pending and that reviewer may review, and return their ids."""
    items = [
        (event, shift)
        for event, shift in _lock_items(clock_event_ids, reviewer=reviewer)
        if event.status is ClockEventStatus.PENDING_CONFIRMATION
        and not (event.user_id == reviewer.id and has_other_reviewer(shift.event_id, reviewer=reviewer))
    ]
    _review_items(items, reviewer=reviewer, rejection_reason=rejection_reason, now=now)
    return [event.id for event, _ in items]


def dismiss_unapplied_work(*, shift_id: UUID, user_id: UUID, reason: str, reviewer: ActingUser, now: datetime) -> None:
    """Reject the clock events of user_id that conflict with the shift, acknowledged ones included."""
    shift = lock_shift_in_scope(shift_id, user=reviewer)
    if db.session.scalar(select(exists().where(Timesheet.shift_id == shift_id, Timesheet.user_id == user_id))):
        raise TimesheetExistsError(f"shift_id={shift_id} user_id={user_id}")
    query = select(ClockEvent).where(
        ClockEvent.shift_id == shift_id,
        ClockEvent.user_id == user_id,
        ClockEvent.conflict.is_not(None),
        ClockEvent.status != ClockEventStatus.REJECTED,
    )
    items = [(event, shift) for event in db.session.scalars(query)]
    _review_items(items, reviewer=reviewer, rejection_reason=reason, now=now)


def _lock_items(clock_event_ids: Collection[UUID], *, reviewer: ActingUser) -> list[ReviewItem]:
    query = (
        select(ClockEvent, Shift)
        .join_from(ClockEvent, Shift)
        .join(Event)
        .where(ClockEvent.id.in_(clock_event_ids), build_event_scope(reviewer))
        .order_by(Shift.id)
        .with_for_update(of=[Shift, ClockEvent], key_share=True)
    )
    return [(event, shift) for event, shift in db.session.execute(query)]


def _review_items(
    items: Sequence[ReviewItem], *, reviewer: ActingUser, rejection_reason: str | None, now: datetime
) -> None:
    worker_ids_by_event_id: dict[UUID, list[UUID]] = {}
    for event, shift in items:
        check_own_time(event, event_id=shift.event_id, reviewer=reviewer, now=now)
        _set_decision(event, reviewer=reviewer, rejection_reason=rejection_reason, now=now)
        if event.conflict is None:
            _apply_decision(event, shift, reviewer=reviewer, now=now)
        worker_ids_by_event_id.setdefault(shift.event_id, []).append(event.user_id)

    kind = NotificationKind.CLOCK_IN_REJECTED if rejection_reason else NotificationKind.CLOCK_IN_CONFIRMED
    recipients = list(dict.fromkeys((event.user_id, shift) for event, shift in items))
    notify_workers(recipients, kind=kind, detail=rejection_reason or "", now=now)
    for event_id, worker_ids in worker_ids_by_event_id.items():
        publish_event_change(event_id, worker_ids)
    for event_id in {shift.event_id for event, shift in items if event.conflict is not None}:
        publish_queue_changed(event_id)


def _set_decision(event: ClockEvent, *, reviewer: ActingUser, rejection_reason: str | None, now: datetime) -> None:
    event.reviewed_at = now
    if rejection_reason is None:
        event.status = ClockEventStatus.ACCEPTED
        event.confirmed_by = reviewer.id
    else:
        event.status = ClockEventStatus.REJECTED
        event.reject_reason = RejectReason.REJECTED_BY_MANAGER
        event.rejected_by = reviewer.id
        event.review_note = rejection_reason


def _apply_decision(clock_in: ClockEvent, shift: Shift, *, reviewer: ActingUser, now: datetime) -> None:
    is_rejected = clock_in.status is ClockEventStatus.REJECTED
    if is_rejected and shift.status is ShiftStatus.IN_PROGRESS:
        shift.status = ShiftStatus.ASSIGNED
        shift.clock_in_at = None
        shift.clock_in_status = None
        return
    shift.clock_in_status = clock_in.status
    if shift.clock_out_at is not None:
        block = ClockInBlock.REJECTED if is_rejected else None
        set_clock_in_block(
            shift.id, user_id=clock_in.user_id, block=block, actor_id=reviewer.id, reason=clock_in.review_note, now=now
        )
