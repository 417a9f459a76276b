"""A user's thread list."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Subquery,
    Uuid,
    and_,
    case,
    cast,
    distinct,
    func,
    null,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from crewpin.core.access import ActingUser
from crewpin.core.bulk import match_any_id
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect, Page, paginate
from crewpin.core.serialization import serialize_rows
from crewpin.messaging.errors import ContactNotFoundError, InvalidThreadMembersError, ThreadNotFoundError
from crewpin.messaging.membership import (
    TEAM_MEMBERS,
    build_peer_id,
    is_contact,
    match_direct_threads,
    select_team_event_ids,
)
from crewpin.messaging.models import Message, ReadMarker, Thread, ThreadType
from crewpin.scheduling.models import Event
from crewpin.users.models import User
from crewpin.users.queries import match_search_terms

MAX_LISTED_MEMBER_COUNT = 50
PREVIEW_LENGTH = 200
# Sorts a team thread with no messages after all others.
NO_ACTIVITY = datetime(1970, 1, 1, tzinfo=UTC)

_READ_SEQUENCE = func.coalesce(ReadMarker.sequence, 0)
_unread = aliased(Message)


def list_threads(user: ActingUser, *, arguments: JsonObject, now: datetime) -> Page:
    """List by latest message. Team threads with no messages follow, for events that are still to end.

    A direct thread with no messages is listed only for a user who has opened it.
    """
    threads = _build_user_threads(user.id)
    query = (
        _select_summaries(threads)
        .where(
            or_(threads.c.active_at > NO_ACTIVITY, threads.c.listed_until > now),
            match_search_terms(func.fold_text(threads.c.title), arguments["q"]),
        )
        .order_by(threads.c.active_at.desc(), threads.c.starts_at, threads.c.id)
    )
    page = paginate(query, arguments)
    for thread in _complete_threads(page.items, user.id):
        del thread["memberIds"][MAX_LISTED_MEMBER_COUNT:]
    return page


def get_thread(thread_id: UUID, *, user: ActingUser) -> JsonObject:
    threads = _build_user_threads(user.id)
    rows = db.session.execute(_select_summaries(threads).where(threads.c.id == thread_id)).all()
    if not rows:
        raise ThreadNotFoundError(f"thread_id={thread_id} user_id={user.id}")
    return _complete_threads(serialize_rows(rows), user.id)[0]


def count_unread_messages(user: ActingUser) -> int:
    threads = _build_user_threads(user.id)
    unread_count = _build_unread_count(threads.c.id, threads.c.read_sequence, user.id)
    query = select(func.coalesce(func.sum(unread_count), 0)).select_from(threads)
    return int(db.session.execute(query.where(threads.c.last_sequence > threads.c.read_sequence)).scalar_one())


def open_direct_thread(member_ids: Sequence[UUID], *, user: ActingUser, now: datetime) -> UUID:
    """Return the id of the thread between user and the one other person in member_ids, creating it if needed."""
    peer_ids = set(member_ids) - {user.id}
    if len(peer_ids) != 1:
        raise InvalidThreadMembersError(f"peer_count={len(peer_ids)}")
    (peer_id,) = peer_ids
    first_user_id, second_user_id = sorted([user.id, peer_id])
    if is_contact(peer_id, user=user):
        db.session.execute(
            insert(Thread)
            .values(id=uuid4(), first_user_id=first_user_id, second_user_id=second_user_id, created_at=now)
            .on_conflict_do_nothing()
        )
    thread_id = db.session.scalar(
        select(Thread.id).where(Thread.first_user_id == first_user_id, Thread.second_user_id == second_user_id)
    )
    if thread_id is None:
        raise ContactNotFoundError(f"user_id={user.id} peer_id={peer_id}")
    # The marker lists the thread for user before its first message.
    marker = insert(ReadMarker).values(thread_id=thread_id, user_id=user.id, sequence=0)
    db.session.execute(marker.on_conflict_do_nothing())
    return thread_id


def _build_user_threads(user_id: UUID) -> Subquery:
    progress = (Thread.last_message_at, Thread.last_sequence, _READ_SEQUENCE.label("read_sequence"))
    team_threads = (
        select(
            Event.id,
            Event.name.label("title"),
            Event.id.label("event_id"),
            cast(null(), Uuid).label("peer_id"),
            func.coalesce(Thread.last_message_at, NO_ACTIVITY).label("active_at"),
            Event.start.label("starts_at"),
            Event.end.label("listed_until"),
            *progress,
        )
        .select_from(Event)
        .outerjoin(Thread, Thread.id == Event.id)
        .outerjoin(ReadMarker, _match_read_marker(user_id))
        .where(Event.id.in_(select_team_event_ids(user_id)))
    )
    opened_at = case((ReadMarker.user_id.is_not(None), Thread.created_at))
    direct_threads = (
        select(
            Thread.id,
            User.name,
            null(),
            User.id,
            func.coalesce(Thread.last_message_at, opened_at, NO_ACTIVITY),
            Thread.created_at,
            null(),
            *progress,
        )
        .select_from(Thread)
        .join(User, User.id == build_peer_id(user_id))
        .outerjoin(ReadMarker, _match_read_marker(user_id))
        .where(match_direct_threads(user_id))
    )
    return union_all(team_threads, direct_threads).subquery()


def _match_read_marker(user_id: UUID) -> ColumnElement[bool]:
    return and_(ReadMarker.thread_id == Thread.id, ReadMarker.user_id == user_id)


def _build_unread_count(
    thread_id: SQLColumnExpression[UUID], read_sequence: SQLColumnExpression[int], user_id: UUID
) -> ColumnElement[int]:
    return (
        select(func.count())
        .where(_unread.thread_id == thread_id, _unread.sequence > read_sequence, _unread.sender_id != user_id)
        .correlate_except(_unread)
        .scalar_subquery()
    )


def _select_summaries(threads: Subquery) -> AnySelect:
    return select(threads.c.id, threads.c.title, threads.c.event_id, threads.c.peer_id, threads.c.last_message_at)


def _complete_threads(threads: list[JsonObject], user_id: UUID) -> list[JsonObject]:
    """Add each thread's type, members, preview and unread count, with two queries for all of them."""
    thread_ids = [thread["id"] for thread in threads]
    member_ids_by_event_id = _load_team_member_ids(thread_ids)
    previews_by_thread_id = _load_previews(thread_ids, user_id)
    for thread in threads:
        peer_id = thread.pop("peerId")
        member_ids = [user_id, peer_id] if peer_id else member_ids_by_event_id.get(thread["id"], [])
        preview = previews_by_thread_id.get(thread["id"])
        thread["type"] = ThreadType.DIRECT if peer_id else ThreadType.EVENT
        thread["memberIds"] = member_ids
        thread["memberCount"] = len(member_ids)
        thread["unreadCount"] = preview.pop("unreadCount") if preview else 0
        thread["lastMessage"] = preview
    return threads


