from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from knipsfest.photos.schemas import PhotoSchema
from knipsfest.schemas import ApiModel, InputInstant, Instant, Locale, normalize_line, normalize_paragraph
from knipsfest.tasks.models import MAX_TASK_COUNT, TaskCategory
from knipsfest.tasks.windows import TaskState

TaskTitle = Annotated[str, Field(min_length=3, max_length=80), BeforeValidator(normalize_line)]
TaskHint = Annotated[str, Field(max_length=200), BeforeValidator(normalize_paragraph)]


class TaskInput(ApiModel):
    """Give both instants for a custom window, or neither to follow the event's times."""

    title: TaskTitle
    hint: TaskHint | None = None
    template_id: UUID | None = None
    opens_at: InputInstant | None = None
    closes_at: InputInstant | None = None


class TaskPatch(ApiModel):
    """An omitted field stays as it is. Null for both instants restores the default window."""

    title: TaskTitle | None = None
    hint: TaskHint | None = None
    opens_at: InputInstant | None = None
    closes_at: InputInstant | None = None


class TaskOrderInput(ApiModel):
    task_ids: list[UUID] = Field(min_length=1, max_length=MAX_TASK_COUNT)


class TemplateQuery(ApiModel):
    locale: Locale = "en"


class TaskSchema(ApiModel):
    id: UUID
    event_id: UUID
    position: int
    title: str
    hint: str | None
    template_id: UUID | None
    category: TaskCategory | None
    custom_window: bool
    opens_at: Instant
    closes_at: Instant
    state: TaskState
    photo_count: int
    own_photo: PhotoSchema | None
    winner_photo_id: UUID | None


class TemplateSchema(ApiModel):
    id: UUID
    category: TaskCategory
    title: str
    hint: str
    locale: Locale


class TemplateList(ApiModel):
    items: list[TemplateSchema]
