from marshmallow import fields

from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Schema, Text
from crewpin.scheduling.enums import ShiftPeriod


class ShiftListQuerySchema(PageQuerySchema):
    period = fields.Enum(ShiftPeriod, by_value=True, load_default=ShiftPeriod.UPCOMING)
    grouped = fields.Boolean(
        load_default=False,
        metadata={"description": "In the open list, one item with openSlotCount for all shifts with the same terms."},
    )


class ShiftClaimSchema(Schema):
    any_slot = fields.Boolean(
        load_default=False, metadata={"description": "If this shift is taken, claim another with the same terms."}
    )


class ShiftReleaseSchema(Schema):
    reason = Text(max_length=500, min_length=0, load_default="")
