"""Chooses the provider queries for a name.

The provider searches one language per query, indexes one name per place and language, and
matches fewer than three characters only against a whole name.
"""

import re
import unicodedata
from dataclasses import dataclass

from skysill.places.text import ARABIC_ARTICLE

ENGLISH = "en"
MIN_PREFIX_LENGTH = 3
MIN_STEM_LENGTH = 2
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
# Longest first, so that 서울특별시 loses 특별시 and not only 시.
ADMINISTRATIVE_SUFFIXES = {
    "ko": ("특별자치시", "특별시", "광역시", "시", "군"),
    "ja": ("市", "都", "区", "町"),
    "zh": ("市", "县"),
}
ARABIC_ALEFS = "اأإ"
ARABIC_FINAL_LETTER = re.compile(r"[هىي]\b")
ARABIC_FINAL_LETTER_SWAPS = str.maketrans("هىي", "ةيى")


@dataclass(frozen=True, slots=True)
class ProviderQuery:
    name: str
    language_tag: str


def build_primary_queries(name: str, ui_language_tag: str) -> list[ProviderQuery]:
    """List the queries that every search makes: at most 12."""
    script = detect_script(name)
    script_tags = LANGUAGE_TAGS_BY_SCRIPT.get(script, ())
    queries = [ProviderQuery(name, tag) for tag in (ui_language_tag, ENGLISH, *script_tags)]
    if script == "LATIN":
        # GeoNames has both apostrophes: St. John's and Xi’an.
        queries += [
            ProviderQuery(name.replace("'", "’"), tag) for tag in (ui_language_tag, ENGLISH)
        ]
    for tag in script_tags:
        queries += [ProviderQuery(variant, tag) for variant in build_suffix_variants(name, tag)]
    return list(dict.fromkeys(queries))


def build_fallback_queries(name: str, ui_language_tag: str) -> list[ProviderQuery]:
    """List the further queries for when the primary ones find no large city: at most 11."""
    match detect_script(name):
        case "ARABIC":
            variants = build_arabic_variants(name)
            return [ProviderQuery(variant, "ar") for variant in variants if variant != name]
        case "LATIN":
            tags = [tag for tag in LATIN_LANGUAGE_TAGS if tag != ui_language_tag]
            return [ProviderQuery(name, tag) for tag in tags]
        case _:
            return []


def detect_script(name: str) -> str:
    """Return the script of the first letter, such as HANGUL, or "" if there is no letter."""
    first_letter = next(filter(str.isalpha, name), None)
    return unicodedata.name(first_letter, "").partition(" ")[0] if first_letter else ""


def build_suffix_variants(name: str, language_tag: str) -> list[str]:
    """Spell a CJK name as the provider may index it: 서울 and 서울시 both give 서울특별시."""
    suffixes = ADMINISTRATIVE_SUFFIXES.get(language_tag, ())
    stems = (name.removesuffix(suffix) for suffix in suffixes if name.endswith(suffix))
    stem = next((stem for stem in stems if len(stem) >= MIN_STEM_LENGTH), name)
    if len(stem) >= MIN_PREFIX_LENGTH:
        return [stem]
    return [stem, *(stem + suffix for suffix in suffixes)]


def build_arabic_variants(name: str) -> list[str]:
    """Combine the article, the hamza on an initial alef, and the letters confused at word ends."""
    stem = name.removeprefix(ARABIC_ARTICLE) or name
    initials = ARABIC_ALEFS if stem[0] in ARABIC_ALEFS else stem[0]
    swapped_stem = ARABIC_FINAL_LETTER.sub(
        lambda match: match[0].translate(ARABIC_FINAL_LETTER_SWAPS), stem
    )
    variants = (
        article + initial + spelling[1:]
        for article in (ARABIC_ARTICLE, "")
        for initial in initials
        for spelling in (stem, swapped_stem)
    )
    return list(dict.fromkeys(variants))
