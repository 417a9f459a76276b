from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from crewpin.core.database import db
from crewpin.scheduling.models import Event, Venue
from crewpin.timesheets.enums import PayLineKind
from crewpin.timesheets.models import PayLine, Timesheet
from crewpin.timesheets.rules import calculate_amount_cents
from crewpin.users.models import Organization


def build_timesheet_lines(timesheets: Sequence[Timesheet], *, now: datetime) -> list[PayLine]:
    """Return one unsaved line for each timesheet, with one query."""
    event_rows = db.session.execute(
        select(Event.id, Event.name, Organization.name.label("client_name"), Venue.time_zone)
        .join(Organization, Organization.id == Event.org_id)
        .join(Venue, Venue.id == Event.venue_id)
        .where(Event.id.in_({timesheet.event_id for timesheet in timesheets}))
    )
    events_by_id = {row.id: row for row in event_rows}
    return [
        PayLine(
            timesheet_id=timesheet.id,
            user_id=timesheet.user_id,
            kind=PayLineKind.TIMESHEET,
            work_date=timesheet.work_date,
            hours=timesheet.hours,
            rate_cents=timesheet.rate_cents,
            amount_cents=timesheet.amount_cents,
            created_at=now,
            client_name=events_by_id[timesheet.event_id].client_name,
            event_name=events_by_id[timesheet.event_id].name,
            time_zone=events_by_id[timesheet.event_id].time_zone,
        )
        for timesheet in timesheets
    ]


def build_adjustment_line(
    timesheet: Timesheet, *, stored_lines: Sequence[PayLine], line_id: UUID, hours: Decimal, reason: str, now: datetime
) -> PayLine:
    """The amount brings the sum of stored_lines to the value of the net hours, so rounding never accumulates."""
    net_hours = hours + sum(stored.hours for stored in stored_lines)
    stored_cents = sum(stored.amount_cents for stored in stored_lines)
    (line,) = build_timesheet_lines([timesheet], now=now)
    line.id = line_id
    line.kind = PayLineKind.ADJUSTMENT
    line.hours = hours
    line.amount_cents = calculate_amount_cents(net_hours, timesheet.rate_cents) - stored_cents
    line.reason = reason
    return line
