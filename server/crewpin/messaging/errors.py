from crewpin.core.errors import ConflictError, InvalidInputError, NotFoundError


class ThreadNotFoundError(NotFoundError):
    code = "thread_not_found"
    message = "This conversation isn't available to you."


class MessageNotFoundError(NotFoundError):
    code = "message_not_found"
    message = "We couldn't find that message."


class ContactNotFoundError(NotFoundError):
    code = "contact_not_found"
    message = "You can only message people you work with."


class InvalidThreadMembersError(InvalidInputError):
    code = "invalid_thread_members"
    message = "Choose one other person."
    field = "memberIds"


class RecipientUnavailableError(ConflictError):
    code = "recipient_unavailable"
    message = "This person can no longer receive your messages."


class MessageIdInUseError(ConflictError):
    code = "message_id_in_use"
    message = "This message couldn't be sent. Please write it again."
