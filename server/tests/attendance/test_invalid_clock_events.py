from uuid import uuid4

import pytest

from crewpin.attendance.models import ClockEvent
from tests.support.database import count_rows


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"descriptor": [0.1] * 127}, "descriptor"),
        ({"descriptor": [0.1] * 127 + ["NaN"]}, "descriptor"),
        ({"lat": 90.01}, "lat"),
        ({"lng": 180.01}, "lng"),
        ({"lat": "NaN"}, "lat"),
        ({"lat": 0, "lng": 0}, "lat"),
        ({"accuracyM": None}, "lat"),
        ({"accuracyM": -1}, "accuracyM"),
        ({"type": "break"}, "type"),
        ({"id": "1"}, "id"),
        ({"sentAt": "2027-03-01T12:00:00"}, "sentAt"),
        ({"status": "accepted"}, "status"),
        ({"faceMatch": True}, "faceMatch"),
        ({"userId": str(uuid4())}, "reason"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(staffed, clock_in, overrides, expected_field):
    response = clock_in(staffed.worker_client, staffed.shift, **overrides)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])
    assert count_rows(ClockEvent) == 0


def test_malformed_json_is_refused(staffed):
    response = staffed.worker_client.post("/clock-events", data="{", content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "malformed_json")


@pytest.mark.parametrize("is_offline", [False, True])
def test_another_persons_shift_returns_404_and_stores_nothing(
    staffed, create_user, create_client, clock_in, is_offline
):
    response = clock_in(create_client(create_user()), staffed.shift, offline=is_offline)

    assert (response.status_code, response.json["code"]) == (404, "shift_not_found")
    assert count_rows(ClockEvent) == 0


def test_device_clock_a_century_off_is_stored_as_skew(staffed, clock_in, clock):
    at = clock.now.replace(year=1927)

    response = clock_in(staffed.worker_client, staffed.shift, at=at, sentAt=at.isoformat(), offline=True)

    assert response.json["status"] == "pending_confirmation"
