import re

import pytest

from tests.factories.users import PASSWORD


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def admin(create_admin):
    return create_admin(name="Alex Admin")


@pytest.fixture
def admin_client(admin, create_client):
    return create_client(admin)


@pytest.fixture
def log_in(anonymous_client):
    def post_login(email, password=PASSWORD):
        return anonymous_client.post("/auth/login", json={"email": email, "password": password})

    return post_login


@pytest.fixture
def set_password(anonymous_client):
    def post_password(token, password="copper-violin-meadow"):
        return anonymous_client.post("/auth/password", json={"token": token, "password": password})

    return post_password


@pytest.fixture
def get_link_token(deliver_outbox):
    """Return the token in the latest mail's set-password link."""
    return lambda: parse_link_token(deliver_outbox()[-1].text)


def parse_link_token(text):
    return re.search(r"/auth/password\?token=([\w-]+)", text)[1]
