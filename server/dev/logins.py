from typing import NamedTuple
from uuid import UUID


class Login(NamedTuple):
    """A user of the demo seed that the preview offers as a test login."""

    nickname: str
    description: str
    user_id: UUID
