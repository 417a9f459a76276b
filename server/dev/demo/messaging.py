"""Conversations. They go through the services, so counts and read state are consistent."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from crewpin.core.database import db
from crewpin.messaging.membership import get_thread_access
from crewpin.messaging.service import MessageDraft, mark_thread_read, send_message
from crewpin.messaging.threads import open_direct_thread
from crewpin.scheduling.models import Event, Shift
from crewpin.users.models import User
from crewpin.users.sessions import load_acting_user
from dev.demo.context import DemoContext
from dev.demo.live_event import EVENT_NAME

# The sender, the message's age in minutes, and its text.
Line = tuple[User, int, str]

READER_COUNT = 12


def seed_messaging(context: DemoContext) -> None:
    staff, manager = context.staff, context.manager
    _add_direct_thread(
        context,
        [
            (manager, 1560, "Could you take the main bar at the gala? It will be the busy one."),
            (staff, 1545, "Happy to. Shall I bring my own kit?"),
            (manager, 1540, "Just a bar blade, thanks."),
        ],
    )
    _add_direct_thread(
        context,
        [
            (context.client, 300, "We expect a full stand on match day. Can the bars open at noon?"),
            (manager, 280, "Yes, the crew will be briefed by then."),
        ],
    )
    _add_direct_thread(
        context,
        [
            (context.admin, 200, "Pay goes out soon. Can you clear your approvals today?"),
            (manager, 190, "Will do, after the briefing."),
        ],
    )
    _add_lines(context, _get_shift(staff, "Cup Final").event_id, [(manager, 240, "Meet at the north gate, please.")])
    _add_team_thread(context)


def _add_team_thread(context: DemoContext) -> None:
    event_id = _get_shift(context.staff, EVENT_NAME).event_id
    crew_query = select(User).join(Shift, Shift.user_id == User.id).where(Shift.event_id == event_id)
    crew = db.session.scalars(crew_query.where(User.id != context.staff.id).order_by(User.name)).all()
    _add_lines(
        context,
        event_id,
        [
            (context.manager, 82, "Use staff gate B today. The briefing is by the main bar."),
            (crew[0], 54, "Is there somewhere to leave bags?"),
            (context.staff, 51, "Lockers behind the kitchen. Bring a £1 coin."),
        ],
    )
    for reader in crew[:READER_COUNT]:
        access = get_thread_access(event_id, user=load_acting_user(reader.id))
        mark_thread_read(access, message_id=None, now=context.now)
    _add_lines(context, event_id, [(crew[0], 47, "Perfect, thank you!")])


def _add_direct_thread(context: DemoContext, lines: list[Line]) -> None:
    first_sender, second_sender = lines[0][0], lines[1][0]
    thread_id = open_direct_thread([second_sender.id], user=load_acting_user(first_sender.id), now=context.now)
    _add_lines(context, thread_id, lines)


def _add_lines(context: DemoContext, thread_id: UUID, lines: list[Line]) -> None:
    for sender, age_min, text in lines:
        sent_at = context.now - timedelta(minutes=age_min)
        access = get_thread_access(thread_id, user=load_acting_user(sender.id))
        send_message(access, MessageDraft(id=uuid4(), text=text, sent_at=sent_at, offline=False), now=sent_at)
        mark_thread_read(access, message_id=None, now=sent_at)


def _get_shift(user: User, event_name: str) -> Shift:
    query = select(Shift).join(Event, Event.id == Shift.event_id).where(Event.name == event_name)
    return db.session.scalars(query.where(Shift.user_id == user.id).order_by(Shift.start.desc()).limit(1)).one()
