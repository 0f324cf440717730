from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from knipsfest.database import Base

MAX_EVENT_DURATION = timedelta(hours=7 * 24)
RETENTION_PERIOD = timedelta(hours=30 * 24)


class EventStatus(StrEnum):
    UPCOMING = auto()
    LIVE = auto()
    ENDED = auto()
    PURGED = auto()


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at AND ends_at <= starts_at + interval '168 hours'", name="duration"),
        CheckConstraint("ends_at < purge_at", name="purge_after_end"),
        Index(None, "ends_at", postgresql_where=text("finalized_at IS NULL")),
        Index(None, "purge_at", postgresql_where=text("purged_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    join_code: Mapped[str] = mapped_column(unique=True)
    host_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    purge_at: Mapped[datetime]
    member_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    finalized_at: Mapped[datetime | None]
    purged_at: Mapped[datetime | None]

    def get_status(self, now: datetime) -> EventStatus:
        """Derive the status from the clock alone, so that a late job changes nothing that members see."""
        if now >= self.purge_at:
            return EventStatus.PURGED
        if now >= self.ends_at:
            return EventStatus.ENDED
        return EventStatus.LIVE if now >= self.starts_at else EventStatus.UPCOMING

    def are_ratings_locked(self, now: datetime) -> bool:
        # A machine whose clock runs ahead may have finalized the event already.
        return now >= self.ends_at or self.finalized_at is not None

    def is_finalization_due(self, now: datetime) -> bool:
        return now >= self.ends_at and self.finalized_at is None


class DeletedEvent(Base):
    """The id of a deleted event, kept to tell former members what happened and to prevent its reuse."""

    __tablename__ = "deleted_events"

    id: Mapped[UUID] = mapped_column(primary_key=True)
