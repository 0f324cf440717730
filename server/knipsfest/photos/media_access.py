"""The lookup behind the membership check of every media request.

A gallery requests its thumbnails all at once, and a statement for each would double their cost, so they share one.
"""

from datetime import datetime
from functools import cache, partial
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, and_, bindparam, func, select, true

from knipsfest.batch_loader import BatchLoader
from knipsfest.database import Database, inline_integer
from knipsfest.events.models import Event
from knipsfest.memberships.models import IS_ACTIVE, Membership
from knipsfest.photos.models import IS_READY, Photo

BATCH_WINDOW_SECONDS = 0.001

# The subqueries hide the arrays' length from PostgreSQL, which would otherwise plan the statement for each batch.
REQUESTED_IDS = (
    func.unnest(
        select(bindparam("membership_ids", type_=ARRAY(Uuid))).scalar_subquery(),
        select(bindparam("photo_ids", type_=ARRAY(Uuid))).scalar_subquery(),
    )
    .table_valued("membership_id", "photo_id")
    .render_derived()
)
# The limit makes this an index lookup for each request. A plain join would scan all memberships.
ACCESS = (
    select(Event.id, Event.purge_at, Photo.id.is_not(None))
    .join_from(Membership, Event, Event.id == Membership.event_id)
    .outerjoin(Photo, and_(Photo.id == REQUESTED_IDS.c.photo_id, Photo.event_id == Event.id, IS_READY))
    .where(Membership.id == REQUESTED_IDS.c.membership_id, IS_ACTIVE)
    .limit(inline_integer(1))
    .lateral()
)
SELECT_MEDIA_ACCESS = select(REQUESTED_IDS, ACCESS).join_from(REQUESTED_IDS, ACCESS, true())


class MediaRequest(NamedTuple):
    membership_id: UUID
    photo_id: UUID


class MediaAccess(NamedTuple):
    event_id: UUID
    purge_at: datetime
    is_photo_ready: bool


@cache
def get_media_access_loader(database: Database) -> BatchLoader[MediaRequest, MediaAccess]:
    return BatchLoader(partial(fetch_media_access, database), BATCH_WINDOW_SECONDS)


def fetch_media_access(database: Database, requests: list[MediaRequest]) -> dict[MediaRequest, MediaAccess]:
    """Run one statement. The result omits each request whose membership is not active."""
    parameters = {
        "membership_ids": [request.membership_id for request in requests],
        "photo_ids": [request.photo_id for request in requests],
    }
    with database.autocommit_engine.connect() as connection:
        rows = connection.execute(SELECT_MEDIA_ACCESS, parameters).all()
    return {
        MediaRequest(membership_id, photo_id): MediaAccess(event_id, purge_at, is_photo_ready)
        for membership_id, photo_id, event_id, purge_at, is_photo_ready in rows
    }
