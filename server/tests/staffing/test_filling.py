from datetime import date, timedelta

import pytest

from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Shift, UnavailableDate
from crewpin.users.models import UserStatus
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, save


@pytest.fixture
def manager(create_manager):
    return create_manager(name="Zed Manager")


@pytest.fixture
def list_candidates(manager_client):
    return lambda shift, **query: manager_client.get(f"/shifts/{shift.id}/candidates", query_string=query).json


@pytest.fixture
def fill(manager_client, event):
    def post(*pairs):
        assignments = [{"shiftId": str(shift.id), "userId": str(user.id)} for shift, user in pairs]
        return manager_client.post(f"/events/{event.id}/assignments", json={"assignments": assignments})

    return post


def test_picker_lists_eligible_people_first_and_the_reason_beside_the_others(
    list_candidates, event, manager, create_shift, create_user, create_position
):
    booked, away, eligible = create_user(name="Ada"), create_user(name="Ben"), create_user(name="Eve")
    create_user(name="Cal")
    create_shift(user=booked)
    save(UnavailableDate(user_id=away.id, date=date(2027, 3, 1)))
    position = create_position(members=[booked, away, eligible, manager])

    items = list_candidates(create_shift(event=event, position_id=position.id))["items"]

    assert [(item["name"], item["reason"]) for item in items] == [
        ("Eve", None),
        ("Zed Manager", None),
        ("Ada", "already_booked"),
        ("Ben", "unavailable"),
        ("Cal", "not_in_position"),
    ]


def test_back_to_back_and_cancelled_shifts_leave_a_person_eligible(list_candidates, event, create_shift, create_user):
    worker = create_user(name="Ada")
    create_shift(user=worker, start=event.end)
    create_shift(user=worker, status=ShiftStatus.CANCELLED)

    assert list_candidates(create_shift(event=event), q="ada")["items"][0]["reason"] is None


def test_week_hours_count_monday_to_sunday_less_breaks(list_candidates, event, create_shift, create_user):
    worker = create_user(name="Ada")
    for day_offset in (-1, 1, 6, 7):
        create_shift(user=worker, start=event.start + timedelta(days=day_offset), break_min=20)

    assert list_candidates(create_shift(event=event), q="ada")["items"][0]["weekHours"] == 15.33


def test_picker_leaves_out_deactivated_people_and_clients(
    list_candidates, event, create_shift, create_user, create_client_user
):
    create_user(status=UserStatus.DEACTIVATED)
    create_client_user()

    assert [item["name"] for item in list_candidates(create_shift(event=event))["items"]] == ["Zed Manager"]


def test_picker_pages_from_eligible_to_ineligible_people(list_candidates, event, create_shift, create_user):
    create_shift(user=create_user(name="Ada"))
    create_user(name="Ben")
    shift = create_shift(event=event)

    first_page = list_candidates(shift, limit=2)
    second_page = list_candidates(shift, limit=2, cursor=first_page["nextCursor"])

    assert [item["name"] for item in first_page["items"] + second_page["items"]] == ["Ben", "Zed Manager", "Ada"]


def test_proposals_take_the_people_with_the_fewest_hours(manager_client, event, create_shift, create_user):
    create_shift(user=create_user(name="Ada"), start=event.start + timedelta(days=1))
    create_user(name="Ben")
    create_shift(event=event)

    response = manager_client.get(f"/events/{event.id}/proposals")

    assert [item["userName"] for item in response.json["items"]] == ["Ben"]
    assert count_rows(Shift, Shift.status == ShiftStatus.OPEN) == 1


def test_proposals_count_the_shifts_with_nobody_eligible(manager_client, event, create_shift, create_user):
    create_shift(user=create_user())
    create_shift(event=event)

    assert manager_client.get(f"/events/{event.id}/proposals").json == {"items": [], "unfilledCount": 1}


def test_fill_assigns_and_notifies_each_person(fill, event, create_shift, create_user, get_notifications):
    pairs = [(create_shift(event=event), create_user()) for _ in range(2)]

    fill(*pairs)

    for shift, user in pairs:
        assert (shift.user_id, shift.status) == (user.id, ShiftStatus.ASSIGNED)
        assert [notification.kind for notification in get_notifications(user)] == ["shift_assigned"]


