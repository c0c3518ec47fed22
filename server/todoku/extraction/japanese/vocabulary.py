"""Find the entries of a word list in text that has no spaces."""

from collections.abc import Collection, Iterable, Mapping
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
    is_exact: bool


class Vocabulary(Generic[ValueT]):
    def __init__(self, values_by_spelling: Mapping[str, ValueT]) -> None:
        self._values_by_spelling = values_by_spelling
        self._spellings_by_initial: dict[str, list[str]] = {}
        for spelling in values_by_spelling:
            self._spellings_by_initial.setdefault(spelling[0], []).append(spelling)

    def find_matches(
        self, text: str, doubtful_indexes: Collection[int] = ()
    ) -> list[VocabularyMatch]:
        """Return every match in `text`, including those that overlap.

        A long spelling may differ from `text` in one inner character among `doubtful_indexes`.
        """
        matches = [
            VocabularyMatch(spelling, start, start + len(spelling), is_exact)
            for start, character in enumerate(text)
            for spelling in self._spellings_by_initial.get(character, ())
            if (is_exact := text.startswith(spelling, start))
            or _is_misread(spelling, text, start, doubtful_indexes)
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


def _is_misread(spelling: str, text: str, start: int, doubtful_indexes: Collection[int]) -> bool:
    last_index = start + len(spelling) - 1
    if len(spelling) < MIN_UNAMBIGUOUS_LENGTH or not text.startswith(spelling[-1], last_index):
        return False
    differing_indexes = [
        index for index, character in enumerate(spelling, start) if text[index] != character
    ]
    return len(differing_indexes) == 1 and differing_indexes[0] in doubtful_indexes


def keep_longest_matches(matches: Iterable[VocabularyMatch]) -> list[VocabularyMatch]:
    """Drop each match that overlaps a longer one, and return the rest in text order."""
    kept_matches: list[VocabularyMatch] = []
    for match in sorted(matches, key=lambda match: (-len(match.spelling), not match.is_exact)):
        if all(match.end <= other.start or other.end <= match.start for other in kept_matches):
            kept_matches.append(match)
    return sorted(kept_matches, key=lambda match: match.start)
