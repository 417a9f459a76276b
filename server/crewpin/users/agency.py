from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from crewpin.core.database import db
from crewpin.users.models import AgencySettings, Organization, OrganizationType, Role
from crewpin.users.roles import DEFAULT_ROLES

_SELECT_SETTINGS = select(AgencySettings).options(joinedload(AgencySettings.organization))


def get_agency_settings() -> AgencySettings:
    return db.session.scalars(_SELECT_SETTINGS).one()


def find_agency_settings() -> AgencySettings | None:
    """Return None until `flask create-admin` has run."""
    return db.session.scalar(_SELECT_SETTINGS)


def get_agency_date(now: datetime) -> date:
    return now.astimezone(ZoneInfo(get_agency_settings().time_zone)).date()


def create_agency(*, name: str, time_zone: str, currency: str, phone_region: str) -> AgencySettings:
    """Create the agency with its settings and the default roles."""
    settings = AgencySettings(
        organization=Organization(name=name, type=OrganizationType.AGENCY),
        time_zone=time_zone,
        currency=currency,
        phone_region=phone_region,
    )
    db.session.add(settings)
    db.session.add_all(
        Role(name=role_name, permissions=sorted(permissions)) for role_name, permissions in DEFAULT_ROLES.items()
    )
    db.session.flush()
    return settings
