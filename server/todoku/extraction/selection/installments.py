"""Pair payment dates with their amounts, in a table or on separate payment slips."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from todoku.extraction.result import AmountKind
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.cells import Cell
from todoku.extraction.selection.due_dates import list_due_dates
from todoku.extraction.selection.geometry import measure_distance
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.installment_cells import list_installment_cells
from todoku.extraction.selection.letter_dates import LetterDates
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights

MIN_INSTALLMENT_COUNT = 2


@dataclass(frozen=True)
class Installment:
    due_date: Candidate[date]
    amount: Candidate[int]
    is_paid: bool
    is_in_table: bool


@dataclass(frozen=True)
class Schedule:
    installments: tuple[Installment, ...] = ()
    """In order of due date."""
    unpaired_dates: tuple[Candidate[date], ...] = ()
    """Due dates in a table for which no amount was read."""

    @property
    def unpaid_installments(self) -> list[Installment]:
        return [installment for installment in self.installments if not installment.is_paid]


def find_schedule(dates: LetterDates, amounts: Sequence[Candidate[int]], grid: Grid) -> Schedule:
    due_dates = list_due_dates(dates)
    if len({due_date.value for due_date in due_dates}) < MIN_INSTALLMENT_COUNT:
        return Schedule()

    pairs = []
    unpaired_dates = []
    for due_date in due_dates:
        cells = list_installment_cells(due_date, due_dates, grid)
        if installment := _pair_with_amount(due_date, cells, amounts):
            pairs.append(installment)
        elif cells is not None and not due_date.cell.is_in_prose:
            unpaired_dates.append(due_date)
    pairs = _drop_unrelated_slips(pairs)
    by_date = {pair.due_date.value: pair for pair in sorted(pairs, key=_rank_pair)}
    installments = [by_date[day] for day in sorted(by_date) if by_date[day].amount.value > 0]
    if not _is_schedule(installments, due_dates, dates.issue_date):
        return Schedule()
    return Schedule(
        installments=tuple(installments),
        unpaired_dates=tuple(day for day in unpaired_dates if day.value not in by_date),
    )


def _pair_with_amount(
    due_date: Candidate[date], cells: Sequence[Cell] | None, amounts: Sequence[Candidate[int]]
) -> Installment | None:
    """Take the amount from `cells`, or from the date's payment slip if `cells` is None."""
    weights = load_weights().installments
    date_cell = due_date.cell
    if cells is not None:
        nearby = [amount for amount in amounts if amount.cell in cells]
        min_score = load_weights().amount.bare_number
    elif date_cell.is_in_prose:
        return None
    else:
        page_index = date_cell.line.page_index
        nearby = [amount for amount in amounts if amount.cell.line.page_index == page_index]
        min_score = weights.min_slip_amount_score

    def rank_amount(amount: Candidate[int]) -> float:
        distance = measure_distance(date_cell.box, amount.cell.box) / date_cell.box.height
        return -distance if cells is None else amount.score - weights.distance_penalty * distance

    payable = [
        amount
        for amount in nearby
        if amount.score >= min_score and amount.allows_kind(AmountKind.DUE)
    ]
    if not payable:
        return None
    amount = max(payable, key=rank_amount)
    is_paid = cells is not None and _is_marked_paid(amount, cells, nearby)
    return Installment(due_date, amount, is_paid, is_in_table=cells is not None)


def _is_marked_paid(
    amount: Candidate[int], cells: Sequence[Cell], row_amounts: Sequence[Candidate[int]]
) -> bool:
    markers = load_vocabulary().markers
    has_paid_mark = any(markers.paid_mark.occurs_in(cell.text) for cell in cells)
    paid_amounts = [other for other in row_amounts if other.has_label(markers.paid_amount_label)]
    billed_yen = max(other.value for other in row_amounts)
    return has_paid_mark or any(paid.value == amount.value == billed_yen for paid in paid_amounts)


def _drop_unrelated_slips(pairs: Sequence[Installment]) -> list[Installment]:
    """The dates of one schedule are labeled alike, so another label is another kind of date."""
    dates_by_label = defaultdict(set)
    for pair in pairs:
        dates_by_label[pair.due_date.label_stem].add(pair.due_date.value)
    return [
        pair
        for pair in pairs
        if pair.is_in_table
        or len(dates_by_label[pair.due_date.label_stem]) >= MIN_INSTALLMENT_COUNT
    ]


def _rank_pair(pair: Installment) -> tuple[bool, int]:
    """For one due date, a table row beats a slip, and a slip beats a larger pay-ahead slip."""
    return pair.is_in_table, -pair.amount.value


def _is_schedule(
    installments: Sequence[Installment],
    due_dates: Sequence[Candidate[date]],
    issue_date: date | None,
) -> bool:
    """Reject one bill that prints two dates, and a demand letter's list of missed payments."""
    if not installments or len({item.amount.cell for item in installments}) < len(installments):
        return False
    table_rows = [item for item in installments if item.is_in_table]
    last_row = (table_rows or installments)[-1].due_date
    if issue_date:
        return last_row.value >= issue_date
    strongest = max(due_dates, key=lambda due_date: due_date.score)
    return strongest.value <= last_row.value
