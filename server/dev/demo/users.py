"""The demo agency, its clients and its people."""

import json
import unicodedata
from datetime import datetime, timedelta
from pathlib import Path
from random import Random

from sqlalchemy import select
from werkzeug.security import generate_password_hash

from crewpin.auth.face import DESCRIPTOR_LENGTH, store_face
from crewpin.core.database import db
from crewpin.users.agency import create_agency
from crewpin.users.models import Organization, OrganizationType, Role, User, UserStatus
from dev.demo.context import DemoContext

LOGINS_FILE = Path(__file__).parents[3] / "dev" / "logins.json"

AGENCY_NAME = "Harbour Event Staff"
MANAGER_NAMES = ["Sam Ward", "Nadia Haddad", "Owen Pritchard", "Grace Adeyemi"]
CREW_NAMES = [
    "Leo Okafor", "Ada Novak", "Ines Silva", "Tom Becker", "Priya Nair", "Omar Aziz", "Freya Lindqvist", "Ben Carter",
    "Zoë Müller-Işık", "Callum Reid", "Amara Diallo", "Hugo Martín", "Niamh O'Connor", "Kofi Mensah", "Elena Petrova",
    "Rhys Davies", "Sofia Costa", "Tariq Rahman", "Holly Brooks", "Marek Kowalski", "Yasmin Khan", "Finn Gallagher",
    "Lucía Fernández", "Dev Patel", "Isla Munro", "Andre Campbell", "Mei Tanaka", "Jack Whitfield", "Aisha Bello",
    "Oscar Hughes", "Chloé Dubois", "Ravi Singh", "Megan Price", "Luca Bianchi", "Tess Holloway", "Idris Yusuf",
    "Katie Marsh", "Nikos Pappas", "Ruby Chapman", "Emeka Obi", "Hannah Stein", "Joel Barnes", "Linh Nguyen",
    "Will Ashworth",
]  # fmt: skip
INVITED_NAMES = ["Chen Hui", "Poppy Lane", "Samir Karim"]
UNINVITED_NAMES = ["Bella Knight", "Dylan Frost"]
DEACTIVATED_NAME = "Jun Kato"
CLIENT_CONTACTS = {
    "Northbank FC": "Erin Walsh",
    "Dockside Events": "Marcus Bell",
    "Riverside Festivals": "Fiona Grant",
    "Meridian Conferences": "Paul Ibrahim",
}


def seed_users(*, now: datetime) -> DemoContext:
    random = Random(1)
    agency = create_agency(name=AGENCY_NAME, time_zone="Europe/London", currency="GBP", phone_region="GB")
    role_ids = {role.name: role.id for role in db.session.scalars(select(Role))}
    people: dict[str, User] = {}

    def add_person(name: str, role_name: str, organization: Organization = agency.organization) -> User:
        number = len(people) + 1
        created_at = now - timedelta(days=random.randint(120, 500))
        people[name] = User(
            name=name,
            email=_build_email(name, organization),
            # Ofcom reserves 07700 900xxx for fiction.
            phone=f"+447700900{100 + number}",
            payroll_id=f"{400 + number:05}" if organization is agency.organization else None,
            organization=organization,
            role_id=role_ids[role_name],
            created_at=created_at,
            invited_at=created_at,
            last_sign_in_at=now - timedelta(hours=random.randint(2, 400)),
        )
        db.session.add(people[name])
        return people[name]

    organizations = {name: Organization(name=name, type=OrganizationType.CLIENT) for name in CLIENT_CONTACTS}
    add_person("Maya Rossi", "Staff")
    add_person("Alex Morgan", "Admin")
    managers = [add_person(name, "Manager") for name in MANAGER_NAMES]
    crew = [add_person(name, "Staff") for name in CREW_NAMES]
    for organization_name, contact_name in CLIENT_CONTACTS.items():
        add_person(contact_name, "Client", organizations[organization_name])
    add_person(DEACTIVATED_NAME, "Staff").status = UserStatus.DEACTIVATED
    for name in INVITED_NAMES + UNINVITED_NAMES:
        newcomer = add_person(name, "Staff")
        newcomer.created_at = now - timedelta(days=2)
        newcomer.invited_at = newcomer.created_at if name in INVITED_NAMES else None
        newcomer.last_sign_in_at = None
    db.session.flush()

    for user in crew:
        store_face(user, [random.gauss(0, 0.1) for _ in range(DESCRIPTOR_LENGTH)], now=user.created_at)
    logins = _apply_logins(people)
    db.session.flush()
    return DemoContext(
        now=now, random=random, crew=crew, managers=managers, people=people, organizations=organizations, **logins
    )


def _apply_logins(people: dict[str, User]) -> dict[str, User]:
    """Give the people in dev/logins.json their credentials, and return them by that file's keys."""
    users = {}
    for key, login in json.loads(LOGINS_FILE.read_text(encoding="utf-8")).items():
        user = users[key] = people[login["name"]]
        user.email = login["email"]
        user.phone = login["phone"]
        user.password_hash = generate_password_hash(login["password"])
    return users


def _build_email(name: str, organization: Organization) -> str:
    ascii_name = unicodedata.normalize("NFKD", name.replace("ı", "i")).encode("ascii", "ignore").decode()
    local_part = ascii_name.replace(" ", ".").replace("'", "")
    return f"{local_part}@{organization.name.split()[0]}.example".lower()
