from crewpin.core.errors import ConflictError, InvalidInputError


class ShiftTakenError(ConflictError):
    code = "shift_taken"
    message = "Someone else has already taken this shift."


class AlreadyReplacedError(ConflictError):
    code = "already_replaced"
    message = "This person has already been replaced."


class NotEligibleError(ConflictError):
    code = "not_eligible"


class ShiftFinishedError(ConflictError):
    code = "shift_finished"
    message = "This shift is finished. Change its timesheet instead."


class InvalidFieldError(InvalidInputError):
    """A request field that is well formed but does not fit the stored data."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__(f"field={field}", message=message, fields={field: message})
