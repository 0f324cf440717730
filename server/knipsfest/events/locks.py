"""The lock that orders all writes to one event.

Uploads, ratings, reports and blocks take it shared, along with a lock on the caller, and then lock rows in the order
photo, task. Every other write takes it exclusively, finalization included. A transaction that also locks a user's row
locks that first, and one that locks several events locks them in id order. Together these orders rule out deadlocks.

These are advisory locks, which queue fairly. With FOR SHARE on the event row, a stream of ratings could starve an
exclusive request.
"""

from enum import Enum, auto
from uuid import UUID

from sqlalchemy import Function, SQLColumnExpression, Text, Uuid, bindparam, cast, func, select
from sqlalchemy.orm import Session

EVENT_KEY_SEED = 0
CALLER_KEY_SEED = 1


class LockMode(Enum):
    SHARED = auto()
    EXCLUSIVE = auto()


def build_lock_key(row_id: SQLColumnExpression[UUID], seed: int) -> Function[int]:
    return func.hashtextextended(cast(row_id, Text), seed)


def build_lock_calls(event_id: SQLColumnExpression[UUID], mode: LockMode) -> list[Function[None]]:
    """Return the SQL calls that take the lock. Their own statement sees the rows as they were before the wait.

    The shared mode needs the parameter `user_id`: it runs that user's writes one at a time.
    """
    event_key = build_lock_key(event_id, EVENT_KEY_SEED)
    if mode is LockMode.EXCLUSIVE:
        return [func.pg_advisory_xact_lock(event_key)]
    caller_key = build_lock_key(bindparam("user_id", type_=Uuid), CALLER_KEY_SEED)
    return [func.pg_advisory_xact_lock_shared(event_key), func.pg_advisory_xact_lock(caller_key)]


LOCK_EVENT = select(*build_lock_calls(bindparam("event_id", type_=Uuid), LockMode.EXCLUSIVE))


def lock_event(session: Session, event_id: UUID) -> None:
    """Hold the exclusive lock until the transaction ends. Read the clock and the rows only afterwards."""
    session.execute(LOCK_EVENT, {"event_id": event_id})
