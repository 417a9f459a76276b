from marshmallow import fields

from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Line, Schema
from crewpin.scheduling.fields import RateCents

MAX_POSITION_NAME_LENGTH = 60


class PositionSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    default_rate_cents = fields.Integer(required=True)
    is_open_to_all = fields.Boolean(required=True)
    member_count = fields.Integer(required=True)


class PositionUpdateSchema(Schema):
    name = Line(max_length=MAX_POSITION_NAME_LENGTH)
    default_rate_cents = RateCents()
    is_open_to_all = fields.Boolean(metadata={"description": "When false, only its members can work it."})


class PositionCreateSchema(PositionUpdateSchema):
    name = Line(max_length=MAX_POSITION_NAME_LENGTH, required=True)
    default_rate_cents = RateCents(required=True)


class PositionWorkerQuerySchema(PageQuerySchema):
    q = Line(max_length=100, min_length=0, load_default="")
    members_only = fields.Boolean(load_default=False)


class PositionWorkerSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    is_member = fields.Boolean(required=True)
