from datetime import timedelta

import pytest

from crewpin.timesheets.enums import TimesheetFlag
from crewpin.timesheets.models import PayLine
from tests.support.database import load_all


@pytest.fixture
def client(create_client, manager):
    return create_client(manager)


def approve_in_bulk(client, *timesheets):
    references = [{"id": timesheet.id, "version": 1} for timesheet in timesheets]
    return client.post("/timesheet-queue/approve", json={"timesheets": references}).json


def test_queue_pages_flagged_timesheets_first_and_then_by_name(client, create_timesheet, create_user):
    for name, flags in [("Bea", []), ("Zed", ["offline"]), ("Ada", [])]:
        create_timesheet(user=create_user(name=name), status="submitted", flags=flags)

    first_page = client.get("/timesheet-queue?limit=2").json
    second_page = client.get("/timesheet-queue", query_string={"cursor": first_page["nextCursor"]}).json

    assert [item["userName"] for item in first_page["items"] + second_page["items"]] == ["Zed", "Ada", "Bea"]


def test_queue_omits_drafts_no_shows_and_other_events(client, create_timesheet, create_event):
    create_timesheet(status="draft")
    create_timesheet(status="submitted", is_no_show=True)
    create_timesheet(status="submitted", event=create_event())

    assert client.get("/timesheet-queue").json["items"] == []


def test_queue_omits_an_own_timesheet_that_someone_else_can_approve(client, create_timesheet, manager, create_admin):
    create_admin()
    create_timesheet(user=manager, status="submitted")

    assert client.get("/timesheet-queue").json["items"] == []


def test_queue_has_the_own_timesheet_of_the_only_reviewer_as_needing_a_check(client, create_timesheet, manager):
    create_timesheet(user=manager, status="submitted")

    assert [item["needsCheck"] for item in client.get("/timesheet-queue").json["items"]] == [True]


def test_queue_shows_the_clock_skew(client, create_timesheet):
    create_timesheet(status="submitted", flags=["clock_skew"], clock_skew_s=1200)

    assert client.get("/timesheet-queue").json["items"][0]["clockSkewS"] == 1200


def test_summary_counts_the_selected_event_and_lists_all_events(
    client, create_timesheet, create_event, create_shift, create_user, manager, managed_event
):
    as_scheduled = create_timesheet(status="submitted")
    create_timesheet(status="submitted", worked_min=500)
    create_shift(event=managed_event, user=create_user())
    create_timesheet(status="submitted", event=create_event(name="Gala", managers=[manager]))

    summary = client.get(f"/timesheet-queue/summary?eventId={managed_event.id}").json

    assert (summary["needsCheckCount"], summary["asScheduledCount"], summary["missingCount"]) == (1, 1, 1)
    assert summary["asScheduled"] == [{"id": str(as_scheduled.id), "version": 1}]
    assert [event["name"] for event in summary["events"]] == ["Trade Expo", "Gala"]


def test_missing_list_has_every_ended_shift_without_a_submitted_timesheet(
    client, create_timesheet, create_shift, create_user, managed_event
):
    create_shift(event=managed_event, user=create_user(name="A"))
    create_shift(event=managed_event, user=create_user(name="B"), clock_in_at=managed_event.start)
    create_timesheet(user=create_user(name="C"))
    create_timesheet(user=create_user(name="D"), status="rejected")

    items = client.get("/timesheet-queue/missing").json["items"]

    assert [item["state"] for item in items] == ["no_record", "clocked_in", "draft", "rejected"]


def test_missing_list_tells_a_former_assignee_from_the_current_one(client, create_timesheet, create_user):
    create_timesheet(user=create_user(name="A"))
    create_timesheet(user_id=create_user(name="B").id)

    items = client.get("/timesheet-queue/missing").json["items"]

    assert [item["isAssignee"] for item in items] == [True, False]


