from enum import StrEnum


class MissingTimesheetState(StrEnum):
    NO_RECORD = "no_record"
    CLOCKED_IN = "clocked_in"
    DRAFT = "draft"
    REJECTED = "rejected"
    # Unapplied work: clock events that a manager has acknowledged.
    SHIFT_CANCELLED = "shift_cancelled"
    SHIFT_REASSIGNED = "shift_reassigned"
