"""Session tokens. They do not expire, because a token is its user's only identity."""

from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

ALGORITHM = "HS256"


def load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), ALGORITHM)


def issue_token(secret_key: SecretStr, user_id: UUID) -> str:
    return jwt.encode({"sub": str(user_id)}, load_key(secret_key), ALGORITHM)


# The result never changes, and a write needs it twice: for its rate limit and for authentication.
@lru_cache(maxsize=2048)
def read_user_id(secret_key: SecretStr, token: str) -> UUID | None:
    """Return the user id in `token`, or None if the token is invalid. The user may have been deleted since."""
    try:
        claims = jwt.decode(token, load_key(secret_key), [ALGORITHM], options={"require": ["sub"]})
        return UUID(claims["sub"])
    except (jwt.InvalidTokenError, ValueError):
        return None
