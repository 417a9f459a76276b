"""Notifications about shifts."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from crewpin.core.database import db
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import Notice, notify_users, send_notices
from crewpin.scheduling.local_time import format_local_start
from crewpin.scheduling.models import Event, Shift, Venue
from crewpin.scheduling.scope import list_event_contact_ids

WORKER_TITLES = {
    NotificationKind.SHIFT_ASSIGNED: "New shift: please confirm",
    NotificationKind.SHIFT_CHANGED: "Your shift has changed",
    NotificationKind.SHIFT_CANCELLED: "Your shift was cancelled",
    NotificationKind.SHIFT_UNASSIGNED: "You've been taken off a shift",
    NotificationKind.SHIFT_CONFIRMATION_REMINDER: "Please confirm your shift",
    NotificationKind.EVENT_CHANGED: "Event details have changed",
    NotificationKind.CLOCK_IN_CONFIRMED: "Your clock-in is confirmed",
    NotificationKind.CLOCK_IN_REJECTED: "Your clock-in wasn't accepted",
    NotificationKind.CLOCK_EVENT_RECORDED: "Your manager recorded your time",
    NotificationKind.SHIFT_AUTO_CLOSED: "You didn't clock out",
    NotificationKind.NO_SHOW_MARKED: "You were marked as a no-show",
}


@dataclass(frozen=True)
class EventLabel:
    name: str
    time_zone: str

    def describe_shift(self, shift: Shift) -> str:
        return f"{self.name} · {shift.role} · {format_local_start(shift.start, self.time_zone)}"


def load_event_labels(event_ids: Iterable[UUID]) -> dict[UUID, EventLabel]:
    query = select(Event.id, Event.name, Venue.time_zone).join(Venue).where(Event.id.in_(set(event_ids)))
    return {row.id: EventLabel(row.name, row.time_zone) for row in db.session.execute(query)}


def notify_assignees(
    shifts: Iterable[Shift],
    *,
    kind: NotificationKind,
    now: datetime,
    detail: str = "",
    realert_after: timedelta | None = None,
) -> None:
    """Tell the assignee of each shift that has one."""
    recipients = [(shift.user_id, shift) for shift in shifts if shift.user_id]
    notify_workers(recipients, kind=kind, now=now, detail=detail, realert_after=realert_after)


def notify_workers(
    recipients: list[tuple[UUID, Shift]],
    *,
    kind: NotificationKind,
    now: datetime,
    detail: str = "",
    realert_after: timedelta | None = None,
) -> None:
    """detail is a second line of the body. With realert_after, this replaces the shift's last notice of that kind."""
    if not recipients:
        return
    labels = load_event_labels(shift.event_id for _, shift in recipients)
    notices = [
        Notice(
            user_id=user_id,
            kind=kind,
            title=WORKER_TITLES[kind],
            body=f"{labels[shift.event_id].describe_shift(shift)}\n{detail}".strip(),
            # Someone who was taken off the shift can no longer open it, but their phone cancels its reminders.
            data={"shiftId": shift.id} if shift.user_id == user_id else {"formerShiftId": shift.id},
            key=f"{kind}:{shift.id}" if realert_after else None,
        )
        for user_id, shift in recipients
    ]
    send_notices(notices, now=now, realert_after=realert_after)


def notify_event_contacts(shift: Shift, *, kind: NotificationKind, title: str, now: datetime, detail: str = "") -> None:
    label = load_event_labels([shift.event_id])[shift.event_id]
    notify_users(
        list_event_contact_ids(shift.event_id),
        kind=kind,
        title=title,
        body=f"{label.describe_shift(shift)}\n{detail}".strip(),
        data={"eventId": shift.event_id},
        now=now,
    )
