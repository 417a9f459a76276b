from crewpin.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


class CertificationNotFoundError(NotFoundError):
    code = "certification_not_found"
    message = "We couldn't find that certification."


class DocumentNotFoundError(NotFoundError):
    code = "document_not_found"
    message = "We couldn't find that document."


class StaleCertificationError(ConflictError):
    code = "certification_changed"
    message = "This certification has changed since you opened it. Check it and try again."


class OwnCertificationError(ForbiddenError):
    code = "own_certification"
    message = "Someone else has to review your own certification."


class OtherOwnerError(ForbiddenError):
    code = "other_owner"
    message = "You can only add your own certifications and documents."


class ExpiryBeforeIssueError(InvalidInputError):
    code = "expiry_before_issue"
    message = "The expiry date can't be before the issue date."
    field = "expiresAt"