def _load_team_member_ids(event_ids: Sequence[UUID]) -> dict[UUID, list[UUID]]:
    query = (
        select(TEAM_MEMBERS.c.event_id, func.array_agg(distinct(TEAM_MEMBERS.c.user_id)).label("user_ids"))
        .where(match_any_id(TEAM_MEMBERS.c.event_id, event_ids))
        .group_by(TEAM_MEMBERS.c.event_id)
    )
    return {row.event_id: row.user_ids for row in db.session.execute(query)}


def _load_previews(thread_ids: Sequence[UUID], user_id: UUID) -> dict[UUID, JsonObject]:
    query = (
        select(
            Message.thread_id,
            Message.id,
            Message.sender_id,
            User.name.label("sender_name"),
            func.left(Message.text, PREVIEW_LENGTH).label("text"),
            _build_unread_count(Thread.id, _READ_SEQUENCE, user_id).label("unread_count"),
        )
        .select_from(Thread)
        .join(Message, and_(Message.thread_id == Thread.id, Message.sequence == Thread.last_sequence))
        .join(User, User.id == Message.sender_id)
        .outerjoin(ReadMarker, _match_read_marker(user_id))
        .where(match_any_id(Thread.id, thread_ids))
    )
    return {preview.pop("threadId"): preview for preview in serialize_rows(db.session.execute(query).all())}
