from datetime import datetime
from uuid import UUID

from crewpin.attendance.enums import ClockEventFlag
from crewpin.attendance.errors import OwnTimeError
from crewpin.attendance.models import ClockEvent
from crewpin.attendance.submission import add_flags
from crewpin.core.access import ActingUser
from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.permissions import Permission
from crewpin.scheduling.scope import list_event_viewer_ids


def has_other_reviewer(event_id: UUID, *, reviewer: ActingUser) -> bool:
    return any(user_id != reviewer.id for user_id in list_event_viewer_ids(event_id, Permission.ATTENDANCE_CONFIRM))


def check_own_time(clock_event: ClockEvent, *, event_id: UUID, reviewer: ActingUser, now: datetime) -> None:
    """Refuse a reviewer's own clock event, unless nobody else could review it. That case is flagged and audited."""
    if clock_event.user_id != reviewer.id:
        return
    if has_other_reviewer(event_id, reviewer=reviewer):
        raise OwnTimeError(f"clock_event_id={clock_event.id} reviewer_id={reviewer.id}")
    add_flags(clock_event, ClockEventFlag.SELF_REVIEWED)
    record_audit_entry(
        AuditAction.OWN_TIME_REVIEWED,
        actor_id=reviewer.id,
        subject_id=reviewer.id,
        subject_name=reviewer.name,
        changes={f"clock_{clock_event.type}": (None, clock_event.at)},
        now=now,
    )
