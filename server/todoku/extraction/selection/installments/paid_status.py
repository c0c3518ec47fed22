"""Find out which installments the letter says are already paid."""

import re
from collections.abc import Sequence

from todoku.extraction.parsing.dates import DateMatch
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.cells import Cell
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.labels import find_labels
from todoku.extraction.selection.vocabulary import load_vocabulary

# One installment or a range of them: 第2期, 第1期から第3期, 1~3期 or 第1・2期.
_INSTALLMENT_RANGE = re.compile(
    r"(?:(?P<first>[0-9]{1,2})[期回]?(?:から|[~・、])第?)?(?P<last>[0-9]{1,2})(?P<unit>[期回])"
)


def is_marked_paid(
    amount: Candidate[int], cells: Sequence[Cell], row_amounts: Sequence[Candidate[int]], grid: Grid
) -> bool:
    """The installment's `cells` hold a paid mark, a date of payment, or the whole sum as paid."""
    markers = load_vocabulary().markers
    has_paid_mark = any(markers.paid_mark.occurs_in(cell.text) for cell in cells)
    has_payment_date = any(
        markers.payment_date_label.occurs_in(label.text)
        for cell in cells
        if isinstance(cell.match, DateMatch)
        for label in find_labels(cell, grid)
    )
    paid_amounts = [other for other in row_amounts if other.has_label(markers.paid_amount_label)]
    billed_yen = max(other.value for other in row_amounts)
    is_paid_in_full = any(paid.value == amount.value == billed_yen for paid in paid_amounts)
    return has_paid_mark or has_payment_date or is_paid_in_full


def is_declared_paid(installment_name: str | None, grid: Grid) -> bool:
    return any(
        installment_name == f"{number}{match['unit']}"
        for note in list_paid_notes(grid)
        for match in _INSTALLMENT_RANGE.finditer(note)
        for number in range(int(match["first"] or match["last"]), int(match["last"]) + 1)
    )


def list_paid_notes(grid: Grid) -> list[str]:
    """Return each clause or stamp which says that something has been paid."""
    paid_note = load_vocabulary().markers.paid_note
    sentences = {sentence for cell in grid.cells for sentence in cell.line.text.split("。")}
    return [match[0] for match in map(paid_note.search, sentences) if match]
