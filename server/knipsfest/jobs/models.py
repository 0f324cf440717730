"""Work that is recorded in the transaction that causes it and retried until it succeeds."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from knipsfest.database import Base


class FileDeletion(Base):
    __tablename__ = "file_deletions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # No foreign key: the files of a deleted event outlive its row.
    event_id: Mapped[UUID]
    # NULL stands for every file of the event.
    photo_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    failure_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime]


class OperatorMail(Base):
    __tablename__ = "operator_mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    subject: Mapped[str]
    body: Mapped[str]
    due_at: Mapped[datetime]
