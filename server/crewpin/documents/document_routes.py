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
from crewpin.documents import documents, items, schemas

blueprint = ApiBlueprint("Documents", __name__)


@blueprint.get("/documents")
@require_permission(Permission.DOCUMENTS_UPLOAD, Permission.DOCUMENTS_REVIEW)
@blueprint.arguments(schemas.DocumentListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.DocumentSchema))
def list_documents(arguments: JsonObject) -> Response:
    """List the caller's documents or, for a reviewer, everyone's, newest first."""
    page = paginate(documents.select_documents(get_acting_user(), user_id=arguments.get("user_id")), arguments)
    items.add_expiry_status(page.items, now=get_now())
    return page.to_response()


@blueprint.get("/documents/<uuid:document_id>")
@require_permission(Permission.DOCUMENTS_UPLOAD, Permission.DOCUMENTS_REVIEW)
@blueprint.response(200, schemas.DocumentSchema)
def get_document(document_id: UUID) -> Response:
    return jsonify(documents.load_document(document_id, viewer=get_acting_user(), now=get_now()))


@blueprint.post("/documents")
@require_permission(Permission.DOCUMENTS_UPLOAD)
@blueprint.arguments(schemas.DocumentCreateSchema)
@blueprint.response(201, schemas.DocumentSchema)
def create_document(values: JsonObject) -> Response:
    document_id = documents.create_document(values, user=get_acting_user(), now=get_now())
    return _commit_and_respond(document_id, status=HTTPStatus.CREATED)


@blueprint.patch("/documents/<uuid:document_id>")
@require_permission(Permission.DOCUMENTS_UPLOAD)
@blueprint.arguments(schemas.DocumentUpdateSchema)
@blueprint.response(200, schemas.DocumentSchema)
def update_document(values: JsonObject, document_id: UUID) -> Response:
    documents.update_document(document_id, values, user=get_acting_user(), now=get_now())
    return _commit_and_respond(document_id)


@blueprint.delete("/documents/<uuid:document_id>")
@require_permission(Permission.DOCUMENTS_UPLOAD)
@blueprint.response(204)
def delete_document(document_id: UUID) -> None:
    documents.delete_document(document_id, user=get_acting_user())
    db.session.commit()


def _commit_and_respond(document_id: UUID, *, status: HTTPStatus = HTTPStatus.OK) -> Response:
    document = documents.load_document(document_id, viewer=get_acting_user(), now=get_now())
    return commit_and_respond(document, status=status)
