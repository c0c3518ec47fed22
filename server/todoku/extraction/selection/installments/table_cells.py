"""Find the cells that belong to one installment: its table row, table column or clause."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import date
from itertools import takewhile

from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.cells import Cell
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.labels import Link
from todoku.extraction.selection.vocabulary import load_vocabulary


def list_installment_cells(
    due_date: Candidate[date], due_dates: Sequence[Candidate[date]], grid: Grid
) -> list[Cell] | None:
    """Return the cells of the installment that is due on `due_date`, or None outside a list."""
    cell = due_date.cell
    others = [other for other in due_dates if other.value != due_date.value]
    if cell.is_in_prose:
        return _list_clause_cells(due_date, grid)
    if due_date.label and any(due_date.shares_label(other) for other in others):
        # The label runs along the dates, so each installment runs across them.
        is_column = due_date.label.link is Link.ROW
    elif name_link := _find_name_link(due_date):
        is_column = name_link is Link.COLUMN
    else:
        return None
    if is_column:
        return [*_take_until_text(grid.walk_up(cell)), *_take_until_text(grid.walk_down(cell))]
    return _list_row_cells(cell, {other.cell for other in others}, grid)


def _take_until_text(column: Iterable[Cell]) -> Iterator[Cell]:
    """A column of figures ends at text: its header, a paid mark, or whatever follows the table."""
    for cell in column:
        yield cell
        if cell.has_words:
            return


def _list_row_cells(cell: Cell, other_date_cells: set[Cell], grid: Grid) -> list[Cell]:
    """A long table is printed in two halves, so a row can hold a second installment."""

    def is_same_installment(other: Cell) -> bool:
        return not (other.is_in_prose or other in other_date_cells or _is_installment_name(other))

    paths = grid.walk_left(cell), grid.walk_right(cell)
    return [other for path in paths for other in takewhile(is_same_installment, path)]


def _find_name_link(due_date: Candidate[date]) -> Link | None:
    """Return how a name such as "2nd installment" is tied to a date that is not on a slip."""
    installment_name = load_vocabulary().markers.installment_name
    is_on_slip = due_date.label is not None and due_date.label.link is Link.ROW
    for label in due_date.context.labels:
        if installment_name.occurs_in(label.text) and not is_on_slip:
            return label.link
    return Link.INLINE if installment_name.occurs_in(due_date.context.text_before) else None


def _list_clause_cells(due_date: Candidate[date], grid: Grid) -> list[Cell] | None:
    """Return the cells from the installment name before `due_date` to the next name."""
    clause: list[Cell] = []
    for cell in grid.get_page_cells(due_date.cell):
        if cell.line is not due_date.cell.line:
            continue
        if load_vocabulary().markers.installment_name.occurs_in(cell.text):
            if due_date.cell in clause:
                break
            clause = [cell]
        elif clause:
            clause.append(cell)
    return clause if due_date.cell in clause else None


def _is_installment_name(cell: Cell) -> bool:
    markers = load_vocabulary().markers
    return cell.has_words and (
        markers.installment_name.occurs_in(cell.text) or markers.billing_month.occurs_in(cell.text)
    )
