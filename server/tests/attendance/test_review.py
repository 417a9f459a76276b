import pytest

from crewpin.core.audit import AuditAction, AuditEntry
from crewpin.core.database import db
from crewpin.core.permissions import Permission
from crewpin.scheduling.enums import ShiftStatus
from crewpin.timesheets.models import Timesheet
from tests.factories.scheduling import build_fix
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, load_all

REJECTION = {"reason": "Not at the gate"}


@pytest.fixture
def pending_path(staffed, clock_in):
    return f"/clock-events/{clock_in(staffed.worker_client, staffed.shift, **build_fix(120, 180)).json['id']}"


@pytest.fixture
def own_clock_in_id(staffed, create_shift, clock_in):
    shift = create_shift(event=staffed.event, user=staffed.manager)
    return clock_in(staffed.manager_client, shift, descriptor=None).json["id"]


def list_push_titles(deliveries):
    return [delivery.title for delivery in deliveries if delivery.channel == "push"]


def test_pending_clock_in_is_pushed_to_the_manager(staffed, register_push_token, clock_in, deliver_outbox):
    register_push_token(staffed.manager)

    clock_in(staffed.worker_client, staffed.shift, **build_fix(120, 180))

    assert list_push_titles(deliver_outbox()) == ["Clock-in to confirm"]


def test_80_pending_clock_ins_send_one_push_and_one_notification_with_the_count(
    staffed, register_push_token, create_pending_clock_in, deliver_outbox, get_notifications
):
    register_push_token(staffed.manager)

    for _ in range(80):
        create_pending_clock_in(staffed.event)

    assert len(list_push_titles(deliver_outbox())) == 1
    assert [notification.title for notification in get_notifications(staffed.manager)] == ["80 clock-ins to confirm"]


def test_pending_clock_in_five_minutes_later_is_pushed_again(
    staffed, register_push_token, create_pending_clock_in, deliver_outbox, clock
):
    register_push_token(staffed.manager)
    create_pending_clock_in(staffed.event)
    clock.advance(minutes=5)

    create_pending_clock_in(staffed.event)

    assert len(list_push_titles(deliver_outbox())) == 2


def test_confirm_accepts_the_clock_in(staffed, pending_path):
    result = staffed.manager_client.post(f"{pending_path}/confirm").json

    assert (result["status"], result["confirmedBy"]) == ("accepted", str(staffed.manager.id))
    assert staffed.shift.clock_in_status == "accepted"


def test_reject_needs_a_reason(staffed, pending_path):
    assert list(staffed.manager_client.post(f"{pending_path}/reject", json={"reason": " "}).json["fields"]) == [
        "reason"
    ]


def test_reject_returns_an_unfinished_shift_to_assigned_and_tells_the_worker_why(
    staffed, pending_path, get_notifications
):
    staffed.manager_client.post(f"{pending_path}/reject", json=REJECTION)

    assert (staffed.shift.status, staffed.shift.clock_in_at) == (ShiftStatus.ASSIGNED, None)
    assert get_notifications(staffed.worker)[0].body.endswith("Not at the gate")


def test_worker_is_paid_from_their_next_clock_in_after_a_rejection(staffed, pending_path, clock_in, clock_out, clock):
    staffed.manager_client.post(f"{pending_path}/reject", json=REJECTION)
    clock.advance(hours=1)
    clock_in(staffed.worker_client, staffed.shift)
    clock.advance(hours=2)

    assert clock_out(staffed.worker_client, staffed.shift).json["hours"] == 2


@pytest.mark.parametrize(
    ("action", "body", "expected_block"), [("confirm", None, None), ("reject", REJECTION, "rejected")]
)
def test_review_after_clock_out_decides_the_timesheets_block(
    staffed, pending_path, clock_out, action, body, expected_block
):
    clock_out(staffed.worker_client, staffed.shift)
    (timesheet,) = load_all(Timesheet)
    assert timesheet.clock_in_block == "pending"

    staffed.manager_client.post(f"{pending_path}/{action}", json=body)

    assert (timesheet.clock_in_block, staffed.shift.status) == (expected_block, ShiftStatus.COMPLETED)


def test_concurrent_confirm_and_reject_give_one_decision(staffed, pending_path, create_client):
    first, second = staffed.manager_client, create_client(staffed.manager)

    responses = run_concurrently(
        lambda: first.post(f"{pending_path}/confirm"), lambda: second.post(f"{pending_path}/reject", json=REJECTION)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_manager_of_another_event_gets_404(pending_path, create_manager, create_client):
    assert create_client(create_manager()).post(f"{pending_path}/confirm").status_code == 404


def test_manager_cannot_confirm_their_own_time_while_someone_else_could(staffed, own_clock_in_id, create_admin):
    create_admin()

    assert staffed.manager_client.post(f"/clock-events/{own_clock_in_id}/confirm").json["code"] == "own_time"


def test_only_possible_reviewer_confirms_their_own_time_flagged_and_audited(staffed, own_clock_in_id):
    result = staffed.manager_client.post(f"/clock-events/{own_clock_in_id}/confirm").json

    assert "self_reviewed" in result["flags"]
    assert count_rows(AuditEntry, AuditEntry.action == AuditAction.OWN_TIME_REVIEWED) == 1


def test_batch_reviews_only_what_the_manager_may_review(
    staffed, own_clock_in_id, create_admin, create_event, create_pending_clock_in
):
    create_admin()
    reviewable_id, foreign_id = (create_pending_clock_in(event)["id"] for event in (staffed.event, create_event()))

    response = staffed.manager_client.post(
        "/clock-events/confirm", json={"ids": [reviewable_id, foreign_id, own_clock_in_id]}
    )

    assert response.json["reviewedIds"] == [reviewable_id]


def test_batch_rejection_empties_the_pending_list(staffed, create_pending_clock_in):
    ids = [create_pending_clock_in(staffed.event)["id"] for _ in range(3)]
    assert staffed.manager_client.get("/clock-events/pending?limit=1").json["totalCount"] == 3

    staffed.manager_client.post("/clock-events/reject", json={"ids": ids, **REJECTION})

    assert staffed.manager_client.get("/clock-events/pending").json["items"] == []


def test_pending_clock_event_has_the_planned_break_of_its_shift(staffed, clock_in):
    staffed.shift.break_min = 45
    db.session.commit()
    clock_in(staffed.worker_client, staffed.shift, **build_fix(120, 180))

    (pending,) = staffed.manager_client.get("/clock-events/pending").json["items"]

    assert pending["shiftBreakMin"] == 45


def test_manager_sees_a_rejected_attempts_distance_but_not_its_coordinates(staffed, clock_in):
    clock_in(staffed.worker_client, staffed.shift, **build_fix(2000, 20))

    (attempt,) = staffed.manager_client.get(f"/shifts/{staffed.shift.id}/clock-events").json["items"]

    assert (attempt["distanceM"], attempt["lat"], attempt["lng"]) == (2000, None, None)


@pytest.mark.parametrize("accuracy_m", [20, 3000])
def test_clients_user_gets_no_distance_for_an_off_site_attempt(
    staffed, clock_in, create_client_user, create_client, accuracy_m
):
    clock_in(staffed.worker_client, staffed.shift, **build_fix(2000, accuracy_m))
    client = create_client(create_client_user(org_id=staffed.event.org_id, permissions=set(Permission)))

    assert client.get(f"/shifts/{staffed.shift.id}/clock-events").json["items"][0]["distanceM"] is None
