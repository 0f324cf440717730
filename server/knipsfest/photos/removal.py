from collections import Counter
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, update

from knipsfest.context import Context
from knipsfest.jobs.file_deletions import delete_files_after_commit
from knipsfest.moderation.models import Report
from knipsfest.photos.models import IS_READY, Photo, PhotoStatus
from knipsfest.ratings.models import Rating
from knipsfest.tasks.models import Task

CHANGE_PHOTO_COUNT = (
    update(Task).where(Task.id == bindparam("task_id")).values(photo_count=Task.photo_count + bindparam("difference"))
)


def remove_photos(context: Context, event_id: UUID, condition: ColumnElement[bool]) -> None:
    """Mark the matching ready photos removed, delete their ratings and reports, and after the commit their files.

    The caller holds the event's lock, and commits. A stored rank stays, so no other photo inherits a win.
    """
    session = context.session
    rows = session.execute(
        update(Photo)
        .where(Photo.event_id == event_id, IS_READY, condition)
        .values(status=PhotoStatus.REMOVED, rating_count=0, star_sum=0)
        .returning(Photo.id, Photo.task_id)
    ).all()
    if not rows:
        return
    photo_ids = [row.id for row in rows]
    session.execute(delete(Rating).where(Rating.photo_id.in_(photo_ids)))
    reported_photo_id = session.scalar(delete(Report).where(Report.photo_id.in_(photo_ids)).returning(Report.photo_id))
    for task_id, removed_count in Counter(row.task_id for row in rows).items():
        change_photo_count(context, task_id, -removed_count)

    context.publish_change(event_id, "photos", removed_photo_ids=photo_ids)
    if reported_photo_id is not None:
        context.publish_change(event_id, "reports")
    delete_files_after_commit(context, event_id, photo_ids)


def change_photo_count(context: Context, task_id: UUID, difference: int) -> None:
    context.session.connection().execute(CHANGE_PHOTO_COUNT, {"task_id": task_id, "difference": difference})
