from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import exists, func, or_, select

from crewpin.core.access import ActingUser
from crewpin.core.database import db, translate_constraint_errors
from crewpin.core.permissions import Permission
from crewpin.core.realtime import publish_data_changed
from crewpin.files.content import ContentType
from crewpin.files.references import attach_files
from crewpin.incidents import errors
from crewpin.incidents.models import Incident, IncidentPhoto, IncidentSeverity, IncidentStatus
from crewpin.incidents.queries import build_can_resolve, build_visible_scope
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import notify_users
from crewpin.scheduling.models import Event, EventManager, FormerAssignee, Shift
from crewpin.scheduling.scope import get_event_in_scope, list_event_manager_ids, list_event_viewer_ids
from crewpin.users.queries import select_user_ids_with_permission


@dataclass(frozen=True, kw_only=True)
class IncidentReport:
    id: UUID = field(default_factory=uuid4)
    event_id: UUID
    severity: IncidentSeverity
    description: str
    subject_user_id: UUID | None = None
    photo_refs: Sequence[UUID] = ()


def report_incident(report: IncidentReport, *, reporter: ActingUser, now: datetime) -> None:
    """A repeated report.id from the same reporter changes nothing, and is refused if its content differs."""
    # The lock makes a concurrent retry wait, and then find the stored report.
    event = get_event_in_scope(report.event_id, user=reporter, lock=True)
    stored = db.session.scalar(select(Incident).where(Incident.id == report.id, Incident.reporter_id == reporter.id))
    if stored is not None:
        _check_unchanged(stored, report)
        return
    if report.subject_user_id and not _is_on_event(report.subject_user_id, event_id=event.id):
        raise errors.SubjectNotOnEventError(f"subject_user_id={report.subject_user_id} event_id={event.id}")

    incident = Incident(
        id=report.id,
        event_id=event.id,
        reporter_id=reporter.id,
        subject_user_id=report.subject_user_id,
        severity=report.severity,
        description=report.description,
        created_at=now,
    )
    with translate_constraint_errors({"pk_incidents": errors.IncidentIdConflictError}):
        db.session.add(incident)
    _attach_photos(incident, list(dict.fromkeys(report.photo_refs)))
    notify_users(
        _list_alerted_ids(incident),
        kind=NotificationKind.INCIDENT_REPORTED,
        title=f"{incident.severity.capitalize()} severity incident",
        body=f"{event.name}, reported by {reporter.name}",
        data={"incidentId": incident.id},
        now=now,
    )
    _publish_changed(incident)


def resolve_incident(incident_id: UUID, *, user: ActingUser, now: datetime, resolution: str | None = None) -> None:
    incident = _lock_incident(incident_id, expected_status=IncidentStatus.OPEN, user=user)
    incident.status = IncidentStatus.RESOLVED
    incident.resolution = resolution or None
    incident.resolved_by_id = user.id
    incident.resolved_at = now
    notify_users(
        {incident.reporter_id} - {user.id},
        kind=NotificationKind.INCIDENT_RESOLVED,
        title="Incident resolved",
        body=f"{db.session.get_one(Event, incident.event_id).name}, resolved by {user.name}",
        data={"incidentId": incident.id},
        now=now,
    )
    _publish_changed(incident)


def reopen_incident(incident_id: UUID, *, user: ActingUser) -> None:
    incident = _lock_incident(incident_id, expected_status=IncidentStatus.RESOLVED, user=user)
    incident.status = IncidentStatus.OPEN
    incident.resolution = incident.resolved_by_id = incident.resolved_at = None
    _publish_changed(incident)


def _check_unchanged(stored: Incident, report: IncidentReport) -> None:
    # Photos are compared by count, because a retry after a restart uploads them again under new ids.
    photo_count = db.session.scalar(select(func.count()).where(IncidentPhoto.incident_id == stored.id))
    stored_content = (stored.event_id, stored.subject_user_id, stored.severity, stored.description, photo_count)
    new_photo_count = len(set(report.photo_refs))
    content = (report.event_id, report.subject_user_id, report.severity, report.description, new_photo_count)
    if content != stored_content:
        raise errors.IncidentAlreadySentError(f"incident_id={stored.id}")


def _lock_incident(incident_id: UUID, *, expected_status: IncidentStatus, user: ActingUser) -> Incident:
    query = (
        select(Incident, build_can_resolve(user))
        .join(Event)
        .where(Incident.id == incident_id, build_visible_scope(user))
    )
    row = db.session.execute(query.with_for_update(of=Incident)).first()
    if row is None:
        raise errors.IncidentNotFoundError(f"incident_id={incident_id} user_id={user.id}")
    incident, can_resolve = row
    if not can_resolve:
        raise errors.IncidentNotResolvableError(f"incident_id={incident_id} user_id={user.id}")
    if incident.status is not expected_status:
        raise errors.IncidentStatusError(
            f"status={incident.status}", message=f"This incident is already {incident.status}."
        )
    return incident


def _is_on_event(user_id: UUID, *, event_id: UUID) -> bool:
    is_on_event = or_(
        exists().where(Shift.event_id == event_id, Shift.user_id == user_id),
        exists().where(
            Shift.event_id == event_id, FormerAssignee.shift_id == Shift.id, FormerAssignee.user_id == user_id
        ),
        exists().where(EventManager.event_id == event_id, EventManager.user_id == user_id),
    )
    return db.session.scalars(select(is_on_event)).one()


def _attach_photos(incident: Incident, file_ids: Sequence[UUID]) -> None:
    stored_files = attach_files(file_ids, owner_id=incident.reporter_id, field_name="photoRefs")
    if any(stored_file.content_type is ContentType.PDF for stored_file in stored_files):
        raise errors.NotAPhotoError(f"incident_id={incident.id}")
    db.session.add_all(
        IncidentPhoto(incident_id=incident.id, photo_index=index, file_id=file_id)
        for index, file_id in enumerate(file_ids)
    )


def _list_alerted_ids(incident: Incident) -> set[UUID]:
    """The event's managers and, for high severity, everyone who oversees all events."""
    user_ids = set(list_event_manager_ids(incident.event_id))
    if incident.severity is IncidentSeverity.HIGH:
        user_ids.update(db.session.scalars(select_user_ids_with_permission(Permission.EVENTS_ALL)))
    return (user_ids & _list_viewer_ids(incident)) - {incident.reporter_id}


def _list_viewer_ids(incident: Incident) -> set[UUID]:
    overseer_ids = list_event_viewer_ids(incident.event_id, Permission.INCIDENTS_REPORT)
    return {user_id for user_id in overseer_ids if user_id != incident.subject_user_id} | {incident.reporter_id}


def _publish_changed(incident: Incident) -> None:
    publish_data_changed(_list_viewer_ids(incident), tags=["Incidents"])
