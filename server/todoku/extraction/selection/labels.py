"""Find the text that may label a value: before it, to its left and above it."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum
from itertools import groupby, pairwise, starmap

from todoku.extraction.layout.geometry import measure_horizontal_gap, measure_vertical_gap
from todoku.extraction.ocr.text_line import Box, merge_boxes
from todoku.extraction.selection.cells import Cell
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.vocabulary import load_vocabulary

MAX_INLINE_LABEL_LENGTH = 20
# A value this near the start of a sentence may still be the value of a table row or a heading.
MAX_PROSE_OFFSET = 8
# The lines of one table cell are at most this many line heights apart.
MAX_STACKED_LINE_GAP = 0.7
MAX_STACKED_LINE_LENGTH = 10
# In line heights.
MAX_ALIGNMENT_ERROR = 1.5
MAX_ROW_TYPE_RUN_COUNT = 2

# Words, then a note with a number in it: 補助金額(5分の1), "subsidy (one fifth)".
_ANNOTATED_LABEL = re.compile(r"[^0-9()]{2,}\([^()]*[0-9][^()]*\)")


class Link(StrEnum):
    """How a label is tied to its value."""

    INLINE = "inline"
    ROW = "row"
    COLUMN = "column"


@dataclass(frozen=True)
class Label:
    text: str
    page_box: Box
    link: Link
    skipped_values: tuple[Cell, ...] = ()
    """The values between the label and the labeled value, nearest to the value first."""


def find_labels(value: Cell, grid: Grid) -> list[Label]:
    """Return the possible labels of `value`, the most direct first."""
    labels = [_find_inline_label(value, grid)]
    if not value.is_in_prose or value.start <= MAX_PROSE_OFFSET:
        labels.append(_find_table_label(value, grid.walk_left(value), Link.ROW, grid))
        labels.append(_find_table_label(value, grid.walk_up(value), Link.COLUMN, grid))
    return sorted(filter(None, labels), key=lambda label: bool(label.skipped_values))


def _find_inline_label(value: Cell, grid: Grid) -> Label | None:
    line = value.line
    for cell in grid.get_page_cells(value):
        if cell.line is line and cell.end == value.start and cell.has_words:
            # A comma directly before the value is part of the label: 期限は、 ("the deadline is,").
            comma_index = line.text.rfind("、", 0, value.start - 1)
            clause_start = max(comma_index, line.text.rfind("。", 0, value.start)) + 1
            start = max(cell.start, clause_start, value.start - MAX_INLINE_LABEL_LENGTH)
            if text := line.text[start : value.start]:
                return Label(text, line.get_span_box(start, value.start), Link.INLINE)
    return None


def _find_table_label(value: Cell, path: Iterable[Cell], link: Link, grid: Grid) -> Label | None:
    """Return the first text on `path`, unless it belongs to something else."""
    values = [value]
    for cell in path:
        if cell.is_in_prose and cell.line is not value.line:
            return None
        if link is Link.ROW and cell.line is not value.line and _is_in_annotated_label(cell):
            return Label(cell.line.text, cell.line.box, link, tuple(values[1:]))
        if cell.match:
            values.append(cell)
        elif cell.has_words and cell.line is not value.line and not _is_table_entry(cell):
            if not _reaches_value(cell, values, link, grid):
                return None
            parts = _find_stacked_lines(cell, values[-1], link, grid)
            return Label(
                text="".join(part.text for part in parts),
                page_box=merge_boxes(part.page_box for part in parts),
                link=link,
                skipped_values=tuple(values[1:]),
            )
    return None


def _is_in_annotated_label(cell: Cell) -> bool:
    """`cell` is a fragment of a label that was split at a value inside its parentheses."""
    return not cell.is_whole_line and bool(_ANNOTATED_LABEL.fullmatch(cell.line.text))


def _is_table_entry(cell: Cell) -> bool:
    markers = load_vocabulary().markers
    return markers.table_entry.occurs_in(cell.text) or markers.paid_mark.occurs_in(cell.text)


def _reaches_value(label: Cell, values: Sequence[Cell], link: Link, grid: Grid) -> bool:
    """`label` applies to `values[0]`, across the rest of `values`."""
    if any(value.line is label.line for value in values):
        return False
    if link is Link.ROW:
        # Amounts, a date, then more amounts: the row has crossed into a neighboring table.
        type_runs = list(groupby(type(value.match) for value in values))
        return len(type_runs) <= MAX_ROW_TYPE_RUN_COUNT
    # A before-and-after table mixes quantities, amounts and dates, which are aligned differently.
    if load_vocabulary().markers.revision_header.occurs_in(label.text):
        return label.box.left < values[0].box.right
    is_one_column = not any(starmap(_is_misaligned, pairwise(values)))
    return is_one_column and not _has_row_value(label, values[0], grid)


def _is_misaligned(cell: Cell, value: Cell) -> bool:
    """Values of one type that belong to one column share an edge or a center."""
    box, other = cell.box, value.box
    offsets = box.left - other.left, box.center_x - other.center_x, box.right - other.right
    is_aligned = min(map(abs, offsets)) <= MAX_ALIGNMENT_ERROR * other.height
    return type(cell.match) is type(value.match) and not is_aligned


def _has_row_value(label: Cell, value: Cell, grid: Grid) -> bool:
    """`label` already names a value of the same type on its right."""
    neighbor = grid.find_right(label)
    return neighbor is not None and type(neighbor.match) is type(value.match)


def _find_stacked_lines(label: Cell, value: Cell, link: Link, grid: Grid) -> Sequence[Cell]:
    """Return both lines of a label that wraps inside its table cell, or else `label` alone."""
    for other in grid.get_page_cells(label):
        if other is label or not _is_stacked(label, other):
            continue
        if link is Link.ROW:
            # A wrapped row label is centered on its value; the label of the next row is not.
            merged_offset = abs(merge_boxes([label.box, other.box]).center_y - value.box.center_y)
            is_same_label = merged_offset < abs(label.box.center_y - value.box.center_y)
        else:
            is_same_label = other.box.top < label.box.top
        if is_same_label:
            return sorted([label, other], key=lambda part: part.box.top)
    return [label]


def _is_stacked(label: Cell, other: Cell) -> bool:
    max_gap = MAX_STACKED_LINE_GAP * min(label.box.height, other.box.height)
    return (
        measure_vertical_gap(label.box, other.box) <= max_gap
        and measure_horizontal_gap(label.box, other.box) < 0
        and other.has_words
        and all(
            cell.is_whole_line and len(cell.text) <= MAX_STACKED_LINE_LENGTH
            for cell in (label, other)
        )
    )
