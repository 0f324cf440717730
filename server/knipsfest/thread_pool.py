"""Runs blocking calls outside gevent's event loop."""

from collections.abc import Callable
from functools import cached_property
from typing import TypeVar

from gevent import monkey
from gevent.threadpool import ThreadPool
from gevent.util import wrap_errors

Result = TypeVar("Result")


class NativeThreadPool:
    """A bounded pool for work that would otherwise stall every request of a gevent worker."""

    def __init__(self, thread_count: int) -> None:
        self._thread_count = thread_count

    @cached_property
    def _pool(self) -> ThreadPool:
        # Created on first use, because the pool belongs to the event loop of the forked worker.
        return ThreadPool(self._thread_count)

    def run_function(self, function: Callable[[], Result]) -> Result:
        """Return the result of `function`. Without gevent the caller has its own thread, so it runs there."""
        if not monkey.is_module_patched("socket"):
            return function()
        # Returned rather than raised, because gevent prints a traceback for every exception in a pool thread.
        outcome: Result | Exception = self._pool.apply(wrap_errors((Exception,), function))
        if isinstance(outcome, Exception):
            raise outcome
        return outcome
