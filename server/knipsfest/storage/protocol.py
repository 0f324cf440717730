import re
from collections.abc import Iterable, Mapping
from typing import Protocol

_KEY_PATTERN = re.compile(r"[\w-][\w.-]*(/[\w-][\w.-]*)*", re.ASCII)


class StorageError(Exception):
    """The storage is unavailable or refused the operation."""


class MissingFileError(StorageError):
    """No file has the requested key."""


class PhotoStorage(Protocol):
    """Files by key. A key is a relative path such as `<event id>/<name>.jpg`. Failures raise `StorageError`."""

    def write_files(self, data_by_key: Mapping[str, bytes]) -> None:
        """Store the files durably. A reader sees a whole file or none of it; a failure may leave some of the files."""

    def read_file(self, key: str) -> bytes:
        """Return the file's content, or raise `MissingFileError`."""

    def delete_files(self, keys: Iterable[str]) -> None:
        """Delete the files. A missing file is not an error."""

    def delete_prefix(self, prefix: str) -> None:
        """Delete every file below `prefix`, which consists of whole path segments; a trailing slash is optional."""


def validate_key(key: str) -> str:
    """Return `key`, unless it is empty or could address something outside the storage."""
    if not _KEY_PATTERN.fullmatch(key):
        raise ValueError(f"storage key {key!r} must be a relative path whose segments do not start with a dot")
    return key
