from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from crewpin.documents.models import Certification
from tests.factories.files import upload_pdf
from tests.support.database import count_rows

TODAY = date(2027, 3, 1)


@pytest.fixture
def owner(create_user):
    return create_user(name="Maya Rossi")


@pytest.fixture
def client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def reviewer(create_admin):
    return create_admin()


@pytest.fixture
def reviewer_client(create_client, reviewer):
    return create_client(reviewer)


def post_certification(client, **values):
    defaults = {"name": "Personal licence", "fileRef": upload_pdf(client), "expiresAt": "2028-01-01"}
    return client.post("/certifications", json={**defaults, **values})


@pytest.mark.parametrize(
    ("day_count", "expected_status"),
    [(31, "valid"), (30, "expiring"), (20, "expiring"), (0, "expiring"), (-1, "expired")],
)
def test_uploaded_certification_has_the_status_of_its_remaining_days(client, day_count, expected_status):
    response = post_certification(client, issuedAt="2026-01-01", expiresAt=str(TODAY + timedelta(days=day_count)))

    assert (response.status_code, response.json["status"], response.json["daysLeft"]) == (
        201,
        expected_status,
        day_count,
    )


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(4, "expiring"), (5, "expired")])
def test_certification_expires_at_midnight_in_the_zone_of_the_agency(
    client, create_certification, owner, clock, utc_hour, expected_status
):
    create_certification(owner, expires_at=TODAY)

    clock.move_to(datetime(2027, 3, 2, utc_hour, tzinfo=UTC))

    assert client.get("/certifications").json["items"][0]["status"] == expected_status


def test_file_of_someone_else_is_refused(client, create_client, create_user):
    response = post_certification(client, fileRef=upload_pdf(create_client(create_user())))

    assert (response.status_code, list(response.json["fields"]), count_rows(Certification)) == (422, ["fileRef"], 0)


def test_unknown_file_is_refused(client):
    assert post_certification(client, fileRef=uuid4()).json["code"] == "invalid_file_ref"


def test_certification_for_someone_else_is_refused(client, create_user):
    assert post_certification(client, userId=create_user().id).status_code == 403


def test_expiry_before_the_issue_date_is_refused(client):
    assert "expiresAt" in post_certification(client, issuedAt="2028-01-02").json["fields"]


def test_new_certification_waits_for_a_reviewer(client, reviewer, get_notifications):
    response = post_certification(client)

    assert response.json["reviewStatus"] == "pending"
    assert [notification.body for notification in get_notifications(reviewer)] == ["Maya Rossi: Personal licence"]


def test_reviewer_verifies_a_certification(reviewer_client, create_certification, owner):
    certification = create_certification(owner, review_status="pending")

    assert reviewer_client.post(f"/certifications/{certification.id}/verify").json["reviewStatus"] == "verified"


def test_rejection_sends_the_reason_to_the_owner(reviewer_client, create_certification, owner, get_notifications):
    certification = create_certification(owner)

    response = reviewer_client.post(f"/certifications/{certification.id}/reject", json={"reason": "Too blurred"})

    assert response.json["reviewStatus"] == "rejected"
    assert [notification.body for notification in get_notifications(owner)] == ["Personal licence: Too blurred"]


def test_owner_cannot_verify(client, create_certification, owner):
    assert client.post(f"/certifications/{create_certification(owner).id}/verify").status_code == 403


@pytest.mark.parametrize(("other_reviewer_count", "expected_status_code"), [(0, 200), (1, 403)])
def test_only_the_sole_reviewer_verifies_their_own(
    reviewer_client, reviewer, create_certification, create_admin, other_reviewer_count, expected_status_code
):
    for _ in range(other_reviewer_count):
        create_admin()

    response = reviewer_client.post(f"/certifications/{create_certification(reviewer).id}/verify")

    assert response.status_code == expected_status_code


def test_verifying_a_version_that_has_changed_says_so(client, reviewer_client, create_certification, owner):
    path = f"/certifications/{create_certification(owner).id}"
    client.patch(path, json={"expiresAt": "2035-01-01"})

    assert reviewer_client.post(f"{path}/verify", json={"version": 1}).json["code"] == "certification_changed"


@pytest.mark.parametrize(
    ("values", "expected_status"),
    [
        ({"name": "First aid"}, "pending"),
        ({"expiresAt": "2035-01-01"}, "pending"),
        ({"expiresAt": "2028-01-01"}, "verified"),
    ],
)
def test_only_a_real_change_needs_a_new_review(client, create_certification, owner, values, expected_status):
    response = client.patch(f"/certifications/{create_certification(owner).id}", json=values)

    assert response.json["reviewStatus"] == expected_status


def test_replacing_the_file_removes_the_previous_one(client, list_stored_paths):
    path = f"/certifications/{post_certification(client).json['id']}"
    new_file_id = upload_pdf(client)

    client.patch(path, json={"fileRef": new_file_id})

    assert [stored_path.name for stored_path in list_stored_paths()] == [new_file_id.replace("-", "")]


def test_deleting_removes_the_row_and_the_file(client, list_stored_paths):
    client.delete(f"/certifications/{post_certification(client).json['id']}")

    assert (count_rows(Certification), list_stored_paths()) == (0, [])


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_certification_of_someone_else_gets_404(client, create_certification, create_user, method):
    path = f"/certifications/{create_certification(create_user()).id}"

    assert getattr(client, method)(path).status_code == 404


def test_staff_cannot_list_the_certifications_of_someone_else(client, create_certification, create_user):
    other_user = create_user()
    create_certification(other_user)

    assert client.get(f"/certifications?userId={other_user.id}").json["items"] == []


def test_reviewer_lists_what_is_pending(reviewer_client, create_certification, owner):
    pending = create_certification(owner, review_status="pending")
    create_certification(owner)

    items = reviewer_client.get("/certifications?reviewStatus=pending").json["items"]

    assert [item["id"] for item in items] == [str(pending.id)]


@pytest.mark.parametrize(("second_name", "expected_count"), [("Personal licence", 1), ("First aid", 2)])
def test_repeated_request_adds_a_certification_only_if_it_differs(client, second_name, expected_count):
    file_ref = post_certification(client).json["fileRef"]

    post_certification(client, fileRef=file_ref, name=second_name)

    assert count_rows(Certification) == expected_count
