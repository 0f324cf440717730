from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from knipsfest.database import Base


class PhotoStatus(StrEnum):
    READY = auto()
    REMOVED = auto()


class Photo(Base):
    """An upload. A removed photo keeps its row until the purge, so that a replayed upload cannot restore it."""

    __tablename__ = "photos"
    __table_args__ = (
        CheckConstraint("star_sum BETWEEN rating_count AND 5 * rating_count", name="star_sum"),
        Index(None, "author_membership_id", "task_id", unique=True, postgresql_where=text("status = 'ready'")),
        Index(None, "event_id", "uploaded_at", "id"),
        Index(None, "task_id", "uploaded_at", "id"),
        Index(None, "event_id", "queue_priority", "id", postgresql_where=text("status = 'ready'")),
        Index(None, "event_id", "final_rank", postgresql_where=text("final_rank IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"))
    author_membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"), index=True)
    upload_id: Mapped[UUID] = mapped_column(unique=True)
    status: Mapped[PhotoStatus]
    width: Mapped[int]
    height: Mapped[int]
    byte_count: Mapped[int]
    average_color: Mapped[str]
    captured_at: Mapped[datetime]
    uploaded_at: Mapped[datetime]
    # These three follow the ratings until the event is finalized. From then on they are the stored result.
    rating_count: Mapped[int] = mapped_column(default=0)
    star_sum: Mapped[int] = mapped_column(default=0)
    queue_priority: Mapped[float]
    final_rank: Mapped[int | None]


# A literal rather than a parameter, so that prepared statements can use the partial indexes.
IS_READY = Photo.status == literal_column("'ready'")
