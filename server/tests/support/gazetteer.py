"""A small, model-written gazetteer with the matching rules of Open-Meteo's geocoder."""

import re
import unicodedata
from dataclasses import dataclass, field
from typing import Any

COUNTRY_NAMES = {
    "KR": {"en": "South Korea", "ko": "대한민국", "de": "Südkorea"},
    "FR": {"en": "France"},
    "US": {"en": "United States"},
}


@dataclass
class Record:
    id: int
    canonical_name: str
    country_code: str
    population: int
    names: dict[str, str] = field(default_factory=dict)
    feature_code: str = "PPL"

    def serialize(self, language: str) -> dict[str, Any]:
        country_names = COUNTRY_NAMES.get(self.country_code, {})
        fields = {
            "id": self.id,
            "name": self.names.get(language, self.canonical_name),
            "latitude": 37.57,
            "longitude": 126.98,
            "feature_code": self.feature_code,
            "country_code": self.country_code,
            "country": country_names.get(language, country_names.get("en")),
            "population": self.population,
            "timezone": "Asia/Seoul",
        }
        return {name: value for name, value in fields.items() if value}

    def is_match(self, query: str, language: str) -> bool:
        name, _, qualifier = (fold_text(part) for part in query.partition(","))
        country = self.serialize(language).get("country", "")
        if qualifier and qualifier not in (fold_text(country), fold_text(self.country_code)):
            return False
        indexed_names = map(fold_text, (self.canonical_name, self.names.get(language, "")))
        if len(name) < 3:
            return len(name) == 2 and name in indexed_names
        return any(indexed_name.startswith(name) for indexed_name in indexed_names)


def fold_text(text: str) -> str:
    letters = re.sub("[\u0300-\u036f]", "", unicodedata.normalize("NFD", text))
    return unicodedata.normalize("NFC", letters).lower().strip()


RECORDS = [
    Record(
        1,
        "Seoul",
        "KR",
        10_000_000,
        {"ko": "서울특별시", "ja": "ソウル", "zh": "首尔", "es": "Seúl"},
    ),
    Record(2, "Pusan-ni", "KR", 0, {"ko": "부산"}),
    Record(3, "Busan", "KR", 3_300_000, {"ko": "부산광역시"}),
    Record(4, "Tokyo", "JP", 9_700_000, {"ja": "東京都", "de": "Tokio", "pt": "Tóquio"}),
    Record(5, "Tokyo Heliport", "JP", 0, feature_code="AIRH"),
    Record(6, "Kyoto", "JP", 1_400_000, {"ja": "京都市"}),
    Record(7, "Beijing", "CN", 18_000_000, {"zh": "北京市"}),
    Record(8, "Shanghai", "CN", 22_000_000, {"zh": "上海"}),
    Record(9, "Cairo", "EG", 9_600_000, {"ar": "القاهرة"}),
    Record(10, "Alexandria", "EG", 5_200_000, {"ar": "الإسكندرية"}),
    Record(11, "Dubai", "AE", 3_400_000, {"ar": "دبي"}),
    Record(12, "Mecca", "SA", 1_500_000, {"ar": "مكة المكرمة"}),
    Record(13, "Köln", "DE", 1_000_000, {"en": "Cologne", "de": "Köln", "ko": "쾰른"}),
    Record(14, "Munich", "DE", 1_500_000, {"de": "München"}),
    Record(15, "Paris", "US", 25_000),
    Record(16, "Paris", "FR", 2_100_000),
    Record(17, "Hong Kong", "HK", 7_400_000),
    Record(18, "Bernburg", "DE", 300_000),
    Record(19, "Bern", "CH", 120_000),
    Record(20, "Lon", "NO", 0),
    Record(21, "London", "GB", 8_900_000),
    Record(22, "Pripyat", "UA", 0, feature_code="PPLQ"),
    Record(23, "New York", "US", 8_800_000),
    Record(24, "Moscow", "RU", 10_000_000, {"ru": "Москва"}),
    Record(25, "St. John's", "CA", 110_000),
    Record(26, "Xi’an", "CN", 9_000_000),
    Record(27, "Saint Paul", "US", 300_000),
    Record(28, "Jeju City", "KR", 490_000, {"ko": "제주시"}),
    Record(29, "Denpasar", "ID", 830_000),
    Record(30, "Frankfurt am Main", "DE", 650_000),
    Record(31, "Frankfurt (Oder)", "DE", 57_000),
    *(Record(100 + index, f"Xinhua {index}", "CN", 500, {"zh": "新华"}) for index in range(20)),
]
