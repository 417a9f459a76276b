import pytest
from sqlalchemy import select

from crewpin.core.pagination import InvalidCursorError, paginate, paginate_sections
from crewpin.users.models import User

NAMES_QUERY = select(User.name, User.is_face_exempt).order_by(User.sort_name, User.id)


def test_items_hold_only_the_selected_columns_in_camel_case(create_user):
    create_user(name="Ada")

    assert paginate(NAMES_QUERY, {"limit": 50}).items == [{"name": "Ada", "isFaceExempt": False}]


def test_cursor_continues_after_the_last_item(create_user):
    for name in ("Cleo", "ada", "Béa"):
        create_user(name=name)
    first_page = paginate(NAMES_QUERY, {"limit": 2})

    second_page = paginate(NAMES_QUERY, {"limit": 2, "cursor": first_page.next_cursor})

    assert [item["name"] for item in first_page.items + second_page.items] == ["ada", "Béa", "Cleo"]


def test_full_last_page_has_no_cursor(create_user):
    create_user()

    assert paginate(NAMES_QUERY, {"limit": 1}).next_cursor is None


def test_cursor_of_another_list_is_refused(create_user):
    create_user()
    create_user()
    cursor = paginate(select(User.id).order_by(User.created_at, User.id), {"limit": 1}).next_cursor

    with pytest.raises(InvalidCursorError):
        paginate(NAMES_QUERY, {"limit": 1, "cursor": cursor})


@pytest.mark.parametrize("limit", [1, 2, 3, 4])
def test_sections_follow_each_other_at_any_page_size(create_user, limit):
    for name in ("Ada", "Ben", "Cleo", "Dev"):
        create_user(name=name, is_face_exempt=name in ("Ben", "Dev"))
    sections = [NAMES_QUERY.where(User.is_face_exempt), NAMES_QUERY.where(~User.is_face_exempt)]

    pages = [paginate_sections(sections, {"limit": limit})]
    while pages[-1].next_cursor:
        pages.append(paginate_sections(sections, {"limit": limit, "cursor": pages[-1].next_cursor}))

    assert [item["name"] for page in pages for item in page.items] == ["Ben", "Dev", "Ada", "Cleo"]


def test_repeated_request_sends_the_same_statement(app, record_queries):
    with app.test_request_context(), record_queries() as statements:
        paginate(NAMES_QUERY, {"limit": 50})
        paginate(NAMES_QUERY, {"limit": 50})

    assert statements[0] == statements[1]
