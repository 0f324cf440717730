"""Keyset pagination. A cursor is the sort key of a page's last row, so a page costs the same at any depth."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

import pydantic_core
from pydantic import AfterValidator, AwareDatetime, Field, TypeAdapter

from knipsfest.errors import InvalidFieldError
from knipsfest.schemas import MAX_INSTANT, MIN_INSTANT, reject_forbidden_characters

RowT = TypeVar("RowT")
KeyT = TypeVar("KeyT")

INSTANT_AND_ID_KEY: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(
    tuple[Annotated[AwareDatetime, Field(ge=MIN_INSTANT, lt=MAX_INSTANT)], UUID]
)
TEXT_KEY: TypeAdapter[str] = TypeAdapter(Annotated[str, AfterValidator(reject_forbidden_characters)])


def decode_cursor(cursor: str, key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "must be the nextCursor of an earlier page") from error


def split_page(
    rows: Sequence[RowT], limit: int, get_key: Callable[[RowT], object]
) -> tuple[Sequence[RowT], str | None]:
    """Return the page and its next cursor, from the result of a query for `limit + 1` rows."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], urlsafe_b64encode(pydantic_core.to_json(get_key(rows[limit - 1]))).decode()
