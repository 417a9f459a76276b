"""Rate limits use the address that the trusted proxies report, and never one that the client wrote."""

from dataclasses import replace

import pytest

from crewpin.app import create_app
from crewpin.core.access import allow_anonymous
from crewpin.core.http import get_client_address

PEER_ADDRESS = "192.0.2.1"
# The client wrote the first address. The outer proxy appended the second, and the inner proxy the third.
FORWARDED_ADDRESSES = "192.0.2.66, 192.0.2.3, 192.0.2.2"


@pytest.mark.parametrize(("proxy_count", "expected_address"), [(0, PEER_ADDRESS), (1, "192.0.2.2"), (2, "192.0.2.3")])
def test_only_the_configured_number_of_proxies_is_trusted(config, dependencies, proxy_count, expected_address):
    app = create_app(replace(config, trusted_proxy_count=proxy_count), dependencies)
    app.add_url_rule("/address", view_func=allow_anonymous(lambda: get_client_address()))  # noqa: PLW0108

    response = app.test_client().get(
        "/address", headers={"X-Forwarded-For": FORWARDED_ADDRESSES}, environ_base={"REMOTE_ADDR": PEER_ADDRESS}
    )

    assert response.text == expected_address
