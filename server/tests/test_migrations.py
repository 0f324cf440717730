import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text
from sqlalchemy.exc import IntegrityError

from dev.databases import create_alembic_config, migrate_database
from knipsfest.database import create_database_engine
from knipsfest.models import metadata


def test_migrations_match_the_models(database):
    with database.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_downgrade_removes_every_table(create_database):
    database_url = create_database()
    migrate_database(database_url)

    command.downgrade(create_alembic_config(database_url), "base")

    engine = create_database_engine(database_url)
    table_names = inspect(engine).get_table_names()
    engine.dispose()
    assert table_names == ["alembic_version"]


@pytest.mark.parametrize(
    ("statement", "expected_constraint"),
    [
        ("UPDATE photos SET status = 'ready'", "ix_photos_author_membership_id_task_id"),
        ("UPDATE photos SET upload_id = task_id", "uq_photos_upload_id"),
        ("INSERT INTO ratings SELECT * FROM ratings", "pk_ratings"),
        ("UPDATE ratings SET stars = 6", "ck_ratings_stars"),
        ("UPDATE events SET join_code = 'K7P2QX'", "uq_events_join_code"),
        ("UPDATE events SET ends_at = starts_at", "ck_events_duration"),
        ("UPDATE tasks SET closes_at = opens_at", "ck_tasks_window"),
    ],
)
def test_database_enforces_the_invariant(database, host, author, task, photo, statement, expected_constraint):
    host.create_event()
    host.rate_photo(author.upload_photo(task), 5)

    with database.engine.connect() as connection, pytest.raises(IntegrityError, match=expected_constraint):
        connection.execute(text(statement))
