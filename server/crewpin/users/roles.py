"""The default roles, and the permissions that a role gives a user."""

from collections.abc import Iterable

from crewpin.core.permissions import Permission

STAFF_PERMISSIONS = frozenset(
    {
        Permission.SHIFTS_VIEW,
        Permission.TIMESHEETS_SUBMIT,
        Permission.PAY_VIEW,
        Permission.MESSAGES_SEND,
        Permission.TRAINING_VIEW,
        Permission.DOCUMENTS_UPLOAD,
    }
)
MANAGER_PERMISSIONS = STAFF_PERMISSIONS | {
    Permission.EVENTS_VIEW,
    Permission.SHIFTS_MANAGE,
    Permission.ATTENDANCE_CONFIRM,
    Permission.TIMESHEETS_APPROVE,
    Permission.INCIDENTS_REPORT,
    Permission.MAP_VIEW,
}
CLIENT_PERMISSIONS = frozenset({Permission.EVENTS_VIEW, Permission.INCIDENTS_REPORT, Permission.MESSAGES_SEND})

DEFAULT_ROLES = {
    "Staff": STAFF_PERMISSIONS,
    "Manager": MANAGER_PERMISSIONS,
    "Client": CLIENT_PERMISSIONS,
    "Admin": frozenset(Permission),
}

MAX_CLIENT_PERMISSIONS = CLIENT_PERMISSIONS | {
    Permission.MAP_VIEW,
    Permission.ATTENDANCE_CONFIRM,
    Permission.TIMESHEETS_APPROVE,
}


def compute_permissions(role_permissions: Iterable[str], *, is_client: bool) -> frozenset[Permission]:
    """A client's user has at most MAX_CLIENT_PERMISSIONS, whatever their role holds."""
    permissions = frozenset(map(Permission, role_permissions))
    return permissions & MAX_CLIENT_PERMISSIONS if is_client else permissions
