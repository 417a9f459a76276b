"""The routes with which a manager creates, changes and fills shifts."""

from http import HTTPStatus
from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import Page, build_page_schema, paginate_sections
from crewpin.core.permissions import Permission
from crewpin.scheduling.scope import lock_shift_in_scope
from crewpin.scheduling.shift_queries import load_shift, load_shifts
from crewpin.scheduling.shift_schemas import ShiftListSchema, ShiftSchema
from crewpin.staffing import candidates, filling, readiness, shift_changes, shift_creation
from crewpin.staffing import planning_schemas as schemas

blueprint = ApiBlueprint("Staffing", __name__)

# A write changes what the routes of all these tags return.
WRITE_TAGS = ["Shifts", "Staffing", "Events", "Roster", "Dashboard"]


@blueprint.post("/shifts", tags=WRITE_TAGS)
@require_permission(Permission.SHIFTS_MANAGE)
@blueprint.arguments(schemas.ShiftCreateSchema)
@blueprint.response(201, ShiftListSchema)
def create_shifts(values: JsonObject) -> tuple[Response, int]:
    shifts = shift_creation.create_shifts(values, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return jsonify(items=load_shifts([shift.id for shift in shifts])), HTTPStatus.CREATED


@blueprint.patch("/shifts/<uuid:shift_id>", tags=WRITE_TAGS)
@require_permission(Permission.SHIFTS_MANAGE)
@blueprint.arguments(schemas.ShiftUpdateSchema)
@blueprint.response(200, ShiftSchema)
def update_shift(values: JsonObject, shift_id: UUID) -> Response:
    shift_changes.update_shift(shift_id, values, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return jsonify(load_shift(shift_id))


@blueprint.post("/shifts/<uuid:shift_id>/cancel", tags=WRITE_TAGS)
@require_permission(Permission.SHIFTS_MANAGE)
@blueprint.response(200, ShiftSchema)
def cancel_shift(shift_id: UUID) -> Response:
    actor = get_acting_user()
    shift_changes.cancel_shifts([lock_shift_in_scope(shift_id, user=actor)], actor=actor, now=get_now())
    db.session.commit()
    return jsonify(load_shift(shift_id))


@blueprint.post("/shifts/<uuid:shift_id>/replace", tags=WRITE_TAGS)
@require_permission(Permission.SHIFTS_MANAGE)
@blueprint.arguments(schemas.AssigneeSchema)
@blueprint.response(200, ShiftSchema)
def replace_assignee(values: JsonObject, shift_id: UUID) -> Response:
    """Book a replacement, and return their shift. For a no-show it is a new one."""
    shift = filling.replace_assignee(shift_id, user_id=values["user_id"], actor=get_acting_user(), now=get_now())
    db.session.commit()
    return jsonify(load_shift(shift.id))


@blueprint.patch("/events/<uuid:event_id>/shifts", tags=WRITE_TAGS)
@require_permission(Permission.SHIFTS_MANAGE)
@blueprint.arguments(schemas.ShiftBatchUpdateSchema)
@blueprint.response(204)
def update_shifts(values: JsonObject, event_id: UUID) -> None:
    """Change those of the shifts that are not finished: edit a line, or open it for claiming."""
    shift_ids = values.pop("shift_ids")
    shift_changes.update_line(event_id, shift_ids, values, actor=get_acting_user(), now=get_now())
    db.session.commit()


@blueprint.post("/events/<uuid:event_id>/shifts/cancel", tags=WRITE_TAGS)
@require_permission(Permission.SHIFTS_MANAGE)
@blueprint.arguments(schemas.ShiftBatchSchema)
@blueprint.response(204)
def cancel_shifts(values: JsonObject, event_id: UUID) -> None:
    """Cancel those of the shifts that are not finished."""
    shift_changes.cancel_line(event_id, values["shift_ids"], actor=get_acting_user(), now=get_now())
    db.session.commit()


@blueprint.post("/events/<uuid:event_id>/assignments", tags=WRITE_TAGS)
@require_permission(Permission.SHIFTS_MANAGE)
@blueprint.arguments(schemas.AssignmentBatchSchema)
@blueprint.response(204)
def fill_shifts(values: JsonObject, event_id: UUID) -> None:
    """Assign open shifts: all of them, or none."""
    user_id_by_shift_id = {item["shift_id"]: item["user_id"] for item in values["assignments"]}
    filling.fill_shifts(event_id, user_id_by_shift_id, actor=get_acting_user(), now=get_now())
    db.session.commit()


@blueprint.get("/shifts/<uuid:shift_id>/candidates")
@require_permission(Permission.SHIFTS_MANAGE)
@blueprint.arguments(schemas.CandidateQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.CandidateSchema))
def list_candidates(arguments: JsonObject, shift_id: UUID) -> Response:
    """List everyone who works shifts: eligible people first, and the others with their reason."""
    sections = candidates.select_picker_sections(shift_id, user=get_acting_user(), search=arguments["q"])
    return paginate_sections(sections, arguments).to_response()


@blueprint.get("/events/<uuid:event_id>/proposals")
@require_permission(Permission.SHIFTS_MANAGE)
@blueprint.response(200, schemas.ProposalListSchema)
def list_proposals(event_id: UUID) -> Response:
    """Propose the eligible people with the fewest hours for the event's open shifts."""
    return jsonify(candidates.propose_event_assignments(event_id, user=get_acting_user(), now=get_now()))


@blueprint.get("/events/<uuid:event_id>/readiness")
@require_permission(Permission.SHIFTS_MANAGE)
@blueprint.response(200, build_page_schema(schemas.ReadinessItemSchema))
def list_readiness_gaps(event_id: UUID) -> Response:
    """List every shift of the event that is not ready, in one page."""
    return Page(readiness.list_readiness_gaps(event_id, user=get_acting_user())).to_response()


@blueprint.post("/events/<uuid:event_id>/confirmation-reminders")
@require_permission(Permission.SHIFTS_MANAGE)
@blueprint.response(200, schemas.ReminderResultSchema)
def remind_unconfirmed_workers(event_id: UUID) -> JsonObject:
    reminded_count = readiness.remind_unconfirmed_workers(event_id, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return {"reminded_count": reminded_count}
