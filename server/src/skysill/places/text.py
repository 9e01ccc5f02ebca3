"""Normalisation of place names as people type them."""

import re
import unicodedata
from dataclasses import dataclass

# Applied before NFKC, which would split the acute accent into a space and a combining mark.
KEYBOARD_VARIANTS = str.maketrans(
    {
        **dict.fromkeys("‘’`´ʼ′＇", "'"),
        **dict.fromkeys("‐‑–—−", "-"),
        **dict.fromkeys("،、､", ","),
        "İ": "I",
        # Persian and Urdu keyboards have their own code points for yeh and kaf.
        "ی": "ي",
        "ک": "ك",
    }
)
# Control and format characters, surrogates, emoji, their skin tones and keycaps.
IGNORED_CATEGORIES = frozenset({"Cc", "Cf", "Cs", "So", "Sk", "Me"})
IGNORED_CHARACTERS = re.compile(
    "[\u064b-\u0652\u0670\u0640"  # Arabic vowel marks, and the tatweel, which stretches a word
    "\u115f\u1160"  # Hangul fillers
    "\ufe00-\ufe0f\U000e0100-\U000e01ef]"  # Variation selectors
)
SURROUNDING_PUNCTUATION = ' .。!¡?¿؟:;*"“”„«»「」『』-'
PERIOD_BEFORE_WORD = re.compile(r"(?<=\w\w)\.(?=\w)")
ARABIC_ARTICLE = "ال"
LATIN_DIACRITICS = re.compile("[\u0300-\u036f]")
EQUIVALENT_CHARACTERS = str.maketrans("أإآةىøłđı-", "اااهيoldi ")
# Common names of countries that are neither the provider's name nor an ISO 3166-1 alpha-2 code.
COUNTRY_CODES_BY_ALIAS = {
    "uk": "gb",
    "usa": "us",
    "uae": "ae",
    "korea": "kr",
    "한국": "kr",
    "eeuu": "us",
    "eua": "us",
}


@dataclass(frozen=True, slots=True)
class SearchText:
    """A place name, and the country or region that restricts it, if any."""

    name: str
    qualifier: str = ""


def parse_search_text(text: str) -> SearchText:
    """Remove what varies between keyboards and pasted text, and split at the first comma."""
    name, *qualifiers = (trim_text(part) for part in normalize_characters(text).split(","))
    # The provider accepts one qualifier. In "Paris, Texas, USA" the first is the most specific.
    qualifier = next(filter(None, qualifiers), "")
    return SearchText(name, COUNTRY_CODES_BY_ALIAS.get(qualifier, qualifier))


def normalize_characters(text: str) -> str:
    """Unify case, width, composition and punctuation, and drop invisible characters and emoji."""
    visible_text = "".join(
        character
        for character in text.translate(KEYBOARD_VARIANTS)
        if character.isspace() or unicodedata.category(character) not in IGNORED_CATEGORIES
    )
    composed_text = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKC", visible_text))
    return PERIOD_BEFORE_WORD.sub(". ", composed_text).lower()


def trim_text(text: str) -> str:
    return " ".join(text.split()).strip(SURROUNDING_PUNCTUATION)


def fold_name(name: str) -> str:
    """Reduce a name to a form in which spelling variants are equal. For comparison only."""
    letters = LATIN_DIACRITICS.sub("", unicodedata.normalize("NFKD", name.casefold()))
    composed_letters = unicodedata.normalize("NFC", letters)
    return composed_letters.translate(EQUIVALENT_CHARACTERS).removeprefix(ARABIC_ARTICLE)
