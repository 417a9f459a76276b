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
from crewpin.timesheets import approval, editing, listing, request_schemas, review, review_queue, schemas
from crewpin.timesheets.editing import TimesheetEdit

blueprint = ApiBlueprint("Timesheets", __name__)

READ_PERMISSIONS = (Permission.TIMESHEETS_SUBMIT, Permission.TIMESHEETS_APPROVE, Permission.PAYROLL_RUN)


@blueprint.get("/timesheets")
@require_permission(*READ_PERMISSIONS)
@blueprint.arguments(request_schemas.TimesheetListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.TimesheetSchema))
def list_timesheets(arguments: JsonObject) -> Response:
    """List the caller's own timesheets and those that they may review, newest first."""
    return paginate(listing.select_timesheets(get_acting_user(), arguments), arguments).to_response()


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


@blueprint.get("/timesheet-queue")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(request_schemas.QueueQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.QueuedTimesheetSchema))
def list_timesheet_queue(arguments: JsonObject) -> Response:
    query = review_queue.select_queue(get_acting_user(), event_id=arguments.get("event_id"))
    return paginate(query, arguments).to_response()


@blueprint.get("/timesheet-queue/missing")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(request_schemas.QueueQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.MissingTimesheetSchema))
def list_missing_timesheets(arguments: JsonObject) -> Response:
    """List the ended shifts that have no submitted timesheet and are not no-shows."""
    query = review_queue.select_missing_timesheets(get_acting_user(), event_id=arguments.get("event_id"), now=get_now())
    return paginate(query, arguments).to_response()


@blueprint.get("/timesheet-queue/summary")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(request_schemas.EventFilterSchema, location="query")
@blueprint.response(200, schemas.TimesheetQueueSummarySchema)
def get_timesheet_queue_summary(arguments: JsonObject) -> Response:
    return jsonify(review_queue.summarize_queue(get_acting_user(), event_id=arguments.get("event_id"), now=get_now()))


@blueprint.post("/timesheet-queue/approve")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(request_schemas.BulkApprovalSchema)
@blueprint.response(200, schemas.BulkApprovalResultSchema)
def approve_timesheets_as_scheduled(values: JsonObject) -> JsonObject:
    """Approve several timesheets. Those that need a check, have changed or are out of scope are skipped."""
    versions_by_id = {reference["id"]: reference["version"] for reference in values["timesheets"]}
    approved_count = approval.approve_as_scheduled(versions_by_id, reviewer=get_acting_user(), now=get_now())
    db.session.commit()
    return {"approved_count": approved_count, "skipped_count": len(versions_by_id) - approved_count}


def _commit_and_respond(timesheet_id: UUID, *, status: HTTPStatus = HTTPStatus.OK) -> Response:
    timesheet = listing.load_timesheet_detail(timesheet_id, viewer=get_acting_user())
    return commit_and_respond(timesheet, status=status)
