import smtplib

import pytest
import requests

from crewpin.core.senders import RelayPushSender, RelaySmsSender, SmtpMailSender

MAIL = {"to": "zoe@example.com", "subject": "Welcome, Zoë", "text": "Plain", "html": "<p>Rich</p>"}


@pytest.fixture
def mail_settings(app, smtp_server, monkeypatch):
    settings = app.extensions["mail"]
    for name, value in {"server": "127.0.0.1", "port": smtp_server.port, "use_tls": False}.items():
        monkeypatch.setattr(settings, name, value)
    return settings


def test_mail_has_a_text_and_an_html_part(mail_settings, smtp_server):
    SmtpMailSender().send_mail(**MAIL)

    (message,) = smtp_server.handler.messages
    assert (message["To"], message["Subject"]) == ("zoe@example.com", "Welcome, Zoë")
    assert [message.get_body([part]).get_content() for part in ("plain", "html")] == ["Plain", "<p>Rich</p>"]


def test_long_accented_subject_arrives_intact(mail_settings, smtp_server):
    subject = "Zoë Müller-Işık has invited you to join Événements et Réceptions de la Côte d’Azur on Crewpin"

    SmtpMailSender().send_mail(**{**MAIL, "subject": subject})

    assert smtp_server.handler.messages[0]["Subject"] == subject


def test_line_break_in_the_subject_stays_in_the_subject(mail_settings, smtp_server):
    SmtpMailSender().send_mail(**{**MAIL, "subject": "Hello\r\nBcc: other@example.com"})

    assert smtp_server.handler.messages[0]["Subject"] == "Hello Bcc: other@example.com"


def test_mail_is_not_sent_in_clear_when_tls_is_required(mail_settings):
    mail_settings.use_tls = True

    with pytest.raises(smtplib.SMTPNotSupportedError):
        SmtpMailSender().send_mail(**MAIL)


def test_sms_relay_receives_the_documented_payload(relay):
    RelaySmsSender(relay.url).send_sms(to="+447700900123", text="123456")

    assert relay.payloads == [{"to": "+447700900123", "text": "123456"}]


def test_push_relay_receives_the_documented_payload(relay):
    push = {"token": "abc", "platform": "ios", "title": "New shift", "body": "Gala", "data": {"shiftId": "1"}}

    RelayPushSender(relay.url).send_push(**push)

    assert relay.payloads == [push]


@pytest.mark.parametrize("status", [301, 404, 503])
def test_relay_status_other_than_2xx_raises(relay, status):
    relay.status = status

    with pytest.raises(requests.HTTPError):
        RelaySmsSender(relay.url).send_sms(to="+447700900123", text="123456")
