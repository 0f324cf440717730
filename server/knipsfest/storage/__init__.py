"""Photo files, in a directory or an S3-compatible bucket."""

from knipsfest.storage.directory import DirectoryStorage
from knipsfest.storage.protocol import MissingFileError, PhotoStorage, StorageError
from knipsfest.storage.settings import StorageSettings

__all__ = ["DirectoryStorage", "MissingFileError", "PhotoStorage", "StorageError", "StorageSettings", "create_storage"]


def create_storage(settings: StorageSettings) -> PhotoStorage:
    """Return the configured storage. Raises `StorageError` if a bucket is unreachable or in a disallowed region."""
    if settings.s3_bucket is not None:
        # Imported here because boto3 adds about 25 MB to every process.
        from knipsfest.storage.s3 import S3Storage

        storage = S3Storage(settings)
        storage.require_region(settings.s3_allowed_regions)
        return storage
    if settings.storage_directory is None:
        raise StorageError("set STORAGE_DIRECTORY or S3_BUCKET")
    return DirectoryStorage(settings.storage_directory)
