from marshmallow import fields, validate

from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.permissions import Permission
from crewpin.core.schemas import Schema
from crewpin.scheduling import availability
from crewpin.scheduling.fields import CalendarDate

MAX_UNAVAILABLE_DATE_COUNT = 1000

blueprint = ApiBlueprint("Availability", __name__)


class UnavailableDatesSchema(Schema):
    dates = fields.List(
        CalendarDate(),
        required=True,
        validate=validate.Length(max=MAX_UNAVAILABLE_DATE_COUNT, error="Mark at most {max} days."),
    )


@blueprint.get("/unavailable-dates")
@require_permission(Permission.SHIFTS_VIEW)
@blueprint.response(200, UnavailableDatesSchema)
def get_unavailable_dates() -> JsonObject:
    """List the caller's unavailable dates from today on."""
    return {"dates": availability.list_unavailable_dates(get_acting_user().id, now=get_now())}


@blueprint.put("/unavailable-dates")
@require_permission(Permission.SHIFTS_VIEW)
@blueprint.arguments(UnavailableDatesSchema)
@blueprint.response(200, UnavailableDatesSchema)
def replace_unavailable_dates(values: JsonObject) -> JsonObject:
    """Replace the caller's unavailable dates from today on."""
    user_id, now = get_acting_user().id, get_now()
    availability.replace_unavailable_dates(user_id, values["dates"], now=now)
    db.session.commit()
    return {"dates": availability.list_unavailable_dates(user_id, now=now)}
