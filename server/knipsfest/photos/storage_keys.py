from uuid import UUID

from knipsfest.photos.images import Variant


def get_storage_key(event_id: UUID, photo_id: UUID, variant: Variant) -> str:
    """The key starts with the event id, so that a purge also deletes files that a crash left without a row."""
    return f"{event_id}/{photo_id}-{variant}.jpg"
