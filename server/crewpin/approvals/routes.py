from functools import partial

from flask import Response, jsonify

from crewpin.approvals import queue, schemas
from crewpin.attendance.review import dismiss_unapplied_work
from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.timesheets import approval
from crewpin.timesheets.listing import serialize_timesheets

blueprint = ApiBlueprint("Approvals", __name__, tag="Timesheets")


@blueprint.get("/timesheet-queue")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(schemas.QueueQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.QueuedTimesheetSchema))
def list_timesheet_queue(arguments: JsonObject) -> Response:
    reviewer = get_acting_user()
    query = queue.select_queue_keys(reviewer, event_id=arguments.get("event_id"))
    return paginate(query, arguments, serialize=partial(serialize_timesheets, viewer=reviewer)).to_response()


@blueprint.get("/timesheet-queue/missing")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(schemas.QueueQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.MissingTimesheetSchema))
def list_missing_timesheets(arguments: JsonObject) -> Response:
    """List the ended shifts that have no submitted timesheet and are not no-shows, and unapplied work."""
    query = queue.select_missing_timesheets(get_acting_user(), event_id=arguments.get("event_id"), now=get_now())
    return paginate(query, arguments).to_response()


@blueprint.get("/timesheet-queue/summary")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(schemas.EventFilterSchema, location="query")
@blueprint.response(200, schemas.TimesheetQueueSummarySchema)
def get_timesheet_queue_summary(arguments: JsonObject) -> Response:
    return jsonify(queue.summarize_queue(get_acting_user(), event_id=arguments.get("event_id"), now=get_now()))


@blueprint.post("/timesheet-queue/approve")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(schemas.BulkApprovalSchema)
@blueprint.response(200, schemas.BulkApprovalResultSchema)
def approve_timesheets_as_scheduled(values: JsonObject) -> JsonObject:
    """Approve several timesheets. Those that need a check, have changed or are out of scope are skipped."""
    versions_by_id = {reference["id"]: reference["version"] for reference in values["timesheets"]}
    approved_count = approval.approve_as_scheduled(versions_by_id, reviewer=get_acting_user(), now=get_now())
    db.session.commit()
    return {"approved_count": approved_count, "skipped_count": len(versions_by_id) - approved_count}


@blueprint.post("/timesheet-queue/dismiss")
@require_permission(Permission.TIMESHEETS_APPROVE)
@blueprint.arguments(schemas.DismissalSchema)
@blueprint.response(204)
def dismiss_missing_timesheet(values: JsonObject) -> None:
    """Reject the clock events that a worker queued for a shift that was cancelled or reassigned."""
    dismiss_unapplied_work(reviewer=get_acting_user(), now=get_now(), **values)
    db.session.commit()
