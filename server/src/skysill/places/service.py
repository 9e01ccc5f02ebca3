"""City search and lookup, with each place named in English and in the UI language."""

import asyncio
from datetime import timedelta
from functools import partial

from babel import Locale

from skysill.cache.service import (
    CachedResponse,
    CachePolicy,
    MissHook,
    ResponseCache,
    compress_model,
)
from skysill.errors import PlaceNotFoundError, ProviderError
from skysill.places.queries import ENGLISH
from skysill.places.ranking import Candidate
from skysill.places.schemas import Language, PlaceResult, PlaceSearchResponse
from skysill.places.search import CandidateSearch
from skysill.places.text import SearchText
from skysill.provider.client import ProviderClient
from skysill.provider.geocoding import Location, fetch_location

SEARCH_POLICY = CachePolicy("search", timedelta(days=1), usable_for=timedelta(days=7))
PLACE_POLICY = CachePolicy("place", timedelta(days=1), usable_for=timedelta(days=7))
LOCATION_POLICY = CachePolicy("location", timedelta(days=1), usable_for=timedelta(days=7))
INCOMPLETE_SEARCH_POLICY = CachePolicy("incomplete-search", timedelta(), usable_for=timedelta())
MAX_RESULT_COUNT = 8
# Translating a result costs up to two provider calls. A later result is listed only if a query
# found it in the UI language.
TRANSLATED_RESULT_COUNT = 4


class IncompleteSearchError(ProviderError):
    """Carries usable results that must not be cached, because a provider call failed."""

    def __init__(self, gzip_body: bytes) -> None:
        super().__init__("The provider failed: incomplete search")
        self.gzip_body = gzip_body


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
        try:
            return await self._cache.get_or_load(SEARCH_POLICY, identifier, load, on_miss)
        except IncompleteSearchError as error:
            return CachedResponse(error.gzip_body, timedelta(), INCOMPLETE_SEARCH_POLICY)

    async def get_place(
        self, place_id: int, language: Language, on_miss: MissHook
    ) -> CachedResponse:
        language_tag = get_language_tag(language)
        identifier = f"{language_tag},{place_id}"
        load = partial(self._load_place, place_id, language_tag)
        return await self._cache.get_or_load(PLACE_POLICY, identifier, load, on_miss)

    async def _load_search(self, text: SearchText, language_tag: str) -> bytes:
        search = CandidateSearch(self._client)
        candidates = await search.find_candidates(text, language_tag)
        is_translated = await asyncio.gather(
            *(
                self._translate_candidate(candidate, tag)
                for candidate in candidates[:TRANSLATED_RESULT_COUNT]
                for tag in {ENGLISH, language_tag} - candidate.locations_by_language.keys()
            )
        )
        results = [
            build_search_result(candidate, language_tag)
            for index, candidate in enumerate(candidates)
            if index < TRANSLATED_RESULT_COUNT or language_tag in candidate.locations_by_language
        ]
        gzip_body = compress_model(PlaceSearchResponse(results=results[:MAX_RESULT_COUNT]))
        if search.error or not all(is_translated):
            raise IncompleteSearchError(gzip_body)
        return gzip_body

    async def _load_place(self, place_id: int, language_tag: str) -> bytes:
        english, local = await asyncio.gather(
            self._get_location(place_id, ENGLISH), self._get_location(place_id, language_tag)
        )
        return compress_model(build_place_result(english, local, language_tag))

    async def _translate_candidate(self, candidate: Candidate, language_tag: str) -> bool:
        """Add the candidate's record in `language_tag`. Return whether the lookup succeeded."""
        try:
            location = await self._get_location(candidate.location.id, language_tag)
        except (ProviderError, PlaceNotFoundError):
            return False
        candidate.locations_by_language[language_tag] = location
        return True

    async def _get_location(self, location_id: int, language_tag: str) -> Location:
        async def load() -> bytes:
            return compress_model(await fetch_location(self._client, location_id, language_tag))

        identifier = f"{language_tag},{location_id}"
        cached = await self._cache.get_or_load(LOCATION_POLICY, identifier, load)
        return Location.model_validate_json(cached.decompress_body())


def get_language_tag(language: Language) -> str:
    """Return the provider's tag. It has next to no names under zh-Hans or pt-BR."""
    return language.partition("-")[0]


def build_search_result(candidate: Candidate, language_tag: str) -> PlaceResult:
    local = candidate.locations_by_language.get(language_tag, candidate.location)
    english = candidate.locations_by_language.get(ENGLISH, local)
    return build_place_result(english, local, language_tag)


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
