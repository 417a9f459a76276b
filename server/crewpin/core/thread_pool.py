from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread_pool(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run CPU-bound work off the event loop. function gets no Flask context and must not use the database."""
    return gevent.get_hub().threadpool.apply(function, args, kwargs)
