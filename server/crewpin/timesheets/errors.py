from crewpin.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


class TimesheetNotFoundError(NotFoundError):
    code = "timesheet_not_found"
    message = "We couldn't find that timesheet."


class OwnTimesheetError(ForbiddenError):
    code = "own_timesheet"
    message = "Someone else has to review your own hours."


class StaleTimesheetError(ConflictError):
    code = "timesheet_changed"
    message = "This timesheet has changed since you opened it. Check it and try again."


class TimesheetNotEditableError(ConflictError):
    code = "timesheet_not_editable"
    message = "This timesheet has already been submitted."


class TimesheetNotSubmittedError(ConflictError):
    code = "timesheet_not_submitted"
    message = "This timesheet is not waiting for approval."


class TimesheetApprovedError(ConflictError):
    code = "timesheet_approved"
    message = "This timesheet is already approved. A manager can correct it with a pay adjustment."


class TimesheetNotApprovedError(ConflictError):
    code = "timesheet_not_approved"
    message = "This timesheet is not approved yet, so adjust its times instead."


class TimesheetNoShowError(ConflictError):
    code = "timesheet_no_show"
    message = "This shift is marked as a no-show. A manager has to undo that first."


class ClockInPendingError(ConflictError):
    code = "clock_in_pending"
    message = "Confirm or reject the clock-in before approving this timesheet."


class ClockInRejectedError(ConflictError):
    code = "clock_in_rejected"
    message = "The clock-in was rejected. Adjust the times or mark a no-show."


class TimesheetOverlapError(ConflictError):
    code = "timesheet_overlap"
    message = "These hours overlap an approved timesheet for the same person. Adjust the times first."


class TimesheetExistsError(ConflictError):
    code = "timesheet_exists"
    message = "This person already has a timesheet for this shift."


class StillClockedInError(ConflictError):
    code = "still_clocked_in"
    message = "This person is still clocked in. Clock them out first."


class AdjustmentIdConflictError(ConflictError):
    code = "adjustment_id_conflict"
    message = "This adjustment could not be saved. Open the form again."


class NotAnAssigneeError(InvalidInputError):
    code = "not_an_assignee"
    message = "Choose someone who is or was assigned to this shift."
    field = "userId"


class InvalidBreakError(InvalidInputError):
    code = "invalid_break"
    field = "breakMin"


class InvalidClockInError(InvalidInputError):
    code = "invalid_clock_in"
    message = "The start must be within 24 hours of the shift. Check the date."
    field = "clockIn"


class InvalidClockOutError(InvalidInputError):
    code = "invalid_clock_out"
    message = "The end must be within 24 hours of the shift. Check the date."
    field = "clockOut"


class ReasonRequiredError(InvalidInputError):
    code = "reason_required"
    message = "Say why the times need to change."
    field = "reason"


class InvalidAdjustmentError(InvalidInputError):
    code = "invalid_adjustment"
    field = "hours"
