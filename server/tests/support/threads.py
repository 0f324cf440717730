import time
from concurrent.futures import ThreadPoolExecutor
from threading import Event

# More threads than the pool has connections, so that requests also wait for one.
THREAD_COUNT = 16
TIMEOUT_SECONDS = 60


def run_concurrently(functions):
    """Start the functions together and return their results in order."""
    start_signal = Event()

    def run_after_signal(function):
        start_signal.wait()
        return function()

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = [executor.submit(run_after_signal, function) for function in functions]
        start_signal.set()
    return [future.result() for future in futures]


def run_in_thread(function):
    """Run a request from inside another one, with a Flask context of its own."""
    return run_concurrently([function])[0]


def wait_until(is_satisfied):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_satisfied():
        assert time.monotonic() < deadline, f"condition was not satisfied within {TIMEOUT_SECONDS} s"
        time.sleep(0.005)
