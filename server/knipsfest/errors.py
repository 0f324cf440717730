"""The error codes of the API and the exception that carries them."""

from enum import StrEnum, auto
from uuid import UUID


class ErrorCode(StrEnum):
    INVALID_TOKEN = auto()
    ACCESS_DENIED = auto()
    REMOVED_FROM_EVENT = auto()
    HOST_REQUIRED = auto()
    NOT_PHOTO_AUTHOR = auto()
    INVALID_SIGNATURE = auto()
    NOT_FOUND = auto()
    EVENT_NOT_FOUND = auto()
    EVENT_DELETED = auto()
    TASK_NOT_FOUND = auto()
    PHOTO_NOT_FOUND = auto()
    MEMBERSHIP_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    EVENT_ID_CONFLICT = auto()
    EVENT_STARTED = auto()
    EVENT_ENDED = auto()
    EVENT_NOT_ENDED = auto()
    CUSTOM_WINDOWS_OUTSIDE_EVENT = auto()
    TASK_ALREADY_OPENED = auto()
    TASK_LIMIT_REACHED = auto()
    LAST_TASK = auto()
    TASK_ORDER_STALE = auto()
    TASK_NOT_OPEN = auto()
    TASK_CLOSED = auto()
    UPLOAD_ID_CONFLICT = auto()
    UPLOAD_SUPERSEDED = auto()
    RATINGS_LOCKED = auto()
    OWN_PHOTO = auto()
    OWN_MEMBERSHIP = auto()
    HOST_CANNOT_LEAVE = auto()
    LINK_EXPIRED = auto()
    PHOTOS_EXPIRED = auto()
    PAYLOAD_TOO_LARGE = auto()
    TOO_MANY_PIXELS = auto()
    UNSUPPORTED_IMAGE = auto()
    INVALID_INPUT = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ApiError(Exception):
    """A refused request. `message` is for developers; the app selects its own text by `error_code`."""

    def __init__(
        self,
        status_code: int,
        error_code: ErrorCode,
        message: str,
        *,
        field_errors: dict[str, list[str]] | None = None,
        task_ids: list[UUID] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.error_code = error_code
        self.message = message
        self.field_errors = field_errors
        self.task_ids = task_ids


class InvalidFieldError(ApiError):
    """An invalid value, named by its dotted camelCase path in the request, such as `tasks.2.opensAt`."""

    def __init__(self, field_path: str, message: str) -> None:
        super().__init__(422, ErrorCode.INVALID_INPUT, f"{field_path}: {message}", field_errors={field_path: [message]})
