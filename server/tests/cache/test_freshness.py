import asyncio

import httpx
import pytest

from tests.support.fakes import FORECAST_PATH, SEARCH_PATH
from tests.support.urls import FORECAST_URL, OTHER_FORECAST_URL, SEARCH_URL

pytestmark = pytest.mark.anyio


@pytest.mark.parametrize(("elapsed_seconds", "expected_age"), [(0, "0"), (899, "899"), (900, "0")])
async def test_caches_a_forecast_for_15_minutes(client, clock, elapsed_seconds, expected_age):
    await client.get(FORECAST_URL)
    clock.advance(seconds=elapsed_seconds)

    assert (await client.get(FORECAST_URL)).headers["Age"] == expected_age


async def test_caches_each_location_separately(client, provider):
    await client.get(FORECAST_URL)
    provider.forecast["current"]["temperature_2m"] = -3.0

    assert (await client.get(OTHER_FORECAST_URL)).json()["current"]["temperature"] == -3


async def test_caches_a_search_for_longer_than_a_forecast(client, provider, clock):
    await client.get(SEARCH_URL)
    clock.advance(hours=23)
    await client.get(SEARCH_URL)

    assert provider.count_requests(SEARCH_PATH) == 1


async def test_processes_share_the_cache(start_server, provider):
    await (await start_server()).get(FORECAST_URL)
    await (await start_server()).get(FORECAST_URL)

    assert provider.count_requests(FORECAST_PATH) == 1


async def test_providers_do_not_share_the_cache(start_server, provider):
    await (await start_server(open_meteo_forecast_url="http://stand-in.test")).get(FORECAST_URL)
    await (await start_server()).get(FORECAST_URL)

    assert provider.count_requests(FORECAST_PATH) == 2


async def test_age_is_zero_for_an_entry_from_a_faster_clock(client, clock):
    clock.advance(seconds=5)
    await client.get(FORECAST_URL)
    clock.advance(seconds=-5)

    assert (await client.get(FORECAST_URL)).headers["Age"] == "0"


async def test_concurrent_requests_share_one_provider_call(client, provider):
    provider.delay_seconds[FORECAST_PATH] = 0.05

    responses = await asyncio.gather(*(client.get(FORECAST_URL) for _ in range(50)))

    assert {response.status_code for response in responses} == {200}
    assert provider.count_requests(FORECAST_PATH) == 1


async def test_a_cancelled_request_does_not_abort_the_shared_call(client, provider):
    provider.delay_seconds[FORECAST_PATH] = 0.2
    first_request = asyncio.create_task(client.get(FORECAST_URL))
    await provider.has_forecast_request.wait()

    first_request.cancel()
    response = await client.get(FORECAST_URL)

    assert response.status_code == 200
    assert provider.count_requests(FORECAST_PATH) == 1


async def test_serves_a_6_hour_old_forecast_with_its_age_when_the_provider_fails(
    client, provider, clock
):
    await client.get(FORECAST_URL)
    provider.set_response(FORECAST_PATH, httpx.Response(503))
    clock.advance(hours=6)

    response = await client.get(FORECAST_URL)

    assert (response.status_code, response.headers["Age"]) == (200, "21600")


async def test_does_not_serve_a_forecast_older_than_6_hours(client, provider, clock):
    await client.get(FORECAST_URL)
    provider.set_response(FORECAST_PATH, httpx.Response(503))
    clock.advance(hours=6, seconds=1)

    assert (await client.get(FORECAST_URL)).status_code == 502


async def test_serves_a_stale_forecast_when_the_provider_times_out(client, provider, clock):
    await client.get(FORECAST_URL)
    provider.set_error(FORECAST_PATH, httpx.ReadTimeout)
    clock.advance(hours=1)

    assert (await client.get(FORECAST_URL)).headers["Age"] == "3600"


async def test_does_not_cache_a_failure(client, provider):
    provider.set_response(FORECAST_PATH, httpx.Response(503))
    await client.get(FORECAST_URL)
    provider.set_response(FORECAST_PATH, httpx.Response(200, json=provider.forecast))

    assert (await client.get(FORECAST_URL)).status_code == 200
