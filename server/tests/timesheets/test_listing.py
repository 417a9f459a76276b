from datetime import timedelta

import pytest


def list_ids(client, **query):
    return [item["id"] for item in client.get("/timesheets", query_string=query).json["items"]]


def test_staff_list_only_their_own_timesheets_newest_first(create_client, create_timesheet, create_user):
    owner = create_user()
    older = create_timesheet(user=owner)
    newer = create_timesheet(user=owner, start=older.clock_out)
    create_timesheet()

    assert list_ids(create_client(owner)) == [str(newer.id), str(older.id)]


def test_manager_lists_the_submitted_timesheets_of_their_events(create_client, create_timesheet, create_event, manager):
    submitted = create_timesheet(status="submitted")
    create_timesheet(status="draft")
    create_timesheet(status="submitted", event=create_event())

    assert list_ids(create_client(manager), status="submitted") == [str(submitted.id)]


def test_manager_pages_their_own_and_their_events_timesheets_newest_first(
    create_client, create_timesheet, create_event, manager
):
    oldest = create_timesheet()
    own = create_timesheet(user=manager, event=create_event(), start=oldest.clock_in + timedelta(hours=1))
    newest = create_timesheet(start=oldest.clock_in + timedelta(hours=2))
    client = create_client(manager)

    cursor = client.get("/timesheets?limit=1").json["nextCursor"]

    assert list_ids(client, limit=1) + list_ids(client, cursor=cursor) == [
        str(each.id) for each in (newest, own, oldest)
    ]


def test_list_filters_by_shift(create_client, create_timesheet, manager):
    timesheet = create_timesheet()
    create_timesheet()

    assert list_ids(create_client(manager), shiftId=timesheet.shift_id) == [str(timesheet.id)]


def test_to_submit_filter_has_drafts_and_rejected_timesheets(create_client, create_timesheet, manager):
    expected_ids = {str(create_timesheet(status=status).id) for status in ("draft", "rejected")}
    create_timesheet(status="submitted")
    create_timesheet(is_no_show=True)

    assert set(list_ids(create_client(manager), toSubmit="true")) == expected_ids


def test_colleague_cannot_read_a_timesheet(create_client, create_timesheet, create_user):
    assert create_client(create_user()).get(f"/timesheets/{create_timesheet().id}").status_code == 404


def test_user_of_the_client_sees_hours_but_no_pay(create_client, create_client_user, create_timesheet, managed_event):
    user = create_client_user(org_id=managed_event.org_id, permissions=["timesheets.approve"])

    timesheet = create_client(user).get(f"/timesheets/{create_timesheet().id}").json

    assert (timesheet["hours"], timesheet["rateCents"], timesheet["amountCents"]) == (8, None, None)


def test_user_of_another_client_lists_nothing(create_client, create_client_user, create_timesheet):
    create_timesheet()

    assert list_ids(create_client(create_client_user(permissions=["timesheets.approve"]))) == []


@pytest.mark.parametrize(("is_manager", "expected"), [(True, True), (False, False)])
def test_detail_says_whether_the_caller_can_review(
    create_client, create_timesheet, create_user, manager, is_manager, expected
):
    owner = create_user()
    timesheet = create_timesheet(user=owner)

    response = create_client(manager if is_manager else owner).get(f"/timesheets/{timesheet.id}")

    assert response.json["canReview"] is expected


def test_summary_totals_own_timesheets_by_stage(create_client, create_timesheet, create_user, clock):
    owner = create_user()
    for day_count, status in enumerate(["draft", "rejected", "submitted", "approved"], start=1):
        create_timesheet(user=owner, status=status, start=clock.now - timedelta(days=day_count), break_min=30)
    create_timesheet()

    assert create_client(owner).get("/timesheets/summary").json == {
        "toSubmitCount": 2,
        "toSubmitHours": 15,
        "submittedCount": 1,
        "submittedHours": 7.5,
        "unpaidCount": 1,
        "unpaidHours": 7.5,
    }
