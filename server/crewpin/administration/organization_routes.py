from uuid import UUID

from flask import Response, jsonify

from crewpin.administration import organizations
from crewpin.administration.schemas import OrganizationListQuerySchema, OrganizationRequestSchema, OrganizationSchema
from crewpin.core.access import require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import build_page_schema, paginate
from crewpin.core.permissions import Permission

blueprint = ApiBlueprint("Organizations", __name__)


@blueprint.get("/organizations")
@require_permission(Permission.USERS_MANAGE, Permission.EVENTS_MANAGE, Permission.PAYROLL_RUN)
@blueprint.arguments(OrganizationListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(OrganizationSchema))
def list_organizations(arguments: JsonObject) -> Response:
    query = organizations.select_organizations(search=arguments.get("q", ""), organization_type=arguments.get("type"))
    return paginate(query, arguments).to_response()


@blueprint.post("/organizations")
@require_permission(Permission.USERS_MANAGE, Permission.EVENTS_MANAGE)
@blueprint.arguments(OrganizationRequestSchema)
@blueprint.response(201, OrganizationSchema)
def create_organization(body: JsonObject) -> tuple[Response, int]:
    organization = organizations.create_client(body["name"])
    db.session.commit()
    return jsonify(organizations.load_organization_details(organization.id)), 201


@blueprint.get("/organizations/<uuid:org_id>")
@require_permission(Permission.USERS_MANAGE, Permission.EVENTS_MANAGE)
@blueprint.response(200, OrganizationSchema)
def get_organization(org_id: UUID) -> Response:
    return jsonify(organizations.load_organization_details(org_id))


@blueprint.patch("/organizations/<uuid:org_id>")
@require_permission(Permission.USERS_MANAGE, Permission.EVENTS_MANAGE)
@blueprint.arguments(OrganizationRequestSchema)
@blueprint.response(200, OrganizationSchema)
def update_organization(body: JsonObject, org_id: UUID) -> Response:
    organizations.rename_client(org_id, body["name"])
    db.session.commit()
    return jsonify(organizations.load_organization_details(org_id))
