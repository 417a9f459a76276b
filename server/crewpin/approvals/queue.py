"""What a reviewer has to deal with: submitted timesheets, and work that has none."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, null, select, true, union_all

from crewpin.approvals.missing import build_missing_subquery
from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.serialization import serialize_rows
from crewpin.scheduling.models import Event, Shift, Venue
from crewpin.scheduling.scope import build_event_id_scope
from crewpin.timesheets.models import Timesheet
from crewpin.timesheets.queries import build_needs_check, build_queue_scope
from crewpin.users.models import User

MAX_BULK_APPROVAL_COUNT = 5000


def select_queue_keys(reviewer: ActingUser, *, event_id: UUID | None) -> AnySelect:
    """Select the rows for serialize_timesheets.

    Timesheets that need a check come first. Each of the two groups is ordered by event, oldest first.
    """
    needs_check = build_needs_check(reviewer).label("needs_check")
    query = (
        select(Timesheet.id, needs_check)
        .join_from(Timesheet, Event)
        .join(User, User.id == Timesheet.user_id)
        .where(build_queue_scope(reviewer))
    )
    if event_id:
        query = query.where(Timesheet.event_id == event_id)
    return query.order_by(needs_check.desc(), Event.start, Event.id, User.sort_name, Timesheet.id)


def select_missing_timesheets(reviewer: ActingUser, *, event_id: UUID | None, now: datetime) -> AnySelect:
    missing = build_missing_subquery(now)
    details = (
        select(
            Shift.user_id.is_not_distinct_from(missing.c.user_id).label("is_assignee"),
            User.name.label("user_name"),
            User.sort_name,
            Event.name.label("event_name"),
            Event.start.label("event_start"),
            Venue.time_zone,
        )
        .join_from(Shift, Event)
        .join(Venue)
        .join(User, User.id == missing.c.user_id)
        .where(Shift.id == missing.c.shift_id)
        # The LIMIT keeps this one lookup per row. As plain joins, with row estimates that are far off,
        # PostgreSQL compares every event with every row.
        .limit(1)
        .lateral()
    )
    query = (
        select(missing, details.c.is_assignee, details.c.user_name, details.c.event_name, details.c.time_zone)
        .join_from(missing, details, true())
        .where(build_event_id_scope(missing.c.event_id, reviewer))
    )
    if event_id:
        query = query.where(missing.c.event_id == event_id)
    return query.order_by(
        details.c.event_start, missing.c.event_id, details.c.sort_name, missing.c.user_id, missing.c.shift_id
    )


def summarize_queue(reviewer: ActingUser, *, event_id: UUID | None, now: datetime) -> JsonObject:
    """The counts are for event_id if it is given. "events" always has every event with something to review."""
    queue_scope = build_queue_scope(reviewer)
    needs_check = build_needs_check(reviewer)
    missing = build_missing_subquery(now)
    items = union_all(
        select(Timesheet.event_id, needs_check.label("needs_check")).where(queue_scope),
        select(missing.c.event_id, null()).where(build_event_id_scope(missing.c.event_id, reviewer)),
    ).subquery()
    counts = (
        select(
            items.c.event_id.label("id"),
            func.count().filter(items.c.needs_check).label("needs_check_count"),
            func.count().filter(~items.c.needs_check).label("as_scheduled_count"),
            func.count().filter(items.c.needs_check.is_(None)).label("missing_count"),
        )
        .group_by(items.c.event_id)
        .subquery()
    )
    event_rows = db.session.execute(
        select(counts, Event.name, Event.start, Venue.time_zone)
        .join_from(counts, Event, Event.id == counts.c.id)
        .join(Venue)
        .order_by(Event.start, Event.id)
    ).all()
    selected_rows = [row for row in event_rows if event_id in (None, row.id)]

    as_scheduled = select(Timesheet.id, Timesheet.version).where(queue_scope, ~needs_check)
    if event_id:
        as_scheduled = as_scheduled.where(Timesheet.event_id == event_id)
    return {
        "needsCheckCount": sum(row.needs_check_count for row in selected_rows),
        "asScheduledCount": sum(row.as_scheduled_count for row in selected_rows),
        "missingCount": sum(row.missing_count for row in selected_rows),
        "asScheduled": serialize_rows(db.session.execute(as_scheduled.limit(MAX_BULK_APPROVAL_COUNT)).all()),
        "events": serialize_rows(event_rows),
    }
