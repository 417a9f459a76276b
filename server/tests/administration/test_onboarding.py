"""From an empty database to a member of staff who is signed in, with mail going through a real SMTP server."""

from dataclasses import replace

import pytest

from crewpin.core.outbox import DeliveryChannel
from crewpin.core.outbox_delivery import deliver_next_message
from crewpin.core.senders import SmtpMailSender
from tests.factories.accounts import parse_link_token
from tests.factories.auth import DESCRIPTOR

PASSWORD = "copper-violin-meadow"
CREATE_ADMIN = (
    "create-admin --agency Harbour --name Alex --email alex@example.com "
    "--time-zone Europe/London --currency GBP --phone-region GB"
)


@pytest.fixture
def receive_mail(app, dependencies, smtp_server, monkeypatch):
    """Send the outbox over SMTP, and return the latest message."""
    monkeypatch.setitem(app.extensions, "crewpin.dependencies", replace(dependencies, mail_sender=SmtpMailSender()))
    for name, value in {"server": "127.0.0.1", "port": smtp_server.port, "use_tls": False}.items():
        monkeypatch.setattr(app.extensions["mail"], name, value)

    def receive():
        while deliver_next_message(DeliveryChannel.MAIL):
            pass
        return smtp_server.handler.messages[-1]

    return receive


@pytest.fixture
def accept_invitation(set_password, log_in, create_client):
    """Follow the link in text, sign in, enrol a face, and return the signed-in client."""

    def accept(email, text):
        set_password(parse_link_token(text), PASSWORD)
        face_client = create_client(token=log_in(email, PASSWORD).json["token"])
        session = face_client.post("/auth/face", json={"descriptor": DESCRIPTOR, "hasConsent": True}).json
        return create_client(token=session["token"])

    return accept


@pytest.mark.parametrize("mail_part", ["plain", "html"])
def test_invited_staff_sign_in_and_cannot_manage_users(app, accept_invitation, receive_mail, mail_part):
    admin_client = accept_invitation("alex@example.com", app.test_cli_runner().invoke(args=CREATE_ADMIN).output)
    role_ids = {role["name"]: role["id"] for role in admin_client.get("/roles").json["items"]}
    admin_client.post("/users", json={"name": "Maya", "email": "maya@example.com", "roleId": role_ids["Staff"]})

    staff_client = accept_invitation("maya@example.com", receive_mail().get_body([mail_part]).get_content())

    assert (staff_client.get("/me").status_code, staff_client.get("/users").status_code) == (200, 403)
