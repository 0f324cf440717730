"""Connection pools and the base class of the models."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import (
    URL,
    ColumnElement,
    DateTime,
    Engine,
    Enum,
    Integer,
    MetaData,
    Text,
    create_engine,
    literal_column,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, sessionmaker

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        str: Text,
        StrEnum: Enum(
            StrEnum, native_enum=False, length=20, values_callable=lambda members: [member.value for member in members]
        ),
    }


def inline_integer(value: int) -> ColumnElement[int]:
    """Return `value` as SQL text. If a parameter bounds the row count, PostgreSQL plans each run anew."""
    return literal_column(str(value), Integer)


def parse_database_url(database_url: str) -> URL:
    """Parse a `postgresql://` address and select the psycopg 3 driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int = 1, is_read_only: bool = False) -> Engine:
    """A read-only engine starts no transactions, and PostgreSQL refuses its writes and row locks."""
    options = f"-c timezone=UTC -c jit=off -c default_transaction_read_only={is_read_only}"
    # There is no pre-ping: after a PostgreSQL restart one request gets 503, and SQLAlchemy then replaces the pool.
    return create_engine(
        parse_database_url(database_url),
        isolation_level="AUTOCOMMIT" if is_read_only else "READ COMMITTED",
        pool_size=pool_size,
        max_overflow=0,
        # The most recently used connection has the statements prepared.
        pool_use_lifo=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters include nicknames and push tokens, which must not reach the log through an exception.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": options},
    )


class Database:
    """Two lazy pools: one for transactions, one for reads.

    Under READ COMMITTED a transaction gives reads no common snapshot. It would only add two round trips, and its
    ROLLBACK makes psycopg discard the connection's prepared statements, so that PostgreSQL plans every query again.
    """

    def __init__(self, database_url: str, pool_size: int) -> None:
        self.engine = create_database_engine(database_url, max(1, pool_size // 2))
        self.autocommit_engine = create_database_engine(database_url, pool_size, is_read_only=True)
        self.create_session = sessionmaker(self.engine, expire_on_commit=False)
        self.create_read_session = sessionmaker(self.autocommit_engine)

    def dispose_pools(self) -> None:
        self.engine.dispose()
        self.autocommit_engine.dispose()
