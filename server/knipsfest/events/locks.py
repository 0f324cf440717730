"""The lock that orders all writes to one event.

Uploads, ratings, reports and blocks take it shared, and then lock rows in the order membership, photo, task. Every
other write takes it exclusively, finalization included. A transaction that also locks a user locks the user first, and
one that locks several events locks them in id order. Together these orders rule out deadlocks.
"""

from enum import Enum, auto
from uuid import UUID

from sqlalchemy import Function, SQLColumnExpression, Text, Uuid, bindparam, cast, func, select
from sqlalchemy.orm import Session


class LockMode(Enum):
    SHARED = auto()
    EXCLUSIVE = auto()


def build_lock_call(event_id: SQLColumnExpression[UUID], mode: LockMode) -> Function[None]:
    """Return the SQL call that takes the lock. Its statement sees the rows as they were before the wait."""
    # Advisory locks queue fairly. With FOR SHARE on the event row, a stream of ratings could starve an exclusive one.
    lock_function = func.pg_advisory_xact_lock_shared if mode is LockMode.SHARED else func.pg_advisory_xact_lock
    return lock_function(func.hashtextextended(cast(event_id, Text), 0))


LOCK_STATEMENTS = {mode: select(build_lock_call(bindparam("event_id", type_=Uuid), mode)) for mode in LockMode}


def lock_event(session: Session, event_id: UUID, mode: LockMode) -> None:
    """Wait for the lock and hold it until the transaction ends. Read the clock and the rows only afterwards."""
    session.connection().execute(LOCK_STATEMENTS[mode], {"event_id": event_id})
