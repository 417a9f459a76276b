from dataclasses import replace

import pytest

NEW_PASSWORD = "copper-violin-meadow"


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def token(user, anonymous_client, get_link_token):
    anonymous_client.post("/auth/reset", json={"email": user.email})
    return get_link_token()


@pytest.fixture
def submit_form(anonymous_client, token):
    def submit(password, confirmation):
        form = {"token": token, "password": password, "confirmation": confirmation}
        return anonymous_client.post("/auth/password-form", data=form)

    return submit


def test_page_names_the_account(user, token, anonymous_client):
    assert user.email in anonymous_client.get(f"/auth/password?token={token}").text


def test_opening_the_page_does_not_use_the_link_up(token, anonymous_client, set_password):
    anonymous_client.get(f"/auth/password?token={token}")

    assert set_password(token).status_code == 204


def test_page_for_an_unknown_token_says_what_to_do(anonymous_client):
    response = anonymous_client.get("/auth/password?token=unknown")

    assert response.status_code == 410
    assert "Forgot password" in response.text


def test_form_sets_the_password(user, submit_form, log_in):
    assert "Password saved" in submit_form(NEW_PASSWORD, NEW_PASSWORD).text
    assert log_in(user.email, NEW_PASSWORD).status_code == 200


def test_saved_page_links_to_each_configured_store(app, config, monkeypatch, submit_form):
    store_url = "https://apps.example/crewpin"
    monkeypatch.setitem(app.extensions, "crewpin.config", replace(config, app_store_url=store_url))

    page = submit_form(NEW_PASSWORD, NEW_PASSWORD).text

    assert f'href="{store_url}">Get Crewpin for iPhone' in page
    assert "Android" not in page


def test_form_reports_a_different_confirmation(submit_form):
    assert "The two passwords don&#39;t match." in submit_form(NEW_PASSWORD, "something-else").text


def test_form_reports_a_common_password(submit_form):
    assert "too common" in submit_form("password123", "password123").text


def test_agency_name_stays_text_in_the_page(token, anonymous_client, admin_client):
    admin_client.patch("/settings", json={"name": "<b>Crew</b>"})

    assert "&lt;b&gt;Crew&lt;/b&gt;" in anonymous_client.get(f"/auth/password?token={token}").text
