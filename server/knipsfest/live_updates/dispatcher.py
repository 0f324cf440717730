"""Delivers the notifications of all server processes to the sockets of this one.

Sockets are not subscribed to events. The recipients of each message are read from the memberships when it is sent, so
a lost notification cannot leave a removed guest subscribed. One loop sends everything, in order, so nothing about an
event follows its `access_revoked`.
"""

import itertools
import logging
import threading
import time
from collections.abc import Collection, Mapping
from typing import get_args
from uuid import UUID

import psycopg
from flask_socketio import SocketIO
from sqlalchemy import Engine, select

from knipsfest.live_updates.notifications import (
    CHANNEL,
    AccessLossNotification,
    Change,
    ChangeNotification,
    notification_adapter,
)
from knipsfest.memberships.models import IS_ACTIVE, Membership

# A message to 600 sockets costs more CPU than an upload, and a busy server should announce a photo within 2 s.
COALESCING_INTERVAL_SECONDS = 1.0
# Ratings arrive all evening, and the app waits 10 s or more before it refetches their counts anyway.
INTERVALS_PER_RATING_MESSAGE = 6
RECONNECT_DELAY_SECONDS = 1.0
LISTEN_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


class Dispatcher:
    def __init__(self, socketio: SocketIO, engine: Engine) -> None:
        self._socketio = socketio
        self._engine = engine
        self._user_ids_by_socket: dict[str, UUID] = {}
        self._pending_changes: dict[UUID, ChangeNotification] = {}
        self._start_lock = threading.Lock()
        self._is_started = False
        self._listening = threading.Event()

    def add_socket(self, socket_id: str, user_id: UUID) -> None:
        """Register a socket. The first one starts the loop, so commands and the jobs process never listen."""
        with self._start_lock:
            if not self._is_started:
                self._is_started = True
                self._socketio.start_background_task(self._run_forever)
        self._listening.wait(LISTEN_TIMEOUT_SECONDS)
        self._user_ids_by_socket[socket_id] = user_id

    def remove_socket(self, socket_id: str) -> None:
        self._user_ids_by_socket.pop(socket_id, None)

    def _run_forever(self) -> None:
        while True:
            try:
                self._listen_and_deliver()
            except Exception:
                logger.exception("live updates are interrupted; reconnecting in %s s", RECONNECT_DELAY_SECONDS)
            self._listening.clear()
            time.sleep(RECONNECT_DELAY_SECONDS)

    def _listen_and_deliver(self) -> None:
        url = self._engine.url.set(drivername="postgresql").render_as_string(hide_password=False)
        # Keepalives detect a database host that disappeared without closing this otherwise silent connection.
        with psycopg.connect(
            url, autocommit=True, connect_timeout=LISTEN_TIMEOUT_SECONDS, keepalives_idle=10, keepalives_interval=3
        ) as connection:
            connection.execute(f"LISTEN {CHANNEL}")
            self._mark_all_events_changed()
            self._listening.set()
            for interval_number in itertools.count(1):
                for received in connection.notifies(timeout=COALESCING_INTERVAL_SECONDS):
                    notification = notification_adapter.validate_json(received.payload)
                    if isinstance(notification, ChangeNotification):
                        self._merge_change(notification)
                    else:
                        self._send_access_loss(notification)
                self._send_pending_changes(defer_ratings=interval_number % INTERVALS_PER_RATING_MESSAGE != 0)

    def _mark_all_events_changed(self) -> None:
        """Make every connected client refetch, because notifications sent while not listening are lost."""
        user_ids = set(self._user_ids_by_socket.copy().values())
        query = select(Membership.event_id).distinct().where(Membership.user_id.in_(user_ids), IS_ACTIVE)
        with self._engine.connect() as connection:
            event_ids = connection.scalars(query).all()
        for event_id in event_ids:
            self._merge_change(ChangeNotification(event_id=event_id, changes=set(get_args(Change))))

    def _merge_change(self, notification: ChangeNotification) -> None:
        pending = self._pending_changes.setdefault(notification.event_id, notification)
        pending.changes |= notification.changes
        pending.removed_photo_ids |= notification.removed_photo_ids

    def _send_access_loss(self, notification: AccessLossNotification) -> None:
        self._emit_to_users(notification.name, {"eventId": str(notification.event_id)}, set(notification.user_ids))

    def _send_pending_changes(self, defer_ratings: bool) -> None:
        for event_id, pending in list(self._pending_changes.items()):
            if defer_ratings and pending.changes == {"ratings"}:
                continue
            query = select(Membership.user_id).where(Membership.event_id == event_id, IS_ACTIVE)
            with self._engine.connect() as connection:
                member_user_ids = set(connection.scalars(query))
            payload = {
                "eventId": str(event_id),
                "changes": sorted(pending.changes),
                "removedPhotoIds": sorted(map(str, pending.removed_photo_ids)),
            }
            self._emit_to_users(pending.name, payload, member_user_ids)
            del self._pending_changes[event_id]

    def _emit_to_users(self, name: str, payload: Mapping[str, object], user_ids: Collection[UUID | None]) -> None:
        socket_ids = [sid for sid, user_id in self._user_ids_by_socket.copy().items() if user_id in user_ids]
        # Socket.IO treats an empty recipient list as a broadcast to every socket.
        if socket_ids:
            self._socketio.emit(name, payload, to=socket_ids)  # type: ignore[arg-type]  # The stubs omit lists.
