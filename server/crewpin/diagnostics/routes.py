from marshmallow import fields
from sqlalchemy import select

from crewpin.core.access import allow_anonymous
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.schemas import Schema

health_blueprint = ApiBlueprint("Health", __name__)


class HealthSchema(Schema):
    status = fields.String(required=True)


@health_blueprint.get("/health")
@allow_anonymous
@health_blueprint.response(200, HealthSchema)
def get_health() -> JsonObject:
    """Liveness: the process answers. No database query is made."""
    return {"status": "ok"}


@health_blueprint.get("/ready")
@allow_anonymous
@health_blueprint.response(200, HealthSchema)
def get_readiness() -> JsonObject:
    """Readiness: 503 while the database is unreachable."""
    db.session.execute(select(1))
    return {"status": "ok"}
