"""Tell a total from its parts by arithmetic."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from itertools import accumulate

from todoku.extraction.result import AmountKind
from todoku.extraction.selection.amounts.letter_amounts import list_siblings
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.cells import Cell
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights

MIN_ADDEND_COUNT = 2


def prefer_totals(amounts: Sequence[Candidate[int]], grid: Grid) -> list[Candidate[int]]:
    """Lower the score of list items, and raise the result of a calculation above its operands."""
    by_cell = {amount.cell: _discount_list_item(amount, amounts) for amount in amounts}
    surcharge_label = load_vocabulary().markers.surcharge_label
    surcharges = {amount.value for amount in amounts if amount.has_label(surcharge_label)}

    def list_amounts(path: Iterable[Cell]) -> list[Candidate[int]]:
        return [by_cell[cell] for cell in path if cell in by_cell and by_cell[cell].value]

    for total in filter(_may_be_total, amounts):
        for path in (grid.walk_up(total.cell), grid.walk_left(total.cell)):
            addends = _find_addends(total, list_amounts(path))
            if addends and (total.label or _are_line_items(addends)):
                by_cell[total.cell] = _raise_above(total, addends)
        for path in (grid.walk_down(total.cell), grid.walk_right(total.cell)):
            parts = _find_addends(total, list_amounts(path))
            if parts and _is_subtraction(parts):
                by_cell[parts[-1].cell] = _raise_above(parts[-1], [by_cell[total.cell]])
            elif parts and _are_line_items(parts):
                by_cell[total.cell] = _raise_above(by_cell[total.cell], parts)
        if principals := _find_principals(total, amounts, surcharges):
            by_cell[total.cell] = _raise_above(by_cell[total.cell], principals).raise_score_to(
                load_weights().amount.total_with_surcharge
            )
    return [amount for amount in by_cell.values() if not _is_decrease(amount, amounts)]


def _is_decrease(amount: Candidate[int], amounts: Sequence[Candidate[int]]) -> bool:
    """`amount` is the new total less the old one. The bill shrinks, but nothing is paid back."""
    superseded_label = load_vocabulary().markers.superseded_label
    values = {other.value for other in amounts}
    return amount.value < 0 and any(
        old.value + amount.value in values and old.has_label(superseded_label) for old in amounts
    )


def _may_be_total(amount: Candidate[int]) -> bool:
    is_unlabeled = amount.label is None and amount.score >= 0 and not amount.cell.is_in_prose
    return is_unlabeled or amount.score >= load_weights().amount.min_total_score


def _are_line_items(parts: Sequence[Candidate[int]]) -> bool:
    """No part is itself labeled as the amount to pay or to receive."""
    return all(part.score <= load_weights().amount.max_line_item_score for part in parts)


def _is_subtraction(parts: Sequence[Candidate[int]]) -> bool:
    """The amounts after a total are deductions and what remains, and not its breakdown."""
    *deductions, remainder = parts
    has_paid_part = any(deduction.kinds == (AmountKind.PAID,) for deduction in deductions)
    is_labeled_as_result = remainder.score >= load_weights().amount.min_remainder_score
    return has_paid_part or (is_labeled_as_result and not remainder.shares_label(deductions[0]))


def _raise_above(result: Candidate[int], operands: Sequence[Candidate[int]]) -> Candidate[int]:
    best = max(operands, key=lambda operand: operand.score)
    raised = result.raise_score_to(best.score + load_weights().amount.result_over_operand)
    is_refund = all(operand.kinds == (AmountKind.REFUND,) for operand in operands)
    return replace(raised, kinds=best.kinds) if is_refund and not result.kinds else raised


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


def _find_principals(
    total: Candidate[int], amounts: Sequence[Candidate[int]], surcharges: set[int]
) -> list[Candidate[int]]:
    """Return the amounts, anywhere in the letter, that one or all surcharges raise to `total`."""
    differences = {yen for yen in [*surcharges, sum(surcharges)] if 0 < yen < total.value / 2}
    return [amount for amount in amounts if total.value - amount.value in differences]
