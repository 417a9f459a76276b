from datetime import timedelta
from uuid import uuid4

import pytest

from crewpin.core.database import db
from crewpin.notifications.kinds import GROUP_BY_KIND, NotificationKind
from crewpin.notifications.service import MAX_PUSH_BODY_LENGTH, Notice, send_notices
from crewpin.users.models import UserStatus

COALESCED = {"key": "pending", "realert_after": timedelta(minutes=5)}


def test_every_kind_belongs_to_a_settings_group():
    assert set(GROUP_BY_KIND) == set(NotificationKind)


def test_frame_equals_the_inbox_item(create_user, create_client, notify, get_frames):
    user = create_user()

    notify(user, data={"shiftId": uuid4()})

    (item,) = create_client(user).get("/notifications").json["items"]
    assert get_frames(user) == [{"type": "notification.new", "data": item}]


def test_push_carries_the_notification_id_kind_and_data(
    create_user, register_push_token, notify, deliver_outbox, get_notifications
):
    user = create_user()
    register_push_token(user)

    notify(user, data={"shiftId": "7"})

    (push,) = deliver_outbox()
    (notification,) = get_notifications(user)
    assert (push.to, push.title, push.text) == ("device-token", "New shift", "Winter Gala")
    assert push.data == {"shiftId": "7", "kind": "shift_assigned", "notificationId": str(notification.id)}


def test_each_phone_of_a_user_gets_a_push(create_user, register_push_token, notify, deliver_outbox):
    user = create_user()
    register_push_token(user, "first")
    register_push_token(user, "second")

    notify(user)

    assert sorted(push.to for push in deliver_outbox()) == ["first", "second"]


def test_long_body_is_truncated_in_the_push(create_user, register_push_token, notify, deliver_outbox):
    user = create_user()
    register_push_token(user)

    notify(user, body="x" * 2000)

    assert len(deliver_outbox()[0].text) == MAX_PUSH_BODY_LENGTH


def test_deactivated_user_gets_nothing(create_user, notify, get_notifications, get_frames):
    user = create_user(status=UserStatus.DEACTIVATED)

    notify(user)

    assert get_notifications(user) == []
    assert get_frames(user) == []


def test_each_user_gets_their_own_text(create_user, clock, get_notifications):
    users = [create_user(), create_user()]
    notices = [
        Notice(user_id=user.id, kind=NotificationKind.PAY_PAID, title="Paid", body=user.name, data={}) for user in users
    ]

    send_notices(notices, now=clock.now)
    db.session.commit()

    assert [get_notifications(user)[0].body for user in users] == [user.name for user in users]


def test_key_is_sent_only_once(create_user, notify, get_notifications, get_frames):
    user = create_user()

    notify(user, key="reminder", body="first")
    notify(user, key="reminder", body="second")

    assert [row.body for row in get_notifications(user)] == ["first"]
    assert len(get_frames(user)) == 1


def test_coalesced_notices_update_one_row_and_push_once(
    create_user, register_push_token, notify, get_notifications, deliver_outbox
):
    user = create_user()
    register_push_token(user)

    for count in range(1, 81):
        notify(user, body=f"{count} waiting", **COALESCED)

    assert [row.body for row in get_notifications(user)] == ["80 waiting"]
    assert len(deliver_outbox()) == 1


@pytest.mark.parametrize(("elapsed_s", "alert_count"), [(299, 1), (300, 2)])
def test_coalesced_notice_alerts_again_after_the_interval(
    create_user, clock, notify, get_frames, elapsed_s, alert_count
):
    user = create_user()
    notify(user, **COALESCED)
    clock.advance(seconds=elapsed_s)

    notify(user, **COALESCED)

    assert len({frame["data"]["id"] for frame in get_frames(user, "notification.new")}) == alert_count


def test_coalesced_notice_alerts_again_once_read(create_user, create_client, notify, get_frames):
    user = create_user()
    notify(user, **COALESCED)
    create_client(user).post("/notifications/read-all")

    notify(user, **COALESCED)

    assert len(get_frames(user, "notification.new")) == 2
