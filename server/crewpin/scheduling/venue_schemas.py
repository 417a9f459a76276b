from marshmallow import fields, validate

from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Line, Schema, Text, TimeZoneName
from crewpin.scheduling.fields import Latitude, Longitude

MIN_RADIUS_M = 10
MAX_RADIUS_M = 10_000


class VenueSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    address = fields.String(required=True)
    entry_instructions = fields.String(required=True)
    lat = fields.Float(required=True)
    lng = fields.Float(required=True)
    radius_m = fields.Integer(required=True)
    weak_gps = fields.Boolean(required=True)
    time_zone = fields.String(required=True)


class VenueListQuerySchema(PageQuerySchema):
    q = Line(max_length=100, min_length=0, load_default="")


class VenueUpdateSchema(Schema):
    name = Line(max_length=120)
    address = Line(max_length=300, min_length=0)
    entry_instructions = Text(max_length=1000, min_length=0)
    lat = Latitude()
    lng = Longitude()
    radius_m = fields.Integer(
        strict=True, validate=validate.Range(MIN_RADIUS_M, MAX_RADIUS_M, error="Use a radius from {min} to {max} m.")
    )
    weak_gps = fields.Boolean()
    time_zone = TimeZoneName()


class VenueCreateSchema(VenueUpdateSchema):
    name = Line(max_length=120, required=True)
    lat = Latitude(required=True)
    lng = Longitude(required=True)
    time_zone = TimeZoneName(required=True)
