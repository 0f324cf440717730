"""Routes that exist only on the dev server, and only for callers on this machine."""

from collections.abc import Callable
from ipaddress import ip_address

from apiflask import APIBlueprint, abort
from flask import request

from dev.clock import SettableClock
from dev.logins import Login
from knipsfest.context import Context, get_context
from knipsfest.schemas import ApiModel, InputInstant, Instant
from knipsfest.users.tokens import issue_token


class ClockInput(ApiModel):
    now: InputInstant


class ClockSchema(ApiModel):
    now: Instant


def create_dev_blueprint(clock: SettableClock, list_logins: Callable[[Context], list[Login]]) -> APIBlueprint:
    blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)

    @blueprint.before_request
    def require_loopback_caller() -> None:
        if request.remote_addr is None or not ip_address(request.remote_addr).is_loopback:
            abort(404)

    @blueprint.put("/clock")
    @blueprint.input(ClockInput)
    @blueprint.output(ClockSchema)
    def set_clock(json_data: ClockInput) -> ClockSchema:
        clock.set_time(json_data.now)
        return ClockSchema(now=json_data.now)

    @blueprint.get("/logins")
    def get_logins() -> dict[str, object]:
        context = get_context()
        items = [
            {
                "nickname": login.nickname,
                "description": login.description,
                "userId": login.user_id,
                "token": issue_token(context.settings.secret_key, login.user_id),
            }
            for login in list_logins(context)
        ]
        return {"items": items}

    return blueprint
