"""The application factory."""

from functools import partial
from typing import Any

import pydantic_core
from apiflask import APIFlask
from flask import Response
from flask.json.provider import DefaultJSONProvider
from werkzeug.middleware.proxy_fix import ProxyFix

from knipsfest import commands, health
from knipsfest.archives import routes as archive_routes
from knipsfest.clock import format_instant
from knipsfest.config import Settings
from knipsfest.context import Services, register_context
from knipsfest.database import Database
from knipsfest.error_handlers import register_error_handlers
from knipsfest.events import routes as event_routes
from knipsfest.live_updates.sockets import attach_socket_server
from knipsfest.memberships import routes as membership_routes
from knipsfest.moderation import routes as moderation_routes
from knipsfest.multipart_form import MultipartFormRequest
from knipsfest.openapi import configure_openapi
from knipsfest.pages import create_pages_blueprint
from knipsfest.photos import routes as photo_routes
from knipsfest.rate_limits import register_rate_limits
from knipsfest.ratings import routes as rating_routes
from knipsfest.tasks import routes as task_routes
from knipsfest.users import routes as user_routes
from knipsfest.users.tokens import read_user_id

# Fits an event with 30 tasks of maximum length, even if every character is an escaped emoji.
MAX_JSON_BYTE_COUNT = 128 * 1024

BLUEPRINTS = [
    health.blueprint,
    user_routes.blueprint,
    event_routes.blueprint,
    task_routes.blueprint,
    membership_routes.blueprint,
    photo_routes.blueprint,
    rating_routes.blueprint,
    moderation_routes.blueprint,
    archive_routes.blueprint,
    commands.blueprint,
]


class PydanticJsonProvider(DefaultJSONProvider):
    """Faster than `json`. Deep nesting and lone surrogates raise a ValueError, and so get status 400."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return pydantic_core.from_json(s, allow_inf_nan=False)

    def response(self, body: object) -> Response:
        """Serves `jsonify(body)`, the only form that APIFlask and the error handlers use."""
        return Response(pydantic_core.to_json(body, by_alias=True), mimetype=self.mimetype)


def create_app(settings: Settings, services: Services, database: Database | None = None) -> APIFlask:
    """Build the application without connecting to anything. `database` defaults to the one in `settings`."""
    database = database or Database(settings.database_url, settings.database_pool_size)
    app = APIFlask("knipsfest", title="Knipsfest API", version="1.0.0", enable_openapi=False)
    app.json = PydanticJsonProvider(app)
    app.request_class = MultipartFormRequest
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BYTE_COUNT

    register_context(app, settings, services, database)
    register_error_handlers(app)
    configure_openapi(app)
    for blueprint in [*BLUEPRINTS, create_pages_blueprint(settings)]:
        app.register_blueprint(blueprint)
    register_rate_limits(app, settings)

    @app.after_request
    def add_common_headers(response: Response) -> Response:
        response.headers["Server-Time"] = format_instant(services.clock.now())
        response.headers["X-Content-Type-Options"] = "nosniff"
        response.headers.setdefault("Cache-Control", "no-store")
        return response

    attach_socket_server(app, database.autocommit_engine, partial(read_user_id, settings.secret_key))
    if settings.trusted_proxy_count:
        # Flask documents this assignment as the way to add middleware.
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    return app
