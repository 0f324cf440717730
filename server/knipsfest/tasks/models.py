from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from knipsfest.database import Base
from knipsfest.schemas import Locale

MAX_TASK_COUNT = 30


class TaskCategory(StrEnum):
    CREATIVE = auto()
    FUNNY = auto()
    ROMANTIC = auto()


class TaskTemplate(Base):
    __tablename__ = "task_templates"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    category: Mapped[TaskCategory]
    locale: Mapped[Locale] = mapped_column(Text)
    position: Mapped[int]
    title: Mapped[str]
    hint: Mapped[str]


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        CheckConstraint("opens_at < closes_at", name="window"),
        # Deferred, because a reorder passes through duplicate positions.
        UniqueConstraint("event_id", "position", deferrable=True, initially="DEFERRED"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    position: Mapped[int]
    title: Mapped[str]
    hint: Mapped[str | None]
    template_id: Mapped[UUID | None] = mapped_column(ForeignKey("task_templates.id", ondelete="SET NULL"))
    custom_window: Mapped[bool]
    opens_at: Mapped[datetime]
    closes_at: Mapped[datetime]
    photo_count: Mapped[int] = mapped_column(default=0)
    winner_photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL", use_alter=True), index=True
    )
