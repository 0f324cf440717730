"""The access checks with which every service function starts.

Each refuses a deleted user with 401. An active membership proves that its user exists, so a member needs no lookup.
"""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Literal, NoReturn
from uuid import UUID

from sqlalchemy import Executable, and_, bindparam, select

from knipsfest.clock import format_instant
from knipsfest.context import Context
from knipsfest.errors import ApiError, ErrorCode
from knipsfest.events.locks import LockMode, build_lock_calls, lock_event
from knipsfest.events.models import DeletedEvent, Event, EventStatus
from knipsfest.memberships.models import IS_ACTIVE, Membership, MembershipRole
from knipsfest.photos.models import Photo
from knipsfest.ratings.finalization import finalize_event
from knipsfest.tasks.models import Task
from knipsfest.users.models import User

SELECT_EVENT_AND_MEMBERSHIP = (
    select(Event, Membership)
    .join(Membership, and_(Membership.event_id == Event.id, Membership.user_id == bindparam("user_id"), IS_ACTIVE))
    .where(Event.id == bindparam("event_id"))
    .execution_options(populate_existing=True)
)
NOT_FOUND_CODES = {
    Task: ErrorCode.TASK_NOT_FOUND,
    Photo: ErrorCode.PHOTO_NOT_FOUND,
    Membership: ErrorCode.MEMBERSHIP_NOT_FOUND,
}

EventChild = type[Task] | type[Photo] | type[Membership]
ExclusiveMode = Literal[LockMode.EXCLUSIVE]


@dataclass(frozen=True)
class Member:
    """The caller as an active member of `event`, at the one instant `now` that the request's rules use."""

    event: Event
    membership: Membership
    now: datetime

    @property
    def is_host(self) -> bool:
        return self.membership.role is MembershipRole.HOST

    @property
    def is_purged(self) -> bool:
        return self.event.get_status(self.now) is EventStatus.PURGED

    @property
    def has_results(self) -> bool:
        return self.now >= self.event.ends_at and self.event.finalized_at is not None

    def require_host(self) -> None:
        if not self.is_host:
            raise ApiError(403, ErrorCode.HOST_REQUIRED, f"only the host of event {self.event.id} may do this")

    def require_results(self) -> None:
        if not self.has_results:
            raise ApiError(409, ErrorCode.EVENT_NOT_ENDED, f"event ends at {format_instant(self.event.ends_at)}")

    def require_unexpired_photos(self) -> None:
        if self.is_purged:
            message = f"photos of event {self.event.id} expired at {format_instant(self.event.purge_at)}"
            raise ApiError(410, ErrorCode.PHOTOS_EXPIRED, message)


def require_member(context: Context, user_id: UUID, event_id: UUID, lock_mode: ExclusiveMode | None = None) -> Member:
    """Return the caller's active membership, or raise 401, 403 or 404. A write passes `LockMode.EXCLUSIVE`."""
    if lock_mode is LockMode.EXCLUSIVE:
        lock_event(context.session, event_id)
    return load_member(context, user_id, event_id, lock_mode)


def require_member_by_child(
    context: Context, user_id: UUID, model: EventChild, row_id: UUID, lock_mode: LockMode | None = None
) -> Member:
    """`require_member` for the event that a task, photo or membership belongs to. It also offers the shared lock."""
    session = context.read_session if lock_mode is None else context.session
    event_id = session.connection().scalar(build_event_id_query(model, lock_mode), {"id": row_id, "user_id": user_id})
    if event_id is None:
        raise_missing_child_error(context, user_id, model, row_id)
    return load_member(context, user_id, event_id, lock_mode)


def load_member(context: Context, user_id: UUID, event_id: UUID, held_lock_mode: LockMode | None) -> Member:
    """Check the membership, and finalize an event that is due, so that results never depend on when the job runs.

    The exception is the shared lock, which cannot be upgraded safely; no write under it can change a result once the
    event has ended.
    """
    row = context.read_session.execute(SELECT_EVENT_AND_MEMBERSHIP, {"user_id": user_id, "event_id": event_id}).first()
    if row is None:
        raise_access_error(context, user_id, event_id)

    event, membership = row
    member = Member(event, membership, context.now())
    if event.is_finalization_due(member.now) and held_lock_mode is not LockMode.SHARED:
        finalize_event(context, event_id)
        if held_lock_mode is None:
            context.commit_transaction()
            # `event` came from the read session, so it lacks the result.
            return load_member(context, user_id, event_id, None)
    return member


def raise_access_error(context: Context, user_id: UUID, event_id: UUID) -> NoReturn:
    """Raise the reason why the user has no active membership in the event."""
    require_user(context, user_id)
    if context.read_session.get(Event, event_id) is not None:
        raise ApiError(403, ErrorCode.ACCESS_DENIED, f"caller has no active membership in event {event_id}")
    if context.read_session.get(DeletedEvent, event_id) is not None:
        raise ApiError(404, ErrorCode.EVENT_DELETED, f"event {event_id} was deleted by its host")
    raise ApiError(404, ErrorCode.EVENT_NOT_FOUND, f"event {event_id} does not exist")


def raise_missing_child_error(context: Context, user_id: UUID, model: EventChild, row_id: UUID) -> NoReturn:
    """Raise 404 for a row that is missing before the membership check, or 401 if the user has been deleted."""
    require_user(context, user_id)
    raise create_not_found_error(model, row_id)


def require_host(context: Context, user_id: UUID, event_id: UUID, lock_mode: ExclusiveMode | None = None) -> Member:
    member = require_member(context, user_id, event_id, lock_mode)
    member.require_host()
    return member


def create_not_found_error(model: EventChild, row_id: UUID) -> ApiError:
    return ApiError(404, NOT_FOUND_CODES[model], f"{model.__name__.lower()} {row_id} does not exist")


@cache
def build_event_id_query(model: EventChild, lock_mode: LockMode | None) -> Executable:
    """Return the query for the id of a row's event. With a `lock_mode` it also locks that event."""
    query = select(model.event_id).where(model.id == bindparam("id"))
    return query if lock_mode is None else query.add_columns(*build_lock_calls(model.event_id, lock_mode))


def create_unknown_user_error(user_id: UUID) -> ApiError:
    return ApiError(401, ErrorCode.INVALID_TOKEN, f"user {user_id} does not exist")


def require_user(context: Context, user_id: UUID) -> User:
    user = context.read_session.get(User, user_id)
    if user is None:
        raise create_unknown_user_error(user_id)
    return user


def lock_user(context: Context, user_id: UUID) -> User:
    """Serialize a user's joins, new events, renames and deletion. Call it before locking an event."""
    user = context.session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        raise create_unknown_user_error(user_id)
    return user
