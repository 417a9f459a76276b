from crewpin.core.errors import ConflictError, InvalidInputError, NotFoundError


class TrainingModuleNotFoundError(NotFoundError):
    code = "training_module_not_found"
    message = "We couldn't find that training module."


class TrainingAssignmentNotFoundError(NotFoundError):
    code = "training_assignment_not_found"
    message = "We couldn't find that training."


class ModuleInUseError(ConflictError):
    code = "training_module_in_use"
    message = "A position requires this module or someone has completed it, so it can't be deleted."


class AlreadyAssignedError(ConflictError):
    code = "training_already_assigned"
    message = "This person already has this training."


class AlreadyCompletedError(ConflictError):
    code = "training_already_completed"
    message = "This training is already complete."


class QuestionsChangedError(ConflictError):
    code = "training_questions_changed"
    message = "The questions have changed since you opened them. Please answer them again."


class InvalidAnswersError(InvalidInputError):
    code = "invalid_answers"
    message = "Choose one answer for each question."
    field = "answers"


class InvalidTraineeError(InvalidInputError):
    code = "invalid_trainee"
    message = "Choose someone who is active and whose role can open training."
    field = "userId"


class UnknownModuleError(InvalidInputError):
    code = "unknown_training_module"
    message = "One of these training modules no longer exists."
    field = "moduleIds"
