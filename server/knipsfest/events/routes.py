from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from knipsfest.auth import get_user_id, token_auth
from knipsfest.context import get_context
from knipsfest.events import queries, service
from knipsfest.events.schemas import EventInput, EventPage, EventPatch, EventSchema, EventStatistics
from knipsfest.schemas import PageQuery

blueprint = APIBlueprint("events", __name__)


@blueprint.post("/events")
@blueprint.auth_required(token_auth)
@blueprint.input(EventInput)
@blueprint.output(EventSchema, 201)
@blueprint.doc(responses=[409])
def create_event(json_data: EventInput) -> EventSchema:
    """Create an event that the caller hosts."""
    return service.create_event(get_context(), get_user_id(), json_data)


@blueprint.get("/events")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(EventPage)
def list_events(query_data: PageQuery) -> EventPage:
    """List the caller's events, latest start first."""
    return queries.list_events(get_context(), get_user_id(), query_data)


@blueprint.get("/events/<uuid:event_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EventSchema)
def get_event(event_id: UUID) -> EventSchema:
    """Get an event with its tasks."""
    return queries.get_event(get_context(), get_user_id(), event_id)


@blueprint.patch("/events/<uuid:event_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(EventPatch)
@blueprint.output(EventSchema)
@blueprint.doc(responses=[409])
def update_event(event_id: UUID, json_data: EventPatch) -> EventSchema:
    """Change the name or the times before the start (host)."""
    return service.update_event(get_context(), get_user_id(), event_id, json_data)


@blueprint.delete("/events/<uuid:event_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, 204)
def delete_event(event_id: UUID) -> None:
    """Delete an event and its photos (host)."""
    service.delete_event(get_context(), get_user_id(), event_id)


@blueprint.post("/events/<uuid:event_id>/join-code")
@blueprint.auth_required(token_auth)
@blueprint.output(EventSchema)
@blueprint.doc(responses=[410])
def reset_join_code(event_id: UUID) -> EventSchema:
    """Replace the join code (host)."""
    return service.reset_join_code(get_context(), get_user_id(), event_id)


@blueprint.get("/events/<uuid:event_id>/statistics")
@blueprint.auth_required(token_auth)
@blueprint.output(EventStatistics)
def get_statistics(event_id: UUID) -> EventStatistics:
    """Count members, photos, ratings and reported photos (host)."""
    return queries.get_statistics(get_context(), get_user_id(), event_id)
