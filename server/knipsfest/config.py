"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated

from limits import parse_many
from pydantic import AfterValidator, Field, SecretStr, field_validator
from pydantic_settings import SettingsConfigDict

from knipsfest.mail import MailSettings
from knipsfest.pages import PageSettings
from knipsfest.push import PushSettings
from knipsfest.storage import StorageSettings

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


def validate_rate_limit(rate_limit: str) -> str:
    """Fail at start-up; Flask-Limiter would log an unreadable limit and not apply it."""
    parse_many(rate_limit)
    return rate_limit


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class Settings(StorageSettings, MailSettings, PushSettings, PageSettings):
    # A validation error would otherwise print the secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(10, ge=1)
    secret_key: SecretStr
    trusted_proxy_count: int = Field(0, ge=0)

    rate_limit_storage_url: str = "memory://"
    # A whole venue shares one address, so the limits per address are far above what 600 guests need.
    sessions_per_address: RateLimit = "2000 per 10 minutes"
    failed_joins_per_address: RateLimit = "1000 per 10 minutes"
    failed_joins_per_user: RateLimit = "10 per minute"
    writes_per_user: RateLimit = "300 per minute"
    uploads_per_user: RateLimit = "60 per minute"
    events_per_user: RateLimit = "60 per hour"
    archives_per_user: RateLimit = "20 per hour"

    @field_validator("secret_key")
    @classmethod
    def require_strong_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_KEY_LENGTH or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS:
            raise ValueError(
                f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} random characters: use `openssl rand -hex 32`"
            )
        return secret_key
