import time

TIMEOUT_S = 30


def wait_until(get_result, *, timeout_s=TIMEOUT_S):
    """Poll get_result until it returns a true value, and return that value."""
    deadline = time.monotonic() + timeout_s
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"Condition not met within {timeout_s} s"
        time.sleep(0.05)
    return result
