from http import HTTPStatus
from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import get_acting_user, get_session_id, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.permissions import Permission
from crewpin.roster import queries, walk_ins
from crewpin.roster.schemas import RosterSchema, WalkInSchema
from crewpin.scheduling.shift_queries import load_shift
from crewpin.scheduling.shift_schemas import ShiftSchema

blueprint = ApiBlueprint("Roster", __name__)


@blueprint.get("/events/<uuid:event_id>/roster")
@require_permission(Permission.EVENTS_VIEW)
@blueprint.response(200, RosterSchema)
def get_roster(event_id: UUID) -> Response:
    """Return every shift of the event that is not cancelled, problems first."""
    return jsonify(queries.load_roster(event_id, viewer=get_acting_user(), now=get_now()))


@blueprint.post("/events/<uuid:event_id>/walk-ins", tags=["Roster", "Staffing", "Events", "Dashboard"])
@require_permission(Permission.SHIFTS_MANAGE)
@blueprint.arguments(WalkInSchema)
@blueprint.response(201, ShiftSchema)
def add_walk_in(values: JsonObject, event_id: UUID) -> tuple[Response, int]:
    """Book someone and clock them in now. It also needs attendance.confirm."""
    shift = walk_ins.add_walk_in(
        event_id, **values, manager=get_acting_user(), session_id=get_session_id(), now=get_now()
    )
    db.session.commit()
    return jsonify(load_shift(shift.id)), HTTPStatus.CREATED
