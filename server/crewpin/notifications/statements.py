"""The statements that store notifications. Each takes the parameter "rows" and returns (id, user_id) per change."""

from sqlalchemy import case, null, or_, select
from sqlalchemy.dialects.postgresql import insert

from crewpin.core.bulk import unpack_json_rows
from crewpin.notifications.models import Notification
from crewpin.users.models import User
from crewpin.users.queries import IS_ACTIVE_USER

_rows = unpack_json_rows(
    Notification.id,
    Notification.user_id,
    Notification.kind,
    Notification.title,
    Notification.body,
    Notification.data,
    Notification.key,
    Notification.realert_at,
    Notification.created_at,
)
_insert = insert(Notification).from_select(
    _rows.c.keys(),
    # Concurrent statements lock rows in the same order, and so cannot deadlock.
    select(_rows).join(User, User.id == _rows.c.user_id).where(IS_ACTIVE_USER).order_by(_rows.c.user_id, _rows.c.key),
)
_new = _insert.excluded
_should_alert = or_(Notification.read_at.is_not(None), Notification.realert_at <= _new.created_at)

INSERT_ONCE = _insert.on_conflict_do_nothing(index_elements=["user_id", "key"]).returning(
    Notification.id, Notification.user_id
)

# The row takes the new id only when it alerts: the app shows one toast per id.
INSERT_OR_REPLACE = _insert.on_conflict_do_update(
    index_elements=["user_id", "key"],
    set_={
        "id": case((_should_alert, _new.id), else_=Notification.id),
        "realert_at": case((_should_alert, _new.realert_at), else_=Notification.realert_at),
        "kind": _new.kind,
        "title": _new.title,
        "body": _new.body,
        "data": _new.data,
        "created_at": _new.created_at,
        "read_at": null(),
    },
).returning(Notification.id, Notification.user_id)
