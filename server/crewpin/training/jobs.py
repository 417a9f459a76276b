from datetime import datetime, timedelta

from sqlalchemy import select

from crewpin.core.database import db
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import Notice, send_notices
from crewpin.training.models import TrainingAssignment, TrainingModule, TrainingStatus
from crewpin.users.agency import find_agency_settings, get_agency_date

REMINDER_LEAD = timedelta(days=3)


def send_training_reminders(now: datetime) -> None:
    """Remind each trainee once for each due date."""
    if find_agency_settings() is None:
        return
    today = get_agency_date(now)
    rows = db.session.execute(
        select(TrainingAssignment.id, TrainingAssignment.user_id, TrainingAssignment.due_date, TrainingModule.title)
        .join_from(TrainingAssignment, TrainingModule)
        .where(
            TrainingAssignment.status == TrainingStatus.ASSIGNED,
            TrainingAssignment.due_date.between(today, today + REMINDER_LEAD),
        )
    )
    notices = [
        Notice(
            user_id=row.user_id,
            kind=NotificationKind.TRAINING_DUE,
            title="Training due soon",
            body=f"{row.title}, due {row.due_date.day} {row.due_date:%b}",
            data={"trainingAssignmentId": row.id},
            key=f"training-due:{row.id}:{row.due_date}",
        )
        for row in rows
    ]
    send_notices(notices, now=now)
