"""A PostgreSQL LISTEN loop that reconnects."""

import logging
import time
from collections.abc import Callable
from typing import NoReturn

import psycopg
from psycopg import sql
from sqlalchemy import URL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_S = 0.5
LIVENESS_INTERVAL_S = 15

# It may query the connection: psycopg keeps the payloads that arrive meanwhile.
PayloadHandler = Callable[[list[str], psycopg.Connection], None]


def listen_forever(
    database_url: URL,
    channel: str,
    *,
    on_connect: Callable[[], None],
    on_payloads: PayloadHandler,
) -> NoReturn:
    """Pass the NOTIFY payloads of `channel` to `on_payloads`, in commit order.

    Payloads sent while the connection is down are lost, so `on_connect` runs after every
    connection. An exception from either callback also causes a reconnection.
    """
    dsn = database_url.set(drivername="postgresql").render_as_string(hide_password=False)
    while True:
        try:
            with psycopg.connect(
                dsn,
                autocommit=True,
                application_name=f"crewpin-{channel}",
                connect_timeout=5,
                tcp_user_timeout=10_000,
            ) as connection:
                connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
                on_connect()
                _receive_payloads(connection, on_payloads)
        except Exception:
            logger.exception("LISTEN failed: channel=%s", channel)
            time.sleep(RECONNECT_DELAY_S)


def _receive_payloads(connection: psycopg.Connection, on_payloads: PayloadHandler) -> NoReturn:
    while True:
        notifies = connection.notifies(timeout=LIVENESS_INTERVAL_S, stop_after=1)
        payloads = [notify.payload for notify in notifies]
        if payloads:
            on_payloads(payloads, connection)
        else:
            # An idle connection does not detect an unreachable server until it writes.
            connection.execute("SELECT 1")
