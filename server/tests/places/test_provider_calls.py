import httpx
import pytest

from tests.support.fakes import GET_PATH, SEARCH_PATH, get_record, search_records
from tests.support.search import request_search, search_names, search_places

pytestmark = pytest.mark.anyio


def fail_query(provider, name):
    provider.handlers[SEARCH_PATH] = lambda request: (
        httpx.Response(503) if request.url.params["name"] == name else search_records(request)
    )


@pytest.mark.parametrize(
    ("name", "language", "expected_count"),
    [
        ("Seoul", "en", 1),
        ("Seoul", "de", 2),
        ("上海", "zh-Hans", 6),
        ("Zq", "en", 1),
        ("🌧️", "en", 0),
    ],
)
async def test_makes_only_the_calls_that_a_name_needs(
    client, provider, name, language, expected_count
):
    await search_places(client, name, language)

    assert len(provider.requests) == expected_count


async def test_skips_a_step_that_would_exceed_16_queries(client, provider):
    await search_places(client, "甲乙, 丙丁", "de")

    assert provider.count_requests(SEARCH_PATH) == 10


async def test_translates_four_results_at_most(client, provider):
    results = await search_places(client, "新华", "de")

    assert (len(results), provider.count_requests(GET_PATH)) == (4, 8)


async def test_lists_eight_results_found_in_the_ui_language(client):
    results = await search_places(client, "新华", "zh-Hans")

    assert [result["localName"] for result in results] == ["新华"] * 8


async def test_fails_when_a_failed_query_leaves_only_a_village(client, provider):
    fail_query(provider, "부산광역시")

    assert (await request_search(client, "부산", "ko")).status_code == 502


async def test_returns_a_large_city_when_another_query_fails(client, provider):
    fail_query(provider, "부산군")

    assert (await search_names(client, "부산", "ko"))[0] == "Busan"


async def test_returns_the_found_name_when_a_translation_fails(client, provider):
    provider.set_response(GET_PATH, httpx.Response(503))

    assert await search_names(client, "서울", "ko") == ["서울특별시"]


async def test_does_not_cache_results_after_a_failed_translation(client, provider):
    provider.set_response(GET_PATH, httpx.Response(503))
    await search_places(client, "서울", "ko")
    provider.handlers[GET_PATH] = get_record

    assert await search_names(client, "서울", "ko") == ["Seoul"]


async def test_forbids_a_cdn_to_cache_results_after_a_failed_query(client, provider):
    fail_query(provider, "부산군")

    response = await request_search(client, "부산", "ko")

    assert response.headers["CDN-Cache-Control"] == "max-age=0"


async def test_prefers_stale_complete_results_to_incomplete_ones(client, provider, clock):
    await search_places(client, "부산", "ko")
    clock.advance(days=2)
    fail_query(provider, "부산")

    assert await search_names(client, "부산", "ko") == ["Busan", "Pusan-ni"]
