from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent

from crewpin.core.errors import ApiError

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread_pool(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run CPU-bound work off the event loop. function gets no Flask context and must not use the database."""

    def call_function() -> Result | ApiError:
        # gevent prints the traceback of every exception in its pool, and a refusal is not a crash.
        try:
            return function(*args, **kwargs)
        except ApiError as error:
            # The pool keeps its last result, and a traceback holds function's locals, such as a decoded image.
            error.__cause__ = error.__context__ = None
            return error.with_traceback(None)

    outcome = gevent.get_hub().threadpool.apply(call_function)
    if isinstance(outcome, ApiError):
        raise outcome
    return outcome
