"""Runs the migrations against DATABASE_URL, or against the address that a caller passes as an attribute."""

import os

from alembic import context

from knipsfest.database import create_database_engine
from knipsfest.models import metadata

database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("Set DATABASE_URL, for example to postgresql://localhost:5432/knipsfest_dev")

engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
