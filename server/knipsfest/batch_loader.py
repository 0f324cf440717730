"""Lets concurrent requests share one lookup."""

import threading
import time
from collections.abc import Callable, Mapping
from concurrent.futures import Future
from typing import Generic, TypeVar

Key = TypeVar("Key")
Value = TypeVar("Value")


class BatchLoader(Generic[Key, Value]):
    """Calls `load_batch` once for all keys that are requested within `window_seconds` of the first.

    This is no cache: a batch is closed before it is loaded, so each value is read after its caller asked for it.
    """

    def __init__(self, load_batch: Callable[[list[Key]], Mapping[Key, Value]], window_seconds: float) -> None:
        self._load_batch = load_batch
        self._window_seconds = window_seconds
        self._lock = threading.Lock()
        self._open_keys: list[Key] = []
        self._open_result: Future[Mapping[Key, Value]] = Future()

    def load_value(self, key: Key) -> Value | None:
        """Return the value, or None if `load_batch` omits `key`. If a batch fails, each of its callers raises."""
        with self._lock:
            is_first_key = not self._open_keys
            self._open_keys.append(key)
            result = self._open_result
        if is_first_key:
            try:
                result.set_result(self._load_batch(self._collect_keys()))
            except BaseException as error:  # Also the exit of a greenlet, which must not leave the others waiting.
                result.set_exception(error)
        return result.result().get(key)

    def _collect_keys(self) -> list[Key]:
        """Wait for further keys, then close the batch."""
        keys = self._open_keys
        try:
            time.sleep(self._window_seconds)
        finally:
            with self._lock:
                self._open_keys, self._open_result = [], Future()
        return keys
