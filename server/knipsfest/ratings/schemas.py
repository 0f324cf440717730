from typing import Literal
from uuid import UUID

from flask import request
from pydantic import Field, field_validator

from knipsfest.photos.schemas import PhotoSchema
from knipsfest.schemas import ApiModel

# The resulting URL must fit `limit_request_line` in deploy/gunicorn.conf.py.
MAX_EXCLUDED_PHOTO_COUNT = 100


class RatingInput(ApiModel):
    stars: int = Field(ge=1, le=5, strict=True)


class RatingQueueQuery(ApiModel):
    excluded_photo_ids: list[UUID] = Field(default_factory=list, max_length=MAX_EXCLUDED_PHOTO_COUNT)

    @field_validator("excluded_photo_ids", mode="before")
    @classmethod
    def read_repeated_parameter(cls, value: object) -> object:
        """APIFlask passes only the first value of a repeated query parameter to a pydantic model."""
        return request.args.getlist("excludedPhotoIds") if isinstance(value, str) else value


class RatingQueue(ApiModel):
    items: list[PhotoSchema]
    total_count: int = Field(description="Every photo that the caller may still rate, excluded ones too.")


class RankedPhoto(ApiModel):
    rank: int
    photo: PhotoSchema
    avg_rating: float
    rating_count: int


class TaskResult(ApiModel):
    task_id: UUID
    status: Literal["winner", "no_winner", "removed"]
    photo: PhotoSchema | None
    avg_rating: float | None
    rating_count: int
    runners_up: list[RankedPhoto]


class LeaderboardEntry(ApiModel):
    rank: int
    membership_id: UUID
    display_name: str
    win_count: int


class Winners(ApiModel):
    items: list[TaskResult]
    leaderboard: list[LeaderboardEntry]
