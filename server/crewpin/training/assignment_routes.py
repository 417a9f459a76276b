from http import HTTPStatus
from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.core.responses import commit_and_respond
from crewpin.training import assignments, listing, modules, request_schemas, schemas

blueprint = ApiBlueprint("TrainingAssignments", __name__, tag="Training")


@blueprint.get("/training-assignments")
@require_permission(Permission.TRAINING_VIEW, Permission.TRAINING_MANAGE)
@blueprint.arguments(request_schemas.TrainingAssignmentListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.TrainingAssignmentSchema))
def list_training_assignments(arguments: JsonObject) -> Response:
    """List the caller's assignments or, with training.manage, everyone's."""
    return paginate(listing.select_assignments(get_acting_user(), arguments, now=get_now()), arguments).to_response()


@blueprint.get("/training-assignments/summary")
@require_permission(Permission.TRAINING_VIEW)
@blueprint.response(200, schemas.TrainingProgressSchema)
def get_training_summary() -> Response:
    return jsonify(listing.summarize_own_training(get_acting_user().id, now=get_now()))


@blueprint.get("/training-assignments/<uuid:assignment_id>")
@require_permission(Permission.TRAINING_VIEW, Permission.TRAINING_MANAGE)
@blueprint.response(200, schemas.TrainingAssignmentDetailSchema)
def get_training_assignment(assignment_id: UUID) -> Response:
    return jsonify(listing.load_assignment_detail(assignment_id, viewer=get_acting_user(), now=get_now()))


@blueprint.post("/training-assignments")
@require_permission(Permission.TRAINING_MANAGE)
@blueprint.arguments(request_schemas.TrainingAssignmentCreateSchema)
@blueprint.response(201, schemas.TrainingAssignmentDetailSchema)
def create_training_assignment(values: JsonObject) -> Response:
    module = modules.find_or_create_module(title=values["module_title"], content_url=values["content_url"])
    assignment_id = assignments.assign_module_to_user(
        module, user_id=values["user_id"], due_date=values["due_date"], now=get_now()
    )
    return _commit_and_respond(assignment_id, status=HTTPStatus.CREATED)


@blueprint.patch("/training-assignments/<uuid:assignment_id>")
@require_permission(Permission.TRAINING_MANAGE)
@blueprint.arguments(request_schemas.TrainingDueDateSchema)
@blueprint.response(200, schemas.TrainingAssignmentDetailSchema)
def update_training_assignment(values: JsonObject, assignment_id: UUID) -> Response:
    assignments.change_due_date(assignment_id, due_date=values["due_date"])
    return _commit_and_respond(assignment_id)


@blueprint.delete("/training-assignments/<uuid:assignment_id>")
@require_permission(Permission.TRAINING_MANAGE)
@blueprint.response(204)
def delete_training_assignment(assignment_id: UUID) -> None:
    assignments.delete_assignment(assignment_id)
    db.session.commit()


@blueprint.post("/training-assignments/<uuid:assignment_id>/complete")
@require_permission(Permission.TRAINING_VIEW)
@blueprint.arguments(request_schemas.TrainingAttemptSchema)
@blueprint.response(200, schemas.TrainingAssignmentDetailSchema)
def complete_training_assignment(values: JsonObject, assignment_id: UUID) -> Response:
    """Score the answers. Below the pass mark the status stays assigned, and lastScore has the result."""
    assignments.record_attempt(assignment_id, user=get_acting_user(), now=get_now(), **values)
    return _commit_and_respond(assignment_id)


def _commit_and_respond(assignment_id: UUID, *, status: HTTPStatus = HTTPStatus.OK) -> Response:
    assignment = listing.load_assignment_detail(assignment_id, viewer=get_acting_user(), now=get_now())
    return commit_and_respond(assignment, status=status)
