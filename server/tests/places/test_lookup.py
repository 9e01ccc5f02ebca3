import httpx
import pytest

from tests.support.fakes import GET_PATH

pytestmark = pytest.mark.anyio


async def test_names_a_place_in_the_requested_language(client):
    place = (await client.get("/v1/places/13?language=de")).json()

    assert (place["name"], place["localName"]) == ("Cologne", "Köln")


async def test_reads_omitted_coordinates_as_zero(client, provider):
    provider.set_response(GET_PATH, httpx.Response(200, json={"id": 1, "name": "Null Island"}))

    place = (await client.get("/v1/places/1")).json()

    assert (place["latitude"], place["longitude"]) == (0, 0)


async def test_an_english_lookup_needs_one_provider_call(client, provider):
    await client.get("/v1/places/13?language=en")

    assert len(provider.requests) == 1


async def test_an_unknown_id_gives_404(client):
    assert (await client.get("/v1/places/999?language=de")).status_code == 404


async def test_an_invalid_api_key_gives_502(client, provider):
    body = {"error": True, "reason": "The supplied API key is invalid."}
    provider.set_response(GET_PATH, httpx.Response(400, json=body))

    assert (await client.get("/v1/places/13")).status_code == 502


@pytest.mark.parametrize("place_id", ["0", "2147483648", "seoul"])
async def test_rejects_an_invalid_id(client, place_id):
    assert (await client.get(f"/v1/places/{place_id}")).status_code == 422
