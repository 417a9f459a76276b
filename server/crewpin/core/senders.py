"""The interfaces to mail, SMS and push delivery, and their production implementations."""

import smtplib
import ssl
from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus
from typing import Protocol

import flask_mail
from flask import current_app

SEND_TIMEOUT_S = 10


class MailSender(Protocol):
    def send_mail(self, *, to: str, subject: str, text: str, html: str) -> None: ...


class SmsSender(Protocol):
    def send_sms(self, *, to: str, text: str) -> None: ...


class PushSender(Protocol):
    def send_push(self, *, token: str, platform: str, title: str, body: str, data: Mapping[str, str]) -> None: ...


class SmtpMailSender:
    """Sends through the SMTP server in the application's MAIL_* settings."""

    def send_mail(self, *, to: str, subject: str, text: str, html: str) -> None:
        # A line break in the subject would start another header.
        subject = " ".join(subject.split())
        message = flask_mail.Message(subject, recipients=[to], body=text, html=html)
        with _VerifiedSmtpConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)


class _VerifiedSmtpConnection(flask_mail.Connection):
    """Adds a timeout and certificate verification, for which Flask-Mail has no settings."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SEND_TIMEOUT_S)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


@dataclass(frozen=True)
class RelaySmsSender:
    relay_url: str

    def send_sms(self, *, to: str, text: str) -> None:
        _post_json(self.relay_url, {"to": to, "text": text})


@dataclass(frozen=True)
class RelayPushSender:
    relay_url: str

    def send_push(self, *, token: str, platform: str, title: str, body: str, data: Mapping[str, str]) -> None:
        payload = {"token": token, "platform": platform, "title": title, "body": body, "data": data}
        _post_json(self.relay_url, payload)


def _post_json(url: str, payload: Mapping[str, object]) -> None:
    # Imported on first use, because only the job process sends.
    import requests  # noqa: PLC0415

    # Following a 301 or 302 would turn the request into a GET without the payload, whose 200 is no delivery.
    response = requests.post(url, json=payload, timeout=SEND_TIMEOUT_S, allow_redirects=False)
    if response.status_code >= HTTPStatus.MULTIPLE_CHOICES:
        raise requests.HTTPError(f"status_code={response.status_code}", response=response)
