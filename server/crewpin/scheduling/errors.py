from crewpin.core.errors import ConflictError, InvalidInputError, NotFoundError
from crewpin.scheduling.models import MAX_SHIFTS_PER_EVENT


class VenueNotFoundError(NotFoundError):
    code = "venue_not_found"
    message = "We couldn't find that venue."


class VenueInUseError(ConflictError):
    code = "venue_in_use"
    message = "This venue has events, so it can't be deleted."


class PositionNotFoundError(NotFoundError):
    code = "position_not_found"
    message = "We couldn't find that position."


class PositionNameTakenError(InvalidInputError):
    code = "position_name_taken"
    message = "There is already a position with this name."
    field = "name"


class PositionInUseError(ConflictError):
    code = "position_in_use"
    message = "This position has upcoming shifts, so it can't be deleted."


class EventNotFoundError(NotFoundError):
    code = "event_not_found"
    message = "We couldn't find that event."


class ShiftNotFoundError(NotFoundError):
    code = "shift_not_found"
    message = "We couldn't find that shift. It may have been given to someone else."


class ShiftCancelledError(ConflictError):
    code = "shift_cancelled"
    message = "This shift has been cancelled."


class ShiftStartedError(ConflictError):
    code = "shift_started"
    message = "This shift has already been clocked in to."


class ShiftEndedError(ConflictError):
    code = "shift_ended"
    message = "This shift has already ended."


class ShiftUnassignedError(ConflictError):
    code = "shift_unassigned"
    message = "Nobody is booked for this shift."


class OnTheWayTooEarlyError(ConflictError):
    code = "on_the_way_too_early"
    message = "You can say you're on your way from an hour before the shift starts."


class EventCancelledError(ConflictError):
    code = "event_cancelled"
    message = "This event has been cancelled."


class ShiftOverlapError(ConflictError):
    code = "shift_overlap"
    message = "That would book someone for two shifts at the same time."


class InvalidAssigneeError(InvalidInputError):
    code = "invalid_assignee"
    message = "This person is deactivated or doesn't work shifts."
    field = "userId"


class MarkedNoShowError(ConflictError):
    code = "marked_no_show"
    message = "This shift is marked as a no-show. Talk to your manager."


class TooManyShiftsError(InvalidInputError):
    code = "too_many_shifts"
    message = f"An event can have at most {MAX_SHIFTS_PER_EVENT:,} shifts."
    field = "shiftCount"
