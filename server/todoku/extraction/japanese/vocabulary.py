"""Find the entries of a word list in text that has no spaces."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import Generic, TypeVar

from todoku.extraction.japanese.tokenizer import find_term_boundaries

# A shorter spelling can occur by chance inside other words: 村 (village) in the name 中村.
MIN_UNAMBIGUOUS_LENGTH = 4

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class VocabularyMatch:
    spelling: str
    start: int
    end: int


class Vocabulary(Generic[ValueT]):
    def __init__(self, values_by_spelling: Mapping[str, ValueT]) -> None:
        self._values_by_spelling = values_by_spelling
        self._spellings_by_initial: dict[str, list[str]] = {}
        for spelling in values_by_spelling:
            self._spellings_by_initial.setdefault(spelling[0], []).append(spelling)

    def find_matches(self, text: str) -> list[VocabularyMatch]:
        """Return every match in `text`, including those that overlap."""
        matches = [
            VocabularyMatch(spelling, start, start + len(spelling))
            for start, character in enumerate(text)
            for spelling in self._spellings_by_initial.get(character, ())
            if text.startswith(spelling, start)
        ]
        if not matches:
            return []
        starts, ends = find_term_boundaries(text)
        return [
            match
            for match in matches
            if len(match.spelling) >= MIN_UNAMBIGUOUS_LENGTH
            or (match.start in starts and match.end in ends)
        ]

    def split_text(self, text: str) -> list[tuple[str, ValueT | None]]:
        """Return all of `text` in segments, each with its value, or None between matches."""
        segments: list[tuple[str, ValueT | None]] = []
        position = 0
        for match in keep_longest_matches(self.find_matches(text)):
            segments.append((text[position : match.start], None))
            segments.append((match.spelling, self._values_by_spelling[match.spelling]))
            position = match.end
        segments.append((text[position:], None))
        return [(segment, value) for segment, value in segments if segment]


def keep_longest_matches(matches: Iterable[VocabularyMatch]) -> list[VocabularyMatch]:
    """Drop each match that overlaps a longer one, and return the rest in text order."""
    kept_matches: list[VocabularyMatch] = []
    for match in sorted(matches, key=lambda match: -len(match.spelling)):
        if all(match.end <= other.start or other.end <= match.start for other in kept_matches):
            kept_matches.append(match)
    return sorted(kept_matches, key=lambda match: match.start)
