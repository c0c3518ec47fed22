"""Pair each due date with its amount, in a table or on a payment slip."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from todoku.extraction.layout.geometry import measure_distance
from todoku.extraction.result import AmountKind
from todoku.extraction.selection.amounts.letter_amounts import list_siblings
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.cells import Cell
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.installments.paid_status import is_declared_paid, is_marked_paid
from todoku.extraction.selection.installments.table_cells import list_installment_cells
from todoku.extraction.selection.weights import load_weights


@dataclass(frozen=True)
class Installment:
    due_date: Candidate[date]
    amount: Candidate[int]
    is_paid: bool
    is_in_table: bool


def pair_dates_with_amounts(
    due_dates: Sequence[Candidate[date]], amounts: Sequence[Candidate[int]], grid: Grid
) -> list[Installment]:
    pairs = []
    for due_date in due_dates:
        cells = list_installment_cells(due_date, due_dates, grid)
        if cells is not None:
            row_count = max(sum(map(due_date.shares_label, due_dates)), 1)
            pairs.append(_pair_in_table(due_date, cells, amounts, row_count, grid))
        elif not due_date.cell.is_in_prose:
            pairs.append(_pair_on_slip(due_date, amounts))
    return [pair for pair in pairs if pair]


def _pair_in_table(
    due_date: Candidate[date],
    cells: Sequence[Cell],
    amounts: Sequence[Candidate[int]],
    row_count: int,
    grid: Grid,
) -> Installment | None:
    weights = load_weights().installments

    def rank_amount(amount: Candidate[int]) -> float:
        # The amounts of a neighboring table line up with only some of the rows.
        coverage = min(len(list_siblings(amount, amounts)) / row_count, 1)
        return (
            amount.score
            + weights.header_coverage * coverage
            - weights.distance_penalty * _measure_separation(due_date, amount)
        )

    row_amounts = [amount for amount in amounts if amount.cell in cells]
    if not row_amounts and (name := due_date.period_name):
        # Amounts and dates are in separate tables, which name their rows alike.
        row_amounts = [amount for amount in amounts if amount.period_name == name]
    payable = _filter_payable(row_amounts, weights.min_table_amount_score)
    if not payable:
        return None
    amount = max(payable, key=rank_amount)
    is_paid = is_marked_paid(amount, cells, row_amounts, grid) or is_declared_paid(
        due_date.period_name, grid
    )
    return Installment(due_date, amount, is_paid, is_in_table=True)


def _pair_on_slip(
    due_date: Candidate[date], amounts: Sequence[Candidate[int]]
) -> Installment | None:
    page_index = due_date.cell.line.page_index
    page_amounts = [amount for amount in amounts if amount.cell.line.page_index == page_index]
    payable = _filter_payable(page_amounts, load_weights().installments.min_slip_amount_score)
    if not payable:
        return None
    amount = min(payable, key=lambda amount: _measure_separation(due_date, amount))
    return Installment(due_date, amount, is_paid=False, is_in_table=False)


def _filter_payable(amounts: Sequence[Candidate[int]], min_score: float) -> list[Candidate[int]]:
    return [
        amount
        for amount in amounts
        if amount.score >= min_score and amount.allows_kind(AmountKind.DUE)
    ]


def _measure_separation(due_date: Candidate[date], amount: Candidate[int]) -> float:
    """Return the distance between the two values, in line heights."""
    return measure_distance(due_date.cell.box, amount.cell.box) / due_date.cell.box.height
