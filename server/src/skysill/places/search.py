"""Runs the provider queries of one search, widening it until it finds a city."""

import asyncio

from skysill.errors import ProviderError
from skysill.places.queries import ProviderQuery, build_fallback_queries, build_primary_queries
from skysill.places.ranking import Candidate, QueryReplies, rank_candidates
from skysill.places.spellings import build_alternative_texts
from skysill.places.text import SearchText
from skysill.provider.client import ProviderClient
from skysill.provider.geocoding import MIN_NAME_LENGTH, search_locations

MAX_QUERY_COUNT = 16
LARGE_CITY_POPULATION = 100_000


class CandidateSearch:
    """One search. `error` is set if a query failed, in which case candidates may be missing."""

    def __init__(self, client: ProviderClient) -> None:
        self.error: ProviderError | None = None
        self._client = client
        self._sent_queries: set[tuple[ProviderQuery, str]] = set()
        self._replies: QueryReplies = {}

    async def find_candidates(self, text: SearchText, ui_language_tag: str) -> list[Candidate]:
        await self._run_step(build_primary_queries(text.name, ui_language_tag), text.qualifier)
        if not self._has_large_city():
            await self._run_step(build_fallback_queries(text.name), text.qualifier)
        for alternative in build_alternative_texts(text):
            if not rank_candidates(self._replies):
                queries = build_primary_queries(alternative.name, ui_language_tag)
                await self._run_step(queries, alternative.qualifier)
        return rank_candidates(self._replies)

    async def _run_step(self, queries: list[ProviderQuery], qualifier: str) -> None:
        """Send the new queries concurrently, unless they would exceed MAX_QUERY_COUNT."""
        new_queries = [
            query
            for query in dict.fromkeys(queries)
            if len(query.name) >= MIN_NAME_LENGTH and (query, qualifier) not in self._sent_queries
        ]
        if len(self._sent_queries) + len(new_queries) > MAX_QUERY_COUNT:
            return
        self._sent_queries.update((query, qualifier) for query in new_queries)
        # The replies arrive in any order, and the ranking of ties must not depend on it.
        self._replies.update({query: [] for query in new_queries})
        await asyncio.gather(*(self._run_query(query, qualifier) for query in new_queries))
        # The failed query may be the one that finds the city, which a village would then replace.
        if self.error and not self._has_large_city():
            raise self.error

    async def _run_query(self, query: ProviderQuery, qualifier: str) -> None:
        name = f"{query.name}, {qualifier}" if qualifier else query.name
        try:
            self._replies[query] = await search_locations(self._client, name, query.language_tag)
        except ProviderError as error:
            self.error = error

    def _has_large_city(self) -> bool:
        return any(
            candidate.location.population >= LARGE_CITY_POPULATION
            for candidate in rank_candidates(self._replies)
        )
