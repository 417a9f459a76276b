from datetime import timedelta

import pytest

from crewpin.scheduling.enums import ShiftStatus


def list_ids(client, **query):
    return [item["id"] for item in client.get("/shifts", query_string=query).json["items"]]


def post_action(staffed, action, **options):
    return staffed.worker_client.post(f"/shifts/{staffed.shift.id}/{action}", **options)


def test_item_has_what_an_offline_clock_in_and_the_detail_screen_need(create_staffed_event, create_venue):
    staffed = create_staffed_event(venue=create_venue(radius_m=200), dress="Black shirt")

    (item,) = staffed.worker_client.get("/shifts").json["items"]

    assert (item["venue"]["radiusM"], item["event"]["dress"], item["rateCents"]) == (200, "Black shirt", 1550)
    assert [manager["name"] for manager in item["managers"]] == [staffed.manager.name]


def test_list_holds_only_the_callers_shifts(staffed, create_shift, create_user):
    create_shift(event=staffed.event, user=create_user())

    assert list_ids(staffed.worker_client) == [str(staffed.shift.id)]


@pytest.mark.parametrize(("seconds_after_end", "expected_period"), [(0, "upcoming"), (1, "past")])
def test_unworked_shift_becomes_past_after_its_end(staffed, clock, seconds_after_end, expected_period):
    clock.move_to(staffed.shift.end + timedelta(seconds=seconds_after_end))

    periods = [period for period in ("upcoming", "past") if list_ids(staffed.worker_client, period=period)]

    assert periods == [expected_period]


def test_shift_in_progress_stays_upcoming_after_its_end(staffed, clock_in, clock):
    clock_in(staffed.worker_client, staffed.shift)
    clock.advance(hours=10)

    assert list_ids(staffed.worker_client, period="upcoming") == [str(staffed.shift.id)]


@pytest.mark.parametrize(("period", "direction"), [("upcoming", 1), ("past", -1)])
def test_pages_run_from_the_nearest_shift_without_gaps(
    create_user, create_client, create_shift, clock, period, direction
):
    worker = create_user()
    shifts = [create_shift(user=worker, start=clock.now + timedelta(days=day * direction)) for day in range(1, 6)]
    client, query, listed_ids = create_client(worker), {"period": period, "limit": 2}, []

    for _ in range(3):
        page = client.get("/shifts", query_string=query).json
        listed_ids += [item["id"] for item in page["items"]]
        query["cursor"] = page["nextCursor"]

    assert listed_ids == [str(shift.id) for shift in shifts]
    assert query["cursor"] is None


def test_list_takes_one_query_after_authentication(staffed, create_shift, record_queries):
    for day in range(1, 4):
        create_shift(user=staffed.worker, start=staffed.shift.start + timedelta(days=day))

    with record_queries() as statements:
        staffed.worker_client.get("/shifts")

    assert len(statements) == 2


def test_detail_is_visible_to_the_assignee_and_the_manager_only(staffed, create_user, create_manager, create_client):
    clients = [
        staffed.worker_client,
        staffed.manager_client,
        create_client(create_user()),
        create_client(create_manager()),
    ]

    assert [client.get(f"/shifts/{staffed.shift.id}").status_code for client in clients] == [200, 200, 404, 404]


def test_confirming_twice_keeps_the_first_time(staffed, clock):
    first = post_action(staffed, "confirm")
    clock.advance(minutes=1)

    assert post_action(staffed, "confirm").json["confirmedAt"] == first.json["confirmedAt"] is not None


@pytest.mark.parametrize(
    ("lead", "expected_status"), [(timedelta(minutes=60), 200), (timedelta(minutes=60, seconds=1), 409)]
)
def test_on_the_way_opens_60_minutes_before_the_start(staffed, clock, lead, expected_status):
    clock.move_to(staffed.shift.start - lead)

    assert post_action(staffed, "on-the-way").status_code == expected_status


def test_on_the_way_starts_tracking(staffed):
    assert (
        post_action(staffed, "on-the-way").json["trackingEndsAt"]
        == (staffed.shift.end + timedelta(hours=4)).isoformat()
    )


def test_release_reopens_the_shift_and_stops_tracking(staffed):
    post_action(staffed, "on-the-way")

    shift = post_action(staffed, "release").json

    assert (shift["status"], shift["userId"], shift["confirmedAt"], shift["trackingEndsAt"]) == (
        "open",
        None,
        None,
        None,
    )


def test_release_tells_the_manager_why(staffed, get_notifications):
    post_action(staffed, "release", json={"reason": "I have flu"})

    (notification,) = get_notifications(staffed.manager)
    assert notification.title == f"{staffed.worker.name} can't make it"
    assert notification.body.endswith("I have flu")


def test_release_at_an_event_without_managers_tells_the_admins(
    create_user, create_admin, create_client, create_shift, get_notifications
):
    worker, admin = create_user(), create_admin()

    create_client(worker).post(f"/shifts/{create_shift(user=worker).id}/release")

    assert len(get_notifications(admin)) == 1


def test_shift_in_progress_cannot_be_released(staffed, clock_in):
    clock_in(staffed.worker_client, staffed.shift)

    assert post_action(staffed, "release").status_code == 409
    assert staffed.shift.status is ShiftStatus.IN_PROGRESS


def test_ended_shift_cannot_be_released(staffed, clock):
    clock.move_to(staffed.shift.end + timedelta(seconds=1))

    assert post_action(staffed, "release").json["code"] == "shift_ended"


@pytest.mark.parametrize("action", ["confirm", "release", "on-the-way"])
def test_action_on_another_persons_shift_returns_404(staffed, create_user, create_client, action):
    assert create_client(create_user()).post(f"/shifts/{staffed.shift.id}/{action}").status_code == 404
