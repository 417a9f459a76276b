import io

import openpyxl
import pytest

from crewpin.users.models import User
from tests.support.database import count_rows, load_all
from tests.support.imports import post_import, save_workbook

HEADER = "Full name,Email,Mobile,Payroll ID,Role,Client\n"
MAYA = "Maya Rossi,maya@example.com,212 555 0123,00417,,\n"
LEO = "Leo Okafor,leo@example.com,,,manager,\n"


@pytest.fixture
def import_rows(admin_client):
    return lambda *rows, **query: post_import(admin_client, HEADER + "".join(rows), **query).json


def load_user(email):
    (user,) = load_all(User, User.email == email)
    return user


def test_rows_become_users(import_rows):
    result = import_rows(MAYA, LEO)

    maya = load_user("maya@example.com")
    assert (result["createdCount"], result["updatedCount"], result["errors"]) == (2, 0, [])
    assert (maya.name, maya.phone, maya.payroll_id) == ("Maya Rossi", "+12125550123", "00417")


def test_preview_formats_phone_numbers(import_rows):
    rows = import_rows(MAYA, LEO, dryRun=True)["rows"]

    assert [row["formattedPhone"] for row in rows] == ["+1 212-555-0123", None]


def test_row_error_formats_a_phone_number(import_rows):
    (error,) = import_rows(MAYA, "Ada,ada@example.com,2125550123,,,")["errors"]

    assert error["message"] == "+1 212-555-0123 is also on row 2."


def test_role_defaults_by_organization(import_rows, create_organization):
    create_organization(name="Northbank FC")

    rows = import_rows(MAYA, LEO, "Erin Walsh,erin@example.com,,,,northbank fc\n")["rows"]

    assert [row["roleName"] for row in rows] == ["Staff", "Manager", "Client"]


def test_import_sends_no_invitations(import_rows, deliver_outbox):
    import_rows(MAYA)

    assert deliver_outbox() == []


def test_dry_run_reports_the_same_result_and_stores_nothing(import_rows):
    preview = import_rows(MAYA, LEO, dryRun="true")

    assert count_rows(User) == 1
    assert preview == import_rows(MAYA, LEO)


def test_importing_the_same_file_again_changes_nothing(import_rows):
    import_rows(MAYA, LEO)

    result = import_rows(MAYA, LEO)

    assert (result["createdCount"], result["updatedCount"], count_rows(User)) == (0, 0, 3)


def test_importing_again_updates_by_email(import_rows):
    import_rows(MAYA)

    result = import_rows("Maya Bianchi,MAYA@example.com,,,,\n")

    assert (result["updatedCount"], load_user("maya@example.com").name) == (1, "Maya Bianchi")


def test_empty_cells_keep_the_existing_values(import_rows, create_manager, roles):
    user = create_manager(email="sam@example.com", phone="+12125550123", payroll_id="7")

    import_rows("Sam Ward,sam@example.com,,,,\n")

    assert (user.phone, user.payroll_id, user.role_id) == ("+12125550123", "7", roles["Manager"].id)


def test_role_change_by_import_is_audited(import_rows, create_user, admin_client):
    create_user(name="Leo Okafor", email="leo@example.com")

    import_rows(LEO)

    (entry,) = admin_client.get("/audit-entries?action=user_changed").json["items"]
    assert entry["changes"] == [{"field": "role", "old": "Staff", "new": "Manager"}]


@pytest.mark.parametrize(
    ("row", "expected_field", "expected_text"),
    [
        (",ada@example.com,,,,", "name", "missing"),
        ("Ada,,,,,", "email", "missing"),
        ("Ada,ada@example,,,,", "email", "“ada@example”"),
        ("Ada,ada@example.com,12345,,,", "phone", "“12345”"),
        ("Ada,ada@example.com,2.12555E+09,,,", "phone", "“2.12555E+09”"),
        ("Ada,ada@example.com,,,Bartender,", "role", "Admin, Client, Manager, Staff"),
        ("Ada,ada@example.com,,,,Nowhere", "organization", "“Nowhere”"),
        ("Ada,Maya@example.com,,,,", "email", "also on row 2"),
        ("Ada,ada@example.com,+12125550123,,,", "phone", "also on row 2"),
        ("Ada,ada@example.com,,00417,,", "payrollId", "also on row 2"),
    ],
)
def test_one_bad_row_is_reported_and_nothing_is_imported(import_rows, row, expected_field, expected_text):
    result = import_rows(MAYA, row)

    (error,) = result["errors"]
    assert (error["rowNumber"], error["field"]) == (3, expected_field)
    assert expected_text in error["message"]
    assert (result["createdCount"], count_rows(User)) == (0, 1)


@pytest.mark.parametrize("values", [{"phone": "+12125550123"}, {"payroll_id": "00417"}])
def test_known_person_under_a_new_email_is_not_duplicated(import_rows, create_user, values):
    create_user(name="Maya R", email="old@example.com", **values)

    assert "belongs to Maya R (old@example.com)" in import_rows(MAYA)["errors"][0]["message"]


def test_import_does_not_move_a_user_to_another_organization(import_rows, create_user, create_organization):
    create_user(email="erin@example.com")
    create_organization(name="Northbank FC")

    assert import_rows("Erin,erin@example.com,,,,Northbank FC")["errors"][0]["field"] == "organization"


def test_unreadable_file_is_refused_with_its_cause(admin_client):
    response = post_import(admin_client, "Name,Town\nMaya,Leeds")

    assert (response.status_code, "Email column" in response.json["message"]) == (422, True)


def test_filled_in_template_imports(admin_client):
    workbook = openpyxl.load_workbook(io.BytesIO(admin_client.get("/user-imports/template").data))
    workbook["People"].append(["Maya Rossi", "maya@example.com", "2125550123", "00417", "Manager"])

    (row,) = post_import(admin_client, save_workbook(workbook)).json["rows"]

    assert (row["phone"], row["payrollId"], row["roleName"]) == ("+12125550123", "00417", "Manager")
