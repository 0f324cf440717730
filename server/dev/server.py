"""Prepares the database and serves the API with its jobs in one process."""

import logging
from contextlib import suppress
from datetime import UTC, datetime

from apiflask import APIFlask
from apscheduler.schedulers.background import BackgroundScheduler
from flask_cors import CORS
from gevent.pywsgi import WSGIServer
from sqlalchemy import select

from dev.clock import SettableClock
from dev.databases import create_missing_database, migrate_database
from dev.routes import create_dev_blueprint
from dev.seed import list_logins, seed_database
from dev.services import create_dev_services
from dev.settings import DevSettings
from knipsfest.app import create_app
from knipsfest.context import get_context
from knipsfest.jobs.scheduler import schedule_jobs
from knipsfest.users.models import User


def create_dev_app(settings: DevSettings, clock: SettableClock) -> APIFlask:
    app = create_app(settings, create_dev_services(settings, clock))
    app.register_blueprint(create_dev_blueprint(clock, list_logins))
    CORS(app, expose_headers=["Server-Time", "Content-Disposition"], max_age=600)
    return app


def seed_empty_database(app: APIFlask, settings: DevSettings, clock: SettableClock) -> None:
    with app.app_context():
        context = get_context()
        if context.session.scalar(select(User.id).limit(1)) is None:
            print("Seeding the empty database...", flush=True)
            seed_database(context, clock, settings.seed_photo_directory)
    clock.set_time(datetime.now(UTC))


def run_dev_server() -> None:
    logging.basicConfig(format="%(levelname)s %(name)s: %(message)s")
    settings = DevSettings()
    create_missing_database(settings.database_url)
    migrate_database(settings.database_url)
    clock = SettableClock()
    app = create_dev_app(settings, clock)
    if settings.seed:
        seed_empty_database(app, settings, clock)

    server = WSGIServer((settings.listen_address, settings.port), app, log=None)
    try:
        server.start()
    except OSError as error:
        raise SystemExit(f"Cannot listen on port {settings.port}: {error.strerror}. Set another in PORT.") from error

    scheduler = BackgroundScheduler(timezone="UTC")
    schedule_jobs(scheduler, app)
    scheduler.start()
    print(f"Knipsfest API: http://localhost:{server.server_port}", flush=True)
    with suppress(KeyboardInterrupt):
        server.serve_forever()
