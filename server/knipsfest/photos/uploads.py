"""Accepts uploads: check, process and store the files without a database connection, then check again and commit."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import Text, bindparam, exists, null, select
from sqlalchemy.dialects.postgresql import insert

from knipsfest.access import Member, raise_missing_child_error, require_member, require_member_by_child
from knipsfest.clock import format_instant
from knipsfest.context import Context
from knipsfest.errors import ApiError, ErrorCode
from knipsfest.events.locks import LockMode
from knipsfest.jobs.file_deletions import delete_files_after_commit
from knipsfest.photos.images import ProcessedImage, TooManyPixelsError, UnsupportedImageError, Variant, process_image
from knipsfest.photos.models import IS_READY, Photo, PhotoStatus
from knipsfest.photos.queries import (
    IS_OWN,
    PHOTO_COLUMNS,
    SELECT_OWN_PHOTOS,
    PhotoRow,
    fetch_rows,
    serialize_photos,
)
from knipsfest.photos.removal import change_photo_count, remove_photos
from knipsfest.photos.schemas import PhotoSchema
from knipsfest.photos.storage_keys import get_storage_key
from knipsfest.ratings.queue_order import UNRATED_PRIORITY
from knipsfest.storage import StorageError
from knipsfest.tasks.models import Task
from knipsfest.tasks.windows import Window, is_upload_in_time

MAX_FILE_BYTE_COUNT = 8 * 1024 * 1024

IS_IN_TASK = Photo.task_id == bindparam("task_id")
IS_UPLOAD_ID_USED = exists().where(Photo.upload_id == bindparam("upload_id")).label("is_upload_id_used")
SELECT_TASK = select(Task.event_id, Task.opens_at, Task.closes_at, IS_UPLOAD_ID_USED).where(
    Task.id == bindparam("task_id")
)
SELECT_EARLIER_UPLOADS = SELECT_OWN_PHOTOS.add_columns(Photo.captured_at).where(IS_IN_TASK)
LOCK_CURRENT_PHOTO = (
    select(Photo.id, Photo.rating_count).where(IS_OWN, IS_IN_TASK, IS_READY).with_for_update(key_share=True)
)
INSERT_PHOTO = (
    insert(Photo)
    .on_conflict_do_nothing(index_elements=[Photo.upload_id])
    .returning(*PHOTO_COLUMNS, bindparam("author_name", type_=Text).label("author_name"), null().label("caller_stars"))
)


@dataclass(frozen=True)
class Upload:
    task_id: UUID
    upload_id: UUID
    captured_at: datetime
    data: bytes


class UploadResult(NamedTuple):
    photo: PhotoSchema
    is_replay: bool


def upload_photo(context: Context, user_id: UUID, upload: Upload) -> UploadResult:
    """Call this when the whole request body has arrived: the deadline applies to that instant."""
    arrived_at = context.now()
    upload = replace(upload, captured_at=min(upload.captured_at, arrived_at))

    parameters = {"task_id": upload.task_id, "upload_id": upload.upload_id}
    task = context.read_session.connection().execute(SELECT_TASK, parameters).first()
    if task is None:
        raise_missing_child_error(context, user_id, Task, upload.task_id)
    member = require_member(context, user_id, task.event_id)
    member.require_unexpired_photos()
    if task.is_upload_id_used:
        earlier_uploads = fetch_rows(context, member, SELECT_EARLIER_UPLOADS, task_id=upload.task_id)
        if replay := find_replay(context, member, upload, earlier_uploads):
            return replay
    require_open_window(Window(task.opens_at, task.closes_at), upload, arrived_at)
    event_id = member.event.id
    context.close_session()

    image = create_variants(upload.data)
    photo_id = uuid4()
    files = {get_storage_key(event_id, photo_id, variant): data for variant, data in image.variants.items()}
    try:
        context.services.storage.write_files(files)
        result = commit_photo(context, user_id, upload, photo_id, image, arrived_at)
    except (ApiError, StorageError):
        # Not after a database error: the commit may have succeeded, and a ready photo must keep its files.
        discard_files(context, event_id, photo_id)
        raise
    if result.is_replay:
        discard_files(context, event_id, photo_id)
    return result


def find_replay(
    context: Context, member: Member, upload: Upload, earlier_uploads: Sequence[PhotoRow]
) -> UploadResult | None:
    """Return the photo, of any status, that has the same upload id."""
    rows = [row for row in earlier_uploads if row.upload_id == upload.upload_id]
    return UploadResult(serialize_photos(context, member, rows)[0], is_replay=True) if rows else None


def require_open_window(window: Window, upload: Upload, arrived_at: datetime) -> None:
    if arrived_at < window.opens_at:
        message = f"task {upload.task_id} opens at {format_instant(window.opens_at)}"
        raise ApiError(409, ErrorCode.TASK_NOT_OPEN, message)
    if not is_upload_in_time(window, upload.captured_at, arrived_at):
        message = f"task {upload.task_id} closed at {format_instant(window.closes_at)}"
        raise ApiError(409, ErrorCode.TASK_CLOSED, message)


def create_variants(data: bytes) -> ProcessedImage:
    if len(data) > MAX_FILE_BYTE_COUNT:
        raise ApiError(
            413, ErrorCode.PAYLOAD_TOO_LARGE, f"file has {len(data)} bytes; the limit is {MAX_FILE_BYTE_COUNT}"
        )
    try:
        return process_image(data)
    except TooManyPixelsError as error:
        raise ApiError(413, ErrorCode.TOO_MANY_PIXELS, f"file: {error}") from error
    except UnsupportedImageError as error:
        raise ApiError(415, ErrorCode.UNSUPPORTED_IMAGE, f"file must be a complete JPEG: {error}") from error


def commit_photo(
    context: Context, user_id: UUID, upload: Upload, photo_id: UUID, image: ProcessedImage, arrived_at: datetime
) -> UploadResult:
    member = require_member_by_child(context, user_id, Task, upload.task_id, LockMode.SHARED)
    member.require_unexpired_photos()
    # The lock serializes this member's uploads, so of two copies of one request the second is a replay.
    earlier_uploads = fetch_rows(context, member, SELECT_EARLIER_UPLOADS, task_id=upload.task_id)
    if replay := find_replay(context, member, upload, earlier_uploads):
        return replay
    if earlier_uploads:
        remove_replaced_photo(context, member, upload, max(row.captured_at for row in earlier_uploads))

    values = {
        "id": photo_id,
        "event_id": member.event.id,
        "task_id": upload.task_id,
        "author_membership_id": member.membership.id,
        "upload_id": upload.upload_id,
        "status": PhotoStatus.READY,
        "width": image.width,
        "height": image.height,
        "byte_count": len(image.variants[Variant.ORIGINAL]),
        "average_color": image.average_color,
        "captured_at": upload.captured_at,
        "uploaded_at": arrived_at,
        "queue_priority": UNRATED_PRIORITY,
    }
    parameters = {**values, "author_name": member.membership.display_name}
    inserted_rows = context.session.connection().execute(INSERT_PHOTO, parameters).all()
    if not inserted_rows:
        raise ApiError(409, ErrorCode.UPLOAD_ID_CONFLICT, f"uploadId {upload.upload_id} belongs to another upload")
    [photo] = serialize_photos(context, member, inserted_rows)
    change_photo_count(context, upload.task_id, 1)
    context.publish_change(member.event.id, "photos")
    context.commit_transaction()
    return UploadResult(photo, is_replay=False)


def remove_replaced_photo(context: Context, member: Member, upload: Upload, latest_captured_at: datetime) -> None:
    """Remove the member's current photo of the task, or raise 409 if `upload` may not take its place."""
    if upload.captured_at < latest_captured_at:
        message = f"a photo captured later, at {format_instant(latest_captured_at)}, has already been uploaded"
        raise ApiError(409, ErrorCode.UPLOAD_SUPERSEDED, message)
    for current_photo in fetch_rows(context, member, LOCK_CURRENT_PHOTO, task_id=upload.task_id):
        if current_photo.rating_count > 0 and member.event.are_ratings_locked(member.now):
            raise ApiError(409, ErrorCode.RATINGS_LOCKED, f"photo {current_photo.id} is rated and the event has ended")
        remove_photos(context, member.event.id, Photo.id == current_photo.id)


def discard_files(context: Context, event_id: UUID, photo_id: UUID) -> None:
    context.close_session()
    delete_files_after_commit(context, event_id, [photo_id])
    context.commit_transaction()
