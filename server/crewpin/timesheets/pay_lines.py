from collections.abc import Collection, Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, insert, literal, select

from crewpin.core.bulk import match_any_id
from crewpin.core.database import db
from crewpin.core.pagination import AnySelect
from crewpin.scheduling.models import Event, Venue
from crewpin.timesheets.enums import PayLineKind
from crewpin.timesheets.models import PayLine, Timesheet
from crewpin.timesheets.rules import calculate_amount_cents
from crewpin.users.models import Organization


def add_timesheet_lines(timesheet_ids: Collection[UUID], *, now: datetime) -> None:
    """Insert one line for each timesheet, with one statement."""
    lines = _select_timesheet_lines(now).where(match_any_id(Timesheet.id, timesheet_ids))
    db.session.execute(insert(PayLine).from_select(lines.selected_columns.keys(), lines))


def build_adjustment_line(
    timesheet: Timesheet, *, stored_lines: Sequence[PayLine], line_id: UUID, hours: Decimal, reason: str, now: datetime
) -> PayLine:
    """The amount brings the sum of stored_lines to the value of the net hours, so rounding never accumulates."""
    net_hours = hours + sum(stored.hours for stored in stored_lines)
    stored_cents = sum(stored.amount_cents for stored in stored_lines)
    row = db.session.execute(_select_timesheet_lines(now).where(Timesheet.id == timesheet.id)).one()
    line = PayLine(**row._asdict())
    line.id = line_id
    line.kind = PayLineKind.ADJUSTMENT
    line.hours = hours
    line.amount_cents = calculate_amount_cents(net_hours, timesheet.rate_cents) - stored_cents
    line.reason = reason
    return line


def _select_timesheet_lines(now: datetime) -> AnySelect:
    return (
        select(
            func.gen_random_uuid().label("id"),
            Timesheet.id.label("timesheet_id"),
            Timesheet.user_id,
            literal(PayLineKind.TIMESHEET.value).label("kind"),
            Timesheet.work_date,
            Timesheet.hours,
            Timesheet.rate_cents,
            Timesheet.amount_cents,
            literal(now).label("created_at"),
            Organization.name.label("client_name"),
            Event.name.label("event_name"),
            Venue.time_zone,
        )
        .join_from(Timesheet, Event)
        .join(Organization, Organization.id == Event.org_id)
        .join(Venue, Venue.id == Event.venue_id)
    )
