from datetime import timedelta

import pytest

from crewpin.scheduling.enums import ShiftStatus
from tests.factories.scheduling import build_fix


def get_roster(client, event):
    return client.get(f"/events/{event.id}/roster").json


@pytest.fixture
def busy_event(staffed, create_shift, create_user, create_pending_clock_in, clock):
    """One shift in each state, and a cancelled one. staffed.worker has not arrived."""
    event = staffed.event
    clock.move_to(event.start)
    create_pending_clock_in(event)
    create_shift(event=event)
    create_shift(event=event, user=create_user(), no_show_at=clock.now)
    create_shift(event=event, user=create_user(), clock_in_at=clock.now, clock_out_at=clock.now)
    create_shift(event=event, user=create_user(), start=clock.now + timedelta(seconds=1))
    create_shift(event=event, user=create_user(), clock_in_at=clock.now)
    create_shift(event=event, user=create_user(), on_the_way_at=clock.now)
    create_shift(event=event, user=create_user(), status=ShiftStatus.CANCELLED)
    return event


def test_roster_lists_problems_first(staffed, busy_event):
    states = [item["state"] for item in get_roster(staffed.manager_client, busy_event)["items"]]

    assert states == [
        "to_confirm",
        "not_arrived",
        "unfilled",
        "travelling",
        "clocked_in",
        "expected",
        "finished",
        "no_show",
    ]


def test_roster_and_event_count_each_state_alike(staffed, busy_event):
    counts = get_roster(staffed.manager_client, busy_event)["counts"]

    assert set(counts.values()) == {1}
    assert staffed.manager_client.get(f"/events/{busy_event.id}").json["attendanceCounts"] == counts


def test_roster_carries_the_pending_clock_in_with_its_distance_and_accuracy(staffed, clock_in):
    clock_in(staffed.worker_client, staffed.shift, **build_fix(120, 180))

    (pending,) = get_roster(staffed.manager_client, staffed.event)["pendingClockEvents"]

    assert (pending["userName"], pending["distanceM"], pending["accuracyM"]) == (staffed.worker.name, 120, 180)


def test_roster_shows_rejected_attempts(staffed, clock_in):
    for _ in range(2):
        clock_in(staffed.worker_client, staffed.shift, **build_fix(2000, 20))

    (item,) = get_roster(staffed.manager_client, staffed.event)["items"]

    assert (item["rejectedAttemptCount"], item["lastRejectReason"]) == (2, "outside_geofence")


def test_roster_does_not_show_a_former_assignees_attempts_on_their_replacement(staffed, clock_in, create_user):
    clock_in(staffed.worker_client, staffed.shift, **build_fix(2000, 20))
    staffed.manager_client.patch(f"/shifts/{staffed.shift.id}", json={"userId": str(create_user().id)})

    assert get_roster(staffed.manager_client, staffed.event)["items"][0]["rejectedAttemptCount"] == 0


def test_roster_shows_the_offline_and_clock_skew_flags(staffed, clock_in, clock):
    clock_in(staffed.worker_client, staffed.shift, offline=True, sentAt=(clock.now + timedelta(minutes=20)).isoformat())

    assert get_roster(staffed.manager_client, staffed.event)["items"][0]["flags"] == ["offline", "clock_skew"]


def test_only_the_agency_gets_phone_numbers(
    create_event, create_shift, create_user, create_admin, create_client_user, create_client
):
    event = create_event()
    create_shift(event=event, user=create_user(phone="+12125550123"))

    assert get_roster(create_client(create_admin()), event)["items"][0]["phone"] == "+12125550123"
    assert get_roster(create_client(create_client_user(org_id=event.org_id)), event)["items"][0]["phone"] is None


def test_query_count_does_not_depend_on_the_rosters_length(staffed, create_pending_clock_in, record_queries):
    with record_queries() as short_statements:
        get_roster(staffed.manager_client, staffed.event)
    for _ in range(5):
        create_pending_clock_in(staffed.event)

    with record_queries() as long_statements:
        get_roster(staffed.manager_client, staffed.event)

    assert len(long_statements) == len(short_statements)
