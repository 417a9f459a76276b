from http import HTTPStatus
from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import PageQuerySchema, build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.core.responses import commit_and_respond
from crewpin.training import assignments, modules, request_schemas, schemas

blueprint = ApiBlueprint("TrainingModules", __name__, tag="Training")


@blueprint.get("/training-modules")
@require_permission(Permission.TRAINING_MANAGE, Permission.EVENTS_MANAGE)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.TrainingModuleSchema))
def list_training_modules(arguments: JsonObject) -> Response:
    return paginate(modules.select_modules(get_now()), arguments).to_response()


@blueprint.get("/training-modules/<uuid:module_id>")
@require_permission(Permission.TRAINING_MANAGE)
@blueprint.response(200, schemas.TrainingModuleDetailSchema)
def get_training_module(module_id: UUID) -> Response:
    return jsonify(modules.load_module_detail(module_id, now=get_now()))


@blueprint.post("/training-modules")
@require_permission(Permission.TRAINING_MANAGE)
@blueprint.arguments(request_schemas.TrainingModuleCreateSchema)
@blueprint.response(201, schemas.TrainingModuleDetailSchema)
def create_training_module(values: JsonObject) -> Response:
    return _commit_and_respond(modules.create_module(values).id, status=HTTPStatus.CREATED)


@blueprint.patch("/training-modules/<uuid:module_id>")
@require_permission(Permission.TRAINING_MANAGE)
@blueprint.arguments(request_schemas.TrainingModuleUpdateSchema)
@blueprint.response(200, schemas.TrainingModuleDetailSchema)
def update_training_module(values: JsonObject, module_id: UUID) -> Response:
    modules.update_module(module_id, values)
    return _commit_and_respond(module_id)


@blueprint.delete("/training-modules/<uuid:module_id>")
@require_permission(Permission.TRAINING_MANAGE)
@blueprint.response(204)
def delete_training_module(module_id: UUID) -> None:
    modules.delete_module(module_id)
    db.session.commit()


@blueprint.get("/training-modules/<uuid:module_id>/candidates")
@require_permission(Permission.TRAINING_MANAGE)
@blueprint.arguments(request_schemas.TrainingCandidateQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.TrainingCandidateSchema))
def list_training_candidates(arguments: JsonObject, module_id: UUID) -> Response:
    """The people who can be given the module. q searches their names."""
    query = assignments.select_candidates(modules.get_module(module_id).id, search=arguments["q"])
    return paginate(query, arguments).to_response()


@blueprint.post("/training-modules/<uuid:module_id>/assign")
@require_permission(Permission.TRAINING_MANAGE)
@blueprint.arguments(request_schemas.ModuleAssignmentSchema)
@blueprint.response(200, schemas.ModuleAssignmentResultSchema)
def assign_training_module(values: JsonObject, module_id: UUID) -> JsonObject:
    """Assign to people, and to everyone who can work the positions. Those who already have it are skipped."""
    assignment_ids = assignments.assign_module(modules.get_module(module_id, lock=True), now=get_now(), **values)
    db.session.commit()
    return {"created_count": len(assignment_ids)}


def _commit_and_respond(module_id: UUID, *, status: HTTPStatus = HTTPStatus.OK) -> Response:
    module = modules.load_module_detail(module_id, now=get_now())
    return commit_and_respond(module, status=status)
