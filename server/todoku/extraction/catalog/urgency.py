"""Find printed wording that makes a letter urgent, whatever its type."""

from functools import cache

from todoku.extraction.catalog.letter_text import LetterText
from todoku.extraction.catalog.paths import CATALOG_DATA_DIRECTORY
from todoku.extraction.catalog.text_pattern import TextPattern
from todoku.extraction.data_files import load_data_file


class UrgencyPattern(TextPattern):
    """The reader sees `gloss` as the reason."""

    is_heading_only: bool = False
    """Ordinary bills print the same words in their small print."""


@cache
def load_urgency_patterns() -> list[UrgencyPattern]:
    return load_data_file(CATALOG_DATA_DIRECTORY / "urgency.yaml", list[UrgencyPattern])


def find_urgency_reason(letter: LetterText) -> str | None:
    heading_texts = [heading.text for heading in letter.headings]
    for pattern in load_urgency_patterns():
        if pattern.matches_any(heading_texts if pattern.is_heading_only else letter.sentences):
            return pattern.gloss
    return None
