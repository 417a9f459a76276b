from crewpin.core.errors import (
    ApiError,
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    TooManyRequestsError,
    UnauthorizedError,
)


class FailedAttemptError(ApiError):
    """A wrong password, code or face. The route commits before it answers, so that the attempt is counted."""


class InvalidCredentialsError(FailedAttemptError, UnauthorizedError):
    code = "invalid_credentials"
    message = "That email and password don't match."


class WrongPasswordError(FailedAttemptError, InvalidInputError):
    code = "wrong_password"
    message = "That isn't your current password."
    field = "currentPassword"


class InvalidCodeError(FailedAttemptError, UnauthorizedError):
    code = "invalid_code"
    message = "That code isn't right. Check the text message and try again."
    field = "code"


class CodeExpiredError(UnauthorizedError):
    code = "code_expired"
    message = "That code has expired. Ask for a new one."
    field = "code"


class CodeAttemptsExhaustedError(UnauthorizedError):
    code = "code_attempts_exhausted"
    message = "Too many wrong codes. Ask for a new one."
    field = "code"


class ResendTooSoonError(TooManyRequestsError):
    code = "resend_too_soon"
    message = "We've just sent you a code. You can ask for another after a minute."


class PhoneSignInUnavailableError(ConflictError):
    code = "phone_sign_in_unavailable"
    message = "Phone sign-in isn't available. Sign in with your email and password."


class FaceMismatchError(FailedAttemptError, ForbiddenError):
    code = "face_mismatch"


class FaceAttemptsExhaustedError(FailedAttemptError, UnauthorizedError):
    code = "face_attempts_exhausted"
    message = "We couldn't match your face, so you've been signed out. Try again, or ask your agency for help."


class FaceStepCompleteError(ConflictError):
    code = "face_step_complete"
    message = "You're already signed in."


class ConsentRequiredError(InvalidInputError):
    code = "consent_required"
    message = "We need your consent before we can save your face."
    field = "hasConsent"


class WeakPasswordError(InvalidInputError):
    code = "weak_password"
    message = "That password is too common or easy to guess. Try three unrelated words."
    field = "password"


class InvalidLinkError(InvalidInputError):
    code = "invalid_link"
    message = "This link has expired or has already been used."
    field = "token"
