from datetime import datetime

from sqlalchemy import update

from crewpin.core.database import db
from crewpin.notifications.kinds import NotificationKind
from crewpin.timesheets.models import Timesheet
from crewpin.timesheets.notices import notify_owners


def send_timesheet_reminders(now: datetime) -> None:
    """Remind the owner once, a day after a timesheet became a draft or was rejected."""
    timesheets = db.session.scalars(
        update(Timesheet).where(Timesheet.remind_at <= now).values(remind_at=None).returning(Timesheet)
    )
    notify_owners(
        [timesheet for timesheet in timesheets if not timesheet.is_no_show],
        kind=NotificationKind.TIMESHEET_REMINDER,
        title="Submit your timesheet to get paid",
        now=now,
    )
