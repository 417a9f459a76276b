from flask import Response

from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import PageQuerySchema, build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.dashboard import queries, schemas

blueprint = ApiBlueprint("Dashboard", __name__)


@blueprint.get("/dashboard")
@require_permission(Permission.DASHBOARD_VIEW)
@blueprint.response(200, schemas.DashboardSchema)
def get_dashboard() -> JsonObject:
    return queries.load_counts(get_acting_user(), now=get_now())


@blueprint.get("/dashboard/clocked-in")
@require_permission(Permission.DASHBOARD_VIEW)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.ClockedInShiftSchema))
def list_clocked_in_shifts(arguments: JsonObject) -> Response:
    return paginate(queries.select_clocked_in_shifts(get_acting_user()), arguments).to_response()


@blueprint.get("/dashboard/unfilled")
@require_permission(Permission.DASHBOARD_VIEW)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.UnfilledShiftSchema))
def list_unfilled_shifts(arguments: JsonObject) -> Response:
    return paginate(queries.select_unfilled_shifts(get_acting_user(), now=get_now()), arguments).to_response()
