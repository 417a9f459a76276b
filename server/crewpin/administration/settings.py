from datetime import date, datetime

import phonenumbers
from babel import Locale
from babel.numbers import get_currency_precision, get_territory_currencies
from sqlalchemy import select

from crewpin.administration.organizations import ORGANIZATION_CONSTRAINT_ERRORS
from crewpin.administration.publishing import publish_accounts_changed
from crewpin.core.access import ActingUser
from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.database import JsonObject, db, translate_constraint_errors
from crewpin.core.schemas import get_time_zone_names
from crewpin.users.agency import get_agency_settings
from crewpin.users.models import AgencySettings, User
from crewpin.users.queries import IS_ACTIVE_USER


def update_settings(values: JsonObject, *, actor: ActingUser, now: datetime) -> AgencySettings:
    settings = get_agency_settings()
    changes = {name: (getattr(settings, name), value) for name, value in values.items()}
    if all(old == new for old, new in changes.values()):
        return settings

    with translate_constraint_errors(ORGANIZATION_CONSTRAINT_ERRORS):
        settings.organization.name = values.get("name", settings.name)
        settings.time_zone = values.get("time_zone", settings.time_zone)
        settings.currency = values.get("currency", settings.currency)
        settings.phone_region = values.get("phone_region", settings.phone_region)
    record_audit_entry(
        AuditAction.SETTINGS_CHANGED,
        actor_id=actor.id,
        subject_id=settings.org_id,
        subject_name=settings.name,
        changes=changes,
        now=now,
    )
    publish_accounts_changed(db.session.scalars(select(User.id).where(IS_ACTIVE_USER)).all())
    return settings


def list_settings_options(*, today: date) -> JsonObject:
    """Return the choices for the settings form, with English names."""
    locale = Locale("en")
    regions = phonenumbers.SUPPORTED_REGIONS
    currencies = {code for region in regions for code in get_territory_currencies(region, today)}
    return {
        "time_zones": sorted(get_time_zone_names()),
        "currencies": _sort_by_name(
            {code: locale.currencies.get(code, code) for code in currencies if get_currency_precision(code) == 2}
        ),
        "phone_regions": _sort_by_name({code: locale.territories.get(code, code) for code in regions}),
    }


def _sort_by_name(names_by_code: dict[str, str]) -> list[JsonObject]:
    return [
        {"code": code, "name": names_by_code[code]} for code in sorted(names_by_code, key=names_by_code.__getitem__)
    ]
