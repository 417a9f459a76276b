from datetime import date, timedelta

import pytest

from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.models import Shift, UnavailableDate
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, save


@pytest.fixture
def worker(create_user):
    return create_user()


@pytest.fixture
def worker_client(worker, create_client):
    return create_client(worker)


def list_open_shifts(client, **query):
    return client.get("/shifts", query_string={"period": "open", **query}).json["items"]


def claim_concurrently(clients, path, body):
    responses = run_concurrently(*[lambda client=client: client.post(path, json=body) for client in clients])
    return sorted(response.status_code for response in responses)


def test_open_list_holds_claimable_shifts_that_have_not_ended(worker_client, create_shift, clock):
    claimable = create_shift(claimable=True)
    create_shift()
    create_shift(claimable=True, start=clock.now - timedelta(days=1))

    assert [item["id"] for item in list_open_shifts(worker_client)] == [str(claimable.id)]


def test_open_list_leaves_out_shifts_for_which_the_caller_is_not_eligible(
    worker, worker_client, create_shift, create_position, clock
):
    create_shift(user=worker)
    create_shift(claimable=True)
    create_shift(claimable=True, start=clock.now + timedelta(days=1), position_id=create_position(members=[]).id)
    create_shift(claimable=True, start=clock.now + timedelta(days=2))
    save(UnavailableDate(user_id=worker.id, date=date(2027, 3, 3)))

    assert list_open_shifts(worker_client) == []


def test_grouped_list_has_one_item_per_line(worker_client, event, create_shift):
    for role in ("Host", "Host", "Runner"):
        create_shift(event=event, claimable=True, role=role)

    items = list_open_shifts(worker_client, grouped=True)

    assert {item["role"]: item["openSlotCount"] for item in items} == {"Host": 2, "Runner": 1}


def test_claim_assigns_and_confirms_the_shift(worker, worker_client, create_shift, clock):
    shift = worker_client.post(f"/shifts/{create_shift(claimable=True).id}/claim").json

    assert (shift["userId"], shift["status"], shift["confirmedAt"]) == (
        str(worker.id),
        "assigned",
        clock.now.isoformat(),
    )


def test_repeated_claim_succeeds_and_tells_the_manager_once(
    worker_client, event, manager, create_shift, get_notifications
):
    path = f"/shifts/{create_shift(event=event, claimable=True).id}/claim"

    assert [worker_client.post(path).status_code for _ in range(2)] == [200, 200]
    assert len(get_notifications(manager)) == 1


def test_shift_that_is_not_open_for_claiming_returns_404(worker_client, create_shift):
    assert worker_client.post(f"/shifts/{create_shift().id}/claim").status_code == 404


def test_cancelled_shift_cannot_be_claimed(worker_client, create_shift):
    shift = create_shift(claimable=True, status=ShiftStatus.CANCELLED)

    assert worker_client.post(f"/shifts/{shift.id}/claim").json["code"] == "shift_cancelled"


def test_ineligible_claim_says_why(worker, worker_client, create_shift):
    create_shift(user=worker)

    response = worker_client.post(f"/shifts/{create_shift(claimable=True).id}/claim")

    assert (response.status_code, response.json["message"]) == (409, "You already have a shift at this time.")


def test_20_concurrent_claims_give_one_winner(create_user, create_client, create_shift):
    clients = [create_client(create_user()) for _ in range(20)]

    statuses = claim_concurrently(clients, f"/shifts/{create_shift(claimable=True).id}/claim", {})

    assert statuses == [200] + [409] * 19


def test_concurrent_claims_of_any_slot_fill_the_whole_line(event, create_user, create_client, create_shift):
    shifts = [create_shift(event=event, claimable=True) for _ in range(3)]
    clients = [create_client(create_user()) for _ in range(5)]

    statuses = claim_concurrently(clients, f"/shifts/{shifts[0].id}/claim", {"anySlot": True})

    assert statuses == [200] * 3 + [409] * 2
    assert count_rows(Shift, Shift.status == ShiftStatus.OPEN) == 0


def test_opening_a_line_tells_each_eligible_person_once(
    manager_client, event, worker, create_user, create_shift, get_notifications
):
    busy_worker = create_user()
    create_shift(user=busy_worker)
    shift_ids = [str(create_shift(event=event).id) for _ in range(3)]

    manager_client.patch(f"/events/{event.id}/shifts", json={"shiftIds": shift_ids, "claimable": True})

    assert [notification.kind for notification in get_notifications(worker)] == ["shift_opened"]
    assert get_notifications(busy_worker) == []
