"""Recent timesheets: a review queue with each kind of flag, and one in each state for the staff login."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import select

from crewpin.attendance.enums import ClockEventConflict, ClockEventType
from crewpin.core.database import db
from crewpin.scheduling.enums import ClockEventStatus, ShiftStatus
from crewpin.scheduling.local_time import compute_work_date
from crewpin.scheduling.models import Event, Shift
from crewpin.timesheets import approval, editing, review
from crewpin.timesheets.editing import TimesheetEdit
from crewpin.timesheets.enums import ClockInBlock, TimesheetFlag
from crewpin.timesheets.models import Timesheet
from crewpin.timesheets.recording import create_draft_timesheet
from crewpin.users.models import User
from crewpin.users.sessions import load_acting_user
from dev.demo.builders import TIME_ZONE, add_clock_event, add_event, add_shift
from dev.demo.context import DemoContext

AS_SCHEDULED_COUNT = 12


def seed_timesheets(context: DemoContext) -> None:
    for shift in db.session.scalars(select(Shift).where(Shift.status == ShiftStatus.COMPLETED)).all():
        _create_draft(shift)
    today = compute_work_date(context.now, TIME_ZONE)
    _seed_review_queue(context, day=today - timedelta(days=3))
    _seed_approved_event(context, day=today - timedelta(days=4))
    _seed_rejected_timesheet(context, day=today - timedelta(days=5))


def add_past_event(name: str, *, day: date, start_hour: int, duration_h: int, **values: Any) -> Event:
    start = datetime.combine(day, time(start_hour), ZoneInfo(TIME_ZONE)).astimezone(UTC)
    return add_event(name, manager="Sam Ward", start=start, end=start + timedelta(hours=duration_h), **values)


def add_worked_shift(
    event: Event, role: str, user: User, *, early_min: int = 0, late_min: int = 0, **values: Any
) -> Timesheet:
    """Add a shift that user clocked in to and out of, and return its draft. values go to create_draft_timesheet."""
    shift = add_shift(event, role, user, confirmed_at=event.start - timedelta(days=2))
    is_pending = values.get("clock_in_block") is ClockInBlock.PENDING
    weak_fix = {"accuracy_m": 180, "status": ClockEventStatus.PENDING_CONFIRMATION} if is_pending else {}
    clock_in_at, clock_out_at = shift.start - timedelta(minutes=early_min), shift.end + timedelta(minutes=late_min)
    # user may be clocked in at the live event, and a second shift must never be stored as in progress.
    with db.session.no_autoflush:
        add_clock_event(shift, ClockEventType.IN, at=clock_in_at, distance_m=45, **weak_fix)
        add_clock_event(shift, ClockEventType.OUT, at=clock_out_at, distance_m=60)
    return _create_draft(shift, **values)


def submit_as_owner(timesheet: Timesheet, *, delay: timedelta = timedelta(minutes=4)) -> None:
    editing.submit_timesheet(timesheet.id, user=load_acting_user(timesheet.user_id), now=timesheet.clock_out + delay)


def _create_draft(shift: Shift, **values: Any) -> Timesheet:
    worked = {"user_id": shift.user_id, "clock_in": shift.clock_in_at, "clock_out": shift.clock_out_at}
    defaults: dict[str, Any] = {**worked, "actor_id": shift.user_id, "flags": []}
    return create_draft_timesheet(shift, now=shift.end + timedelta(hours=4), **{**defaults, **values})


def _seed_review_queue(context: DemoContext, *, day: date) -> None:
    event = add_past_event(
        "Trade Expo", client="Meridian Conferences", venue="Eastgate Centre", day=day, start_hour=9, duration_h=8
    )
    crew = iter(context.crew)
    flagged_values: list[dict[str, Any]] = [
        {"flags": [TimesheetFlag.OFFLINE], "early_min": 4, "late_min": 6},
        {"flags": [TimesheetFlag.OFFLINE, TimesheetFlag.CLOCK_SKEW], "late_min": 20, "clock_skew_s": 1200},
        {"flags": [TimesheetFlag.OFF_SITE], "late_min": 9},
        {"flags": [TimesheetFlag.AUTO_CLOSED]},
        {"flags": [TimesheetFlag.RECORDED_BY_MANAGER], "actor_id": context.manager.id, "reason": "Phone was flat"},
        {"flags": [TimesheetFlag.INTERRUPTED], "late_min": -150},
        {"flags": [TimesheetFlag.OWN_RATE]},
        {"late_min": 55},
        {"clock_in_block": ClockInBlock.PENDING, "early_min": 3},
    ]
    for values in flagged_values:
        submit_as_owner(add_worked_shift(event, "Runner", next(crew), **values), delay=timedelta(hours=5))
    _add_corrected_timesheet(event, next(crew))

    submit_as_owner(add_worked_shift(event, "Registration", context.staff))
    for _ in range(AS_SCHEDULED_COUNT - 1):
        offsets = {"early_min": context.random.randint(0, 8), "late_min": context.random.randint(0, 5)}
        submit_as_owner(add_worked_shift(event, "Registration", next(crew), **offsets))

    add_worked_shift(event, "Host", next(crew), early_min=2)
    add_shift(event, "Host", next(crew))
    add_shift(event, "Host", next(crew), no_show_at=event.start + timedelta(hours=1))
    add_shift(event, "Host", next(crew), status=ShiftStatus.CANCELLED)
    _add_unapplied_work(event, next(crew))


def _add_unapplied_work(event: Event, user: User) -> None:
    shift = add_shift(event, "Host", user, status=ShiftStatus.CANCELLED)
    queued: dict[str, Any] = {"distance_m": 45, "offline": True, "conflict": ClockEventConflict.SHIFT_CANCELLED}
    add_clock_event(shift, ClockEventType.IN, at=shift.start - timedelta(minutes=6), **queued)
    add_clock_event(shift, ClockEventType.OUT, at=shift.start + timedelta(hours=3, minutes=10), **queued)


def _add_corrected_timesheet(event: Event, user: User) -> None:
    timesheet = add_worked_shift(event, "Host", user, early_min=-25)
    edit = TimesheetEdit(clock_in=event.start, reason="I was on the door from nine and forgot to clock in")
    editing.edit_timesheet(timesheet.id, edit, user=load_acting_user(user.id), now=event.end + timedelta(minutes=2))
    submit_as_owner(timesheet)


def _seed_approved_event(context: DemoContext, *, day: date) -> None:
    event = add_past_event(
        "Awards Lunch", client="Dockside Events", venue="The Glasshouse", day=day, start_hour=10, duration_h=8
    )
    manager, staff = load_acting_user(context.manager.id), load_acting_user(context.staff.id)
    timesheet = add_worked_shift(event, "Bartender", context.staff)
    editing.edit_timesheet(timesheet.id, TimesheetEdit(break_min=0), user=staff, now=event.end + timedelta(minutes=2))
    submit_as_owner(timesheet)
    review.reject_timesheet(timesheet.id, reviewer=manager, reason="Add your break", now=event.end + timedelta(hours=2))
    editing.edit_timesheet(timesheet.id, TimesheetEdit(break_min=30), user=staff, now=event.end + timedelta(hours=14))
    submit_as_owner(timesheet, delay=timedelta(hours=14, minutes=1))

    crew_timesheets = [add_worked_shift(event, "Server", user, late_min=3) for user in context.crew[5:11]]
    for crew_timesheet in crew_timesheets:
        submit_as_owner(crew_timesheet)
    versions_by_id = {each.id: each.version for each in [timesheet, *crew_timesheets]}
    approval.approve_as_scheduled(versions_by_id, reviewer=manager, now=event.end + timedelta(hours=16))


def _seed_rejected_timesheet(context: DemoContext, *, day: date) -> None:
    event = add_past_event(
        "Sponsors' Day", client="Northbank FC", venue="Northbank Stadium", day=day, start_hour=11, duration_h=6
    )
    timesheet = add_worked_shift(event, "Host", context.staff, early_min=5)
    submit_as_owner(timesheet)
    review.reject_timesheet(
        timesheet.id,
        reviewer=load_acting_user(context.manager.id),
        reason="The break was 45 minutes that day",
        now=context.now - timedelta(hours=3),
    )
    for user in context.crew[12:14]:
        submit_as_owner(add_worked_shift(event, "Server", user))
