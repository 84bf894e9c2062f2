import socket
import time


def wait_until(get_result, timeout=20):
    """Poll `get_result` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"The condition stayed false for {timeout} s."
        time.sleep(0.02)
    return result


def get_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]
