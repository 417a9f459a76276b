"""The certifications that a worker's booked shifts require and that the worker has never uploaded."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import distinct_on

from crewpin.core.database import JsonObject, db
from crewpin.documents.models import Certification, RequiredCertification
from crewpin.documents.requirements import IS_BOOKED
from crewpin.scheduling.models import Event, Shift


def list_missing_certifications(user_id: UUID, *, now: datetime) -> list[JsonObject]:
    """List each name once, with the first shift that requires it.

    An upload that is rejected or expired is not missing: its own status already asks the owner to act.
    """
    is_uploaded = exists().where(
        Certification.user_id == user_id, Certification.folded_name == RequiredCertification.folded_name
    )
    rows = db.session.execute(
        select(RequiredCertification.name, Event.name.label("event_name"), Shift.work_date)
        .ext(distinct_on(RequiredCertification.folded_name))
        .join_from(Shift, RequiredCertification, RequiredCertification.position_id == Shift.position_id)
        .join(Event, Event.id == Shift.event_id)
        .where(Shift.user_id == user_id, IS_BOOKED, Shift.end > now, ~is_uploaded)
        .order_by(RequiredCertification.folded_name, Shift.start)
    )
    return [dict(row) for row in rows.mappings()]
