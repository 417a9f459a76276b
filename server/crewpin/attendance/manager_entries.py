"""Clock events that a manager records for a worker, such as one whose phone is dead."""

from datetime import datetime, timedelta

from crewpin.attendance.enums import ClockEventType
from crewpin.attendance.errors import InvalidRecordedTimeError
from crewpin.attendance.models import ClockEvent
from crewpin.attendance.own_time import check_own_time
from crewpin.core.access import ActingUser
from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.database import db
from crewpin.notifications.kinds import NotificationKind
from crewpin.scheduling.models import Shift
from crewpin.scheduling.notices import notify_assignees
from crewpin.users.models import User

MAX_EARLY_START = timedelta(hours=4)


def check_manager_entry(event: ClockEvent, *, shift: Shift, manager: ActingUser, now: datetime) -> None:
    check_own_time(event, event_id=shift.event_id, reviewer=manager, now=now)
    detail = f"shift_id={shift.id} type={event.type} at={event.at}"
    if event.type is ClockEventType.IN and not shift.start - MAX_EARLY_START <= event.at <= shift.end:
        raise InvalidRecordedTimeError(detail, message="A clock-in is from 4 hours before the shift until its end.")
    is_before_clock_in = shift.clock_in_at is not None and event.at < shift.clock_in_at
    if event.type is ClockEventType.OUT and is_before_clock_in and not event.offline:
        raise InvalidRecordedTimeError(detail, message="The clock-out can't be before the clock-in.")


def report_manager_entry(event: ClockEvent, *, shift: Shift, manager: ActingUser, now: datetime) -> None:
    record_audit_entry(
        AuditAction.WORKED_TIME_CHANGED,
        actor_id=manager.id,
        subject_id=event.user_id,
        subject_name=db.session.get_one(User, event.user_id).name,
        changes={f"clock_{event.type}": (None, event.at)},
        reason=event.reason,
        now=now,
    )
    detail = f"{manager.name} clocked you {event.type}: {event.reason}"
    notify_assignees([shift], kind=NotificationKind.CLOCK_EVENT_RECORDED, detail=detail, now=now)
