from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from knipsfest.access import require_member_by_child, require_user
from knipsfest.context import Context
from knipsfest.errors import ApiError, ErrorCode
from knipsfest.events.locks import LockMode
from knipsfest.events.models import Event
from knipsfest.memberships.models import IS_ACTIVE, Membership
from knipsfest.memberships.service import require_active_membership
from knipsfest.moderation.models import Block
from knipsfest.moderation.schemas import BlockList, BlockSchema


def block_member(context: Context, user_id: UUID, membership_id: UUID) -> None:
    member = require_member_by_child(context, user_id, Membership, membership_id, LockMode.SHARED)
    if membership_id == member.membership.id:
        raise ApiError(409, ErrorCode.OWN_MEMBERSHIP, f"membership {membership_id} is the caller's own")
    require_active_membership(context, membership_id)
    context.session.execute(
        insert(Block)
        .values(blocker_membership_id=member.membership.id, blocked_membership_id=membership_id)
        .on_conflict_do_nothing()
    )
    context.commit_transaction()


def unblock_member(context: Context, user_id: UUID, membership_id: UUID) -> None:
    member = require_member_by_child(context, user_id, Membership, membership_id, LockMode.SHARED)
    context.session.execute(
        delete(Block).where(
            Block.blocker_membership_id == member.membership.id, Block.blocked_membership_id == membership_id
        )
    )
    context.commit_transaction()


def list_blocks(context: Context, user_id: UUID) -> BlockList:
    require_user(context, user_id)
    own_membership_ids = select(Membership.id).where(Membership.user_id == user_id).correlate(None)
    rows = context.read_session.execute(
        select(Membership.id, Membership.display_name, Event.id, Event.name)
        .join(Block, Block.blocked_membership_id == Membership.id)
        .join(Event, Event.id == Membership.event_id)
        .where(Block.blocker_membership_id.in_(own_membership_ids), IS_ACTIVE)
        .order_by(Event.starts_at.desc(), Event.id, Membership.display_name_key)
    )
    items = [
        BlockSchema(membership_id=membership_id, display_name=display_name, event_id=event_id, event_name=event_name)
        for membership_id, display_name, event_id, event_name in rows
    ]
    return BlockList(items=items)
