"""Reads events as one member sees them."""

from uuid import UUID

from sqlalchemy import func, select, tuple_

from knipsfest.access import Member, require_host, require_member, require_user
from knipsfest.context import Context
from knipsfest.database import inline_integer
from knipsfest.events.models import Event
from knipsfest.events.schemas import EventPage, EventSchema, EventStatistics
from knipsfest.memberships.models import IS_ACTIVE, Membership
from knipsfest.moderation.models import Report
from knipsfest.pagination import INSTANT_AND_ID_KEY, decode_cursor, split_page
from knipsfest.photos import queries as photo_queries
from knipsfest.photos.models import IS_READY, Photo
from knipsfest.photos.queries import EVENT_ID, IS_WINNER, fetch_photos, fetch_rows
from knipsfest.photos.schemas import PhotoSchema
from knipsfest.ratings.finalization import finalize_event
from knipsfest.schemas import PageQuery
from knipsfest.tasks.models import Task, TaskTemplate
from knipsfest.tasks.schemas import TaskSchema
from knipsfest.tasks.windows import Window, get_task_state

SELECT_TASKS = (
    select(*Task.__table__.columns, TaskTemplate.category)
    .outerjoin(TaskTemplate, TaskTemplate.id == Task.template_id)
    .where(Task.event_id == EVENT_ID)
    .order_by(Task.position)
)
SELECT_HOST_NAME = (
    select(Membership.display_name)
    .join(Event, Event.id == Membership.event_id)
    .where(Event.id == EVENT_ID, Membership.user_id == Event.host_id)
)
SELECT_CURRENT_OWN_PHOTOS = photo_queries.SELECT_OWN_PHOTOS.where(IS_READY)
SELECT_NEWEST_PHOTO = photo_queries.SELECT_GALLERY.limit(inline_integer(1))
SELECT_FIRST_WINNER = (
    photo_queries.SELECT_VISIBLE_PHOTOS.join(Task, Task.id == Photo.task_id)
    .where(IS_WINNER)
    .order_by(Task.position)
    .limit(inline_integer(1))
)


def get_event(context: Context, user_id: UUID, event_id: UUID) -> EventSchema:
    return serialize_event(context, require_member(context, user_id, event_id))


def list_events(context: Context, user_id: UUID, query: PageQuery) -> EventPage:
    require_user(context, user_id)
    statement = (
        select(Event, Membership)
        .join(Membership, Membership.event_id == Event.id)
        .where(Membership.user_id == user_id, IS_ACTIVE)
        .order_by(Event.starts_at.desc(), Event.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        statement = statement.where(tuple_(Event.starts_at, Event.id) < decode_cursor(query.cursor, INSTANT_AND_ID_KEY))
    rows, next_cursor = split_page(
        context.read_session.execute(statement).all(), query.limit, lambda row: (row.Event.starts_at, row.Event.id)
    )
    now = context.now()
    if due_event_ids := [event.id for event, _ in rows if event.is_finalization_due(now)]:
        for event_id in due_event_ids:
            finalize_event(context, event_id)
            context.commit_transaction()
        # `rows` came from the read session, so they lack the results.
        return list_events(context, user_id, query)
    events = [serialize_event(context, Member(event, membership, now)) for event, membership in rows]
    return EventPage(items=events, next_cursor=next_cursor)


def serialize_event(context: Context, member: Member) -> EventSchema:
    event, membership = member.event, member.membership
    tasks = list_tasks(context, member)
    host_names = fetch_rows(context, member, SELECT_HOST_NAME)
    return EventSchema(
        id=event.id,
        name=event.name,
        join_code=event.join_code,
        status=event.get_status(member.now),
        starts_at=event.starts_at,
        ends_at=event.ends_at,
        purge_at=event.purge_at,
        membership_id=membership.id,
        role=membership.role,
        display_name=membership.display_name,
        # A read takes no lock, so the host may have deleted the event since the access check.
        host_name=host_names[0].display_name if host_names else "",
        member_count=event.member_count,
        photo_count=sum(task.photo_count for task in tasks),
        cover_photo=find_cover_photo(context, member),
        tasks=tasks,
    )


def list_tasks(context: Context, member: Member) -> list[TaskSchema]:
    has_photos = not member.is_purged
    own_photos = fetch_photos(context, member, SELECT_CURRENT_OWN_PHOTOS) if has_photos else []
    own_photos_by_task_id = {photo.task_id: photo for photo in own_photos}
    return [
        TaskSchema(
            id=task.id,
            event_id=task.event_id,
            position=task.position,
            title=task.title,
            hint=task.hint,
            template_id=task.template_id,
            category=task.category,
            custom_window=task.custom_window,
            opens_at=task.opens_at,
            closes_at=task.closes_at,
            state=get_task_state(Window(task.opens_at, task.closes_at), member.now),
            photo_count=task.photo_count if has_photos else 0,
            own_photo=own_photos_by_task_id.get(task.id),
            winner_photo_id=task.winner_photo_id if has_photos and member.has_results else None,
        )
        for task in fetch_rows(context, member, SELECT_TASKS)
    ]


def find_cover_photo(context: Context, member: Member) -> PhotoSchema | None:
    if member.is_purged:
        return None
    winners = fetch_photos(context, member, SELECT_FIRST_WINNER) if member.has_results else []
    return next(iter(winners or fetch_photos(context, member, SELECT_NEWEST_PHOTO)), None)


def get_statistics(context: Context, user_id: UUID, event_id: UUID) -> EventStatistics:
    member = require_host(context, user_id, event_id)
    photo_count = rating_count = reported_photo_count = 0
    if not member.is_purged:
        photo_totals = select(func.count(), func.coalesce(func.sum(Photo.rating_count), 0))
        photo_count, rating_count = context.read_session.execute(
            photo_totals.where(Photo.event_id == event_id, IS_READY)
        ).one()
        reported_photo_count = context.read_session.execute(
            select(func.count(Report.photo_id.distinct()))
            .join(Photo, Photo.id == Report.photo_id)
            .where(Photo.event_id == event_id, Report.dismissed_at.is_(None))
        ).scalar_one()
    return EventStatistics(
        member_count=member.event.member_count,
        photo_count=photo_count,
        rating_count=rating_count,
        reported_photo_count=reported_photo_count,
    )


def commit_event_change(context: Context, member: Member) -> EventSchema:
    """Commit a change of the event or its tasks, tell the members, and return the event as changed."""
    context.publish_change(member.event.id, "event")
    response = serialize_event(context, member)
    context.commit_transaction()
    return response
