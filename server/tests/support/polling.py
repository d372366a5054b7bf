import time

DEFAULT_TIMEOUT_SECONDS = 30


def wait_until(get_value, timeout_seconds=DEFAULT_TIMEOUT_SECONDS):
    """Poll `get_value` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"No result within timeout_seconds={timeout_seconds}"
        time.sleep(0.02)
    return value
