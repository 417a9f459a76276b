from flask import Response, jsonify
from sqlalchemy import select

from crewpin.core.access import allow_anonymous, allow_optional_session, find_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.http import get_client_address
from crewpin.core.pagination import PageQuerySchema, build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.core.serialization import serialize_row
from crewpin.diagnostics.models import ErrorReport
from crewpin.diagnostics.schemas import ErrorReportRequestSchema, ErrorReportSchema, HealthSchema
from crewpin.diagnostics.service import select_error_reports, store_error_report

health_blueprint = ApiBlueprint("Health", __name__)
error_reports_blueprint = ApiBlueprint("ErrorReports", __name__)


@health_blueprint.get("/health")
@allow_anonymous
@health_blueprint.response(200, HealthSchema)
def get_health() -> JsonObject:
    """Liveness: the process answers. No database query is made."""
    return {"status": "ok"}


@health_blueprint.get("/ready")
@allow_anonymous
@health_blueprint.response(200, HealthSchema)
def get_readiness() -> JsonObject:
    """Readiness: 503 while the database is unreachable."""
    db.session.execute(select(1))
    return {"status": "ok"}


@error_reports_blueprint.post("/errors")
@allow_optional_session
@error_reports_blueprint.arguments(ErrorReportRequestSchema)
@error_reports_blueprint.response(201, ErrorReportSchema)
def create_error_report(body: JsonObject) -> tuple[Response, int]:
    """The report belongs to the user of the request's token, if any. Overlong text is truncated."""
    report = store_error_report(body, reporter=find_acting_user(), client_address=get_client_address(), now=get_now())
    row = db.session.execute(select_error_reports().where(ErrorReport.id == report.id)).one()
    db.session.commit()
    return jsonify(serialize_row(row)), 201


@error_reports_blueprint.get("/errors")
@require_permission(Permission.SETTINGS_MANAGE)
@error_reports_blueprint.arguments(PageQuerySchema, location="query")
@error_reports_blueprint.response(200, build_page_schema(ErrorReportSchema))
def list_error_reports(arguments: JsonObject) -> Response:
    return paginate(select_error_reports(), arguments).to_response()
