"""Delivers publications to the sockets that this worker holds."""

import logging
import threading
import time
from collections.abc import Callable
from typing import NoReturn

import psycopg
from flask import Flask, current_app

from crewpin.core.database import db
from crewpin.core.dependencies import get_now
from crewpin.core.listener import listen_forever
from crewpin.core.realtime import (
    REALTIME_CHANNEL,
    FrameType,
    PublicationContent,
    decode_publication,
    encode_frame,
)
from crewpin.sockets.connection import CloseCode, Connection
from crewpin.sockets.tickets import filter_live_session_ids

logger = logging.getLogger(__name__)

LISTEN_TIMEOUT_S = 5
SESSION_CHECK_INTERVAL_S = 60
SHUTDOWN_CHECK_INTERVAL_S = 1


class SocketHub:
    def __init__(self, app: Flask) -> None:
        self._app = app
        self._lock = threading.Lock()
        # The tuples are replaced, never changed, so that reading one needs no lock.
        self._connections_by_user_id: dict[str, tuple[Connection, ...]] = {}
        self._is_started = False
        self._has_listened = threading.Event()

    def start_listening(self) -> None:
        """Start on the first call, so that commands and the job process open no connection."""
        with self._lock:
            if not self._is_started:
                self._is_started = True
                threading.Thread(
                    target=listen_forever,
                    args=(db.engine.url, REALTIME_CHANNEL),
                    kwargs={"on_connect": self._resync, "on_payloads": self._deliver_publications},
                    daemon=True,
                ).start()
                threading.Thread(target=self._check_sessions_forever, daemon=True).start()
        self._has_listened.wait(LISTEN_TIMEOUT_S)

    def add_connection(self, connection: Connection) -> None:
        user_id = str(connection.identity.user_id)
        with self._lock:
            self._connections_by_user_id[user_id] = (*self._get_connections(user_id), connection)

    def remove_connection(self, connection: Connection) -> None:
        user_id = str(connection.identity.user_id)
        with self._lock:
            others = tuple(each for each in self._get_connections(user_id) if each is not connection)
            if others:
                self._connections_by_user_id[user_id] = others
            else:
                del self._connections_by_user_id[user_id]

    def close_connections_on_shutdown(self, is_running: Callable[[], bool]) -> None:
        """Ask apps to reconnect once is_running() is false. Open sockets would delay the worker's exit."""

        def watch_worker() -> NoReturn:
            while True:
                time.sleep(SHUTDOWN_CHECK_INTERVAL_S)
                if not is_running():
                    for connection in self._list_connections():
                        connection.close(CloseCode.SERVICE_RESTART)

        threading.Thread(target=watch_worker, daemon=True).start()

    def _get_connections(self, user_id: str) -> tuple[Connection, ...]:
        return self._connections_by_user_id.get(user_id, ())

    def _list_connections(self) -> list[Connection]:
        with self._lock:
            return [each for group in self._connections_by_user_id.values() for each in group]

    def _resync(self) -> None:
        """Make up for the frames and revocations published while LISTEN was down."""
        self._close_ended_sessions()
        frame = encode_frame(FrameType.RESYNC, {})
        for connection in self._list_connections():
            connection.send_frame(frame)
        self._has_listened.set()

    def _deliver_publications(self, payloads: list[str], database: psycopg.Connection) -> None:
        if not self._connections_by_user_id:
            return
        publication_ids = [int(payload) for payload in payloads]
        # The LISTEN connection reads them, so that delivery never waits behind requests for a pooled one.
        rows = database.execute("SELECT id, content FROM publications WHERE id = ANY(%s)", [publication_ids])
        content_by_id: dict[int, str] = dict(rows.fetchall())
        for publication_id in publication_ids:
            if publication_id in content_by_id:
                self._deliver_content(decode_publication(content_by_id[publication_id]))
            else:
                logger.warning("Publication purged before delivery: id=%s", publication_id)
                self._resync()

    def _deliver_content(self, content: PublicationContent) -> None:
        for frame in content.frames:
            for user_id in frame.user_ids:
                for connection in self._get_connections(str(user_id)):
                    connection.send_frame(frame.text)
        if content.ended_session_ids:
            for connection in self._list_connections():
                if str(connection.identity.session_id) in content.ended_session_ids:
                    connection.close(CloseCode.SESSION_ENDED)

    def _check_sessions_forever(self) -> NoReturn:
        """Close the sockets of sessions that expire, which no publication announces."""
        while True:
            time.sleep(SESSION_CHECK_INTERVAL_S)
            try:
                self._close_ended_sessions()
            except Exception:
                logger.exception("Checking the sessions of open sockets failed")

    def _close_ended_sessions(self) -> None:
        connections = self._list_connections()
        session_ids = [connection.identity.session_id for connection in connections]
        with self._app.app_context():
            live_session_ids = filter_live_session_ids(session_ids, now=get_now())
        for connection in connections:
            if connection.identity.session_id not in live_session_ids:
                connection.close(CloseCode.SESSION_ENDED)


def get_socket_hub() -> SocketHub:
    hub: SocketHub = current_app.extensions["crewpin.socket_hub"]
    return hub
