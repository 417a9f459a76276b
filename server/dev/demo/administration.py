"""A deletion request, some audit history and an error report."""

from datetime import timedelta

from crewpin.administration.deletions import request_deletion
from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.database import db
from crewpin.diagnostics.models import ErrorReport
from crewpin.users.sessions import load_acting_user
from dev.demo.context import DemoContext

# Days ago, action, subject, changes.
AUDIT_HISTORY: list[tuple[int, AuditAction, str, dict[str, tuple[object, object]]]] = [
    (2, AuditAction.USER_CREATED, "Chen Hui", {"role": (None, "Staff")}),
    (3, AuditAction.FACE_RESET, "Leo Okafor", {}),
    (6, AuditAction.USER_CHANGED, "Jun Kato", {"status": ("active", "deactivated")}),
    (11, AuditAction.PASSWORD_RESET, "Ines Silva", {}),
    (24, AuditAction.USER_CHANGED, "Grace Adeyemi", {"role": ("Staff", "Manager")}),
]


def seed_administration(context: DemoContext) -> None:
    request_deletion(load_acting_user(context.people["Will Ashworth"].id), now=context.now - timedelta(days=9))
    for days_ago, action, name, changes in AUDIT_HISTORY:
        record_audit_entry(
            action,
            actor_id=context.admin.id,
            subject_id=context.people[name].id,
            subject_name=name,
            changes=changes,
            now=context.now - timedelta(days=days_ago, minutes=context.random.randint(0, 300)),
        )
    crashed_at = context.now - timedelta(days=4, hours=3)
    db.session.add(
        ErrorReport(
            user_id=context.people["Ada Novak"].id,
            screen="Schedule",
            message="TypeError: Cannot read property 'timeZone' of undefined",
            stack="at ShiftCard (index.android.bundle:1:204311)\nat ScheduleScreen (index.android.bundle:1:198072)",
            app_version="1.0.0",
            at=crashed_at,
            received_at=crashed_at,
        )
    )
