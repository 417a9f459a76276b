"""Editing, assigning and cancelling shifts."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from crewpin.attendance.clock_out import interrupt_shift
from crewpin.core.access import ActingUser
from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.database import JsonObject
from crewpin.notifications.kinds import NotificationKind
from crewpin.scheduling.assignment import assign_shifts, lock_assignees, refuse_overlaps
from crewpin.scheduling.changes import publish_event_change
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.errors import ShiftCancelledError, ShiftStartedError
from crewpin.scheduling.local_time import compute_work_date
from crewpin.scheduling.models import Shift
from crewpin.scheduling.notices import EventLabel, load_event_labels, notify_assignees
from crewpin.scheduling.scope import lock_active_event, lock_event_shifts, lock_shift_in_scope
from crewpin.staffing.claims import announce_claimable_shifts
from crewpin.staffing.errors import ShiftFinishedError
from crewpin.staffing.shift_creation import check_position_exists
from crewpin.staffing.times import check_shift_times, resolve_time


def update_shift(shift_id: UUID, values: JsonObject, *, actor: ActingUser, now: datetime) -> None:
    """Change a shift's terms, its assignee, or both. A user_id of None reopens it."""
    terms = {name: value for name, value in values.items() if name != "user_id"}
    if values.get("user_id") is not None:
        lock_assignees([values["user_id"]])
    shift = lock_shift_in_scope(shift_id, user=actor)
    is_reassigned = values.get("user_id", shift.user_id) != shift.user_id
    # The shift is empty while its terms change, so the new times are checked only against the new assignee.
    if is_reassigned:
        assign_shifts({shift: None}, now=now)
    _update_terms([shift], terms, actor=actor, now=now)
    if is_reassigned:
        assign_shifts({shift: values["user_id"]}, now=now)


def update_line(
    event_id: UUID, shift_ids: Collection[UUID], terms: JsonObject, *, actor: ActingUser, now: datetime
) -> None:
    _update_terms(_lock_unfinished_line(event_id, shift_ids, actor=actor), terms, actor=actor, now=now)


def cancel_line(event_id: UUID, shift_ids: Collection[UUID], *, actor: ActingUser, now: datetime) -> None:
    cancel_shifts(_lock_unfinished_line(event_id, shift_ids, actor=actor), actor=actor, now=now)


def _lock_unfinished_line(event_id: UUID, shift_ids: Collection[UUID], *, actor: ActingUser) -> list[Shift]:
    lock_active_event(event_id, user=actor)
    shifts = [shift for shift in lock_event_shifts(event_id, shift_ids) if shift.status is not ShiftStatus.COMPLETED]
    if not shifts:
        raise ShiftFinishedError(f"event_id={event_id} shift_count={len(shift_ids)}")
    return shifts


def _update_terms(shifts: Sequence[Shift], terms: JsonObject, *, actor: ActingUser, now: datetime) -> None:
    event_id = shifts[0].event_id
    label = load_event_labels([event_id])[event_id]
    check_position_exists(terms.get("position_id"), field="positionId")
    terms = terms | {
        name: resolve_time(terms[name], time_zone=label.time_zone, field=name)
        for name in ("start", "end")
        if name in terms
    }
    opened_shifts = [shift for shift in shifts if terms.get("claimable") and not shift.claimable]
    changed_shifts = []
    with refuse_overlaps():
        for shift in shifts:
            changes = {name: value for name, value in terms.items() if getattr(shift, name) != value}
            _check_editable(shift, changes)
            if "rate_cents" in changes:
                _record_rate_change(shift, changes["rate_cents"], label=label, actor=actor, now=now)
            apply_shift_changes(shift, changes, time_zone=label.time_zone)
            if changes.keys() - {"claimable", "position_id"}:
                changed_shifts.append(shift)
    notify_assignees(changed_shifts, kind=NotificationKind.SHIFT_CHANGED, now=now)
    announce_claimable_shifts(opened_shifts, actor_id=actor.id, now=now)
    publish_event_change(event_id, [shift.user_id for shift in shifts])


def _check_editable(shift: Shift, changes: JsonObject) -> None:
    if shift.status is ShiftStatus.CANCELLED:
        raise ShiftCancelledError(f"shift_id={shift.id}")
    if shift.status is ShiftStatus.COMPLETED and changes:
        raise ShiftFinishedError(f"shift_id={shift.id}")
    if shift.status is ShiftStatus.IN_PROGRESS and "start" in changes:
        raise ShiftStartedError(f"shift_id={shift.id}")


def _record_rate_change(shift: Shift, rate_cents: int, *, label: EventLabel, actor: ActingUser, now: datetime) -> None:
    shift.rate_set_by_id = actor.id
    record_audit_entry(
        AuditAction.RATE_CHANGED,
        actor_id=actor.id,
        subject_id=shift.id,
        subject_name=label.describe_shift(shift),
        changes={"rate_cents": (shift.rate_cents, rate_cents)},
        now=now,
    )


def apply_shift_changes(shift: Shift, changes: Mapping[str, object], *, time_zone: str) -> None:
    """Set the changed columns. Call it inside refuse_overlaps. New times need the assignee's confirmation again."""
    for name, value in changes.items():
        setattr(shift, name, value)
    check_shift_times(shift.start, shift.end, break_min=shift.break_min)
    if "start" in changes:
        shift.work_date = compute_work_date(shift.start, time_zone)
        shift.on_the_way_at = None
        shift.no_show_at = None
    if shift.status is ShiftStatus.ASSIGNED and changes.keys() & {"start", "end"}:
        shift.confirmed_at = None


def cancel_shifts(shifts: Sequence[Shift], *, actor: ActingUser, now: datetime) -> None:
    """Cancel locked shifts of one event. A worker who is clocked in is clocked out, flagged, and keeps the hours."""
    live_shifts = [shift for shift in shifts if shift.status is not ShiftStatus.CANCELLED]
    for shift in live_shifts:
        if shift.status is ShiftStatus.COMPLETED:
            raise ShiftFinishedError(f"shift_id={shift.id}")
        if shift.status is ShiftStatus.IN_PROGRESS:
            interrupt_shift(shift, actor_id=actor.id, reason="The shift was cancelled.", now=now)
        shift.status = ShiftStatus.CANCELLED
    notify_assignees(live_shifts, kind=NotificationKind.SHIFT_CANCELLED, now=now)
    if live_shifts:
        publish_event_change(live_shifts[0].event_id, [shift.user_id for shift in live_shifts])
