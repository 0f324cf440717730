from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from knipsfest.auth import get_user_id, token_auth
from knipsfest.context import get_context
from knipsfest.events.schemas import EventSchema
from knipsfest.memberships import service
from knipsfest.memberships.schemas import JoinInput, MembershipPage
from knipsfest.schemas import PageQuery

blueprint = APIBlueprint("memberships", __name__)


@blueprint.post("/events/join")
@blueprint.auth_required(token_auth)
@blueprint.input(JoinInput)
@blueprint.output(EventSchema)
@blueprint.doc(responses=[403, 404])
def join_event(json_data: JoinInput) -> EventSchema:
    """Join an event by its code. Joining again changes nothing."""
    return service.join_event(get_context(), get_user_id(), json_data.code)


@blueprint.get("/events/<uuid:event_id>/memberships")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(MembershipPage)
def list_memberships(event_id: UUID, query_data: PageQuery) -> MembershipPage:
    """List the members by name."""
    return service.list_memberships(get_context(), get_user_id(), event_id, query_data)


@blueprint.delete("/memberships/<uuid:membership_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, 204)
@blueprint.doc(responses=[409])
def end_membership(membership_id: UUID) -> None:
    """Leave an event, or remove a guest (host). Deletes that member's photos and ratings."""
    service.end_membership(get_context(), get_user_id(), membership_id)
