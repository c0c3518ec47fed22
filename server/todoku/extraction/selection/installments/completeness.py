"""Detect an installment that the page lists but that was not read."""

from collections.abc import Sequence
from datetime import date

from todoku.extraction.selection.amounts.letter_amounts import list_siblings
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.installments.schedule import MIN_INSTALLMENT_COUNT, Schedule
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights


def is_schedule_complete(schedule: Schedule, amounts: Sequence[Candidate[int]], grid: Grid) -> bool:
    """The installments add up to a printed total; without a total, no cell is left unpaired."""
    paired = [installment.amount for installment in schedule.installments]
    paired += _list_undated_paid_amounts(paired, amounts, grid)
    paired_cells = {amount.cell for amount in paired}
    min_yen = load_weights().amount.min_plausible_yen
    others = [
        amount for amount in amounts if amount.cell not in paired_cells and amount.value >= min_yen
    ]
    total_yen = sum(amount.value for amount in paired)
    unpaid_yen = sum(item.amount.value for item in schedule.unpaid_installments)
    has_matching_total = any(amount.value in (total_yen, unpaid_yen) for amount in others)
    if has_matching_total and len(paired) >= MIN_INSTALLMENT_COUNT:
        return True

    total_label = load_vocabulary().markers.schedule_total_label
    has_other_total = not has_matching_total and any(
        amount.has_label(total_label) for amount in others
    )
    has_unpaired_amount = any(list_siblings(amount, others) for amount in paired)
    return not (has_other_total or has_unpaired_amount or schedule.unpaired_dates)


def _list_undated_paid_amounts(
    paired: Sequence[Candidate[int]], amounts: Sequence[Candidate[int]], grid: Grid
) -> list[Candidate[int]]:
    """Return the table's amounts that have a paid mark in place of a due date."""
    paid_mark = load_vocabulary().markers.paid_mark
    marks = [cell for cell in grid.cells if paid_mark.occurs_in(cell.text)]
    marked_cells = {find(mark) for mark in marks for find in (grid.find_left, grid.find_above)}
    marked_cells -= {amount.cell for amount in paired}
    return [amount for amount in list_siblings(paired[0], amounts) if amount.cell in marked_cells]


def is_one_of_several_installments(
    amount: Candidate[int], amounts: Sequence[Candidate[int]]
) -> bool:
    """`amount` is in a table of named installments, although no schedule could be read."""
    installment_name = load_vocabulary().markers.installment_name
    named = [
        sibling
        for copy in amounts
        if copy.value == amount.value and copy.has_label(installment_name)
        for sibling in list_siblings(copy, amounts)
        if sibling.cell is not copy.cell and sibling.value and sibling.has_label(installment_name)
    ]
    return bool(named)


def has_later_due_dates(schedule: Schedule, deadline: Candidate[date] | None) -> bool:
    return deadline is not None and any(day > deadline.value for day in schedule.unpaired_dates)
