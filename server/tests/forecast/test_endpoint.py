import random

import httpx
import pytest

from tests.support.fakes import AIR_QUALITY_PATH, FORECAST_PATH
from tests.support.replies import build_unsettled_forecast_reply
from tests.support.urls import FORECAST_URL

pytestmark = pytest.mark.anyio


async def test_returns_the_current_conditions(client):
    forecast = (await client.get(FORECAST_URL)).json()

    assert forecast["current"] == {
        "time": "2026-06-25T00:00:00Z",
        "temperature": 21.5,
        "apparentTemperature": 22.5,
        "weatherCode": 1,
        "windSpeedKmh": 7.2,
        "isDay": True,
    }


async def test_returns_the_daily_rows(client):
    forecast = (await client.get(FORECAST_URL)).json()

    assert forecast["daily"][0] == {
        "date": "2026-06-25",
        "minTemperature": 15,
        "maxTemperature": 25,
        "maxPrecipitationProbability": 0,
        "sunrise": "2026-06-24T21:00:00Z",
        "sunset": "2026-06-25T09:00:00Z",
        "maxUvIndex": 6.55,
        "maxWindSpeedKmh": 12,
    }


async def test_includes_air_quality(client):
    assert (await client.get(FORECAST_URL)).json()["aqi"] == 42


async def test_has_null_aqi_when_air_quality_fails(client, provider):
    provider.set_response(AIR_QUALITY_PATH, httpx.Response(503))

    assert (await client.get(FORECAST_URL)).json()["aqi"] is None


async def test_has_null_aqi_when_air_quality_stalls(client, provider):
    provider.delay_seconds[AIR_QUALITY_PATH] = 60

    assert (await client.get(FORECAST_URL)).json()["aqi"] is None


async def test_reuses_air_quality_for_the_next_forecast(client, provider, clock):
    await client.get(FORECAST_URL)
    clock.advance(minutes=61)
    await client.get(FORECAST_URL)

    assert provider.count_requests(FORECAST_PATH) == 2
    assert provider.count_requests(AIR_QUALITY_PATH) == 1


async def test_sends_the_provider_rounded_coordinates(client, provider):
    await client.get("/v1/forecast?latitude=51.47789&longitude=-0.0014")

    parameters = provider.get_requests(FORECAST_PATH)[0].url.params
    assert (parameters["latitude"], parameters["longitude"]) == ("51.48", "0.00")


@pytest.mark.parametrize("seed", range(3))
async def test_unsettled_weather_fits_in_5_kb(client, provider, seed):
    provider.forecast = build_unsettled_forecast_reply(seed)

    response = await client.get(FORECAST_URL)

    assert int(response.headers["Content-Length"]) <= 5000


async def test_omits_the_eighth_day_when_the_body_would_exceed_5_kb(client, provider):
    generator = random.Random(1)
    provider.forecast = build_unsettled_forecast_reply(seed=1)
    hourly = provider.forecast["hourly"]
    hourly["temperature_2m"] = [generator.random() for _ in hourly["time"]]

    forecast = (await client.get(FORECAST_URL)).json()

    assert (len(forecast["daily"]), len(forecast["hourly"])) == (7, 168)


@pytest.mark.parametrize(
    "query",
    [
        "longitude=0",
        "latitude=90.01&longitude=0",
        "latitude=0&longitude=-180.01",
        "latitude=nan&longitude=0",
        "latitude=0&longitude=inf",
        "latitude=1,2&longitude=3,4",
        "latitude=&longitude=0",
    ],
)
async def test_rejects_invalid_coordinates(client, query):
    assert (await client.get(f"/v1/forecast?{query}")).status_code == 422
