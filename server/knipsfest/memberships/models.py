from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from knipsfest.database import Base


class MembershipRole(StrEnum):
    HOST = auto()
    GUEST = auto()


class MembershipStatus(StrEnum):
    ACTIVE = auto()
    LEFT = auto()
    REMOVED = auto()


class Membership(Base):
    """A user in an event. The row outlives leaving, removal and the user, but then holds no name."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("user_id", "event_id"),
        Index(None, "event_id", "display_name_key", unique=True, postgresql_where=text("status = 'active'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    role: Mapped[MembershipRole]
    status: Mapped[MembershipStatus]
    display_name: Mapped[str]
    display_name_key: Mapped[str]
    joined_at: Mapped[datetime]
    reminded_at: Mapped[datetime | None]


# A literal rather than a parameter, so that prepared statements can use the partial index.
IS_ACTIVE = Membership.status == literal_column("'active'")
