import pytest

from crewpin.core.database import db
from crewpin.notifications.inbox import erase_notifications, purge_notifications


def test_inbox_pages_from_newest_to_oldest(create_user, create_client, clock, notify):
    user = create_user()
    for title in ("first", "second", "third"):
        clock.advance(seconds=1)
        notify(user, title=title)
    client = create_client(user)

    first_page = client.get("/notifications?limit=2").json
    second_page = client.get("/notifications", query_string={"cursor": first_page["nextCursor"]}).json

    assert [item["title"] for item in first_page["items"] + second_page["items"]] == ["third", "second", "first"]


def test_inbox_omits_other_users_notifications(create_user, create_client, notify):
    notify(create_user())

    assert create_client(create_user()).get("/notifications").json == {
        "items": [],
        "nextCursor": None,
        "unreadCount": 0,
    }


def test_marking_one_read_lowers_the_unread_count(create_user, create_client, notify, get_notifications):
    user = create_user()
    notify(user)
    notify(user)
    client = create_client(user)

    response = client.post(f"/notifications/{get_notifications(user)[0].id}/read")

    assert response.json["readAt"] is not None
    assert client.get("/notifications/unread-count").json == {"unreadCount": 1}


def test_marking_another_users_notification_returns_404(create_user, create_client, notify, get_notifications):
    owner = create_user()
    notify(owner)

    response = create_client(create_user()).post(f"/notifications/{get_notifications(owner)[0].id}/read")

    assert response.status_code == 404
    assert get_notifications(owner)[0].read_at is None


def test_read_all_clears_only_the_callers_count(create_user, create_client, notify):
    user, colleague = create_user(), create_user()
    notify(user, colleague)

    create_client(user).post("/notifications/read-all")

    counts = [create_client(each).get("/notifications/unread-count").json["unreadCount"] for each in (user, colleague)]
    assert counts == [0, 1]


@pytest.mark.parametrize(("extra_s", "remaining_count"), [(0, 1), (1, 0)])
def test_purge_keeps_90_days(create_user, clock, notify, get_notifications, extra_s, remaining_count):
    user = create_user()
    notify(user)
    clock.advance(days=90, seconds=extra_s)

    purge_notifications(clock.now)

    assert len(get_notifications(user)) == remaining_count


def test_erase_removes_only_that_users_notifications(create_user, notify, get_notifications):
    user, colleague = create_user(), create_user()
    notify(user, colleague)

    erase_notifications(user.id)
    db.session.commit()

    assert [len(get_notifications(each)) for each in (user, colleague)] == [0, 1]
