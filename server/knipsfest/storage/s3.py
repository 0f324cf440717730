from collections.abc import Collection, Iterable, Iterator, Mapping
from contextlib import contextmanager

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from knipsfest.storage.protocol import MissingFileError, StorageError, validate_key
from knipsfest.storage.settings import StorageSettings

MAX_KEYS_PER_DELETE = 1000
# S3 reports this region as an empty location constraint.
IMPLICIT_REGION = "us-east-1"


class S3Storage:
    """`PhotoStorage` in an S3-compatible bucket."""

    def __init__(self, settings: StorageSettings) -> None:
        if settings.s3_bucket is None:
            raise ValueError("settings.s3_bucket must be set")
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=Config(
                connect_timeout=5,
                read_timeout=20,
                retries={"mode": "standard", "total_max_attempts": 2},
                max_pool_connections=50,
                # Several S3-compatible services reject the streaming checksums that boto3 sends by default.
                request_checksum_calculation="when_required",
                response_checksum_validation="when_required",
            ),
        )

    def require_region(self, allowed_regions: Collection[str]) -> None:
        """Raise `StorageError` unless the bucket itself reports one of `allowed_regions`."""
        with _translate_errors(f"read the region of bucket {self._bucket}"):
            region = self._client.get_bucket_location(Bucket=self._bucket).get("LocationConstraint") or IMPLICIT_REGION
        if region not in allowed_regions:
            raise StorageError(
                f"bucket {self._bucket} is in region {region}, not in S3_ALLOWED_REGIONS {sorted(allowed_regions)}"
            )

    def write_files(self, data_by_key: Mapping[str, bytes]) -> None:
        for key, data in data_by_key.items():
            with _translate_errors(f"write {key}"):
                self._client.put_object(Bucket=self._bucket, Key=validate_key(key), Body=data)

    def read_file(self, key: str) -> bytes:
        with _translate_errors(f"read {key}"):
            try:
                return self._client.get_object(Bucket=self._bucket, Key=validate_key(key))["Body"].read()
            except self._client.exceptions.NoSuchKey as error:
                raise MissingFileError(f"no file has the key {key}") from error

    def delete_files(self, keys: Iterable[str]) -> None:
        valid_keys = [validate_key(key) for key in keys]
        for start in range(0, len(valid_keys), MAX_KEYS_PER_DELETE):
            self._delete_batch(valid_keys[start : start + MAX_KEYS_PER_DELETE])

    def delete_prefix(self, prefix: str) -> None:
        directory_prefix = validate_key(prefix.removesuffix("/")) + "/"
        paginator = self._client.get_paginator("list_objects_v2")
        with _translate_errors(f"delete prefix {prefix}"):
            for page in paginator.paginate(Bucket=self._bucket, Prefix=directory_prefix):
                self.delete_files(entry["Key"] for entry in page.get("Contents", []))

    def _delete_batch(self, keys: list[str]) -> None:
        with _translate_errors(f"delete {len(keys)} files"):
            response = self._client.delete_objects(
                Bucket=self._bucket, Delete={"Objects": [{"Key": key} for key in keys], "Quiet": True}
            )
        # A batch in which single deletions fail still has status 200.
        if errors := response.get("Errors"):
            raise StorageError(f"cannot delete {len(errors)} of {len(keys)} files, the first: {errors[0]}")


@contextmanager
def _translate_errors(description: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise StorageError(f"cannot {description}: {error}") from error
