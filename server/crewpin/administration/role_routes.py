from uuid import UUID

from flask import Response, jsonify

from crewpin.administration import roles
from crewpin.administration.schemas import RoleCreateSchema, RoleSchema, RoleUpdateSchema
from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import PageQuerySchema, build_page_schema, paginate
from crewpin.core.permissions import Permission

blueprint = ApiBlueprint("Roles", __name__)


@blueprint.get("/roles")
@require_permission(Permission.ROLES_MANAGE, Permission.USERS_MANAGE, Permission.TRAINING_MANAGE)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(RoleSchema))
def list_roles(arguments: JsonObject) -> Response:
    return paginate(roles.select_roles(get_acting_user()), arguments).to_response()


@blueprint.post("/roles")
@require_permission(Permission.ROLES_MANAGE)
@blueprint.arguments(RoleCreateSchema)
@blueprint.response(201, RoleSchema)
def create_role(body: JsonObject) -> tuple[Response, int]:
    role = roles.create_role(body, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return jsonify(roles.load_role_details(role.id, actor=get_acting_user())), 201


@blueprint.get("/roles/<uuid:role_id>")
@require_permission(Permission.ROLES_MANAGE, Permission.USERS_MANAGE)
@blueprint.response(200, RoleSchema)
def get_role(role_id: UUID) -> Response:
    return jsonify(roles.load_role_details(role_id, actor=get_acting_user()))


@blueprint.patch("/roles/<uuid:role_id>")
@require_permission(Permission.ROLES_MANAGE)
@blueprint.arguments(RoleUpdateSchema)
@blueprint.response(200, RoleSchema)
def update_role(body: JsonObject, role_id: UUID) -> Response:
    """Applies at each member's next request."""
    roles.update_role(role_id, body, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return jsonify(roles.load_role_details(role_id, actor=get_acting_user()))


@blueprint.delete("/roles/<uuid:role_id>")
@require_permission(Permission.ROLES_MANAGE)
@blueprint.response(204)
def delete_role(role_id: UUID) -> None:
    roles.delete_role(role_id, actor=get_acting_user(), now=get_now())
    db.session.commit()
