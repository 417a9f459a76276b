"""Which groups alert a user, and the devices that receive their pushes."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db, translate_constraint_errors
from crewpin.core.errors import ConflictError
from crewpin.core.outbox import discard_pushes
from crewpin.core.permissions import Permission
from crewpin.notifications.kinds import NotificationGroup
from crewpin.notifications.models import MutedGroup
from crewpin.users.models import PushPlatform, UserSession

# A user is offered a group's switch when they have any of its permissions.
PERMISSIONS_BY_GROUP = {
    NotificationGroup.MESSAGES: {Permission.MESSAGES_SEND},
    NotificationGroup.SHIFTS: {Permission.SHIFTS_VIEW, Permission.EVENTS_VIEW},
    NotificationGroup.OPEN_SHIFTS: {Permission.SHIFTS_VIEW},
    NotificationGroup.ATTENDANCE: {Permission.SHIFTS_VIEW},
    NotificationGroup.PAY: {Permission.TIMESHEETS_SUBMIT, Permission.PAY_VIEW},
    NotificationGroup.TRAINING: {Permission.TRAINING_VIEW, Permission.DOCUMENTS_UPLOAD},
    NotificationGroup.TEAM: {
        Permission.SHIFTS_MANAGE,
        Permission.ATTENDANCE_CONFIRM,
        Permission.TIMESHEETS_APPROVE,
        Permission.DOCUMENTS_REVIEW,
    },
    NotificationGroup.ADMINISTRATION: {Permission.INCIDENTS_REPORT, Permission.USERS_MANAGE},
}


def list_group_settings(user: ActingUser) -> list[JsonObject]:
    muted_groups = set(db.session.scalars(select(MutedGroup.group).where(MutedGroup.user_id == user.id)))
    return [
        {"group": group, "is_enabled": group not in muted_groups}
        for group, permissions in PERMISSIONS_BY_GROUP.items()
        if permissions & user.permissions
    ]


def set_group_enabled(user_id: UUID, *, group: NotificationGroup, is_enabled: bool) -> None:
    if is_enabled:
        db.session.execute(delete(MutedGroup).where(MutedGroup.user_id == user_id, MutedGroup.group == group))
    else:
        db.session.execute(insert(MutedGroup).values(user_id=user_id, group=group).on_conflict_do_nothing())


def assign_push_token(session_id: UUID, *, token: str, platform: PushPlatform) -> None:
    """Give token to the session, and take it from any other session on the same phone."""
    previous_session_ids = db.session.scalars(
        update(UserSession)
        .where(UserSession.push_token == token, UserSession.id != session_id)
        .values(push_token=None, push_platform=None)
        .returning(UserSession.id)
    ).all()
    discard_pushes(previous_session_ids)
    with translate_constraint_errors({"uq_user_sessions_push_token": ConflictError}):
        db.session.execute(
            update(UserSession)
            .where(UserSession.id == session_id, UserSession.revoked_at.is_(None))
            .values(push_token=token, push_platform=platform)
        )
