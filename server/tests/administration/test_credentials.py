import pytest

from crewpin.users.models import UserStatus


def test_resent_invitation_replaces_the_previous_link(admin_client, create_user, get_link_token, set_password):
    path = f"/users/{create_user(password_hash=None).id}/invite"
    admin_client.post(path)
    first_token = get_link_token()

    admin_client.post(path)

    assert (set_password(first_token).status_code, set_password(get_link_token()).status_code) == (422, 204)


def test_user_with_a_password_is_not_invited_again(admin_client, create_user):
    assert admin_client.post(f"/users/{create_user().id}/invite").json["code"] == "password_already_set"


@pytest.mark.parametrize("action", ["invite", "reset-password"])
def test_deactivated_user_gets_no_link(admin_client, create_user, action):
    user = create_user(status=UserStatus.DEACTIVATED, password_hash=None)

    assert admin_client.post(f"/users/{user.id}/{action}").json["code"] == "user_deactivated"


def test_bulk_invitation_mails_only_those_who_have_had_none(admin_client, create_user, deliver_outbox, clock):
    waiting_user = create_user(password_hash=None)
    create_user(password_hash=None, invited_at=clock.now)
    create_user(password_hash=None, status=UserStatus.DEACTIVATED)

    admin_client.post("/user-invitations")

    assert [mail.to for mail in deliver_outbox()] == [waiting_user.email]


def test_bulk_invitation_continues_in_batches(admin_client, create_user, monkeypatch):
    monkeypatch.setattr("crewpin.administration.credentials.INVITATION_BATCH_SIZE", 2)
    for _ in range(3):
        create_user(password_hash=None)

    batches = [admin_client.post("/user-invitations").json for _ in range(2)]

    assert batches == [{"invitedCount": 2, "remainingCount": 1}, {"invitedCount": 1, "remainingCount": 0}]


def test_password_reset_voids_the_password(admin_client, create_user, log_in):
    user = create_user()

    admin_client.post(f"/users/{user.id}/reset-password")

    assert log_in(user.email).status_code == 401


def test_password_reset_mails_a_link_that_the_admin_does_not_see(
    admin_client, create_user, get_link_token, set_password
):
    response = admin_client.post(f"/users/{create_user().id}/reset-password")

    assert get_link_token() not in response.text
    assert set_password(get_link_token()).status_code == 204


@pytest.mark.parametrize("action", ["reset-password", "reset-face"])
def test_reset_signs_the_user_out(admin_client, create_user, create_client, action):
    user = create_user()
    client = create_client(user)

    admin_client.post(f"/users/{user.id}/{action}")

    assert client.get("/me").status_code == 401


def test_face_reset_lets_a_locked_out_user_enrol_again(admin_client, create_user, enrol_face, log_in):
    user = enrol_face(create_user())
    for _ in range(10):
        log_in(user.email, "wrong")

    admin_client.post(f"/users/{user.id}/reset-face")

    assert log_in(user.email).json["faceStep"] == "enrol"


def test_exemption_erases_the_face(admin_client, create_user, enrol_face):
    user = enrol_face(create_user())

    response = admin_client.patch(f"/users/{user.id}", json={"isFaceExempt": True})

    assert (response.json["faceState"], user.encrypted_face_descriptor) == ("exempt", None)


def test_ending_an_exemption_signs_the_user_out(admin_client, create_user, create_client):
    user = create_user(is_face_exempt=True)
    client = create_client(user)

    admin_client.patch(f"/users/{user.id}", json={"isFaceExempt": False})

    assert client.get("/me").status_code == 401
