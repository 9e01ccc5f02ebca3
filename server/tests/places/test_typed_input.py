import unicodedata

import pytest

from tests.support.search import search_names, search_places

pytestmark = pytest.mark.anyio


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("  new \u00a0 YORK ", "New York"),
        ("Ｓｅｏｕｌ", "Seoul"),
        ("ｿｳﾙ", "Seoul"),
        ("koln", "Cologne"),
        (unicodedata.normalize("NFD", "서울"), "Seoul"),
        ("서울시", "Seoul"),
        ("上海市", "Shanghai"),
        ("\u200fالقاهرة\u200e", "Cairo"),
        ("قاهرة", "Cairo"),
        ("القاهره", "Cairo"),
        ("القَاهِـــرَة", "Cairo"),
        ("اسكندريه", "Alexandria"),
        ("دبى", "Dubai"),
        ("مكه المكرمه", "Mecca"),
        ("Seoul,", "Seoul"),
        ("St. John’s", "St. John's"),
        ("Xi'an", "Xi’an"),
        ("St. John´s", "St. John's"),
        ("St.John's", "St. John's"),
        ("Saint John’s", "St. John's"),
        ("St Johns", "St. John's"),
        ("St. Paul", "Saint Paul"),
        ("Muenchen", "Munich"),
        ("Kota Denpasar", "Denpasar"),
        ("🇰🇷 Seoul ❤️👍🏽", "Seoul"),
        ("«Seoul»", "Seoul"),
        ("¿Seoul?", "Seoul"),
        ("東京。", "Tokyo"),
        ("東京\ufe00", "Tokyo"),
        ("\u3164서울", "Seoul"),
        ("서울 특별시", "Seoul"),
        ("제주도", "Jeju City"),
        ("京都府", "Kyoto"),
        ("上 海", "Shanghai"),
        ("そうる", "Seoul"),
        ("دب\u06cc", "Dubai"),
        ("Frankfurt (Oder)", "Frankfurt (Oder)"),
    ],
)
async def test_finds_a_city_as_people_type_it(client, name, expected):
    assert await search_names(client, name) == [expected]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Paris, France", "FR"),
        ("paris ,us", "US"),
        ("Paris，France", "FR"),
        ("Paris، France", "FR"),
        ("Paris, USA", "US"),
        ("Paris France", "FR"),
        ("Paris (France)", "FR"),
        ("Paris – France", "FR"),
        ("Paris/US", "US"),
        ("서울, 대한민국", "KR"),
        ("서울 대한민국", "KR"),
        ("대한민국 서울", "KR"),
    ],
)
async def test_filters_by_the_country_typed_with_the_name(client, name, expected):
    assert [result["countryCode"] for result in await search_places(client, name)] == [expected]


@pytest.mark.parametrize("name", ["Seoul, South Ko", "Seoul - XY"])
async def test_ignores_a_qualifier_that_matches_nothing(client, name):
    assert await search_names(client, name) == ["Seoul"]


@pytest.mark.parametrize("name", ["🌧️", "...", "\u200f"])
async def test_finds_nothing_for_text_without_a_letter(client, name):
    assert await search_places(client, name) == []
