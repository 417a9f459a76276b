"""Approval, and adjustments after it. Both create the pay lines that a pay run takes."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import func, select, union, update
from sqlalchemy.orm import aliased

from crewpin.core.access import ActingUser
from crewpin.core.audit import AuditAction
from crewpin.core.bulk import match_any_id
from crewpin.core.database import db, translate_constraint_errors
from crewpin.notifications.kinds import NotificationKind
from crewpin.timesheets import changes, checks, errors
from crewpin.timesheets.enums import ClockInBlock, HistoryAction, TimesheetFlag, TimesheetStatus
from crewpin.timesheets.models import PayLine, Timesheet
from crewpin.timesheets.notices import notify_owners, publish_timesheets_changed
from crewpin.timesheets.pay_lines import add_timesheet_lines, build_adjustment_line
from crewpin.timesheets.queries import IS_AWAITING_APPROVAL, build_needs_check, build_reviewer_scope, lock_timesheet


def approve_timesheet(timesheet_id: UUID, *, reviewer: ActingUser, now: datetime, version: int | None = None) -> None:
    timesheet = lock_timesheet(timesheet_id, scope=build_reviewer_scope(reviewer))
    checks.check_version(timesheet, version)
    checks.check_submitted(timesheet)
    if timesheet.clock_in_block is ClockInBlock.PENDING:
        raise errors.ClockInPendingError(f"timesheet_id={timesheet_id}")
    if timesheet.clock_in_block is ClockInBlock.REJECTED:
        raise errors.ClockInRejectedError(f"timesheet_id={timesheet_id}")
    checks.authorize_self_review(timesheet, reviewer=reviewer, now=now)
    _approve_all([timesheet], reviewer=reviewer, now=now)


def approve_as_scheduled(versions_by_id: Mapping[UUID, int], *, reviewer: ActingUser, now: datetime) -> int:
    """Approve those of the timesheets that are unchanged and need no check, and return their count."""
    query = select(Timesheet).where(
        match_any_id(Timesheet.id, versions_by_id),
        build_reviewer_scope(reviewer),
        IS_AWAITING_APPROVAL,
        ~build_needs_check(reviewer),
    )
    # A fixed lock order prevents a deadlock between two bulk approvals.
    locked_timesheets = db.session.scalars(query.order_by(Timesheet.id).with_for_update())
    unchanged = [timesheet for timesheet in locked_timesheets if timesheet.version == versions_by_id[timesheet.id]]

    overlapping_ids = _find_overlapping_ids([timesheet.id for timesheet in unchanged])
    overlapping = [timesheet for timesheet in unchanged if timesheet.id in overlapping_ids]
    for timesheet in overlapping:
        changes.set_flag(timesheet, TimesheetFlag.OVERLAP)
    publish_timesheets_changed(overlapping)

    approvable = [timesheet for timesheet in unchanged if timesheet.id not in overlapping_ids]
    _approve_all(approvable, reviewer=reviewer, now=now)
    return len(approvable)


def add_pay_adjustment(
    timesheet_id: UUID,
    *,
    hours: Decimal,
    reason: str,
    reviewer: ActingUser,
    now: datetime,
    adjustment_id: UUID | None = None,
) -> None:
    """Add signed hours at the timesheet's rate. A retry with the same adjustment_id and hours changes nothing."""
    timesheet = lock_timesheet(timesheet_id, scope=build_reviewer_scope(reviewer))
    if timesheet.status is not TimesheetStatus.APPROVED:
        raise errors.TimesheetNotApprovedError(f"timesheet_id={timesheet_id} status={timesheet.status}")
    lines = db.session.scalars(select(PayLine).where(PayLine.timesheet_id == timesheet_id)).all()
    if stored_line := next((line for line in lines if line.id == adjustment_id), None):
        if stored_line.hours != hours:
            raise errors.AdjustmentIdConflictError(
                f"adjustment_id={adjustment_id} hours={hours} stored_hours={stored_line.hours}",
                message=f"This was already saved as {stored_line.hours:+.2f} h. Go back and check the history.",
            )
        return
    checks.authorize_self_review(timesheet, reviewer=reviewer, now=now)
    net_hours = sum(line.hours for line in lines)
    if net_hours + hours < 0:
        raise errors.InvalidAdjustmentError(
            f"hours={hours} net_hours={net_hours}", message=f"You can take off at most {net_hours} hours."
        )

    line = build_adjustment_line(
        timesheet, stored_lines=lines, line_id=adjustment_id or uuid4(), hours=hours, reason=reason, now=now
    )
    with translate_constraint_errors({"pk_pay_lines": errors.AdjustmentIdConflictError}):
        db.session.add(line)
    changes.add_history_entry(
        timesheet, HistoryAction.PAY_ADJUSTED, actor_id=reviewer.id, at=now, reason=reason, adjustment_hours=hours
    )
    changes.audit_timesheet(
        timesheet,
        AuditAction.WORKED_TIME_CHANGED,
        changes={"hours": (net_hours, net_hours + hours)},
        actor_id=reviewer.id,
        reason=reason,
        now=now,
    )
    publish_timesheets_changed([timesheet])
    title = f"Pay adjusted by {hours:+.2f} h"
    notify_owners([timesheet], kind=NotificationKind.PAY_ADJUSTED, title=title, detail=reason, now=now)


def _approve_all(timesheets: Sequence[Timesheet], *, reviewer: ActingUser, now: datetime) -> None:
    """timesheets are locked and submitted. The number of statements does not depend on their count."""
    timesheet_ids = [timesheet.id for timesheet in timesheets]
    is_chosen = match_any_id(Timesheet.id, timesheet_ids)
    values = {"status": TimesheetStatus.APPROVED, "reviewer_id": reviewer.id, "reviewed_at": now}
    with translate_constraint_errors({"ex_timesheets_approved_overlap": errors.TimesheetOverlapError}):
        db.session.execute(update(Timesheet).where(is_chosen).values(**values, version=Timesheet.version + 1))
    add_timesheet_lines(timesheet_ids, now=now)
    changes.add_history_entries(is_chosen, HistoryAction.APPROVED, actor_id=reviewer.id, at=now)
    publish_timesheets_changed(timesheets)
    notify_owners(timesheets, kind=NotificationKind.TIMESHEET_APPROVED, title="Timesheet approved", now=now)


def _find_overlapping_ids(timesheet_ids: Sequence[UUID]) -> set[UUID]:
    """Return those of timesheet_ids that overlap an approved timesheet of the same user, or one another."""
    other = aliased(Timesheet)
    overlaps = select(Timesheet.id).where(
        match_any_id(Timesheet.id, timesheet_ids),
        other.user_id == Timesheet.user_id,
        other.id != Timesheet.id,
        func.tstzrange(other.clock_in, other.clock_out).op("&&")(
            func.tstzrange(Timesheet.clock_in, Timesheet.clock_out)
        ),
    )
    # With OR instead of UNION, neither condition could use its index.
    query = union(
        overlaps.where(other.status == TimesheetStatus.APPROVED), overlaps.where(match_any_id(other.id, timesheet_ids))
    )
    return set(db.session.scalars(query))
