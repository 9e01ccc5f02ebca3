"""Open-Meteo's geocoding requests, and their wire format."""

from pydantic import BaseModel, Field

from skysill.errors import PlaceNotFoundError, ProviderBadRequestError
from skysill.provider.client import ProviderClient

RESULTS_PER_QUERY = 20
# A shorter name matches nothing.
MIN_NAME_LENGTH = 2
# A shorter name matches only a whole name.
MIN_PREFIX_LENGTH = 3
UNKNOWN_ID_REASON = "Location ID not found"


class Location(BaseModel):
    """A GeoNames record. The provider omits every empty or zero field."""

    id: int
    name: str
    latitude: float = Field(default=0, ge=-90, le=90)
    longitude: float = Field(default=0, ge=-180, le=180)
    feature_code: str = ""
    population: int = 0
    admin1: str | None = None
    country: str | None = None
    country_code: str | None = None
    timezone: str | None = None


class SearchReply(BaseModel):
    results: list[Location] = []


async def search_locations(client: ProviderClient, name: str, language_tag: str) -> list[Location]:
    parameters: dict[str, str | int] = {
        "name": name,
        "count": RESULTS_PER_QUERY,
        "language": language_tag,
    }
    return (await client.fetch_reply("/v1/search", parameters, SearchReply)).results


async def fetch_location(client: ProviderClient, location_id: int, language_tag: str) -> Location:
    parameters: dict[str, str | int] = {"id": location_id, "language": language_tag}
    try:
        return await client.fetch_reply("/v1/get", parameters, Location)
    except ProviderBadRequestError as error:
        # An invalid API key also gives status 400, so only the reason identifies an unknown id.
        if UNKNOWN_ID_REASON in error.body:
            raise PlaceNotFoundError("No place has this id") from None
        raise
