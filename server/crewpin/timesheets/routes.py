from functools import partial
from http import HTTPStatus
from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.core.responses import commit_and_respond
from crewpin.timesheets import approval, editing, listing, request_schemas, review, schemas
from crewpin.timesheets.editing import TimesheetEdit

blueprint = ApiBlueprint("Timesheets", __name__)

READ_PERMISSIONS = (Permission.TIMESHEETS_SUBMIT, Permission.TIMESHEETS_APPROVE, Permission.PAYROLL_RUN)


@blueprint.get("/timesheets")
@require_permission(*READ_PERMISSIONS)
@blueprint.arguments(request_schemas.TimesheetListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.TimesheetSchema))
def list_timesheets(arguments: JsonObject) -> Response:
    """List the caller's own timesheets and those that they may review, newest first."""
    viewer = get_acting_user()
    query = listing.select_timesheet_keys(viewer, arguments)
    return paginate(query, arguments, serialize=partial(listing.serialize_timesheets, viewer=viewer)).to_response()


@blueprint.get("/timesheets/summary")
@require_permission(Permission.TIMESHEETS_SUBMIT)
@blueprint.response(200, schemas.TimesheetSummarySchema)
def get_timesheet_summary() -> Response:
    return jsonify(listing.summarize_own_timesheets(get_acting_user().id))


@blueprint.get("/timesheets/<uuid:timesheet_id>")
@require_permission(*READ_PERMISSIONS)
@blueprint.response(200, schemas.TimesheetDetailSchema)
def get_timesheet(timesheet_id: UUID) -> Response:
    return jsonify(listing.load_timesheet_detail(timesheet_id, viewer=get_acting_user()))


@blueprint.patch("/timesheets/<uuid:timesheet_id>")
@require_permission(Permission.TIMESHEETS_SUBMIT)
@blueprint.arguments(request_schemas.TimesheetUpdateSchema)
@blueprint.response(200, schemas.TimesheetDetailSchema)
def update_timesheet(values: JsonObject, timesheet_id: UUID) -> Response:
    editing.edit_timesheet(timesheet_id, TimesheetEdit(**values), user=get_acting_user(), now=get_now())
    return _commit_and_respond(timesheet_id)


@blueprint.post("/timesheets/<uuid:timesheet_id>/submit")
@require_permission(Permission.TIMESHEETS_SUBMIT, Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(request_schemas.TimesheetVersionSchema)
@blueprint.response(200, schemas.TimesheetDetailSchema)
def submit_timesheet(values: JsonObject, timesheet_id: UUID) -> Response:
    editing.submit_timesheet(timesheet_id, user=get_acting_user(), now=get_now(), **values)
    return _commit_and_respond(timesheet_id)


@blueprint.post("/timesheets")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(request_schemas.TimesheetCreateSchema)
@blueprint.response(201, schemas.TimesheetDetailSchema)
def create_timesheet(values: JsonObject) -> Response:
    timesheet_id = review.add_timesheet(reviewer=get_acting_user(), now=get_now(), **values)
    return _commit_and_respond(timesheet_id, status=HTTPStatus.CREATED)


@blueprint.post("/timesheets/<uuid:timesheet_id>/approve")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(request_schemas.TimesheetVersionSchema)
@blueprint.response(200, schemas.TimesheetDetailSchema)
def approve_timesheet(values: JsonObject, timesheet_id: UUID) -> Response:
    approval.approve_timesheet(timesheet_id, reviewer=get_acting_user(), now=get_now(), **values)
    return _commit_and_respond(timesheet_id)


@blueprint.post("/timesheets/<uuid:timesheet_id>/reject")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(request_schemas.TimesheetRejectionSchema)
@blueprint.response(200, schemas.TimesheetDetailSchema)
def reject_timesheet(values: JsonObject, timesheet_id: UUID) -> Response:
    review.reject_timesheet(timesheet_id, reviewer=get_acting_user(), now=get_now(), **values)
    return _commit_and_respond(timesheet_id)


@blueprint.post("/timesheets/<uuid:timesheet_id>/adjust")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(request_schemas.TimesheetAdjustSchema)
@blueprint.response(200, schemas.TimesheetDetailSchema)
def adjust_timesheet(values: JsonObject, timesheet_id: UUID) -> Response:
    """Change the times of a timesheet that is not approved, and submit it."""
    review.adjust_timesheet(timesheet_id, TimesheetEdit(**values), reviewer=get_acting_user(), now=get_now())
    return _commit_and_respond(timesheet_id)


@blueprint.post("/timesheets/<uuid:timesheet_id>/pay-adjustments")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(request_schemas.PayAdjustmentCreateSchema)
@blueprint.response(201, schemas.TimesheetDetailSchema)
def create_pay_adjustment(values: JsonObject, timesheet_id: UUID) -> Response:
    """Correct an approved timesheet with signed hours, which the next pay run takes as a separate line."""
    approval.add_pay_adjustment(timesheet_id, reviewer=get_acting_user(), now=get_now(), **values)
    return _commit_and_respond(timesheet_id, status=HTTPStatus.CREATED)


def _commit_and_respond(timesheet_id: UUID, *, status: HTTPStatus = HTTPStatus.OK) -> Response:
    timesheet = listing.load_timesheet_detail(timesheet_id, viewer=get_acting_user())
    return commit_and_respond(timesheet, status=status)
