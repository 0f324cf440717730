from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from knipsfest.database import Base


class ReportReason(StrEnum):
    I_AM_IN_PHOTO = auto()
    INAPPROPRIATE = auto()
    HARASSMENT = auto()
    SPAM = auto()
    OTHER = auto()


class Report(Base):
    """Hides a photo from the reporter, also after the host has dismissed the report."""

    __tablename__ = "reports"

    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id", ondelete="CASCADE"), primary_key=True)
    reporter_membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    reason: Mapped[ReportReason]
    reported_at: Mapped[datetime]
    dismissed_at: Mapped[datetime | None]


class Block(Base):
    """Hides all photos of one member from another member of the same event."""

    __tablename__ = "blocks"

    blocker_membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True, index=True
    )
