from crewpin.administration import settings
from crewpin.administration.schemas import SettingsOptionsSchema, SettingsSchema, SettingsUpdateSchema
from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.permissions import Permission
from crewpin.users.agency import get_agency_settings
from crewpin.users.models import AgencySettings

blueprint = ApiBlueprint("Settings", __name__)


@blueprint.get("/settings")
@require_permission(Permission.SETTINGS_MANAGE)
@blueprint.response(200, SettingsSchema)
def get_settings() -> AgencySettings:
    return get_agency_settings()


@blueprint.patch("/settings")
@require_permission(Permission.SETTINGS_MANAGE)
@blueprint.arguments(SettingsUpdateSchema)
@blueprint.response(200, SettingsSchema)
def update_settings(body: JsonObject) -> AgencySettings:
    """Changing the currency relabels amounts and does not convert them."""
    updated_settings = settings.update_settings(body, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return updated_settings


@blueprint.get("/settings/options")
@require_permission(Permission.SETTINGS_MANAGE)
@blueprint.response(200, SettingsOptionsSchema)
def get_settings_options() -> JsonObject:
    return settings.list_settings_options(today=get_now().date())
