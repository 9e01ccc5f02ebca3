import asyncio
from datetime import timedelta

import pytest

from skysill.cache.repository import CacheEntry, CacheRepository
from skysill.database import create_pooled_engine
from tests.support.database import count_cached_rows

pytestmark = pytest.mark.anyio

HOUR = timedelta(hours=1)


@pytest.fixture
async def repository(database_url, clock):
    repository = CacheRepository(create_pooled_engine(database_url), clock)
    yield repository
    await repository.close()


async def test_an_older_entry_does_not_replace_a_newer_one(repository, clock):
    await repository.save_entry(b"key", CacheEntry(b"newer", clock()), clock() + HOUR)
    await repository.save_entry(b"key", CacheEntry(b"older", clock() - HOUR), clock())

    assert (await repository.get_entry(b"key")).gzip_body == b"newer"


async def test_concurrent_reads_each_get_their_own_entry(repository, clock):
    for key in (b"first", b"second"):
        await repository.save_entry(key, CacheEntry(key.upper(), clock()), clock() + HOUR)

    entries = await asyncio.gather(*map(repository.get_entry, [b"second", b"missing", b"first"]))

    assert [entry and entry.gzip_body for entry in entries] == [b"SECOND", None, b"FIRST"]


async def test_pruning_keeps_usable_entries(repository, clock, database_url):
    await repository.save_entry(b"key", CacheEntry(b"", clock()), clock() + HOUR)

    await repository.delete_expired_entries()

    assert count_cached_rows(database_url) == 1


async def test_pruning_deletes_more_expired_entries_than_one_batch(repository, clock, database_url):
    for index in range(501):
        await repository.save_entry(index.to_bytes(2), CacheEntry(b"", clock()), clock() - HOUR)

    await repository.delete_expired_entries()

    assert count_cached_rows(database_url) == 0


async def test_a_running_server_prunes(repository, clock, database_url, start_server):
    await repository.save_entry(b"key", CacheEntry(b"", clock()), clock() - HOUR)

    await start_server()

    async with asyncio.timeout(10):
        while await repository.get_entry(b"key"):
            pass
    assert count_cached_rows(database_url) == 0
