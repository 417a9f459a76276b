from http import HTTPStatus
from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import PageQuerySchema, build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.core.responses import commit_and_respond
from crewpin.documents import certifications, items, missing, requirements, schemas

blueprint = ApiBlueprint("Certifications", __name__)


@blueprint.get("/certifications")
@require_permission(Permission.DOCUMENTS_UPLOAD, Permission.DOCUMENTS_REVIEW)
@blueprint.arguments(schemas.CertificationListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.CertificationSchema))
def list_certifications(arguments: JsonObject) -> Response:
    """List the caller's certifications or, for a reviewer, everyone's, by expiry date."""
    page = paginate(certifications.select_certifications(get_acting_user(), arguments), arguments)
    items.add_expiry_status(page.items, now=get_now())
    return page.to_response()


@blueprint.get("/certifications/lapsing")
@require_permission(Permission.DOCUMENTS_REVIEW)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.LapsingCertificationSchema))
def list_lapsing_certifications(arguments: JsonObject) -> Response:
    """List the certifications that expire before the end of a booked shift."""
    page = paginate(requirements.select_lapsing_certifications(get_now()), arguments)
    items.add_expiry_status(page.items, now=get_now())
    return page.to_response()


@blueprint.get("/certifications/missing", tags=["Certifications", "Shifts"])
@require_permission(Permission.DOCUMENTS_UPLOAD)
@blueprint.response(200, schemas.MissingCertificationListSchema)
def list_missing_certifications() -> JsonObject:
    """List the certifications that the caller's booked shifts require and that the caller has not uploaded."""
    return {"items": missing.list_missing_certifications(get_acting_user().id, now=get_now())}


@blueprint.get("/certifications/names")
@require_permission(Permission.DOCUMENTS_UPLOAD, Permission.DOCUMENTS_REVIEW, Permission.EVENTS_MANAGE)
@blueprint.response(200, schemas.CertificationNamesSchema)
def list_certification_names() -> JsonObject:
    """List the names that positions require. A certification meets a requirement by having its name."""
    return {"items": requirements.list_required_names()}


@blueprint.get("/certifications/<uuid:certification_id>")
@require_permission(Permission.DOCUMENTS_UPLOAD, Permission.DOCUMENTS_REVIEW)
@blueprint.response(200, schemas.CertificationSchema)
def get_certification(certification_id: UUID) -> Response:
    return jsonify(certifications.load_certification(certification_id, viewer=get_acting_user(), now=get_now()))


@blueprint.post("/certifications")
@require_permission(Permission.DOCUMENTS_UPLOAD)
@blueprint.arguments(schemas.CertificationCreateSchema)
@blueprint.response(201, schemas.CertificationSchema)
def create_certification(values: JsonObject) -> Response:
    certification_id = certifications.create_certification(user=get_acting_user(), now=get_now(), **values)
    return _commit_and_respond(certification_id, status=HTTPStatus.CREATED)


@blueprint.patch("/certifications/<uuid:certification_id>")
@require_permission(Permission.DOCUMENTS_UPLOAD)
@blueprint.arguments(schemas.CertificationUpdateSchema)
@blueprint.response(200, schemas.CertificationSchema)
def update_certification(values: JsonObject, certification_id: UUID) -> Response:
    certifications.update_certification(certification_id, values, user=get_acting_user(), now=get_now())
    return _commit_and_respond(certification_id)


@blueprint.delete("/certifications/<uuid:certification_id>")
@require_permission(Permission.DOCUMENTS_UPLOAD)
@blueprint.response(204)
def delete_certification(certification_id: UUID) -> None:
    certifications.delete_certification(certification_id, user=get_acting_user())
    db.session.commit()


@blueprint.post("/certifications/<uuid:certification_id>/verify")
@require_permission(Permission.DOCUMENTS_REVIEW)
@blueprint.arguments(schemas.CertificationVerificationSchema)
@blueprint.response(200, schemas.CertificationSchema)
def verify_certification(values: JsonObject, certification_id: UUID) -> Response:
    certifications.review_certification(
        certification_id, reject_reason=None, reviewer=get_acting_user(), now=get_now(), **values
    )
    return _commit_and_respond(certification_id)


@blueprint.post("/certifications/<uuid:certification_id>/reject")
@require_permission(Permission.DOCUMENTS_REVIEW)
@blueprint.arguments(schemas.CertificationRejectionSchema)
@blueprint.response(200, schemas.CertificationSchema)
def reject_certification(values: JsonObject, certification_id: UUID) -> Response:
    certifications.review_certification(certification_id, reviewer=get_acting_user(), now=get_now(), **values)
    return _commit_and_respond(certification_id)


def _commit_and_respond(certification_id: UUID, *, status: HTTPStatus = HTTPStatus.OK) -> Response:
    certification = certifications.load_certification(certification_id, viewer=get_acting_user(), now=get_now())
    return commit_and_respond(certification, status=status)
