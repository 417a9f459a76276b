import json
import logging

import pytest

from crewpin.core.limits import MAX_JSON_BYTES
from crewpin.core.log_setup import build_log_handler


def post_body(client, body, content_type="application/json"):
    return client.post("/auth/reset", data=body, content_type=content_type)


@pytest.mark.parametrize("body", [b"{", b"\xff", b'{"email": "\\ud800"}', b"[" * 100_000], ids=range(4))
def test_malformed_json_is_named(anonymous_client, body):
    response = post_body(anonymous_client, body)

    assert (response.status_code, response.json["code"]) == (400, "malformed_json")


@pytest.mark.parametrize("body", ["", "null", "[]", "1", "{}"])
def test_json_of_the_wrong_shape_is_invalid_input(anonymous_client, body):
    assert post_body(anonymous_client, body).status_code == 422


def test_body_of_another_media_type_is_refused(anonymous_client):
    assert post_body(anonymous_client, "email=a", "text/plain").status_code == 415


def test_json_body_of_exactly_the_limit_is_read(anonymous_client):
    assert post_body(anonymous_client, '{"email": "a@example.com"}'.ljust(MAX_JSON_BYTES)).status_code == 202


def test_larger_json_body_is_refused_with_the_limit(anonymous_client):
    response = post_body(anonymous_client, " " * (MAX_JSON_BYTES + 1))

    assert (response.status_code, response.json["message"]) == (413, "A request can be at most 1 MB.")


def test_validation_error_has_one_message_per_field(anonymous_client):
    response = anonymous_client.post("/auth/login", json={"email": "maya", "password": "x", "isAdmin": True})

    assert response.json["fields"] == {"email": "Enter a valid email address.", "isAdmin": "Unknown field."}


def test_text_with_nul_is_refused(admin_client):
    assert admin_client.patch("/me", json={"name": "Ma\0ya"}).status_code == 422


def test_line_breaks_in_a_name_become_spaces(admin_client):
    assert admin_client.patch("/me", json={"name": " Maya\r\n Rossi "}).json["name"] == "Maya Rossi"


@pytest.mark.parametrize(("limit", "expected_status"), [(0, 422), (1, 200), (200, 200), (201, 422)])
def test_page_has_1_to_200_items(admin_client, limit, expected_status):
    assert admin_client.get(f"/users?limit={limit}").status_code == expected_status


@pytest.mark.parametrize(("path", "expected_code"), [("/missing", "not_found"), ("/auth/login", "method_not_allowed")])
def test_routing_errors_have_the_error_shape(anonymous_client, path, expected_code):
    assert anonymous_client.get(path).json["code"] == expected_code


def test_unexpected_error_hides_its_text(app, admin_client, monkeypatch):
    def fail(user_id):
        raise RuntimeError("internal detail")

    monkeypatch.setattr("crewpin.users.routes.load_profile", fail)
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)

    response = admin_client.get("/me")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown", "/auth/password?token=expired"])
def test_responses_have_security_headers(agency, anonymous_client, path):
    headers = anonymous_client.get(path).headers

    assert (headers["Cache-Control"], headers["X-Content-Type-Options"]) == ("no-store", "nosniff")
    assert (headers["Referrer-Policy"], headers["Strict-Transport-Security"]) == ("no-referrer", "max-age=31536000")
    assert {"default-src 'none'", "frame-ancestors 'none'"} <= set(headers["Content-Security-Policy"].split("; "))


def test_log_line_has_the_request_id_and_no_query(anonymous_client, capsys, caplog, monkeypatch):
    caplog.set_level(logging.INFO, logger="crewpin")
    monkeypatch.setattr(logging.getLogger("crewpin"), "handlers", [build_log_handler()])

    response = anonymous_client.get("/me?token=secret")

    line = json.loads(capsys.readouterr().err)
    assert (line["request_id"], line["path"]) == (response.headers["X-Request-Id"], "/me")
