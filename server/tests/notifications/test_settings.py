from crewpin.core.database import db
from crewpin.notifications.kinds import NotificationKind
from crewpin.users.sessions import revoke_session

MUTE_SHIFTS = {"group": "shifts", "isEnabled": False}


def test_staff_are_offered_their_groups_switched_on(create_user, create_client):
    items = create_client(create_user()).get("/notification-settings").json["items"]

    expected_groups = ["messages", "shifts", "open_shifts", "attendance", "pay", "training"]
    assert items == [{"group": group, "isEnabled": True} for group in expected_groups]


def test_muted_group_reaches_the_inbox_without_an_alert(
    create_user, register_push_token, notify, deliver_outbox, get_frames, get_notifications
):
    user = create_user()
    register_push_token(user).patch("/notification-settings", json=MUTE_SHIFTS)

    notify(user, kind=NotificationKind.SHIFT_ASSIGNED)

    assert len(get_notifications(user)) == 1
    assert get_frames(user) == [{"type": "data.changed", "data": {"tags": ["Notifications"]}}]
    assert deliver_outbox() == []


def test_muting_one_group_leaves_the_others_on(create_user, register_push_token, notify, deliver_outbox):
    user = create_user()
    register_push_token(user).patch("/notification-settings", json=MUTE_SHIFTS)

    notify(user, kind=NotificationKind.PAY_PAID)

    assert len(deliver_outbox()) == 1


def test_group_can_be_switched_on_again(create_user, create_client):
    client = create_client(create_user())
    client.patch("/notification-settings", json=MUTE_SHIFTS)

    response = client.patch("/notification-settings", json={"group": "shifts", "isEnabled": True})

    assert {"group": "shifts", "isEnabled": True} in response.json["items"]


def test_shared_phone_gets_pushes_only_for_its_latest_user(create_user, register_push_token, notify, deliver_outbox):
    previous_user, current_user = create_user(), create_user()
    register_push_token(previous_user, "shared")
    notify(previous_user, title="queued before the handover")
    register_push_token(current_user, "shared")

    notify(previous_user, title="previous")
    notify(current_user, title="current")

    assert [push.title for push in deliver_outbox()] == ["current"]


def test_ended_session_gets_neither_queued_nor_new_pushes(
    create_user, register_push_token, clock, notify, deliver_outbox
):
    user = create_user()
    client = register_push_token(user)
    notify(user)

    revoke_session(client.session_id, now=clock.now)
    db.session.commit()
    notify(user)

    assert deliver_outbox() == []


def test_expired_session_gets_no_push(create_user, register_push_token, clock, notify, deliver_outbox):
    user = create_user()
    register_push_token(user)
    clock.advance(days=90)

    notify(user)

    assert deliver_outbox() == []
