import pytest

from skysill.rate_limit import get_subscriber_key
from tests.support.urls import FORECAST_URL, OTHER_FORECAST_URL, SEARCH_URL

pytestmark = pytest.mark.anyio


@pytest.fixture
async def client(start_server):
    """A client that has spent its only miss on FORECAST_URL."""
    client = await start_server(client_miss_limits="1/hour")
    await client.get(FORECAST_URL)
    return client


@pytest.mark.parametrize("url", [OTHER_FORECAST_URL, SEARCH_URL, "/v1/places/1"])
async def test_refuses_a_miss_over_the_limit(client, url):
    assert (await client.get(url)).status_code == 429


async def test_says_when_the_limit_resets(client):
    response = await client.get(OTHER_FORECAST_URL)

    assert 3500 < int(response.headers["Retry-After"]) <= 3600


async def test_a_refused_request_does_not_reach_the_provider(client, provider):
    provider.requests.clear()

    await client.get(OTHER_FORECAST_URL)

    assert provider.requests == []


async def test_does_not_limit_cache_hits(client):
    assert (await client.get(FORECAST_URL)).status_code == 200


async def test_serves_a_stale_forecast_over_the_limit(client, clock):
    clock.advance(minutes=20)

    assert (await client.get(FORECAST_URL)).headers["Age"] == "1200"


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("not an address", "unidentified"),
    ],
)
def test_identifies_a_subscriber_by_address(host, expected):
    assert get_subscriber_key(host) == expected
