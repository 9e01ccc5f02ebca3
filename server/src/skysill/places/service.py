"""City search and lookup, with each place named in English and in the UI language."""

import asyncio
from collections.abc import Coroutine, Iterable
from datetime import timedelta
from functools import partial
from typing import Any, TypeVar

from babel import Locale

from skysill.cache.service import (
    CachedResponse,
    CachePolicy,
    MissHook,
    ResponseCache,
    compress_model,
)
from skysill.errors import PlaceNotFoundError
from skysill.places.queries import (
    ENGLISH,
    ProviderQuery,
    build_fallback_queries,
    build_primary_queries,
)
from skysill.places.ranking import Candidate, QueryReplies, rank_candidates
from skysill.places.schemas import Language, PlaceResult, PlaceSearchResponse
from skysill.places.text import SearchText
from skysill.provider.client import ProviderClient
from skysill.provider.geocoding import Location, fetch_location, search_locations

SEARCH_POLICY = CachePolicy("search", timedelta(days=1), usable_for=timedelta(days=7))
PLACE_POLICY = CachePolicy("place", timedelta(days=1), usable_for=timedelta(days=7))
LOCATION_POLICY = CachePolicy("location", timedelta(days=1), usable_for=timedelta(days=7))
MAX_RESULT_COUNT = 8
LARGE_CITY_POPULATION = 100_000

Value = TypeVar("Value")


class PlaceService:
    def __init__(self, cache: ResponseCache, client: ProviderClient) -> None:
        self._cache = cache
        self._client = client

    async def search_places(
        self, text: SearchText, language: Language, on_miss: MissHook
    ) -> CachedResponse:
        language_tag = get_language_tag(language)
        identifier = f"{language_tag},{text.name},{text.qualifier}"
        load = partial(self._load_search, text, language_tag)
        return await self._cache.get_or_load(SEARCH_POLICY, identifier, load, on_miss)

    async def get_place(
        self, place_id: int, language: Language, on_miss: MissHook
    ) -> CachedResponse:
        language_tag = get_language_tag(language)
        identifier = f"{language_tag},{place_id}"
        load = partial(self._load_place, place_id, language_tag)
        return await self._cache.get_or_load(PLACE_POLICY, identifier, load, on_miss)

    async def _load_search(self, text: SearchText, language_tag: str) -> bytes:
        replies = await self._run_queries(build_primary_queries(text.name, language_tag), text)
        candidates = rank_candidates(replies)
        if all(candidate.location.population < LARGE_CITY_POPULATION for candidate in candidates):
            fallback_queries = build_fallback_queries(text.name, language_tag)
            candidates = rank_candidates(replies | await self._run_queries(fallback_queries, text))
        results = await gather_or_cancel(
            self._build_search_result(candidate, language_tag)
            for candidate in candidates[:MAX_RESULT_COUNT]
        )
        return compress_model(PlaceSearchResponse(results=results))

    async def _load_place(self, place_id: int, language_tag: str) -> bytes:
        english, local = await gather_or_cancel(
            self._get_location(place_id, tag) for tag in (ENGLISH, language_tag)
        )
        return compress_model(build_place_result(english, local, language_tag))

    async def _run_queries(self, queries: list[ProviderQuery], text: SearchText) -> QueryReplies:
        """Fail if any query fails: without one reply, a village could stand in for a city."""
        qualifier = f", {text.qualifier}" if text.qualifier else ""
        replies = await gather_or_cancel(
            search_locations(self._client, query.name + qualifier, query.language_tag)
            for query in queries
        )
        return dict(zip(queries, replies, strict=True))

    async def _build_search_result(self, candidate: Candidate, language_tag: str) -> PlaceResult:
        english, local = await gather_or_cancel(
            self._translate_candidate(candidate, tag) for tag in (ENGLISH, language_tag)
        )
        return build_place_result(english, local, language_tag)

    async def _translate_candidate(self, candidate: Candidate, language_tag: str) -> Location:
        if language_tag in candidate.locations_by_language:
            return candidate.locations_by_language[language_tag]
        try:
            return await self._get_location(candidate.location.id, language_tag)
        except PlaceNotFoundError:
            return candidate.location

    async def _get_location(self, location_id: int, language_tag: str) -> Location:
        async def load() -> bytes:
            return compress_model(await fetch_location(self._client, location_id, language_tag))

        identifier = f"{language_tag},{location_id}"
        cached = await self._cache.get_or_load(LOCATION_POLICY, identifier, load)
        return Location.model_validate_json(cached.decompress_body())


def get_language_tag(language: Language) -> str:
    """Return the provider's tag. It has next to no names under zh-Hans or pt-BR."""
    return language.partition("-")[0]


def build_place_result(english: Location, local: Location, language_tag: str) -> PlaceResult:
    # The provider names only independent states, so Hong Kong has a code and no country.
    country = local.country or Locale.parse(language_tag).territories.get(local.country_code)
    return PlaceResult(
        id=local.id,
        name=english.name,
        local_name=local.name,
        admin1=local.admin1,
        country=country,
        country_code=local.country_code,
        latitude=local.latitude,
        longitude=local.longitude,
        timezone=local.timezone,
    )


async def gather_or_cancel(coroutines: Iterable[Coroutine[Any, Any, Value]]) -> list[Value]:
    """Run concurrently. On the first failure, cancel the rest so that they spend no quota."""
    tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
    try:
        return await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()
