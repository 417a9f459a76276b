import time
from typing import IO

CHUNK_BYTES = 16 * 1024
PAUSE_S = 0.001


class YieldingStream:
    """A request body that lets the worker's other requests run between chunks.

    gevent switches only when a read would block, so a fast sender would otherwise occupy the worker until it is done.
    """

    def __init__(self, stream: IO[bytes]) -> None:
        self._stream = stream

    def read(self, size: int = -1) -> bytes:
        time.sleep(PAUSE_S)
        return self._stream.read(min(size, CHUNK_BYTES))
