"""The shift routes that staff use."""

from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.scheduling import own_shifts
from crewpin.scheduling.enums import ShiftPeriod
from crewpin.scheduling.shift_queries import PAST_SHIFTS, UPCOMING_SHIFTS, load_shift, serialize_shifts
from crewpin.scheduling.shift_schemas import ShiftSchema
from crewpin.staffing import claims
from crewpin.staffing.worker_schemas import ShiftClaimSchema, ShiftListQuerySchema, ShiftReleaseSchema

blueprint = ApiBlueprint("Shifts", __name__)


@blueprint.get("/shifts")
@require_permission(Permission.SHIFTS_VIEW)
@blueprint.arguments(ShiftListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(ShiftSchema))
def list_shifts(arguments: JsonObject) -> Response:
    """List the caller's upcoming or past shifts, or those that they can claim."""
    user, now = get_acting_user(), get_now()
    if arguments["period"] == ShiftPeriod.OPEN:
        query = claims.select_claimable_shifts(user, is_grouped=arguments["grouped"], now=now)
        return paginate(query, arguments, serialize=serialize_shifts).to_response()
    own_list = PAST_SHIFTS if arguments["period"] == ShiftPeriod.PAST else UPCOMING_SHIFTS
    return own_list.load_page(arguments, user_id=user.id, now=now).to_response()


@blueprint.get("/shifts/<uuid:shift_id>")
@require_permission(Permission.SHIFTS_VIEW, Permission.SHIFTS_MANAGE)
@blueprint.response(200, ShiftSchema)
def get_shift(shift_id: UUID) -> Response:
    return jsonify(claims.get_visible_shift(shift_id, user=get_acting_user(), now=get_now()))


@blueprint.post("/shifts/<uuid:shift_id>/claim")
@require_permission(Permission.SHIFTS_VIEW)
@blueprint.arguments(ShiftClaimSchema, required=False)
@blueprint.response(200, ShiftSchema)
def claim_shift(values: JsonObject, shift_id: UUID) -> Response:
    shift = claims.claim_shift(shift_id, user=get_acting_user(), accepts_any_slot=values["any_slot"], now=get_now())
    db.session.commit()
    return jsonify(load_shift(shift.id))


@blueprint.post("/shifts/<uuid:shift_id>/confirm")
@require_permission(Permission.SHIFTS_VIEW)
@blueprint.response(200, ShiftSchema)
def confirm_shift(shift_id: UUID) -> Response:
    own_shifts.confirm_shift(shift_id, user=get_acting_user(), now=get_now())
    db.session.commit()
    return jsonify(load_shift(shift_id))


@blueprint.post("/shifts/<uuid:shift_id>/release")
@require_permission(Permission.SHIFTS_VIEW)
@blueprint.arguments(ShiftReleaseSchema, required=False)
@blueprint.response(200, ShiftSchema)
def release_shift(values: JsonObject, shift_id: UUID) -> Response:
    own_shifts.release_shift(shift_id, user=get_acting_user(), reason=values["reason"], now=get_now())
    # Read before the commit, after which the shift may belong to someone else.
    shift = load_shift(shift_id)
    db.session.commit()
    return jsonify(shift)


@blueprint.post("/shifts/<uuid:shift_id>/on-the-way")
@require_permission(Permission.SHIFTS_VIEW)
@blueprint.response(200, ShiftSchema)
def mark_on_the_way(shift_id: UUID) -> Response:
    own_shifts.mark_on_the_way(shift_id, user=get_acting_user(), now=get_now())
    db.session.commit()
    return jsonify(load_shift(shift_id))
