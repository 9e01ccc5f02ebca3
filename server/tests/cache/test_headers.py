import pytest

from tests.support.urls import FORECAST_URL

pytestmark = pytest.mark.anyio

PREVIEW_ORIGIN = "http://localhost:8081"


@pytest.mark.parametrize(
    ("accept_encoding", "expected"),
    [
        ("gzip", "gzip"),
        ("br, GZIP;q=0.5", "gzip"),
        ("identity", None),
        ("gzip;q=0, br", None),
        ("", None),
    ],
)
async def test_compresses_only_for_clients_that_accept_gzip(client, accept_encoding, expected):
    response = await client.get(FORECAST_URL, headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json()["timezone"] == "Asia/Seoul"


async def test_only_a_cdn_may_store_a_forecast(client):
    headers = (await client.get(FORECAST_URL)).headers

    assert (headers["Cache-Control"], headers["CDN-Cache-Control"]) == ("no-store", "max-age=900")


async def test_allows_no_origin_by_default(client):
    response = await client.get(FORECAST_URL, headers={"Origin": PREVIEW_ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize(
    ("allowed_origins", "expected"),
    [
        ("*", "*"),
        (f"https://preview.test, {PREVIEW_ORIGIN}/", PREVIEW_ORIGIN),
        ("https://preview.test", None),
    ],
)
async def test_allows_the_configured_origins(start_server, allowed_origins, expected):
    client = await start_server(cors_allowed_origins=allowed_origins)

    response = await client.get(FORECAST_URL, headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers.get("Access-Control-Allow-Origin") == expected


async def test_an_allowed_origin_can_read_age(start_server):
    client = await start_server(cors_allowed_origins="*")

    response = await client.get(FORECAST_URL, headers={"Origin": PREVIEW_ORIGIN})

    assert "Age" in response.headers["Access-Control-Expose-Headers"].split(", ")
