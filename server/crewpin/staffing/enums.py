from enum import StrEnum


class IneligibilityReason(StrEnum):
    ALREADY_BOOKED = "already_booked"
    UNAVAILABLE = "unavailable"
    NOT_IN_POSITION = "not_in_position"
    CERTIFICATION_MISSING = "certification_missing"
    TRAINING_INCOMPLETE = "training_incomplete"


class ReadinessGap(StrEnum):
    UNFILLED = "unfilled"
    NO_SHOW = "no_show"
    INELIGIBLE = "ineligible"
    NEVER_SIGNED_IN = "never_signed_in"
    UNCONFIRMED = "unconfirmed"


class EventPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"
