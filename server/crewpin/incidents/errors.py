from crewpin.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


class IncidentNotFoundError(NotFoundError):
    code = "incident_not_found"
    message = "We couldn't find that incident."


class IncidentStatusError(ConflictError):
    code = "incident_status_changed"


class IncidentIdConflictError(ConflictError):
    code = "incident_id_conflict"
    message = "This report could not be saved. Check the list of incidents before sending it again."


class IncidentNotResolvableError(ForbiddenError):
    code = "incident_not_resolvable"
    message = "Only the agency's managers for this event can change that."


class SubjectNotOnEventError(InvalidInputError):
    code = "subject_not_on_event"
    message = "Choose someone who is working this event."
    field = "subjectUserId"


class NotAPhotoError(InvalidInputError):
    code = "not_a_photo"
    message = "Attach photos only."
    field = "photoRefs"


class IncidentAlreadySentError(ConflictError):
    code = "incident_already_sent"
    message = "This report arrived before your latest changes. Send those in a new report."
