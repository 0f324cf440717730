from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from knipsfest.auth import get_user_id, token_auth
from knipsfest.context import get_context
from knipsfest.events.schemas import EventSchema
from knipsfest.tasks import service
from knipsfest.tasks.schemas import TaskInput, TaskOrderInput, TaskPatch, TemplateList, TemplateQuery

blueprint = APIBlueprint("tasks", __name__)


@blueprint.get("/templates")
@blueprint.auth_required(token_auth)
@blueprint.input(TemplateQuery, location="query")
@blueprint.output(TemplateList)
def list_templates(query_data: TemplateQuery) -> TemplateList:
    """List the task templates of one locale."""
    return service.list_templates(get_context(), get_user_id(), query_data.locale)


@blueprint.post("/events/<uuid:event_id>/tasks")
@blueprint.auth_required(token_auth)
@blueprint.input(TaskInput)
@blueprint.output(EventSchema, 201)
@blueprint.doc(responses=[409])
def add_task(event_id: UUID, json_data: TaskInput) -> EventSchema:
    """Append a task before the event ends (host)."""
    return service.add_task(get_context(), get_user_id(), event_id, json_data)


@blueprint.put("/events/<uuid:event_id>/task-order")
@blueprint.auth_required(token_auth)
@blueprint.input(TaskOrderInput)
@blueprint.output(EventSchema)
@blueprint.doc(responses=[409])
def reorder_tasks(event_id: UUID, json_data: TaskOrderInput) -> EventSchema:
    """Set the order of all tasks (host)."""
    return service.reorder_tasks(get_context(), get_user_id(), event_id, json_data.task_ids)


@blueprint.patch("/tasks/<uuid:task_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(TaskPatch)
@blueprint.output(EventSchema)
@blueprint.doc(responses=[409])
def update_task(task_id: UUID, json_data: TaskPatch) -> EventSchema:
    """Change a task before it opens (host)."""
    return service.update_task(get_context(), get_user_id(), task_id, json_data)


@blueprint.delete("/tasks/<uuid:task_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, 204)
@blueprint.doc(responses=[409])
def delete_task(task_id: UUID) -> None:
    """Delete a task before it opens (host)."""
    service.delete_task(get_context(), get_user_id(), task_id)
