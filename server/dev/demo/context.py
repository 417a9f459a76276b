from dataclasses import dataclass
from datetime import datetime
from random import Random

from crewpin.users.models import Organization, User


@dataclass(frozen=True, kw_only=True)
class DemoContext:
    """What every demo module receives. The people and organizations are already stored."""

    now: datetime
    random: Random
    # The four accounts in dev/logins.json.
    staff: User
    manager: User
    admin: User
    client: User
    # Active staff who have signed in, other than `staff`.
    crew: list[User]
    # Includes `manager`.
    managers: list[User]
    people: dict[str, User]
    organizations: dict[str, Organization]
