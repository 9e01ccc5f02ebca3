"""Combines the provider's forecast and air quality into one cached reply."""

import asyncio
from datetime import timedelta
from functools import partial

from skysill.cache.service import (
    CachedResponse,
    CachePolicy,
    MissHook,
    ResponseCache,
    compress_model,
)
from skysill.errors import ProviderError
from skysill.forecast.normalize import normalize_forecast
from skysill.provider.client import ProviderClient
from skysill.provider.weather import (
    AirQualityReply,
    ForecastReply,
    fetch_air_quality,
    fetch_forecast,
    format_coordinates,
)

FORECAST_POLICY = CachePolicy("forecast", timedelta(minutes=15), usable_for=timedelta(hours=6))
AIR_QUALITY_POLICY = CachePolicy("air-quality", timedelta(hours=2), usable_for=timedelta(hours=3))
# How long a finished forecast waits for air quality.
AIR_QUALITY_TIMEOUT_SECONDS = 1.0
MAX_BODY_BYTES = 5000
PREFERRED_DAY_COUNT = 8
MIN_DAY_COUNT = 7


class ForecastService:
    def __init__(
        self,
        cache: ResponseCache,
        forecast_client: ProviderClient,
        air_quality_client: ProviderClient,
    ) -> None:
        self._cache = cache
        self._forecast_client = forecast_client
        self._air_quality_client = air_quality_client

    async def get_forecast(
        self, latitude: float, longitude: float, on_miss: MissHook
    ) -> CachedResponse:
        coordinates = format_coordinates(latitude, longitude)
        load = partial(self._load_forecast, coordinates)
        identifier = ",".join(coordinates.values())
        return await self._cache.get_or_load(FORECAST_POLICY, identifier, load, on_miss)

    async def _load_forecast(self, coordinates: dict[str, str]) -> bytes:
        aqi_task = asyncio.create_task(self._get_aqi(coordinates))
        try:
            reply = await fetch_forecast(self._forecast_client, coordinates)
            await asyncio.wait([aqi_task], timeout=AIR_QUALITY_TIMEOUT_SECONDS)
            return compress_forecast(reply, aqi_task.result() if aqi_task.done() else None)
        finally:
            aqi_task.cancel()

    async def _get_aqi(self, coordinates: dict[str, str]) -> int | None:
        async def load() -> bytes:
            return compress_model(await fetch_air_quality(self._air_quality_client, coordinates))

        identifier = ",".join(coordinates.values())
        try:
            cached = await self._cache.get_or_load(AIR_QUALITY_POLICY, identifier, load)
        except ProviderError:
            return None
        return AirQualityReply.model_validate_json(cached.decompress_body()).current.us_aqi


def compress_forecast(reply: ForecastReply, aqi: int | None) -> bytes:
    """Compress the forecast, without its last day if that would exceed MAX_BODY_BYTES."""
    body = compress_model(normalize_forecast(reply, aqi, PREFERRED_DAY_COUNT))
    if len(body) <= MAX_BODY_BYTES:
        return body
    return compress_model(normalize_forecast(reply, aqi, MIN_DAY_COUNT))
