from pathlib import Path

from pydantic import SecretStr

from knipsfest.config import RateLimit, Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class DevSettings(Settings):
    """The production settings with a default for each required one."""

    database_url: str = "postgresql://localhost:5432/knipsfest_dev"
    secret_key: SecretStr = SecretStr("knipsfest-development-key-that-is-not-secret")
    storage_directory: Path | None = SERVER_DIRECTORY / ".storage"
    # Every interface, so that a phone on the local network can connect.
    listen_address: str = "0.0.0.0"
    port: int = 8000
    seed: bool = True
    seed_photo_directory: Path | None = None

    # Automated runs act much faster than guests, all from one address.
    sessions_per_address: RateLimit = "10000 per minute"
    failed_joins_per_address: RateLimit = "10000 per minute"
    failed_joins_per_user: RateLimit = "100 per minute"
    writes_per_user: RateLimit = "10000 per minute"
    uploads_per_user: RateLimit = "10000 per minute"
    events_per_user: RateLimit = "10000 per minute"
    archives_per_user: RateLimit = "10000 per minute"
