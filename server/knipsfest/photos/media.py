"""Signs media URLs and checks each request for one."""

import hmac
import logging
from datetime import UTC, datetime
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import and_, bindparam, select

from knipsfest.context import Context
from knipsfest.errors import ApiError, ErrorCode
from knipsfest.events.models import Event
from knipsfest.memberships.models import IS_ACTIVE, Membership
from knipsfest.photos.images import Variant
from knipsfest.photos.models import IS_READY, Photo
from knipsfest.photos.schemas import MediaQuery
from knipsfest.photos.storage_keys import get_storage_key
from knipsfest.storage import MissingFileError

EXPIRY_STEP_SECONDS = 30 * 60
SIGNATURE_BYTE_COUNT = 16

SELECT_MEDIA_ACCESS = (
    select(Event.id, Event.purge_at, Photo.id)
    .select_from(Membership)
    .join(Event, Event.id == Membership.event_id)
    .outerjoin(Photo, and_(Photo.id == bindparam("photo_id"), Photo.event_id == Event.id, IS_READY))
    .where(Membership.id == bindparam("membership_id"), IS_ACTIVE)
)

logger = logging.getLogger(__name__)


def compute_url_expiry(now: datetime) -> int:
    """Return a Unix time 30 to 60 minutes after `now`. It moves in steps, so a refetch usually yields equal URLs."""
    return (int(now.timestamp()) // EXPIRY_STEP_SECONDS + 2) * EXPIRY_STEP_SECONDS


class MediaSigner:
    """Signs URLs for one membership and expiry."""

    def __init__(self, secret_key: SecretStr, membership_id: UUID, expiry_timestamp: int) -> None:
        self._expiry_timestamp = expiry_timestamp
        self._query = f"membershipId={membership_id}&expiresAt={expiry_timestamp}"
        # The derived key binds every signature to the query, and differs from the key of the session tokens.
        self._key = hmac.digest(secret_key.get_secret_value().encode(), f"media?{self._query}".encode(), "sha256")

    @property
    def expires_at(self) -> datetime:
        return datetime.fromtimestamp(self._expiry_timestamp, UTC)

    def compute_signature(self, photo_id: str, variant: Variant) -> str:
        return hmac.digest(self._key, f"{photo_id}/{variant}".encode(), "sha256")[:SIGNATURE_BYTE_COUNT].hex()

    def sign_media_url(self, photo_id: str, variant: Variant) -> str:
        return f"/media/{photo_id}/{variant}.jpg?{self._query}&signature={self.compute_signature(photo_id, variant)}"


def read_media(context: Context, photo_id: UUID, variant: Variant, query: MediaQuery) -> bytes:
    """Return the file if the URL is authentic and its member may see the photo now. Runs one SQL statement."""
    signer = MediaSigner(context.settings.secret_key, query.membership_id, query.expires_at)
    if not hmac.compare_digest(signer.compute_signature(str(photo_id), variant).encode(), query.signature.encode()):
        raise ApiError(403, ErrorCode.INVALID_SIGNATURE, "signature does not match the URL")
    if context.now() >= signer.expires_at:
        raise ApiError(410, ErrorCode.LINK_EXPIRED, "URL has expired; fetch the photo again for a new one")
    return read_photo_file(context, query.membership_id, photo_id, variant)


def read_photo_file(context: Context, membership_id: UUID, photo_id: UUID, variant: Variant) -> bytes:
    """Return the file, or raise 403 or 410 if the member has lost access and 404 if the photo has been removed."""
    with context.database.autocommit_engine.connect() as connection:
        row = connection.execute(SELECT_MEDIA_ACCESS, {"photo_id": photo_id, "membership_id": membership_id}).first()
    if row is None:
        raise ApiError(403, ErrorCode.ACCESS_DENIED, f"membership {membership_id} is not active")
    event_id, purge_at, ready_photo_id = row
    if context.now() >= purge_at:
        raise ApiError(410, ErrorCode.PHOTOS_EXPIRED, f"photos of event {event_id} have expired")
    if ready_photo_id is None:
        raise ApiError(404, ErrorCode.PHOTO_NOT_FOUND, f"photo {photo_id} does not exist")
    try:
        return context.services.storage.read_file(get_storage_key(event_id, photo_id, variant))
    except MissingFileError as error:
        # Expected only if the photo was removed between the query and the read.
        logger.warning("ready photo %s has no %s file", photo_id, variant)
        raise ApiError(404, ErrorCode.PHOTO_NOT_FOUND, f"photo {photo_id} has no {variant} file") from error