def test_missing_list_omits_shifts_that_need_no_timesheet_from_this_reviewer(
    client, create_timesheet, create_shift, create_user, managed_event, clock
):
    create_timesheet(status="submitted")
    create_shift(event=managed_event)
    create_shift(event=managed_event, user=create_user(), no_show_at=clock.now)
    create_shift(event=managed_event, user=create_user(), status="cancelled")
    create_shift(event=managed_event, user=create_user(), end=clock.now + timedelta(minutes=1))
    create_shift(user=create_user(), start=managed_event.start)

    assert client.get("/timesheet-queue/missing").json["items"] == []


def test_bulk_approval_approves_unflagged_timesheets(client, create_timesheet):
    timesheets = [create_timesheet(status="submitted") for _ in range(2)]

    assert approve_in_bulk(client, *timesheets) == {"approvedCount": 2, "skippedCount": 0}
    assert [timesheet.status for timesheet in timesheets] == ["approved", "approved"]


@pytest.mark.parametrize(
    "values",
    [
        {"flags": [TimesheetFlag.CLOCK_SKEW]},
        {"worked_min": 496},
        {"clock_in_block": "pending"},
        {"version": 2},
        {"is_no_show": True},
    ],
    ids=str,
)
def test_bulk_approval_skips_a_flagged_blocked_or_changed_timesheet(client, create_timesheet, values):
    timesheet = create_timesheet(status="submitted", **values)

    assert approve_in_bulk(client, timesheet) == {"approvedCount": 0, "skippedCount": 1}


def test_bulk_approval_skips_a_timesheet_of_another_event(client, create_timesheet, create_event):
    assert approve_in_bulk(client, create_timesheet(status="submitted", event=create_event()))["approvedCount"] == 0


def test_bulk_approval_flags_overlapping_timesheets_and_approves_the_rest(client, create_timesheet, create_user):
    owner = create_user()
    first = create_timesheet(user=owner, status="submitted", worked_min=485)
    second = create_timesheet(user=owner, status="submitted", start=first.scheduled_end)

    result = approve_in_bulk(client, first, second, create_timesheet(status="submitted"))

    assert (result["approvedCount"], first.flags, second.flags) == (1, ["overlap"], ["overlap"])


def test_bulk_approval_flags_a_timesheet_that_overlaps_an_approved_one(client, create_timesheet, create_user):
    owner = create_user()
    approved = create_timesheet(user=owner, status="approved", worked_min=485)
    overlapping = create_timesheet(user=owner, status="submitted", start=approved.scheduled_end)

    assert (approve_in_bulk(client, overlapping)["approvedCount"], overlapping.flags) == (0, ["overlap"])


def test_bulk_approval_creates_a_pay_line_for_each_timesheet(client, create_timesheet):
    timesheets = [create_timesheet(status="submitted", break_min=break_min) for break_min in (0, 30)]

    approve_in_bulk(client, *timesheets)

    expected_lines = {(timesheet.id, timesheet.amount_cents) for timesheet in timesheets}
    assert {(line.timesheet_id, line.amount_cents) for line in load_all(PayLine)} == expected_lines


def test_bulk_approval_records_the_review_on_each_timesheet(client, create_timesheet, manager):
    timesheets = [create_timesheet(status="submitted") for _ in range(2)]

    approve_in_bulk(client, *timesheets)

    for timesheet in timesheets:
        detail = client.get(f"/timesheets/{timesheet.id}").json
        assert (detail["version"], detail["reviewerId"]) == (2, str(manager.id))
        assert [(entry["action"], entry["actorId"]) for entry in detail["history"]] == [("approved", str(manager.id))]


@pytest.mark.parametrize("path", ["/timesheets", "/timesheet-queue", "/timesheet-queue/summary"])
def test_query_count_does_not_depend_on_the_number_of_timesheets(client, create_timesheet, record_queries, path):
    create_timesheet(status="submitted")
    with record_queries() as statements_for_one:
        client.get(path)
    for _ in range(4):
        create_timesheet(status="submitted")

    with record_queries() as statements_for_five:
        client.get(path)

    assert len(statements_for_five) == len(statements_for_one)
