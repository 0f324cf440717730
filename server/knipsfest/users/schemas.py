from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from knipsfest.schemas import ApiModel, Instant, Locale
from knipsfest.users.nicknames import MAX_NICKNAME_LENGTH, MIN_NICKNAME_LETTERS, normalize_nickname

Nickname = Annotated[
    str,
    Field(
        description=f"After trimming: {MIN_NICKNAME_LETTERS} letters or more, {MAX_NICKNAME_LENGTH} characters at most."
    ),
    AfterValidator(normalize_nickname),
]
PushToken = Annotated[str, Field(min_length=1, max_length=4096, pattern=r"^[!-~]+$")]


class SessionInput(ApiModel):
    nickname: Nickname
    locale: Locale = "en"


class UserPatch(ApiModel):
    nickname: Nickname | None = None
    push_token: PushToken | None = Field(None, description="null clears the token.")
    locale: Locale | None = None


class SessionSchema(ApiModel):
    user_id: UUID
    token: str


class UserSchema(ApiModel):
    id: UUID
    nickname: str
    locale: Locale
    push_enabled: bool
    created_at: Instant
