from uuid import uuid4

import pytest

from crewpin.users.models import User
from tests.support.database import count_rows


@pytest.fixture
def add_user(admin_client, roles):
    def post_user(**fields):
        body = {"name": "Maya Rossi", "email": "maya@example.com", "roleId": str(roles["Staff"].id)}
        return admin_client.post("/users", json={**body, **fields})

    return post_user


def test_new_user_belongs_to_the_agency_and_is_invited(add_user):
    response = add_user()

    assert response.status_code == 201
    assert (response.json["orgType"], response.json["onboardingState"]) == ("agency", "invited")


def test_contact_details_are_normalized(add_user):
    user = add_user(email=" Maya@Example.com ", phone="(212) 555-0123").json

    assert (user["email"], user["phone"]) == ("maya@example.com", "+12125550123")


def test_user_can_be_added_to_a_client(add_user, create_organization):
    assert add_user(orgId=str(create_organization(name="Northbank FC").id)).json["orgName"] == "Northbank FC"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"email": "TAKEN@example.com"}, "email_taken"),
        ({"phone": "212-555-0123"}, "phone_taken"),
        ({"phone": "12"}, "invalid_phone"),
        ({"roleId": str(uuid4())}, "unknown_role"),
        ({"orgId": str(uuid4())}, "unknown_organization"),
        ({"name": "  "}, "invalid_input"),
        ({"password": "copper-violin-meadow"}, "invalid_input"),
    ],
    ids=lambda value: value if isinstance(value, str) else next(iter(value)),
)
def test_refused_user_is_not_stored_and_the_field_is_named(add_user, create_user, fields, expected_code):
    create_user(email="taken@example.com", phone="+12125550123")

    response = add_user(**fields)

    assert (response.json["code"], list(response.json["fields"])) == (expected_code, list(fields))
    assert count_rows(User) == 2


@pytest.mark.parametrize(("lifetime_left_s", "expected_status"), [(1, 204), (0, 422)])
def test_invitation_is_valid_for_seven_days(
    add_user, get_link_token, set_password, clock, lifetime_left_s, expected_status
):
    add_user()

    clock.advance(days=7, seconds=-lifetime_left_s)

    assert set_password(get_link_token()).status_code == expected_status


def test_name_stays_text_in_the_invitation(add_user, deliver_outbox):
    add_user(name="<img src=x> & Co")

    assert "Hello &lt;img src=x&gt; &amp; Co," in deliver_outbox()[0].data["html"]


def test_changing_the_email_voids_the_invitation(add_user, admin_client, get_link_token, set_password):
    user_id = add_user().json["id"]

    admin_client.patch(f"/users/{user_id}", json={"email": "right@example.com"})

    assert set_password(get_link_token()).json["code"] == "invalid_link"


def test_edit_to_a_taken_email_is_refused(admin, admin_client, create_user, roles):
    body = {"email": admin.email, "roleId": str(roles["Manager"].id), "status": "active"}

    assert admin_client.patch(f"/users/{create_user().id}", json=body).json["code"] == "email_taken"


def test_payroll_id_keeps_its_leading_zeros(admin_client, create_user):
    assert admin_client.patch(f"/users/{create_user().id}", json={"payrollId": "00417"}).json["payrollId"] == "00417"


def test_role_change_applies_to_the_open_session(admin_client, create_user, create_client, roles):
    user = create_user()
    client = create_client(user)

    admin_client.patch(f"/users/{user.id}", json={"roleId": str(roles["Admin"].id)})

    assert client.get("/users").status_code == 200


def test_role_change_tells_the_users_app(admin_client, create_user, roles, get_frames):
    user = create_user()

    admin_client.patch(f"/users/{user.id}", json={"roleId": str(roles["Manager"].id)})

    assert get_frames(user) == [{"type": "data.changed", "data": {"tags": ["Me"]}}]


def test_audit_log_formats_phone_numbers(admin_client, create_user):
    admin_client.patch(f"/users/{create_user(phone='+12125550123').id}", json={"phone": "+447700900123"})

    (entry,) = admin_client.get("/audit-entries").json["items"]

    assert entry["changes"] == [{"field": "phone", "old": "+1 212-555-0123", "new": "+44 7700 900123"}]


def test_role_change_is_audited_with_old_and_new_values(admin_client, create_user, roles):
    admin_client.patch(f"/users/{create_user(name='Maya').id}", json={"roleId": str(roles["Manager"].id)})

    (entry,) = admin_client.get("/audit-entries").json["items"]

    assert (entry["action"], entry["actorName"], entry["subjectName"]) == ("user_changed", "Alex Admin", "Maya")
    assert entry["changes"] == [{"field": "role", "old": "Staff", "new": "Manager"}]


def test_edit_that_changes_nothing_is_not_audited(admin_client, create_user):
    admin_client.patch(f"/users/{create_user(name='Maya').id}", json={"name": "Maya"})

    assert admin_client.get("/audit-entries").json["items"] == []


def test_audit_log_is_filtered_by_subject(admin_client, create_user):
    maya, leo = create_user(), create_user()
    admin_client.patch(f"/users/{maya.id}", json={"name": "Maya"})
    admin_client.patch(f"/users/{leo.id}", json={"name": "Leo"})

    entries = admin_client.get(f"/audit-entries?subjectId={leo.id}").json["items"]

    assert [entry["subjectName"] for entry in entries] == ["Leo"]


def test_unknown_user_is_404(admin_client):
    assert admin_client.get(f"/users/{uuid4()}").json["code"] == "user_not_found"
