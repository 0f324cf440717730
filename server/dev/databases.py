"""Creates, migrates and drops databases for development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY
from knipsfest.database import CONNECT_TIMEOUT_SECONDS


@contextmanager
def connect_to_server(database_url: str) -> Iterator[tuple[psycopg.Connection, str]]:
    """Yield a connection to the server's maintenance database, and the name of the database in `database_url`."""
    url = make_url(database_url)
    if not url.database:
        raise SystemExit(f"DATABASE_URL ({url}) must end with a database name.")
    maintenance_url = url.set(drivername="postgresql", database="postgres").render_as_string(hide_password=False)
    try:
        connection = psycopg.connect(maintenance_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url}: {str(error).splitlines()[0]}\n"
            "Start PostgreSQL, or set another address in DATABASE_URL (TEST_DATABASE_URL for the tests), for example\n"
            "  DATABASE_URL=postgresql://user:password@localhost:5432/knipsfest_dev"
        ) from error
    with connection:
        yield connection, url.database


def create_missing_database(database_url: str) -> None:
    with connect_to_server(database_url) as (connection, name):
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            connection.execute(SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'").format(Identifier(name)))


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as (connection, name):
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
