from enum import StrEnum, auto
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from knipsfest.photos.models import PhotoStatus
from knipsfest.schemas import ApiModel, InputInstant, Instant, NextCursor, PageQuery


class PhotoSelection(StrEnum):
    ALL = auto()
    WINNERS = auto()
    OWN = auto()


class UploadInput(ApiModel):
    file: UploadFile
    upload_id: UUID
    captured_at: InputInstant


class PhotoQuery(PageQuery):
    task_id: UUID | None = None
    selection: PhotoSelection = PhotoSelection.ALL


class ArchiveQuery(ApiModel):
    selection: PhotoSelection = PhotoSelection.ALL


class MediaQuery(ApiModel):
    membership_id: UUID
    expires_at: int = Field(description="Seconds since the Unix epoch.")
    signature: str


class PhotoSchema(ApiModel):
    id: UUID
    event_id: UUID
    task_id: UUID
    status: PhotoStatus
    author_membership_id: UUID
    author_name: str
    is_own: bool
    upload_id: UUID | None = Field(description="null unless isOwn.")
    width: int
    height: int
    average_color: str
    uploaded_at: Instant
    rating_count: int
    caller_stars: int | None
    avg_rating: float | None = Field(description="null until the event ends, and for an unrated photo.")
    is_winner: bool
    thumbnail_url: str
    medium_url: str
    original_url: str
    urls_expire_at: Instant


class PhotoPage(ApiModel):
    items: list[PhotoSchema]
    next_cursor: NextCursor = None
