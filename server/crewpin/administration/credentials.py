"""Invitations, and resets of a user's password or face. An admin never sees or sets either."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from crewpin.administration.errors import PasswordAlreadySetError, UserDeactivatedError
from crewpin.administration.guards import lock_accounts_as, lock_editable_user, match_roles_within
from crewpin.administration.publishing import publish_accounts_changed
from crewpin.administration.user_queries import IS_AWAITING_INVITATION
from crewpin.auth.face import erase_face
from crewpin.auth.mails import build_forced_reset_mail
from crewpin.auth.password_links import RESET_LIFETIME, create_password_link, send_invitations
from crewpin.auth.passwords import replace_password_hash
from crewpin.auth.throttling import ACCOUNT_FAILURE_LIMIT
from crewpin.core.access import ActingUser
from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.database import db
from crewpin.core.permissions import Permission
from crewpin.users.agency import get_agency_settings
from crewpin.users.mail import send_account_mail
from crewpin.users.models import User, UserStatus
from crewpin.users.sessions import revoke_user_sessions

# Keeps one request well within the app's timeout.
INVITATION_BATCH_SIZE = 1000


@dataclass(frozen=True)
class InvitationBatch:
    invited_count: int
    remaining_count: int


def resend_invitation(user_id: UUID, *, actor: ActingUser, now: datetime) -> None:
    user = _lock_active_user(user_id, actor=actor)
    if user.password_hash is not None:
        raise PasswordAlreadySetError(f"user_id={user_id}")
    send_invitations([user], now=now)
    publish_accounts_changed()


def invite_next_batch(*, held_permissions: Iterable[Permission], now: datetime) -> InvitationBatch:
    """Invite users who have had no invitation and whose role is within held_permissions. The caller locks accounts."""
    query = select(User).join(User.role).where(IS_AWAITING_INVITATION, match_roles_within(held_permissions))
    waiting_count = db.session.scalars(query.with_only_columns(func.count(User.id))).one()
    users = db.session.scalars(query.limit(INVITATION_BATCH_SIZE)).all()
    send_invitations(users, now=now)
    publish_accounts_changed()
    return InvitationBatch(len(users), waiting_count - len(users))


def force_password_reset(user_id: UUID, *, actor: ActingUser, now: datetime) -> None:
    """Remove the password, end the user's sessions, and mail them a reset link."""
    user = _lock_active_user(user_id, actor=actor)
    replace_password_hash(user, None, now=now)
    link = create_password_link(user.id, lifetime=RESET_LIFETIME, now=now)
    agency_name = get_agency_settings().name
    send_account_mail(user, build_forced_reset_mail(agency_name, link=link), agency_name=agency_name)
    record_audit_entry(
        AuditAction.PASSWORD_RESET, actor_id=actor.id, subject_id=user.id, subject_name=user.name, now=now
    )
    publish_accounts_changed()


def reset_face(user_id: UUID, *, actor: ActingUser, now: datetime) -> None:
    actor = lock_accounts_as(actor, Permission.USERS_MANAGE)
    clear_face_enrolment(lock_editable_user(user_id, actor=actor), actor_id=actor.id, now=now)


def clear_face_enrolment(user: User, *, actor_id: UUID | None, now: datetime) -> None:
    """Erase the face, lift the lockout that mismatches cause, and sign the user out so that they enrol again."""
    erase_face(user)
    revoke_user_sessions(user.id, now=now)
    ACCOUNT_FAILURE_LIMIT.clear_hits(str(user.id))
    record_audit_entry(AuditAction.FACE_RESET, actor_id=actor_id, subject_id=user.id, subject_name=user.name, now=now)
    publish_accounts_changed()


def _lock_active_user(user_id: UUID, *, actor: ActingUser) -> User:
    user = lock_editable_user(user_id, actor=lock_accounts_as(actor, Permission.USERS_MANAGE))
    if user.status is UserStatus.DEACTIVATED:
        raise UserDeactivatedError(f"user_id={user_id}")
    return user
