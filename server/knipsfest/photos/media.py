"""Signs media URLs and checks each request for one."""

import hmac
import logging
from datetime import UTC, datetime
from functools import lru_cache
from uuid import UUID

from pydantic import SecretStr

from knipsfest.context import Context
from knipsfest.errors import ApiError, ErrorCode
from knipsfest.photos.images import Variant
from knipsfest.photos.media_access import MediaRequest, get_media_access_loader
from knipsfest.photos.schemas import MediaQuery
from knipsfest.photos.storage_keys import get_storage_key
from knipsfest.storage import MissingFileError

EXPIRY_STEP_SECONDS = 30 * 60
SIGNATURE_BYTE_COUNT = 16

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
        key = hmac.digest(secret_key.get_secret_value().encode(), f"media?{self._query}".encode(), "sha256")
        self._keyed_hmac = hmac.new(key, digestmod="sha256")

    @property
    def expires_at(self) -> datetime:
        return datetime.fromtimestamp(self._expiry_timestamp, UTC)

    def compute_signature(self, photo_id: str, variant: Variant) -> str:
        signature = self._keyed_hmac.copy()
        signature.update(f"{photo_id}/{variant}".encode())
        return signature.digest()[:SIGNATURE_BYTE_COUNT].hex()

    def sign_media_url(self, photo_id: str, variant: Variant) -> str:
        return f"/media/{photo_id}/{variant}.jpg?{self._query}&signature={self.compute_signature(photo_id, variant)}"


@lru_cache(maxsize=2048)
def get_media_signer(secret_key: SecretStr, membership_id: UUID, expiry_timestamp: int) -> MediaSigner:
    """A member's URLs share one signer for 30 minutes, and deriving its key costs more than a signature."""
    return MediaSigner(secret_key, membership_id, expiry_timestamp)


def read_media(context: Context, photo_id: UUID, variant: Variant, query: MediaQuery) -> bytes:
    """Return the file if the URL is authentic and its member may see the photo now. Runs one SQL statement at most."""
    signer = get_media_signer(context.settings.secret_key, query.membership_id, query.expires_at)
    if not hmac.compare_digest(signer.compute_signature(str(photo_id), variant).encode(), query.signature.encode()):
        raise ApiError(403, ErrorCode.INVALID_SIGNATURE, "signature does not match the URL")
    if context.now() >= signer.expires_at:
        raise ApiError(410, ErrorCode.LINK_EXPIRED, "URL has expired; fetch the photo again for a new one")
    return read_photo_file(context, query.membership_id, photo_id, variant)


def read_photo_file(context: Context, membership_id: UUID, photo_id: UUID, variant: Variant) -> bytes:
    """Return the file, or raise 403 or 410 if the member has lost access and 404 if the photo has been removed."""
    access = get_media_access_loader(context.database).load_value(MediaRequest(membership_id, photo_id))
    if access is None:
        raise ApiError(403, ErrorCode.ACCESS_DENIED, f"membership {membership_id} is not active")
    if context.now() >= access.purge_at:
        raise ApiError(410, ErrorCode.PHOTOS_EXPIRED, f"photos of event {access.event_id} have expired")
    if not access.is_photo_ready:
        raise ApiError(404, ErrorCode.PHOTO_NOT_FOUND, f"photo {photo_id} does not exist")
    try:
        return context.services.storage.read_file(get_storage_key(access.event_id, photo_id, variant))
    except MissingFileError as error:
        # Expected only if the photo was removed between the query and the read.
        logger.warning("ready photo %s has no %s file", photo_id, variant)
        raise ApiError(404, ErrorCode.PHOTO_NOT_FOUND, f"photo {photo_id} has no {variant} file") from error
