"""The template library, and the host's changes to tasks."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from knipsfest.access import Member, create_not_found_error, require_host, require_member_by_child, require_user
from knipsfest.clock import format_instant
from knipsfest.context import Context
from knipsfest.errors import ApiError, ErrorCode, InvalidFieldError
from knipsfest.events.locks import LockMode
from knipsfest.events.models import Event
from knipsfest.events.queries import commit_event_change
from knipsfest.events.schemas import EventSchema
from knipsfest.schemas import Locale
from knipsfest.tasks.models import MAX_TASK_COUNT, Task, TaskTemplate
from knipsfest.tasks.schemas import TaskInput, TaskPatch, TemplateList, TemplateSchema
from knipsfest.tasks.windows import Window, resolve_window


def list_templates(context: Context, user_id: UUID, locale: Locale) -> TemplateList:
    require_user(context, user_id)
    return load_templates(context, locale)


def load_templates(context: Context, locale: Locale) -> TemplateList:
    templates = context.read_session.scalars(
        select(TaskTemplate).where(TaskTemplate.locale == locale).order_by(TaskTemplate.category, TaskTemplate.position)
    )
    return TemplateList(items=[TemplateSchema.model_validate(template, from_attributes=True) for template in templates])


def build_task(context: Context, event: Event, task_input: TaskInput, position: int, field_prefix: str = "") -> Task:
    """Return a validated task that is not yet in the session. `field_prefix` locates `task_input` in the request."""
    template_id = task_input.template_id
    if template_id is not None and context.session.get(TaskTemplate, template_id) is None:
        raise InvalidFieldError(f"{field_prefix}templateId", f"template {template_id} does not exist")
    event_window = Window(event.starts_at, event.ends_at)
    window = resolve_window(event_window, task_input.opens_at, task_input.closes_at, field_prefix)
    return Task(
        event_id=event.id,
        position=position,
        title=task_input.title,
        hint=task_input.hint or None,
        template_id=template_id,
        custom_window=task_input.opens_at is not None,
        opens_at=window.opens_at,
        closes_at=window.closes_at,
    )


def add_task(context: Context, user_id: UUID, event_id: UUID, task_input: TaskInput) -> EventSchema:
    member = require_host(context, user_id, event_id, LockMode.EXCLUSIVE)
    if member.now >= member.event.ends_at:
        raise ApiError(409, ErrorCode.EVENT_ENDED, f"event ended at {format_instant(member.event.ends_at)}")
    task_count = len(load_tasks(context, event_id))
    if task_count >= MAX_TASK_COUNT:
        raise ApiError(409, ErrorCode.TASK_LIMIT_REACHED, f"an event has at most {MAX_TASK_COUNT} tasks")
    context.session.add(build_task(context, member.event, task_input, position=task_count))
    return commit_event_change(context, member)


def reorder_tasks(context: Context, user_id: UUID, event_id: UUID, task_ids: list[UUID]) -> EventSchema:
    member = require_host(context, user_id, event_id, LockMode.EXCLUSIVE)
    tasks = load_tasks(context, event_id)
    if sorted(task_ids) != sorted(task.id for task in tasks):
        message = f"taskIds must list each of the event's {len(tasks)} tasks once"
        raise ApiError(409, ErrorCode.TASK_ORDER_STALE, message)
    for task in tasks:
        task.position = task_ids.index(task.id)
    return commit_event_change(context, member)


def update_task(context: Context, user_id: UUID, task_id: UUID, patch: TaskPatch) -> EventSchema:
    member, task = require_upcoming_task(context, user_id, task_id)
    given_fields = patch.model_fields_set
    task.title = patch.title or task.title
    if "hint" in given_fields:
        task.hint = patch.hint or None
    if given_fields & {"opens_at", "closes_at"}:
        opens_at = patch.opens_at if "opens_at" in given_fields else task.opens_at
        closes_at = patch.closes_at if "closes_at" in given_fields else task.closes_at
        event_window = Window(member.event.starts_at, member.event.ends_at)
        task.opens_at, task.closes_at = resolve_window(event_window, opens_at, closes_at)
        task.custom_window = opens_at is not None
    return commit_event_change(context, member)


def delete_task(context: Context, user_id: UUID, task_id: UUID) -> None:
    member, task = require_upcoming_task(context, user_id, task_id)
    remaining_tasks = [other_task for other_task in load_tasks(context, member.event.id) if other_task is not task]
    if not remaining_tasks:
        raise ApiError(409, ErrorCode.LAST_TASK, f"task {task_id} is the event's only task")
    context.session.delete(task)
    for position, remaining_task in enumerate(remaining_tasks):
        remaining_task.position = position
    context.publish_change(member.event.id, "event")
    context.commit_transaction()


def load_tasks(context: Context, event_id: UUID) -> Sequence[Task]:
    return context.session.scalars(select(Task).where(Task.event_id == event_id).order_by(Task.position)).all()


def require_upcoming_task(context: Context, user_id: UUID, task_id: UUID) -> tuple[Member, Task]:
    member = require_member_by_child(context, user_id, Task, task_id, LockMode.EXCLUSIVE)
    member.require_host()
    task = context.session.get(Task, task_id)
    if task is None:
        raise create_not_found_error(Task, task_id)
    if member.now >= task.opens_at:
        raise ApiError(409, ErrorCode.TASK_ALREADY_OPENED, f"task {task_id} opened at {format_instant(task.opens_at)}")
    return member, task
