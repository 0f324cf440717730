from apiflask import APIBlueprint, EmptySchema

from knipsfest.auth import get_user_id, token_auth
from knipsfest.context import get_context
from knipsfest.users import service
from knipsfest.users.schemas import SessionInput, SessionSchema, UserPatch, UserSchema

blueprint = APIBlueprint("users", __name__)


@blueprint.post("/sessions")
@blueprint.input(SessionInput)
@blueprint.output(SessionSchema, 201)
def create_session(json_data: SessionInput) -> SessionSchema:
    """Create an anonymous user and its token."""
    return service.create_session(get_context(), json_data)


@blueprint.get("/me")
@blueprint.auth_required(token_auth)
@blueprint.output(UserSchema)
def get_user() -> UserSchema:
    """Get the caller."""
    return service.get_user(get_context(), get_user_id())


@blueprint.patch("/me")
@blueprint.auth_required(token_auth)
@blueprint.input(UserPatch)
@blueprint.output(UserSchema)
def update_user(json_data: UserPatch) -> UserSchema:
    """Change the caller's nickname, locale or push token."""
    return service.update_user(get_context(), get_user_id(), json_data)


@blueprint.delete("/me")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, 204)
def delete_user() -> None:
    """Delete the caller with their photos, their ratings and the events they host."""
    service.delete_user(get_context(), get_user_id())
