"""Session rows, and the acting user that a session or a user id stands for."""

from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, select, update

from crewpin.core.access import ActingUser
from crewpin.core.database import db
from crewpin.core.errors import UnauthorizedError
from crewpin.core.outbox import discard_pushes
from crewpin.core.realtime import close_session_sockets
from crewpin.core.serialization import AnyRow
from crewpin.users.models import Organization, OrganizationType, Role, User, UserSession, UserStatus
from crewpin.users.roles import compute_permissions

SESSION_LIFETIME = timedelta(days=90)
FACE_STEP_LIFETIME = timedelta(minutes=30)
MAX_CONSECUTIVE_MISMATCHES = 3
# How long after the last face mismatch the worker can still ask their manager to confirm a clock-in.
FACE_LOCKOUT_GRACE = timedelta(minutes=10)

_SELECT_ACTING_USER = (
    select(User.id, User.name, User.org_id, User.is_face_exempt, Organization.type.label("org_type"), Role.permissions)
    .join(User.organization)
    .join(User.role)
)
# Built once, because every authenticated request runs it.
_SELECT_SESSION = (
    _SELECT_ACTING_USER.add_columns(
        User.status,
        UserSession.is_face_step_pending,
        UserSession.expires_at,
        UserSession.revoked_at,
        UserSession.face_mismatch_count,
    )
    .join(UserSession, UserSession.user_id == User.id)
    .where(UserSession.id == bindparam("session_id"))
    .execution_options(has_stable_plan=True)
)


class SessionEndedError(UnauthorizedError):
    code = "session_ended"
    message = "Your session has ended. Please sign in again."


class DeactivatedError(UnauthorizedError):
    code = "deactivated"
    message = "Your account has been deactivated. Contact your agency if this is a mistake."


class FaceLockedOutError(UnauthorizedError):
    code = "face_locked_out"
    message = "We couldn't match your face. Please sign in again."


class FaceCheckRequiredError(UnauthorizedError):
    code = "face_check_required"
    message = "Complete the face check to finish signing in."


def create_session(user_id: UUID, *, is_face_step_pending: bool, now: datetime) -> UserSession:
    session = UserSession(
        id=uuid4(),
        user_id=user_id,
        is_face_step_pending=is_face_step_pending,
        created_at=now,
        expires_at=now + (FACE_STEP_LIFETIME if is_face_step_pending else SESSION_LIFETIME),
    )
    db.session.add(session)
    return session


def authenticate_session(
    session_id: UUID, *, now: datetime, allow_face_step: bool = False, allow_face_lockout: bool = False
) -> ActingUser:
    """Return the session's user with their current permissions, or raise an UnauthorizedError."""
    row = db.session.connection().execute(_SELECT_SESSION, {"session_id": session_id}).first()
    if row is not None and row.status is UserStatus.DEACTIVATED:
        raise DeactivatedError(f"user_id={row.id}")
    if row is not None and _is_in_lockout_grace(row, now=now):
        if not allow_face_lockout:
            raise FaceLockedOutError(f"session_id={session_id}")
        return replace(_build_acting_user(row), is_face_locked_out=True)
    if row is None or row.revoked_at is not None or row.expires_at <= now:
        raise SessionEndedError(f"session_id={session_id}")
    if row.is_face_step_pending and not allow_face_step:
        raise FaceCheckRequiredError(f"session_id={session_id}")
    return _build_acting_user(row)


def _is_in_lockout_grace(row: AnyRow, *, now: datetime) -> bool:
    is_locked_out = row.face_mismatch_count >= MAX_CONSECUTIVE_MISMATCHES and not row.is_face_step_pending
    return bool(is_locked_out and row.revoked_at is not None and now < row.revoked_at + FACE_LOCKOUT_GRACE)


def load_acting_user(user_id: UUID) -> ActingUser:
    """Return a user as an actor outside a request, such as in a job or a command."""
    return _build_acting_user(db.session.execute(_SELECT_ACTING_USER.where(User.id == user_id)).one())


def _build_acting_user(row: AnyRow) -> ActingUser:
    is_client = row.org_type is OrganizationType.CLIENT
    return ActingUser(
        id=row.id,
        name=row.name,
        org_id=row.org_id,
        is_client=is_client,
        is_face_exempt=row.is_face_exempt,
        permissions=compute_permissions(row.permissions, is_client=is_client),
    )


def revoke_session(session_id: UUID, *, now: datetime) -> None:
    _revoke_sessions(UserSession.id == session_id, now=now)


def revoke_user_sessions(user_id: UUID, *, now: datetime, except_session_id: UUID | None = None) -> None:
    conditions = (UserSession.user_id == user_id, UserSession.id != except_session_id)
    _revoke_sessions(*conditions, now=now)
    # A session that face mismatches have already revoked loses its FACE_LOCKOUT_GRACE.
    db.session.execute(update(UserSession).where(*conditions).values(face_mismatch_count=0))


def _revoke_sessions(*conditions: ColumnElement[bool], now: datetime) -> None:
    session_ids = db.session.scalars(
        update(UserSession)
        .where(UserSession.revoked_at.is_(None), *conditions)
        .values(revoked_at=now, push_token=None, push_platform=None)
        .returning(UserSession.id)
    ).all()
    close_session_sockets(session_ids)
    discard_pushes(session_ids)
