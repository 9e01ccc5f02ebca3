"""Other spellings under which the provider may index a typed name."""

import re

from skysill.places.text import ARABIC_ARTICLE, SearchText, parse_search_text
from skysill.provider.geocoding import MIN_PREFIX_LENGTH

MIN_STEM_LENGTH = 2
# Longest first, so that 서울특별시 loses 특별시 and not only 시.
ADMINISTRATIVE_SUFFIXES = {
    "ko": ("특별자치시", "특별시", "광역시", "시", "군"),
    "ja": ("市", "都", "区", "町"),
    "zh": ("市", "县"),
}
# The provider does not search regions, so 제주도 and 大阪府 stand for the city of the same name.
REGION_SUFFIXES = {"ko": ("도",), "ja": ("府", "県")}
INDONESIAN_ADMINISTRATIVE_PREFIX = re.compile(r"^(?:kota|kabupaten|kab\.?|dki) ")
SAINT_NAME = re.compile(r"(?:st\.?|saint|sankt)[ -]+(.+)")
SAINT_PREFIXES = ("st. ", "st ", "saint ")
FINAL_S = re.compile(r"(?<=\w)s$")
UMLAUTS_BY_DIGRAPH = {"ae": "ä", "oe": "ö", "ue": "ü"}
KATAKANA_BY_HIRAGANA = dict(
    zip(range(ord("ぁ"), ord("ゖ") + 1), range(ord("ァ"), ord("ヶ") + 1), strict=True)
)
ARABIC_ALEFS = "اأإ"
ARABIC_FINAL_LETTER = re.compile(r"[هىي]\b")
ARABIC_FINAL_LETTER_SWAPS = str.maketrans("هىي", "ةيى")
# These also occur inside names, such as Frankfurt (Oder) and Biel/Bienne.
QUALIFIER_SEPARATOR = re.compile(r"[(/]| - ")
HANGUL_OR_HAN = re.compile("[\uac00-\ud7a3\u4e00-\u9fff]")
WORD_SEPARATOR = re.compile("[ ・]")


def build_suffix_variants(name: str, language_tag: str) -> list[str]:
    """Spell a CJK name with and without suffixes: 서울 and 서울시 both give 서울특별시."""
    suffixes = ADMINISTRATIVE_SUFFIXES.get(language_tag, ())
    stems = (name.removesuffix(suffix) for suffix in suffixes if name.endswith(suffix))
    stem = next((stem.rstrip() for stem in stems if len(stem) >= MIN_STEM_LENGTH), name)
    if len(stem) >= MIN_PREFIX_LENGTH:
        return [stem]
    return [stem, *(stem + suffix for suffix in suffixes)]


def build_region_variants(name: str, language_tag: str) -> list[str]:
    """Spell the city that is named like the region `name`."""
    if len(name) > MIN_STEM_LENGTH and name.endswith(REGION_SUFFIXES.get(language_tag, ())):
        return build_suffix_variants(name[:-1], language_tag)
    return []


def build_saint_variants(name: str) -> list[str]:
    """GeoNames has all three prefixes: St. Louis, St Albans and Saint Paul."""
    match = SAINT_NAME.fullmatch(name)
    return [prefix + match[1] for prefix in SAINT_PREFIXES] if match else []


def build_possessive_variants(name: str) -> list[str]:
    """Restore the apostrophe of a saint's name: St Johns gives St. John's."""
    return [FINAL_S.sub("'s", variant) for variant in build_saint_variants(name)]


def restore_umlauts(name: str) -> str:
    for digraph, umlaut in UMLAUTS_BY_DIGRAPH.items():
        name = name.replace(digraph, umlaut)
    return name


def remove_indonesian_prefix(name: str) -> str:
    return INDONESIAN_ADMINISTRATIVE_PREFIX.sub("", name)


def convert_to_katakana(name: str) -> str:
    return name.translate(KATAKANA_BY_HIRAGANA)


def build_arabic_variants(name: str) -> list[str]:
    """Combine the article, the hamza on an initial alef, and the letters confused at word ends."""
    stem = name.removeprefix(ARABIC_ARTICLE) or name
    initials = ARABIC_ALEFS if stem[0] in ARABIC_ALEFS else stem[0]
    swapped_stem = ARABIC_FINAL_LETTER.sub(
        lambda match: match[0].translate(ARABIC_FINAL_LETTER_SWAPS), stem
    )
    return [
        article + initial + spelling[1:]
        for article in (ARABIC_ARTICLE, "")
        for initial in initials
        for spelling in (stem, swapped_stem)
    ]


def build_alternative_texts(text: SearchText) -> list[SearchText]:
    """List other ways to split `text` into a name and a qualifier, the likeliest first."""
    if text.qualifier:
        # The provider finds nothing for a qualifier that is unknown or still being typed.
        return [SearchText(text.name)]
    if QUALIFIER_SEPARATOR.search(text.name):
        split_text = parse_search_text(QUALIFIER_SEPARATOR.sub(",", text.name).rstrip(")"))
        return [split_text, SearchText(split_text.name)]
    *words, last_word = WORD_SEPARATOR.split(text.name)
    if not words:
        return []
    other_words = " ".join(words)
    splits = [f"{other_words},{last_word}"]
    if HANGUL_OR_HAN.match(text.name):
        # Korean, Japanese and Chinese addresses start with the region: 경기도 수원.
        splits.insert(0, f"{last_word},{other_words}")
    split_texts = [
        split_text
        for split_text in map(parse_search_text, splits)
        if len(split_text.name) >= MIN_STEM_LENGTH
    ]
    return [*split_texts, SearchText("".join([*words, last_word]))]
