from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from knipsfest.errors import InvalidFieldError
from knipsfest.tasks.windows import TaskState, Window, get_task_state, is_upload_in_time, resolve_window
from tests.support.api import STARTS_AT

EVENT_WINDOW = Window(STARTS_AT, STARTS_AT + timedelta(minutes=10))
# Whole minutes in a short range, so that generated instants often fall exactly on a boundary.
instants = st.integers(-3, 23).map(lambda minute: STARTS_AT + timedelta(minutes=minute))
windows = st.lists(instants, min_size=2, max_size=2, unique=True).map(lambda pair: Window(*sorted(pair)))


@given(instants, instants)
def test_custom_window_is_accepted_exactly_if_it_is_inside_the_event(opens_at, closes_at):
    if EVENT_WINDOW.opens_at <= opens_at < closes_at <= EVENT_WINDOW.closes_at:
        assert resolve_window(EVENT_WINDOW, opens_at, closes_at) == (opens_at, closes_at)
    else:
        with pytest.raises(InvalidFieldError):
            resolve_window(EVENT_WINDOW, opens_at, closes_at)


@given(windows, instants)
def test_task_is_open_from_opens_at_until_before_closes_at(window, now):
    assert (get_task_state(window, now) is TaskState.OPEN) == (window.opens_at <= now < window.closes_at)


@given(windows, st.lists(instants))
def test_state_never_moves_backwards(window, times):
    states = [get_task_state(window, now) for now in sorted(times)]

    assert states == sorted(states, key=[TaskState.UPCOMING, TaskState.OPEN, TaskState.CLOSED].index)


@given(windows, instants, st.integers(0, 600))
def test_capture_before_closing_is_in_time_throughout_the_grace_period(window, captured_at, delay_seconds):
    arrived_at = window.closes_at + timedelta(seconds=delay_seconds)

    assert is_upload_in_time(window, captured_at, arrived_at) == (captured_at < window.closes_at)
