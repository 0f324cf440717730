from uuid import UUID

from pydantic import Field

from knipsfest.memberships.models import MembershipRole
from knipsfest.schemas import ApiModel, NextCursor


class JoinInput(ApiModel):
    code: str = Field(max_length=1000, description="A join code in any case and spacing, or a join link.")


class MembershipSchema(ApiModel):
    id: UUID
    display_name: str
    role: MembershipRole
    photo_count: int


class MembershipPage(ApiModel):
    items: list[MembershipSchema]
    next_cursor: NextCursor = None
