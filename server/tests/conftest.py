"""Fixtures on a real PostgreSQL database that the migrations build. Each run has its own database."""

import os
from functools import partial
from uuid import uuid4

import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import func, make_url, select, text

from dev.databases import create_missing_database, drop_database, migrate_database
from knipsfest.app import create_app
from knipsfest.config import Settings
from knipsfest.context import Services
from knipsfest.database import Database
from knipsfest.jobs.scheduler import JOBS, run_job
from tests.support.api import NOW, ApiUser
from tests.support.fakes import (
    FaultyStorage,
    FixedClock,
    RecordingLiveUpdates,
    RecordingMailSender,
    RecordingPushSender,
)

SERVER_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://localhost:5432/postgres")
# Every other table is emptied by a cascade, except the templates, which a migration inserts.
ROOT_TABLES = ["events", "users", "deleted_events", "file_deletions", "operator_mails"]

hypothesis_settings.register_profile("deterministic", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("deterministic")


@pytest.fixture(scope="session")
def create_database():
    """Return a function that creates an empty database and returns its address."""
    urls = []

    def create_unique_database():
        url = make_url(SERVER_URL).set(database=f"knipsfest_test_{uuid4().hex}").render_as_string(hide_password=False)
        create_missing_database(url)
        urls.append(url)
        return url

    yield create_unique_database
    for url in urls:
        drop_database(url)


@pytest.fixture(scope="session")
def database_url(create_database):
    url = create_database()
    migrate_database(url)
    return url


@pytest.fixture(scope="session")
def shared_database(database_url):
    database = Database(database_url, pool_size=10)
    yield database
    database.dispose_pools()


@pytest.fixture
def database(shared_database):
    yield shared_database
    with shared_database.engine.begin() as connection:
        for table in ROOT_TABLES:
            connection.execute(text(f"DELETE FROM {table}"))


@pytest.fixture
def clock():
    return FixedClock(NOW)


@pytest.fixture
def storage(tmp_path):
    return FaultyStorage(tmp_path / "storage")


@pytest.fixture
def mail_sender():
    return RecordingMailSender()


@pytest.fixture
def push_sender():
    return RecordingPushSender()


@pytest.fixture
def live_updates():
    return RecordingLiveUpdates()


@pytest.fixture
def settings_overrides():
    """Override this fixture, or parametrize it, to change settings."""
    return {}


@pytest.fixture
def settings(database_url, settings_overrides):
    return Settings(**{"database_url": database_url, "secret_key": "0123456789abcdef" * 4, **settings_overrides})


@pytest.fixture
def services(clock, storage, mail_sender, push_sender, live_updates):
    return Services(clock, storage, mail_sender, push_sender, live_updates)


@pytest.fixture
def app(settings, services, database):
    return create_app(settings, services, database)


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def create_user(app, clock):
    return partial(ApiUser, app, clock)


@pytest.fixture
def host(create_user):
    return create_user("Hanna")


@pytest.fixture
def event(host):
    """A live event with two open tasks."""
    return host.create_event()


@pytest.fixture
def task(event):
    return event["tasks"][0]


@pytest.fixture
def create_guest(create_user, event):
    def create_joined_user(nickname="Guest", **fields):
        user = create_user(nickname, **fields)
        user.join_event(event)
        return user

    return create_joined_user


@pytest.fixture
def guest(create_guest):
    return create_guest("Gustav")


@pytest.fixture
def author(create_guest):
    return create_guest("Anna")


@pytest.fixture
def photo(author, task):
    """The photo of `author`, as its author sees it."""
    return author.upload_photo(task)


@pytest.fixture
def create_rated_photo(create_guest, task):
    """Return a function that uploads a new guest's photo and gives it one rating for each of `stars`."""
    raters = []

    def upload_and_rate(*stars, task=task, author=None):
        photo = (author or create_guest()).upload_photo(task)
        raters.extend(create_guest() for _ in range(len(stars) - len(raters)))
        for rater, star_count in zip(raters, stars, strict=False):
            rater.rate_photo(photo, star_count)
        return photo

    return upload_and_rate


@pytest.fixture
def run_jobs(app):
    def run_each_job_once():
        for job in JOBS:
            run_job(app, job)

    return run_each_job_once


@pytest.fixture
def count_rows(database):
    def count_model_rows(model):
        with database.engine.connect() as connection:
            return connection.scalar(select(func.count()).select_from(model))

    return count_model_rows
