"""Find the entries of a word list in text that has no spaces."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from typing import Generic, TypeVar

from todoku.extraction.japanese.tokenizer import find_word_boundaries

# A shorter spelling can occur by chance inside other words: 村 (village) in the name 中村.
MIN_UNAMBIGUOUS_LENGTH = 4

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class VocabularyMatch(Generic[ValueT]):
    spelling: str
    start: int
    end: int
    value: ValueT


class Vocabulary(Generic[ValueT]):
    def __init__(self, values_by_spelling: Mapping[str, ValueT]) -> None:
        self._values_by_spelling = values_by_spelling
        self._spellings_by_initial: dict[str, list[str]] = {}
        for spelling in sorted(values_by_spelling, key=len, reverse=True):
            self._spellings_by_initial.setdefault(spelling[0], []).append(spelling)

    def find_all_matches(self, text: str) -> Iterator[VocabularyMatch[ValueT]]:
        """Yield every match, overlapping or not, by position and then longest first."""
        boundaries = find_word_boundaries(text)
        for start, character in enumerate(text):
            for spelling in self._spellings_by_initial.get(character, ()):
                end = start + len(spelling)
                if text.startswith(spelling, start) and (
                    len(spelling) >= MIN_UNAMBIGUOUS_LENGTH or {start, end} <= boundaries
                ):
                    yield VocabularyMatch(spelling, start, end, self._values_by_spelling[spelling])

    def find_longest_matches(self, text: str) -> list[VocabularyMatch[ValueT]]:
        """Return the leftmost longest matches, which do not overlap."""
        matches: list[VocabularyMatch[ValueT]] = []
        for match in self.find_all_matches(text):
            if not matches or match.start >= matches[-1].end:
                matches.append(match)
        return matches

    def split_text(self, text: str) -> list[tuple[str, ValueT | None]]:
        """Return all of `text` in segments, each with its value, or None between matches."""
        segments: list[tuple[str, ValueT | None]] = []
        position = 0
        for match in self.find_longest_matches(text):
            segments += [(text[position : match.start], None), (match.spelling, match.value)]
            position = match.end
        segments.append((text[position:], None))
        return [(segment, value) for segment, value in segments if segment]
