from uuid import uuid4

import pytest

from crewpin.incidents.models import Incident
from tests.factories.files import upload_pdf, upload_photo
from tests.support.database import count_rows


@pytest.fixture
def client(create_client, manager):
    return create_client(manager)


@pytest.fixture
def report(client, managed_event):
    def post(reporter_client=client, **values):
        defaults = {"eventId": managed_event.id, "severity": "low", "description": "A tray was dropped"}
        return reporter_client.post("/incidents", json={**defaults, **values})

    return post


@pytest.fixture
def named_admin(create_admin, create_shift, managed_event):
    """Someone who would see every incident, and who works the event."""
    admin = create_admin()
    create_shift(event=managed_event, user=admin)
    return admin


def test_report_is_open_and_keeps_the_order_of_its_photos(client, report):
    photo_ids = [upload_photo(client) for _ in range(3)]

    response = report(photoRefs=photo_ids)

    assert (response.status_code, response.json["status"], response.json["photoRefs"]) == (201, "open", photo_ids)


def test_repeated_id_stores_one_report(report):
    incident_id = uuid4()

    responses = [report(id=incident_id) for _ in range(2)]

    assert (responses[0].json, count_rows(Incident)) == (responses[1].json, 1)


def test_repeated_id_with_another_description_gets_409(report):
    incident_id = uuid4()
    report(id=incident_id)

    response = report(id=incident_id, description="An edit made after the response was lost")

    assert (response.status_code, response.json["code"]) == (409, "incident_already_sent")


def test_report_for_an_event_outside_the_scope_gets_404(report, create_event):
    assert report(eventId=create_event().id).status_code == 404


def test_staff_cannot_report(report, create_client, create_user):
    assert report(create_client(create_user())).status_code == 403


def test_person_named_must_be_on_the_event(report, create_user):
    assert "subjectUserId" in report(subjectUserId=create_user().id).json["fields"]


def test_photo_of_someone_else_is_refused(report, create_client, create_user):
    response = report(photoRefs=[upload_photo(create_client(create_user()))])

    assert (list(response.json["fields"]), count_rows(Incident)) == (["photoRefs"], 0)


def test_pdf_is_not_a_photo(client, report):
    assert report(photoRefs=[upload_pdf(client)]).json["code"] == "not_a_photo"


@pytest.mark.parametrize(("severity", "expected_count"), [("low", 0), ("medium", 0), ("high", 1)])
def test_only_high_severity_notifies_admins(report, create_admin, get_notifications, severity, expected_count):
    admin = create_admin()

    report(severity=severity)

    assert len(get_notifications(admin)) == expected_count


def test_report_by_the_client_notifies_the_manager(
    report, create_client, create_client_user, managed_event, manager, get_notifications
):
    report(create_client(create_client_user(org_id=managed_event.org_id)))

    assert [notification.title for notification in get_notifications(manager)] == ["Low severity incident"]


def test_person_named_cannot_read_the_report_or_its_photos(client, report, named_admin, create_client):
    incident = report(subjectUserId=named_admin.id, photoRefs=[upload_photo(client)]).json
    subject_client = create_client(named_admin)

    assert subject_client.get("/incidents").json["items"] == []
    assert subject_client.get(f"/incidents/{incident['id']}").status_code == 404
    assert subject_client.get(f"/files/{incident['photoRefs'][0]}").status_code == 404


def test_person_named_gets_no_notification_or_frame(report, named_admin, get_frames, get_notifications):
    report(subjectUserId=named_admin.id, severity="high")

    assert (get_notifications(named_admin), get_frames(named_admin)) == ([], [])


def test_admin_can_read_a_photo(client, report, create_client, create_admin):
    (photo_id,) = report(photoRefs=[upload_photo(client)]).json["photoRefs"]

    assert create_client(create_admin()).get(f"/files/{photo_id}").status_code == 200


def test_other_managers_and_clients_see_nothing(client, report, create_client, create_manager, create_client_user):
    (photo_id,) = report(photoRefs=[upload_photo(client)]).json["photoRefs"]

    for outsider in (create_client(create_manager()), create_client(create_client_user())):
        assert (outsider.get("/incidents").json["items"], outsider.get(f"/files/{photo_id}").status_code) == ([], 404)


def test_resolving_records_the_resolution_and_tells_the_reporter(
    report, create_client, create_admin, manager, get_notifications
):
    path = f"/incidents/{report().json['id']}/resolve"

    incident = create_client(create_admin(name="Alex")).post(path, json={"resolution": "Cleared up"}).json

    assert (incident["status"], incident["resolution"], incident["resolvedByName"]) == (
        "resolved",
        "Cleared up",
        "Alex",
    )
    assert [notification.title for notification in get_notifications(manager)] == ["Incident resolved"]


def test_second_resolution_gets_409(client, report):
    path = f"/incidents/{report().json['id']}/resolve"
    client.post(path)

    assert client.post(path).status_code == 409


def test_resolved_incident_can_be_reopened(client, report):
    path = f"/incidents/{report().json['id']}"
    client.post(f"{path}/resolve")

    assert client.post(f"{path}/reopen").json["status"] == "open"


def test_user_of_the_client_cannot_resolve(report, create_client, create_client_user, managed_event):
    client_user = create_client(create_client_user(org_id=managed_event.org_id))

    assert client_user.post(f"/incidents/{report().json['id']}/resolve").status_code == 403


def test_list_filters_by_status(client, report):
    open_id = report().json["id"]
    client.post(f"/incidents/{report().json['id']}/resolve")

    assert [item["id"] for item in client.get("/incidents?status=open").json["items"]] == [open_id]
