"""Normalisation of place names as people type them."""

import re
import unicodedata
from dataclasses import dataclass

APOSTROPHES = re.compile("[‘’`ʼ]")
COMMAS = re.compile("[,،、]")
# Arabic vowel marks and the tatweel, which stretches a word.
ARABIC_DECORATION = re.compile("[\u064b-\u0652\u0670\u0640]")
ARABIC_ARTICLE = "ال"
LATIN_DIACRITICS = re.compile("[\u0300-\u036f]")
EQUIVALENT_CHARACTERS = str.maketrans("أإآةىøłđı-", "اااهيoldi ")
INVISIBLE_CATEGORIES = frozenset({"Cc", "Cf", "Cs"})


@dataclass(frozen=True, slots=True)
class SearchText:
    """A place name, and the country or region that was typed after a comma, if any."""

    name: str
    qualifier: str


def parse_search_text(text: str) -> SearchText:
    """Remove what varies between keyboards: spacing, case, width, composition, direction marks."""
    visible_text = "".join(
        character
        for character in text
        if character.isspace() or unicodedata.category(character) not in INVISIBLE_CATEGORIES
    )
    composed_text = unicodedata.normalize("NFKC", visible_text)
    clean_text = ARABIC_DECORATION.sub("", composed_text).replace("İ", "I").lower()
    parts = COMMAS.split(APOSTROPHES.sub("'", clean_text))
    name, *qualifiers = (" ".join(part.split()) for part in parts)
    # The provider accepts one qualifier. In "Paris, Texas, USA" the first is the most specific.
    return SearchText(name, next(filter(None, qualifiers), ""))


def fold_name(name: str) -> str:
    """Reduce a name to a form in which spelling variants are equal. For comparison only."""
    letters = LATIN_DIACRITICS.sub("", unicodedata.normalize("NFKD", name.casefold()))
    composed_letters = unicodedata.normalize("NFC", letters)
    return composed_letters.translate(EQUIVALENT_CHARACTERS).removeprefix(ARABIC_ARTICLE)
