from datetime import date, timedelta

import pytest

from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import UnavailableDate
from tests.support.database import save


def list_names(client, **query):
    return [item["name"] for item in client.get("/events", query_string=query).json["items"]]


@pytest.fixture
def event_with_gaps(event, create_shift, create_user, clock):
    """One shift with each gap, one that is ready, and a cancelled one."""
    away = create_user(last_sign_in_at=clock.now)
    save(UnavailableDate(user_id=away.id, date=date(2027, 3, 1)))
    create_shift(event=event, role="A")
    create_shift(event=event, role="B", user=away, confirmed_at=clock.now)
    create_shift(event=event, role="C", user=create_user())
    create_shift(event=event, role="D", user=create_user(last_sign_in_at=clock.now))
    create_shift(event=event, user=create_user(last_sign_in_at=clock.now), confirmed_at=clock.now)
    create_shift(event=event, status=ShiftStatus.CANCELLED)
    return event


def test_periods_split_events_at_their_end(admin_client, create_event, clock):
    create_event(name="Live", start=clock.now - timedelta(hours=8))
    create_event(name="Just ended", start=clock.now - timedelta(hours=8, seconds=1))
    create_event(name="Last week", start=clock.now - timedelta(days=7))

    assert list_names(admin_client, period="upcoming") == ["Live"]
    assert list_names(admin_client, period="past") == ["Just ended", "Last week"]


def test_range_holds_the_events_that_overlap_it(admin_client, create_event, clock):
    start, end = clock.now, clock.now + timedelta(days=7)
    create_event(name="Ends at the start", start=start - timedelta(hours=8))
    create_event(name="Overnight", start=start - timedelta(hours=4))
    create_event(name="Starts at the end", start=end)

    assert list_names(admin_client, **{"from": start.isoformat(), "to": end.isoformat()}) == ["Overnight"]


def test_search_ignores_accents(admin_client, create_event):
    create_event(name="Soirée")
    create_event(name="Gala")

    assert list_names(admin_client, q="soiree") == ["Soirée"]


def test_counts_account_for_every_slot(manager_client, event_with_gaps):
    (item,) = manager_client.get("/events").json["items"]

    assert (item["slotCount"], item["filledCount"], item["readyCount"]) == (5, 4, 1)
    assert item["gapCounts"] == {"unfilled": 1, "noShow": 0, "ineligible": 1, "neverSignedIn": 1, "unconfirmed": 1}


def test_readiness_lists_each_gap(manager_client, event_with_gaps):
    items = manager_client.get(f"/events/{event_with_gaps.id}/readiness").json["items"]

    assert [(item["gap"], item["reason"]) for item in items] == [
        ("unfilled", None),
        ("ineligible", "unavailable"),
        ("never_signed_in", None),
        ("unconfirmed", None),
    ]


def test_repeated_reminder_gives_an_unconfirmed_worker_one_notification(staffed, get_notifications):
    for _ in range(2):
        response = staffed.manager_client.post(f"/events/{staffed.event.id}/confirmation-reminders")

    assert response.json["remindedCount"] == 1
    assert [notification.title for notification in get_notifications(staffed.worker)] == ["Please confirm your shift"]


def test_query_count_does_not_depend_on_the_lists_length(admin_client, event, create_shift, record_queries):
    with record_queries() as short_statements:
        admin_client.get("/events")
    for _ in range(4):
        create_shift()

    with record_queries() as long_statements:
        admin_client.get("/events")

    assert len(long_statements) == len(short_statements)
