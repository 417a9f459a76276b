"""What a notification is about, and the settings group that switches it off."""

from enum import StrEnum, auto


class NotificationGroup(StrEnum):
    MESSAGES = auto()
    SHIFTS = auto()
    OPEN_SHIFTS = auto()
    ATTENDANCE = auto()
    PAY = auto()
    TRAINING = auto()
    TEAM = auto()
    ADMINISTRATION = auto()


class NotificationKind(StrEnum):
    MESSAGE = auto()
    SHIFT_ASSIGNED = auto()
    SHIFT_CHANGED = auto()
    SHIFT_CANCELLED = auto()
    SHIFT_UNASSIGNED = auto()
    SHIFT_CONFIRMATION_REMINDER = auto()
    EVENT_CHANGED = auto()
    SHIFT_OPENED = auto()
    CLOCK_IN_CONFIRMED = auto()
    CLOCK_IN_REJECTED = auto()
    CLOCK_EVENT_RECORDED = auto()
    CLOCK_OUT_REMINDER = auto()
    SHIFT_AUTO_CLOSED = auto()
    NO_SHOW_MARKED = auto()
    TIMESHEET_REMINDER = auto()
    TIMESHEET_APPROVED = auto()
    TIMESHEET_REJECTED = auto()
    TIMESHEET_ADJUSTED = auto()
    PAY_ADJUSTED = auto()
    PAY_PAID = auto()
    TRAINING_ASSIGNED = auto()
    TRAINING_DUE = auto()
    CERTIFICATION_EXPIRING = auto()
    CERTIFICATION_VERIFIED = auto()
    CERTIFICATION_REJECTED = auto()
    CLOCK_IN_PENDING = auto()
    STAFF_NOT_ARRIVED = auto()
    SHIFT_RELEASED = auto()
    SHIFT_CLAIMED = auto()
    EVENT_ASSIGNED = auto()
    TIMESHEET_SUBMITTED = auto()
    CERTIFICATION_SUBMITTED = auto()
    REQUIREMENT_LAPSED = auto()
    INCIDENT_REPORTED = auto()
    INCIDENT_RESOLVED = auto()
    DELETION_REQUESTED = auto()
    DELETION_DUE = auto()


KINDS_BY_GROUP = {
    NotificationGroup.MESSAGES: [NotificationKind.MESSAGE],
    NotificationGroup.SHIFTS: [
        NotificationKind.SHIFT_ASSIGNED,
        NotificationKind.SHIFT_CHANGED,
        NotificationKind.SHIFT_CANCELLED,
        NotificationKind.SHIFT_UNASSIGNED,
        NotificationKind.SHIFT_CONFIRMATION_REMINDER,
        NotificationKind.EVENT_CHANGED,
    ],
    NotificationGroup.OPEN_SHIFTS: [NotificationKind.SHIFT_OPENED],
    NotificationGroup.ATTENDANCE: [
        NotificationKind.CLOCK_IN_CONFIRMED,
        NotificationKind.CLOCK_IN_REJECTED,
        NotificationKind.CLOCK_EVENT_RECORDED,
        NotificationKind.CLOCK_OUT_REMINDER,
        NotificationKind.SHIFT_AUTO_CLOSED,
        NotificationKind.NO_SHOW_MARKED,
    ],
    NotificationGroup.PAY: [
        NotificationKind.TIMESHEET_REMINDER,
        NotificationKind.TIMESHEET_APPROVED,
        NotificationKind.TIMESHEET_REJECTED,
        NotificationKind.TIMESHEET_ADJUSTED,
        NotificationKind.PAY_ADJUSTED,
        NotificationKind.PAY_PAID,
    ],
    NotificationGroup.TRAINING: [
        NotificationKind.TRAINING_ASSIGNED,
        NotificationKind.TRAINING_DUE,
        NotificationKind.CERTIFICATION_EXPIRING,
        NotificationKind.CERTIFICATION_VERIFIED,
        NotificationKind.CERTIFICATION_REJECTED,
    ],
    NotificationGroup.TEAM: [
        NotificationKind.CLOCK_IN_PENDING,
        NotificationKind.STAFF_NOT_ARRIVED,
        NotificationKind.SHIFT_RELEASED,
        NotificationKind.SHIFT_CLAIMED,
        NotificationKind.EVENT_ASSIGNED,
        NotificationKind.TIMESHEET_SUBMITTED,
        NotificationKind.CERTIFICATION_SUBMITTED,
        NotificationKind.REQUIREMENT_LAPSED,
    ],
    NotificationGroup.ADMINISTRATION: [
        NotificationKind.INCIDENT_REPORTED,
        NotificationKind.INCIDENT_RESOLVED,
        NotificationKind.DELETION_REQUESTED,
        NotificationKind.DELETION_DUE,
    ],
}

GROUP_BY_KIND = {kind: group for group, kinds in KINDS_BY_GROUP.items() for kind in kinds}
