"""Publishes socket frames to users, on whichever worker holds their sockets.

A publication is a row, and NOTIFY carries only its id: a frame can exceed the 8,000-byte payload
limit. Both belong to the caller's transaction, so a rollback publishes nothing.
"""

from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

import orjson
from sqlalchemy import BigInteger, Identity, Text, bindparam, cast, delete, func, insert, select
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Base, db
from crewpin.core.serialization import encode_json

REALTIME_CHANNEL = "realtime"
PUBLICATION_RETENTION = timedelta(minutes=2)


class FrameType(StrEnum):
    PING = "ping"
    PONG = "pong"
    ERROR = "error"
    RESYNC = "resync"
    DATA_CHANGED = "data.changed"
    MESSAGE_SEND = "message.send"
    MESSAGE_NEW = "message.new"
    MESSAGE_READ = "message.read"
    NOTIFICATION_NEW = "notification.new"


class Publication(Base):
    __tablename__ = "publications"
    # A crash empties an unlogged table. It also drops LISTEN, which makes every client resync.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    content: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


@dataclass(frozen=True)
class AddressedFrame:
    user_ids: Sequence[UUID | str]
    text: str


@dataclass(frozen=True)
class PublicationContent:
    frames: Sequence[AddressedFrame] = field(default_factory=list)
    ended_session_ids: Sequence[UUID | str] = field(default_factory=list)


_inserted = insert(Publication).values(content=bindparam("content")).returning(Publication.id).cte()
_PUBLISH = select(func.pg_notify(REALTIME_CHANNEL, cast(_inserted.c.id, Text)))


def encode_frame(frame_type: FrameType, data: Mapping[str, object]) -> str:
    return encode_json({"type": frame_type, "data": data})


def decode_publication(content: str) -> PublicationContent:
    """Parse a stored publication. Its ids stay strings."""
    fields = orjson.loads(content)
    frames = [AddressedFrame(**frame) for frame in fields.pop("frames")]
    return PublicationContent(frames=frames, **fields)


def publish_frames(frames: Iterable[AddressedFrame]) -> None:
    addressed_frames = [frame for frame in frames if frame.user_ids]
    if addressed_frames:
        _publish(PublicationContent(frames=addressed_frames))


def publish_frame(user_ids: Iterable[UUID], frame_type: FrameType, data: Mapping[str, object]) -> None:
    publish_frames([AddressedFrame(list(set(user_ids)), encode_frame(frame_type, data))])


def publish_data_changed(
    user_ids: Iterable[UUID],
    tags: Collection[str],
    *,
    row_id: UUID | None = None,
    row: Mapping[str, object] | None = None,
) -> None:
    """Tell apps that the resources with the OpenAPI `tags` changed. `row` is already serialized."""
    data: dict[str, object] = {"tags": list(tags)}
    if row_id is not None:
        data["id"] = row_id
    if row is not None:
        data["row"] = row
    publish_frame(user_ids, FrameType.DATA_CHANGED, data)


def close_session_sockets(session_ids: Iterable[UUID]) -> None:
    ended_session_ids = list(session_ids)
    if ended_session_ids:
        _publish(PublicationContent(ended_session_ids=ended_session_ids))


def purge_publications(_now: datetime) -> None:
    """Delete what the workers have already read. `created_at` is on the database's clock."""
    db.session.execute(delete(Publication).where(Publication.created_at < func.now() - PUBLICATION_RETENTION))


def _publish(content: PublicationContent) -> None:
    db.session.connection().execute(_PUBLISH, {"content": encode_json(content)})
