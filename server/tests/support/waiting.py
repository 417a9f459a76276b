import time

TIMEOUT_S = 30


def wait_until(get_result):
    """Poll get_result until it returns a true value, and return that value."""
    deadline = time.monotonic() + TIMEOUT_S
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"Condition not met within {TIMEOUT_S} s"
        time.sleep(0.05)
    return result
