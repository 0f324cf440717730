import logging
import threading
from collections.abc import Iterable
from typing import Protocol
from uuid import UUID

from sqlalchemy import URL, Text, bindparam, create_engine, func, select
from sqlalchemy.exc import SQLAlchemyError

from knipsfest.live_updates.notifications import (
    CHANNEL,
    MAX_IDS_PER_NOTIFICATION,
    AccessLossNotification,
    Change,
    ChangeNotification,
    Notification,
)

# Ratings are the most frequent write, so a process sends one notification for all that arrive within this time.
RATING_BATCH_SECONDS = 1.0

SEND_NOTIFICATION = select(func.pg_notify(CHANNEL, bindparam("payload", type_=Text)))

logger = logging.getLogger(__name__)


class LiveUpdates(Protocol):
    """Call these after the commit, from any process. They never raise: the app is correct without a message."""

    def publish_change(self, event_id: UUID, *changes: Change, removed_photo_ids: Iterable[UUID] = ()) -> None:
        """Send `event_changed` to the event's current members, merged with its other recent changes."""

    def revoke_access(self, event_id: UUID, user_id: UUID) -> None:
        """Send a former member `access_revoked`, their last message about the event."""

    def notify_event_deleted(self, event_id: UUID, user_ids: Iterable[UUID]) -> None:
        """Send `event_deleted` to `user_ids`, the members at the time of the deletion."""


class PostgresLiveUpdates:
    def __init__(self, database_url: str | URL) -> None:
        # A separate pool, so that a request that holds a connection never waits for a second one of the same pool.
        self._engine = create_engine(
            database_url,
            isolation_level="AUTOCOMMIT",
            pool_size=2,
            max_overflow=0,
            pool_timeout=2,
            pool_pre_ping=True,
            connect_args={"connect_timeout": 2},
        )
        self._rating_timers: dict[UUID, threading.Timer] = {}

    def publish_change(self, event_id: UUID, *changes: Change, removed_photo_ids: Iterable[UUID] = ()) -> None:
        if changes == ("ratings",):
            self._schedule_rating_change(event_id)
            return
        for batch in _split_ids(removed_photo_ids) or [[]]:
            self._send_notification(
                ChangeNotification(event_id=event_id, changes=set(changes), removed_photo_ids=set(batch))
            )

    def revoke_access(self, event_id: UUID, user_id: UUID) -> None:
        self._send_notification(AccessLossNotification(name="access_revoked", event_id=event_id, user_ids=[user_id]))

    def notify_event_deleted(self, event_id: UUID, user_ids: Iterable[UUID]) -> None:
        for batch in _split_ids(user_ids):
            self._send_notification(AccessLossNotification(name="event_deleted", event_id=event_id, user_ids=batch))

    def close_connections(self) -> None:
        self._engine.dispose()

    def _schedule_rating_change(self, event_id: UUID) -> None:
        timer = threading.Timer(RATING_BATCH_SECONDS, self._send_rating_change, [event_id])
        if self._rating_timers.setdefault(event_id, timer) is timer:
            timer.start()

    def _send_rating_change(self, event_id: UUID) -> None:
        del self._rating_timers[event_id]
        self._send_notification(ChangeNotification(event_id=event_id, changes={"ratings"}))

    def _send_notification(self, notification: Notification) -> None:
        try:
            with self._engine.connect() as connection:
                connection.execute(SEND_NOTIFICATION, {"payload": notification.model_dump_json()})
        except SQLAlchemyError as error:
            logger.warning("dropped %s for event %s: %s", notification.name, notification.event_id, error)


def _split_ids(ids: Iterable[UUID]) -> list[list[UUID]]:
    id_list = list(ids)
    starts = range(0, len(id_list), MAX_IDS_PER_NOTIFICATION)
    return [id_list[start : start + MAX_IDS_PER_NOTIFICATION] for start in starts]
