"""Deletes photo files after their rows. A deletion is recorded with the row change, so a crash cannot lose it."""

import logging
from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update

from knipsfest.context import Context
from knipsfest.jobs.models import FileDeletion
from knipsfest.jobs.operator_mails import enqueue_operator_mail
from knipsfest.photos.images import Variant
from knipsfest.photos.storage_keys import get_storage_key
from knipsfest.storage import StorageError

RETRY_DELAY = timedelta(minutes=1)
FAILURE_COUNT_FOR_MAIL = 5

logger = logging.getLogger(__name__)


def delete_files_after_commit(context: Context, event_id: UUID, photo_ids: list[UUID] | None) -> None:
    """Record the deletion and attempt it after the commit. `photo_ids` None selects every file of the event."""
    deletion = FileDeletion(id=uuid4(), event_id=event_id, photo_ids=photo_ids, due_at=context.now() + RETRY_DELAY)
    context.session.add(deletion)
    context.call_after_commit(partial(attempt_deletion, context, deletion))


def retry_due_deletions(context: Context) -> None:
    claim_due_deletion = (
        select(FileDeletion).where(FileDeletion.due_at <= context.now()).limit(1).with_for_update(skip_locked=True)
    )
    while deletion := context.session.scalar(claim_due_deletion):
        # Committing the next due time releases the connection while the storage works.
        deletion.due_at = context.now() + RETRY_DELAY
        context.commit_transaction()
        attempt_deletion(context, deletion)


def attempt_deletion(context: Context, deletion: FileDeletion) -> None:
    storage = context.services.storage
    try:
        if deletion.photo_ids is None:
            storage.delete_prefix(str(deletion.event_id))
        else:
            storage.delete_files(
                get_storage_key(deletion.event_id, photo_id, variant)
                for photo_id in deletion.photo_ids
                for variant in Variant
            )
    except StorageError as error:
        logger.warning("files of event %s were not deleted: %s", deletion.event_id, error)
        record_failure(context, deletion)
    else:
        context.session.execute(delete(FileDeletion).where(FileDeletion.id == deletion.id))
    context.commit_transaction()


def record_failure(context: Context, deletion: FileDeletion) -> None:
    failure_count = context.session.scalar(
        update(FileDeletion)
        .where(FileDeletion.id == deletion.id)
        .values(failure_count=FileDeletion.failure_count + 1)
        .returning(FileDeletion.failure_count)
    )
    if failure_count == FAILURE_COUNT_FOR_MAIL and deletion.photo_ids is None:
        enqueue_operator_mail(
            context,
            f"Knipsfest: the purge of event {deletion.event_id} keeps failing",
            f"Deleting the storage prefix {deletion.event_id}/ has failed {failure_count} times.\n"
            "The jobs process keeps retrying, and its log has the cause.\n",
        )
