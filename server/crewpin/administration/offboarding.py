"""What deactivation and deletion do in every feature. A feature that stores personal data adds its eraser here."""

from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from crewpin.attendance.offboarding import (
    erase_clock_event_locations,
    erase_work_preferences,
    withdraw_user_from_shifts,
)
from crewpin.auth.face import erase_face
from crewpin.auth.password_links import delete_password_links
from crewpin.auth.retention import erase_login_codes
from crewpin.core.access import ActingUser
from crewpin.core.audit import AuditEntry
from crewpin.core.database import db
from crewpin.core.outbox import discard_mail_and_sms
from crewpin.diagnostics.service import erase_error_reports
from crewpin.documents.certifications import erase_certifications
from crewpin.documents.documents import erase_documents
from crewpin.files.references import erase_files
from crewpin.messaging.service import erase_messages
from crewpin.notifications.inbox import erase_notifications
from crewpin.tracking.history import erase_travel_points
from crewpin.training.assignments import erase_training
from crewpin.users.models import User
from crewpin.users.sessions import revoke_user_sessions

CONTACT_FIELD_NAMES = ("email", "phone")

ERASERS: list[Callable[[UUID], None]] = [
    erase_clock_event_locations,
    erase_error_reports,
    erase_messages,
    erase_notifications,
    erase_travel_points,
    erase_work_preferences,
    erase_certifications,
    erase_documents,
    erase_files,
    erase_training,
]


def end_access(user: User, *, actor: ActingUser, now: datetime) -> None:
    """Sign the user out, void their links and codes, and take them off their current and future shifts."""
    revoke_user_sessions(user.id, now=now)
    delete_password_links(user.id)
    erase_login_codes(user.id)
    withdraw_user_from_shifts(user.id, actor=actor, now=now)


def delete_account(user: User, *, actor: ActingUser, now: datetime) -> None:
    """Erase a deactivated user's personal data. Their name, payroll id, timesheets and pay records stay."""
    end_access(user, actor=actor, now=now)
    discard_mail_and_sms([recipient for recipient in (user.email, user.phone) if recipient])
    user.email = None
    user.phone = None
    user.password_hash = None
    user.deleted_at = now
    erase_face(user)
    _erase_audited_contact_details(user.id)
    for erase in ERASERS:
        erase(user.id)


def _erase_audited_contact_details(user_id: UUID) -> None:
    for entry in db.session.scalars(select(AuditEntry).where(AuditEntry.subject_id == user_id)):
        entry.changes = [
            {**change, "old": None, "new": None} if change["field"] in CONTACT_FIELD_NAMES else change
            for change in entry.changes
        ]
