from http import HTTPStatus
from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.core.responses import commit_and_respond
from crewpin.incidents import queries, schemas, service

blueprint = ApiBlueprint("Incidents", __name__)


@blueprint.get("/incidents")
@require_permission(Permission.INCIDENTS_REPORT)
@blueprint.arguments(schemas.IncidentListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.IncidentSchema))
def list_incidents(arguments: JsonObject) -> Response:
    return paginate(queries.select_incidents(get_acting_user(), arguments), arguments).to_response()


@blueprint.get("/incidents/<uuid:incident_id>")
@require_permission(Permission.INCIDENTS_REPORT)
@blueprint.response(200, schemas.IncidentSchema)
def get_incident(incident_id: UUID) -> Response:
    return jsonify(queries.load_incident(incident_id, viewer=get_acting_user()))


@blueprint.post("/incidents")
@require_permission(Permission.INCIDENTS_REPORT)
@blueprint.arguments(schemas.IncidentCreateSchema)
@blueprint.response(201, schemas.IncidentSchema)
def create_incident(values: JsonObject) -> Response:
    report = service.IncidentReport(**values)
    service.report_incident(report, reporter=get_acting_user(), now=get_now())
    return _commit_and_respond(report.id, status=HTTPStatus.CREATED)


@blueprint.post("/incidents/<uuid:incident_id>/resolve")
@require_permission(Permission.INCIDENTS_REPORT)
@blueprint.arguments(schemas.IncidentResolutionSchema)
@blueprint.response(200, schemas.IncidentSchema)
def resolve_incident(values: JsonObject, incident_id: UUID) -> Response:
    service.resolve_incident(incident_id, user=get_acting_user(), now=get_now(), **values)
    return _commit_and_respond(incident_id)


@blueprint.post("/incidents/<uuid:incident_id>/reopen")
@require_permission(Permission.INCIDENTS_REPORT)
@blueprint.response(200, schemas.IncidentSchema)
def reopen_incident(incident_id: UUID) -> Response:
    service.reopen_incident(incident_id, user=get_acting_user())
    return _commit_and_respond(incident_id)


def _commit_and_respond(incident_id: UUID, *, status: HTTPStatus = HTTPStatus.OK) -> Response:
    incident = queries.load_incident(incident_id, viewer=get_acting_user())
    return commit_and_respond(incident, status=status)
