from datetime import UTC, datetime, timedelta


class SettableClock:
    """The system clock with an offset: once set, it runs on from there."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, instant: datetime) -> None:
        self._offset = instant - datetime.now(UTC)
