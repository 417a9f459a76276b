from enum import StrEnum


class ClockEventType(StrEnum):
    IN = "in"
    OUT = "out"


class RejectReason(StrEnum):
    OUTSIDE_GEOFENCE = "outside_geofence"
    OUTSIDE_WINDOW = "outside_window"
    FACE_MISMATCH = "face_mismatch"
    REJECTED_BY_MANAGER = "rejected_by_manager"


class ClockEventFlag(StrEnum):
    """Something about a clock event that a reviewer should know."""

    WEAK_GPS = "weak_gps"
    MOCKED_LOCATION = "mocked_location"
    NO_LOCATION = "no_location"
    NO_FACE_CHECK = "no_face_check"
    FACE_MISMATCH = "face_mismatch"
    REVIEW_REQUESTED = "review_requested"
    OUTSIDE_WINDOW = "outside_window"
    MARKED_NO_SHOW = "marked_no_show"
    OFFLINE = "offline"
    CLOCK_SKEW = "clock_skew"
    OFF_SITE = "off_site"
    AUTO_CLOSED = "auto_closed"
    INTERRUPTED = "interrupted"
    RECORDED_BY_MANAGER = "recorded_by_manager"
    SELF_REVIEWED = "self_reviewed"


class ClockEventConflict(StrEnum):
    """Why a queued clock event could not be applied to its shift."""

    SHIFT_REASSIGNED = "shift_reassigned"
    SHIFT_CANCELLED = "shift_cancelled"
    ALREADY_RECORDED = "already_recorded"
    NO_CLOCK_IN = "no_clock_in"
