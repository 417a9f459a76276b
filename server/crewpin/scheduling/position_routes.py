from http import HTTPStatus
from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import PageQuerySchema, build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.scheduling import position_schemas as schemas
from crewpin.scheduling import positions

blueprint = ApiBlueprint("Positions", __name__)

require_position_access = require_permission(
    Permission.EVENTS_MANAGE, Permission.SHIFTS_MANAGE, Permission.TRAINING_MANAGE
)


@blueprint.get("/positions")
@require_position_access
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.PositionSchema))
def list_positions(arguments: JsonObject) -> Response:
    return paginate(positions.SELECT_POSITIONS, arguments).to_response()


@blueprint.get("/positions/<uuid:position_id>")
@require_position_access
@blueprint.response(200, schemas.PositionSchema)
def get_position(position_id: UUID) -> Response:
    return jsonify(positions.load_position(position_id))


@blueprint.post("/positions")
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.arguments(schemas.PositionCreateSchema)
@blueprint.response(201, schemas.PositionSchema)
def create_position(values: JsonObject) -> tuple[Response, int]:
    position = positions.create_position(values, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return jsonify(positions.load_position(position.id)), HTTPStatus.CREATED


@blueprint.patch("/positions/<uuid:position_id>")
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.arguments(schemas.PositionUpdateSchema)
@blueprint.response(200, schemas.PositionSchema)
def update_position(values: JsonObject, position_id: UUID) -> Response:
    positions.update_position(position_id, values, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return jsonify(positions.load_position(position_id))


@blueprint.delete("/positions/<uuid:position_id>")
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.response(204)
def delete_position(position_id: UUID) -> None:
    positions.delete_position(position_id, now=get_now())
    db.session.commit()


@blueprint.get("/positions/<uuid:position_id>/workers")
@require_position_access
@blueprint.arguments(schemas.PositionWorkerQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.PositionWorkerSchema))
def list_position_workers(arguments: JsonObject, position_id: UUID) -> Response:
    """List everyone who works shifts, and whether they are a member of the position."""
    query = positions.select_position_workers(
        position_id, search=arguments["q"], is_members_only=arguments["members_only"]
    )
    return paginate(query, arguments).to_response()


@blueprint.put("/positions/<uuid:position_id>/members/<uuid:user_id>")
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.response(204)
def add_position_member(position_id: UUID, user_id: UUID) -> None:
    positions.add_position_member(position_id, user_id)
    db.session.commit()


@blueprint.delete("/positions/<uuid:position_id>/members/<uuid:user_id>")
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.response(204)
def remove_position_member(position_id: UUID, user_id: UUID) -> None:
    positions.remove_position_member(position_id, user_id)
    db.session.commit()
