"""Notifications and socket frames about timesheets."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from crewpin.core.database import db
from crewpin.core.deferred import defer_call
from crewpin.core.permissions import Permission
from crewpin.core.realtime import publish_data_changed
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import Notice, send_notices
from crewpin.scheduling.models import Event
from crewpin.scheduling.scope import list_event_manager_ids, list_event_viewer_ids
from crewpin.timesheets.models import Timesheet
from crewpin.timesheets.queries import IS_AWAITING_APPROVAL

SUBMISSION_REALERT_INTERVAL = timedelta(hours=1)


def publish_timesheets_changed(timesheets: Collection[Timesheet]) -> None:
    publish_data_changed({timesheet.user_id for timesheet in timesheets}, tags=["Timesheets", "PayPeriods"])
    for event_id in {timesheet.event_id for timesheet in timesheets}:
        publish_queue_changed(event_id)


def publish_queue_changed(event_id: UUID) -> None:
    defer_call(_publish_to_event_viewers, event_id)


def _publish_to_event_viewers(event_id: UUID) -> None:
    publish_data_changed(list_event_viewer_ids(event_id), tags=["Timesheets", "PayRuns", "Dashboard"])


def notify_owners(
    timesheets: Sequence[Timesheet], *, kind: NotificationKind, title: str, now: datetime, detail: str | None = None
) -> None:
    """The body names the event and the date, followed by detail or, by default, the hours."""
    event_ids = {timesheet.event_id for timesheet in timesheets}
    event_rows = db.session.execute(select(Event.id, Event.name).where(Event.id.in_(event_ids)))
    event_names = {row.id: row.name for row in event_rows}
    notices = [
        Notice(
            user_id=timesheet.user_id,
            kind=kind,
            title=title,
            body=(
                f"{event_names[timesheet.event_id]}, {timesheet.work_date.day} {timesheet.work_date:%b}: "
                f"{detail or f'{timesheet.hours} h'}"
            ),
            data={"timesheetId": timesheet.id},
        )
        for timesheet in timesheets
    ]
    send_notices(notices, now=now)


def notify_managers_of_submission(timesheet: Timesheet, *, now: datetime) -> None:
    """Each manager has one notification per event, which is updated with the current count."""
    event_name, submitted_count = db.session.execute(
        select(Event.name, func.count())
        .join(Timesheet, Timesheet.event_id == Event.id)
        .where(Event.id == timesheet.event_id, IS_AWAITING_APPROVAL)
        .group_by(Event.name)
    ).one()
    manager_ids = set(list_event_manager_ids(timesheet.event_id, Permission.TIMESHEETS_APPROVE)) - {timesheet.user_id}
    notices = [
        Notice(
            user_id=manager_id,
            kind=NotificationKind.TIMESHEET_SUBMITTED,
            title="1 timesheet to approve" if submitted_count == 1 else f"{submitted_count} timesheets to approve",
            body=event_name,
            data={"eventId": timesheet.event_id},
            key=f"timesheets-submitted:{timesheet.event_id}",
        )
        for manager_id in manager_ids
    ]
    send_notices(notices, now=now, realert_after=SUBMISSION_REALERT_INTERVAL)
