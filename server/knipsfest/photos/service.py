"""Lists, gets and deletes photos."""

from uuid import UUID

from sqlalchemy import bindparam, select, tuple_

from knipsfest.access import Member, create_not_found_error, require_member, require_member_by_child
from knipsfest.context import Context
from knipsfest.errors import ApiError, ErrorCode
from knipsfest.events.locks import LockMode
from knipsfest.pagination import INSTANT_AND_ID_KEY, decode_cursor, split_page
from knipsfest.photos import queries
from knipsfest.photos.models import IS_READY, Photo
from knipsfest.photos.removal import remove_photos
from knipsfest.photos.schemas import PhotoPage, PhotoQuery, PhotoSchema
from knipsfest.ratings.finalization import finalize_event
from knipsfest.tasks.models import Task

LOCK_READY_PHOTO = (
    select(Photo)
    .where(Photo.id == bindparam("photo_id"), IS_READY)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def require_photo_access(context: Context, user_id: UUID, photo_id: UUID, lock_mode: LockMode | None = None) -> Member:
    """Return the caller as a member of the photo's event, whose photos have not expired."""
    member = require_member_by_child(context, user_id, Photo, photo_id, lock_mode)
    member.require_unexpired_photos()
    return member


def require_ready_photo(context: Context, photo_id: UUID) -> Photo:
    """Return the photo with its row locked, so that its counters and its status stay as read."""
    photo = context.session.scalar(LOCK_READY_PHOTO, {"photo_id": photo_id})
    if photo is None:
        raise create_not_found_error(Photo, photo_id)
    return photo


def list_photos(context: Context, user_id: UUID, event_id: UUID, query: PhotoQuery) -> PhotoPage:
    member = require_member(context, user_id, event_id)
    member.require_unexpired_photos()
    statement = queries.SELECT_GALLERY.where(*queries.SELECTION_CONDITIONS[query.selection]).limit(query.limit + 1)
    if query.task_id is not None:
        statement = statement.where(Photo.task_id == query.task_id)
    if query.cursor:
        statement = statement.where(
            tuple_(Photo.uploaded_at, Photo.id) < decode_cursor(query.cursor, INSTANT_AND_ID_KEY)
        )
    rows, next_cursor = split_page(
        queries.fetch_rows(context, member, statement), query.limit, lambda row: (row.uploaded_at, row.id)
    )
    return PhotoPage(items=queries.serialize_photos(context, member, rows), next_cursor=next_cursor)


def get_photo(context: Context, user_id: UUID, photo_id: UUID) -> PhotoSchema:
    return queries.require_visible_photo(context, require_photo_access(context, user_id, photo_id), photo_id)


def delete_photo(context: Context, user_id: UUID, photo_id: UUID) -> None:
    member = require_photo_access(context, user_id, photo_id, LockMode.EXCLUSIVE)
    photo = require_ready_photo(context, photo_id)
    if not member.is_host:
        if photo.author_membership_id != member.membership.id:
            raise ApiError(403, ErrorCode.NOT_PHOTO_AUTHOR, f"only its author or the host may delete photo {photo_id}")
        if member.now >= context.session.get_one(Task, photo.task_id).closes_at:
            raise ApiError(409, ErrorCode.TASK_CLOSED, f"task {photo.task_id} has closed")
    remove_photos(context, member.event.id, Photo.id == photo_id)
    context.commit_transaction()


def delete_photo_as_operator(context: Context, photo_id: UUID) -> None:
    event_id = context.session.scalar(select(Photo.event_id).where(Photo.id == photo_id))
    if event_id is None:
        raise create_not_found_error(Photo, photo_id)
    finalize_event(context, event_id)
    require_ready_photo(context, photo_id)
    remove_photos(context, event_id, Photo.id == photo_id)
    context.commit_transaction()
