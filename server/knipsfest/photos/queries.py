"""Reads photos as one member sees them.

The statements are built once, with the parameters `event_id` and `viewer_id`, and return plain rows: building
statements and ORM objects per request would cost more than running them.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Row, and_, bindparam, exists, select

from knipsfest.access import Member, create_not_found_error
from knipsfest.context import Context
from knipsfest.memberships.models import Membership
from knipsfest.moderation.models import Block, Report
from knipsfest.photos.images import Variant
from knipsfest.photos.media import compute_url_expiry, get_media_signer
from knipsfest.photos.models import IS_READY, Photo
from knipsfest.photos.schemas import PhotoSchema, PhotoSelection
from knipsfest.ratings.models import Rating

PhotoRow = Row[*tuple[Any, ...]]

EVENT_ID = bindparam("event_id", type_=Photo.event_id.type)
# For ORDER BY with LIMIT. As part of the SQL text it gives each event its own prepared plan, because one made for a
# small event sorts all photos of a large one. Use it sparingly: a connection keeps only 100 prepared statements.
INLINE_EVENT_ID = bindparam("event_id", type_=Photo.event_id.type, literal_execute=True)
VIEWER_ID = bindparam("viewer_id", type_=Membership.id.type)

IS_OWN = Photo.author_membership_id == VIEWER_ID
IS_WINNER = Photo.final_rank == 1
IS_VISIBLE = and_(
    IS_READY,
    ~exists().where(Report.photo_id == Photo.id, Report.reporter_membership_id == VIEWER_ID).correlate(Photo),
    ~exists()
    .where(Block.blocked_membership_id == Photo.author_membership_id, Block.blocker_membership_id == VIEWER_ID)
    .correlate(Photo),
)
SELECTION_CONDITIONS = {PhotoSelection.ALL: [], PhotoSelection.WINNERS: [IS_WINNER], PhotoSelection.OWN: [IS_OWN]}

# Subqueries rather than joins, so that PostgreSQL looks up names and stars only for the rows that pass the limit.
AUTHOR_NAME = select(Membership.display_name).where(Membership.id == Photo.author_membership_id).correlate(Photo)
CALLER_STARS = (
    select(Rating.stars).where(Rating.photo_id == Photo.id, Rating.rater_membership_id == VIEWER_ID).correlate(Photo)
)
PHOTO_COLUMNS = (
    Photo.id,
    Photo.task_id,
    Photo.status,
    Photo.author_membership_id,
    Photo.upload_id,
    Photo.width,
    Photo.height,
    Photo.average_color,
    Photo.uploaded_at,
    Photo.rating_count,
    Photo.star_sum,
    Photo.final_rank,
)
RESPONSE_COLUMNS = (*PHOTO_COLUMNS, AUTHOR_NAME.label("author_name"), CALLER_STARS.label("caller_stars"))
SELECT_PHOTOS = select(*RESPONSE_COLUMNS).where(Photo.event_id == EVENT_ID)
# Without a condition on the event, which would let PostgreSQL choose an index that scans all of its photos.
SELECT_OWN_PHOTOS = select(*RESPONSE_COLUMNS).where(IS_OWN)
SELECT_GALLERY = (
    select(*RESPONSE_COLUMNS)
    .where(Photo.event_id == INLINE_EVENT_ID, IS_VISIBLE)
    .order_by(Photo.uploaded_at.desc(), Photo.id.desc())
)
SELECT_VISIBLE_PHOTOS = SELECT_PHOTOS.where(IS_VISIBLE)
SELECT_VISIBLE_PHOTO = SELECT_VISIBLE_PHOTOS.where(Photo.id == bindparam("photo_id"))


def fetch_rows(context: Context, member: Member, statement: Executable, **parameters: object) -> Sequence[PhotoRow]:
    """Run `statement` with the member's `event_id` and `viewer_id`."""
    parameters.update(event_id=member.event.id, viewer_id=member.membership.id)
    session = context.read_session
    session.flush()
    return session.connection().execute(statement, parameters).all()


def serialize_photos(context: Context, member: Member, rows: Sequence[PhotoRow]) -> list[PhotoSchema]:
    """Build the responses for rows of `RESPONSE_COLUMNS`. Averages and winners need an event that has results."""
    event_id, viewer_id, has_results = member.event.id, member.membership.id, member.has_results
    signer = get_media_signer(context.settings.secret_key, viewer_id, compute_url_expiry(member.now))
    urls_expire_at = signer.expires_at
    photos = []
    for row in rows:
        # A key lookup takes a tenth of the time of a Row's attribute lookup.
        values = row._mapping
        photo_id, rating_count = str(values["id"]), values["rating_count"]
        is_own = values["author_membership_id"] == viewer_id
        photo = PhotoSchema(
            id=values["id"],
            event_id=event_id,
            task_id=values["task_id"],
            status=values["status"],
            author_membership_id=values["author_membership_id"],
            author_name=values["author_name"],
            is_own=is_own,
            upload_id=values["upload_id"] if is_own else None,
            width=values["width"],
            height=values["height"],
            average_color=values["average_color"],
            uploaded_at=values["uploaded_at"],
            rating_count=rating_count,
            caller_stars=values["caller_stars"],
            avg_rating=values["star_sum"] / rating_count if has_results and rating_count else None,
            is_winner=has_results and values["final_rank"] == 1,
            thumbnail_url=signer.sign_media_url(photo_id, Variant.THUMBNAIL),
            medium_url=signer.sign_media_url(photo_id, Variant.MEDIUM),
            original_url=signer.sign_media_url(photo_id, Variant.ORIGINAL),
            urls_expire_at=urls_expire_at,
        )
        photos.append(photo)
    return photos


def fetch_photos(context: Context, member: Member, statement: Executable, **parameters: object) -> list[PhotoSchema]:
    return serialize_photos(context, member, fetch_rows(context, member, statement, **parameters))


def require_visible_photo(context: Context, member: Member, photo_id: UUID) -> PhotoSchema:
    photos = fetch_photos(context, member, SELECT_VISIBLE_PHOTO, photo_id=photo_id)
    if not photos:
        raise create_not_found_error(Photo, photo_id)
    return photos[0]
