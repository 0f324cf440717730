"""Push notifications through a gateway that the operator hosts."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

import urllib3
from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings

GATEWAY_TIMEOUT_SECONDS = 10
UNREGISTERED_TOKEN_STATUS = 410


class PushSettings(BaseSettings):
    push_gateway_url: HttpUrl | None = None
    push_gateway_token: SecretStr | None = None


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    event_id: UUID


class PushError(Exception):
    """The gateway did not accept the message; the caller sends it again later."""


class PushSender(Protocol):
    def send_push(self, message: PushMessage) -> None:
        """Hand `message` over for delivery, or raise `PushError`. A message to an unregistered token is dropped."""


class GatewayPushSender:
    def __init__(self, url: str, bearer_token: str | None) -> None:
        self._url = url
        headers = {} if bearer_token is None else {"Authorization": f"Bearer {bearer_token}"}
        self._pool = urllib3.PoolManager(headers=headers, timeout=GATEWAY_TIMEOUT_SECONDS, retries=False)

    def send_push(self, message: PushMessage) -> None:
        payload = {
            "token": message.token,
            "title": message.title,
            "body": message.body,
            "data": {"eventId": str(message.event_id)},
        }
        try:
            status = self._pool.request("POST", self._url, json=payload).status
        except urllib3.exceptions.HTTPError as error:
            raise PushError(f"push gateway is unreachable: {error}") from error
        if not 200 <= status < 300 and status != UNREGISTERED_TOKEN_STATUS:
            raise PushError(f"push gateway answered with status {status}")


def create_push_sender(settings: PushSettings) -> PushSender | None:
    """Return None without a gateway; the app then schedules its reminders locally."""
    if settings.push_gateway_url is None:
        return None
    token = settings.push_gateway_token
    return GatewayPushSender(str(settings.push_gateway_url), token.get_secret_value() if token else None)
