"""Merges the replies to several provider queries into one ranked list."""

from dataclasses import dataclass, field

from skysill.places.queries import ProviderQuery
from skysill.places.text import fold_name
from skysill.provider.geocoding import Location

POPULATED_FEATURE_PREFIX = "PPL"
# Historical, former capital, abandoned and destroyed places.
UNINHABITED_FEATURE_CODES = frozenset({"PPLH", "PPLCH", "PPLQ", "PPLW"})
# A whole-name match outranks a prefix match with up to this many times its population.
EXACT_MATCH_WEIGHT = 30
ASSUMED_MIN_POPULATION = 100

QueryReplies = dict[ProviderQuery, list[Location]]


@dataclass(slots=True)
class Candidate:
    """One place, with its record in each language in which a query found it."""

    location: Location
    locations_by_language: dict[str, Location] = field(default_factory=dict)
    is_exact_match: bool = False

    def get_score(self) -> int:
        population = max(self.location.population, ASSUMED_MIN_POPULATION)
        return population * EXACT_MATCH_WEIGHT if self.is_exact_match else population


def is_populated(location: Location) -> bool:
    code = location.feature_code
    return code.startswith(POPULATED_FEATURE_PREFIX) and code not in UNINHABITED_FEATURE_CODES


def rank_candidates(replies: QueryReplies) -> list[Candidate]:
    """Merge populated places by id, best first."""
    candidates: dict[int, Candidate] = {}
    for query, locations in replies.items():
        for location in filter(is_populated, locations):
            candidate = candidates.setdefault(location.id, Candidate(location))
            candidate.locations_by_language[query.language_tag] = location
            candidate.is_exact_match |= fold_name(location.name) == fold_name(query.name)
    return sorted(candidates.values(), key=Candidate.get_score, reverse=True)
