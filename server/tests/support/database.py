"""A temporary, migrated database on the PostgreSQL server that DATABASE_URL names."""

import os
import subprocess
import sys
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parents[2]
DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/skysill"


def build_database_url(database_name: str) -> str:
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def create_empty_database() -> Iterator[str]:
    name = f"skysill_test_{uuid.uuid4().hex}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        try:
            yield build_database_url(name)
        finally:
            drop = sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            connection.execute(drop)


@contextmanager
def create_migrated_database() -> Iterator[str]:
    with create_empty_database() as database_url:
        run_alembic(database_url, "upgrade", "head")
        yield database_url


def run_alembic(database_url: str, *arguments: str) -> str:
    return subprocess.check_output(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        text=True,
    )


def count_cached_rows(database_url: str) -> int:
    with psycopg.connect(database_url) as connection:
        return connection.execute("SELECT FROM cached_responses").rowcount


def delete_cached_rows(database_url: str) -> None:
    with psycopg.connect(database_url) as connection:
        connection.execute("DELETE FROM cached_responses")
