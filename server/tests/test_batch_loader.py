from functools import partial
from threading import Event, Thread

import pytest

from knipsfest.batch_loader import BatchLoader
from tests.support.threads import run_concurrently

LONG_WINDOW_SECONDS = 0.5


def test_each_caller_gets_the_value_of_its_own_key():
    loader = BatchLoader(lambda keys: {key: key * 2 for key in keys}, window_seconds=0.001)

    values = run_concurrently([partial(loader.load_value, key) for key in range(50)])

    assert values == [key * 2 for key in range(50)]


def test_omitted_key_has_no_value():
    assert BatchLoader(lambda keys: {}, window_seconds=0).load_value("key") is None


def test_concurrent_callers_share_a_batch():
    loader = BatchLoader(lambda keys: dict.fromkeys(keys, len(keys)), LONG_WINDOW_SECONDS)

    batch_sizes = run_concurrently([partial(loader.load_value, key) for key in range(8)])

    assert max(batch_sizes) > 1


def test_caller_does_not_join_a_batch_that_is_being_loaded():
    first_load_started, second_call_finished = Event(), Event()

    def load_batch(keys):
        if first_load_started.is_set():
            return {"key": "current"}
        first_load_started.set()
        second_call_finished.wait(timeout=10)
        return {"key": "outdated"}

    loader = BatchLoader(load_batch, window_seconds=0)
    first_caller = Thread(target=loader.load_value, args=["key"])
    first_caller.start()
    first_load_started.wait(timeout=10)

    value = loader.load_value("key")
    second_call_finished.set()
    first_caller.join()

    assert value == "current"


def test_every_caller_of_a_failed_batch_raises():
    def raise_connection_error(keys):
        raise ConnectionError(len(keys))

    loader = BatchLoader(raise_connection_error, LONG_WINDOW_SECONDS)

    def expect_connection_error(key):
        with pytest.raises(ConnectionError) as raised:
            loader.load_value(key)
        return raised.value.args[0]

    batch_sizes = run_concurrently([partial(expect_connection_error, key) for key in range(8)])

    assert max(batch_sizes) > 1
