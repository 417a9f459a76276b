from datetime import timedelta

import pytest

from crewpin.diagnostics.models import ErrorReport
from crewpin.diagnostics.rules import sanitize_report_text
from crewpin.diagnostics.service import delete_expired_error_reports
from tests.support.database import count_rows


def post_report(client, **fields):
    report = {"screen": "Home", "message": "x is undefined", "stack": "at Home", "appVersion": "1.0.0"}
    return client.post("/errors", json={**report, **fields})


@pytest.mark.parametrize("token", [None, "expired.or.invalid"])
def test_report_is_stored_without_a_valid_token(create_client, token):
    response = post_report(create_client(token=token))

    assert (response.status_code, response.json["userId"]) == (201, None)


def test_report_belongs_to_the_tokens_user_and_not_to_the_claimed_one(create_user, create_client):
    reporter = create_user()

    response = post_report(create_client(reporter), userId=str(create_user().id))

    assert response.json["userId"] == str(reporter.id)


def test_overlong_stack_is_truncated(anonymous_client):
    assert len(post_report(anonymous_client, stack="at Home\n" * 10_000).json["stack"]) == 16_000


def test_session_token_is_removed_from_a_report(admin_client):
    assert post_report(admin_client, message=f"Failed with {admin_client.token}").json["message"] == (
        "Failed with [redacted]"
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ('{"password":"two words"}', '{"[redacted]}'),
        ("/ws?token=abc123&x=1", "/ws?[redacted]&x=1"),
        ("code: 123456", "[redacted]"),
        (str([-0.125] * 128), "[[redacted]]"),
        ("status code 500 at index.js:1:234567", "status code 500 at index.js:1:234567"),
    ],
)
def test_only_secrets_are_redacted(text, expected):
    assert sanitize_report_text(text, max_length=2000) == expected


def test_admin_lists_the_newest_report_first(anonymous_client, admin_client, clock):
    post_report(anonymous_client, screen="Home")
    clock.advance(minutes=1)
    post_report(anonymous_client, screen="Pay")

    assert [report["screen"] for report in admin_client.get("/errors").json["items"]] == ["Pay", "Home"]


def test_manager_cannot_list_reports(create_manager, create_client):
    assert create_client(create_manager()).get("/errors").status_code == 403


@pytest.mark.parametrize(("extra_age_s", "expected_count"), [(0, 1), (1, 0)])
def test_reports_are_kept_for_ninety_days(anonymous_client, clock, extra_age_s, expected_count):
    post_report(anonymous_client)

    delete_expired_error_reports(clock.now + timedelta(days=90, seconds=extra_age_s))

    assert count_rows(ErrorReport) == expected_count
