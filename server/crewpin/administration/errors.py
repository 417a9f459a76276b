from crewpin.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


class UserNotFoundError(NotFoundError):
    code = "user_not_found"
    message = "We couldn't find that person."


class RoleNotFoundError(NotFoundError):
    code = "role_not_found"
    message = "We couldn't find that role."


class OrganizationNotFoundError(NotFoundError):
    code = "organization_not_found"
    message = "We couldn't find that client."


class DeletionRequestNotFoundError(NotFoundError):
    code = "deletion_request_not_found"
    message = "We couldn't find that deletion request. It may have been withdrawn."


class UnknownRoleError(InvalidInputError):
    code = "unknown_role"
    message = "That role no longer exists. Choose another."
    field = "roleId"


class UnknownOrganizationError(InvalidInputError):
    code = "unknown_organization"
    message = "That client no longer exists. Choose another."
    field = "orgId"


class PermissionNotHeldError(ForbiddenError):
    code = "permission_not_held"
    message = "You can't give anyone a permission that you don't have yourself."


class UserNotEditableError(ForbiddenError):
    code = "user_not_editable"
    message = "This person has a permission that you don't have, so you can't change their account."


class RoleNotEditableError(ForbiddenError):
    code = "role_not_editable"
    message = "This role has a permission that you don't have, so you can't change it."


class LastAdminError(ConflictError):
    code = "last_admin"
    message = "That would leave nobody who can manage users and roles. Make someone else an admin first."


class UserDeletedError(ConflictError):
    code = "user_deleted"
    message = "This account has been deleted."


class UserDeactivatedError(ConflictError):
    code = "user_deactivated"
    message = "This account is deactivated. Reactivate it first."


class PasswordAlreadySetError(ConflictError):
    code = "password_already_set"
    message = "This person has already set a password. Reset it instead."


class RoleNameTakenError(ConflictError):
    code = "role_name_taken"
    message = "There's already a role with this name."
    field = "name"


class RoleInUseError(ConflictError):
    code = "role_in_use"
    message = "People still have this role. Give them another one first."


class OrganizationNameTakenError(ConflictError):
    code = "organization_name_taken"
    message = "There's already an organization with this name."
    field = "name"


class DeletionAlreadyRequestedError(ConflictError):
    code = "deletion_already_requested"
    message = "You've already asked for your account to be deleted."


class DeletionAlreadyCompletedError(ConflictError):
    code = "deletion_already_completed"
    message = "This account has already been deleted."
