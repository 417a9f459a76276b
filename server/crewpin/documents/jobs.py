from datetime import date, datetime, timedelta

from sqlalchemy import literal, select

from crewpin.core.database import db
from crewpin.documents.models import Certification, Document
from crewpin.documents.requirements import build_is_current
from crewpin.documents.rules import REMINDER_DAY_COUNTS, find_reminder_day_count
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import Notice, send_notices
from crewpin.users.agency import find_agency_settings, get_agency_date


def send_expiry_reminders(now: datetime) -> None:
    if find_agency_settings() is None:
        return
    today = get_agency_date(now)
    last_day = today + timedelta(days=max(REMINDER_DAY_COUNTS))
    certifications = select(
        literal("certificationId"),
        Certification.id,
        Certification.user_id,
        Certification.name,
        Certification.expires_at,
    ).where(Certification.expires_at.between(today, last_day), build_is_current())
    documents = select(literal("documentId"), Document.id, Document.user_id, Document.type, Document.expires_at).where(
        Document.expires_at.between(today, last_day)
    )
    notices = [
        Notice(
            user_id=user_id,
            kind=NotificationKind.CERTIFICATION_EXPIRING,
            title=f"{name} expires {_describe_remaining_days(expires_at, today=today)}",
            body="Add the new one as soon as you have it.",
            data={id_key: item_id},
            key=f"expiry:{item_id}:{expires_at}:{find_reminder_day_count(expires_at, today=today)}",
        )
        for id_key, item_id, user_id, name, expires_at in db.session.execute(certifications.union_all(documents))
    ]
    send_notices(notices, now=now)


def _describe_remaining_days(expires_at: date, *, today: date) -> str:
    day_count = (expires_at - today).days
    return {0: "today", 1: "tomorrow"}.get(day_count, f"in {day_count} days")
