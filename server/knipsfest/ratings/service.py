"""Writes ratings and keeps each photo's counters equal to them until the event is finalized."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from knipsfest.access import create_not_found_error
from knipsfest.clock import format_instant
from knipsfest.context import Context
from knipsfest.errors import ApiError, ErrorCode
from knipsfest.events.locks import LockMode
from knipsfest.events.models import Event
from knipsfest.photos.models import Photo
from knipsfest.photos.queries import (
    AUTHOR_NAME,
    PHOTO_COLUMNS,
    SELECT_VISIBLE_PHOTO,
    VIEWER_ID,
    fetch_rows,
    serialize_photos,
)
from knipsfest.photos.schemas import PhotoSchema
from knipsfest.photos.service import require_photo_access
from knipsfest.ratings.models import Rating
from knipsfest.ratings.queue_order import compute_queue_priority

NEW_STARS = bindparam("new_stars", type_=Rating.stars.type)
NEW_VALUES = {"stars": NEW_STARS, "rated_at": bindparam("now", type_=Rating.rated_at.type)}
RATED_PHOTO_ID = bindparam("rated_photo_id", type_=Photo.id.type)

# After a wait for the row, the counters are read again. `caller_stars` is not, but the caller's lock keeps it current.
LOCK_VISIBLE_PHOTO = SELECT_VISIBLE_PHOTO.with_for_update(key_share=True, of=Photo)
UPSERT_RATING = (
    insert(Rating)
    .values(photo_id=RATED_PHOTO_ID, rater_membership_id=VIEWER_ID, **NEW_VALUES)
    .on_conflict_do_update(constraint="pk_ratings", set_=NEW_VALUES)
)
# One statement, because many guests rate the same photo at once and each waits until the previous one has committed.
STORE_RATING_AND_COUNTERS = (
    update(Photo)
    .where(Photo.id == RATED_PHOTO_ID)
    .values(
        rating_count=bindparam("rating_count"),
        star_sum=bindparam("star_sum"),
        queue_priority=bindparam("queue_priority"),
    )
    .add_cte(UPSERT_RATING.cte())
    .returning(*PHOTO_COLUMNS, AUTHOR_NAME.label("author_name"), NEW_STARS.label("caller_stars"))
)


def rate_photo(context: Context, user_id: UUID, photo_id: UUID, stars: int) -> PhotoSchema:
    member = require_photo_access(context, user_id, photo_id, LockMode.SHARED)
    if member.event.are_ratings_locked(member.now):
        raise ApiError(409, ErrorCode.RATINGS_LOCKED, f"event ended at {format_instant(member.event.ends_at)}")
    locked_rows = fetch_rows(context, member, LOCK_VISIBLE_PHOTO, photo_id=photo_id)
    if not locked_rows:
        raise create_not_found_error(Photo, photo_id)
    [photo] = locked_rows
    if photo.author_membership_id == member.membership.id:
        raise ApiError(409, ErrorCode.OWN_PHOTO, f"caller is the author of photo {photo_id}")

    if photo.caller_stars is None:
        counters = build_counters(photo.rating_count + 1, photo.star_sum + stars)
        context.publish_change(member.event.id, "ratings")
    else:
        counters = build_counters(photo.rating_count, photo.star_sum - photo.caller_stars + stars)
    rating = {"rated_photo_id": photo_id, "viewer_id": member.membership.id, "new_stars": stars, "now": member.now}
    rows = context.session.connection().execute(STORE_RATING_AND_COUNTERS, rating | counters).all()
    context.commit_transaction()
    return serialize_photos(context, member, rows)[0]


def delete_ratings_by_member(context: Context, event: Event, membership_id: UUID) -> None:
    """The caller holds the event's exclusive lock, has finalized the event if that is due, and commits."""
    is_by_member = Rating.rater_membership_id == membership_id
    if event.finalized_at is None:
        select_rated_photos = select(Photo.id, Photo.rating_count, Photo.star_sum, Rating.stars).join_from(
            Rating, Photo
        )
        changes = [
            {"id": row.id, **build_counters(row.rating_count - 1, row.star_sum - row.stars)}
            for row in context.session.execute(select_rated_photos.where(is_by_member))
        ]
        context.session.execute(update(Photo), changes)
        context.publish_change(event.id, "ratings")
    context.session.execute(delete(Rating).where(is_by_member))


def build_counters(rating_count: int, star_sum: int) -> dict[str, float]:
    """Return the values of the photo columns that follow the ratings."""
    queue_priority = compute_queue_priority(rating_count, star_sum)
    return {"rating_count": rating_count, "star_sum": star_sum, "queue_priority": queue_priority}
