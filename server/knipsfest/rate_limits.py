"""Rate limits. Guests of a venue share one address, so nearly every limit counts per user."""

import logging
from collections.abc import Callable
from typing import Any

from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from werkzeug import Response

from knipsfest.config import Settings
from knipsfest.users.tokens import read_user_id

READ_METHODS = {"GET", "HEAD", "OPTIONS"}
ARCHIVE_ENDPOINT = "archives.download_archive"
SESSION_ENDPOINT = "users.create_session"


def is_failed_join(response: Response) -> bool:
    return response.status_code == 404


def is_unlimited_request() -> bool:
    """Reads are unlimited, signed media among them. An archive is the one expensive read."""
    return request.method in READ_METHODS and request.endpoint != ARCHIVE_ENDPOINT


def register_rate_limits(app: Flask, settings: Settings) -> None:
    """Apply the limits to the routes that `app` has registered."""

    def get_caller_key() -> str:
        token = request.authorization.token if request.authorization else None
        user_id = read_user_id(settings.secret_key, token) if token else None
        return str(user_id) if user_id else get_remote_address()

    limiter = Limiter(
        get_caller_key,
        app=app,
        storage_uri=settings.rate_limit_storage_url,
        application_limits=[settings.writes_per_user],
        application_limits_exempt_when=lambda: request.endpoint == SESSION_ENDPOINT,
    )
    limiter.request_filter(is_unlimited_request)
    # At INFO, Flask-Limiter logs the address of a limited caller.
    logging.getLogger("flask-limiter").setLevel(logging.WARNING)

    route_limits = [
        (SESSION_ENDPOINT, limiter.limit(settings.sessions_per_address, key_func=get_remote_address)),
        ("events.create_event", limiter.limit(settings.events_per_user)),
        ("photos.upload_photo", limiter.limit(settings.uploads_per_user)),
        (ARCHIVE_ENDPOINT, limiter.limit(settings.archives_per_user)),
        ("memberships.join_event", limiter.limit(settings.failed_joins_per_user, deduct_when=is_failed_join)),
        (
            "memberships.join_event",
            limiter.limit(settings.failed_joins_per_address, key_func=get_remote_address, deduct_when=is_failed_join),
        ),
    ]
    for endpoint, apply_limit in route_limits:
        view: Callable[..., Any] = app.view_functions[endpoint]
        app.view_functions[endpoint] = apply_limit(view)
