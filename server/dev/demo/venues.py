"""The demo agency's venues and positions."""

from crewpin.core.database import db
from crewpin.scheduling.models import Position, PositionMember, Venue
from dev.demo.context import DemoContext

# Name, address, entry instructions, lat, lng, radius_m, weak_gps.
VENUES = [
    ("Dockside Hall", "12 Quay Road, London E16", "Staff gate B", 51.5076, 0.0235, 150, False),
    ("The Glasshouse", "3 Conservatory Walk, London SE1", "Side door on Mill Lane", 51.5031, -0.0812, 100, False),
    ("Northbank Stadium", "Stadium Way, London N7", "Staff turnstile 14", 51.5549, -0.1084, 300, False),
    (
        "Eastgate Centre",
        "80 Eastgate, London E15",
        "Loading bay 2, then follow the signs",
        51.5432,
        -0.0071,
        200,
        False,
    ),
    ("Riverside Park", "Towpath Road, London SW11", "Crew tent by the north gate", 51.4791, -0.1564, 400, False),
    ("The Undercroft", "5 Arch Street, London SE1", "Ring the bell at arch 7", 51.5017, -0.1143, 120, True),
]
RATES_CENTS = {
    "Bartender": 1550,
    "Host": 1450,
    "Server": 1375,
    "Runner": 1300,
    "Registration": 1550,
    "Supervisor": 1900,
}
SUPERVISOR_COUNT = 8


def seed_venues(context: DemoContext) -> None:
    db.session.add_all(
        Venue(
            name=name,
            address=address,
            entry_instructions=entry_instructions,
            lat=lat,
            lng=lng,
            radius_m=radius_m,
            weak_gps=weak_gps,
            time_zone="Europe/London",
        )
        for name, address, entry_instructions, lat, lng, radius_m, weak_gps in VENUES
    )
    positions = {name: Position(name=name, default_rate_cents=rate_cents) for name, rate_cents in RATES_CENTS.items()}
    positions["Supervisor"].is_open_to_all = False
    db.session.add_all(positions.values())
    db.session.flush()
    db.session.add_all(
        PositionMember(position_id=positions["Supervisor"].id, user_id=user.id)
        for user in context.crew[:SUPERVISOR_COUNT]
    )
