"""The lock that orders all writes to one event.

Uploads, ratings, reports and blocks take it shared, and then lock rows in the order membership, photo, task. Every
other write takes it exclusively, finalization included. A transaction that also locks a user locks the user first, and
one that locks several events locks them in id order. Together these orders rule out deadlocks.
"""

from enum import Enum, auto
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.orm import Session


class LockMode(Enum):
    SHARED = auto()
    EXCLUSIVE = auto()


# Advisory locks queue fairly. With FOR SHARE on the event row, a stream of ratings could starve an exclusive request.
LOCK_KEY = func.hashtextextended(bindparam("event_id", type_=Text), 0)
LOCK_STATEMENTS = {
    LockMode.SHARED: select(func.pg_advisory_xact_lock_shared(LOCK_KEY)),
    LockMode.EXCLUSIVE: select(func.pg_advisory_xact_lock(LOCK_KEY)),
}


def lock_event(session: Session, event_id: UUID, mode: LockMode) -> None:
    """Wait for the lock and hold it until the transaction ends. Read the clock and the rows only afterwards."""
    session.execute(LOCK_STATEMENTS[mode], {"event_id": str(event_id)})
