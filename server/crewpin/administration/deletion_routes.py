from uuid import UUID

from flask import Response, jsonify

from crewpin.administration import deletions
from crewpin.administration.models import DeletionRequest
from crewpin.administration.schemas import DeletionRequestListQuerySchema, DeletionRequestSchema
from crewpin.core.access import get_acting_user, require_permission, require_sign_in
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import build_page_schema, paginate
from crewpin.core.permissions import Permission

blueprint = ApiBlueprint("DeletionRequests", __name__)


@blueprint.post("/deletion-requests")
@require_sign_in
@blueprint.response(201, DeletionRequestSchema)
def create_deletion_request() -> tuple[Response, int]:
    """Asks for the caller's own account to be deleted."""
    deletions.request_deletion(get_acting_user(), now=get_now())
    db.session.commit()
    return jsonify(deletions.load_deletion_request(DeletionRequest.user_id == get_acting_user().id)), 201


@blueprint.get("/deletion-requests/mine")
@require_sign_in
@blueprint.response(200, DeletionRequestSchema)
def get_my_deletion_request() -> Response:
    return jsonify(deletions.load_deletion_request(DeletionRequest.user_id == get_acting_user().id))


@blueprint.delete("/deletion-requests/mine")
@require_sign_in
@blueprint.response(204)
def withdraw_deletion_request() -> None:
    deletions.withdraw_deletion_request(get_acting_user())
    db.session.commit()


@blueprint.get("/deletion-requests")
@require_permission(Permission.USERS_MANAGE)
@blueprint.arguments(DeletionRequestListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(DeletionRequestSchema))
def list_deletion_requests(arguments: JsonObject) -> Response:
    """The earliest due date first."""
    return paginate(deletions.select_deletion_requests(arguments.get("status")), arguments).to_response()


@blueprint.post("/deletion-requests/<uuid:request_id>/complete")
@require_permission(Permission.USERS_MANAGE)
@blueprint.response(200, DeletionRequestSchema)
def complete_deletion_request(request_id: UUID) -> Response:
    """Erases the user's personal data, and keeps their name and payroll records."""
    deletions.complete_deletion(request_id, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return jsonify(deletions.load_deletion_request(DeletionRequest.id == request_id))
