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
from knipsfest.photos.media import MediaSigner, compute_url_expiry
from knipsfest.photos.models import IS_READY, Photo
from knipsfest.photos.schemas import PhotoSchema, PhotoSelection
from knipsfest.ratings.models import Rating

PhotoRow = Row[*tuple[Any, ...]]

# Part of the SQL text, so that each event has its own prepared plans: one made for a small event sorts every photo.
EVENT_ID = bindparam("event_id", type_=Photo.event_id.type, literal_execute=True)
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
NEWEST_FIRST = (Photo.uploaded_at.desc(), Photo.id.desc())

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
SELECT_PHOTOS = select(*PHOTO_COLUMNS, AUTHOR_NAME.label("author_name"), CALLER_STARS.label("caller_stars")).where(
    Photo.event_id == EVENT_ID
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
    """Build the responses for rows of `SELECT_PHOTOS`. Averages and winners appear only once the event has results."""
    event_id, viewer_id, has_results = member.event.id, member.membership.id, member.has_results
    signer = MediaSigner(context.settings.secret_key, viewer_id, compute_url_expiry(member.now))
    urls_expire_at = signer.expires_at
    photos = []
    for row in rows:
        # A key lookup takes a tenth of the time of a Row's attribute lookup.
        columns = row._mapping
        photo_id, rating_count = str(columns["id"]), columns["rating_count"]
        is_own = columns["author_membership_id"] == viewer_id
        photo = PhotoSchema(
            id=columns["id"],
            event_id=event_id,
            task_id=columns["task_id"],
            status=columns["status"],
            author_membership_id=columns["author_membership_id"],
            author_name=columns["author_name"],
            is_own=is_own,
            upload_id=columns["upload_id"] if is_own else None,
            width=columns["width"],
            height=columns["height"],
            average_color=columns["average_color"],
            uploaded_at=columns["uploaded_at"],
            rating_count=rating_count,
            caller_stars=columns["caller_stars"],
            avg_rating=columns["star_sum"] / rating_count if has_results and rating_count else None,
            is_winner=has_results and columns["final_rank"] == 1,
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
