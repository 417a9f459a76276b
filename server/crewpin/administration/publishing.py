"""Tells open apps that accounts changed."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import union

from crewpin.core.database import db
from crewpin.core.permissions import Permission
from crewpin.core.realtime import publish_data_changed
from crewpin.users.queries import select_user_ids_with_permission

ADMINISTRATION_PERMISSIONS = (Permission.USERS_MANAGE, Permission.ROLES_MANAGE, Permission.EVENTS_MANAGE)
# Roles and organizations are listed with their user counts, and users with their role's and organization's names.
ADMINISTRATION_TAGS = ("Users", "Roles", "Organizations", "DeletionRequests", "AuditEntries")


def publish_accounts_changed(affected_user_ids: Iterable[UUID] = ()) -> None:
    """Refresh the administration screens, and the profile and tabs of each affected user."""
    administrator_ids = db.session.scalars(union(*map(select_user_ids_with_permission, ADMINISTRATION_PERMISSIONS)))
    publish_data_changed(administrator_ids.all(), tags=ADMINISTRATION_TAGS)
    publish_data_changed(affected_user_ids, tags=["Me"])
