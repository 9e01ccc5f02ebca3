"""Cache rows in PostgreSQL. When the database fails, reads miss and writes are dropped."""

import asyncio
import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine

from skysill.clock import Clock
from skysill.database import cached_responses

logger = logging.getLogger(__name__)

STATEMENT_TIMEOUT_SECONDS = 1.0
RETRY_INTERVAL = timedelta(seconds=1)
PRUNE_BATCH_SIZE = 500

columns = cached_responses.c
SELECT_ENTRIES = sa.select(columns.key, columns.gzip_body, columns.fetched_at).where(
    columns.key == sa.any_(sa.bindparam("keys", type_=sa.ARRAY(sa.LargeBinary)))
)
INSERT_ENTRY = insert(cached_responses)
UPSERT_ENTRY = INSERT_ENTRY.on_conflict_do_update(
    index_elements=[columns.key],
    set_={name: INSERT_ENTRY.excluded[name] for name in ("gzip_body", "fetched_at", "expires_at")},
    where=columns.fetched_at <= INSERT_ENTRY.excluded.fetched_at,
)
DELETE_EXPIRED_BATCH = sa.delete(cached_responses).where(
    columns.key.in_(
        sa.select(columns.key)
        .where(columns.expires_at < sa.bindparam("now"))
        .limit(PRUNE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
)
SELECT_ANY_KEY = sa.select(columns.key).limit(1)

Result = sa.CursorResult[Any]


@dataclass(frozen=True, slots=True)
class CacheEntry:
    gzip_body: bytes
    fetched_at: datetime


class CacheRepository:
    def __init__(self, engine: AsyncEngine, clock: Clock) -> None:
        self._engine = engine
        self._clock = clock
        self._retry_at = clock()
        self._success_count = 0
        self._queued_keys: set[bytes] = set()
        self._queued_read: asyncio.Task[dict[bytes, CacheEntry]] | None = None
        self._statement_tasks: set[asyncio.Task[Result | None]] = set()

    async def get_entry(self, key: bytes) -> CacheEntry | None:
        """Read one entry. Calls made in one iteration of the event loop share a statement.

        A statement costs more CPU time than the rest of a cache hit, whatever its row count.
        """
        self._queued_keys.add(key)
        if self._queued_read is None:
            self._queued_read = asyncio.create_task(self._read_queued_keys())
        return (await asyncio.shield(self._queued_read)).get(key)

    async def save_entry(self, key: bytes, entry: CacheEntry, expires_at: datetime) -> None:
        row = {
            "key": key,
            "gzip_body": entry.gzip_body,
            "fetched_at": entry.fetched_at,
            "expires_at": expires_at,
        }
        await self._execute(UPSERT_ENTRY, row)

    async def delete_expired_entries(self) -> None:
        while True:
            result = await self._execute(DELETE_EXPIRED_BATCH, {"now": self._clock()})
            if result is None or result.rowcount < PRUNE_BATCH_SIZE:
                return

    async def is_available(self) -> bool:
        return await self._execute(SELECT_ANY_KEY, {}) is not None

    async def close(self) -> None:
        """Let running statements return their connections, then close the pool."""
        if self._statement_tasks:
            await asyncio.wait(self._statement_tasks, timeout=STATEMENT_TIMEOUT_SECONDS)
        await self._engine.dispose()

    async def _read_queued_keys(self) -> dict[bytes, CacheEntry]:
        keys = list(self._queued_keys)
        self._queued_keys.clear()
        self._queued_read = None
        rows = await self._execute(SELECT_ENTRIES, {"keys": keys}) or ()
        return {row.key: CacheEntry(row.gzip_body, row.fetched_at) for row in rows}

    async def _execute(self, statement: sa.Executable, parameters: dict[str, Any]) -> Result | None:
        """Return the result, or None after a failure and for RETRY_INTERVAL from then."""
        if self._clock() < self._retry_at:
            return None
        success_count = self._success_count
        # asyncio.timeout would wait while psycopg asks the unresponsive server to cancel.
        task = asyncio.create_task(self._run_statement(statement, parameters))
        self._statement_tasks.add(task)
        task.add_done_callback(self._statement_tasks.discard)
        await asyncio.wait([task], timeout=STATEMENT_TIMEOUT_SECONDS)
        if task.done():
            return task.result()
        task.cancel()
        # If other statements finished, the pool is only busy, and bypassing the cache would
        # pass the whole load on to the provider.
        if self._success_count == success_count:
            self._record_failure("timeout")
        return None

    async def _run_statement(
        self, statement: sa.Executable, parameters: dict[str, Any]
    ) -> Result | None:
        try:
            async with self._engine.connect() as connection:
                result = await connection.execute(statement, parameters)
        except (SQLAlchemyError, OSError) as error:
            self._record_failure(type(error).__name__)
            return None
        self._success_count += 1
        return result

    def _record_failure(self, reason: str) -> None:
        now = self._clock()
        if now >= self._retry_at:
            logger.warning("Database unavailable (%s); serving without the cache", reason)
            self._retry_at = now + RETRY_INTERVAL
