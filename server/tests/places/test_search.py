import pytest

from tests.support.search import request_search, search_names, search_places

pytestmark = pytest.mark.anyio


async def test_returns_every_field(client):
    assert await search_places(client, "서울", "ko") == [
        {
            "id": 1,
            "name": "Seoul",
            "localName": "서울특별시",
            "admin1": None,
            "country": "대한민국",
            "countryCode": "KR",
            "latitude": 37.57,
            "longitude": 126.98,
            "timezone": "Asia/Seoul",
        }
    ]


@pytest.mark.parametrize("language", ["en", "ko", "zh-Hans", "ar"])
@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("서울", "Seoul"),
        ("부산", "Busan"),
        ("東京", "Tokyo"),
        ("京都", "Kyoto"),
        ("北京", "Beijing"),
        ("ソウル", "Seoul"),
        ("القاهرة", "Cairo"),
        ("Москва", "Moscow"),
        ("Köln", "Cologne"),
        ("Cologne", "Cologne"),
        ("München", "Munich"),
    ],
)
async def test_finds_a_city_by_either_name_in_any_language(client, language, name, expected):
    assert (await search_names(client, name, language))[0] == expected


@pytest.mark.parametrize(
    ("name", "language", "expected"),
    [
        ("東京", "de", ("Tokyo", "Tokio")),
        ("Tokyo", "pt-BR", ("Tokyo", "Tóquio")),
        ("서울", "zh-Hans", ("Seoul", "首尔")),
        ("Cologne", "de", ("Cologne", "Köln")),
        ("쾰른", "ko", ("Cologne", "쾰른")),
    ],
)
async def test_names_a_city_in_english_and_the_ui_language(client, name, language, expected):
    result = (await search_places(client, name, language))[0]

    assert (result["name"], result["localName"]) == expected


async def test_ranks_equal_matches_by_population(client):
    results = await search_places(client, "Paris")

    assert [result["countryCode"] for result in results] == ["FR", "US"]


async def test_ranks_a_whole_name_above_a_somewhat_larger_prefix_match(client):
    assert await search_names(client, "Bern") == ["Bern", "Bernburg"]


async def test_ranks_a_large_city_above_a_hamlet_with_the_whole_name(client):
    assert await search_names(client, "Lon") == ["London", "Lon"]


@pytest.mark.parametrize("name", ["Tokyo Heliport", "Pripyat"])
async def test_omits_places_where_nobody_lives(client, name):
    assert await search_places(client, name) == []


async def test_names_the_country_of_a_territory(client):
    assert (await search_places(client, "Hong Kong"))[0]["country"] == "Hong Kong SAR China"


async def test_returns_no_results_for_an_unknown_name(client):
    assert await search_places(client, "Qwxyz") == []


async def test_search_text_cannot_add_a_provider_parameter(client, provider):
    await search_places(client, "a&count=1#b")

    assert {request.url.params["name"] for request in provider.requests} == {"a&count=1#b"}


@pytest.mark.parametrize(
    ("name", "language"),
    [("", "en"), ("   ", "en"), (", France", "en"), ("a" * 101, "en"), ("Seoul", "zh-CN")],
)
async def test_rejects_invalid_parameters(client, name, language):
    assert (await request_search(client, name, language)).status_code == 422


async def test_accepts_a_name_of_100_characters(client):
    assert (await request_search(client, "a" * 100)).status_code == 200
