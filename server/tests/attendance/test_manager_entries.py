from datetime import timedelta

import pytest

from crewpin.core.audit import AuditEntry
from crewpin.scheduling.enums import ShiftStatus
from crewpin.timesheets.models import Timesheet
from tests.support.database import load_all


@pytest.fixture
def record(staffed, build_clock_body):
    def post(event_type, *, client=staffed.manager_client, **values):
        body = build_clock_body(staffed.shift, event_type, userId=str(staffed.worker.id), reason="Dead phone", **values)
        return client.post("/clock-events", json=body)

    return post


@pytest.fixture
def no_show_path(staffed):
    return f"/shifts/{staffed.shift.id}/no-show"


def test_recorded_clock_in_starts_the_shift_without_the_managers_position(staffed, record):
    result = record("in").json

    assert (result["status"], result["userId"], result["lat"]) == ("accepted", str(staffed.worker.id), None)
    assert staffed.shift.status is ShiftStatus.IN_PROGRESS


def test_recorded_time_is_audited_and_told_to_the_worker(staffed, record, get_notifications):
    record("in")

    assert load_all(AuditEntry)[0].reason == "Dead phone"
    assert get_notifications(staffed.worker)[0].body.endswith("clocked you in: Dead phone")


def test_recorded_clock_out_flags_the_timesheet(staffed, clock_in, record):
    clock_in(staffed.worker_client, staffed.shift)

    record("out")

    assert "recorded_by_manager" in load_all(Timesheet)[0].flags


@pytest.mark.parametrize(("offset_min", "expected_offset_min"), [(-20, -20), (20, 0)])
def test_recorded_time_can_be_in_the_past_but_not_in_the_future(
    staffed, record, clock, offset_min, expected_offset_min
):
    record("in", at=clock.now + timedelta(minutes=offset_min))

    assert staffed.shift.clock_in_at == clock.now + timedelta(minutes=expected_offset_min)


def test_recorded_clock_out_before_the_clock_in_is_refused(record, clock):
    record("in")

    assert list(record("out", at=clock.now - timedelta(minutes=1)).json["fields"]) == ["at"]


def test_queued_entry_is_stored_once(record):
    first = record("in", offline=True)

    assert record("in", offline=True, id=first.json["id"]).status_code == 200


def test_queued_entry_after_the_workers_own_clock_in_is_pending(staffed, clock_in, record):
    clock_in(staffed.worker_client, staffed.shift)

    assert record("in", offline=True).json["conflict"] == "already_recorded"


def test_staff_cannot_record_time(staffed, record):
    assert record("in", client=staffed.worker_client).status_code == 403


def test_manager_of_another_event_gets_404(record, create_manager, create_client):
    assert record("in", client=create_client(create_manager())).status_code == 404


def test_manager_cannot_record_their_own_time_while_someone_else_could(staffed, create_admin, create_shift, clock_in):
    create_admin()
    shift = create_shift(event=staffed.event, user=staffed.manager)

    response = clock_in(staffed.manager_client, shift, userId=str(staffed.manager.id), reason="Busy")

    assert response.json["code"] == "own_time"


@pytest.mark.parametrize(("offset_s", "expected_status"), [(-1, 409), (0, 204)])
def test_no_show_can_be_marked_from_the_start(staffed, no_show_path, clock, offset_s, expected_status):
    clock.move_to(staffed.shift.start + timedelta(seconds=offset_s))

    assert staffed.manager_client.post(no_show_path).status_code == expected_status


def test_no_show_can_be_undone(staffed, no_show_path, clock):
    clock.advance(hours=1)
    staffed.manager_client.post(no_show_path)

    staffed.manager_client.delete(no_show_path)

    assert (staffed.shift.no_show_at, staffed.shift.user_id) == (None, staffed.worker.id)


def test_someone_who_is_clocked_in_is_not_a_no_show(staffed, no_show_path, clock_in, clock):
    clock.advance(hours=1)
    clock_in(staffed.worker_client, staffed.shift)

    assert staffed.manager_client.post(no_show_path).status_code == 409


def test_no_show_after_clock_out_withholds_the_timesheet(staffed, no_show_path, clock_in, clock_out):
    clock_in(staffed.worker_client, staffed.shift, descriptor=None)
    clock_out(staffed.worker_client, staffed.shift)

    staffed.manager_client.post(no_show_path)

    assert load_all(Timesheet)[0].is_no_show


def test_worker_cannot_erase_a_no_show_by_releasing_the_shift(staffed, no_show_path, clock):
    clock.advance(hours=1)
    staffed.manager_client.post(no_show_path)

    assert staffed.worker_client.post(f"/shifts/{staffed.shift.id}/release").json["code"] == "marked_no_show"
