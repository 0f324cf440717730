from uuid import UUID

from knipsfest.moderation.models import ReportReason
from knipsfest.photos.schemas import PhotoSchema
from knipsfest.schemas import ApiModel


class ReportInput(ApiModel):
    reason: ReportReason


class ReportedPhoto(ApiModel):
    photo: PhotoSchema
    reasons: list[ReportReason]
    report_count: int


class ReportedPhotoList(ApiModel):
    items: list[ReportedPhoto]


class BlockSchema(ApiModel):
    membership_id: UUID
    display_name: str
    event_id: UUID
    event_name: str


class BlockList(ApiModel):
    items: list[BlockSchema]
