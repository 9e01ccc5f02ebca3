"""GET /v1/places and GET /v1/places/{id}."""

from functools import partial
from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response
from pydantic import AfterValidator

from skysill.cache.http import CACHED_RESPONSES, build_http_response
from skysill.places.schemas import Language, PlaceResult, PlaceSearchResponse
from skysill.places.text import parse_search_text
from skysill.schemas import ErrorResponse
from skysill.services import get_services

MAX_NAME_LENGTH = 100
MAX_PLACE_ID = 2**31 - 1

router = APIRouter(tags=["places"])


def validate_name(name: str) -> str:
    if not name.partition(",")[0].strip():
        raise ValueError("expected a place name")
    return name


@router.get(
    "/v1/places",
    operation_id="searchPlaces",
    response_model=PlaceSearchResponse,
    responses=CACHED_RESPONSES,
)
async def search_places(
    request: Request,
    name: Annotated[
        str, Query(min_length=1, max_length=MAX_NAME_LENGTH), AfterValidator(validate_name)
    ],
    language: Language = "en",
) -> Response:
    """Find cities by local or international name. A country or region may follow a comma."""
    services = get_services(request)
    on_miss = partial(services.limiter.count_miss, request)
    cached = await services.places.search_places(parse_search_text(name), language, on_miss)
    return build_http_response(request, cached)


@router.get(
    "/v1/places/{id}",
    operation_id="getPlace",
    response_model=PlaceResult,
    responses={
        **CACHED_RESPONSES,
        404: {"model": ErrorResponse, "description": "No place has this id"},
    },
)
async def get_place(
    request: Request,
    place_id: Annotated[int, Path(alias="id", ge=1, le=MAX_PLACE_ID)],
    language: Language = "en",
) -> Response:
    """Get one place, named in `language`."""
    services = get_services(request)
    on_miss = partial(services.limiter.count_miss, request)
    cached = await services.places.get_place(place_id, language, on_miss)
    return build_http_response(request, cached)
