"""Tell a total from its parts by arithmetic."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import accumulate

from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.letter_amounts import list_siblings
from todoku.extraction.selection.weights import load_weights

MIN_ADDEND_COUNT = 2


def prefer_totals(amounts: Sequence[Candidate[int]], grid: Grid) -> list[Candidate[int]]:
    """Lower the score of list items, and raise each total above the amounts it sums."""
    weights = load_weights().amount
    by_cell = {amount.cell: _discount_list_item(amount, amounts) for amount in amounts}
    for total in amounts:
        is_unlabeled = total.label is None and total.score >= 0
        if total.score < weights.min_total_score and not is_unlabeled:
            continue
        for walk in (grid.walk_up, grid.walk_left, grid.walk_down):
            neighbors = [by_cell[cell] for cell in walk(total.cell) if cell in by_cell]
            if addends := _find_addends(total, [amount for amount in neighbors if amount.value]):
                addend_score = max(addend.score for addend in addends) + weights.total_over_addend
                score = max(total.score, by_cell[total.cell].score, addend_score)
                by_cell[total.cell] = replace(total, score=score)
    return list(by_cell.values())


def _discount_list_item(
    amount: Candidate[int], amounts: Sequence[Candidate[int]]
) -> Candidate[int]:
    weights = load_weights().amount
    value_count = len({sibling.value for sibling in list_siblings(amount, amounts)})
    is_list_item = value_count >= weights.min_list_length
    return amount.add_score(weights.list_item) if is_list_item else amount


def _find_addends(
    total: Candidate[int], neighbors: Sequence[Candidate[int]]
) -> list[Candidate[int]]:
    """Return the nearest amounts if they add up to `total`, with the addends of a subtotal."""
    for count, running_sum in enumerate(accumulate(amount.value for amount in neighbors), start=1):
        if running_sum == total.value and count >= MIN_ADDEND_COUNT:
            return [*neighbors[:count], *_find_addends(neighbors[count - 1], neighbors[count:])]
    return []
