"""Rules for the interval in which a task accepts photos."""

from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import NamedTuple

from knipsfest.clock import format_instant
from knipsfest.errors import InvalidFieldError

GRACE_PERIOD = timedelta(minutes=10)


class TaskState(StrEnum):
    UPCOMING = auto()
    OPEN = auto()
    CLOSED = auto()


class Window(NamedTuple):
    opens_at: datetime
    closes_at: datetime


def get_task_state(window: Window, now: datetime) -> TaskState:
    if now < window.opens_at:
        return TaskState.UPCOMING
    return TaskState.OPEN if now < window.closes_at else TaskState.CLOSED


def is_upload_in_time(window: Window, captured_at: datetime, arrived_at: datetime) -> bool:
    return captured_at < window.closes_at and arrived_at <= window.closes_at + GRACE_PERIOD


def resolve_window(
    event_window: Window, opens_at: datetime | None, closes_at: datetime | None, field_prefix: str = ""
) -> Window:
    """Return the validated custom window, or `event_window` if neither instant is given."""
    if opens_at is None and closes_at is None:
        return event_window
    if opens_at is None:
        raise InvalidFieldError(f"{field_prefix}opensAt", "is required when closesAt is given")
    if closes_at is None:
        raise InvalidFieldError(f"{field_prefix}closesAt", "is required when opensAt is given")
    if opens_at < event_window.opens_at:
        starts_at = format_instant(event_window.opens_at)
        raise InvalidFieldError(f"{field_prefix}opensAt", f"must not be before the event's startsAt ({starts_at})")
    if closes_at > event_window.closes_at:
        ends_at = format_instant(event_window.closes_at)
        raise InvalidFieldError(f"{field_prefix}closesAt", f"must not be after the event's endsAt ({ends_at})")
    if closes_at <= opens_at:
        raise InvalidFieldError(f"{field_prefix}closesAt", f"must be after opensAt ({format_instant(opens_at)})")
    return Window(opens_at, closes_at)
