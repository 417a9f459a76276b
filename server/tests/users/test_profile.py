from crewpin.core.permissions import Permission


def test_me_has_the_role_and_the_agency_settings(create_user, create_client):
    me = create_client(create_user()).get("/me").json

    assert (me["roleName"], me["agencyName"]) == ("Staff", "Test Agency")
    assert (me["timeZone"], me["currency"]) == ("America/New_York", "USD")


def test_staff_have_the_default_staff_permissions(create_user, create_client):
    assert create_client(create_user()).get("/me").json["permissions"] == [
        "documents.upload",
        "messages.send",
        "pay.view",
        "shifts.view",
        "timesheets.submit",
        "training.view",
    ]


def test_client_user_is_limited_whatever_their_role(create_client_user, create_client):
    client = create_client(create_client_user(permissions=list(Permission)))

    assert client.get("/me").json["permissions"] == [
        "attendance.confirm",
        "events.view",
        "incidents.report",
        "map.view",
        "messages.send",
        "timesheets.approve",
    ]


def test_user_changes_their_phone(create_user, create_client):
    response = create_client(create_user()).patch("/me", json={"phone": "(212) 555-0123"})

    assert response.json["phone"] == "+12125550123"


def test_me_has_the_phone_formatted_for_display(create_user, create_client):
    me = create_client(create_user(phone="+447700900123")).get("/me").json

    assert me["formattedPhone"] == "+44 7700 900123"


def test_saving_the_formatted_phone_keeps_the_number(create_user, create_client):
    client = create_client(create_user(phone="+447700900123"))

    response = client.patch("/me", json={"phone": client.get("/me").json["formattedPhone"]})

    assert response.json["phone"] == "+447700900123"


def test_empty_phone_removes_it(create_user, create_client):
    response = create_client(create_user(phone="+12125550123")).patch("/me", json={"phone": ""})

    assert response.json["phone"] is None


def test_user_cannot_take_another_users_phone(create_user, create_client):
    create_user(phone="+12125550123")

    assert create_client(create_user()).patch("/me", json={"phone": "2125550123"}).json["code"] == "phone_taken"


def test_user_cannot_change_their_own_role(create_user, create_client, roles):
    assert create_client(create_user()).patch("/me", json={"roleId": str(roles["Admin"].id)}).status_code == 422
