from uuid import UUID

from sqlalchemy import func, select

from crewpin.administration.errors import OrganizationNameTakenError, OrganizationNotFoundError
from crewpin.administration.publishing import publish_accounts_changed
from crewpin.administration.user_queries import IS_LISTED_USER
from crewpin.core.database import JsonObject, db, translate_constraint_errors
from crewpin.core.pagination import AnySelect
from crewpin.core.serialization import serialize_row
from crewpin.users.models import Organization, OrganizationType, User
from crewpin.users.queries import match_search_terms

ORGANIZATION_CONSTRAINT_ERRORS = {"uq_organizations_name": OrganizationNameTakenError}


def select_organizations(*, search: str = "", organization_type: OrganizationType | None = None) -> AnySelect:
    user_count = select(func.count()).where(User.org_id == Organization.id, IS_LISTED_USER).scalar_subquery()
    folded_name = func.fold_text(Organization.name)
    query = select(Organization.id, Organization.name, Organization.type, user_count.label("user_count"))
    if organization_type is not None:
        query = query.where(Organization.type == organization_type)
    return query.where(match_search_terms(folded_name, search)).order_by(folded_name, Organization.id)


def load_organization_details(org_id: UUID) -> JsonObject:
    row = db.session.execute(select_organizations().where(Organization.id == org_id)).one_or_none()
    if row is None:
        raise OrganizationNotFoundError(f"org_id={org_id}")
    return serialize_row(row)


def create_client(name: str) -> Organization:
    organization = Organization(name=name, type=OrganizationType.CLIENT)
    with translate_constraint_errors(ORGANIZATION_CONSTRAINT_ERRORS):
        db.session.add(organization)
    publish_accounts_changed()
    return organization


def rename_client(org_id: UUID, name: str) -> None:
    """The agency is renamed through its settings, which need another permission."""
    organization = db.session.get(Organization, org_id)
    if organization is None or organization.type is not OrganizationType.CLIENT:
        raise OrganizationNotFoundError(f"org_id={org_id}")
    with translate_constraint_errors(ORGANIZATION_CONSTRAINT_ERRORS):
        organization.name = name
    publish_accounts_changed(db.session.scalars(select(User.id).where(User.org_id == org_id)).all())
