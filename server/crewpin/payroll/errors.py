from crewpin.core.errors import ConflictError, NotFoundError


class PayRunNotFoundError(NotFoundError):
    code = "pay_run_not_found"
    message = "We couldn't find that pay run."


class PayPeriodNotFoundError(NotFoundError):
    code = "pay_period_not_found"
    message = "We couldn't find that pay period."


class NothingToPayError(ConflictError):
    code = "nothing_to_pay"
    message = "There are no approved hours left to pay up to that date."


class PayRunPaidError(ConflictError):
    code = "pay_run_paid"
    message = "This pay run is already marked as paid."
