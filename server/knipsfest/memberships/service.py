"""Joining, leaving, removal and the guest list."""

from functools import partial
from uuid import UUID

from sqlalchemy import delete, func, select

from knipsfest.access import create_not_found_error, lock_user, require_member, require_member_by_child
from knipsfest.context import Context
from knipsfest.errors import ApiError, ErrorCode
from knipsfest.events.join_codes import parse_join_code
from knipsfest.events.locks import LockMode, lock_event
from knipsfest.events.models import Event
from knipsfest.events.queries import get_event
from knipsfest.events.schemas import EventSchema
from knipsfest.memberships.models import IS_ACTIVE, Membership, MembershipRole, MembershipStatus
from knipsfest.memberships.schemas import MembershipPage, MembershipSchema
from knipsfest.moderation.models import Block
from knipsfest.pagination import TEXT_KEY, decode_cursor, split_page
from knipsfest.photos.models import IS_READY, Photo
from knipsfest.photos.removal import remove_photos
from knipsfest.ratings.service import delete_ratings_by_member
from knipsfest.schemas import PageQuery
from knipsfest.users.nicknames import fold_name, select_display_name

PHOTO_COUNT = select(func.count()).where(Photo.author_membership_id == Membership.id, IS_READY).label("photo_count")


def join_event(context: Context, user_id: UUID, code_text: str) -> EventSchema:
    user = lock_user(context, user_id)
    event = lock_joinable_event(context, code_text)
    membership = context.session.scalar(
        select(Membership).where(Membership.event_id == event.id, Membership.user_id == user_id)
    ) or Membership(event_id=event.id, user_id=user_id, role=MembershipRole.GUEST)
    if membership.status is MembershipStatus.REMOVED:
        raise ApiError(403, ErrorCode.REMOVED_FROM_EVENT, "the host has removed the caller from this event")
    if membership.status is not MembershipStatus.ACTIVE:
        activate_membership(context, event, membership, user.nickname)
    # The response is read after the commit, so that the next guest does not wait for it.
    context.commit_transaction()
    return get_event(context, user_id, event.id)


def lock_joinable_event(context: Context, code_text: str) -> Event:
    session = context.session
    is_joinable = (Event.join_code == parse_join_code(code_text)) & (Event.purge_at > context.now())
    if event_id := session.scalar(select(Event.id).where(is_joinable)):
        lock_event(session, event_id)
        # The host may have reset the code or deleted the event while this transaction waited for the lock.
        if event := session.scalar(select(Event).where(Event.id == event_id, is_joinable)):
            return event
    raise ApiError(404, ErrorCode.EVENT_NOT_FOUND, "no event can be joined with this code")


def activate_membership(context: Context, event: Event, membership: Membership, nickname: str) -> None:
    """The caller holds the event's exclusive lock, and commits."""
    assign_display_name(context, membership, nickname)
    membership.status = MembershipStatus.ACTIVE
    membership.joined_at = context.now()
    context.session.add(membership)
    event.member_count += 1
    context.publish_change(event.id, "memberships")


def assign_display_name(context: Context, membership: Membership, nickname: str) -> None:
    """The caller holds the event's exclusive lock, and commits."""
    used_keys = context.session.scalars(
        select(Membership.display_name_key)
        .where(Membership.event_id == membership.event_id, Membership.user_id != membership.user_id, IS_ACTIVE)
        .where(Membership.display_name_key.startswith(fold_name(nickname), autoescape=True))
    )
    membership.display_name = select_display_name(nickname, set(used_keys))
    membership.display_name_key = fold_name(membership.display_name)


def end_membership(context: Context, user_id: UUID, membership_id: UUID) -> None:
    member = require_member_by_child(context, user_id, Membership, membership_id, LockMode.EXCLUSIVE)
    if membership_id != member.membership.id:
        member.require_host()
        membership = require_active_membership(context, membership_id)
        deactivate_membership(context, member.event, membership, MembershipStatus.REMOVED)
    elif member.is_host:
        raise ApiError(409, ErrorCode.HOST_CANNOT_LEAVE, "the host cannot leave; delete the event instead")
    else:
        deactivate_membership(context, member.event, member.membership, MembershipStatus.LEFT)
    context.commit_transaction()


def require_active_membership(context: Context, membership_id: UUID) -> Membership:
    membership = context.session.scalar(select(Membership).where(Membership.id == membership_id, IS_ACTIVE))
    if membership is None:
        raise create_not_found_error(Membership, membership_id)
    return membership


def deactivate_membership(context: Context, event: Event, membership: Membership, status: MembershipStatus) -> None:
    """Delete the member's name, photos, ratings and blocks.

    The caller holds the event's exclusive lock, has finalized the event if that is due, and commits.
    """
    if membership.user_id is not None:
        context.call_after_commit(partial(context.services.live_updates.revoke_access, event.id, membership.user_id))
    context.publish_change(event.id, "memberships")
    membership.status = status
    membership.display_name = membership.display_name_key = ""
    event.member_count -= 1
    context.session.execute(delete(Block).where(Block.blocker_membership_id == membership.id))
    delete_ratings_by_member(context, event, membership.id)
    remove_photos(context, event.id, Photo.author_membership_id == membership.id)


def list_memberships(context: Context, user_id: UUID, event_id: UUID, query: PageQuery) -> MembershipPage:
    member = require_member(context, user_id, event_id)
    statement = (
        select(Membership.id, Membership.display_name, Membership.display_name_key, Membership.role, PHOTO_COUNT)
        .where(Membership.event_id == event_id, IS_ACTIVE)
        .order_by(Membership.display_name_key)
        .limit(query.limit + 1)
    )
    if query.cursor:
        statement = statement.where(Membership.display_name_key > decode_cursor(query.cursor, TEXT_KEY))
    rows, next_cursor = split_page(
        context.read_session.execute(statement).all(), query.limit, lambda row: row.display_name_key
    )
    items = [
        MembershipSchema(
            id=row.id,
            display_name=row.display_name,
            role=row.role,
            photo_count=0 if member.is_purged else row.photo_count,
        )
        for row in rows
    ]
    return MembershipPage(items=items, next_cursor=next_cursor)
