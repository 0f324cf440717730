"""Builds the application from the environment, for gunicorn, the jobs process and the `flask` commands."""

import logging

from apiflask import APIFlask

from knipsfest.app import create_app
from knipsfest.clock import SystemClock
from knipsfest.config import Settings
from knipsfest.context import Services
from knipsfest.database import parse_database_url
from knipsfest.live_updates import PostgresLiveUpdates
from knipsfest.mail import create_mail_sender
from knipsfest.push import create_push_sender
from knipsfest.storage import create_storage


def create_production_app() -> APIFlask:
    """Raise if a required setting is missing or weak, or if the storage is outside the allowed regions."""
    logging.basicConfig(level=logging.WARNING, format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("knipsfest").setLevel(logging.INFO)
    settings = Settings()
    settings.require_operator()
    services = Services(
        clock=SystemClock(),
        storage=create_storage(settings),
        mail_sender=create_mail_sender(settings),
        push_sender=create_push_sender(settings),
        live_updates=PostgresLiveUpdates(parse_database_url(settings.database_url)),
    )
    return create_app(settings, services)
