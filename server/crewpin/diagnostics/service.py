from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.rate_limits import RateLimit
from crewpin.diagnostics.models import ErrorReport
from crewpin.diagnostics.rules import sanitize_report_text
from crewpin.users.models import User

RETENTION = timedelta(days=90)
MAX_TEXT_LENGTHS = {"screen": 200, "message": 2000, "stack": 16_000, "app_version": 50}
REPORT_LIMIT = RateLimit("error_reports", max_hit_count=1000, window=timedelta(hours=1))


def store_error_report(
    values: JsonObject, *, reporter: ActingUser | None, client_address: str, now: datetime
) -> ErrorReport:
    REPORT_LIMIT.consume_allowance(client_address, now=now)
    report = ErrorReport(
        user_id=reporter.id if reporter else None,
        at=values.get("at", now),
        received_at=now,
        **{name: sanitize_report_text(values[name], max_length=length) for name, length in MAX_TEXT_LENGTHS.items()},
    )
    db.session.add(report)
    db.session.flush()
    return report


def select_error_reports() -> AnySelect:
    return (
        select(
            ErrorReport.id,
            ErrorReport.user_id,
            User.name.label("user_name"),
            ErrorReport.screen,
            ErrorReport.message,
            ErrorReport.stack,
            ErrorReport.app_version,
            ErrorReport.at,
        )
        .outerjoin(User, User.id == ErrorReport.user_id)
        .order_by(ErrorReport.received_at.desc(), ErrorReport.id.desc())
    )


def erase_error_reports(user_id: UUID) -> None:
    db.session.execute(delete(ErrorReport).where(ErrorReport.user_id == user_id))


def delete_expired_error_reports(now: datetime) -> None:
    db.session.execute(delete(ErrorReport).where(ErrorReport.received_at < now - RETENTION))
