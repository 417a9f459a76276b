"""Lets concurrent requests share the result of one expensive read."""

import threading
from collections.abc import Callable, Hashable
from concurrent.futures import Future
from typing import Generic, TypeVar

Key = TypeVar("Key", bound=Hashable)
Result = TypeVar("Result")


class SharedCalls(Generic[Key, Result]):
    """Runs one call at a time. Callers that wait with equal keys share the next call, and must not change its result.

    A call that has started is never shared, so a result is never older than the request for it.
    """

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._waiting_futures: dict[Key, Future[Result]] = {}

    def run_call(self, key: Key, function: Callable[[], Result]) -> Result:
        own_future: Future[Result] = Future()
        future = self._waiting_futures.setdefault(key, own_future)
        if future is own_future:
            with self._lock:
                del self._waiting_futures[key]
                try:
                    future.set_result(function())
                except Exception as error:  # noqa: BLE001 - result() raises it in every caller
                    future.set_exception(error)
        return future.result()
