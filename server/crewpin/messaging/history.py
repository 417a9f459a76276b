"""Reads a thread's messages."""

from uuid import UUID

from sqlalchemy import and_, select

from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import Page, paginate
from crewpin.core.serialization import serialize_rows
from crewpin.messaging.errors import MessageNotFoundError
from crewpin.messaging.membership import ThreadAccess
from crewpin.messaging.models import Message, ReadMarker
from crewpin.scheduling.models import EventManager
from crewpin.users.models import User

MAX_LISTED_READER_COUNT = 20

_SELECT_MESSAGES = (
    select(
        Message.id,
        Message.thread_id,
        Message.sequence,
        Message.sender_id,
        User.name.label("sender_name"),
        EventManager.user_id.is_not(None).label("is_from_manager"),
        Message.text,
        Message.sent_at,
        Message.offline,
    )
    .join(User, User.id == Message.sender_id)
    .outerjoin(EventManager, and_(EventManager.event_id == Message.thread_id, EventManager.user_id == User.id))
)


def list_messages(access: ThreadAccess, *, arguments: JsonObject) -> Page:
    """Return a page in stored order. Pages go forwards from arguments["after"], or else backwards from the newest."""
    query = _SELECT_MESSAGES.where(Message.thread_id == access.thread_id)
    if "after" in arguments:
        after_sequence = get_message_sequence(arguments["after"], thread_id=access.thread_id)
        page = paginate(query.where(Message.sequence > after_sequence).order_by(Message.sequence), arguments)
    else:
        page = paginate(query.order_by(Message.sequence.desc()), arguments)
        page.items.reverse()
    _add_readers(page.items, access)
    return page


def get_message(message_id: UUID, access: ThreadAccess) -> JsonObject:
    messages = serialize_rows(db.session.execute(_SELECT_MESSAGES.where(Message.id == message_id)).all())
    _add_readers(messages, access)
    return messages[0]


def get_message_sequence(message_id: UUID, *, thread_id: UUID) -> int:
    sequence = db.session.scalar(
        select(Message.sequence).where(Message.id == message_id, Message.thread_id == thread_id)
    )
    if sequence is None:
        raise MessageNotFoundError(f"message_id={message_id} thread_id={thread_id}")
    return sequence


def _add_readers(messages: list[JsonObject], access: ThreadAccess) -> None:
    """Set readBy and readCount on messages, which are in ascending order. A sender is not a reader."""
    if not messages:
        return
    markers = db.session.execute(
        select(ReadMarker.user_id, ReadMarker.sequence)
        .where(ReadMarker.thread_id == access.thread_id, ReadMarker.sequence >= messages[0]["sequence"])
        .order_by(ReadMarker.user_id != access.user.id, ReadMarker.user_id)
    ).all()
    for message in messages:
        reader_ids = [
            user_id
            for user_id, sequence in markers
            if sequence >= message["sequence"] and user_id != message["senderId"]
        ]
        message["readBy"] = reader_ids[:MAX_LISTED_READER_COUNT]
        message["readCount"] = len(reader_ids)
