"""Requests that succeed on the routes without an entry in the access matrix, and the state that they need."""

from unittest.mock import patch
from urllib.parse import parse_qs, urlsplit

from crewpin.auth.codes import send_code
from crewpin.auth.password_links import RESET_LIFETIME, create_password_link
from crewpin.core.database import db
from tests.access.matrix.entry import Entry
from tests.factories.auth import DESCRIPTOR
from tests.factories.scenario import WORKER_EMAIL, WORKER_PHONE
from tests.factories.users import PASSWORD

CODE = 123456
# A caller whose session has not passed the face check.
FACE_STEP_CALLER = "worker_at_face_step"

ENTRIES = [
    Entry("GET /health", "worker"),
    Entry("GET /ready", "worker"),
    Entry("POST /errors", "worker", body={"screen": "Home", "message": "TypeError", "appVersion": "1.0.0"}),
    Entry("GET /auth/options", "worker"),
    Entry("POST /auth/login", "worker", body={"email": WORKER_EMAIL, "password": PASSWORD}),
    Entry("POST /auth/codes", "worker", body={"phone": "+12125550143"}),
    Entry("POST /auth/codes/verify", "worker", body={"phone": WORKER_PHONE, "code": str(CODE)}),
    Entry("POST /auth/reset", "worker", body={"email": WORKER_EMAIL}),
    Entry("POST /auth/password", "worker", body={"token": "$link_token", "password": "copper-violin-meadow"}),
    Entry("POST /auth/face", FACE_STEP_CALLER, body={"descriptor": DESCRIPTOR}),
    Entry("POST /auth/logout", "worker"),
]


def issue_code_and_link(worker, *, now):
    """Send CODE to the worker, and return the token of a new password link."""
    with patch("secrets.randbelow", return_value=CODE):
        send_code(WORKER_PHONE, client_address="192.0.2.1", now=now)
    link = create_password_link(worker.id, lifetime=RESET_LIFETIME, now=now)
    db.session.commit()
    return parse_qs(urlsplit(link).query)["token"][0]
