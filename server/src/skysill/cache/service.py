"""A read-through cache of compressed JSON, with request coalescing and a stale fallback."""

import asyncio
import gzip
import hashlib
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from pydantic import BaseModel

from skysill.cache.repository import CacheEntry, CacheRepository
from skysill.clock import Clock
from skysill.errors import ProviderError, ProviderTimeoutError, RateLimitError

# With one read before and one write after, of 1 s each, a request ends inside the app's 10 s.
LOAD_TIMEOUT_SECONDS = 7.0
PRUNE_INTERVAL_SECONDS = 300

Loader = Callable[[], Awaitable[bytes]]
MissHook = Callable[[], Awaitable[None]]


@dataclass(frozen=True, slots=True)
class CachePolicy:
    """An entry is served until `fresh_for`, and until `usable_for` if it cannot be replaced."""

    name: str
    fresh_for: timedelta
    usable_for: timedelta


@dataclass(frozen=True, slots=True)
class CachedResponse:
    gzip_body: bytes
    age: timedelta
    policy: CachePolicy

    def decompress_body(self) -> bytes:
        return gzip.decompress(self.gzip_body)


def compress_model(model: BaseModel) -> bytes:
    return gzip.compress(model.model_dump_json().encode(), mtime=0)


class ResponseCache:
    def __init__(self, repository: CacheRepository, clock: Clock, namespace: str) -> None:
        self._repository = repository
        self._clock = clock
        self._namespace = namespace
        self._refreshes: dict[bytes, asyncio.Task[CacheEntry]] = {}

    async def get_or_load(
        self, policy: CachePolicy, identifier: str, load: Loader, on_miss: MissHook | None = None
    ) -> CachedResponse:
        """Return the entry for `identifier`, calling `load` for its gzip body if none is fresh.

        Concurrent callers share one `load`. `on_miss` runs before a caller starts one, and may
        refuse it by raising RateLimitError.
        """
        key = hashlib.sha256(f"{self._namespace} {policy.name} {identifier}".encode()).digest()
        entry = await self._repository.get_entry(key)
        if entry is None or self._get_age(entry) >= policy.fresh_for:
            try:
                entry = await self._join_refresh(key, policy, load, on_miss)
            except (ProviderError, RateLimitError):
                if entry is None or self._get_age(entry) > policy.usable_for:
                    raise
        return CachedResponse(entry.gzip_body, self._get_age(entry), policy)

    async def prune_periodically(self) -> None:
        while True:
            await self._repository.delete_expired_entries()
            await asyncio.sleep(PRUNE_INTERVAL_SECONDS)

    async def cancel_refreshes(self) -> None:
        for refresh in self._refreshes.values():
            refresh.cancel()
        await asyncio.gather(*self._refreshes.values(), return_exceptions=True)

    def _get_age(self, entry: CacheEntry) -> timedelta:
        # Another host with a faster clock may have written the entry.
        return max(self._clock() - entry.fetched_at, timedelta())

    async def _join_refresh(
        self, key: bytes, policy: CachePolicy, load: Loader, on_miss: MissHook | None
    ) -> CacheEntry:
        if on_miss and key not in self._refreshes:
            await on_miss()
        if key not in self._refreshes:
            self._refreshes[key] = asyncio.create_task(self._refresh_entry(key, policy, load))
            self._refreshes[key].add_done_callback(lambda _: self._remove_refresh(key))
        # Unlike a direct await, wait() leaves the shared task running if this caller is cancelled.
        refresh = self._refreshes[key]
        await asyncio.wait([refresh])
        return refresh.result()

    async def _refresh_entry(self, key: bytes, policy: CachePolicy, load: Loader) -> CacheEntry:
        try:
            async with asyncio.timeout(LOAD_TIMEOUT_SECONDS):
                # Another refresh may have finished since the caller's read began.
                entry = await self._repository.get_entry(key)
                if entry and self._get_age(entry) < policy.fresh_for:
                    return entry
                fetched_at = self._clock()
                entry = CacheEntry(await load(), fetched_at)
        except TimeoutError:
            raise ProviderTimeoutError("The provider did not answer in time") from None
        await self._repository.save_entry(key, entry, fetched_at + policy.usable_for)
        return entry

    def _remove_refresh(self, key: bytes) -> None:
        refresh = self._refreshes.pop(key)
        if not refresh.cancelled():
            # Unless it is retrieved, asyncio logs the failure when every caller was cancelled.
            refresh.exception()
