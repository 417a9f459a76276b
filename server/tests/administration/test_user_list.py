import pytest

from crewpin.users.models import UserStatus


@pytest.fixture
def list_names(admin_client):
    def list_with(**query):
        return [user["name"] for user in admin_client.get("/users", query_string=query).json["items"]]

    return list_with


def test_listed_user_has_the_phone_formatted_for_display(create_user, admin_client):
    create_user(name="Leo Okafor", phone="+12125550123")

    (user,) = admin_client.get("/users?q=okafor").json["items"]

    assert user["formattedPhone"] == "+1 212-555-0123"


@pytest.mark.parametrize(
    "search", ["zoe", "ZOË", "isik muller", "Zoe\u0308", "zm@harbour", "07700 900123", "+44 7700 9001", "00417"]
)
def test_search_ignores_case_accents_word_order_and_phone_format(create_user, list_names, search):
    create_user(name="Zoë Müller-Işık", email="zm@harbour.example", phone="+447700900123", payroll_id="00417")
    create_user(name="Leo Okafor")

    assert list_names(q=search) == ["Zoë Müller-Işık"]


@pytest.mark.parametrize("search", ["%", "_", "％", "\\", "/", "'; --"])
def test_search_treats_wildcards_as_text(list_names, search):
    assert list_names(q=search) == []


def test_names_sort_without_case_or_accents(create_user, list_names):
    for name in ("Zed", "émile", "bea"):
        create_user(name=name)

    assert list_names() == ["Alex Admin", "bea", "émile", "Zed"]


def test_filter_by_status(create_user, list_names):
    create_user(name="Jun", status=UserStatus.DEACTIVATED)

    assert list_names(status="deactivated") == ["Jun"]


def test_filter_by_role(create_manager, list_names):
    assert list_names(roleId=create_manager(name="Sam").role_id) == ["Sam"]


def test_filter_by_organization(create_client_user, list_names):
    assert list_names(orgId=create_client_user(name="Erin").org_id) == ["Erin"]


def test_not_signed_in_filter_leaves_out_deactivated_users(create_user, list_names, clock):
    create_user(name="Maya", last_sign_in_at=clock.now)
    create_user(name="Jun", status=UserStatus.DEACTIVATED)

    assert list_names(hasSignedIn="false") == ["Alex Admin"]


def test_counts(admin_client, create_user, clock):
    create_user(last_sign_in_at=clock.now)
    create_user(password_hash=None)
    create_user(password_hash=None, status=UserStatus.DEACTIVATED)

    assert admin_client.get("/users/counts").json == {
        "totalCount": 4,
        "notSignedInCount": 2,
        "notInvitedCount": 1,
        "deactivatedCount": 1,
        "pendingDeletionCount": 0,
    }


def test_list_takes_one_query_after_authentication(admin_client, create_user, create_client_user, record_queries):
    create_user()
    create_client_user()

    with record_queries() as statements:
        admin_client.get("/users")

    assert len(statements) == 2
