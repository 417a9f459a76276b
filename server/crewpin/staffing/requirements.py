"""What a position requires, and the warning when a booked worker does not meet it."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from crewpin.core.database import JsonObject, db
from crewpin.core.permissions import Permission
from crewpin.core.realtime import publish_data_changed
from crewpin.documents.requirements import list_required_names, set_required_names
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import Notice, send_notices
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.errors import PositionNotFoundError
from crewpin.scheduling.models import Position, Shift
from crewpin.scheduling.notices import load_event_labels
from crewpin.scheduling.scope import list_event_contact_ids
from crewpin.staffing.eligibility import Booking, build_first_reason, build_qualification_checks
from crewpin.staffing.enums import IneligibilityReason
from crewpin.training.requirements import list_required_modules, set_required_modules
from crewpin.users.models import User
from crewpin.users.queries import select_user_ids_with_permission

WARNING_LEAD = timedelta(days=14)
LAPSE_DESCRIPTIONS = {
    IneligibilityReason.CERTIFICATION_MISSING: "has no valid certification",
    IneligibilityReason.TRAINING_INCOMPLETE: "has not completed the training",
}


def load_requirements(position_id: UUID) -> JsonObject:
    _check_position_exists(position_id)
    return {"certification_names": list_required_names(position_id), "modules": list_required_modules(position_id)}


def set_requirements(position_id: UUID, *, certification_names: Iterable[str], module_ids: Iterable[UUID]) -> None:
    _check_position_exists(position_id, lock=True)
    set_required_names(position_id, certification_names)
    set_required_modules(position_id, module_ids)
    planner_ids = db.session.scalars(select_user_ids_with_permission(Permission.SHIFTS_MANAGE))
    publish_data_changed(planner_ids, tags=["Positions", "Events", "Certifications"])


def warn_of_lapsed_requirements(now: datetime) -> None:
    """Tell an event's managers, once, about each worker who does not qualify for a shift that they are booked on."""
    reason = build_first_reason(build_qualification_checks(Booking.from_shift_columns(Shift.user_id)))
    rows = db.session.execute(
        select(Shift, User.name, reason)
        .join(User, User.id == Shift.user_id)
        .where(Shift.status == ShiftStatus.ASSIGNED, Shift.end > now, Shift.start <= now + WARNING_LEAD)
        .where(reason.is_not(None))
    )
    lapses_by_event_id = defaultdict(list)
    for shift, user_name, reason_value in rows:
        lapses_by_event_id[shift.event_id].append((shift, user_name, IneligibilityReason(str(reason_value))))
    labels = load_event_labels(lapses_by_event_id)
    notices = [
        Notice(
            user_id=manager_id,
            kind=NotificationKind.REQUIREMENT_LAPSED,
            title=f"{user_name} {LAPSE_DESCRIPTIONS[lapse_reason]}",
            body=labels[event_id].describe_shift(shift),
            data={"eventId": event_id},
            key=f"requirement-lapsed:{shift.id}:{shift.user_id}:{lapse_reason}",
        )
        for event_id, lapses in lapses_by_event_id.items()
        for manager_id in list_event_contact_ids(event_id)
        for shift, user_name, lapse_reason in lapses
    ]
    send_notices(notices, now=now)


def _check_position_exists(position_id: UUID, *, lock: bool = False) -> None:
    if db.session.get(Position, position_id, with_for_update={"key_share": True} if lock else None) is None:
        raise PositionNotFoundError(f"position_id={position_id}")
