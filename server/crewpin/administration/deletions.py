"""A user asks for their account to be deleted, and an admin completes the request within 30 days."""

import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from crewpin.administration.errors import (
    DeletionAlreadyCompletedError,
    DeletionAlreadyRequestedError,
    DeletionRequestNotFoundError,
)
from crewpin.administration.guards import lock_accounts, lock_accounts_as, lock_editable_user, protect_last_admin
from crewpin.administration.models import DeletionRequest, DeletionStatus
from crewpin.administration.offboarding import delete_account
from crewpin.administration.publishing import publish_accounts_changed
from crewpin.core.access import ActingUser
from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.database import JsonObject, db, translate_constraint_errors
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.core.serialization import serialize_row
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import notify_users
from crewpin.users.models import User, UserStatus
from crewpin.users.queries import lock_user, select_user_ids_with_permission
from crewpin.users.sessions import DeactivatedError

COMPLETION_PERIOD = timedelta(days=30)
REMINDER_LEAD_TIME = timedelta(days=7)


def select_deletion_requests(status: DeletionStatus | None = None) -> AnySelect:
    query = select(
        DeletionRequest.id,
        DeletionRequest.user_id,
        User.name.label("user_name"),
        DeletionRequest.status,
        DeletionRequest.requested_at,
        DeletionRequest.due_at,
        DeletionRequest.completed_at,
    ).join(User)
    if status is not None:
        query = query.where(DeletionRequest.status == status)
    return query.order_by(DeletionRequest.due_at, DeletionRequest.id)


def load_deletion_request(condition: ColumnElement[bool]) -> JsonObject:
    row = db.session.execute(select_deletion_requests().where(condition)).one_or_none()
    if row is None:
        raise DeletionRequestNotFoundError("no deletion request matches")
    return serialize_row(row)


def request_deletion(actor: ActingUser, *, now: datetime) -> None:
    user = _lock_own_account(actor)
    with translate_constraint_errors({"uq_deletion_requests_user_id": DeletionAlreadyRequestedError}):
        db.session.add(DeletionRequest(user_id=user.id, requested_at=now, due_at=now + COMPLETION_PERIOD))
    user.status = UserStatus.DELETION_REQUESTED
    notify_users(
        _list_user_manager_ids(),
        kind=NotificationKind.DELETION_REQUESTED,
        title="Account deletion requested",
        body=f"{user.name} asked for their account to be deleted. Complete it within {COMPLETION_PERIOD.days} days.",
        data={"userId": user.id},
        now=now,
    )
    publish_accounts_changed([user.id])


def withdraw_deletion_request(actor: ActingUser) -> None:
    user = _lock_own_account(actor)
    request = db.session.scalar(select(DeletionRequest).where(DeletionRequest.user_id == user.id))
    if request is None:
        raise DeletionRequestNotFoundError(f"user_id={user.id}")
    db.session.delete(request)
    user.status = UserStatus.ACTIVE
    publish_accounts_changed([user.id])


def complete_deletion(request_id: UUID, *, actor: ActingUser, now: datetime) -> None:
    actor = lock_accounts_as(actor, Permission.USERS_MANAGE)
    request = db.session.get(DeletionRequest, request_id)
    if request is None:
        raise DeletionRequestNotFoundError(f"request_id={request_id}")
    if request.status is DeletionStatus.DONE:
        raise DeletionAlreadyCompletedError(f"request_id={request_id}")

    user = lock_editable_user(request.user_id, actor=actor)
    with protect_last_admin():
        user.status = UserStatus.DEACTIVATED
    delete_account(user, actor=actor, now=now)
    request.status = DeletionStatus.DONE
    request.completed_at = now
    record_audit_entry(AuditAction.USER_DELETED, actor_id=actor.id, subject_id=user.id, subject_name=user.name, now=now)
    publish_accounts_changed()


def send_deletion_reminders(now: datetime) -> None:
    """Remind admins once in the week before a request is due, and then each day that it is overdue."""
    query = select_deletion_requests(DeletionStatus.PENDING).where(DeletionRequest.due_at <= now + REMINDER_LEAD_TIME)
    recipient_ids = _list_user_manager_ids()
    for request in db.session.execute(query).all():
        days_left = math.ceil((request.due_at - now) / timedelta(days=1))
        due_text = "is overdue" if days_left <= 0 else f"is due in {days_left} day{'s' if days_left > 1 else ''}"
        notify_users(
            recipient_ids,
            kind=NotificationKind.DELETION_DUE,
            title=f"An account deletion {due_text}",
            body=f"{request.user_name} is waiting for their account to be deleted.",
            data={"userId": request.user_id},
            key=f"deletion-due:{request.id}:{min(days_left, 1)}",
            now=now,
        )


def _lock_own_account(actor: ActingUser) -> User:
    lock_accounts()
    user = lock_user(actor.id)
    # Writing the status would undo a deactivation that was committed after this request was authenticated.
    if user.status is UserStatus.DEACTIVATED:
        raise DeactivatedError(f"user_id={user.id}")
    return user


def _list_user_manager_ids() -> list[UUID]:
    return list(db.session.scalars(select_user_ids_with_permission(Permission.USERS_MANAGE)))
