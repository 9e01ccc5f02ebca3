import asyncio

import pytest

from tests.support.fakes import FORECAST_PATH
from tests.support.tcp_relay import TcpRelay
from tests.support.urls import FORECAST_URL, OTHER_FORECAST_URL, SEARCH_URL

pytestmark = pytest.mark.anyio

APP_TIMEOUT_SECONDS = 10


@pytest.fixture
async def relay(database_url):
    relay = TcpRelay(database_url)
    await relay.start()
    yield relay
    await relay.stop()


@pytest.fixture
async def client(relay, start_server):
    """A server that has already cached FORECAST_URL through the relay."""
    client = await start_server(database_url=relay.get_database_url())
    await client.get(FORECAST_URL)
    return client


async def test_health_reports_a_working_database(client):
    assert (await client.get("/health")).json() == {"status": "ok", "database": "ok"}


async def test_health_reports_a_stopped_database(client, relay):
    await relay.stop()

    response = await client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"status": "degraded", "database": "unavailable"}


@pytest.mark.parametrize("url", [FORECAST_URL, SEARCH_URL])
async def test_answers_from_the_provider_while_the_database_is_stopped(client, relay, url):
    await relay.stop()

    assert (await client.get(url)).status_code == 200


async def test_answers_from_the_provider_while_the_database_stalls(client, relay):
    relay.is_forwarding.clear()

    response = await asyncio.wait_for(client.get(OTHER_FORECAST_URL), APP_TIMEOUT_SECONDS)

    assert response.status_code == 200


async def test_uses_the_cache_again_when_the_database_returns(client, relay, provider, clock):
    await relay.stop()
    await client.get("/health")
    await relay.start()
    clock.advance(seconds=2)

    await client.get(FORECAST_URL)

    assert provider.count_requests(FORECAST_PATH) == 1


async def test_recovers_after_the_database_stalled(client, relay, clock):
    relay.is_forwarding.clear()
    await asyncio.gather(*(client.get("/health") for _ in range(30)))
    relay.is_forwarding.set()
    clock.advance(seconds=2)

    assert (await client.get("/health")).json()["database"] == "ok"
