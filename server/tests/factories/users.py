from functools import partial
from itertools import count

import pytest
from sqlalchemy import select
from werkzeug.security import generate_password_hash

from crewpin.core.database import db
from crewpin.users.agency import create_agency
from crewpin.users.models import Organization, OrganizationType, Role, User
from tests.support.database import save

PASSWORD = "lantern-orchard-42"
# One PBKDF2 iteration: the production hash takes about 100 ms to verify.
PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")

_sequence = count(1)


@pytest.fixture
def agency(app):
    """The AgencySettings row."""
    settings = create_agency(name="Test Agency", time_zone="America/New_York", currency="USD", phone_region="US")
    db.session.commit()
    return settings


@pytest.fixture
def roles(agency):
    """The default roles by name."""
    return {role.name: role for role in db.session.scalars(select(Role))}


@pytest.fixture
def create_organization(agency):
    def create(**values):
        return save(Organization(**{"name": f"Client {next(_sequence)}", "type": OrganizationType.CLIENT, **values}))

    return create


@pytest.fixture
def create_role(agency):
    def create(permissions=(), **values):
        return save(Role(**{"name": f"Role {next(_sequence)}", "permissions": sorted(permissions), **values}))

    return create


@pytest.fixture
def create_user(agency, roles, create_role, clock):
    """Create a member of staff. permissions gives them a new role with exactly those permissions."""

    def create(*, permissions=None, **values):
        number = next(_sequence)
        role = roles["Staff"] if permissions is None else create_role(permissions)
        defaults = {
            "org_id": agency.org_id,
            "role_id": role.id,
            "name": f"Person {number}",
            "email": f"person{number}@example.com",
            "password_hash": PASSWORD_HASH,
            "created_at": clock.now,
        }
        return save(User(**{**defaults, **values}))

    return create


@pytest.fixture
def create_manager(create_user, roles):
    return partial(create_user, role_id=roles["Manager"].id)


@pytest.fixture
def create_admin(create_user, roles):
    return partial(create_user, role_id=roles["Admin"].id)


@pytest.fixture
def create_client_user(create_user, create_organization, create_role, roles):
    """Create a user of the client organization org_id, by default of a new one."""

    def create(*, org_id=None, permissions=None, **values):
        role = roles["Client"] if permissions is None else create_role(permissions)
        return create_user(**{"org_id": org_id or create_organization().id, "role_id": role.id, **values})

    return create
