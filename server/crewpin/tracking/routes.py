from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import get_acting_user, require_permission, require_sign_in
from crewpin.core.autocommit import allow_autocommit
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import PageQuerySchema, build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.tracking import history, uploads
from crewpin.tracking.live_map import load_live_map
from crewpin.tracking.schemas import (
    LiveLocationQuerySchema,
    LiveMapSchema,
    ShiftTravelSchema,
    TrackingEndSchema,
    TrackingStatusReportSchema,
    TravelHistoryEntrySchema,
    TravelPointBatchSchema,
    TravelPointUploadSchema,
)

blueprint = ApiBlueprint("TravelPoints", __name__)


@blueprint.post("/travel-points")
@require_permission(Permission.SHIFTS_VIEW)
@allow_autocommit
@blueprint.arguments(TravelPointBatchSchema)
@blueprint.response(200, TravelPointUploadSchema)
def upload_travel_points(body: JsonObject) -> Response:
    """Store a batch for the caller's shift. Points outside the tracking window are discarded; a retry is safe."""
    result = uploads.store_travel_points(body["shift_id"], body["points"], user_id=get_acting_user().id, now=get_now())
    db.session.commit()
    return jsonify(acceptedCount=result.accepted_count, trackingEndsAt=result.tracking_ends_at)


@blueprint.post("/shifts/<uuid:shift_id>/tracking-status")
@require_permission(Permission.SHIFTS_VIEW)
@blueprint.arguments(TrackingStatusReportSchema)
@blueprint.response(200, TrackingEndSchema)
def report_tracking_status(body: JsonObject, shift_id: UUID) -> JsonObject:
    """Say that the phone tracks the caller's shift, cannot track it, or was told to stop."""
    ends_at = uploads.report_tracking_status(shift_id, body["status"], user_id=get_acting_user().id, now=get_now())
    db.session.commit()
    return {"tracking_ends_at": ends_at}


@blueprint.get("/live-locations", tags=["LiveLocations"])
@require_permission(Permission.MAP_VIEW)
@blueprint.arguments(LiveLocationQuerySchema, location="query")
@blueprint.response(200, LiveMapSchema)
def list_live_locations(arguments: JsonObject) -> Response:
    """Everyone within their tracking window. A client's user gets only positions inside the geofence."""
    return jsonify(load_live_map(get_acting_user(), event_id=arguments.get("event_id"), now=get_now()))


@blueprint.get("/travel-history")
@require_sign_in
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(TravelHistoryEntrySchema))
def list_travel_history(arguments: JsonObject) -> Response:
    """The shifts for which the caller's points are stored, newest first."""
    return paginate(history.select_tracked_shifts(get_acting_user().id), arguments).to_response()


@blueprint.get("/shifts/<uuid:shift_id>/travel-points")
@require_sign_in
@blueprint.response(200, ShiftTravelSchema)
def list_travel_points(shift_id: UUID) -> Response:
    """The caller's own points, oldest first. Nobody else can read them."""
    return jsonify(history.load_own_points(shift_id, user_id=get_acting_user().id))
