"""Collect the words around a value, from which rules decide what the value means."""

import re
from dataclasses import dataclass
from statistics import median

from todoku.extraction.layout.geometry import measure_horizontal_gap
from todoku.extraction.selection.cells import Cell
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.labels import Label, find_labels

# Distances are in heights of the value.
MAX_HEADING_DISTANCE = 12
MAX_HEADING_OFFSET = 12
LARGE_PRINT_RATIO = 1.35

# A full stop, unless it only ends a note in parentheses: (初日を除く。)
_SENTENCE_END = re.compile(r"。(?!\))")


@dataclass(frozen=True)
class ValueContext:
    labels: tuple[Label, ...]
    text_before: str = ""
    """From the start of the value's sentence to the value."""
    text_after: str = ""
    """From the value to the end of its sentence."""
    headings: tuple[str, ...] = ()
    """The short texts a little above the value, one of which may name its section."""
    is_large_print: bool = False
    is_in_matrix: bool = False
    """The row has several values, so the row and the column label both describe this one."""


def describe_value(value: Cell, grid: Grid) -> ValueContext:
    page_cells = grid.get_page_cells(value)
    text_height = median(cell.box.height for cell in page_cells)
    row_neighbors = grid.find_left(value), grid.find_right(value)
    return ValueContext(
        labels=tuple(find_labels(value, grid)),
        text_before=_SENTENCE_END.split(value.line.text[: value.start])[-1],
        text_after=_SENTENCE_END.split(value.line.text[value.end :])[0],
        headings=tuple(cell.text for cell in page_cells if _is_heading_of(cell, value)),
        is_large_print=not value.is_in_prose
        and value.box.height >= LARGE_PRINT_RATIO * text_height,
        is_in_matrix=any(cell and cell.match for cell in row_neighbors),
    )


def _is_heading_of(cell: Cell, value: Cell) -> bool:
    height = value.box.height
    return (
        0 < value.box.top - cell.box.center_y <= MAX_HEADING_DISTANCE * height
        and measure_horizontal_gap(cell.box, value.box) <= MAX_HEADING_OFFSET * height
        and not cell.is_in_prose
        and cell.has_words
    )
