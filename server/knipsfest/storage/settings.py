from pathlib import Path
from typing import Self

from pydantic import SecretStr, model_validator
from pydantic_settings import BaseSettings

# AWS Frankfurt, Hetzner Falkenstein and Nuremberg, IONOS Frankfurt and Berlin, Open Telekom Cloud, OVHcloud Frankfurt.
GERMAN_REGIONS = frozenset({"eu-central-1", "fsn1", "nbg1", "de", "eu-central-3", "eu-de"})


class StorageSettings(BaseSettings):
    """`S3_BUCKET` selects the bucket; without it, files go to `STORAGE_DIRECTORY`."""

    storage_directory: Path | None = None
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None
    s3_region: str | None = None
    s3_access_key_id: str = ""
    s3_secret_access_key: SecretStr = SecretStr("")
    s3_allowed_regions: frozenset[str] = GERMAN_REGIONS

    @model_validator(mode="after")
    def require_complete_s3_settings(self) -> Self:
        # boto3 would replace a missing value with an AWS default or with credentials from the machine.
        required_names = ["s3_endpoint_url", "s3_region", "s3_access_key_id", "s3_secret_access_key"]
        missing_names = [name.upper() for name in required_names if not getattr(self, name)]
        if self.s3_bucket is not None and missing_names:
            raise ValueError(f"S3_BUCKET requires {', '.join(missing_names)}")
        return self
