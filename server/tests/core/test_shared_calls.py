import threading
from concurrent.futures import ThreadPoolExecutor
from itertools import count

import pytest

from crewpin.core.shared_calls import SharedCalls
from tests.support.waiting import wait_until


class ObservedKey(str):
    """Counts its dictionary lookups, which shows that a caller has arrived."""

    lookup_count = 0

    def __hash__(self):
        self.lookup_count += 1
        return super().__hash__()


def run_during_first_call(keys, function):
    """Request each key while a call with the key "a" is running. Return that call's result, and the futures."""
    calls, has_started, may_finish = SharedCalls(), threading.Event(), threading.Event()

    def block_until_released():
        has_started.set()
        may_finish.wait(10)
        return "first"

    with ThreadPoolExecutor() as executor:
        first = executor.submit(calls.run_call, "a", block_until_released)
        has_started.wait(10)
        observed_keys = [ObservedKey(key) for key in keys]
        futures = [executor.submit(calls.run_call, key, function) for key in observed_keys]
        wait_until(lambda: all(key.lookup_count for key in observed_keys))
        may_finish.set()
    return first.result(), futures


def test_caller_does_not_get_the_result_of_a_call_that_had_started():
    first_result, (future,) = run_during_first_call(["a"], lambda: "second")

    assert (first_result, future.result()) == ("first", "second")


def test_waiting_callers_with_equal_keys_share_one_call():
    _, futures = run_during_first_call(["a", "a", "a"], count(1).__next__)

    assert [future.result() for future in futures] == [1, 1, 1]


def test_waiting_callers_with_different_keys_share_nothing():
    _, futures = run_during_first_call(["a", "b"], count(1).__next__)

    assert {future.result() for future in futures} == {1, 2}


def test_error_reaches_every_waiting_caller():
    _, futures = run_during_first_call(["a", "a"], lambda: 1 / 0)

    assert [type(future.exception()) for future in futures] == [ZeroDivisionError] * 2


def test_call_runs_after_one_that_failed():
    calls = SharedCalls()
    with pytest.raises(ZeroDivisionError):
        calls.run_call("a", lambda: 1 / 0)

    assert calls.run_call("a", lambda: "result") == "result"
