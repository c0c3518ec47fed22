"""Navigate a page's cells by row and column. Ruled lines are not needed."""

from collections import defaultdict
from collections.abc import Callable, Iterator, Sequence
from functools import cache

from todoku.extraction.layout.geometry import (
    is_same_row,
    measure_horizontal_gap,
    measure_vertical_gap,
)
from todoku.extraction.ocr.text_line import merge_boxes
from todoku.extraction.parsing.dates import DateMatch
from todoku.extraction.selection.cells import Cell

# Distances are in heights of the cell from which a step starts.
MAX_HORIZONTAL_GAP = 55
MAX_VERTICAL_GAP = 6
MIN_VERTICAL_GAP = 0.2
# How far text, or a right-aligned value, can lie to the right of another cell of its column.
MAX_TEXT_OFFSET = 6
MAX_VALUE_OFFSET = 12
RIGHT_ALIGNED_GAP_FACTOR = 0.05


class Grid:
    def __init__(self, cells: Sequence[Cell]) -> None:
        self.cells = cells
        self._cells_by_page: dict[int, list[Cell]] = defaultdict(list)
        for cell in cells:
            self._cells_by_page[cell.line.page_index].append(cell)
        # Every value of a table walks over the same neighbors.
        self.find_left = cache(self._find_left)
        self.find_above = cache(self._find_above)
        self.find_right = cache(self._find_right)
        self.find_below = cache(self._find_below)
        self.list_row = cache(self._list_row)

    def get_page_cells(self, cell: Cell) -> Sequence[Cell]:
        return self._cells_by_page[cell.line.page_index]

    def walk_left(self, cell: Cell) -> Iterator[Cell]:
        return _walk_cells(cell, self.find_left)

    def walk_up(self, cell: Cell) -> Iterator[Cell]:
        return _walk_cells(cell, self.find_above)

    def walk_right(self, cell: Cell) -> Iterator[Cell]:
        return _walk_cells(cell, self.find_right)

    def walk_down(self, cell: Cell) -> Iterator[Cell]:
        return _walk_cells(cell, self.find_below)

    def _list_row(self, cell: Cell) -> list[Cell]:
        """Return the other cells at the height of `cell`."""
        page_cells = self.get_page_cells(cell)
        return [
            other for other in page_cells if other is not cell and is_same_row(cell.box, other.box)
        ]

    def _find_left(self, cell: Cell) -> Cell | None:
        box = cell.box
        cells_left = [
            other
            for other in self.list_row(cell)
            if other.box.center_x < box.left
            and box.left - other.box.right <= MAX_HORIZONTAL_GAP * box.height
        ]
        if not cells_left:
            return None
        nearest = max(cells_left, key=lambda other: other.box.right)
        return min(
            (other for other in cells_left if measure_horizontal_gap(nearest.box, other.box) < 0),
            key=lambda other: (round(abs(other.box.center_y - box.center_y)), -other.box.right),
            default=nearest,
        )

    def _find_right(self, cell: Cell) -> Cell | None:
        cells_right = [other for other in self.list_row(cell) if self.find_left(other) is cell]
        return min(cells_right, key=lambda other: other.box.left, default=None)

    def _find_below(self, cell: Cell) -> Cell | None:
        page_cells = self.get_page_cells(cell)
        cells_below = [other for other in page_cells if self.find_above(other) is cell]
        return min(cells_below, key=lambda other: other.box.top, default=None)

    def _find_above(self, cell: Cell) -> Cell | None:
        box = cell.box
        row = [other for other in self.list_row(cell) if other.line is not cell.line]
        cells_above = [
            other
            for other in self.get_page_cells(cell)
            if other.box.center_y < box.top
            and measure_vertical_gap(box, other.box) <= MAX_VERTICAL_GAP * box.height
            and not is_same_row(box, other.box)
            and _is_same_column(cell, other, row)
        ]
        if not cells_above:
            return None
        nearest = max(cells_above, key=lambda other: other.box.bottom)
        return min(
            (other for other in cells_above if is_same_row(nearest.box, other.box)),
            key=lambda other: _measure_column_offset(cell, other),
        )


def _walk_cells(cell: Cell, find_neighbor: Callable[[Cell], Cell | None]) -> Iterator[Cell]:
    while neighbor := find_neighbor(cell):
        yield neighbor
        cell = neighbor


def _is_same_column(cell: Cell, other: Cell, row: Sequence[Cell]) -> bool:
    """`other` overlaps `cell` horizontally, or is near it with no cell of `row` in between."""
    gap = measure_horizontal_gap(cell.box, other.box)
    if gap < 0:
        return True
    max_gap = MAX_TEXT_OFFSET if _get_right_cell(cell, other).has_words else MAX_VALUE_OFFSET
    # Text to the side that reaches down to `cell` is a taller cell of the same table row.
    is_beside = measure_vertical_gap(cell.box, other.box) < MIN_VERTICAL_GAP * cell.box.height
    if is_beside or gap > max_gap * cell.box.height:
        return False
    span = merge_boxes([cell.box, other.box])
    return all(measure_horizontal_gap(sibling.box, span) > 0 for sibling in row)


def _measure_column_offset(first: Cell, second: Cell) -> float:
    """Numbers are right-aligned, so they belong with the cell to their left, even if further."""
    gap = measure_horizontal_gap(first.box, second.box)
    right_cell = _get_right_cell(first, second)
    is_number = not right_cell.has_words and not isinstance(right_cell.match, DateMatch)
    return gap * RIGHT_ALIGNED_GAP_FACTOR if gap > 0 and is_number else gap


def _get_right_cell(first: Cell, second: Cell) -> Cell:
    return max(first, second, key=lambda cell: cell.box.center_x)
