"""Finds and locks the rows that a clock event depends on."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select
from sqlalchemy.orm import Bundle, aliased

from crewpin.attendance.submission import Submission
from crewpin.core.access import ActingUser
from crewpin.core.database import db
from crewpin.core.permissions import Permission
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.errors import ShiftNotFoundError
from crewpin.scheduling.geofence import Geofence
from crewpin.scheduling.models import Event, FormerAssignee, Shift, Venue
from crewpin.scheduling.scope import build_event_scope
from crewpin.users.models import User, UserSession

_OtherShift = aliased(Shift, name="other_shifts")
_PREVIOUS_SHIFT_ID = (
    select(_OtherShift.id)
    .where(
        _OtherShift.user_id == bindparam("worker_id"),
        _OtherShift.status == ShiftStatus.IN_PROGRESS,
        _OtherShift.id != Shift.id,
    )
    .label("previous_shift_id")
)
_WAS_ASSIGNEE = exists().where(FormerAssignee.shift_id == Shift.id, FormerAssignee.user_id == bindparam("worker_id"))
_GEOFENCE = Bundle[Any]("geofence", Venue.lat, Venue.lng, Venue.radius_m, Venue.weak_gps)
_ENROLLED_FACE = select(User.encrypted_face_descriptor).where(User.id == bindparam("worker_id")).scalar_subquery()
_FACE_MISMATCH_COUNT = (
    select(UserSession.face_mismatch_count).where(UserSession.id == bindparam("session_id")).scalar_subquery()
)
# One statement, built once, because a whole crew clocks in within minutes.
_LOCK_SHIFT = (
    select(Shift, _GEOFENCE, _PREVIOUS_SHIFT_ID, _ENROLLED_FACE, _FACE_MISMATCH_COUNT)
    .join_from(Shift, Event)
    .join(Venue)
    .where(Shift.id == bindparam("shift_id"), or_(Shift.user_id == bindparam("worker_id"), _WAS_ASSIGNEE))
    .with_for_update(of=Shift, key_share=True)
)


@dataclass(frozen=True)
class ClockContext:
    shift: Shift
    geofence: Geofence
    # Another shift that the worker is still clocked in to.
    previous_shift: Shift | None
    encrypted_face_descriptor: bytes | None
    face_mismatch_count: int


def lock_clock_context(submission: Submission, *, actor: ActingUser, session_id: UUID) -> ClockContext:
    """The worker must be, or have been, the shift's assignee. A manager must also oversee its event."""
    if submission.user_id is None:
        actor.check_permission(Permission.SHIFTS_VIEW)
        query = _LOCK_SHIFT
    else:
        actor.check_permission(Permission.ATTENDANCE_CONFIRM)
        query = _LOCK_SHIFT.where(build_event_scope(actor))

    parameters = {
        "shift_id": submission.shift_id,
        "worker_id": submission.user_id or actor.id,
        "session_id": session_id,
    }
    row = db.session.execute(query, parameters).first()
    if row is None:
        raise ShiftNotFoundError(f"shift_id={submission.shift_id} actor_id={actor.id}")
    shift, geofence, previous_shift_id, encrypted_face_descriptor, face_mismatch_count = row
    previous_shift = _lock_if_in_progress(previous_shift_id) if previous_shift_id else None
    return ClockContext(shift, Geofence(*geofence), previous_shift, encrypted_face_descriptor, face_mismatch_count)


def _lock_if_in_progress(shift_id: UUID) -> Shift | None:
    query = select(Shift).where(Shift.id == shift_id, Shift.status == ShiftStatus.IN_PROGRESS)
    return db.session.scalar(query.with_for_update(key_share=True))
