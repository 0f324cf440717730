"""Finalizes events at `ends_at` and purges them at `purge_at`."""

import logging
from uuid import UUID

from sqlalchemy import delete, select, update

from knipsfest.context import Context
from knipsfest.events.locks import lock_event
from knipsfest.events.models import Event
from knipsfest.jobs.file_deletions import delete_files_after_commit
from knipsfest.memberships.models import Membership
from knipsfest.moderation.models import Block
from knipsfest.photos.models import Photo
from knipsfest.ratings.finalization import finalize_event
from knipsfest.tasks.models import Task

logger = logging.getLogger(__name__)


def finalize_due_events(context: Context) -> None:
    due_ids = select(Event.id).where(Event.finalized_at.is_(None), Event.ends_at <= context.now())
    for event_id in context.session.scalars(due_ids).all():
        finalize_event(context, event_id)
        context.commit_transaction()


def purge_due_events(context: Context) -> None:
    due_ids = select(Event.id).where(Event.purged_at.is_(None), Event.purge_at <= context.now())
    for event_id in context.session.scalars(due_ids).all():
        purge_event(context, event_id)
        context.commit_transaction()


def purge_event(context: Context, event_id: UUID) -> None:
    """Delete the photo rows with their ratings and reports, the blocks, and after the commit the event's files."""
    session = context.session
    lock_event(session, event_id)
    event = session.get(Event, event_id, populate_existing=True)
    if event is None or event.purged_at is not None:
        return
    session.execute(update(Task).where(Task.event_id == event_id).values(photo_count=0, winner_photo_id=None))
    session.execute(delete(Photo).where(Photo.event_id == event_id))
    session.execute(delete(Block).where(Block.blocker_membership_id == Membership.id, Membership.event_id == event_id))
    event.purged_at = context.now()
    delete_files_after_commit(context, event_id, photo_ids=None)
    context.publish_change(event_id, "event")
    logger.info("purging event %s", event_id)
