"""Base models and field types that the resources share."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Annotated, Any, Literal

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field, PlainSerializer
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

from knipsfest.clock import format_instant

Locale = Literal["en", "de"]

MIN_INSTANT = datetime(2000, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)
MAX_PAGE_SIZE = 100
DEFAULT_PAGE_SIZE = 60

# Control characters other than the line feed, and surrogates. PostgreSQL stores neither NUL nor a surrogate.
FORBIDDEN_CHARACTER_PATTERN = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f\ud800-\udfff]")


def remove_property_annotations(json_schema: dict[str, Any]) -> None:
    """Remove generated titles and defaults: openapi-typescript makes a property with a default required."""
    json_schema.pop("title", None)
    for property_schema in json_schema["properties"].values():
        property_schema.pop("title", None)
        property_schema.pop("default", None)


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=True,
        json_schema_extra=remove_property_annotations,
    )


def is_none(value: object) -> bool:
    return value is None


def reject_forbidden_characters(text: str) -> str:
    if match := FORBIDDEN_CHARACTER_PATTERN.search(text):
        raise ValueError(f"must not contain the character U+{ord(match.group()):04X}")
    return text


def normalize_line(value: object) -> object:
    """NFC-normalize text and turn each run of white space, pasted line breaks included, into one space."""
    if not isinstance(value, str):
        return value
    return reject_forbidden_characters(" ".join(unicodedata.normalize("NFC", value).split()))


def normalize_paragraph(value: object) -> object:
    """Normalize each line of a text and keep its line breaks."""
    if not isinstance(value, str):
        return value
    return "\n".join(str(normalize_line(line)) for line in value.strip().splitlines())


def normalize_instant(instant: datetime) -> datetime:
    """Convert to UTC with the millisecond precision of responses, so that a value round-trips unchanged."""
    if not MIN_INSTANT <= instant < MAX_INSTANT:
        raise ValueError(f"must be between the years {MIN_INSTANT.year} and {MAX_INSTANT.year}")
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


InputInstant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
Instant = Annotated[datetime, PlainSerializer(format_instant, when_used="json")]
NextCursor = Annotated[str | SkipJsonSchema[None], Field(exclude_if=is_none)]


class PageQuery(ApiModel):
    cursor: Annotated[str, Field(max_length=1000), BeforeValidator(normalize_line)] | None = None
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE, description=f"Defaults to {DEFAULT_PAGE_SIZE}.")
