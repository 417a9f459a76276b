from datetime import date

import pytest

from crewpin.scheduling.models import Venue
from tests.support.database import count_rows

BODY = {"name": "Dockside Hall", "lat": 51.5076, "lng": 0.0235, "timeZone": "Europe/London"}


@pytest.fixture
def admin_client(create_admin, create_client):
    return create_client(create_admin())


def test_new_venue_has_a_150_m_radius_and_normal_gps(admin_client):
    response = admin_client.post("/venues", json=BODY)

    assert (response.status_code, response.json["radiusM"], response.json["weakGps"]) == (201, 150, False)


def test_venue_on_the_prime_meridian_is_accepted(admin_client):
    assert admin_client.post("/venues", json={**BODY, "lng": 0}).status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"lat": 0, "lng": 0}, "lat"),
        ({"lat": 90.1}, "lat"),
        ({"lng": -180.1}, "lng"),
        ({"timeZone": "Europe/Atlantis"}, "timeZone"),
        ({"radiusM": 9}, "radiusM"),
        ({"radiusM": 10_001}, "radiusM"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(admin_client, overrides, expected_field):
    response = admin_client.post("/venues", json={**BODY, **overrides})

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])
    assert count_rows(Venue) == 0


def test_update_cannot_reach_0_0_one_coordinate_at_a_time(admin_client, create_venue):
    assert admin_client.patch(f"/venues/{create_venue(lng=0).id}", json={"lat": 0}).status_code == 422


def test_new_time_zone_moves_the_work_date_of_unworked_shifts_only(
    admin_client, create_venue, create_event, create_shift, create_user, clock
):
    venue = create_venue()
    event = create_event(venue=venue)
    unworked, worked = create_shift(event=event), create_shift(event=event, user=create_user(), clock_in_at=clock.now)

    admin_client.patch(f"/venues/{venue.id}", json={"timeZone": "Pacific/Auckland"})

    assert (unworked.work_date, worked.work_date) == (date(2027, 3, 2), date(2027, 3, 1))


def test_update_tells_booked_workers_to_refresh_their_geofence(admin_client, staffed, get_frames):
    admin_client.patch(f"/venues/{staffed.event.venue_id}", json={"radiusM": 300})

    assert "Shifts" in get_frames(staffed.worker, "data.changed")[0]["data"]["tags"]


def test_search_matches_the_address(admin_client, create_venue):
    create_venue(name="Hall", address="12 Quay Road")
    create_venue(name="Park")

    assert [venue["name"] for venue in admin_client.get("/venues?q=quay").json["items"]] == ["Hall"]


def test_unused_venue_can_be_deleted(admin_client, create_venue):
    admin_client.delete(f"/venues/{create_venue().id}")

    assert count_rows(Venue) == 0


def test_venue_with_events_cannot_be_deleted(admin_client, create_event):
    assert admin_client.delete(f"/venues/{create_event().venue_id}").json["code"] == "venue_in_use"


def test_clients_user_cannot_list_venues(create_client_user, create_client):
    assert create_client(create_client_user()).get("/venues").status_code == 403
