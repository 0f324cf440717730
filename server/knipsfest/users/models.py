from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from knipsfest.database import Base
from knipsfest.schemas import Locale


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    nickname: Mapped[str]
    locale: Mapped[Locale] = mapped_column(Text)
    push_token: Mapped[str | None]
    created_at: Mapped[datetime]
