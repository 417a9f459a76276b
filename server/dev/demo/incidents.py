from datetime import timedelta
from typing import Any

from sqlalchemy import select

from crewpin.core.database import db
from crewpin.incidents.models import Incident, IncidentPhoto, IncidentSeverity, IncidentStatus
from crewpin.scheduling.models import Event
from dev.demo.context import DemoContext
from dev.demo.files import add_file, draw_wet_floor_photo


def seed_incidents(context: DemoContext) -> None:
    slip = _add_incident(
        "Trade Expo",
        reporter_id=context.manager.id,
        subject_user_id=context.crew[3].id,
        severity=IncidentSeverity.HIGH,
        description="Slipped on a leak by loading bay 2 and hurt a wrist. The first aider has seen it.",
    )
    file_id = add_file(context.manager, "loading-bay.jpg", draw_wet_floor_photo(), now=slip.created_at)
    db.session.add(IncidentPhoto(incident_id=slip.id, photo_index=0, file_id=file_id))
    _add_incident(
        "Sponsors' Day",
        reporter_id=context.client.id,
        severity=IncidentSeverity.MEDIUM,
        description="The east lounge was left unattended for about 20 minutes, and two guests without passes got in.",
    )
    _add_incident(
        "Awards Lunch",
        reporter_id=context.manager.id,
        severity=IncidentSeverity.LOW,
        description="A tray of glasses was dropped on the terrace. Nobody was hurt.",
        status=IncidentStatus.RESOLVED,
        resolution="Cleared at once. The venue will not charge for the breakage.",
        resolved_by_id=context.admin.id,
        resolved_at=context.now - timedelta(days=2),
    )


def _add_incident(event_name: str, **values: Any) -> Incident:
    event = db.session.scalars(select(Event).where(Event.name == event_name)).one()
    incident = Incident(event_id=event.id, created_at=event.start + timedelta(hours=3, minutes=12), **values)
    db.session.add(incident)
    db.session.flush()
    return incident
