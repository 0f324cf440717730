from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from knipsfest.memberships.models import MembershipRole
from knipsfest.schemas import ApiModel, NextCursor, PageQuery, normalize_line


class JoinInput(ApiModel):
    code: str = Field(max_length=1000, description="A join code in any case and spacing, or a join link.")


class MembershipQuery(PageQuery):
    search: Annotated[str, Field(max_length=100), BeforeValidator(normalize_line)] = ""


class MembershipSchema(ApiModel):
    id: UUID
    display_name: str
    role: MembershipRole
    photo_count: int


class MembershipPage(ApiModel):
    items: list[MembershipSchema]
    next_cursor: NextCursor = None
