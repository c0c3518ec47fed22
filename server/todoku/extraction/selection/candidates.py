"""A value that could fill a field, and its score under a rule set."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from typing import Generic, Self, TypeVar

from todoku.extraction.japanese.spelling import canonicalize_text, list_label_stems
from todoku.extraction.japanese.wording import Wording
from todoku.extraction.selection.cells import Cell
from todoku.extraction.selection.context import ValueContext, describe_value
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.labels import Label, Link
from todoku.extraction.selection.rules import Kind
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights

Value_co = TypeVar("Value_co", covariant=True)
Value = TypeVar("Value")


@dataclass(frozen=True)
class Candidate(Generic[Value_co]):
    value: Value_co
    cell: Cell
    context: ValueContext
    score: float = 0
    kinds: tuple[Kind, ...] = ()
    """The kinds that the value's wording allows, the most likely first. Empty allows all."""
    label: Label | None = None
    """The label that a rule recognized."""

    @property
    def label_stem(self) -> str:
        return next(iter(list_label_stems(self.label.text)), "") if self.label else ""

    @property
    def period_name(self) -> str | None:
        """The month or installment after which the value's row or column is named."""
        markers = load_vocabulary().markers
        # Unrecognized words directly before a value take it out of the table around it.
        inline_labels = [label for label in self.context.labels if label.link is Link.INLINE]
        labels = inline_labels if inline_labels and not self.label else self.context.labels
        matches = (
            wording.search(canonicalize_text(label.text))
            for label in labels
            for wording in (markers.installment_name, markers.billing_month)
        )
        return next((match["name"] for match in matches if match), None)

    def allows_kind(self, kind: Kind) -> bool:
        return not self.kinds or kind in self.kinds

    def shares_label(self, other: "Candidate[object]") -> bool:
        """Both values are under one table header, or beside one row label."""
        return (
            self.label is not None
            and other.label is not None
            and self.label.page_box == other.label.page_box
            and self.cell.line.page_index == other.cell.line.page_index
        )

    def has_label(self, wording: Wording) -> bool:
        return any(wording.occurs_in(label.text) for label in self.context.labels)

    def replace_value(self, value: Value) -> "Candidate[Value]":
        return Candidate(value, self.cell, self.context, self.score, self.kinds, self.label)

    def add_score(self, weight: float) -> Self:
        return replace(self, score=self.score + weight)

    def raise_score_to(self, min_score: float) -> Self:
        return replace(self, score=max(self.score, min_score))


def list_candidates(grid: Grid, match_type: type[Value]) -> list[Candidate[Value]]:
    """Return an unscored candidate for each cell that holds a `match_type`."""
    return [
        Candidate(cell.match, cell, describe_value(cell, grid))
        for cell in grid.cells
        if isinstance(cell.match, match_type)
    ]


def rank_candidates(candidates: Iterable[Candidate[Value]]) -> list[Candidate[Value]]:
    """Return the best candidate for each distinct value, best first. Copies add to its score."""
    copies_by_value: dict[Value, list[Candidate[Value]]] = {}
    for candidate in candidates:
        if candidate.score > 0:
            copies_by_value.setdefault(candidate.value, []).append(candidate)
    merged = map(_merge_copies, copies_by_value.values())
    return sorted(merged, key=lambda candidate: candidate.score, reverse=True)


def _merge_copies(copies: Sequence[Candidate[Value]]) -> Candidate[Value]:
    weights = load_weights().scoring
    best = max(copies, key=lambda candidate: candidate.score)
    if best.score < weights.min_repeated_score:
        return best
    # Equal values under one table header are separate rows, not copies.
    label_count = len({copy.label.page_box for copy in copies if copy.label})
    repetition_count = min(max(label_count - 1, 0), weights.max_repetition_count)
    return best.add_score(weights.repetition_bonus * repetition_count)
