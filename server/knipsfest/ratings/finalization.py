from collections import defaultdict
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Uuid, bindparam, func, select, update

from knipsfest.context import Context
from knipsfest.events.locks import lock_event
from knipsfest.events.models import Event
from knipsfest.photos.models import IS_READY, Photo
from knipsfest.ratings.ranking import RatedPhoto, rank_photos
from knipsfest.tasks.models import Task

RANKS = (
    func.unnest(bindparam("photo_ids", type_=ARRAY(Uuid)), bindparam("ranks", type_=ARRAY(Integer)))
    .table_valued("photo_id", "rank")
    .render_derived()
)
STORE_RANKS = update(Photo).where(Photo.id == RANKS.c.photo_id).values(final_rank=RANKS.c.rank)


def finalize_event(context: Context, event_id: UUID) -> None:
    """Store the results if the event has ended and has none yet. Takes the exclusive lock; the caller commits."""
    session = context.session
    lock_event(session, event_id)
    event = session.get(Event, event_id, populate_existing=True)
    if event is None or not event.is_finalization_due(context.now()):
        return

    photos_by_task_id: defaultdict[UUID, list[RatedPhoto]] = defaultdict(list)
    columns = select(Photo.task_id, Photo.id, Photo.star_sum, Photo.rating_count, Photo.uploaded_at)
    for row in session.execute(columns.where(Photo.event_id == event_id, IS_READY)):
        photos_by_task_id[row.task_id].append(RatedPhoto(row.id, row.star_sum, row.rating_count, row.uploaded_at))
    ranks = {
        photo.id: rank for photos in photos_by_task_id.values() for rank, photo in enumerate(rank_photos(photos), 1)
    }

    session.connection().execute(STORE_RANKS, {"photo_ids": list(ranks), "ranks": list(ranks.values())})
    session.execute(
        update(Task)
        .where(Photo.task_id == Task.id, Photo.event_id == event_id, Photo.final_rank == 1)
        .values(winner_photo_id=Photo.id)
    )
    event.finalized_at = context.now()
    context.publish_change(event_id, "event")
