from uuid import UUID

from sqlalchemy import delete, select

from knipsfest.access import Member, lock_user, require_user
from knipsfest.context import Context
from knipsfest.events.models import Event
from knipsfest.events.service import erase_event
from knipsfest.memberships.models import IS_ACTIVE, Membership, MembershipStatus
from knipsfest.memberships.service import assign_display_name, deactivate_membership
from knipsfest.ratings.finalization import finalize_event
from knipsfest.users.models import User
from knipsfest.users.schemas import SessionInput, SessionSchema, UserPatch, UserSchema
from knipsfest.users.tokens import issue_token


def create_session(context: Context, session_input: SessionInput) -> SessionSchema:
    user = User(nickname=session_input.nickname, locale=session_input.locale, created_at=context.now())
    context.session.add(user)
    context.commit_transaction()
    return SessionSchema(user_id=user.id, token=issue_token(context.settings.secret_key, user.id))


def get_user(context: Context, user_id: UUID) -> UserSchema:
    return serialize_user(context, require_user(context, user_id))


def update_user(context: Context, user_id: UUID, patch: UserPatch) -> UserSchema:
    user = lock_user(context, user_id)
    user.locale = patch.locale or user.locale
    if "push_token" in patch.model_fields_set:
        user.push_token = patch.push_token
    if patch.nickname is not None and patch.nickname != user.nickname:
        user.nickname = patch.nickname
        for member in lock_memberships(context, user_id):
            assign_display_name(context, member.membership, user.nickname)
            context.publish_change(member.event.id, "memberships", "photos")
    context.commit_transaction()
    return serialize_user(context, user)


def delete_user(context: Context, user_id: UUID) -> None:
    lock_user(context, user_id)
    for member in lock_memberships(context, user_id):
        if member.is_host:
            erase_event(context, member.event.id)
        else:
            deactivate_membership(context, member.event, member.membership, MembershipStatus.LEFT)
    context.session.execute(delete(User).where(User.id == user_id))
    context.commit_transaction()


def lock_memberships(context: Context, user_id: UUID) -> list[Member]:
    """Lock each of the user's events exclusively, finalize the due ones, and return the active memberships."""
    session = context.session
    event_ids = select(Membership.event_id).where(Membership.user_id == user_id).order_by(Membership.event_id)
    for event_id in session.scalars(event_ids).all():
        finalize_event(context, event_id)
    rows = session.execute(
        select(Event, Membership)
        .join(Membership, Membership.event_id == Event.id)
        .where(Membership.user_id == user_id, IS_ACTIVE)
    )
    return [Member(event, membership, context.now()) for event, membership in rows]


def serialize_user(context: Context, user: User) -> UserSchema:
    return UserSchema(
        id=user.id,
        nickname=user.nickname,
        locale=user.locale,
        push_enabled=context.services.push_sender is not None and user.push_token is not None,
        created_at=user.created_at,
    )
