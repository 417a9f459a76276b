from datetime import timedelta

import pytest

from crewpin.scheduling.enums import ShiftStatus


@pytest.fixture
def patch_event(admin_client, staffed):
    return lambda **body: admin_client.patch(f"/events/{staffed.event.id}", json=body)


def build_moved_period(event, offset):
    return {"start": (event.start + offset).isoformat(), "end": (event.end + offset).isoformat()}


def test_new_venue_is_told_to_booked_workers(staffed, patch_event, create_venue, get_notifications):
    patch_event(venueId=str(create_venue(name="The Glasshouse").id))

    assert get_notifications(staffed.worker)[0].body.endswith("New venue: The Glasshouse")


def test_saving_unchanged_values_notifies_nobody(staffed, patch_event, get_notifications):
    patch_event(name=staffed.event.name, managerIds=[str(staffed.manager.id)])

    assert get_notifications(staffed.worker) + get_notifications(staffed.manager) == []


def test_end_before_the_stored_start_is_refused(staffed, patch_event):
    assert list(patch_event(end=staffed.event.start.isoformat()).json["fields"]) == ["end"]


def test_shifts_stay_when_the_event_moves(staffed, patch_event):
    start = staffed.shift.start

    patch_event(**build_moved_period(staffed.event, timedelta(days=1)))

    assert staffed.shift.start == start


@pytest.mark.parametrize("offset", [timedelta(hours=8), timedelta(hours=-8)])
def test_move_shifts_moves_one_persons_back_to_back_shifts(staffed, patch_event, create_shift, offset):
    shifts = [staffed.shift, create_shift(event=staffed.event, user=staffed.worker, start=staffed.shift.end)]
    expected_starts = [shift.start + offset for shift in shifts]

    patch_event(**build_moved_period(staffed.event, offset), moveShifts=True)

    assert [shift.start for shift in shifts] == expected_starts


def test_move_that_would_double_book_someone_changes_nothing(staffed, patch_event, create_shift):
    start = staffed.event.start
    create_shift(user=staffed.worker, start=start + timedelta(days=1))

    response = patch_event(**build_moved_period(staffed.event, timedelta(days=1)), moveShifts=True)

    assert (response.json["code"], staffed.event.start) == ("shift_overlap", start)


def test_removed_manager_loses_the_event_and_is_told_to_refresh(staffed, patch_event, get_frames):
    patch_event(managerIds=[])

    assert staffed.manager_client.get(f"/events/{staffed.event.id}").status_code == 404
    assert "Events" in get_frames(staffed.manager, "data.changed")[0]["data"]["tags"]


def test_cancel_cancels_unfinished_shifts_only(admin_client, staffed, create_shift, create_user, clock):
    finished = create_shift(event=staffed.event, user=create_user(), clock_in_at=clock.now, clock_out_at=clock.now)

    response = admin_client.post(f"/events/{staffed.event.id}/cancel")

    assert response.json["cancelledAt"] == clock.now.isoformat()
    assert (staffed.shift.status, finished.status) == (ShiftStatus.CANCELLED, ShiftStatus.COMPLETED)


def test_cancelled_event_cannot_be_edited(admin_client, staffed, patch_event):
    admin_client.post(f"/events/{staffed.event.id}/cancel")

    assert patch_event(name="Another name").json["code"] == "event_cancelled"
