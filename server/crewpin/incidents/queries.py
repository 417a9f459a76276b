"""Who may see an incident, and incidents as the API returns them."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, false, func, or_, select, true
from sqlalchemy.orm import aliased

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.core.serialization import serialize_row
from crewpin.incidents.errors import IncidentNotFoundError
from crewpin.incidents.models import Incident, IncidentPhoto
from crewpin.scheduling.models import Event, Venue
from crewpin.scheduling.scope import build_event_scope
from crewpin.users.models import User


def build_visible_scope(user: ActingUser) -> ColumnElement[bool]:
    """The person named sees a report only if they wrote it."""
    # An array, because PostgreSQL uses no index for IN (SELECT ...) inside OR.
    event_ids = func.array(select(Event.id).where(build_event_scope(user)).correlate(None).scalar_subquery())
    is_in_scope = true() if user.has_permission(Permission.EVENTS_ALL) else Incident.event_id == any_(event_ids)
    is_overseer = and_(is_in_scope, Incident.subject_user_id.is_distinct_from(user.id))
    return or_(Incident.reporter_id == user.id, is_overseer)


def build_can_resolve(user: ActingUser) -> ColumnElement[bool]:
    return false() if user.is_client else build_event_scope(user)


def can_view_photo(file_id: UUID, user: ActingUser) -> bool:
    if not user.has_permission(Permission.INCIDENTS_REPORT):
        return False
    query = select(IncidentPhoto).join(Incident).where(IncidentPhoto.file_id == file_id)
    return db.session.scalars(select(query.where(build_visible_scope(user)).exists())).one()


def select_incidents(viewer: ActingUser, filters: JsonObject) -> AnySelect:
    reporter, subject, resolver = aliased(User), aliased(User), aliased(User)
    photo_ids = select(IncidentPhoto.file_id).where(IncidentPhoto.incident_id == Incident.id)
    query = (
        select(
            Incident.id,
            Incident.event_id,
            Event.name.label("event_name"),
            Venue.time_zone,
            Incident.reporter_id,
            reporter.name.label("reporter_name"),
            Incident.subject_user_id,
            subject.name.label("subject_user_name"),
            Incident.severity,
            Incident.description,
            func.array(photo_ids.order_by(IncidentPhoto.photo_index).scalar_subquery()).label("photo_refs"),
            Incident.created_at,
            Incident.status,
            Incident.resolution,
            resolver.name.label("resolved_by_name"),
            Incident.resolved_at,
            build_can_resolve(viewer).label("can_resolve"),
        )
        .join_from(Incident, Event, Event.id == Incident.event_id)
        .join(Venue, Venue.id == Event.venue_id)
        .join(reporter, reporter.id == Incident.reporter_id)
        .outerjoin(subject, subject.id == Incident.subject_user_id)
        .outerjoin(resolver, resolver.id == Incident.resolved_by_id)
        .where(build_visible_scope(viewer))
        .order_by(Incident.created_at.desc(), Incident.id.desc())
    )
    for column in (Incident.event_id, Incident.status):
        if column.key in filters:
            query = query.where(column == filters[column.key])
    return query


def load_incident(incident_id: UUID, *, viewer: ActingUser) -> JsonObject:
    row = db.session.execute(select_incidents(viewer, {}).where(Incident.id == incident_id)).first()
    if row is None:
        raise IncidentNotFoundError(f"incident_id={incident_id} user_id={viewer.id}")
    return serialize_row(row)
