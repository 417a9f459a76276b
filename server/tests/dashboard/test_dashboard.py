from datetime import timedelta

import pytest

from crewpin.core.permissions import Permission
from crewpin.scheduling.enums import ShiftStatus
from crewpin.timesheets.enums import TimesheetStatus


@pytest.fixture
def admin_client(create_admin, create_client):
    return create_client(create_admin())


def test_empty_agency_has_zero_counts(admin_client):
    assert set(admin_client.get("/dashboard").json.values()) == {0}


def test_clocked_in_count_leads_to_a_list_of_that_length(admin_client, create_shift, create_user, clock):
    for _ in range(2):
        create_shift(user=create_user(), clock_in_at=clock.now)
    create_shift(user=create_user())
    create_shift(user=create_user(), clock_in_at=clock.now, clock_out_at=clock.now)

    assert admin_client.get("/dashboard").json["clockedInCount"] == 2
    assert len(admin_client.get("/dashboard/clocked-in").json["items"]) == 2


def test_unfilled_count_leads_to_a_list_of_open_shifts_that_have_not_ended(admin_client, create_shift, clock):
    create_shift(start=clock.now + timedelta(days=20))
    create_shift(start=clock.now - timedelta(hours=8))
    create_shift(start=clock.now - timedelta(hours=8, seconds=1))
    create_shift(status=ShiftStatus.CANCELLED)

    assert admin_client.get("/dashboard").json["unfilledSlotCount"] == 2
    assert len(admin_client.get("/dashboard/unfilled").json["items"]) == 2


def test_pending_approvals_are_pending_clock_ins_plus_submitted_timesheets(
    admin_client, create_event, create_pending_clock_in, create_timesheet
):
    create_pending_clock_in(create_event())
    for status in (TimesheetStatus.SUBMITTED, TimesheetStatus.SUBMITTED, TimesheetStatus.DRAFT):
        create_timesheet(status=status)

    counts = admin_client.get("/dashboard").json

    assert (counts["pendingApprovalCount"], counts["pendingClockEventCount"], counts["pendingTimesheetCount"]) == (
        3,
        1,
        2,
    )


def test_counts_cover_only_the_callers_events(create_user, create_client, create_event, create_shift):
    viewer = create_user(permissions=[Permission.DASHBOARD_VIEW])
    create_shift(event=create_event(managers=[viewer]))
    create_shift()

    assert create_client(viewer).get("/dashboard").json["unfilledSlotCount"] == 1


def test_unfilled_list_keeps_the_shifts_of_an_event_together(admin_client, create_event, create_shift):
    first_event = create_event()
    second_event = create_event(start=first_event.start + timedelta(hours=1))
    shifts = [
        create_shift(event=first_event),
        create_shift(event=first_event, start=first_event.start + timedelta(hours=2)),
        create_shift(event=second_event),
    ]

    items = admin_client.get("/dashboard/unfilled").json["items"]

    assert [item["shiftId"] for item in items] == [str(shift.id) for shift in shifts]


def test_unfilled_list_pages_without_gaps(admin_client, create_event, create_shift):
    event = create_event()
    shift_ids = {str(create_shift(event=event).id) for _ in range(3)}

    first_page = admin_client.get("/dashboard/unfilled?limit=2").json
    second_page = admin_client.get("/dashboard/unfilled", query_string={"cursor": first_page["nextCursor"]}).json

    assert {item["shiftId"] for item in first_page["items"] + second_page["items"]} == shift_ids


def test_manager_without_the_permission_gets_403(create_manager, create_client):
    assert create_client(create_manager()).get("/dashboard").status_code == 403
