from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from knipsfest.events.models import EventStatus
from knipsfest.memberships.models import MembershipRole
from knipsfest.photos.schemas import PhotoSchema
from knipsfest.schemas import ApiModel, InputInstant, Instant, NextCursor, normalize_line
from knipsfest.tasks.models import MAX_TASK_COUNT
from knipsfest.tasks.schemas import TaskInput, TaskSchema

EventName = Annotated[str, Field(min_length=1, max_length=60), BeforeValidator(normalize_line)]


class EventInput(ApiModel):
    id: UUID | None = Field(None, description="Makes the request idempotent for the same host.")
    name: EventName
    starts_at: InputInstant
    ends_at: InputInstant
    tasks: list[TaskInput] = Field(min_length=1, max_length=MAX_TASK_COUNT)


class EventPatch(ApiModel):
    name: EventName | None = None
    starts_at: InputInstant | None = None
    ends_at: InputInstant | None = None


class EventSchema(ApiModel):
    id: UUID
    name: str
    join_code: str
    status: EventStatus
    starts_at: Instant
    ends_at: Instant
    purge_at: Instant
    membership_id: UUID
    role: MembershipRole
    display_name: str
    host_name: str
    member_count: int
    photo_count: int
    cover_photo: PhotoSchema | None
    tasks: list[TaskSchema]


class EventPage(ApiModel):
    items: list[EventSchema]
    next_cursor: NextCursor = None


class EventStatistics(ApiModel):
    member_count: int
    photo_count: int
    rating_count: int
    reported_photo_count: int
