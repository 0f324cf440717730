"""Creates, changes and deletes events."""

from datetime import datetime
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select, update

from knipsfest.access import Member, lock_user, require_host
from knipsfest.clock import format_instant
from knipsfest.context import Context
from knipsfest.errors import ApiError, ErrorCode, InvalidFieldError
from knipsfest.events.join_codes import generate_join_code
from knipsfest.events.locks import LockMode, lock_event
from knipsfest.events.models import MAX_EVENT_DURATION, RETENTION_PERIOD, DeletedEvent, Event
from knipsfest.events.queries import commit_event_change, get_event, serialize_event
from knipsfest.events.schemas import EventInput, EventPatch, EventSchema
from knipsfest.jobs.file_deletions import delete_files_after_commit
from knipsfest.memberships.models import IS_ACTIVE, Membership, MembershipRole
from knipsfest.memberships.service import activate_membership
from knipsfest.tasks.models import Task
from knipsfest.tasks.service import build_task


def create_event(context: Context, user_id: UUID, event_input: EventInput) -> EventSchema:
    session = context.session
    user = lock_user(context, user_id)
    event_id = event_input.id or uuid4()
    lock_event(session, event_id)
    existing_event = session.get(Event, event_id)
    if existing_event is not None and existing_event.host_id == user_id:
        return get_event(context, user_id, event_id)
    if existing_event is not None or session.get(DeletedEvent, event_id) is not None:
        raise ApiError(409, ErrorCode.EVENT_ID_CONFLICT, f"id {event_id} is already in use")

    now = context.now()
    event = Event(id=event_id, name=event_input.name, host_id=user_id, member_count=0, created_at=now)
    set_event_times(event, event_input.starts_at, event_input.ends_at, now)
    tasks = [
        build_task(context, event, task_input, position, field_prefix=f"tasks.{position}.")
        for position, task_input in enumerate(event_input.tasks)
    ]
    event.join_code = generate_unused_join_code(context)
    session.add(event)
    session.flush()
    session.add_all(tasks)
    membership = Membership(event_id=event_id, user_id=user_id, role=MembershipRole.HOST)
    activate_membership(context, event, membership, user.nickname)

    response = serialize_event(context, Member(event, membership, now))
    context.commit_transaction()
    return response


def update_event(context: Context, user_id: UUID, event_id: UUID, patch: EventPatch) -> EventSchema:
    member = require_host(context, user_id, event_id, LockMode.EXCLUSIVE)
    event = member.event
    if member.now >= event.starts_at:
        raise ApiError(409, ErrorCode.EVENT_STARTED, f"event started at {format_instant(event.starts_at)}")
    event.name = patch.name or event.name
    set_event_times(event, patch.starts_at or event.starts_at, patch.ends_at or event.ends_at, member.now)

    outside_task_ids = context.session.scalars(
        select(Task.id)
        .where(Task.event_id == event_id, Task.custom_window)
        .where((Task.opens_at < event.starts_at) | (Task.closes_at > event.ends_at))
        .order_by(Task.position)
    ).all()
    if outside_task_ids:
        message = f"{len(outside_task_ids)} custom windows would be outside the new startsAt and endsAt"
        raise ApiError(409, ErrorCode.CUSTOM_WINDOWS_OUTSIDE_EVENT, message, task_ids=list(outside_task_ids))
    context.session.execute(
        update(Task)
        .where(Task.event_id == event_id, ~Task.custom_window)
        .values(opens_at=event.starts_at, closes_at=event.ends_at)
    )
    return commit_event_change(context, member)


def reset_join_code(context: Context, user_id: UUID, event_id: UUID) -> EventSchema:
    member = require_host(context, user_id, event_id, LockMode.EXCLUSIVE)
    member.require_unexpired_photos()
    member.event.join_code = generate_unused_join_code(context)
    return commit_event_change(context, member)


def delete_event(context: Context, user_id: UUID, event_id: UUID) -> None:
    require_host(context, user_id, event_id, LockMode.EXCLUSIVE)
    erase_event(context, event_id)
    context.commit_transaction()


def erase_event(context: Context, event_id: UUID) -> None:
    """Delete every row of the event, and after the commit its files. The caller holds the exclusive lock."""
    session = context.session
    user_ids = session.scalars(select(Membership.user_id).where(Membership.event_id == event_id, IS_ACTIVE)).all()
    session.execute(delete(Event).where(Event.id == event_id))
    session.add(DeletedEvent(id=event_id))
    notify = context.services.live_updates.notify_event_deleted
    context.call_after_commit(partial(notify, event_id, [user_id for user_id in user_ids if user_id]))
    delete_files_after_commit(context, event_id, photo_ids=None)


def set_event_times(event: Event, starts_at: datetime, ends_at: datetime, now: datetime) -> None:
    if ends_at <= starts_at:
        raise InvalidFieldError("endsAt", f"must be after startsAt ({format_instant(starts_at)})")
    if ends_at - starts_at > MAX_EVENT_DURATION:
        raise InvalidFieldError("endsAt", f"must be at most 7 days after startsAt ({format_instant(starts_at)})")
    if ends_at <= now:
        raise InvalidFieldError("endsAt", f"must be after the server time ({format_instant(now)})")
    event.starts_at = starts_at
    event.ends_at = ends_at
    event.purge_at = ends_at + RETENTION_PERIOD


def generate_unused_join_code(context: Context) -> str:
    while True:
        join_code = generate_join_code()
        if not context.session.scalar(select(exists().where(Event.join_code == join_code))):
            return join_code
