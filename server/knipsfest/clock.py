"""The one source of the current time."""

from datetime import UTC, datetime
from functools import lru_cache
from typing import Protocol


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current instant in UTC."""


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def format_instant(instant: datetime) -> str:
    """Format `instant` as JavaScript's `toISOString` does: UTC with milliseconds."""
    return _format_utc_instant(instant.astimezone(UTC))


# Responses repeat the same task windows, upload times and URL expiry for every member.
@lru_cache(maxsize=4096)
def _format_utc_instant(instant: datetime) -> str:
    return instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")
