"""Detect a letter that is written in English."""

import re

from todoku.extraction.catalog.letter_text import LetterText

JAPANESE_CHARACTER = re.compile(r"[一-鿿ぁ-んァ-ヶ]")
LATIN_LETTER = re.compile(r"[A-Za-z]")
# A translation has about three letters for each Japanese character, so a bilingual letter, whose
# English may be incomplete, stays below this ratio.
MIN_LATIN_TO_JAPANESE_RATIO = 6


def is_written_in_english(letter: LetterText) -> bool:
    """Judge by script alone, so another language in Latin letters also counts."""
    latin_count = len(LATIN_LETTER.findall(letter.text))
    japanese_count = len(JAPANESE_CHARACTER.findall(letter.text))
    return latin_count > MIN_LATIN_TO_JAPANESE_RATIO * japanese_count
