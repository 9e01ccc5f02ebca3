import os
from contextlib import AsyncExitStack

import httpx
import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from skysill.app import create_app
from skysill.settings import Settings
from tests.support.database import create_migrated_database, delete_cached_rows
from tests.support.fakes import FakeClock, FakeProvider

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture(autouse=True)
def clear_settings_from_environment(monkeypatch):
    for name in os.environ.keys() - {"DATABASE_URL"}:
        if name.lower() in Settings.model_fields:
            monkeypatch.delenv(name)


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_migrated_database() as database_url:
        yield database_url


@pytest.fixture
def database_url(migrated_database_url):
    delete_cached_rows(migrated_database_url)
    return migrated_database_url


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def provider():
    return FakeProvider()


@pytest.fixture
async def start_server(database_url, clock, provider):
    """Return a function that starts the application with some settings and returns its client."""
    async with AsyncExitStack() as stack:

        async def start(**overrides):
            settings = Settings(**{"database_url": database_url, **overrides})
            app = create_app(settings, clock, httpx.MockTransport(provider.handle_request))
            await stack.enter_async_context(app.router.lifespan_context(app))
            client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test")
            return await stack.enter_async_context(client)

        yield start


@pytest.fixture
async def client(start_server):
    return await start_server()
