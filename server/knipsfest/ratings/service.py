"""Writes ratings and keeps each photo's counters equal to them until the event is finalized."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from knipsfest.clock import format_instant
from knipsfest.context import Context
from knipsfest.errors import ApiError, ErrorCode
from knipsfest.events.locks import LockMode
from knipsfest.events.models import Event
from knipsfest.photos.models import Photo
from knipsfest.photos.queries import require_visible_photo
from knipsfest.photos.schemas import PhotoSchema
from knipsfest.photos.service import require_photo_access, require_ready_photo
from knipsfest.ratings.models import Rating
from knipsfest.ratings.queue_order import compute_queue_priority

RATED_PHOTO_ID = bindparam("rated_photo_id", type_=Rating.photo_id.type)
RATER_ID = bindparam("rater_id", type_=Rating.rater_membership_id.type)
NEW_VALUES = {
    "stars": bindparam("new_stars", type_=Rating.stars.type),
    "rated_at": bindparam("now", type_=Rating.rated_at.type),
}
# Returns the previous stars, or no row: a SELECT does not see what a statement in its own WITH clause writes.
UPSERT_RATING = (
    select(Rating.stars)
    .where(Rating.photo_id == RATED_PHOTO_ID, Rating.rater_membership_id == RATER_ID)
    .add_cte(
        insert(Rating)
        .values(photo_id=RATED_PHOTO_ID, rater_membership_id=RATER_ID, **NEW_VALUES)
        .on_conflict_do_update(constraint="pk_ratings", set_=NEW_VALUES)
        .cte()
    )
)


def rate_photo(context: Context, user_id: UUID, photo_id: UUID, stars: int) -> PhotoSchema:
    member = require_photo_access(context, user_id, photo_id, LockMode.SHARED)
    if member.event.are_ratings_locked(member.now):
        raise ApiError(409, ErrorCode.RATINGS_LOCKED, f"event ended at {format_instant(member.event.ends_at)}")
    photo = require_ready_photo(context, photo_id)
    if photo.author_membership_id == member.membership.id:
        raise ApiError(409, ErrorCode.OWN_PHOTO, f"caller is the author of photo {photo_id}")

    previous_stars = context.session.connection().scalar(
        UPSERT_RATING,
        {"rated_photo_id": photo_id, "rater_id": member.membership.id, "new_stars": stars, "now": member.now},
    )
    if previous_stars is None:
        change_counters(photo, count_difference=1, star_difference=stars)
        context.publish_change(member.event.id, "ratings")
    else:
        change_counters(photo, count_difference=0, star_difference=stars - previous_stars)

    response = require_visible_photo(context, member, photo_id)
    context.commit_transaction()
    return response


def delete_ratings_by_member(context: Context, event: Event, membership_id: UUID) -> None:
    """The caller holds the event's exclusive lock, has finalized the event if that is due, and commits."""
    is_by_member = Rating.rater_membership_id == membership_id
    if event.finalized_at is None:
        rated_photos = select(Photo, Rating.stars).join(Rating, Rating.photo_id == Photo.id).where(is_by_member)
        for photo, stars in context.session.execute(rated_photos).all():
            change_counters(photo, count_difference=-1, star_difference=-stars)
        context.publish_change(event.id, "ratings")
    context.session.execute(delete(Rating).where(is_by_member))


def change_counters(photo: Photo, count_difference: int, star_difference: int) -> None:
    photo.rating_count += count_difference
    photo.star_sum += star_difference
    photo.queue_priority = compute_queue_priority(photo.rating_count, photo.star_sum)
