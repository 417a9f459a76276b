"""The demo agency's past and upcoming events."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select

from crewpin.attendance.enums import ClockEventType
from crewpin.core.database import db
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.local_time import compute_work_date
from crewpin.scheduling.models import Event, Shift, UnavailableDate
from dev.demo.builders import STAFF_NAME, TIME_ZONE, add_clock_event, add_event, add_shift, list_free_people
from dev.demo.context import DemoContext
from dev.demo.live_event import ensure_live_event
from dev.demo.users import CREW_NAMES, INVITED_NAMES
from dev.demo.venues import seed_venues


@dataclass(frozen=True)
class EventPlan:
    name: str
    client: str
    venue: str
    day_offset: int
    start_hour: int
    duration_h: int
    # Per role: the number of filled shifts and of open ones.
    lines: dict[str, tuple[int, int]]
    manager: str = "Sam Ward"
    # Whether the staff login takes the first shift.
    has_staff_login: bool = False
    unconfirmed_count: int = 0
    has_newcomer: bool = False
    is_claimable: bool = False
    is_cancelled: bool = False


# fmt: off
PAST_PLANS = [
    EventPlan("Food Fair", "Riverside Festivals", "Riverside Park", -2, 11, 7, {"Bartender": (2, 0), "Runner": (1, 0)},
              has_staff_login=True),
]
UPCOMING_PLANS = [
    EventPlan("Product Launch", "Meridian Conferences", "The Glasshouse", 2, 16, 6, {"Host": (4, 0), "Server": (4, 0)},
              has_staff_login=True, unconfirmed_count=2),
    EventPlan("Cup Final", "Northbank FC", "Northbank Stadium", 3, 12, 7,
              {"Bartender": (14, 3), "Server": (10, 2), "Runner": (7, 0)}, has_staff_login=True, has_newcomer=True),
    EventPlan("Jazz Night", "Dockside Events", "The Undercroft", 5, 19, 6, {"Bartender": (2, 2), "Host": (1, 1)},
              manager="Nadia Haddad", unconfirmed_count=1, is_claimable=True),
    EventPlan("Careers Fair", "Meridian Conferences", "Eastgate Centre", 7, 9, 8, {"Registration": (3, 0)},
              has_staff_login=True, is_cancelled=True),
    EventPlan("Members' Dinner", "Northbank FC", "Northbank Stadium", 9, 18, 5, {"Server": (5, 3), "Host": (1, 1)},
              unconfirmed_count=3, is_claimable=True),
    EventPlan("Lantern Festival", "Riverside Festivals", "Riverside Park", 12, 15, 8,
              {"Bartender": (6, 0), "Runner": (4, 0)}, manager="Owen Pritchard", has_staff_login=True),
]
# fmt: on


def seed_scheduling(context: DemoContext) -> None:
    seed_venues(context)
    for plan in PAST_PLANS:
        for shift in _add_planned_event(plan, now=context.now):
            _add_worked_time(shift, random=context.random)
    refresh_demo_schedule(context.now)
    today = compute_work_date(context.now, TIME_ZONE)
    unavailable = [(context.staff, 15), (context.staff, 16), (context.people["Will Ashworth"], 9)]
    db.session.add_all(
        UnavailableDate(user_id=user.id, date=today + timedelta(days=days)) for user, days in unavailable
    )


def refresh_demo_schedule(now: datetime) -> None:
    """Keep a database that was seeded days ago usable: add again each demo event that has passed."""
    ensure_live_event(now)
    for plan in UPCOMING_PLANS:
        if not db.session.scalar(select(exists().where(Event.name == plan.name, Event.end > now))):
            _add_planned_event(plan, now=now)


def _add_planned_event(plan: EventPlan, *, now: datetime) -> list[Shift]:
    day = compute_work_date(now, TIME_ZONE) + timedelta(days=plan.day_offset)
    start = datetime.combine(day, time(plan.start_hour), ZoneInfo(TIME_ZONE)).astimezone(UTC)
    event = add_event(
        plan.name,
        client=plan.client,
        venue=plan.venue,
        manager=plan.manager,
        start=start,
        end=start + timedelta(hours=plan.duration_h),
        dress="Black trousers, white shirt and flat black shoes",
        notes="Arrive 15 minutes early for the briefing. A staff meal is provided.",
        cancelled_at=now if plan.is_cancelled else None,
    )
    people = list_free_people(_list_candidate_names(plan), start=event.start, end=event.end)
    shifts = []
    for role, (filled_count, open_count) in plan.lines.items():
        assignees, people = people[:filled_count], people[filled_count:]
        shifts += [
            add_shift(event, role, user, claimable=plan.is_claimable) for user in [*assignees, *[None] * open_count]
        ]

    booked = [shift for shift in shifts if shift.user_id is not None]
    for shift in booked[plan.unconfirmed_count :]:
        shift.confirmed_at = min(now, start) - timedelta(days=1)
    if plan.is_cancelled:
        for shift in shifts:
            shift.status = ShiftStatus.CANCELLED
    return shifts


def _list_candidate_names(plan: EventPlan) -> list[str]:
    crew_names = Random(plan.name).sample(CREW_NAMES, len(CREW_NAMES))
    return [STAFF_NAME] * plan.has_staff_login + INVITED_NAMES[:1] * plan.has_newcomer + crew_names


def _add_worked_time(shift: Shift, *, random: Random) -> None:
    clock_in_at = shift.start - timedelta(minutes=random.randint(0, 8))
    clock_out_at = shift.end + timedelta(minutes=random.randint(0, 6))
    add_clock_event(shift, ClockEventType.IN, at=clock_in_at, distance_m=random.randint(10, 80))
    add_clock_event(shift, ClockEventType.OUT, at=clock_out_at, distance_m=random.randint(10, 80))
