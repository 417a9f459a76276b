def test_roles_are_listed_with_their_user_counts(admin_client, create_user):
    create_user()
    create_user()

    counts = {role["name"]: role["userCount"] for role in admin_client.get("/roles").json["items"]}

    assert counts == {"Admin": 1, "Client": 0, "Manager": 0, "Staff": 2}


def test_new_role_stores_each_permission_once(admin_client):
    body = {"name": "Payroll", "permissions": ["payroll.run", "pay.view", "payroll.run"]}

    assert admin_client.post("/roles", json=body).json["permissions"] == ["pay.view", "payroll.run"]


def test_unknown_permission_is_refused(admin_client):
    assert admin_client.post("/roles", json={"name": "X", "permissions": ["everything"]}).status_code == 422


def test_role_names_are_unique_without_case(admin_client):
    assert admin_client.post("/roles", json={"name": "STAFF", "permissions": []}).json["code"] == "role_name_taken"


def test_permission_change_applies_at_the_next_request(admin_client, create_user, create_client):
    user = create_user(permissions=["users.manage"])
    client = create_client(user)

    admin_client.patch(f"/roles/{user.role_id}", json={"permissions": []})

    assert client.get("/users").status_code == 403


def test_permission_change_tells_only_the_roles_members(admin_client, create_user, create_manager, get_frames):
    member, manager = create_user(), create_manager()

    admin_client.patch(f"/roles/{member.role_id}", json={"permissions": []})

    assert ([frame["data"]["tags"] for frame in get_frames(member)], get_frames(manager)) == ([["Me"]], [])


def test_permission_change_is_audited(admin_client, create_role):
    admin_client.patch(f"/roles/{create_role(['pay.view']).id}", json={"permissions": ["pay.view", "map.view"]})

    (entry,) = admin_client.get("/audit-entries?action=role_changed").json["items"]

    assert entry["changes"] == [{"field": "permissions", "old": "pay.view", "new": "map.view, pay.view"}]


def test_renamed_admin_role_keeps_working(admin, admin_client):
    admin_client.patch(f"/roles/{admin.role_id}", json={"name": "Owner"})

    assert admin_client.get("/users").status_code == 200


def test_unused_role_can_be_deleted(admin_client, create_role):
    path = f"/roles/{create_role().id}"

    admin_client.delete(path)

    assert admin_client.get(path).status_code == 404


def test_role_of_a_deleted_user_can_be_deleted(admin_client, create_user, create_client):
    user = create_user(permissions=[])
    request_id = create_client(user).post("/deletion-requests").json["id"]
    admin_client.post(f"/deletion-requests/{request_id}/complete")

    assert admin_client.delete(f"/roles/{user.role_id}").status_code == 204
