"""Selects an archive's photos in one query, then streams them with one photo in memory at a time."""

from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from zipstream import ZipStream  # type: ignore[import-untyped]  # zipstream-ng has no type information.

from knipsfest.access import Member, require_member, require_user
from knipsfest.archives.names import UniquePaths, sanitize_name
from knipsfest.context import Context
from knipsfest.errors import ApiError, ErrorCode
from knipsfest.photos.images import Variant
from knipsfest.photos.media import read_photo_file
from knipsfest.photos.models import Photo
from knipsfest.photos.queries import AUTHOR_NAME, IS_WINNER, SELECT_VISIBLE_PHOTOS, SELECTION_CONDITIONS, fetch_rows
from knipsfest.photos.schemas import PhotoSelection
from knipsfest.tasks.models import Task

WINNER_MARKS = {"en": "Winner", "de": "Gewinner"}

SELECT_ENTRIES = (
    SELECT_VISIBLE_PHOTOS.with_only_columns(
        Photo.id, Task.position, Task.title, AUTHOR_NAME.label("author_name"), IS_WINNER.label("is_winner")
    )
    .join_from(Photo, Task, Task.id == Photo.task_id)
    .order_by(Task.position, Photo.uploaded_at, Photo.id)
)


class AccessLostError(Exception):
    """Aborts a download, so that the client does not mistake the part it received for a complete archive."""


@dataclass(frozen=True)
class Archive:
    file_name: str
    chunks: Iterator[bytes]


def create_archive(context: Context, user_id: UUID, event_id: UUID, selection: PhotoSelection) -> Archive:
    member = require_member(context, user_id, event_id)
    member.require_unexpired_photos()
    if selection is PhotoSelection.WINNERS:
        member.require_results()
    paths_by_photo_id = _assign_paths(context, member, selection, require_user(context, user_id).locale)
    file_name = sanitize_name(member.event.name, fallback="Knipsfest") + ".zip"
    chunks = _stream_archive(context, member.membership.id, paths_by_photo_id)
    context.close_session()
    return Archive(file_name, chunks)


def _assign_paths(context: Context, member: Member, selection: PhotoSelection, locale: str) -> dict[UUID, str]:
    """Return paths such as `01 First dance/Winner - Anna.jpg`."""
    unique_paths = UniquePaths()
    paths_by_photo_id = {}
    for row in fetch_rows(context, member, SELECT_ENTRIES.where(*SELECTION_CONDITIONS[selection])):
        directory = f"{row.position + 1:02} {sanitize_name(row.title, fallback='-')}"
        winner_mark = f"{WINNER_MARKS[locale]} - " if member.has_results and row.is_winner else ""
        stem = f"{directory}/{winner_mark}{sanitize_name(row.author_name, fallback='-')}"
        paths_by_photo_id[row.id] = unique_paths.reserve_path(stem, ".jpg")
    return paths_by_photo_id


def _stream_archive(context: Context, membership_id: UUID, paths_by_photo_id: dict[UUID, str]) -> Iterator[bytes]:
    stream = ZipStream()
    for photo_id, path in paths_by_photo_id.items():
        data = _read_original(context, membership_id, photo_id)
        if data is not None:
            stream.add(data, path)
            yield from stream.all_files()
    yield from stream.footer()


def _read_original(context: Context, membership_id: UUID, photo_id: UUID) -> bytes | None:
    """Repeat the check of a media request, because a download can take an hour. Return None for a removed photo."""
    try:
        return read_photo_file(context, membership_id, photo_id, Variant.ORIGINAL)
    except ApiError as error:
        if error.error_code is ErrorCode.PHOTO_NOT_FOUND:
            return None
        raise AccessLostError(f"archive download aborted: {error.message}") from error
