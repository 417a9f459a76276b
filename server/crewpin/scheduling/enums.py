from enum import StrEnum


class ShiftStatus(StrEnum):
    OPEN = "open"
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class ClockEventStatus(StrEnum):
    ACCEPTED = "accepted"
    PENDING_CONFIRMATION = "pending_confirmation"
    REJECTED = "rejected"


class ShiftPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"
    OPEN = "open"


class AttendanceState(StrEnum):
    """In the roster's order: problems first."""

    TO_CONFIRM = "to_confirm"
    NOT_ARRIVED = "not_arrived"
    UNFILLED = "unfilled"
    TRAVELLING = "travelling"
    CLOCKED_IN = "clocked_in"
    EXPECTED = "expected"
    FINISHED = "finished"
    NO_SHOW = "no_show"
