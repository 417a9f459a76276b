"""Editing and submitting a draft or rejected timesheet."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_

from crewpin.core.access import ActingUser
from crewpin.timesheets import changes, checks
from crewpin.timesheets.enums import HistoryAction, TimesheetFlag, TimesheetStatus
from crewpin.timesheets.errors import InvalidClockOutError, ReasonRequiredError
from crewpin.timesheets.models import Timesheet
from crewpin.timesheets.notices import notify_managers_of_submission
from crewpin.timesheets.queries import build_reviewer_scope, lock_timesheet
from crewpin.timesheets.rules import WorkedTime, truncate_to_minute


@dataclass(frozen=True, kw_only=True)
class TimesheetEdit:
    """A field that is None stays unchanged."""

    clock_in: datetime | None = None
    clock_out: datetime | None = None
    break_min: int | None = None
    notes: str | None = None
    reason: str | None = None
    version: int | None = None

    def apply_to(self, worked_time: WorkedTime) -> WorkedTime:
        return WorkedTime(
            truncate_to_minute(self.clock_in or worked_time.clock_in),
            truncate_to_minute(self.clock_out or worked_time.clock_out),
            worked_time.break_min if self.break_min is None else self.break_min,
        )


def edit_timesheet(timesheet_id: UUID, edit: TimesheetEdit, *, user: ActingUser, now: datetime) -> None:
    """Edit one's own timesheet. A change of clock_in or clock_out is a correction: it needs a reason and is flagged."""
    timesheet = lock_timesheet(timesheet_id, scope=Timesheet.user_id == user.id)
    checks.check_version(timesheet, edit.version)
    checks.check_editable(timesheet)

    previous = changes.get_worked_time(timesheet)
    worked_time = edit.apply_to(previous)
    notes = timesheet.notes if edit.notes is None else edit.notes
    if worked_time == previous and notes == timesheet.notes:
        return
    is_correction = (worked_time.clock_in, worked_time.clock_out) != (previous.clock_in, previous.clock_out)
    if is_correction:
        _check_correction(timesheet, worked_time, reason=edit.reason, now=now)
        timesheet.correction_reason = edit.reason
        changes.set_flag(timesheet, TimesheetFlag.CORRECTED)
    checks.check_break(worked_time, changes.get_schedule(timesheet))

    timesheet.notes = notes
    changes.set_worked_time(timesheet, worked_time)
    action = HistoryAction.CORRECTED if is_correction else HistoryAction.EDITED
    changes.record_change(timesheet, action, actor_id=user.id, reason=edit.reason, now=now)
    if worked_time != previous:
        changes.audit_worked_time(timesheet, previous=previous, actor_id=user.id, reason=edit.reason, now=now)


def submit_timesheet(timesheet_id: UUID, *, user: ActingUser, now: datetime, version: int | None = None) -> None:
    """Submit one's own timesheet or, as its reviewer, that of someone who has not."""
    timesheet = lock_timesheet(timesheet_id, scope=or_(Timesheet.user_id == user.id, build_reviewer_scope(user)))
    checks.check_version(timesheet, version)
    checks.check_editable(timesheet)

    changes.set_status(timesheet, TimesheetStatus.SUBMITTED, now=now)
    changes.record_change(timesheet, HistoryAction.SUBMITTED, actor_id=user.id, now=now)
    if timesheet.user_id == user.id:
        notify_managers_of_submission(timesheet, now=now)


def _check_correction(timesheet: Timesheet, worked_time: WorkedTime, *, reason: str | None, now: datetime) -> None:
    checks.check_entered_times(worked_time, changes.get_schedule(timesheet))
    # A recorded clock-out can itself be in the future, when the device's clock is fast.
    if worked_time.clock_out > max(now, timesheet.clock_out):
        raise InvalidClockOutError(f"clock_out={worked_time.clock_out}", message="The end can't be in the future.")
    if not reason:
        raise ReasonRequiredError(f"timesheet_id={timesheet.id}")
