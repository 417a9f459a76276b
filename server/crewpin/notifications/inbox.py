"""Reads and clears a user's notifications."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update

from crewpin.core.bulk import delete_in_batches
from crewpin.core.database import JsonObject, db
from crewpin.core.errors import NotFoundError
from crewpin.core.pagination import AnySelect
from crewpin.core.realtime import publish_data_changed
from crewpin.core.serialization import serialize_row
from crewpin.notifications.models import MutedGroup, Notification

NOTIFICATION_RETENTION = timedelta(days=90)


class NotificationNotFoundError(NotFoundError):
    code = "notification_not_found"
    message = "This notification is no longer available."


def select_notifications(user_id: UUID) -> AnySelect:
    return (
        select(
            Notification.id,
            Notification.kind,
            Notification.title,
            Notification.body,
            Notification.data,
            Notification.created_at,
            Notification.read_at,
        )
        .where(Notification.user_id == user_id)
        .order_by(Notification.created_at.desc(), Notification.id.desc())
    )


def count_unread_notifications(user_id: UUID) -> int:
    query = select(func.count()).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    return db.session.execute(query).scalar_one()


def mark_notification_read(notification_id: UUID, *, user_id: UUID, now: datetime) -> JsonObject:
    _mark_read(Notification.id == notification_id, user_id=user_id, now=now)
    row = db.session.execute(select_notifications(user_id).where(Notification.id == notification_id)).first()
    if row is None:
        raise NotificationNotFoundError(f"notification_id={notification_id} user_id={user_id}")
    return serialize_row(row)


def mark_all_notifications_read(user_id: UUID, *, now: datetime) -> None:
    _mark_read(user_id=user_id, now=now)


def mark_key_read(key: str, *, user_id: UUID, now: datetime) -> None:
    """Mark the notification with key as read, for a user who has seen its subject elsewhere."""
    _mark_read(Notification.key == key, user_id=user_id, now=now)


def purge_notifications(now: datetime) -> None:
    delete_in_batches(Notification, Notification.created_at < now - NOTIFICATION_RETENTION)


def erase_notifications(user_id: UUID) -> None:
    db.session.execute(delete(Notification).where(Notification.user_id == user_id))
    db.session.execute(delete(MutedGroup).where(MutedGroup.user_id == user_id))


def _mark_read(*conditions: ColumnElement[bool], user_id: UUID, now: datetime) -> None:
    statement = (
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None), *conditions)
        .values(read_at=now)
    )
    if db.session.connection().execute(statement).rowcount:
        publish_data_changed([user_id], ["Notifications"])
