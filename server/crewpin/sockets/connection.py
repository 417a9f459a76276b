"""The outgoing side of one socket."""

import socket
from contextlib import suppress
from dataclasses import dataclass
from enum import IntEnum
from uuid import UUID

import gevent
from simple_websocket import ConnectionClosed, Server
from wsproto.utilities import LocalProtocolError

MAX_QUEUED_FRAME_COUNT = 1000
CLOSE_TIMEOUT_S = 5


class CloseCode(IntEnum):
    NORMAL = 1000
    POLICY_VIOLATION = 1008
    SERVICE_RESTART = 1012
    SESSION_ENDED = 4401


@dataclass(frozen=True, slots=True)
class SocketIdentity:
    user_id: UUID
    session_id: UUID


class Connection:
    """Queues frames for one socket, so that a slow reader delays no other.

    The writer greenlet exists only while frames are queued: an idle one would hold its stack for every socket.
    Greenlets switch only on I/O, so the state needs no lock.
    """

    def __init__(self, identity: SocketIdentity) -> None:
        self.identity = identity
        self.is_closing = False
        self._queue: list[str | CloseCode] = []
        self._websocket: Server | None = None
        self._writer: gevent.Greenlet[[Server], None] | None = None

    def attach_websocket(self, websocket: Server) -> None:
        """Start writing, beginning with the frames that were queued during the handshake."""
        self._websocket = websocket
        self._start_writer()

    def send_frame(self, text: str) -> None:
        if self.is_closing:
            return
        if len(self._queue) < MAX_QUEUED_FRAME_COUNT:
            self._queue.append(text)
            self._start_writer()
        else:
            self.close(CloseCode.POLICY_VIOLATION)
            # The writer is blocked on the peer, so the close frame would never be sent.
            self._shut_down_transport()

    def close(self, code: CloseCode) -> None:
        """Close the socket after the frames that are already queued."""
        if not self.is_closing:
            self.is_closing = True
            self._queue.append(code)
            self._start_writer()

    def wait_until_closed(self) -> None:
        if self._writer is not None:
            self._writer.join(CLOSE_TIMEOUT_S)
        self._shut_down_transport()

    def _start_writer(self) -> None:
        if self._queue and self._websocket is not None and self._writer is None:
            self._writer = gevent.spawn(self._write_queue, self._websocket)

    def _write_queue(self, websocket: Server) -> None:
        try:
            while self._queue:
                item = self._queue.pop(0)
                if isinstance(item, CloseCode):
                    websocket.close(item.value)
                    self._shut_down_transport()
                else:
                    websocket.send(item)
        except (ConnectionClosed, LocalProtocolError, OSError):
            # The peer has gone.
            self.is_closing = True
            self._shut_down_transport()
        finally:
            self._writer = None

    def _shut_down_transport(self) -> None:
        """Wake the greenlets that are blocked on the socket."""
        if self._websocket is not None:
            with suppress(OSError):
                self._websocket.sock.shutdown(socket.SHUT_RDWR)
