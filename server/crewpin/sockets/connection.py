"""The outgoing side of one socket."""

import socket
from contextlib import suppress
from dataclasses import dataclass
from enum import IntEnum
from queue import SimpleQueue
from uuid import UUID

from simple_websocket import ConnectionClosed, Server
from wsproto.utilities import LocalProtocolError

MAX_QUEUED_FRAME_COUNT = 1000


class CloseCode(IntEnum):
    NORMAL = 1000
    POLICY_VIOLATION = 1008
    SERVICE_RESTART = 1012
    SESSION_ENDED = 4401


@dataclass(frozen=True)
class SocketIdentity:
    user_id: UUID
    session_id: UUID


class Connection:
    """Queues frames for one socket, so that a slow reader delays no other."""

    def __init__(self, identity: SocketIdentity) -> None:
        self.identity = identity
        self.is_closing = False
        self._queue: SimpleQueue[str | CloseCode] = SimpleQueue()
        self._websocket: Server | None = None

    def send_frame(self, text: str) -> None:
        if self.is_closing:
            return
        if self._queue.qsize() < MAX_QUEUED_FRAME_COUNT:
            self._queue.put(text)
        else:
            # The writer is blocked on the peer, so a close frame would never be sent.
            self.close(CloseCode.POLICY_VIOLATION)
            self.abort()

    def close(self, code: CloseCode) -> None:
        """Close the socket after the frames that are already queued."""
        self.is_closing = True
        self._queue.put(code)

    def write_until_closed(self, websocket: Server) -> None:
        self._websocket = websocket
        # Each of these errors means that the peer has already gone.
        with suppress(ConnectionClosed, LocalProtocolError, OSError):
            while isinstance(item := self._queue.get(), str):
                websocket.send(item)
            websocket.close(item.value)
        self.abort()

    def abort(self) -> None:
        """Shut the transport down, which wakes the threads that are blocked on it."""
        if self._websocket is not None:
            with suppress(OSError):
                self._websocket.sock.shutdown(socket.SHUT_RDWR)
