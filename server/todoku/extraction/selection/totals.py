"""Tell a total from its parts by arithmetic."""

from collections.abc import Iterable, Sequence
from dataclasses import replace

from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.cells import Cell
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
        for path in (grid.walk_up(total.cell), grid.walk_left(total.cell)):
            if addends := _find_addends(total, path, by_cell):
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
    total: Candidate[int], path: Iterable[Cell], amounts_by_cell: dict[Cell, Candidate[int]]
) -> list[Candidate[int]]:
    """Return the first amounts on `path` if they add up to `total`."""
    addends = []
    for cell in path:
        if (amount := amounts_by_cell.get(cell)) and amount.value:
            addends.append(amount)
            if sum(addend.value for addend in addends) == total.value:
                return addends if len(addends) >= MIN_ADDEND_COUNT else []
    return []
