"""Decide whether the due dates and amounts of a letter form a schedule of installments."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.dates.letter_dates import LetterDates
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.installments.due_dates import list_due_dates
from todoku.extraction.selection.installments.pairing import Installment, pair_dates_with_amounts

MIN_INSTALLMENT_COUNT = 2


@dataclass(frozen=True)
class Schedule:
    installments: tuple[Installment, ...] = ()
    """In order of due date."""
    unpaired_dates: tuple[date, ...] = ()
    """Coming due dates for which no amount was read."""

    @property
    def unpaid_installments(self) -> list[Installment]:
        return [installment for installment in self.installments if not installment.is_paid]


def find_schedule(dates: LetterDates, amounts: Sequence[Candidate[int]], grid: Grid) -> Schedule:
    due_dates = list_due_dates(dates)
    if len({due_date.value for due_date in due_dates}) < MIN_INSTALLMENT_COUNT:
        return Schedule()

    pairs = _drop_unrelated_slips(pair_dates_with_amounts(due_dates, amounts, grid))
    by_date = {pair.due_date.value: pair for pair in sorted(pairs, key=_rank_pair)}
    installments = [by_date[day] for day in sorted(by_date) if by_date[day].amount.value > 0]
    series_dates = _list_series_dates(due_dates, dates.issue_date)
    if not _is_schedule(installments, due_dates, dates.issue_date):
        return Schedule(unpaired_dates=series_dates)
    return Schedule(
        installments=tuple(installments),
        unpaired_dates=tuple(day for day in series_dates if day not in by_date),
    )


def _list_series_dates(
    due_dates: Sequence[Candidate[date]], issue_date: date | None
) -> tuple[date, ...]:
    """Return the coming due dates that are labeled like another one, as installments are."""
    listed = [due_date for due_date in due_dates if not due_date.cell.is_in_prose]
    return tuple(
        due_date.value
        for due_date in listed
        if due_date.value >= (issue_date or date.min) and _has_sibling_date(due_date, listed)
    )


def _has_sibling_date(due_date: Candidate[date], due_dates: Sequence[Candidate[date]]) -> bool:
    return any(
        other.label_stem == due_date.label_stem and other.value != due_date.value
        for other in due_dates
    )


def _drop_unrelated_slips(pairs: Sequence[Installment]) -> list[Installment]:
    """The dates of one schedule are labeled alike, so another label is another kind of date."""
    due_dates = [pair.due_date for pair in pairs]
    return [
        pair for pair in pairs if pair.is_in_table or _has_sibling_date(pair.due_date, due_dates)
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
