"""Bearer token authentication for the routes.

It checks the signature only. Whether the user still exists is part of each check in `access.py`.
"""

from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth

from knipsfest.context import get_context
from knipsfest.users.tokens import read_user_id


def verify_token(token: str) -> UUID | None:
    return read_user_id(get_context().settings.secret_key, token)


token_auth = HTTPTokenAuth()
token_auth.verify_token(verify_token)


def get_user_id() -> UUID:
    """Return the caller of a route that is decorated with `auth_required(token_auth)`."""
    # APIFlask types `current_user` as optional, but `auth_required` has set it to the result of `verify_token`.
    return cast(UUID, token_auth.current_user)
