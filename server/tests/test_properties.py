"""No query and no provider reply gives a 500. The client re-raises any unhandled exception."""

import copy
import json
from typing import get_args
from urllib.parse import quote

import httpx
import pytest
from hypothesis import given
from hypothesis import strategies as st

from skysill.forecast.schemas import Forecast
from skysill.places.schemas import Language
from tests.support.fakes import FORECAST_PATH, SEARCH_PATH
from tests.support.gazetteer import RECORDS
from tests.support.replies import NOW, build_forecast_reply
from tests.support.search import request_search
from tests.support.urls import FORECAST_URL, SEARCH_URL

pytestmark = pytest.mark.anyio

json_scalars = st.none() | st.booleans() | st.integers() | st.floats() | st.text()
json_values = st.recursive(
    json_scalars, lambda values: st.lists(values) | st.dictionaries(st.text(), values), max_leaves=5
)
coordinates = st.floats().map(str) | st.floats(-90, 90).map(str) | st.text() | st.binary()
place_names = st.text(min_size=1) | st.text(
    "الأإهةىي서울시군東京市都府도ろast.'(/-・ ,\u0640", min_size=1
)
languages = st.sampled_from(get_args(Language))


def replace_nested_value(container, draw):
    """Replace one value, at any depth of a JSON container, with arbitrary JSON."""
    keys = list(container) if isinstance(container, dict) else range(len(container))
    key = draw(st.sampled_from(keys))
    if isinstance(container[key], dict | list) and draw(st.integers(0, 9)) < 9:
        replace_nested_value(container[key], draw)
    else:
        container[key] = draw(json_scalars | json_values)


@st.composite
def corrupt_json(draw, reply):
    corrupt_reply = copy.deepcopy(reply)
    replace_nested_value(corrupt_reply, draw)
    return json.dumps(corrupt_reply)


@given(latitude=coordinates, longitude=coordinates)
async def test_any_coordinates_give_200_or_422(client, latitude, longitude):
    url = f"/v1/forecast?latitude={quote(latitude)}&longitude={quote(longitude)}"

    assert (await client.get(url)).status_code in {200, 422}


@given(name=place_names | st.binary(), language=languages)
async def test_any_search_gives_200_or_422(client, name, language):
    response = await client.get(f"/v1/places?name={quote(name)}&language={language}")

    assert response.status_code in {200, 422}


@given(place_id=st.integers().map(str) | st.text(st.characters(categories=["L", "N"]), min_size=1))
async def test_any_place_id_gives_200_404_or_422(client, place_id):
    assert (await client.get(f"/v1/places/{quote(place_id)}")).status_code in {200, 404, 422}


@given(name=place_names, language=languages)
async def test_a_search_makes_at_most_16_queries(client, provider, name, language):
    provider.requests.clear()

    await request_search(client, name, language)

    assert provider.count_requests(SEARCH_PATH) <= 16


@given(body=corrupt_json(build_forecast_reply()))
async def test_a_corrupt_forecast_gives_a_valid_forecast_or_502(client, provider, clock, body):
    provider.set_response(FORECAST_PATH, httpx.Response(200, text=body))
    clock.advance(days=1)

    response = await client.get(FORECAST_URL)

    assert response.status_code == 502 or Forecast.model_validate_json(response.content).hourly


@given(body=corrupt_json({"results": [RECORDS[0].serialize("en")]}))
async def test_a_corrupt_search_reply_gives_200_or_502(client, provider, clock, body):
    provider.set_response(SEARCH_PATH, httpx.Response(200, text=body))
    clock.advance(days=8)

    assert (await client.get(SEARCH_URL)).status_code in {200, 502}


@given(timezone=st.timezone_keys(allow_prefix=False))
async def test_every_time_zone_gets_at_least_seven_days(client, provider, clock, timezone):
    provider.forecast = build_forecast_reply(NOW, timezone)
    clock.advance(days=1)

    assert len((await client.get(FORECAST_URL)).json()["daily"]) >= 7
