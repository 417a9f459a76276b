"""Sends the outbox. Each channel has its own threads, so an unreachable relay delays no other."""

import logging
import threading
import time
from datetime import timedelta
from typing import NoReturn

from flask import Flask
from sqlalchemy import func, select

from crewpin.core.database import db
from crewpin.core.dependencies import get_dependencies
from crewpin.core.listener import listen_forever
from crewpin.core.outbox import OUTBOX_CHANNEL, DeliveryChannel, OutboxMessage

logger = logging.getLogger(__name__)

THREAD_COUNTS = {DeliveryChannel.MAIL: 2, DeliveryChannel.SMS: 2, DeliveryChannel.PUSH: 4}
# After this long the content is useless: a sign-in code has expired, a push is out of date.
LIFETIMES = {
    DeliveryChannel.MAIL: timedelta(days=3),
    DeliveryChannel.SMS: timedelta(minutes=5),
    DeliveryChannel.PUSH: timedelta(hours=12),
}
MAX_RETRY_DELAY_S = 300
POLL_INTERVAL_S = 2


def compute_retry_delay(attempt_count: int) -> timedelta:
    return timedelta(seconds=min(2**attempt_count, MAX_RETRY_DELAY_S))


def deliver_next_message(channel: DeliveryChannel) -> bool:
    """Attempt the next due message of `channel` and commit. Return False when none is due.

    The row stays locked while it is sent, so no other thread takes it, and a crash releases it.
    """
    row = db.session.execute(
        select(OutboxMessage, func.now())
        .where(OutboxMessage.channel == channel, OutboxMessage.next_attempt_at <= func.now())
        .order_by(OutboxMessage.next_attempt_at, OutboxMessage.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    ).one_or_none()
    if row is not None:
        message, database_time = row
        _attempt_delivery(message, age=database_time - message.created_at)
    db.session.commit()
    return row is not None


def start_outbox_delivery(app: Flask) -> None:
    """Start the daemon threads that send messages as soon as they are committed."""
    with app.app_context():
        database_url = db.engine.url
    wake_events = {channel: threading.Event() for channel in DeliveryChannel}

    def wake_channels(channels: list[str]) -> None:
        for channel in channels:
            wake_events[DeliveryChannel(channel)].set()

    for channel, thread_count in THREAD_COUNTS.items():
        for _ in range(thread_count):
            arguments = (app, channel, wake_events[channel])
            threading.Thread(target=_deliver_forever, args=arguments, daemon=True).start()
    threading.Thread(
        target=listen_forever,
        args=(database_url, OUTBOX_CHANNEL),
        kwargs={
            "on_connect": lambda: wake_channels(list(DeliveryChannel)),
            "on_payloads": lambda channels, _connection: wake_channels(channels),
        },
        daemon=True,
    ).start()


def _deliver_forever(app: Flask, channel: DeliveryChannel, wake_event: threading.Event) -> NoReturn:
    while True:
        wake_event.clear()
        try:
            with app.app_context():
                while deliver_next_message(channel):
                    pass
        except Exception:
            logger.exception("Reading the outbox failed: channel=%s", channel)
            time.sleep(POLL_INTERVAL_S)
        wake_event.wait(POLL_INTERVAL_S)


def _attempt_delivery(message: OutboxMessage, *, age: timedelta) -> None:
    if age > LIFETIMES[message.channel]:
        logger.error("Outbox message expired: id=%s channel=%s", message.id, message.channel)
        db.session.delete(message)
        return
    try:
        _send_message(message)
    except Exception as error:  # noqa: BLE001 - every failure of a sender is retried
        message.attempt_count += 1
        retry_delay = compute_retry_delay(message.attempt_count)
        message.next_attempt_at = func.clock_timestamp() + retry_delay
        # The error's text can hold the recipient or the relay URL's credentials.
        logger.warning(
            "Delivery failed: id=%s channel=%s attempt_count=%s error=%s",
            message.id,
            message.channel,
            message.attempt_count,
            type(error).__name__,
        )
    else:
        db.session.delete(message)


def _send_message(message: OutboxMessage) -> None:
    """Call the channel's sender. A channel with no relay configured discards the message."""
    dependencies = get_dependencies()
    if message.channel is DeliveryChannel.MAIL:
        dependencies.mail_sender.send_mail(**message.content)
    elif message.channel is DeliveryChannel.SMS and dependencies.sms_sender:
        dependencies.sms_sender.send_sms(**message.content)
    elif message.channel is DeliveryChannel.PUSH and dependencies.push_sender:
        dependencies.push_sender.send_push(**message.content)
