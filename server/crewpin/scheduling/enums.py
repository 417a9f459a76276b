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
