import asyncio

import httpx
import pytest

from tests.support.fakes import AIR_QUALITY_PATH, FORECAST_PATH
from tests.support.urls import FORECAST_URL, OTHER_FORECAST_URL, SEARCH_URL

pytestmark = pytest.mark.anyio


async def get_called_hosts(client, provider):
    await client.get(FORECAST_URL)
    await client.get(SEARCH_URL)
    return {request.url.host for request in provider.requests}


async def test_calls_the_free_hosts_without_a_key(client, provider):
    assert await get_called_hosts(client, provider) == {
        "api.open-meteo.com",
        "air-quality-api.open-meteo.com",
        "geocoding-api.open-meteo.com",
    }


async def test_calls_the_commercial_hosts_with_a_key(start_server, provider):
    client = await start_server(open_meteo_api_key="secret")

    assert await get_called_hosts(client, provider) == {
        "customer-api.open-meteo.com",
        "customer-air-quality-api.open-meteo.com",
        "customer-geocoding-api.open-meteo.com",
    }


async def test_configured_origins_replace_the_default_hosts(start_server, provider):
    client = await start_server(
        open_meteo_api_key="secret",
        open_meteo_forecast_url="http://forecast.test",
        open_meteo_air_quality_url="http://air.test",
        open_meteo_geocoding_url="http://places.test",
    )

    assert await get_called_hosts(client, provider) == {"forecast.test", "air.test", "places.test"}


async def test_sends_the_key_with_every_call(start_server, provider):
    await get_called_hosts(await start_server(open_meteo_api_key="secret"), provider)

    assert {request.url.params["apikey"] for request in provider.requests} == {"secret"}


@pytest.mark.parametrize(
    "response",
    [
        *(httpx.Response(status) for status in (302, 400, 401, 403, 429, 500, 503)),
        httpx.Response(200, text='{"latitude":37.5,"hourly":{"time":[17'),
        httpx.Response(200, text="Unexpected error while streaming data"),
        httpx.Response(200, json={}),
        httpx.Response(200, json=[]),
    ],
)
async def test_a_bad_response_gives_502(client, provider, response):
    provider.set_response(FORECAST_PATH, response)

    assert (await client.get(FORECAST_URL)).status_code == 502


@pytest.mark.parametrize("timezone", ["Mars/Olympus", "Europe", "", "../zone", "x" * 300, "a\0b"])
async def test_an_unknown_time_zone_gives_502(client, provider, timezone):
    provider.forecast["timezone"] = timezone

    assert (await client.get(FORECAST_URL)).status_code == 502


@pytest.mark.parametrize(
    ("error_type", "expected"),
    [(httpx.ConnectError, 502), (httpx.RemoteProtocolError, 502), (httpx.ConnectTimeout, 504)],
)
async def test_a_network_error_gives_502_or_504(client, provider, error_type, expected):
    provider.set_error(FORECAST_PATH, error_type)

    assert (await client.get(FORECAST_URL)).status_code == expected


async def test_a_stalled_provider_gives_504_before_the_app_times_out(client, provider):
    provider.delay_seconds[FORECAST_PATH] = 60

    response = await asyncio.wait_for(client.get(FORECAST_URL), timeout=10)

    assert response.status_code == 504


@pytest.mark.parametrize(
    ("headers", "elapsed_seconds", "expected_call_count"),
    [
        ({"Retry-After": "60"}, 59, 1),
        ({"Retry-After": "60"}, 60, 2),
        ({"Retry-After": "1e99"}, 86_400, 2),
        ({}, 0.5, 1),
        ({}, 1, 2),
    ],
)
async def test_waits_for_retry_after(
    client, provider, clock, headers, elapsed_seconds, expected_call_count
):
    provider.set_response(FORECAST_PATH, httpx.Response(429, headers=headers))
    await client.get(FORECAST_URL)
    clock.advance(seconds=elapsed_seconds)

    await client.get(OTHER_FORECAST_URL)

    assert provider.count_requests(FORECAST_PATH) == expected_call_count


async def test_a_rate_limit_on_air_quality_does_not_stop_forecasts(client, provider):
    provider.set_response(AIR_QUALITY_PATH, httpx.Response(429, headers={"Retry-After": "60"}))
    await client.get(FORECAST_URL)

    assert (await client.get(OTHER_FORECAST_URL)).status_code == 200


async def test_bounds_concurrent_calls(start_server, provider):
    client = await start_server(open_meteo_max_concurrency=2)
    provider.delay_seconds[FORECAST_PATH] = 0.2

    await asyncio.gather(
        *(client.get(f"/v1/forecast?latitude={latitude}&longitude=0") for latitude in range(6))
    )

    assert provider.max_active_counts[FORECAST_PATH] == 2
