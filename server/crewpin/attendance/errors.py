from crewpin.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


class ClockEventNotFoundError(NotFoundError):
    code = "clock_event_not_found"
    message = "We couldn't find that clock-in."


class ClockEventIdTakenError(ConflictError):
    code = "clock_event_id_taken"
    message = "This id belongs to a different clock event."


class ClockEventNotPendingError(ConflictError):
    code = "clock_event_not_pending"
    message = "This clock-in has already been reviewed."


class AlreadyClockedInError(ConflictError):
    code = "already_clocked_in"
    message = "Already clocked in."


class AlreadyClockedOutError(ConflictError):
    code = "already_clocked_out"
    message = "This shift has already been clocked out."


class NotClockedInError(ConflictError):
    code = "not_clocked_in"
    message = "There is no clock-in for this shift yet."


class OwnTimeError(ForbiddenError):
    code = "own_time"
    message = "Another manager has to confirm or record your own time."


class InvalidRecordedTimeError(InvalidInputError):
    code = "invalid_recorded_time"
    field = "at"


class NoShowTooEarlyError(ConflictError):
    code = "no_show_too_early"
    message = "You can mark a no-show once the shift has started."
