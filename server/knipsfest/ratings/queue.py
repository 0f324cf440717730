"""Serves the rating queue from an index, so that a batch costs the same in an event of any size."""

from random import SystemRandom
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Uuid, all_, any_, bindparam, exists, func, select, union, union_all

from knipsfest.access import require_member
from knipsfest.context import Context
from knipsfest.database import inline_integer
from knipsfest.moderation.models import Block, Report
from knipsfest.photos.models import IS_READY, Photo
from knipsfest.photos.queries import (
    EVENT_ID,
    INLINE_EVENT_ID,
    IS_OWN,
    IS_VISIBLE,
    RESPONSE_COLUMNS,
    VIEWER_ID,
    fetch_photos,
    fetch_rows,
)
from knipsfest.ratings.models import Rating
from knipsfest.ratings.queue_order import BATCH_SIZE, select_batch
from knipsfest.ratings.schemas import RatingQueue
from knipsfest.tasks.models import Task

ratable_photos = (
    select(Photo.id, Photo.queue_priority)
    .where(Photo.event_id == INLINE_EVENT_ID, IS_VISIBLE, ~IS_OWN)
    .where(~exists().where(Rating.photo_id == Photo.id, Rating.rater_membership_id == VIEWER_ID))
    .where(Photo.id != all_(bindparam("excluded_ids", type_=ARRAY(Uuid))))
    .limit(inline_integer(BATCH_SIZE))
)
top_photos = ratable_photos.order_by(Photo.queue_priority.desc()).cte()
tied_photos = ratable_photos.where(
    Photo.queue_priority == select(func.min(top_photos.c.queue_priority)).scalar_subquery()
).order_by(Photo.id)
# Every photo that `select_batch` can choose: the top ones, and those tied with the last of them around the pivot.
SELECT_CANDIDATES: Executable = union_all(
    select(top_photos), tied_photos.where(Photo.id >= bindparam("pivot_id")), tied_photos
)

# The total is a difference, because these four sets grow with the member's own activity and not with the event.
unratable_ids = union(
    select(Photo.id).where(IS_OWN, IS_READY),
    select(Rating.photo_id).where(Rating.rater_membership_id == VIEWER_ID),
    select(Report.photo_id).where(Report.reporter_membership_id == VIEWER_ID),
    select(Photo.id)
    .join(Block, Block.blocked_membership_id == Photo.author_membership_id)
    .where(Block.blocker_membership_id == VIEWER_ID, IS_READY),
).subquery()
SELECT_TOTAL_COUNT = select(
    func.sum(Task.photo_count) - select(func.count()).select_from(unratable_ids).scalar_subquery()
).where(Task.event_id == EVENT_ID)

SELECT_BATCH = select(*RESPONSE_COLUMNS).where(IS_READY, Photo.id == any_(bindparam("photo_ids", type_=ARRAY(Uuid))))

# Not `Random`: forked workers would share its state and serve the same batches.
random = SystemRandom()


def get_rating_queue(context: Context, user_id: UUID, event_id: UUID, excluded_photo_ids: list[UUID]) -> RatingQueue:
    member = require_member(context, user_id, event_id)
    if member.event.are_ratings_locked(member.now):
        return RatingQueue(items=[], total_count=0)

    pivot_id = UUID(int=random.getrandbits(128))
    candidates = fetch_rows(context, member, SELECT_CANDIDATES, excluded_ids=excluded_photo_ids, pivot_id=pivot_id)
    batch_ids = select_batch({row.id: row.queue_priority for row in candidates}, pivot_id, random)
    photos = fetch_photos(context, member, SELECT_BATCH, photo_ids=batch_ids)
    [(total_count,)] = fetch_rows(context, member, SELECT_TOTAL_COUNT)
    return RatingQueue(items=sorted(photos, key=lambda photo: batch_ids.index(photo.id)), total_count=total_count)
