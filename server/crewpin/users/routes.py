from crewpin.core.access import get_acting_user, require_sign_in
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.users.profile import load_profile, update_profile
from crewpin.users.schemas import MeSchema, MeUpdateSchema

blueprint = ApiBlueprint("Me", __name__)


@blueprint.get("/me")
@require_sign_in
@blueprint.response(200, MeSchema)
def get_me() -> JsonObject:
    return load_profile(get_acting_user().id)


@blueprint.patch("/me")
@require_sign_in
@blueprint.arguments(MeUpdateSchema)
@blueprint.response(200, MeSchema)
def update_me(body: JsonObject) -> JsonObject:
    update_profile(get_acting_user().id, body, now=get_now())
    db.session.commit()
    return load_profile(get_acting_user().id)
