"""Bearer token authentication for the routes."""

from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth
from sqlalchemy import bindparam, select

from knipsfest.context import get_context
from knipsfest.users.models import User
from knipsfest.users.tokens import read_user_id

SELECT_USER_ID = select(User.id).where(User.id == bindparam("user_id"))


def verify_token(token: str) -> UUID | None:
    context = get_context()
    user_id = read_user_id(context.settings.secret_key, token)
    if user_id is None:
        return None
    # Not the request's session: it would hold its connection while a slow request body arrives.
    with context.database.autocommit_engine.connect() as connection:
        return connection.scalar(SELECT_USER_ID, {"user_id": user_id})


token_auth = HTTPTokenAuth()
token_auth.verify_token(verify_token)


def get_user_id() -> UUID:
    """Return the caller of a route that is decorated with `auth_required(token_auth)`."""
    # APIFlask types `current_user` as optional, but `auth_required` has set it to the result of `verify_token`.
    return cast(UUID, token_auth.current_user)
