"""Assembles the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware

from skysill.clock import Clock, get_utc_now
from skysill.errors import ApiError, handle_api_error, handle_validation_error
from skysill.forecast.router import router as forecast_router
from skysill.health.router import router as health_router
from skysill.places.router import router as places_router
from skysill.services import open_services
from skysill.settings import Settings


def create_app(
    settings: Settings,
    clock: Clock = get_utc_now,
    transport: httpx.AsyncBaseTransport | None = None,
) -> FastAPI:
    """Create the application. `transport` replaces the network for calls to the provider."""

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_services(settings, clock, transport) as app.state.services:
            yield

    app = FastAPI(
        title="Skysill API",
        version="1.0.0",
        lifespan=lifespan,
        exception_handlers={
            ApiError: handle_api_error,
            RequestValidationError: handle_validation_error,
        },
        # The documentation page loads scripts from a third party.
        docs=None,
        # Spans and validation logs would record coordinates and search text.
        telemetry={"tracing": False, "logs": False},
    )
    for router in (forecast_router, places_router, health_router):
        app.include_router(router)
    if settings.cors_allowed_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_allowed_origins,
            expose_headers=["Age", "Retry-After"],
        )
    return app
