"""GET /v1/forecast."""

from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from skysill.cache.http import CACHED_RESPONSES, build_http_response
from skysill.forecast.schemas import Forecast
from skysill.services import get_services

router = APIRouter(tags=["forecast"])


@router.get(
    "/v1/forecast", operation_id="getForecast", response_model=Forecast, responses=CACHED_RESPONSES
)
async def get_forecast(
    request: Request,
    latitude: Annotated[float, Query(ge=-90, le=90, allow_inf_nan=False)],
    longitude: Annotated[float, Query(ge=-180, le=180, allow_inf_nan=False)],
) -> Response:
    """Get the forecast and air quality for coordinates, which are rounded to two decimals."""
    services = get_services(request)
    on_miss = partial(services.limiter.count_miss, request)
    cached = await services.forecast.get_forecast(latitude, longitude, on_miss)
    return build_http_response(request, cached)
