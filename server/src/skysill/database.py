"""The schema and the connections to PostgreSQL."""

from collections.abc import Iterator
from contextlib import contextmanager

import sqlalchemy as sa
from sqlalchemy.exc import ArgumentError, DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from skysill.startup import StartupError

POOL_SIZE = 10
CONNECT_ARGUMENTS = {"connect_timeout": 3, "tcp_user_timeout": 5000}

metadata = sa.MetaData()

cached_responses = sa.Table(
    "cached_responses",
    metadata,
    sa.Column("key", sa.LargeBinary, primary_key=True),
    sa.Column("gzip_body", sa.LargeBinary, nullable=False),
    sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
    sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
)


def parse_database_url(database_url: str) -> sa.URL:
    """Turn a plain postgresql:// URL into one that selects psycopg 3."""
    return sa.make_url(database_url).set(drivername="postgresql+psycopg")


def create_pooled_engine(database_url: str) -> AsyncEngine:
    """Create the request pool. Every operation is one statement, so none needs a transaction."""
    return create_async_engine(
        parse_database_url(database_url),
        connect_args=CONNECT_ARGUMENTS,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        hide_parameters=True,
    )


@contextmanager
def connect_once(database_url: str) -> Iterator[sa.Connection]:
    """Open one blocking connection, or raise StartupError with the reason."""
    try:
        url = parse_database_url(database_url)
    except (ArgumentError, ValueError):
        raise StartupError("DATABASE_URL is not a valid URL") from None
    engine = sa.create_engine(url, connect_args=CONNECT_ARGUMENTS, poolclass=sa.NullPool)
    try:
        connection = engine.connect()
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        raise StartupError(f"the database at DATABASE_URL is unreachable ({reason})") from None
    with connection:
        yield connection


def check_database(database_url: str) -> None:
    """Raise StartupError unless the database is reachable and has the schema."""
    with connect_once(database_url) as connection:
        if not sa.inspect(connection).has_table(cached_responses.name):
            raise StartupError(
                "the database at DATABASE_URL has no schema; run `alembic upgrade head` in server/"
            )
