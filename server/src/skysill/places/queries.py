"""Chooses the provider queries for a name.

The provider searches one language per query, indexes one name per place and language, and
matches fewer than three characters only against a whole name.
"""

import unicodedata
from dataclasses import dataclass

from skysill.places.spellings import (
    build_arabic_variants,
    build_possessive_variants,
    build_region_variants,
    build_saint_variants,
    build_suffix_variants,
    convert_to_katakana,
    remove_indonesian_prefix,
    restore_umlauts,
)
from skysill.provider.geocoding import MIN_PREFIX_LENGTH

ENGLISH = "en"
# Keyed by the first word of a letter's Unicode name.
LANGUAGE_TAGS_BY_SCRIPT = {
    "HANGUL": ("ko",),
    "HIRAGANA": ("ja",),
    "KATAKANA": ("ja",),
    "CJK": ("ja", "zh"),
    "ARABIC": ("ar",),
    "CYRILLIC": ("ru", "uk"),
    "GREEK": ("el",),
    "HEBREW": ("he",),
    "THAI": ("th",),
    "DEVANAGARI": ("hi",),
}
LATIN_LANGUAGE_TAGS = ("es", "pt", "de", "fr", "id", "it")


@dataclass(frozen=True, slots=True)
class ProviderQuery:
    name: str
    language_tag: str


def build_primary_queries(name: str, ui_language_tag: str) -> list[ProviderQuery]:
    """List the queries that every search makes. The list may contain duplicates."""
    script_tags = LANGUAGE_TAGS_BY_SCRIPT.get(detect_script(name), ())
    queries = [ProviderQuery(name, tag) for tag in (ui_language_tag, ENGLISH, *script_tags)]
    # GeoNames has both apostrophes: St. John's and Xi’an.
    queries += [ProviderQuery(name.replace("'", "’"), tag) for tag in (ui_language_tag, ENGLISH)]
    queries += build_queries(build_saint_variants(name), ENGLISH)
    # Japanese and Chinese share a script. In either UI, the other's suffixes are a fallback.
    for tag in (ui_language_tag,) if ui_language_tag in script_tags else script_tags:
        queries += build_queries(build_suffix_variants(name, tag), tag)
    return queries


def build_fallback_queries(name: str) -> list[ProviderQuery]:
    """List the queries for when the primary ones find no large city. It may repeat those."""
    match script := detect_script(name):
        case "ARABIC":
            return build_queries(build_arabic_variants(name), "ar")
        case "HIRAGANA":
            return [ProviderQuery(convert_to_katakana(name), "ja")]
        case "HANGUL" | "CJK":
            return [
                ProviderQuery(variant, tag)
                for tag in LANGUAGE_TAGS_BY_SCRIPT[script]
                for variant in build_suffix_variants(name, tag) + build_region_variants(name, tag)
            ]
        case "LATIN" if len(name) >= MIN_PREFIX_LENGTH:
            return [
                *(ProviderQuery(name, tag) for tag in LATIN_LANGUAGE_TAGS),
                ProviderQuery(restore_umlauts(name), "de"),
                ProviderQuery(remove_indonesian_prefix(name), "id"),
                *build_queries(build_possessive_variants(name), ENGLISH),
            ]
        case _:
            return []


def build_queries(names: list[str], language_tag: str) -> list[ProviderQuery]:
    return [ProviderQuery(name, language_tag) for name in names]


def detect_script(name: str) -> str:
    """Return the script of the first letter, such as HANGUL, or "" if there is no letter."""
    first_letter = next(filter(str.isalpha, name), None)
    return unicodedata.name(first_letter, "").partition(" ")[0] if first_letter else ""
