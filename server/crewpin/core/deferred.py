"""Moves the publication of live updates out of busy requests, and merges repeated ones."""

import logging
import threading
from collections.abc import Callable, Hashable, Iterable

from flask import Flask, current_app
from sqlalchemy import event
from sqlalchemy.orm import Session

from crewpin.core.database import db

logger = logging.getLogger(__name__)

Call = tuple[Callable[..., None], tuple[Hashable, ...]]

DEFAULT_DELAY_S = 0.25


class DeferredCalls:
    """One process's pending calls. A timer runs them `delay_s` after the first is added."""

    def __init__(self, app: Flask) -> None:
        self.delay_s = DEFAULT_DELAY_S
        self._app = app
        self._lock = threading.Lock()
        self._pending: dict[Call, None] = {}
        self._timer: threading.Timer | None = None

    def add_calls(self, calls: Iterable[Call]) -> None:
        with self._lock:
            self._pending.update(dict.fromkeys(calls))
            if self._timer is None:
                self._timer = threading.Timer(self.delay_s, self.run_pending)
                self._timer.daemon = True
                self._timer.start()

    def take_pending(self) -> list[Call]:
        with self._lock:
            calls = list(self._pending)
            self._pending.clear()
            if self._timer is not None:
                self._timer.cancel()
                self._timer = None
        return calls

    def run_pending(self) -> None:
        for function, arguments in self.take_pending():
            with self._app.app_context():
                try:
                    function(*arguments)
                    db.session.commit()
                except Exception:
                    logger.exception("Deferred call failed: function=%s", function.__name__)


def init_deferred_calls(app: Flask) -> None:
    app.extensions["crewpin.deferred_calls"] = DeferredCalls(app)


def get_deferred_calls() -> DeferredCalls:
    deferred_calls: DeferredCalls = current_app.extensions["crewpin.deferred_calls"]
    return deferred_calls


def defer_call(function: Callable[..., None], *arguments: Hashable) -> None:
    """Run `function(*arguments)` in its own transaction, shortly after the current one commits.

    Equal calls that are pending together run once. A call is lost if the process stops first, so
    this suits only updates that a client also gets by resyncing.
    """
    db.session.info.setdefault("deferred_calls", []).append((function, arguments))


@event.listens_for(db.session, "after_commit")
def _schedule_deferred_calls(session: Session) -> None:
    if "deferred_calls" in session.info and not session.in_nested_transaction():
        get_deferred_calls().add_calls(session.info.pop("deferred_calls"))
