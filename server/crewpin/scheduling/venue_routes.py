from uuid import UUID

from flask import Response

from crewpin.core.access import require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.scheduling import venues
from crewpin.scheduling.models import Venue
from crewpin.scheduling.venue_schemas import VenueCreateSchema, VenueListQuerySchema, VenueSchema, VenueUpdateSchema

blueprint = ApiBlueprint("Venues", __name__)


@blueprint.get("/venues")
@require_permission(Permission.EVENTS_MANAGE, Permission.SHIFTS_MANAGE)
@blueprint.arguments(VenueListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(VenueSchema))
def list_venues(arguments: JsonObject) -> Response:
    return paginate(venues.select_venues(arguments["q"]), arguments).to_response()


@blueprint.get("/venues/<uuid:venue_id>")
@require_permission(Permission.EVENTS_MANAGE, Permission.SHIFTS_MANAGE)
@blueprint.response(200, VenueSchema)
def get_venue(venue_id: UUID) -> Venue:
    return venues.get_venue(venue_id)


@blueprint.post("/venues")
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.arguments(VenueCreateSchema)
@blueprint.response(201, VenueSchema)
def create_venue(values: JsonObject) -> Venue:
    venue = venues.create_venue(values)
    db.session.commit()
    return venue


@blueprint.patch("/venues/<uuid:venue_id>")
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.arguments(VenueUpdateSchema)
@blueprint.response(200, VenueSchema)
def update_venue(values: JsonObject, venue_id: UUID) -> Venue:
    venue = venues.update_venue(venue_id, values, now=get_now())
    db.session.commit()
    return venue


@blueprint.delete("/venues/<uuid:venue_id>")
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.response(204)
def delete_venue(venue_id: UUID) -> None:
    venues.delete_venue(venue_id)
    db.session.commit()
