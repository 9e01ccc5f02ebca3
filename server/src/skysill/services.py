"""Creates the objects that live as long as the process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass

import httpx
from fastapi import Request

from skysill.cache.repository import CacheRepository
from skysill.cache.service import ResponseCache
from skysill.clock import Clock
from skysill.database import create_pooled_engine
from skysill.forecast.service import ForecastService
from skysill.places.service import PlaceService
from skysill.provider.client import ProviderClient
from skysill.rate_limit import MissLimiter
from skysill.settings import Settings

# Increase this when a cached body changes shape, so that old and new processes share no entry.
CACHE_FORMAT_VERSION = 1


@dataclass(frozen=True, slots=True)
class Services:
    repository: CacheRepository
    limiter: MissLimiter
    forecast: ForecastService
    places: PlaceService


def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


@asynccontextmanager
async def open_services(
    settings: Settings, clock: Clock, transport: httpx.AsyncBaseTransport | None
) -> AsyncIterator[Services]:
    async with AsyncExitStack() as stack:
        engine = create_pooled_engine(settings.database_url.get_secret_value())
        repository = CacheRepository(engine, clock)
        stack.push_async_callback(repository.close)
        clients = [
            ProviderClient(subdomain, origin, settings, clock, transport)
            for subdomain, origin in (
                ("api", settings.open_meteo_forecast_url),
                ("air-quality-api", settings.open_meteo_air_quality_url),
                ("geocoding-api", settings.open_meteo_geocoding_url),
            )
        ]
        for client in clients:
            stack.push_async_callback(client.close)
        forecast_client, air_quality_client, geocoding_client = clients

        # With the origins in every key, a stand-in's replies are never served as the provider's.
        namespace = " ".join([str(CACHE_FORMAT_VERSION), *(client.origin for client in clients)])
        cache = ResponseCache(repository, clock, namespace)
        stack.push_async_callback(cache.cancel_refreshes)
        stack.callback(asyncio.create_task(cache.prune_periodically()).cancel)

        yield Services(
            repository=repository,
            limiter=MissLimiter(
                settings.client_miss_limits,
                has_trusted_proxies=settings.forwarded_allow_ips is not None,
            ),
            forecast=ForecastService(cache, forecast_client, air_quality_client),
            places=PlaceService(cache, geocoding_client),
        )
