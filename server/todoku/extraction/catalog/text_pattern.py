"""A documented regular expression that is matched against one sentence at a time."""

import re
from collections.abc import Iterable

from todoku.extraction.data_files import DataModel


class TextPattern(DataModel):
    gloss: str
    """What the matched wording means, in English."""
    example: str
    """Japanese text that matches. The tests check it."""
    pattern: re.Pattern[str]
    unless: re.Pattern[str] | None = None
    """Wording that cancels a match in the same sentence, such as a negation."""

    def matches_sentence(self, sentence: str) -> bool:
        if not self.pattern.search(sentence):
            return False
        return self.unless is None or not self.unless.search(sentence)

    def matches_any(self, sentences: Iterable[str]) -> bool:
        return any(self.matches_sentence(sentence) for sentence in sentences)
