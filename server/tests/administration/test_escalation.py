"""Every way to gain a permission that one lacks. The actor manages users and roles, and has staff's permissions."""

import pytest

from crewpin.administration.guards import ADMIN_PERMISSIONS
from crewpin.core.permissions import Permission
from crewpin.users.roles import STAFF_PERMISSIONS
from tests.support.imports import post_import

HELD_PERMISSIONS = [*STAFF_PERMISSIONS, *ADMIN_PERMISSIONS]


@pytest.fixture
def actor(create_user):
    return create_user(permissions=HELD_PERMISSIONS)


@pytest.fixture
def client(actor, create_client):
    return create_client(actor)


@pytest.mark.parametrize(("role_name", "expected_status"), [("Staff", 201), ("Manager", 403)])
def test_new_user_gets_only_a_role_within_the_actors(client, roles, role_name, expected_status):
    body = {"name": "Leo", "email": "leo@example.com", "roleId": str(roles[role_name].id)}

    assert client.post("/users", json=body).status_code == expected_status


def test_actor_cannot_promote_themselves(actor, client, roles):
    response = client.patch(f"/users/{actor.id}", json={"roleId": str(roles["Admin"].id)})

    assert response.json["code"] == "permission_not_held"


def test_actor_cannot_promote_someone_else(client, create_user, roles):
    response = client.patch(f"/users/{create_user().id}", json={"roleId": str(roles["Manager"].id)})

    assert response.json["code"] == "permission_not_held"


@pytest.mark.parametrize(
    "body",
    [{"email": "mine@example.com"}, {"phone": "2125550123"}, {"isFaceExempt": True}, {"status": "deactivated"}],
)
def test_actor_cannot_edit_a_user_with_more_permissions(client, admin, body):
    assert client.patch(f"/users/{admin.id}", json=body).json["code"] == "user_not_editable"


@pytest.mark.parametrize("action", ["invite", "reset-password", "reset-face"])
def test_actor_cannot_reset_a_user_with_more_permissions(client, admin, action):
    assert client.post(f"/users/{admin.id}/{action}").json["code"] == "user_not_editable"


def test_actor_cannot_delete_a_user_with_more_permissions(client, admin_client):
    request_id = admin_client.post("/deletion-requests").json["id"]

    assert client.post(f"/deletion-requests/{request_id}/complete").json["code"] == "user_not_editable"


def test_actor_cannot_unlock_a_role_by_moving_its_user_out_of_a_client(client, create_client_user, agency):
    user = create_client_user(permissions=[Permission.PAYROLL_RUN])

    assert client.patch(f"/users/{user.id}", json={"orgId": str(agency.org_id)}).json["code"] == "user_not_editable"


def test_bulk_invitation_skips_users_with_more_permissions(client, create_admin):
    create_admin(password_hash=None)

    assert client.post("/user-invitations").json == {"invitedCount": 0, "remainingCount": 0}


def test_list_marks_users_with_more_permissions_as_not_editable(actor, client, admin):
    is_editable = {user["name"]: user["isEditable"] for user in client.get("/users").json["items"]}

    assert is_editable == {actor.name: True, admin.name: False}


def test_new_role_holds_only_the_actors_permissions(client):
    response = client.post("/roles", json={"name": "Payroll", "permissions": ["payroll.run"]})

    assert response.json["code"] == "permission_not_held"


def test_actor_cannot_add_a_permission_to_their_own_role(actor, client):
    response = client.patch(f"/roles/{actor.role_id}", json={"permissions": [*HELD_PERMISSIONS, "payroll.run"]})

    assert response.json["code"] == "permission_not_held"


def test_actor_cannot_reduce_a_larger_role_to_make_its_users_editable(client, roles):
    assert client.patch(f"/roles/{roles['Manager'].id}", json={"permissions": []}).json["code"] == "role_not_editable"


def test_actor_cannot_delete_a_larger_role(client, roles):
    assert client.delete(f"/roles/{roles['Manager'].id}").json["code"] == "role_not_editable"


def test_import_cannot_grant_a_larger_role(client):
    response = post_import(client, "Name,Email,Role\nLeo,leo@example.com,Admin")

    assert [error["field"] for error in response.json["errors"]] == ["role"]


def test_import_cannot_edit_a_user_with_more_permissions(client, admin):
    post_import(client, f"Name,Email,Mobile\n{admin.name},{admin.email},2125550123")

    assert admin.phone is None


@pytest.mark.parametrize("path", ["/users", "/roles", "/organizations", "/settings", "/audit-entries"])
def test_client_user_with_the_admin_role_has_no_administration(create_client_user, create_client, roles, path):
    assert create_client(create_client_user(role_id=roles["Admin"].id)).get(path).status_code == 403


def test_managing_users_does_not_allow_editing_roles(create_user, create_client):
    user = create_user(permissions=[Permission.USERS_MANAGE])

    assert create_client(user).patch(f"/roles/{user.role_id}", json={"name": "Mine"}).status_code == 403
