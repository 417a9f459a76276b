from uuid import UUID

from marshmallow import fields, validate

from crewpin.core.access import require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.permissions import Permission
from crewpin.core.schemas import Line, Schema
from crewpin.documents.schemas import MAX_NAME_LENGTH
from crewpin.staffing import requirements

blueprint = ApiBlueprint("PositionRequirements", __name__, tag="Positions")

REQUIREMENT_COUNT_LIMIT = validate.Length(max=20, error="Choose at most {max}.")


class RequiredModuleSchema(Schema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)


class PositionRequirementsSchema(Schema):
    certification_names = fields.List(fields.String(), required=True)
    modules = fields.List(fields.Nested(RequiredModuleSchema), required=True)


class PositionRequirementsUpdateSchema(Schema):
    certification_names = fields.List(Line(max_length=MAX_NAME_LENGTH), required=True, validate=REQUIREMENT_COUNT_LIMIT)
    module_ids = fields.List(fields.UUID(), required=True, validate=REQUIREMENT_COUNT_LIMIT)


@blueprint.get("/positions/<uuid:position_id>/requirements")
@require_permission(Permission.EVENTS_MANAGE, Permission.SHIFTS_MANAGE)
@blueprint.response(200, PositionRequirementsSchema)
def get_position_requirements(position_id: UUID) -> JsonObject:
    return requirements.load_requirements(position_id)


@blueprint.put("/positions/<uuid:position_id>/requirements")
@require_permission(Permission.EVENTS_MANAGE)
@blueprint.arguments(PositionRequirementsUpdateSchema)
@blueprint.response(200, PositionRequirementsSchema)
def set_position_requirements(values: JsonObject, position_id: UUID) -> JsonObject:
    requirements.set_requirements(position_id, **values)
    db.session.commit()
    return requirements.load_requirements(position_id)
