from dataclasses import replace

import pytest

from crewpin.auth.face import verify_face
from crewpin.core.permissions import Permission
from crewpin.users.models import Organization, Role, User
from tests.factories.accounts import parse_link_token
from tests.factories.auth import DESCRIPTOR
from tests.support.database import count_rows, load_all

NEW_PASSWORD = "copper-violin-meadow"
ADMIN_OPTIONS = {
    "--agency": "Harbour Event Staff",
    "--name": "Alex Morgan",
    "--email": "Alex@Harbour.example",
    "--time-zone": "Europe/London",
    "--currency": "gbp",
    "--phone-region": "gb",
}


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=list(map(str, arguments)), catch_exceptions=False)


@pytest.fixture
def run_create_admin(run_command):
    def run(overrides=None):
        options = {**ADMIN_OPTIONS, **(overrides or {})}
        return run_command("create-admin", *(f"{name}={value}" for name, value in options.items()))

    return run


@pytest.fixture
def write_list(tmp_path):
    def write(rows):
        path = tmp_path / "people.csv"
        path.write_text(f"Name,Email\n{rows}")
        return path

    return write


@pytest.fixture
def use_new_descriptor_key(app, config, monkeypatch):
    return lambda: monkeypatch.setitem(app.extensions, "crewpin.config", replace(config, descriptor_key="e1" * 32))


def test_first_admin_signs_in_through_the_printed_link(run_create_admin, set_password, log_in):
    set_password(parse_link_token(run_create_admin().output), NEW_PASSWORD)

    assert log_in("alex@harbour.example", NEW_PASSWORD).json["faceStep"] == "enrol"


def test_first_admin_has_every_permission(run_create_admin, create_client):
    run_create_admin()

    assert create_client(load_all(User)[0]).get("/me").json["permissions"] == sorted(Permission)


def test_create_admin_runs_once(run_create_admin):
    run_create_admin()

    result = run_create_admin({"--email": "second@harbour.example"})

    assert (result.exit_code, "already exists" in result.output, count_rows(User)) == (1, True, 1)


@pytest.mark.parametrize("option", ["--email", "--time-zone", "--currency", "--phone-region"])
def test_create_admin_quotes_an_invalid_option_and_stores_nothing(run_create_admin, option):
    result = run_create_admin({option: "WRONG"})

    assert (result.exit_code, "'WRONG'" in result.output, count_rows(Organization)) == (2, True, 0)


def test_reset_admin_recovers_a_locked_out_admin(admin, enrol_face, run_command, set_password, log_in):
    enrol_face(admin)
    for _ in range(10):
        log_in(admin.email, "wrong")

    set_password(parse_link_token(run_command("reset-admin", "--email", admin.email).output), NEW_PASSWORD)

    assert log_in(admin.email, NEW_PASSWORD).json["faceStep"] == "enrol"


def test_reset_admin_refuses_someone_who_is_not_an_admin(create_manager, run_command):
    assert "No active admin" in run_command("reset-admin", "--email", create_manager().email).output


def test_reset_admin_can_restore_lost_permissions(create_user, run_command):
    admin = create_user(permissions=["users.manage", "roles.manage"])

    run_command("reset-admin", "--email", admin.email, "--restore-permissions")

    assert load_all(Role, Role.id == admin.role_id)[0].permissions == sorted(Permission)


def test_import_users_reports_the_counts(agency, run_command, write_list):
    assert run_command("import-users", write_list("Maya,maya@example.com")).output == "1 created, 0 updated\n"


def test_import_users_lists_errors_by_row_and_fails(agency, run_command, write_list):
    result = run_command("import-users", write_list("Maya,maya@example.com\nLeo,"))

    assert (result.exit_code, "Row 3, email" in result.output, count_rows(User)) == (1, True, 0)


def test_import_users_needs_an_agency(run_command, write_list):
    assert "Run create-admin first" in run_command("import-users", write_list("Maya,maya@example.com")).output


def test_invite_users_mails_the_imported_people(agency, run_command, write_list, deliver_outbox):
    run_command("import-users", write_list("Maya,maya@example.com"))

    run_command("invite-users")

    assert [mail.to for mail in deliver_outbox()] == ["maya@example.com"]


def test_face_still_matches_after_key_rotation(admin, enrol_face, run_command, config, use_new_descriptor_key):
    enrol_face(admin)
    use_new_descriptor_key()

    run_command("rotate-descriptor-key", "--previous-key", config.descriptor_key)

    assert verify_face(admin.id, DESCRIPTOR)


def test_key_rotation_refuses_a_wrong_previous_key(admin, enrol_face, run_command):
    enrol_face(admin)

    assert "Nothing was changed" in run_command("rotate-descriptor-key", "--previous-key", "ff" * 32).output
