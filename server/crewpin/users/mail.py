"""Mail about a user's account, in the one branded layout."""

from collections.abc import Sequence
from dataclasses import dataclass

from flask import render_template

from crewpin.core.outbox import enqueue_mail
from crewpin.users.models import User


@dataclass(frozen=True, kw_only=True)
class AccountMail:
    subject: str
    paragraphs: Sequence[str]
    footnote: str
    button_label: str | None = None
    button_url: str | None = None


def send_account_mail(user: User, mail: AccountMail, *, agency_name: str) -> None:
    if user.email is None:
        raise ValueError(f"user_id={user.id} has no email address")
    context = {"mail": mail, "user_name": user.name, "agency_name": agency_name}
    enqueue_mail(
        to=user.email,
        subject=mail.subject,
        text=render_template("mail/account.txt", **context),
        html=render_template("mail/account.html", **context),
    )
