"""What a service function works with: settings, external services and the database sessions."""

from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID

from flask import Flask, current_app, g
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from knipsfest.clock import Clock
from knipsfest.config import Settings
from knipsfest.database import Database
from knipsfest.live_updates import Change, LiveUpdates
from knipsfest.mail import MailSender
from knipsfest.push import PushSender
from knipsfest.storage import PhotoStorage


@dataclass(frozen=True)
class Services:
    """The dependencies that an entry point chooses. `push_sender` is None without a push gateway."""

    clock: Clock
    storage: PhotoStorage
    mail_sender: MailSender
    push_sender: PushSender | None
    live_updates: LiveUpdates


class Context:
    """One request, job run or command. It holds at most one database connection at a time."""

    def __init__(self, settings: Settings, services: Services, database: Database) -> None:
        self.settings = settings
        self.services = services
        self.database = database
        self._session: Session | None = None
        self._read_session: Session | None = None
        self._commit_callbacks: list[Callable[[], None]] = []

    @property
    def session(self) -> Session:
        """The session for writes and locks, which holds a connection only while a transaction is open.

        Using it closes the read session, whose objects then no longer follow the database.
        """
        if self._read_session is not None:
            # Raises if one of those objects was changed, because the change would otherwise be lost silently.
            self._read_session.flush()
            self._close_read_session()
        if self._session is None:
            self._session = self.database.create_session()
        return self._session

    @property
    def read_session(self) -> Session:
        """`session` during a transaction, so that a write sees its own changes; otherwise one that starts none."""
        if self._session is not None and self._session.in_transaction():
            return self._session
        if self._read_session is None:
            self._read_session = self.database.create_read_session()
        return self._read_session

    def now(self) -> datetime:
        return self.services.clock.now()

    def call_after_commit(self, callback: Callable[[], None]) -> None:
        """Defer an effect outside the database until the current transaction has been committed."""
        self._commit_callbacks.append(callback)

    def publish_change(self, event_id: UUID, *changes: Change, removed_photo_ids: list[UUID] | None = None) -> None:
        """Tell the event's members after the commit."""
        publish = self.services.live_updates.publish_change
        self.call_after_commit(partial(publish, event_id, *changes, removed_photo_ids=removed_photo_ids or []))

    def commit_transaction(self) -> None:
        callbacks, self._commit_callbacks = self._commit_callbacks, []
        self.session.commit()
        for callback in callbacks:
            callback()

    def close_session(self) -> None:
        """Roll back what is uncommitted and release the connection. A later use starts a new session."""
        self._commit_callbacks.clear()
        self._close_read_session()
        session, self._session = self._session, None
        if session is not None:
            # A lost connection has nothing left to roll back, and must not turn a finished response into a 500.
            with suppress(OperationalError):
                session.close()

    def _close_read_session(self) -> None:
        if self._read_session is not None:
            self._read_session.close()
            self._read_session = None


def register_context(app: Flask, settings: Settings, services: Services, database: Database) -> None:
    app.extensions["knipsfest"] = partial(Context, settings, services, database)

    @app.teardown_appcontext
    def close_context(_error: BaseException | None) -> None:
        if "context" in g:
            g.context.close_session()


def get_context() -> Context:
    """Return the `Context` of the current Flask application context."""
    if "context" not in g:
        g.context = current_app.extensions["knipsfest"]()
    context: Context = g.context
    return context
