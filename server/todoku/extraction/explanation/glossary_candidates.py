"""Find the glossary terms that a letter prints, each in the sense that fits the letter."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from functools import cache

from todoku.extraction.catalog.glossary import Condition, GlossaryEntry, load_glossary
from todoku.extraction.japanese.vocabulary import Vocabulary, VocabularyMatch, keep_longest_matches
from todoku.extraction.ocr.text_line import Box, TextLine
from todoku.extraction.result import AmountKind, Category

# A letter that prints this many of a topic's unconditional terms is about that topic.
MIN_TOPIC_TERM_COUNT = 3
# A character with a lower OCR score may be a look-alike: 普通微収 for 普通徴収.
MIN_TRUSTED_CHARACTER_SCORE = 0.9


@dataclass(frozen=True)
class Occurrence:
    line: TextLine
    box: Box


@dataclass(frozen=True)
class TermCandidate:
    entry: GlossaryEntry
    is_on_topic: bool
    occurrences: list[Occurrence] = field(default_factory=list)


@dataclass(frozen=True)
class _SenseChooser:
    term_counts_by_topic: Mapping[str, int]
    amount_kind: AmountKind
    is_suspected_scam: bool

    def choose_entry(self, entries: Sequence[GlossaryEntry]) -> GlossaryEntry | None:
        """Return the most specific of `entries` whose conditions hold."""
        return max(filter(self._meets_conditions, entries), key=self._rank_entry, default=None)

    def _meets_conditions(self, entry: GlossaryEntry) -> bool:
        if self.is_suspected_scam:
            return entry.conditions <= {Condition.SCAM}
        amount_kinds = entry.conditions.intersection(AmountKind)
        is_on_topic = entry.topic in self.term_counts_by_topic
        return (
            Condition.SCAM not in entry.conditions
            and (Condition.TOPIC not in entry.conditions or is_on_topic)
            and (not amount_kinds or self.amount_kind in amount_kinds)
        )

    def _rank_entry(self, entry: GlossaryEntry) -> tuple[int, int]:
        return len(entry.conditions), self.term_counts_by_topic.get(entry.topic, -1)


def find_candidates(
    lines: Sequence[TextLine], category: Category, amount_kind: AmountKind, is_suspected_scam: bool
) -> list[TermCandidate]:
    """Return the printed terms that have a context sentence that is true for this letter."""
    matches_by_line = [_find_matches(line) for line in lines]
    longest_spellings = {
        match.spelling for matches in matches_by_line for match in keep_longest_matches(matches)
    }
    topics = _find_topics(longest_spellings, category)
    chooser = _SenseChooser(topics, amount_kind, is_suspected_scam)
    spellings = dict.fromkeys(match.spelling for matches in matches_by_line for match in matches)
    candidates = {
        spelling: TermCandidate(entry, is_on_topic=entry.topic in topics)
        for spelling in spellings
        if (entry := chooser.choose_entry(load_glossary()[spelling]))
    }
    for line, matches in zip(lines, matches_by_line, strict=True):
        usable_matches = [match for match in matches if match.spelling in candidates]
        for match in keep_longest_matches(usable_matches):
            box = line.get_span_box(match.start, match.end)
            candidates[match.spelling].occurrences.append(Occurrence(line, box))
    return [candidate for candidate in candidates.values() if candidate.occurrences]


def _find_matches(line: TextLine) -> list[VocabularyMatch]:
    doubtful_indexes = {
        index
        for index, score in enumerate(line.character_scores)
        if score < MIN_TRUSTED_CHARACTER_SCORE
    }
    return _load_vocabulary().find_matches(line.text, doubtful_indexes)


@cache
def _load_vocabulary() -> Vocabulary[list[GlossaryEntry]]:
    return Vocabulary(load_glossary())


def _find_topics(spellings: set[str], category: Category) -> dict[str, int]:
    """Return the topics of a letter, each with the number of its terms among `spellings`."""
    entries = [entry for spelling in spellings for entry in load_glossary()[spelling]]
    term_counts = Counter(entry.topic for entry in entries if not entry.conditions)
    return {
        entry.topic: term_counts[entry.topic]
        for entry in entries
        if category in entry.categories or term_counts[entry.topic] >= MIN_TOPIC_TERM_COUNT
    }
