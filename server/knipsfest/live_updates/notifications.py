"""The messages that server processes exchange through PostgreSQL's LISTEN and NOTIFY."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter

CHANNEL = "knipsfest_live_updates"
# PostgreSQL limits a payload to 8,000 bytes, and an id takes 39.
MAX_IDS_PER_NOTIFICATION = 150

Change = Literal["event", "photos", "ratings", "memberships", "reports"]


class ChangeNotification(BaseModel):
    name: Literal["event_changed"] = "event_changed"
    event_id: UUID
    changes: set[Change] = set()
    removed_photo_ids: set[UUID] = set()


class AccessLossNotification(BaseModel):
    """Names its recipients, because the database no longer lists them as members."""

    name: Literal["access_revoked", "event_deleted"]
    event_id: UUID
    user_ids: list[UUID]


Notification = Annotated[ChangeNotification | AccessLossNotification, Field(discriminator="name")]
notification_adapter: TypeAdapter[Notification] = TypeAdapter(Notification)
