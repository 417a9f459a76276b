from http import HTTPStatus
from uuid import UUID

from flask import Response, jsonify
from sqlalchemy import select

from crewpin.attendance import no_shows, queries, review, schemas, service
from crewpin.attendance.enums import ClockEventType
from crewpin.attendance.submission import Submission
from crewpin.core.access import allow_face_lockout, get_acting_user, get_session_id, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.errors import ApiError
from crewpin.core.pagination import PageQuerySchema, build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.scheduling.tracking_window import compute_tracking_end
from crewpin.timesheets.models import Timesheet

blueprint = ApiBlueprint("ClockEvents", __name__)


@blueprint.post("/clock-events")
@allow_face_lockout
@require_permission(Permission.SHIFTS_VIEW, Permission.ATTENDANCE_CONFIRM)
@blueprint.arguments(schemas.ClockEventCreateSchema)
@blueprint.response(201, schemas.ClockEventResultSchema)
@blueprint.alt_response(200, schema=schemas.ClockEventResultSchema, description="A repeated id", success=True)
def create_clock_event(values: JsonObject) -> Response:
    outcome = _record_once(Submission(**values))
    response = jsonify(_serialize_outcome(outcome))
    response.status_code = HTTPStatus.OK if outcome.is_repeat else HTTPStatus.CREATED
    db.session.commit()
    return response


def _record_once(submission: Submission) -> service.ClockOutcome:
    """Look for a stored event only after a failure, which saves a query for every new one."""
    actor = get_acting_user()
    try:
        return service.record_clock_event(submission, actor=actor, session_id=get_session_id(), now=get_now())
    except ApiError:
        db.session.rollback()
        stored_outcome = service.find_stored_outcome(submission, actor=actor)
        if stored_outcome is None:
            raise
        return stored_outcome


def _serialize_outcome(outcome: service.ClockOutcome) -> JsonObject:
    event, shift = outcome.event, outcome.shift
    timesheet = None
    if event.type is ClockEventType.OUT:
        query = select(Timesheet).where(Timesheet.shift_id == shift.id, Timesheet.user_id == event.user_id)
        timesheet = db.session.scalar(query)
    return {
        **queries.serialize_for_sender(event),
        "trackingEndsAt": compute_tracking_end(shift) if shift.user_id == event.user_id else None,
        "remainingFaceAttempts": outcome.remaining_face_attempts,
        "timesheetId": timesheet.id if timesheet else None,
        "hours": timesheet.hours if timesheet else None,
    }


@blueprint.get("/clock-events/pending")
@require_permission(Permission.ATTENDANCE_CONFIRM)
@blueprint.arguments(schemas.PendingClockEventQuerySchema, location="query")
@blueprint.response(200, schemas.PendingClockEventPageSchema)
def list_pending_clock_events(arguments: JsonObject) -> Response:
    """List the clock events that wait for confirmation at the caller's events, oldest first."""
    reviewer, event_id = get_acting_user(), arguments.get("event_id")
    page = paginate(queries.select_pending_clock_events(reviewer, event_id=event_id), arguments)
    return page.to_response(totalCount=queries.count_pending_clock_events(reviewer, event_id=event_id))


@blueprint.get("/shifts/<uuid:shift_id>/clock-events")
@require_permission(Permission.SHIFTS_VIEW, Permission.EVENTS_VIEW)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.ClockEventSchema))
def list_shift_clock_events(arguments: JsonObject, shift_id: UUID) -> Response:
    """List every attempt on a shift that the caller may see, rejected ones included."""
    viewer = get_acting_user()
    page = paginate(queries.select_shift_clock_events(shift_id, viewer=viewer), arguments)
    # A former assignee still sees their own attempts.
    if not page.items:
        queries.check_shift_in_scope(shift_id, viewer=viewer)
    return page.to_response()


@blueprint.post("/clock-events/<uuid:clock_event_id>/confirm")
@require_permission(Permission.ATTENDANCE_CONFIRM)
@blueprint.response(200, schemas.ClockEventSchema)
def confirm_clock_event(clock_event_id: UUID) -> Response:
    return _review_one(clock_event_id, rejection_reason=None)


@blueprint.post("/clock-events/<uuid:clock_event_id>/reject")
@require_permission(Permission.ATTENDANCE_CONFIRM)
@blueprint.arguments(schemas.ClockEventRejectionSchema)
@blueprint.response(200, schemas.ClockEventSchema)
def reject_clock_event(values: JsonObject, clock_event_id: UUID) -> Response:
    return _review_one(clock_event_id, rejection_reason=values["reason"])


@blueprint.post("/clock-events/confirm")
@require_permission(Permission.ATTENDANCE_CONFIRM)
@blueprint.arguments(schemas.ClockEventBatchSchema)
@blueprint.response(200, schemas.ClockEventBatchResultSchema)
def confirm_clock_events(values: JsonObject) -> Response:
    """Confirm those of the ids that are still pending and that the caller may review."""
    return _review_batch(values["ids"], rejection_reason=None)


@blueprint.post("/clock-events/reject")
@require_permission(Permission.ATTENDANCE_CONFIRM)
@blueprint.arguments(schemas.ClockEventBatchRejectionSchema)
@blueprint.response(200, schemas.ClockEventBatchResultSchema)
def reject_clock_events(values: JsonObject) -> Response:
    """Reject those of the ids that are still pending and that the caller may review."""
    return _review_batch(values["ids"], rejection_reason=values["reason"])


@blueprint.post("/shifts/<uuid:shift_id>/no-show")
@require_permission(Permission.ATTENDANCE_CONFIRM)
@blueprint.response(204)
def mark_no_show(shift_id: UUID) -> None:
    no_shows.mark_no_show(shift_id, manager=get_acting_user(), now=get_now())
    db.session.commit()


@blueprint.delete("/shifts/<uuid:shift_id>/no-show")
@require_permission(Permission.ATTENDANCE_CONFIRM)
@blueprint.response(204)
def clear_no_show(shift_id: UUID) -> None:
    no_shows.clear_no_show(shift_id, manager=get_acting_user(), now=get_now())
    db.session.commit()


def _review_one(clock_event_id: UUID, *, rejection_reason: str | None) -> Response:
    reviewer = get_acting_user()
    review.review_clock_event(clock_event_id, reviewer=reviewer, rejection_reason=rejection_reason, now=get_now())
    db.session.commit()
    return jsonify(queries.load_clock_events([clock_event_id], viewer=reviewer)[0])


def _review_batch(clock_event_ids: list[UUID], *, rejection_reason: str | None) -> Response:
    reviewed_ids = review.review_clock_events(
        clock_event_ids, reviewer=get_acting_user(), rejection_reason=rejection_reason, now=get_now()
    )
    db.session.commit()
    return jsonify(reviewedIds=reviewed_ids)