def test_fill_with_one_overlap_assigns_nobody(fill, event, create_shift, create_user):
    busy_worker = create_user()
    create_shift(user=busy_worker)

    response = fill((create_shift(event=event), create_user()), (create_shift(event=event), busy_worker))

    assert (response.status_code, response.json["code"]) == (409, "shift_overlap")
    assert count_rows(Shift, Shift.status == ShiftStatus.OPEN) == 2


def test_fill_does_not_overwrite_a_shift_that_was_taken_meanwhile(fill, event, create_shift, create_user):
    response = fill((create_shift(event=event, user=create_user()), create_user()))

    assert response.json["code"] == "shift_taken"


def test_fill_refuses_a_shift_of_another_event(fill, create_shift, create_user):
    assert fill((create_shift(), create_user())).status_code == 404


def test_concurrent_bookings_of_one_person_for_the_same_time_give_one_shift(
    create_admin, create_client, create_shift, create_user
):
    admin, body = create_admin(), {"userId": str(create_user().id)}
    calls = [(create_client(admin), f"/shifts/{create_shift().id}") for _ in range(8)]

    responses = run_concurrently(
        *[lambda client=client, path=path: client.patch(path, json=body) for client, path in calls]
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_replacement_takes_over_the_shift_of_someone_who_is_late(manager_client, event, create_shift, create_user):
    shift, replacement = create_shift(event=event, user=create_user()), create_user()

    manager_client.post(f"/shifts/{shift.id}/replace", json={"userId": str(replacement.id)})

    assert shift.user_id == replacement.id


def test_no_show_is_replaced_only_once(manager_client, event, create_shift, create_user, clock):
    shift = create_shift(event=event, user=create_user(), no_show_at=clock.now)
    manager_client.post(f"/shifts/{shift.id}/replace", json={"userId": create_user().id})

    response = manager_client.post(f"/shifts/{shift.id}/replace", json={"userId": create_user().id})

    assert (response.status_code, response.json["code"]) == (409, "already_replaced")


def test_no_show_is_a_readiness_gap(manager_client, event, create_shift, create_user, clock):
    create_shift(event=event, user=create_user(), no_show_at=clock.now)

    detail = manager_client.get(f"/events/{event.id}").json

    assert (detail["slotCount"], detail["readyCount"], detail["gapCounts"]["noShow"]) == (1, 0, 1)


def test_replacement_takes_the_slot_of_a_no_show_in_the_counts(manager_client, event, create_shift, create_user, clock):
    shift = create_shift(event=event, user=create_user(), no_show_at=clock.now)

    manager_client.post(f"/shifts/{shift.id}/replace", json={"userId": create_user().id})

    detail = manager_client.get(f"/events/{event.id}").json
    assert (detail["slotCount"], detail["filledCount"], detail["readyCount"]) == (1, 1, 0)
    assert (detail["gapCounts"]["noShow"], detail["attendanceCounts"]["noShow"]) == (0, 1)
    assert [line["shiftCount"] for line in detail["lines"]] == [1]


def test_roster_marks_a_replaced_no_show(manager_client, event, create_shift, create_user, clock):
    shift = create_shift(event=event, user=create_user(), no_show_at=clock.now)

    manager_client.post(f"/shifts/{shift.id}/replace", json={"userId": create_user().id})

    items = manager_client.get(f"/events/{event.id}/roster").json["items"]
    assert [item["shiftId"] for item in items if item["isReplaced"]] == [str(shift.id)]


def test_replacement_for_a_no_show_gets_a_new_shift(manager_client, event, create_shift, create_user, clock):
    absentee, replacement = create_user(), create_user()
    shift = create_shift(event=event, user=absentee, no_show_at=clock.now)

    response = manager_client.post(f"/shifts/{shift.id}/replace", json={"userId": str(replacement.id)})

    assert (response.json["userId"], response.json["rateCents"]) == (str(replacement.id), shift.rate_cents)
    assert shift.user_id == absentee.id
