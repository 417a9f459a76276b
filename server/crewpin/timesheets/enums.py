from enum import StrEnum


class TimesheetStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"


class TimesheetFlag(StrEnum):
    """A reason for individual review. Any flag excludes a timesheet from bulk approval."""

    OFFLINE = "offline"
    CLOCK_SKEW = "clock_skew"
    AUTO_CLOSED = "auto_closed"
    OFF_SITE = "off_site"
    RECORDED_BY_MANAGER = "recorded_by_manager"
    # The shift was cancelled, or its worker deactivated, while the worker was clocked in.
    INTERRUPTED = "interrupted"
    # The worker confirmed, recorded or approved their own time because nobody else could.
    SELF_REVIEWED = "self_reviewed"
    CORRECTED = "corrected"
    OFF_SCHEDULE = "off_schedule"
    OWN_RATE = "own_rate"
    # Bulk approval found another timesheet of the same user for part of the same time.
    OVERLAP = "overlap"


class ClockInBlock(StrEnum):
    """The state of a clock-in that prevents the approval of its timesheet."""

    PENDING = "pending"
    REJECTED = "rejected"


class HistoryAction(StrEnum):
    CLOCKED_IN = "clocked_in"
    CLOCKED_OUT = "clocked_out"
    AUTO_CLOSED = "auto_closed"
    CLOCK_OUT_SYNCED = "clock_out_synced"
    CLOCK_IN_CONFIRMED = "clock_in_confirmed"
    CLOCK_IN_REJECTED = "clock_in_rejected"
    ADDED_BY_MANAGER = "added_by_manager"
    EDITED = "edited"
    CORRECTED = "corrected"
    SUBMITTED = "submitted"
    REJECTED = "rejected"
    ADJUSTED = "adjusted"
    APPROVED = "approved"
    MARKED_NO_SHOW = "marked_no_show"
    NO_SHOW_CLEARED = "no_show_cleared"
    PAY_ADJUSTED = "pay_adjusted"
    PAID = "paid"


class PayLineKind(StrEnum):
    TIMESHEET = "timesheet"
    ADJUSTMENT = "adjustment"
