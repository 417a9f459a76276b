"""Sends notifications: to the inbox, over the socket and by push, in a fixed number of statements."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from crewpin.core.bulk import match_any_id
from crewpin.core.database import JsonObject, db
from crewpin.core.outbox import Push, enqueue_pushes
from crewpin.core.realtime import AddressedFrame, FrameType, encode_frame, publish_frames
from crewpin.notifications.kinds import GROUP_BY_KIND, NotificationKind
from crewpin.notifications.models import MutedGroup
from crewpin.notifications.statements import INSERT_ONCE, INSERT_OR_REPLACE
from crewpin.users.models import UserSession

# Apple and Google refuse a push of more than 4 KB.
MAX_PUSH_BODY_LENGTH = 500


@dataclass(frozen=True, kw_only=True)
class Notice:
    """A notification to send. data holds the ids that the app needs to open its screen."""

    user_id: UUID
    kind: NotificationKind
    title: str
    body: str
    data: Mapping[str, UUID | str]
    key: str | None = None


def notify_users(
    user_ids: Iterable[UUID],
    *,
    kind: NotificationKind,
    title: str,
    body: str,
    data: Mapping[str, UUID | str],
    now: datetime,
    key: str | None = None,
    realert_after: timedelta | None = None,
) -> None:
    """Send the same notice to each user. See send_notices for key and realert_after."""
    notices = [Notice(user_id=each, kind=kind, title=title, body=body, data=data, key=key) for each in set(user_ids)]
    send_notices(notices, now=now, realert_after=realert_after)


def send_notices(notices: Iterable[Notice], *, now: datetime, realert_after: timedelta | None = None) -> None:
    """Store the notices of active users and alert those who have not muted the kind's group.

    A notice whose key the user already has is dropped. With realert_after it replaces the stored one instead, and
    alerts only if that one was read or its last alert is at least realert_after old.
    """
    rows = _build_rows(notices, now=now, realert_after=realert_after)
    if not rows:
        return
    statement = INSERT_ONCE if realert_after is None else INSERT_OR_REPLACE
    stored = db.session.connection().execute(statement, {"rows": rows}).all()
    if not stored:
        return

    stored_ids = {row.id for row in stored}
    notified_user_ids = {row.user_id for row in stored}
    mutes = set(
        db.session.execute(
            select(MutedGroup.user_id, MutedGroup.group).where(match_any_id(MutedGroup.user_id, notified_user_ids))
        )
    )
    alerts = [
        row for row in rows if row["id"] in stored_ids and (row["user_id"], GROUP_BY_KIND[row["kind"]]) not in mutes
    ]
    _publish_alerts(alerts, silent_user_ids=notified_user_ids - {row["user_id"] for row in alerts})
    _push_alerts(alerts, now=now)


def _build_rows(notices: Iterable[Notice], *, now: datetime, realert_after: timedelta | None) -> list[JsonObject]:
    # One statement cannot change a row twice, so the last notice per user and key wins.
    unique_notices = {(notice.user_id, notice.key or uuid4()): notice for notice in notices}
    return [
        {
            "id": uuid4(),
            "user_id": notice.user_id,
            "kind": notice.kind,
            "title": notice.title,
            "body": notice.body,
            "data": {name: str(value) for name, value in notice.data.items()},
            "key": notice.key,
            "realert_at": None if realert_after is None else now + realert_after,
            "created_at": now,
        }
        for notice in unique_notices.values()
    ]


def _publish_alerts(alerts: Sequence[JsonObject], *, silent_user_ids: set[UUID]) -> None:
    frames = [
        AddressedFrame([row["user_id"]], encode_frame(FrameType.NOTIFICATION_NEW, _serialize_alert(row)))
        for row in alerts
    ]
    inbox_changed = encode_frame(FrameType.DATA_CHANGED, {"tags": ["Notifications"]})
    publish_frames([*frames, AddressedFrame(list(silent_user_ids), inbox_changed)])


def _serialize_alert(row: JsonObject) -> JsonObject:
    content = {name: row[name] for name in ("id", "kind", "title", "body", "data")}
    return {**content, "createdAt": row["created_at"], "readAt": None}


def _push_alerts(alerts: Sequence[JsonObject], *, now: datetime) -> None:
    if not alerts:
        return
    sessions = db.session.execute(
        select(UserSession.id, UserSession.user_id, UserSession.push_token, UserSession.push_platform).where(
            match_any_id(UserSession.user_id, {row["user_id"] for row in alerts}),
            UserSession.push_token.is_not(None),
            UserSession.expires_at > now,
        )
    )
    sessions_by_user_id = defaultdict(list)
    for session in sessions:
        sessions_by_user_id[session.user_id].append(session)
    enqueue_pushes(
        [
            Push(
                session_id=session.id,
                token=session.push_token,
                platform=session.push_platform,
                title=row["title"],
                body=row["body"][:MAX_PUSH_BODY_LENGTH],
                data={**row["data"], "notificationId": str(row["id"]), "kind": row["kind"]},
            )
            for row in alerts
            for session in sessions_by_user_id[row["user_id"]]
        ]
    )
