"""Find the glossary terms that a letter prints, each in the sense that fits the letter."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from todoku.extraction.catalog.glossary import Condition, GlossaryEntry, load_glossary
from todoku.extraction.japanese.vocabulary import Vocabulary
from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.result import AmountKind, Category

# A letter that prints this many terms found only in one topic's file is about that topic.
MIN_TOPIC_TERM_COUNT = 3


@dataclass(frozen=True)
class Occurrence:
    line: TextLine
    start: int
    end: int


@dataclass(frozen=True)
class TermCandidate:
    entry: GlossaryEntry
    occurrences: Sequence[Occurrence]
    is_on_topic: bool


def find_candidates(
    lines: Sequence[TextLine], category: Category, amount_kind: AmountKind, is_suspected_scam: bool
) -> list[TermCandidate]:
    """Return the printed terms that have a context sentence that is true for this letter."""
    glossary = load_glossary()
    occurrences_by_spelling = _find_occurrences(lines)
    topics = _find_topics([glossary[spelling] for spelling in occurrences_by_spelling], category)
    candidates = []
    for spelling, occurrences in occurrences_by_spelling.items():
        entries = [
            entry
            for entry in glossary[spelling]
            if _meets_conditions(entry, topics, amount_kind, is_suspected_scam)
        ]
        if entries:
            entry = max(entries, key=lambda entry: _rank_sense(entry, topics))
            candidates.append(TermCandidate(entry, occurrences, entry.topic in topics))
    return candidates


@cache
def load_glossary_vocabulary() -> Vocabulary[list[GlossaryEntry]]:
    return Vocabulary(load_glossary())


def _find_occurrences(lines: Sequence[TextLine]) -> dict[str, list[Occurrence]]:
    occurrences: dict[str, list[Occurrence]] = {}
    for line in lines:
        for match in load_glossary_vocabulary().find_longest_matches(line.text):
            occurrence = Occurrence(line, match.start, match.end)
            occurrences.setdefault(match.spelling, []).append(occurrence)
    return occurrences


def _find_topics(printed_terms: list[list[GlossaryEntry]], category: Category) -> dict[str, int]:
    """Return the topics of a letter, each with the number of its terms that are printed."""
    term_counts: Counter[str] = Counter()
    for entries in printed_terms:
        term_counts.update({entry.topic for entry in entries if not entry.conditions})
    return {
        entry.topic: term_counts[entry.topic]
        for entries in printed_terms
        for entry in entries
        if category in entry.categories or term_counts[entry.topic] >= MIN_TOPIC_TERM_COUNT
    }


def _meets_conditions(
    entry: GlossaryEntry, topics: dict[str, int], amount_kind: AmountKind, is_suspected_scam: bool
) -> bool:
    amount_kinds = entry.conditions.intersection(AmountKind)
    return (
        (Condition.SCAM in entry.conditions) == is_suspected_scam
        and (Condition.TOPIC not in entry.conditions or entry.topic in topics)
        and (not amount_kinds or amount_kind in amount_kinds)
    )


def _rank_sense(entry: GlossaryEntry, topics: dict[str, int]) -> tuple[int, int]:
    return len(entry.conditions), topics.get(entry.topic, -1)
