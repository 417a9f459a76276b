"""Sends messages and records that they were read. The REST routes and the socket both call these functions."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from crewpin.core.database import JsonObject, db, translate_constraint_errors
from crewpin.core.realtime import FrameType, publish_frame
from crewpin.messaging.errors import MessageIdInUseError, RecipientUnavailableError
from crewpin.messaging.history import get_message, get_message_sequence
from crewpin.messaging.membership import ThreadAccess, is_contact, match_members
from crewpin.messaging.models import Message, ReadMarker, Thread
from crewpin.messaging.threads import PREVIEW_LENGTH
from crewpin.notifications.inbox import mark_key_read
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.models import Notification
from crewpin.notifications.service import notify_users
from crewpin.users.models import User

ERASED_MESSAGE_TEXT = "Message deleted"


@dataclass(frozen=True, kw_only=True)
class MessageDraft:
    id: UUID
    text: str
    sent_at: datetime
    offline: bool


class SendResult(NamedTuple):
    message: JsonObject
    is_new: bool


def send_message(access: ThreadAccess, draft: MessageDraft, *, now: datetime) -> SendResult:
    """Store draft and deliver it to the members. A repeated id returns the stored message and delivers nothing."""
    thread = _lock_thread(access, now=now)
    stored = db.session.get(Message, draft.id)
    if stored is not None:
        if (stored.thread_id, stored.sender_id) != (thread.id, access.user.id):
            raise MessageIdInUseError(f"message_id={draft.id}")
        return SendResult(get_message(draft.id, access), is_new=False)

    recipient_ids = _list_recipient_ids(access)
    with translate_constraint_errors({"pk_messages": MessageIdInUseError}):
        thread.last_sequence += 1
        thread.last_message_at = now
        db.session.add(
            Message(
                id=draft.id,
                thread_id=thread.id,
                sequence=thread.last_sequence,
                sender_id=access.user.id,
                text=draft.text,
                sent_at=min(draft.sent_at, now) if draft.offline else now,
                offline=draft.offline,
            )
        )
    message = get_message(draft.id, access)
    publish_frame([access.user.id, *recipient_ids], FrameType.MESSAGE_NEW, message)
    _notify_recipients(recipient_ids, access, text=draft.text, now=now)
    return SendResult(message, is_new=True)


def mark_thread_read(access: ThreadAccess, *, message_id: UUID | None, now: datetime) -> None:
    """Move the user's read marker forwards to message_id, by default to the newest message."""
    thread_id, user_id = access.thread_id, access.user.id
    newest = db.session.execute(
        select(Message.id, Message.sequence)
        .where(Message.thread_id == thread_id)
        .order_by(Message.sequence.desc())
        .limit(1)
    ).first()
    if newest is None:
        return
    sequence = get_message_sequence(message_id, thread_id=thread_id) if message_id else newest.sequence
    marker = _lock_read_marker(access)
    if sequence <= marker.sequence:
        return

    # Only senders show a read state, so a large team does not receive a frame from each of its readers.
    sender_ids = select(Message.sender_id).where(
        Message.thread_id == thread_id, Message.sequence > marker.sequence, Message.sequence <= sequence
    )
    audience_ids = db.session.scalars(select(User.id).where(User.id.in_(sender_ids), match_members(access)))
    receipt = {
        "threadId": thread_id,
        "userId": user_id,
        "messageId": message_id or newest.id,
        "sequence": sequence,
        "previousSequence": marker.sequence,
    }
    publish_frame([user_id, *audience_ids], FrameType.MESSAGE_READ, receipt)
    marker.sequence = sequence
    if sequence >= newest.sequence:
        mark_key_read(_build_notification_key(thread_id), user_id=user_id, now=now)


def erase_messages(user_id: UUID) -> None:
    """Replace the text of the user's messages. The rows stay, because other members resync by their ids."""
    db.session.execute(update(Message).where(Message.sender_id == user_id).values(text=ERASED_MESSAGE_TEXT))
    db.session.execute(delete(ReadMarker).where(ReadMarker.user_id == user_id))
    db.session.execute(
        delete(Notification).where(
            Notification.kind == NotificationKind.MESSAGE, Notification.data.contains({"senderId": user_id})
        )
    )


def _lock_thread(access: ThreadAccess, *, now: datetime) -> Thread:
    if access.peer_id is None:
        team_thread = insert(Thread).values(id=access.thread_id, event_id=access.thread_id, created_at=now)
        db.session.execute(team_thread.on_conflict_do_nothing())
    return db.session.get_one(Thread, access.thread_id, with_for_update={"key_share": True})


def _lock_read_marker(access: ThreadAccess) -> ReadMarker:
    key = {"thread_id": access.thread_id, "user_id": access.user.id}
    db.session.execute(insert(ReadMarker).values(**key, sequence=0).on_conflict_do_nothing())
    return db.session.get_one(ReadMarker, key, with_for_update=True)


def _list_recipient_ids(access: ThreadAccess) -> list[UUID]:
    user, peer_id = access.user, access.peer_id
    recipient_ids = list(db.session.scalars(select(User.id).where(match_members(access), User.id != user.id)))
    # A client's user keeps a thread's history, but writes only to their events' current managers.
    if peer_id is not None and (not recipient_ids or (user.is_client and not is_contact(peer_id, user=user))):
        raise RecipientUnavailableError(f"user_id={user.id} peer_id={peer_id}")
    return recipient_ids


def _notify_recipients(recipient_ids: list[UUID], access: ThreadAccess, *, text: str, now: datetime) -> None:
    """Alert for every message, and keep one inbox row per thread."""
    notify_users(
        recipient_ids,
        kind=NotificationKind.MESSAGE,
        title=access.event_name or access.user.name,
        body=(f"{access.user.name}: {text}" if access.event_name else text)[:PREVIEW_LENGTH],
        data={"threadId": access.thread_id, "senderId": access.user.id},
        key=_build_notification_key(access.thread_id),
        realert_after=timedelta(0),
        now=now,
    )


def _build_notification_key(thread_id: UUID) -> str:
    return f"thread:{thread_id}"
