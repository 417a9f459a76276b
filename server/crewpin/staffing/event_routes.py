from functools import partial
from http import HTTPStatus
from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.scheduling.scope import get_event_in_scope
from crewpin.staffing import event_queries, events
from crewpin.staffing import event_schemas as schemas
from crewpin.staffing.event_managers import list_possible_managers
from crewpin.staffing.planning_routes import WRITE_TAGS

blueprint = ApiBlueprint("Events", __name__)


@blueprint.get("/events")
@require_permission(Permission.EVENTS_VIEW)
@blueprint.arguments(schemas.EventListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.EventSchema))
def list_events(arguments: JsonObject) -> Response:
    """List the events in the caller's scope by start. Past ones come newest first."""
    now = get_now()
    query = event_queries.select_events(get_acting_user(), arguments, now=now)
    return paginate(query, arguments, serialize=partial(event_queries.serialize_events, now=now)).to_response()


@blueprint.get("/events/<uuid:event_id>")
@require_permission(Permission.EVENTS_VIEW)
@blueprint.response(200, schemas.EventDetailSchema)
def get_event(event_id: UUID) -> Response:
    get_event_in_scope(event_id, user=get_acting_user())
    return _build_event_response(event_id)


@blueprint.get("/event-options", tags=["Events", "Organizations", "Users"])
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.response(200, schemas.EventOptionsSchema)
def get_event_options() -> Response:
    """List the clients and managers that the event form offers."""
    return jsonify(organizations=event_queries.list_possible_organizations(), managers=list_possible_managers())


@blueprint.post("/events", tags=WRITE_TAGS)
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.arguments(schemas.EventCreateSchema)
@blueprint.response(201, schemas.EventDetailSchema)
def create_event(values: JsonObject) -> tuple[Response, int]:
    event = events.create_event(values, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return _build_event_response(event.id), HTTPStatus.CREATED


@blueprint.patch("/events/<uuid:event_id>", tags=WRITE_TAGS)
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.arguments(schemas.EventUpdateSchema)
@blueprint.response(200, schemas.EventDetailSchema)
def update_event(values: JsonObject, event_id: UUID) -> Response:
    events.update_event(event_id, values, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return _build_event_response(event_id)


@blueprint.post("/events/<uuid:event_id>/cancel", tags=WRITE_TAGS)
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.response(200, schemas.EventDetailSchema)
def cancel_event(event_id: UUID) -> Response:
    events.cancel_event(event_id, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return _build_event_response(event_id)


@blueprint.post("/events/<uuid:event_id>/duplicate", tags=WRITE_TAGS)
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.arguments(schemas.EventDuplicateSchema)
@blueprint.response(201, schemas.EventDetailSchema)
def duplicate_event(values: JsonObject, event_id: UUID) -> tuple[Response, int]:
    event = events.duplicate_event(event_id, new_date=values["date"], actor=get_acting_user(), now=get_now())
    db.session.commit()
    return _build_event_response(event.id), HTTPStatus.CREATED


def _build_event_response(event_id: UUID) -> Response:
    return jsonify(event_queries.load_event_detail(event_id, viewer=get_acting_user(), now=get_now()))
