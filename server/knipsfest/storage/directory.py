import os
import shutil
from collections.abc import Callable, Iterable, Mapping
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

from knipsfest.storage.protocol import MissingFileError, StorageError, validate_key
from knipsfest.thread_pool import NativeThreadPool

_thread_pool = NativeThreadPool(thread_count=4)


class DirectoryStorage:
    """`PhotoStorage` in a local directory."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory.resolve()
        self._root_directory.mkdir(mode=0o700, parents=True, exist_ok=True)

    def write_files(self, data_by_key: Mapping[str, bytes]) -> None:
        data_by_path = {self._get_path(key): data for key, data in data_by_key.items()}
        _run_operation(f"write {', '.join(data_by_key)}", lambda: self._write_durably(data_by_path))

    def read_file(self, key: str) -> bytes:
        # Reads stay on the event loop: one from the page cache is faster than a switch to another thread.
        try:
            return self._get_path(key).read_bytes()
        except FileNotFoundError as error:
            self._require_root_directory()
            raise MissingFileError(f"no file has the key {key}") from error
        except OSError as error:
            raise StorageError(f"cannot read {key}: {error}") from error

    def delete_files(self, keys: Iterable[str]) -> None:
        paths = [self._get_path(key) for key in keys]
        _run_operation(f"delete {len(paths)} files", lambda: _unlink_files(paths))
        self._require_root_directory()

    def delete_prefix(self, prefix: str) -> None:
        directory = self._get_path(prefix.removesuffix("/"))
        _run_operation(f"delete prefix {prefix}", lambda: _remove_directory(directory))
        self._require_root_directory()

    def _require_root_directory(self) -> None:
        """On an unmounted volume every file looks deleted, although it returns with the volume."""
        if not self._root_directory.is_dir():
            raise StorageError(f"storage directory {self._root_directory} does not exist")

    def _get_path(self, key: str) -> Path:
        return self._root_directory / validate_key(key)

    def _write_durably(self, data_by_path: Mapping[Path, bytes]) -> None:
        directories = {path.parent for path in data_by_path}
        for directory in directories:
            self._create_directory(directory)
        for path, data in data_by_path.items():
            _replace_file(path, data)
        for directory in directories:
            _sync_directory(directory)

    def _create_directory(self, directory: Path) -> None:
        """Create `directory` below the root. A missing root, such as an unmounted volume, is an error."""
        if directory == self._root_directory or directory.is_dir():
            return
        self._create_directory(directory.parent)
        directory.mkdir(exist_ok=True)
        _sync_directory(directory.parent)


def _run_operation(description: str, operation: Callable[[], None]) -> None:
    try:
        _thread_pool.run_function(operation)
    except OSError as error:
        raise StorageError(f"cannot {description}: {error}") from error


def _replace_file(path: Path, data: bytes) -> None:
    # The temporary file is beside its target, so deleting the prefix also removes one left by a crash.
    temporary_path = path.with_name(f".{uuid4().hex}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(data)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    except OSError:
        temporary_path.unlink(missing_ok=True)
        raise


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _unlink_files(paths: list[Path]) -> None:
    for path in paths:
        path.unlink(missing_ok=True)


def _remove_directory(directory: Path) -> None:
    # rmtree stops at a file that another process deleted first, so repeat until the directory is gone.
    while directory.exists():
        with suppress(FileNotFoundError):
            shutil.rmtree(directory)
