"""Every way to lose the last active user who has users.manage and roles.manage."""

from functools import partial

import pytest

from crewpin.administration.guards import ADMIN_PERMISSIONS
from crewpin.core.database import db
from crewpin.core.permissions import Permission
from crewpin.users.models import UserStatus
from crewpin.users.queries import select_user_ids_with_permission
from tests.support.concurrency import run_concurrently
from tests.support.imports import post_import

REMOVALS = ["demote", "deactivate", "move_to_client", "delete", "import"]


@pytest.fixture
def prepare_removal(roles, create_organization, create_client):
    """Return a function that sends the request by which client removes user as an admin."""

    def prepare(removal, client, user):
        patch_user = partial(client.patch, f"/users/{user.id}")
        match removal:
            case "demote":
                return partial(patch_user, json={"roleId": str(roles["Staff"].id)})
            case "deactivate":
                return partial(patch_user, json={"status": "deactivated"})
            case "move_to_client":
                return partial(patch_user, json={"orgId": str(create_organization().id)})
            case "delete":
                request_id = create_client(user).post("/deletion-requests").json["id"]
                return partial(client.post, f"/deletion-requests/{request_id}/complete")
            case "import":
                return partial(post_import, client, f"Name,Email,Role\n{user.name},{user.email},Staff")

    return prepare


def count_admins():
    return len(db.session.scalars(select_user_ids_with_permission(*ADMIN_PERMISSIONS)).all())


@pytest.mark.parametrize("removal", REMOVALS)
def test_last_admin_cannot_be_removed(admin, admin_client, prepare_removal, removal):
    response = prepare_removal(removal, admin_client, admin)()

    assert (response.status_code, response.json["code"], count_admins()) == (409, "last_admin", 1)


@pytest.mark.parametrize("removal", REMOVALS)
def test_admin_can_step_down_when_there_is_another(admin, admin_client, create_admin, prepare_removal, removal):
    create_admin()

    response = prepare_removal(removal, admin_client, admin)()

    assert (response.status_code, count_admins()) == (200, 1)


@pytest.mark.parametrize("removal", REMOVALS)
def test_two_admins_removing_each_other_at_once_leave_one(create_admin, create_client, prepare_removal, removal):
    first, second = create_admin(), create_admin()

    responses = run_concurrently(
        prepare_removal(removal, create_client(first), second), prepare_removal(removal, create_client(second), first)
    )

    assert ([response.status_code for response in responses].count(200), count_admins()) == (1, 1)


def test_two_admins_stepping_down_at_once_leave_one(create_admin, create_client, prepare_removal):
    requests = [prepare_removal("demote", create_client(admin), admin) for admin in (create_admin(), create_admin())]

    assert sorted(response.status_code for response in run_concurrently(*requests)) == [200, 409]


def test_deactivated_admin_does_not_count(admin, admin_client, create_admin, prepare_removal):
    create_admin(status=UserStatus.DEACTIVATED)

    assert prepare_removal("demote", admin_client, admin)().json["code"] == "last_admin"


def test_client_user_with_the_admin_role_does_not_count(admin, admin_client, create_client_user, prepare_removal):
    create_client_user(role_id=admin.role_id)

    assert prepare_removal("demote", admin_client, admin)().json["code"] == "last_admin"


@pytest.mark.parametrize("permission", ADMIN_PERMISSIONS)
def test_only_admin_role_cannot_be_stripped(admin, admin_client, create_admin, permission):
    create_admin()

    response = admin_client.patch(f"/roles/{admin.role_id}", json={"permissions": list(set(Permission) - {permission})})

    assert response.json["code"] == "last_admin"


def test_two_admin_roles_stripped_at_once_leave_one(create_user, create_client):
    admins = [create_user(permissions=ADMIN_PERMISSIONS) for _ in range(2)]
    requests = [
        partial(create_client(each).patch, f"/roles/{each.role_id}", json={"permissions": []}) for each in admins
    ]

    assert sorted(response.status_code for response in run_concurrently(*requests)) == [200, 409]


def test_admin_role_cannot_be_deleted(admin, admin_client):
    assert admin_client.delete(f"/roles/{admin.role_id}").json["code"] == "role_in_use"
