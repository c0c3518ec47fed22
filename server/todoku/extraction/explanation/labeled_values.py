"""Read the text that is printed beside or under a label."""

import re
from collections.abc import Iterator, Sequence

from todoku.extraction.layout.geometry import is_same_row, measure_horizontal_gap
from todoku.extraction.ocr.text_line import TextLine

MAX_GAP_BELOW_IN_LINE_HEIGHTS = 2.5


def iterate_label_values(lines: Sequence[TextLine], label: re.Pattern[str]) -> Iterator[str]:
    """For each match of `label`, yield the rest of its line, the next cell, and the cell below."""
    for line in lines:
        if match := label.search(line.text):
            neighbors = list_row_lines(line, lines)[:1] + list_lines_below(line, lines)[:1]
            texts = [line.text[match.end() :], *(neighbor.text for neighbor in neighbors)]
            yield from (stripped for text in texts if (stripped := text.strip(" :】]>")))


def find_label_value(
    lines: Sequence[TextLine], label: re.Pattern[str], value: re.Pattern[str]
) -> re.Match[str] | None:
    matches = (value.match(text) for text in iterate_label_values(lines, label))
    return next(filter(None, matches), None)


def list_row_lines(line: TextLine, lines: Sequence[TextLine]) -> list[TextLine]:
    """Return the lines to the right of `line`, nearest first."""
    row_lines = (
        other
        for other in _list_comparable_lines(line, lines)
        if other.box.left > line.box.center_x and is_same_row(line.box, other.box)
    )
    return sorted(row_lines, key=lambda other: other.box.left)


def list_lines_below(line: TextLine, lines: Sequence[TextLine]) -> list[TextLine]:
    """Return the lines just under `line`, nearest first."""
    max_top = line.box.bottom + MAX_GAP_BELOW_IN_LINE_HEIGHTS * line.box.height
    lines_below = (
        other
        for other in _list_comparable_lines(line, lines)
        if line.box.center_y < other.box.top < max_top
        and measure_horizontal_gap(line.box, other.box) < 0
    )
    return sorted(lines_below, key=lambda other: other.box.top)


def _list_comparable_lines(line: TextLine, lines: Sequence[TextLine]) -> list[TextLine]:
    """Rows and columns exist only among the horizontal lines of one page."""
    if line.is_vertical:
        return []
    return [other for other in lines if other.page_index == line.page_index]
