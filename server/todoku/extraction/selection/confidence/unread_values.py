"""Detect a value that the letter announces but that was not read, or not tied to its label."""

from collections.abc import Sequence
from dataclasses import dataclass

from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.cells import Cell
from todoku.extraction.selection.context import ValueContext
from todoku.extraction.selection.dates.letter_dates import LetterDates
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.labels import Label, Link
from todoku.extraction.selection.rules import RuleSet
from todoku.extraction.selection.scoring import score_candidate
from todoku.extraction.selection.vocabulary import load_vocabulary

# Longer text that ends like a label is the title of a table.
MAX_LABEL_LENGTH = 12


@dataclass(frozen=True)
class UnreadValues:
    deadline_score: float
    """The score that a date would have had beside the best label that has none."""
    amount_score: float
    has_timed_request: bool
    """A sentence asks for a reply or a visit by some time."""


def find_unread_values(
    grid: Grid, letter_text: str, dates: LetterDates, amounts: Sequence[Candidate[int]]
) -> UnreadValues:
    vocabulary = load_vocabulary()
    time_limits: list[Candidate[object]] = [*dates.dates, *dates.arrival_periods]
    sentences = letter_text.replace("。", "\n").splitlines()
    return UnreadValues(
        deadline_score=_score_unused_labels(grid, time_limits, vocabulary.deadline),
        amount_score=_score_unused_labels(grid, amounts, vocabulary.amount),
        has_timed_request=any(map(vocabulary.markers.timed_request.occurs_in, sentences)),
    )


def _score_unused_labels(
    grid: Grid, values: Sequence[Candidate[object]], rule_set: RuleSet
) -> float:
    # A slip repeats its labels, and one copy with a value is enough.
    used_texts = "\n".join(label.text for value in values for label in value.context.labels)
    scores = (
        _score_as_label(cell, rule_set)
        for cell in grid.cells
        if cell.has_words
        and not cell.is_in_prose
        and len(cell.text) <= MAX_LABEL_LENGTH
        and cell.text not in used_texts
    )
    return max(scores, default=0)


def _score_as_label(cell: Cell, rule_set: RuleSet) -> float:
    context = ValueContext(labels=(Label(cell.text, cell.page_box, Link.ROW),))
    return score_candidate(Candidate(None, cell, context), rule_set).score
